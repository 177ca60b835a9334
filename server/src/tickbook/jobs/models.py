from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    column,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickbook.clients.name_keys import build_name_key
from tickbook.core.database import Base, PrimaryKey
from tickbook.jobs.enums import JobStatus, JobType, TaxForm

_IS_OPEN = text("status NOT IN ('complete', 'cancelled')")
_SEARCH_COLUMNS = ["client_id", "title_key", "status", "job_type"]


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("(status = 'complete') = (completed_at IS NOT NULL)", name="completed_at"),
        CheckConstraint("client_id IS NOT NULL OR job_type = 'other'", name="firm_job_type"),
        CheckConstraint("quarter BETWEEN 1 AND 4", name="quarter"),
        CheckConstraint("budget_minutes > 0", name="budget_minutes"),
        UniqueConstraint("schedule_id", "period"),
        # The lists' sort key is (due_date, id). The partial indexes hold no closed job, so daily
        # lists and counts do not slow down as a firm's history grows.
        Index(
            "ix_jobs_open",
            "firm_id",
            "due_date",
            "id",
            postgresql_include=[*_SEARCH_COLUMNS, "assignee_uid", "original_due_date"],
            postgresql_where=_IS_OPEN,
        ),
        Index("ix_jobs_open_assignee", "assignee_uid", "due_date", "id", postgresql_where=_IS_OPEN),
        Index("ix_jobs_open_reviewer", "reviewer_uid", "status", postgresql_where=_IS_OPEN),
        Index("ix_jobs_open_client", "client_id", postgresql_where=_IS_OPEN),
        Index(None, "firm_id", "due_date", "id", postgresql_include=_SEARCH_COLUMNS),
        # Without a unique suffix its entries are deduplicated, so it is the smallest to count.
        Index(None, "firm_id", "status", "job_type"),
        Index(None, "firm_id", "tax_year", "due_date", "id", postgresql_include=["job_type"]),
        Index(None, "client_id", "due_date", "id"),
        Index(None, "assignee_uid", "due_date", "id"),
        Index(None, "reviewer_uid", "due_date", "id"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"))
    title: Mapped[str]
    title_key: Mapped[str] = mapped_column(
        Computed(build_name_key(column("title")), persisted=True), deferred=True
    )
    """`title` as it is searched."""
    job_type: Mapped[JobType]
    tax_year: Mapped[int]
    tax_form: Mapped[TaxForm | None]
    quarter: Mapped[int | None]
    assignee_uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"))
    reviewer_uid: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"))
    due_date: Mapped[date]
    original_due_date: Mapped[date | None]
    """The due date before an extension was filed; null while the job is not extended."""
    budget_minutes: Mapped[int | None]
    logged_minutes: Mapped[int] = mapped_column(server_default="0")
    """The sum of the job's time entries. Each write of an entry updates it under the job's lock."""
    schedule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schedules.id", ondelete="SET NULL")
    )
    period: Mapped[date | None]
    """The date that identifies the period of the schedule for which the job was created."""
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
    __table_args__ = (
        CheckConstraint("(done_by IS NULL) = (done_at IS NULL)", name="done"),
        Index(None, "done_by", postgresql_where=text("done_by IS NOT NULL")),
        Index(
            None, "change_requested_by", postgresql_where=text("change_requested_by IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    title: Mapped[str]
    needs_review: Mapped[bool]
    done_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"))
    done_at: Mapped[datetime | None]
    change_request_note: Mapped[str | None]
    """The latest change request on a review step. It applies while the step is open."""
    change_request_count: Mapped[int] = mapped_column(server_default="0")
    change_requested_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"))
    change_requested_at: Mapped[datetime | None]


class JobNote(Base):
    __tablename__ = "job_notes"
    __table_args__ = (Index(None, "job_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"))
    author_uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"), index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]


class JobActivity(Base):
    """One change to a job. Rows are only inserted, and are deleted only with their job."""

    __tablename__ = "job_activity"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("jobs.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    actor_uid: Mapped[UUID | None] = mapped_column(ForeignKey("members.uid"), index=True)
    """Null for a change made by a periodic task."""
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
