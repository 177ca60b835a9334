"""The event for a change to a firm's members, invites, clients, templates or schedules."""

from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import IDEMPOTENT, MemberContext
from tickbook.events.publisher import EventType, publish_event


async def publish_directory_change(session: AsyncSession, firm_id: UUID) -> None:
    await publish_event(session, EventType.DIRECTORY_CHANGED, firm_id, [firm_id])


async def _publish_for_caller(context: MemberContext) -> None:
    await publish_directory_change(context.session, context.caller.firm_id)


DIRECTORY_WRITE = [*IDEMPOTENT, Depends(_publish_for_caller)]
"""`dependencies` of an idempotent write. A refused write rolls the event back."""
