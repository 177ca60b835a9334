import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import (
    CalendarDate,
    OptionalText,
    RequestSchema,
    ResponseSchema,
    create_optional_field,
)
from tickbook.jobs.schemas import JobRead

Minutes = Annotated[int, Field(ge=1, le=1440, strict=True)]


class TimeEntryCreate(RequestSchema):
    id: UUID | None = None
    minutes: Minutes
    note: OptionalText = ""
    date: CalendarDate | None = Field(
        default=None, description="Today in the firm's time zone, unless given."
    )


class TimeEntryUpdate(RequestSchema):
    minutes: Minutes = create_optional_field()
    note: OptionalText = create_optional_field()
    date: CalendarDate = create_optional_field()


class OwnTimeEntryQuery(PageQuery):
    date_from: CalendarDate
    date_to: CalendarDate


class TimeEntryRead(ResponseSchema):
    id: UUID
    job_id: UUID
    uid: UUID
    date: datetime.date
    minutes: int
    note: str
    created_at: datetime.datetime
    job_title: str
    client_name: str | None


class TimeEntryResult(TimeEntryRead):
    job: JobRead
