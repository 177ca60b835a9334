"""Reading and creating threads."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.core.errors import InvalidInputError, NotFoundError
from tickbook.firms.models import Firm
from tickbook.jobs.models import Job
from tickbook.members.models import Member
from tickbook.threads.access import IS_PORTAL_MEMBER, IS_STAFF_MEMBER, match_thread_owner
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind
from tickbook.threads.participants import add_participants, read_active_staff_names
from tickbook.threads.read_marks import LAST_READ_SEQUENCE, build_unread_count, match_read_mark
from tickbook.threads.schemas import MessagePreview, ThreadCreate, ThreadRead

_PREVIEW_LENGTH = 200
_CACHED_STATEMENT_COUNT = 256
SUBJECT_CLIENT_ID = func.coalesce(Thread.client_id, Thread.job_client_id)
_author = aliased(Member)


def _build_uid_array(condition: ColumnElement[bool]) -> ColumnElement[list[UUID]]:
    return func.array(select(Member.uid).where(condition).correlate(Thread).scalar_subquery())


_STAFF_UIDS = _build_uid_array(IS_STAFF_MEMBER)
_PORTAL_UIDS = _build_uid_array(IS_PORTAL_MEMBER)


# Cached, because building this statement and its cache key takes about as long as running it.
@lru_cache(_CACHED_STATEMENT_COUNT)
def _select_threads(firm_id: UUID, client_id: UUID | None) -> Select[*tuple[Any, ...]]:
    is_client = client_id is not None
    reader_uid = bindparam("reader_uid", type_=Uuid)
    title = (
        select(Firm.name).where(Firm.id == firm_id).scalar_subquery()
        if is_client
        else func.coalesce(Thread.title, Job.title, Client.name)
    )
    return (
        select(
            Thread.id,
            Thread.firm_id,
            Thread.kind,
            Thread.client_id,
            Thread.job_id,
            Thread.last_message_at,
            Thread.last_sequence,
            title.label("title"),
            Client.name.label("client_name"),
            (literal_column("'{}'::uuid[]") if is_client else _STAFF_UIDS).label("staff_uids"),
            _PORTAL_UIDS.label("portal_uids"),
            Message.kind.label("message_kind"),
            Message.author_uid,
            _author.display_name.label("author_name"),
            func.left(Message.body, _PREVIEW_LENGTH).label("preview"),
            LAST_READ_SEQUENCE.label("last_read_sequence"),
            build_unread_count(reader_uid, is_client=is_client).label("unread_count"),
        )
        .outerjoin_from(Thread, Job, Job.id == Thread.job_id)
        .outerjoin(Client, Client.id == SUBJECT_CLIENT_ID)
        .outerjoin(
            Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
        )
        .outerjoin(_author, _author.uid == Message.author_uid)
        .outerjoin(ReadMark, match_read_mark(reader_uid))
        .where(
            match_thread_owner(firm_id, client_id),
            Thread.id == any_(bindparam("ids", type_=ARRAY(Uuid))),
        )
    )


def _build_thread(row: Row[*tuple[Any, ...]]) -> ThreadRead:
    last_message = row.message_kind and MessagePreview(
        kind=row.message_kind,
        author_uid=row.author_uid,
        author_name=row.author_name,
        body=row.preview,
    )
    return ThreadRead(
        **row._asdict(),
        member_uids=[*row.staff_uids, *row.portal_uids],
        has_portal_member=bool(row.portal_uids),
        last_message=last_message,
    )


async def read_threads(context: Context, thread_ids: Sequence[UUID]) -> list[ThreadRead]:
    """Read those of `thread_ids` that the caller may see, in the same order."""
    if not thread_ids:
        return []
    caller = context.caller
    statement = _select_threads(caller.firm_id, caller.client_id)
    rows = await context.session.execute(statement, {"ids": thread_ids, "reader_uid": caller.uid})
    threads_by_id = {row.id: _build_thread(row) for row in rows}
    return [threads_by_id[thread_id] for thread_id in thread_ids if thread_id in threads_by_id]


async def read_thread(context: Context, thread_id: UUID) -> ThreadRead:
    threads = await read_threads(context, [thread_id])
    if not threads:
        raise NotFoundError("Thread", thread_id)
    return threads[0]


async def create_thread(context: Context, body: ThreadCreate) -> ThreadRead:
    staff_names = await read_active_staff_names(context)
    for uid in body.member_uids:
        if uid not in staff_names:
            message = f"memberUids contains {uid}, which is not an active staff member"
            raise InvalidInputError("invalid_member", message, field="memberUids")
    context.session.add(
        Thread(
            id=body.id,
            firm_id=context.caller.firm_id,
            kind=ThreadKind.INTERNAL,
            title=body.title,
            last_message_at=context.now,
        )
    )
    await context.session.flush()
    await add_participants(context, body.id, {context.caller.uid, *body.member_uids})
    return await read_thread(context, body.id)
