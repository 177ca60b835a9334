from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class ThreadKind(StrEnum):
    INTERNAL = "internal"
    CLIENT = "client"


class Thread(Base):
    """A client's thread (`client_id`), a job's thread (`job_id`) or an ad hoc one (`title`)."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("(kind = 'client') = (client_id IS NOT NULL)", name="client_kind"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ThreadKind]
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), unique=True
    )
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="CASCADE"), unique=True
    )
    title: Mapped[str | None]
    last_message_at: Mapped[datetime | None]
