from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey
from tickbook.jobs.enums import JobType, TaxForm
from tickbook.templates.models import StepDefinition


class Frequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    SEMIMONTHLY = "semimonthly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class ScheduleState(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    ENDED = "ended"


class Schedule(Base):
    """A recurring job. Its periods are numbered from the anchor, which is period 0."""

    __tablename__ = "schedules"
    __table_args__ = (
        CheckConstraint("client_id IS NOT NULL OR job_type = 'other'", name="firm_job_type"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"), index=True)
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    """The part of a job's title after the period: "bookkeeping" in "March 2027 bookkeeping"."""
    job_type: Mapped[JobType]
    tax_form: Mapped[TaxForm | None]
    steps: Mapped[list[StepDefinition]] = mapped_column(JSONB)
    budget_minutes: Mapped[int | None]
    assignee_uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"), index=True)
    reviewer_uid: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"), index=True)
    frequency: Mapped[Frequency]
    lead_days: Mapped[int]
    anchor_date: Mapped[date]
    anchor_tax_year: Mapped[int]
    anchor_quarter: Mapped[int | None]
    next_period_index: Mapped[int]
    """The first period without a job. Jobs are never counted, so a deleted one stays deleted."""
    last_due_date: Mapped[date]
    """The scheduled due date of the most recently created job."""
    state: Mapped[ScheduleState]
    created_at: Mapped[datetime]
