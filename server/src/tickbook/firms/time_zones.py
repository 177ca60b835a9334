"""IANA time zones: validation, the list to choose from, and UTC offsets."""

from bisect import bisect_left
from datetime import UTC, datetime, timedelta
from functools import cache
from importlib.resources import files
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from tickbook.core.schemas import ResponseSchema

_WEEK_SECONDS = 7 * 24 * 3600
_LOOKAHEAD_WEEK_COUNT = 53
_MAIN_US_ZONES = (
    "America/New_York",
    "America/Chicago",
    "America/Denver",
    "America/Phoenix",
    "America/Los_Angeles",
    "America/Anchorage",
    "Pacific/Honolulu",
)
_TIME_ZONE_NAMES = frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())


class TimeZoneRead(ResponseSchema):
    id: str
    description: str
    """The country and region, such as `United States, Central (most areas)`."""


class OffsetChange(ResponseSchema):
    at: datetime
    utc_offset_minutes: int


def _reject_unknown_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "Value is not an IANA time zone name")
    return name


TimeZoneName = Annotated[
    str, StringConstraints(max_length=64), AfterValidator(_reject_unknown_time_zone)
]


def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text("utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def list_time_zones() -> list[TimeZoneRead]:
    """List the main zones of the United States, its other zones, then the rest, without aliases."""
    country_names = {row[0]: row[1] for row in _read_table("iso3166.tab")}
    rows = sorted(
        _read_table("zone.tab"), key=lambda row: (row[2] not in _MAIN_US_ZONES, row[0] != "US")
    )
    time_zones = [
        TimeZoneRead(id=name, description=", ".join([country_names[country_code], *regions]))
        for country_code, _coordinates, name, *regions in rows
    ]
    return [*time_zones, TimeZoneRead(id="UTC", description="Coordinated Universal Time")]


def get_utc_offset_minutes(time_zone: str, timestamp: float) -> int:
    offset = datetime.fromtimestamp(timestamp, ZoneInfo(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def find_next_offset_change(time_zone: str, now: datetime) -> OffsetChange | None:
    """Find the first change of the UTC offset in the year after `now`."""
    start = int(now.timestamp())
    current_offset = get_utc_offset_minutes(time_zone, start)

    def has_changed(timestamp: int) -> bool:
        return get_utc_offset_minutes(time_zone, timestamp) != current_offset

    weeks = range(start, start + _LOOKAHEAD_WEEK_COUNT * _WEEK_SECONDS, _WEEK_SECONDS)
    end = next(filter(has_changed, weeks), None)
    if end is None:
        return None
    change = start + bisect_left(range(start, end), True, key=has_changed)
    return OffsetChange(
        at=datetime.fromtimestamp(change, UTC),
        utc_offset_minutes=get_utc_offset_minutes(time_zone, change),
    )
