"""Deletion of a client that has no jobs."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, exists, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.clients.schemas import ClientDeletionImpact
from tickbook.clients.service import get_client
from tickbook.core.errors import ConflictError
from tickbook.core.idempotency import IS_BATCH_WRITE
from tickbook.events.publisher import EventType, publish_event
from tickbook.invites.models import Invite
from tickbook.jobs.models import Job
from tickbook.members.erasure import (
    delete_unsent_emails,
    erase_responses_by_id,
    erase_responses_by_text,
)
from tickbook.members.models import Member
from tickbook.requests.models import ClientRequest
from tickbook.schedules.models import Schedule
from tickbook.threads.models import Thread


async def read_deletion_impact(context: Context, client_id: UUID) -> ClientDeletionImpact:
    await get_client(context, client_id)
    count = select(func.count())
    result = await context.session.execute(
        select(
            select(Thread.last_sequence)
            .where(Thread.client_id == client_id)
            .label("message_count"),
            count.where(ClientRequest.client_id == client_id).label("request_count"),
            count.where(Schedule.client_id == client_id).label("schedule_count"),
            count.where(Member.client_id == client_id, Member.email.is_not(None)).label(
                "portal_login_count"
            ),
        )
    )
    return ClientDeletionImpact.model_validate(result.one())


async def _erase_copies(session: AsyncSession, client: Client) -> None:
    """Erase what the outbox and the stored responses of writes hold of `client`."""
    portal_emails = await session.scalars(
        union(
            select(Member.email).where(Member.client_id == client.id),
            select(Invite.email).where(Invite.client_id == client.id),
        )
    )
    await delete_unsent_emails(session, client.firm_id, list(filter(None, portal_emails)))
    thread_ids = await session.scalars(select(Thread.id).where(Thread.client_id == client.id))
    await erase_responses_by_id(session, client.firm_id, [client.id, *thread_ids])
    # These results list clients by name alone.
    quoted_name = to_json(client.name).decode()
    await erase_responses_by_text(session, client.firm_id, [quoted_name], IS_BATCH_WRITE)


async def delete_client(context: Context, client_id: UUID) -> None:
    session = context.session
    # The row lock makes a concurrent job insert wait on its foreign key.
    client = await get_client(context, client_id, for_update=True)
    if await session.scalar(select(exists().where(Job.client_id == client_id))):
        raise ConflictError(
            "client_has_jobs", f"Client {client_id} has jobs and can only be archived"
        )
    await _erase_copies(session, client)
    # Requests and messages reference members, so the thread is deleted before the portal members.
    await session.execute(delete(Thread).where(Thread.client_id == client_id))
    portal_uids = await session.scalars(
        delete(Member).where(Member.client_id == client_id).returning(Member.uid)
    )
    await publish_event(
        session, EventType.MEMBER_ACCESS_CHANGED, context.caller.firm_id, portal_uids.all()
    )
    await session.execute(delete(Client).where(Client.id == client_id))
