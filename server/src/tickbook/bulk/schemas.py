from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tickbook.bulk.limits import MAX_MATCH_COUNT
from tickbook.clients.schemas import ClientFilters
from tickbook.core.schemas import CalendarDate, RequestSchema, ResponseSchema, ShortText
from tickbook.jobs.enums import JobType
from tickbook.jobs.schemas import JobFilters, Quarter, TaxYear

IdList = Annotated[list[UUID], Field(max_length=MAX_MATCH_COUNT)]


class BulkRequest(RequestSchema):
    dry_run: bool = Field(default=False, description="Report the result and change nothing.")
    expected_count: int | None = Field(
        default=None,
        ge=0,
        le=MAX_MATCH_COUNT,
        description="The job count of the dry run. Any other count is refused with count_changed.",
    )


class BulkJobCreate(BulkRequest):
    """One job for each client in `clientIds`, or for each that matches `clientFilters`."""

    client_ids: IdList | None = None
    client_filters: ClientFilters | None = None
    excluded_client_ids: IdList = Field(default_factory=list)
    template_id: UUID
    job_type: JobType
    tax_year: TaxYear
    quarter: Quarter | None = None
    assignee_uid: UUID
    reviewer_uid: UUID | None = None
    due_date: CalendarDate | None = Field(
        default=None, description="Default: each client's federal deadline."
    )
    title: ShortText | None = None

    @model_validator(mode="after")
    def check_selection(self) -> Self:
        if (self.client_ids is None) == (self.client_filters is None):
            raise ValueError("Exactly one of clientIds and clientFilters is required")
        return self


class RollForwardRequest(BulkRequest):
    tax_year: TaxYear = Field(description="Of the new returns; the sources are a year older.")
    job_type: Literal[JobType.INDIVIDUAL_RETURN, JobType.BUSINESS_RETURN] | None = None


class SkippedClient(ResponseSchema):
    client_id: UUID
    client_name: str | None
    code: str


class BulkCreateResult(ResponseSchema):
    created_count: int
    skipped: list[SkippedClient]


class AssigneeChange(RequestSchema):
    action: Literal["reassign"]
    assignee_uid: UUID


class ReviewerChange(RequestSchema):
    action: Literal["changeReviewer"]
    reviewer_uid: UUID


class DueDateChange(RequestSchema):
    action: Literal["changeDueDate"]
    due_date: CalendarDate


class ExtensionChange(RequestSchema):
    """Moves each return to the extended federal deadline of its own form and year."""

    action: Literal["extend"]


JobChange = AssigneeChange | ReviewerChange | DueDateChange | ExtensionChange


class BulkJobUpdate(BulkRequest):
    """Applies `change` to the jobs in `jobIds`, or to all that match `filters`."""

    job_ids: IdList | None = None
    filters: JobFilters | None = None
    excluded_job_ids: IdList = Field(default_factory=list)
    change: JobChange = Field(discriminator="action")

    @model_validator(mode="after")
    def check_selection(self) -> Self:
        if (self.job_ids is None) == (self.filters is None):
            raise ValueError("Exactly one of jobIds and filters is required")
        return self


class SkippedJob(ResponseSchema):
    job_id: UUID
    title: str | None
    client_name: str | None
    code: str


class BulkUpdateResult(ResponseSchema):
    updated_count: int
    schedule_count: int = Field(
        description="The schedules that change person too, when `filters` select a member's work."
    )
    self_review_count: int = Field(
        description="The updated jobs whose assignee and reviewer become the same member."
    )
    skipped: list[SkippedJob]
