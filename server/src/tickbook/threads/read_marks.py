"""Read positions and unread counts.

A staff member can belong to every thread of the firm, so their counts are stored and raised by
each message: the totals then cost one row per unread thread, whatever the firm's history. A client
member has one thread, so their count is computed, and includes what preceded their invite.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.events.publisher import EventType, publish_event
from tickbook.members.models import Member, Role
from tickbook.threads.access import IS_STAFF_MEMBER, lock_thread, select_visible_threads
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind
from tickbook.threads.schemas import ReadMarkRead, UnreadCounts

LAST_READ_SEQUENCE = func.coalesce(ReadMark.last_read_sequence, 0)
_message = aliased(Message)

_RAISE_UNREAD_COUNTS = (
    insert(ReadMark)
    .from_select(
        ["thread_id", "thread_kind", "uid", "unread_count"],
        select(Thread.id, Thread.kind, Member.uid, literal_column("1"))
        .join_from(Thread, Member, IS_STAFF_MEMBER)
        .where(Thread.id == bindparam("message_thread_id"), Member.uid != bindparam("author_uid")),
    )
    .on_conflict_do_update(
        index_elements=[ReadMark.thread_id, ReadMark.uid],
        set_={"unread_count": ReadMark.unread_count + 1},
    )
)


def match_read_mark(uid: ColumnElement[UUID] | UUID) -> ColumnElement[bool]:
    """Build the join condition between `Thread` and the `ReadMark` of member `uid`."""
    return (ReadMark.thread_id == Thread.id) & (ReadMark.uid == uid)


def count_messages_after(
    thread_id: ColumnElement[UUID] | UUID,
    sequence: ColumnElement[int] | int,
    reader_uid: ColumnElement[UUID] | UUID,
) -> ColumnElement[int]:
    return (
        select(func.count())
        .where(
            _message.thread_id == thread_id,
            _message.sequence > sequence,
            _message.author_uid != reader_uid,
        )
        .scalar_subquery()
    )


def build_unread_count(uid: ColumnElement[UUID] | UUID, *, is_client: bool) -> ColumnElement[int]:
    """Build the count of member `uid` for a query that joins `Thread` by `match_read_mark`."""
    if is_client:
        return count_messages_after(Thread.id.expression, LAST_READ_SEQUENCE, uid)
    return func.coalesce(ReadMark.unread_count, 0)


async def raise_unread_counts(context: Context, thread_id: UUID) -> None:
    connection = await context.session.connection()
    await connection.execute(
        _RAISE_UNREAD_COUNTS, {"message_thread_id": thread_id, "author_uid": context.caller.uid}
    )


async def count_unread_messages(context: Context) -> UnreadCounts:
    caller = context.caller
    if caller.role is Role.CLIENT:
        statement = (
            select_visible_threads(caller)
            .with_only_columns(Thread.kind, build_unread_count(caller.uid, is_client=True))
            .outerjoin(ReadMark, match_read_mark(caller.uid))
        )
    else:
        statement = (
            select(ReadMark.thread_kind, func.sum(ReadMark.unread_count))
            # A literal, because a generic plan cannot match a parameter to the partial index.
            .where(ReadMark.uid == caller.uid, ReadMark.unread_count > literal_column("0"))
            .group_by(ReadMark.thread_kind)
        )
    counts = dict((await context.session.execute(statement)).all())
    return UnreadCounts(
        internal=counts.get(ThreadKind.INTERNAL, 0),
        client=counts.get(ThreadKind.CLIENT, 0),
        total=sum(counts.values()),
    )


async def list_read_marks(context: Context, thread_ids: list[UUID]) -> list[ReadMarkRead]:
    caller = context.caller
    statement: Select[*tuple[Any, ...]] = (
        select_visible_threads(caller)
        .with_only_columns(
            Thread.id.label("thread_id"),
            bindparam("reader_uid", caller.uid).label("uid"),
            LAST_READ_SEQUENCE.label("last_read_sequence"),
            ReadMark.last_read_at,
            build_unread_count(caller.uid, is_client=caller.role is Role.CLIENT).label(
                "unread_count"
            ),
        )
        .outerjoin_from(Thread, ReadMark, match_read_mark(caller.uid))
        .where(Thread.id.in_(thread_ids))
    )
    return [ReadMarkRead.model_validate(row) for row in await context.session.execute(statement)]


async def advance_read_mark(context: Context, thread: Thread, sequence: int) -> None:
    """Move the caller's mark to `sequence`, at most to the last message and never backward.

    `thread` must come from `lock_thread`.
    """
    caller = context.caller
    sequence = min(sequence, thread.last_sequence)
    position = {"last_read_sequence": sequence, "last_read_at": context.now}
    remaining_count = count_messages_after(thread.id, sequence, caller.uid)
    advanced_uid = await context.session.scalar(
        insert(ReadMark)
        .values(thread_id=thread.id, uid=caller.uid, thread_kind=thread.kind, **position)
        .on_conflict_do_update(
            index_elements=[ReadMark.thread_id, ReadMark.uid],
            set_={**position, "unread_count": func.least(ReadMark.unread_count, remaining_count)},
            where=ReadMark.last_read_sequence < sequence,
        )
        .returning(ReadMark.uid)
    )
    if advanced_uid is not None:
        await publish_event(
            context.session, EventType.THREAD_READ, caller.firm_id, [thread.id], caller.uid
        )


async def update_read_mark(context: Context, thread_id: UUID, sequence: int) -> ReadMarkRead:
    await advance_read_mark(context, await lock_thread(context, thread_id), sequence)
    [read_mark] = await list_read_marks(context, [thread_id])
    return read_mark
