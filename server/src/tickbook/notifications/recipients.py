"""Notification emails name people and clients, and never quote a message, a request or a job."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tickbook.emails.outbox import enqueue_email
from tickbook.members.models import Member

_APP_LINK_BASE = "tickbook://"


async def find_portal_recipients(
    session: AsyncSession, client_id: UUID, toggle: InstrumentedAttribute[bool]
) -> Sequence[Member]:
    statement = select(Member).where(Member.client_id == client_id, Member.active, toggle)
    return (await session.scalars(statement)).all()


def notify_member(
    session: AsyncSession,
    member: Member,
    *,
    subject: str,
    template_name: str,
    link_path: str,
    variables: Mapping[str, object],
    now: datetime,
) -> None:
    """Enqueue an email whose link opens `link_path`, a path of src/routes/linking.ts."""
    if member.email is not None:
        enqueue_email(
            session,
            firm_id=member.firm_id,
            recipient=member.email,
            subject=subject,
            template_name=template_name,
            variables={
                "recipient_name": member.display_name,
                "link": _APP_LINK_BASE + link_path,
                **variables,
            },
            now=now,
        )
