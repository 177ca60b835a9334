from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class RequestState(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    WITHDRAWN = "withdrawn"


class ClientRequest(Base):
    """A question from the firm that a client is asked to answer."""

    __tablename__ = "requests"
    __table_args__ = (
        CheckConstraint("(state = 'answered') = (answer IS NOT NULL)", name="answer"),
        Index(None, "firm_id", "state", "created_at", "id"),
        Index(None, "due_date", postgresql_where=text("state = 'open' AND NOT reminder_sent")),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )
    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="SET NULL"), index=True
    )
    author_uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"), index=True)
    question: Mapped[str]
    due_date: Mapped[date | None]
    state: Mapped[RequestState]
    answer: Mapped[str | None]
    answered_at: Mapped[datetime | None]
    answered_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.uid", ondelete="SET NULL"), index=True
    )
    reminder_sent: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
