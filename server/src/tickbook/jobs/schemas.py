from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import (
    CalendarDate,
    LongText,
    Page,
    RequestSchema,
    ResponseSchema,
    SearchText,
    ShortText,
    create_optional_field,
)
from tickbook.jobs.enums import JobStatus, JobType, TaxForm

MAX_STEP_COUNT = 100

TaxYear = Annotated[int, Field(ge=2000, le=2100)]
"""The upper limit that depends on the firm's date is checked by `check_tax_year`."""
Quarter = Annotated[int, Field(ge=1, le=4)]
BudgetMinutes = Annotated[int, Field(ge=1, le=600_000)]


class StepRead(ResponseSchema):
    id: UUID
    job_id: UUID
    order: int
    title: str
    needs_review: bool
    done_by: UUID | None
    done_at: datetime | None
    change_request_note: str | None = Field(
        description="Applies while the step is open. An approved step keeps it for a withdrawal."
    )
    change_request_count: int
    change_requested_by: UUID | None
    change_requested_at: datetime | None


class JobRead(ResponseSchema):
    id: UUID
    firm_id: UUID
    client_id: UUID | None
    client_name: str | None
    title: str
    job_type: JobType
    tax_year: int
    tax_form: TaxForm | None
    quarter: int | None
    assignee_uid: UUID
    reviewer_uid: UUID | None
    due_date: date
    original_due_date: date | None
    budget_minutes: int | None
    logged_minutes: int
    status: JobStatus
    overdue: bool
    schedule_id: UUID | None
    thread_id: UUID
    client_thread_id: UUID | None
    version: int
    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None
    steps: list[StepRead]


class ClientJobRead(ResponseSchema):
    """All that a client member may see of a job."""

    id: UUID
    title: str
    status: JobStatus
    due_date: date


class JobPage(Page[JobRead]):
    audience: Literal["staff"] = "staff"
    total_count: int


class ClientJobPage(Page[ClientJobRead]):
    audience: Literal["client"] = "client"
    total_count: int


class JobFilters(RequestSchema):
    """A job matches when it meets every filter that is given."""

    search: SearchText | None = Field(
        default=None, description="Every word occurs in the client's name or in the title."
    )
    status: list[JobStatus] = Field(default_factory=list, max_length=len(JobStatus))
    open: bool | None = Field(default=None, description="Neither complete nor cancelled.")
    assignee_uid: UUID | None = None
    reviewer_uid: UUID | None = None
    client_id: UUID | None = None
    schedule_id: UUID | None = None
    job_type: JobType | None = None
    tax_year: TaxYear | None = None
    due_from: CalendarDate | None = None
    due_to: CalendarDate | None = None
    overdue: bool | None = None
    unextended_returns: bool = Field(
        default=False, description="Only open returns for which no extension is filed."
    )
    back_from_review: bool = Field(
        default=False,
        description="Only jobs in progress with a change request or a review as last done step.",
    )
    waiting_for_reviewer_uid: UUID | None = Field(
        default=None, description="Only jobs in review whose reviewer is this member."
    )


class JobListQuery(JobFilters, PageQuery):
    pass


class JobStepCreate(RequestSchema):
    title: ShortText
    needs_review: bool = False


class JobCreate(RequestSchema):
    id: UUID | None = None
    thread_id: UUID | None = None
    step_ids: list[UUID] | None = Field(default=None, max_length=MAX_STEP_COUNT)
    client_id: UUID | None = Field(default=None, description="Null for the firm's own job.")
    job_type: JobType
    tax_year: TaxYear
    template_id: UUID | None = Field(
        default=None, description="Supplies the steps, and taxForm and budgetMinutes if omitted."
    )
    steps: list[JobStepCreate] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_STEP_COUNT,
        description="When given, the template is not read, so it may have changed or be deleted.",
    )
    assignee_uid: UUID
    reviewer_uid: UUID | None = None
    due_date: CalendarDate
    title: ShortText | None = None
    tax_form: TaxForm | None = None
    quarter: Quarter | None = None
    budget_minutes: BudgetMinutes | None = None


class JobUpdate(RequestSchema):
    title: ShortText = create_optional_field()
    job_type: JobType = create_optional_field()
    tax_year: TaxYear = create_optional_field()
    tax_form: TaxForm | None = None
    quarter: Quarter | None = None
    assignee_uid: UUID = create_optional_field()
    reviewer_uid: UUID | None = None
    due_date: CalendarDate = create_optional_field()
    budget_minutes: BudgetMinutes | None = None
    status: JobStatus = create_optional_field()


class StepUpdate(RequestSchema):
    done: bool
    complete_earlier_steps: bool = False


class ChangeRequestCreate(RequestSchema):
    note: LongText
    step_ids: list[UUID] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_STEP_COUNT,
        description="The steps to reopen. Default: the step before the review step.",
    )


class AddStepEdit(RequestSchema):
    type: Literal["add"]
    step_id: UUID
    title: ShortText
    needs_review: bool
    after_step_id: UUID | None = Field(description="Null makes it the first step.")


class UpdateStepEdit(RequestSchema):
    type: Literal["update"]
    step_id: UUID
    title: ShortText | None = None
    needs_review: bool | None = None


class MoveStepEdit(RequestSchema):
    type: Literal["move"]
    step_id: UUID
    after_step_id: UUID | None = Field(description="Null makes it the first step.")


class RemoveStepEdit(RequestSchema):
    type: Literal["remove"]
    step_id: UUID


StepEdit = Annotated[
    AddStepEdit | UpdateStepEdit | MoveStepEdit | RemoveStepEdit, Field(discriminator="type")
]


class StepEditBatch(RequestSchema):
    """Edits are applied in order, all or none. Steps that they do not name stay as they are."""

    edits: list[StepEdit] = Field(min_length=1, max_length=3 * MAX_STEP_COUNT)


class ExtensionCreate(RequestSchema):
    due_date: CalendarDate | None = Field(
        default=None, description="Default: the extended federal deadline of the job's taxForm."
    )


class NoteCreate(RequestSchema):
    id: UUID | None = None
    body: LongText


class NoteRead(ResponseSchema):
    id: UUID
    job_id: UUID
    author_uid: UUID
    author_name: str
    body: str
    created_at: datetime


class NoteResult(NoteRead):
    job: JobRead
