from datetime import datetime
from uuid import UUID

from tickbook.auth.passwords import EnteredPassword, NewPassword
from tickbook.core.schemas import (
    EmailAddress,
    RequestSchema,
    ResponseSchema,
    SearchText,
    ShortText,
    create_optional_field,
)
from tickbook.firms.models import Firm
from tickbook.firms.time_zones import (
    OffsetChange,
    TimeZoneName,
    find_next_offset_change,
    get_utc_offset_minutes,
)


class FirmOwner(RequestSchema):
    display_name: ShortText
    email: EmailAddress
    password: NewPassword


class FirmCreate(RequestSchema):
    name: ShortText
    time_zone: TimeZoneName
    owner: FirmOwner


class FirmUpdate(RequestSchema):
    name: ShortText = create_optional_field()
    time_zone: TimeZoneName = create_optional_field()
    require_two_step: bool = create_optional_field()


class FirmDeletion(RequestSchema):
    password: EnteredPassword
    name: SearchText
    """The firm's name, typed as a confirmation."""


class FirmRead(ResponseSchema):
    id: UUID
    name: str
    time_zone: str
    require_two_step: bool
    created_at: datetime
    utc_offset_minutes: int
    """Negative west of Greenwich, at `serverTime`."""
    next_offset_change: OffsetChange | None
    server_time: datetime


def build_firm_read(firm: Firm, now: datetime) -> FirmRead:
    return FirmRead(
        id=firm.id,
        name=firm.name,
        time_zone=firm.time_zone,
        require_two_step=firm.require_two_step,
        created_at=firm.created_at,
        utc_offset_minutes=get_utc_offset_minutes(firm.time_zone, now.timestamp()),
        next_offset_change=find_next_offset_change(firm.time_zone, now),
        server_time=now,
    )
