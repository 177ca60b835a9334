from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts on Wednesday, 2027-03-10, at 9:00 in Chicago."""

    def __init__(self):
        self.now = datetime(2027, 3, 10, 15, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
