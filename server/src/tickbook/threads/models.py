from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class ThreadKind(StrEnum):
    INTERNAL = "internal"
    CLIENT = "client"


class MessageKind(StrEnum):
    TEXT = "text"
    REQUEST = "request"
    ANSWER = "answer"


class Thread(Base):
    """A client's thread (`client_id`), a job's thread (`job_id`) or an ad hoc one (`title`)."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("(kind = 'client') = (client_id IS NOT NULL)", name="client_kind"),
        Index(
            None,
            "firm_id",
            "kind",
            "last_message_at",
            "id",
            postgresql_include=["client_id", "job_client_id", "job_title_key", "title"],
        ),
        Index(
            "ix_threads_empty_open",
            "firm_id",
            postgresql_where=text("last_message_at IS NULL AND job_is_open"),
        ),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    kind: Mapped[ThreadKind]
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), unique=True
    )
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="CASCADE"), unique=True
    )
    title: Mapped[str | None]
    last_message_at: Mapped[datetime | None]
    """Until its first message, an ad hoc thread has its creation time and any other has null."""
    last_sequence: Mapped[int] = mapped_column(server_default="0")

    # Copies of the job's fields, written by the triggers of migration 0004.
    job_client_id: Mapped[UUID | None] = mapped_column(deferred=True)
    job_title_key: Mapped[str | None] = mapped_column(deferred=True)
    job_is_open: Mapped[bool | None] = mapped_column(deferred=True)


class ThreadParticipant(Base):
    """A staff member who was chosen for a thread, has posted in it or was mentioned in it."""

    __tablename__ = "thread_participants"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True, index=True
    )


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        CheckConstraint("(kind = 'text') = (request_id IS NULL)", name="request_kind"),
        Index(None, "request_id", postgresql_where=text("request_id IS NOT NULL")),
        Index(None, "sent_at", postgresql_where=text("unread_check_pending")),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    """Counts from 1 without gaps. It is assigned under the thread's row lock, in commit order."""
    kind: Mapped[MessageKind] = mapped_column(server_default=MessageKind.TEXT.value)
    author_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), index=True
    )
    body: Mapped[str]
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("requests.id", ondelete="CASCADE"))
    sent_at: Mapped[datetime]
    unread_check_pending: Mapped[bool] = mapped_column(server_default=false())
    """True for a client's message until the unread-email task has considered it."""


class ReadMark(Base):
    __tablename__ = "read_marks"
    __table_args__ = (
        Index(None, "uid"),
        Index("ix_read_marks_unread", "uid", postgresql_where=text("unread_count > 0")),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True
    )
    thread_kind: Mapped[ThreadKind]
    """A copy of `Thread.kind`, so that the totals need no join."""
    last_read_sequence: Mapped[int] = mapped_column(server_default="0")
    last_read_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(server_default="0")
    """Unread messages that arrived while this staff member was one of the thread's members."""
    emailed_sequence: Mapped[int] = mapped_column(server_default="0")
    """The last message that an unread email covered. No other is sent until it is read."""
