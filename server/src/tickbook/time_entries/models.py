import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class TimeEntry(Base):
    __tablename__ = "time_entries"
    __table_args__ = (
        CheckConstraint("minutes BETWEEN 1 AND 1440", name="minutes"),
        Index(None, "job_id"),
        Index(None, "uid", "date", postgresql_include=["minutes"]),
    )

    id: Mapped[PrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"))
    uid: Mapped[UUID] = mapped_column(ForeignKey("members.uid"))
    date: Mapped[datetime.date]
    minutes: Mapped[int]
    note: Mapped[str]
    created_at: Mapped[datetime.datetime]
