from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import IDEMPOTENT, MemberContext, StaffContext
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.threads import listing, messages, read_marks, service
from tickbook.threads.schemas import (
    MessageCreate,
    MessageQuery,
    MessageRead,
    ReadMarkRead,
    ReadMarkUpdate,
    ThreadCreate,
    ThreadQuery,
    ThreadRead,
    UnreadCounts,
)

router = create_router("threads")


@router.get("/threads")
async def list_threads(
    context: MemberContext, query: Annotated[ThreadQuery, Query()]
) -> Page[ThreadRead]:
    return await listing.list_threads(context, query)


@router.post("/threads", status_code=201, dependencies=IDEMPOTENT)
async def create_thread(context: StaffContext, body: ThreadCreate) -> ThreadRead:
    """Create an ad hoc internal thread. The caller is always one of its members."""
    return await service.create_thread(context, body)


@router.get("/threads/unread-counts")
async def get_unread_counts(context: MemberContext) -> UnreadCounts:
    return await read_marks.count_unread_messages(context)


@router.get("/threads/{thread_id}")
async def get_thread(context: MemberContext, thread_id: UUID) -> ThreadRead:
    return await service.read_thread(context, thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    context: MemberContext, thread_id: UUID, query: Annotated[MessageQuery, Query()]
) -> Page[MessageRead]:
    """List messages, newest first."""
    return await messages.list_messages(context, thread_id, query)


@router.post("/threads/{thread_id}/messages", status_code=201, dependencies=IDEMPOTENT)
async def send_message(context: MemberContext, thread_id: UUID, body: MessageCreate) -> MessageRead:
    """Do what the socket's `message.send` does."""
    return await messages.send_message(context, thread_id, body)


@router.put("/threads/{thread_id}/read-mark", dependencies=IDEMPOTENT)
async def update_read_mark(
    context: MemberContext, thread_id: UUID, body: ReadMarkUpdate
) -> ReadMarkRead:
    """Move the caller's read mark forward. An earlier position changes nothing."""
    return await read_marks.update_read_mark(context, thread_id, body.last_read_sequence)
