"""The state that the parts of the seed share: the API, its clock and what exists so far."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from httpx import AsyncClient

from tickbook_dev.clock import ManualClock

FIRM_NAME = "Okafor & Chen CPAs"
TIME_ZONE = ZoneInfo("America/Chicago")
# Sessions last 90 days, and those of the first day sign every later request.
HISTORY_DAY_COUNT = 85

Json = dict[str, Any]


@dataclass(frozen=True)
class DemoMember:
    uid: str
    token: str


@dataclass
class DemoFirm:
    http: AsyncClient
    clock: ManualClock
    now: datetime
    random: Random = field(default_factory=lambda: Random(1040))
    members: dict[str, DemoMember] = field(default_factory=dict)
    """By first name."""
    clients: dict[str, Json] = field(default_factory=dict)
    """By name."""
    templates: dict[str, Json] = field(default_factory=dict)
    """By name."""
    jobs: dict[str, Json] = field(default_factory=dict)
    """By the key of their plan."""

    @property
    def today(self) -> date:
        return self.now.astimezone(TIME_ZONE).date()

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_working_instant(self, day_offset: int) -> datetime:
        """Return a random instant in the office hours of that day, but none after `now`."""
        opening = datetime.combine(self.get_date(day_offset), time(8, 30), TIME_ZONE)
        return min(opening + timedelta(minutes=self.random.randrange(480)), self.now)

    async def send_request(
        self, member_name: str | None, method: str, path: str, body: Json | None = None
    ) -> Json:
        """Call the API at the clock's time, as a member or anonymously."""
        token = self.members[member_name].token if member_name else None
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        response = await self.http.request(method, path, json=body, headers=headers)
        if response.is_error:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else {}
