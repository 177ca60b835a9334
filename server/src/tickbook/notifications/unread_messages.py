"""The email about a client's message that staff have left unread."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.clients.models import Client
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.notifications.recipients import notify_member
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind
from tickbook.threads.read_marks import count_messages_after

UNREAD_DELAY = timedelta(minutes=30)


async def _find_responsible_members(session: AsyncSession, client: Client) -> Sequence[Member]:
    """Return the active assignees of the client's open jobs or, with none, the admins."""
    members = select(Member).where(Member.firm_id == client.firm_id, Member.active)
    assignee_uids = select(Job.assignee_uid).where(Job.client_id == client.id, IS_OPEN)
    assignees = (await session.scalars(members.where(Member.uid.in_(assignee_uids)))).all()
    return assignees or (await session.scalars(members.where(Member.role == Role.ADMIN))).all()


async def _include_in_unread_count(
    session: AsyncSession, thread_id: UUID, member: Member, first_sequence: int
) -> None:
    """Count the messages from `first_sequence` on, if `member` joined the thread after them."""
    read_mark = await session.get(ReadMark, (thread_id, member.uid)) or ReadMark(
        thread_id=thread_id,
        uid=member.uid,
        thread_kind=ThreadKind.CLIENT,
        last_read_sequence=0,
        unread_count=0,
    )
    sequence = max(read_mark.last_read_sequence, first_sequence - 1)
    result = await session.execute(select(count_messages_after(thread_id, sequence, member.uid)))
    unread_count = result.scalar_one()
    if unread_count > read_mark.unread_count:
        read_mark.unread_count = unread_count
        session.add(read_mark)
        await session.flush()
        await publish_event(session, EventType.THREAD_READ, member.firm_id, [thread_id], member.uid)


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
    result = await session.scalars(
        update(Message)
        .where(
            Message.thread_id == thread_id,
            Message.unread_check_pending,
            Message.sent_at <= now - UNREAD_DELAY,
        )
        .values(unread_check_pending=False)
        .returning(Message.sequence)
    )
    sequences = result.all()
    if client is None or not sequences:
        return
    for member in await _find_responsible_members(session, client):
        await _include_in_unread_count(session, thread_id, member, min(sequences))
        if member.notify_unread_message and await _claim_email(
            session, thread_id, member.uid, max(sequences)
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
