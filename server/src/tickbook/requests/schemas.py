from datetime import date, datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import CalendarDate, LongText, Page, RequestSchema, ResponseSchema
from tickbook.requests.models import RequestState


class RequestCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    thread_id: UUID
    question: LongText
    due_date: CalendarDate | None = None
    job_id: UUID | None = None
    set_awaiting_client: bool = Field(
        default=False, description="Also set `jobId` to `awaitingClient`, if that job is open."
    )

    @model_validator(mode="after")
    def require_job_for_status(self) -> Self:
        if self.set_awaiting_client and self.job_id is None:
            raise PydanticCustomError("job_required", "setAwaitingClient requires jobId")
        return self


class RequestAnswer(RequestSchema):
    answer: LongText


class RequestQuery(PageQuery):
    state: RequestState | None = None
    client_id: UUID | None = None
    thread_id: UUID | None = None
    job_id: UUID | None = None


class RequestRead(ResponseSchema):
    id: UUID
    thread_id: UUID
    client_id: UUID
    client_name: str
    job_id: UUID | None
    job_title: str | None
    author_uid: UUID
    author_name: str
    question: str
    due_date: date | None
    state: RequestState
    answer: str | None
    answered_at: datetime | None
    answered_by: UUID | None
    answered_by_name: str | None
    answered_by_phone: bool = Field(description="A staff member recorded the client's answer.")
    created_at: datetime


class RequestPage(Page[RequestRead]):
    total_count: int
