"""Storing and reading the messages of a thread."""

from collections.abc import Collection, Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.core.errors import ConflictError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.events.publisher import EventType, publish_event
from tickbook.members.models import Member, Role
from tickbook.requests.queries import load_requests
from tickbook.threads.access import get_thread, lock_thread
from tickbook.threads.mentions import find_mentioned_uids
from tickbook.threads.models import Message, MessageKind, Thread
from tickbook.threads.participants import add_participants, read_active_staff_names
from tickbook.threads.read_marks import raise_unread_counts
from tickbook.threads.schemas import MAX_SEQUENCE, MessageCreate, MessageQuery, MessageRead

_SORT_KEY_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]])

_SELECT_MESSAGES = select(
    Message.id,
    Message.thread_id,
    Message.sequence,
    Message.kind,
    Message.author_uid,
    Member.display_name.label("author_name"),
    Message.body,
    Message.sent_at,
    Message.request_id,
).join_from(Message, Member)


async def _build_messages(
    session: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[MessageRead]:
    requests = await load_requests(session, {row.request_id for row in rows if row.request_id})
    requests_by_id = {request.id: request for request in requests}
    return [
        MessageRead(**row._asdict(), request=requests_by_id.get(row.request_id)) for row in rows
    ]


async def load_messages(session: AsyncSession, message_ids: Collection[UUID]) -> list[MessageRead]:
    """Load messages without a visibility check, which the calling function must make."""
    result = await session.execute(
        _SELECT_MESSAGES.where(Message.id.in_(message_ids)).order_by(Message.sequence)
    )
    return await _build_messages(session, result.all())


async def list_messages(
    context: Context, thread_id: UUID, query: MessageQuery
) -> Page[MessageRead]:
    thread = await get_thread(context, thread_id)
    last_sequence = min(thread.last_sequence, query.before_sequence - 1)
    if query.cursor:
        [cursor_sequence] = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        last_sequence = min(last_sequence, cursor_sequence - 1)
    # Sequences have no gaps, so a page and the row after it are a known range.
    result = await context.session.execute(
        _SELECT_MESSAGES.where(
            Message.thread_id == thread.id,
            Message.sequence.between(last_sequence - query.limit, last_sequence),
        ).order_by(Message.sequence.desc())
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.sequence,))
    return Page(items=await _build_messages(context.session, rows), next_cursor=next_cursor)


async def _add_author_and_mentions(context: Context, thread_id: UUID, body: str) -> None:
    uids = {context.caller.uid}
    if "@" in body:
        uids.update(find_mentioned_uids(body, await read_active_staff_names(context)))
    await add_participants(context, thread_id, uids)


async def append_message(
    context: Context,
    thread: Thread,
    message_id: UUID,
    body: str,
    kind: MessageKind = MessageKind.TEXT,
    request_id: UUID | None = None,
) -> Message:
    """Add the caller's message to `thread`, which must come from `lock_thread`."""
    caller = context.caller
    thread.last_sequence += 1
    # `context.now` was read before the lock, so it can precede the previous message's time.
    thread.last_message_at = max(context.now, thread.last_message_at or context.now)
    message = Message(
        id=message_id,
        thread_id=thread.id,
        sequence=thread.last_sequence,
        kind=kind,
        author_uid=caller.uid,
        body=body,
        request_id=request_id,
        sent_at=thread.last_message_at,
        unread_check_pending=caller.role is Role.CLIENT,
    )
    context.session.add(message)
    await context.session.flush()
    if caller.role is not Role.CLIENT:
        await _add_author_and_mentions(context, thread.id, body)
    await raise_unread_counts(context, thread.id)
    await publish_event(context.session, EventType.MESSAGE_NEW, caller.firm_id, [message.id])
    return message


def _build_own_message(context: Context, message: Message) -> MessageRead:
    return MessageRead(
        id=message.id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        kind=message.kind,
        author_uid=message.author_uid,
        author_name=context.caller.display_name,
        body=message.body,
        sent_at=message.sent_at,
        request=None,
    )


async def send_message(context: Context, thread_id: UUID, body: MessageCreate) -> MessageRead:
    """Store a text message once: a repeat of its `id` returns the stored one."""
    thread = await lock_thread(context, thread_id)
    message = await context.session.get(Message, body.id)
    if message is None:
        message = await append_message(context, thread, body.id, body.body)
    elif (message.thread_id, message.author_uid) != (thread.id, context.caller.uid):
        raise ConflictError("duplicate_id", f"id {body.id} belongs to another message")
    return _build_own_message(context, message)
