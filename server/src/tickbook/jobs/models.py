from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickbook.core.database import Base, PrimaryKey
from tickbook.jobs.enums import JobStatus, JobType, TaxForm


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("(status = 'complete') = (completed_at IS NOT NULL)", name="completed_at"),
        CheckConstraint("client_id IS NOT NULL OR job_type = 'other'", name="firm_job_type"),
        Index(None, "firm_id", "due_date", "id"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"), index=True)
    title: Mapped[str]
    job_type: Mapped[JobType]
    tax_year: Mapped[int]
    tax_form: Mapped[TaxForm | None]
    quarter: Mapped[int | None]
    assignee_uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"), index=True)
    reviewer_uid: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"), index=True)
    due_date: Mapped[date]
    original_due_date: Mapped[date | None]
    """The due date before an extension was filed; null while the job is not extended."""
    budget_minutes: Mapped[int | None]
    status: Mapped[JobStatus]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]

    steps: Mapped[list["Step"]] = relationship(
        order_by="Step.order", cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )


class Step(Base):
    __tablename__ = "steps"
    __table_args__ = (CheckConstraint("(done_by IS NULL) = (done_at IS NULL)", name="done"),)

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    title: Mapped[str]
    needs_review: Mapped[bool]
    done_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"))
    done_at: Mapped[datetime | None]
