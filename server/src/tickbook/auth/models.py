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
    expires_at: Mapped[datetime]
