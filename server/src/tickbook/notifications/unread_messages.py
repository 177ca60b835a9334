"""The email about a client's message that staff have left unread."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.clients.models import Client
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.notifications.recipients import notify_member
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind

UNREAD_DELAY = timedelta(minutes=30)


async def _find_responsible_members(session: AsyncSession, client: Client) -> Sequence[Member]:
    """Return the active assignees of the client's open jobs or, with none, the admins."""
    members = select(Member).where(Member.firm_id == client.firm_id, Member.active)
    assignee_uids = select(Job.assignee_uid).where(Job.client_id == client.id, IS_OPEN)
    assignees = (await session.scalars(members.where(Member.uid.in_(assignee_uids)))).all()
    return assignees or (await session.scalars(members.where(Member.role == Role.ADMIN))).all()


async def _claim_email(session: AsyncSession, thread_id: UUID, uid: UUID, sequence: int) -> bool:
    """Return True if `uid` has not read `sequence`, and has read what their last email covered."""
    claimed_uid = await session.scalar(
        insert(ReadMark)
        .values(
            thread_id=thread_id, uid=uid, thread_kind=ThreadKind.CLIENT, emailed_sequence=sequence
        )
        .on_conflict_do_update(
            index_elements=[ReadMark.thread_id, ReadMark.uid],
            set_={"emailed_sequence": sequence},
            where=(ReadMark.last_read_sequence < sequence)
            & (ReadMark.emailed_sequence <= ReadMark.last_read_sequence),
        )
        .returning(ReadMark.uid)
    )
    return claimed_uid is not None


async def _notify_for_thread(session: AsyncSession, thread_id: UUID, now: datetime) -> None:
    # The thread's lock excludes a concurrent run, which then finds no pending message.
    client = await session.scalar(
        select(Client)
        .join(Thread)
        .where(Thread.id == thread_id)
        .with_for_update(of=Thread, key_share=True)
    )
    sequences = await session.scalars(
        update(Message)
        .where(
            Message.thread_id == thread_id,
            Message.unread_check_pending,
            Message.sent_at <= now - UNREAD_DELAY,
        )
        .values(unread_check_pending=False)
        .returning(Message.sequence)
    )
    sequence = max(sequences, default=None)
    if client is None or sequence is None:
        return
    for member in await _find_responsible_members(session, client):
        if member.notify_unread_message and await _claim_email(
            session, thread_id, member.uid, sequence
        ):
            notify_member(
                session,
                member,
                subject=f"Unread message from {client.name}",
                template_name="unread_message",
                link_path=f"thread/{thread_id}",
                variables={"client_name": client.name},
                now=now,
            )


async def notify_unread_messages(session: AsyncSession, now: datetime) -> None:
    """Email once per run of unread messages. Commits per thread, so that no sender waits long."""
    thread_ids = await session.scalars(
        select(Message.thread_id)
        .where(Message.unread_check_pending, Message.sent_at <= now - UNREAD_DELAY)
        .distinct()
    )
    for thread_id in thread_ids.all():
        await _notify_for_thread(session, thread_id, now)
        await session.commit()
