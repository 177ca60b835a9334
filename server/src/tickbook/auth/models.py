from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    member_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(Base):
    """The member's one valid reset code. A new request replaces it."""

    __tablename__ = "password_resets"

    member_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class EmailChange(Base):
    """The member's one unconfirmed new address. A new request replaces it."""

    __tablename__ = "email_changes"

    member_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts counted against one rate limit and subject in the current window."""

    __tablename__ = "attempt_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
