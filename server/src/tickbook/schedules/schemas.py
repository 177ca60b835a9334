from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tickbook.clients.schemas import Month
from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import (
    CalendarDate,
    RequestSchema,
    ResponseSchema,
    ShortText,
    create_optional_field,
)
from tickbook.jobs.enums import JobType, TaxForm
from tickbook.jobs.schemas import BudgetMinutes, JobCreate, JobRead, Quarter, TaxYear
from tickbook.schedules.models import Frequency, ScheduleState
from tickbook.templates.schemas import StepDefinitionList, StepDefinitionRead

LeadDays = Annotated[int, Field(ge=0, le=180)]
"""How many days before its due date a job is created."""

ScheduleName = Annotated[ShortText, Field(max_length=180)]
"""Leaves room for the period within the 200 characters of a job's title."""


class SchedulePreviewRequest(RequestSchema):
    frequency: Frequency
    first_due_date: CalendarDate
    occurrence_count: int = Field(default=6, ge=1, le=60)
    name: ScheduleName | None = None
    job_type: JobType = JobType.OTHER
    tax_form: TaxForm | None = None
    tax_year: TaxYear | None = Field(default=None, description="Default: firstDueDate's year.")
    quarter: Quarter | None = None
    fiscal_year_end_month: Month = 12


class PeriodRead(ResponseSchema):
    title: str
    tax_year: int
    due_date: date


class NextPeriodRead(PeriodRead):
    has_job: bool = Field(description="A member has created its job, so the schedule skips it.")


class SchedulePreview(ResponseSchema):
    due_dates: list[date]
    periods: list[PeriodRead]


class ScheduleCreate(JobCreate):
    """The first job, and how it repeats.

    Every job's title is its period followed by `name`; `title` overrides it for the first job.
    Without a tax form, a period shorter than a year also decides `taxYear`.
    """

    frequency: Frequency
    lead_days: LeadDays = 7
    name: ScheduleName | None = None


class ScheduleUpdate(RequestSchema):
    """Changes apply to jobs that are not created yet."""

    name: ScheduleName = create_optional_field()
    assignee_uid: UUID = create_optional_field()
    reviewer_uid: UUID | None = None
    budget_minutes: BudgetMinutes | None = None
    steps: StepDefinitionList = create_optional_field()
    lead_days: LeadDays = create_optional_field()
    frequency: Frequency = create_optional_field()
    next_due_date: CalendarDate = create_optional_field()
    state: ScheduleState = create_optional_field()


class ScheduleQuery(PageQuery):
    client_id: UUID | None = None
    assignee_uid: UUID | None = None
    reviewer_uid: UUID | None = None


class ScheduleRead(ResponseSchema):
    id: UUID
    client_id: UUID | None
    client_name: str | None
    name: str
    job_type: JobType
    tax_form: TaxForm | None
    steps: list[StepDefinitionRead]
    budget_minutes: int | None
    assignee_uid: UUID
    reviewer_uid: UUID | None
    frequency: Frequency
    lead_days: int
    state: ScheduleState
    next_periods: list[NextPeriodRead]
    """While paused, the periods that resuming today would start with."""


class ScheduleCreationResult(ResponseSchema):
    schedule: ScheduleRead
    job: JobRead
