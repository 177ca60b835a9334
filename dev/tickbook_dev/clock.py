from dataclasses import dataclass
from datetime import datetime


@dataclass
class ManualClock:
    """A clock for the server that shows whatever `now` is set to."""

    now: datetime

    def __call__(self) -> datetime:
        return self.now
