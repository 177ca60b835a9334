from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class Role(StrEnum):
    ADMIN = "admin"
    STAFF = "staff"
    CLIENT = "client"


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        CheckConstraint("(role = 'client') = (client_id IS NOT NULL)", name="client_role"),
        Index(None, "firm_id", "role"),
        Index("ix_members_staff", "firm_id", postgresql_where=text("client_id IS NULL")),
    )

    uid: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    role: Mapped[Role]
    display_name: Mapped[str]
    # Email and password hash are null once the member has deleted their account.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    active: Mapped[bool] = mapped_column(default=True)
    notify_new_request: Mapped[bool] = mapped_column(default=True)
    notify_request_due: Mapped[bool] = mapped_column(default=True)
    notify_unread_message: Mapped[bool] = mapped_column(default=True)
    notify_review_ready: Mapped[bool] = mapped_column(default=True)
    two_step_enabled: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[datetime]

    @property
    def deleted(self) -> bool:
        return self.email is None
