from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey
from tickbook.members.models import Role


class Invite(Base):
    """Revoking an invite deletes its row."""

    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint("(role = 'client') = (client_id IS NOT NULL)", name="client_role"),
        Index(None, "firm_id", "email"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    code_hash: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    role: Mapped[Role]
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


def build_pending_condition(now: datetime) -> ColumnElement[bool]:
    """Match the invites that can be accepted at `now`."""
    return Invite.used_at.is_(None) & (Invite.expires_at > now)
