"""Listing, reading and creating threads."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, func, literal_column, or_, select, tuple_
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.filters import match_client_name
from tickbook.clients.models import Client
from tickbook.core.errors import InvalidInputError, NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.firms.models import Firm
from tickbook.jobs.enums import CLOSED_STATUSES
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.threads.access import IS_PORTAL_MEMBER, IS_STAFF_MEMBER, select_visible_threads
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind
from tickbook.threads.participants import add_participants, read_active_staff_names
from tickbook.threads.read_marks import LAST_READ_SEQUENCE, build_unread_count, match_read_mark
from tickbook.threads.schemas import MessagePreview, ThreadCreate, ThreadQuery, ThreadRead

ThreadRow = Row[*tuple[Any, ...]]
ThreadSelect = Select[*tuple[Any, ...]]

_PREVIEW_LENGTH = 200
_MAX_SEARCH_WORD_COUNT = 8
_SORT_KEY_ADAPTER = TypeAdapter(
    tuple[datetime | None, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)
_NAME_KEY = func.coalesce(Client.name_key, "")
_author = aliased(Member)


def _build_uid_array(condition: ColumnElement[bool]) -> ColumnElement[list[UUID]]:
    return func.array(select(Member.uid).where(condition).correlate(Thread).scalar_subquery())


_STAFF_UIDS = _build_uid_array(IS_STAFF_MEMBER)
_PORTAL_UIDS = _build_uid_array(IS_PORTAL_MEMBER)


def _select_thread_rows(caller: Caller) -> ThreadSelect:
    is_client = caller.role is Role.CLIENT
    title = (
        select(Firm.name).where(Firm.id == caller.firm_id).scalar_subquery()
        if is_client
        else func.coalesce(Thread.title, Job.title, Client.name)
    )
    return (
        select_visible_threads(caller)
        .with_only_columns(
            Thread.id,
            Thread.firm_id,
            Thread.kind,
            Thread.client_id,
            Thread.job_id,
            Thread.last_message_at,
            Thread.last_sequence,
            title.label("title"),
            Client.name.label("client_name"),
            _NAME_KEY.label("name_key"),
            (literal_column("'{}'::uuid[]") if is_client else _STAFF_UIDS).label("staff_uids"),
            _PORTAL_UIDS.label("portal_uids"),
            Message.kind.label("message_kind"),
            Message.author_uid,
            _author.display_name.label("author_name"),
            func.left(Message.body, _PREVIEW_LENGTH).label("preview"),
            LAST_READ_SEQUENCE.label("last_read_sequence"),
            build_unread_count(caller).label("unread_count"),
        )
        .outerjoin_from(Thread, Job, Job.id == Thread.job_id)
        .outerjoin(Client, Client.id == func.coalesce(Thread.client_id, Job.client_id))
        .outerjoin(
            Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
        )
        .outerjoin(_author, _author.uid == Message.author_uid)
        .outerjoin(ReadMark, match_read_mark(caller.uid))
    )


def _build_thread(row: ThreadRow) -> ThreadRead:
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


def _match_search_word(firm_id: UUID, word: str) -> ColumnElement[bool]:
    client_ids = (
        select(Client.id).where(Client.firm_id == firm_id, match_client_name(word)).correlate(None)
    )
    return or_(
        Thread.title.icontains(word, autoescape=True),
        Job.title.icontains(word, autoescape=True),
        func.coalesce(Thread.client_id, Job.client_id).in_(client_ids),
    )


def _build_conditions(caller: Caller, query: ThreadQuery) -> list[ColumnElement[bool]]:
    values_by_column = {
        Thread.kind: query.kind,
        Thread.client_id: query.client_id,
        Thread.job_id: query.job_id,
        Job.client_id: query.job_client_id,
    }
    conditions = [column == value for column, value in values_by_column.items() if value]
    if query.unread:
        count = build_unread_count(caller) if caller.role is Role.CLIENT else ReadMark.unread_count
        conditions.append(count > literal_column("0"))
    words = query.search.split()[:_MAX_SEARCH_WORD_COUNT]
    return conditions + [_match_search_word(caller.firm_id, word) for word in words]


def _select_active(statement: ThreadSelect, after: tuple[datetime, UUID] | None) -> ThreadSelect:
    if after:
        statement = statement.where(tuple_(Thread.last_message_at, Thread.id) < after)
    return statement.where(Thread.last_message_at.is_not(None)).order_by(
        Thread.last_message_at.desc(), Thread.id.desc()
    )


def _select_empty(statement: ThreadSelect, after: tuple[str, UUID] | None) -> ThreadSelect:
    if after:
        statement = statement.where(tuple_(_NAME_KEY, Thread.id) > after)
    return statement.where(Thread.last_message_at.is_(None)).order_by(_NAME_KEY, Thread.id)


async def list_threads(context: Context, query: ThreadQuery) -> Page[ThreadRead]:
    """List threads by last message, newest first, and then the empty ones by client name.

    The empty thread of a closed job or an archived client is listed only when asked for by id.
    """
    caller = context.caller
    statement = _select_thread_rows(caller).where(*_build_conditions(caller, query))
    active_after = empty_after = None
    if query.cursor:
        last_message_at, name_key, thread_id = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        if last_message_at is None:
            empty_after = (name_key, thread_id)
        else:
            active_after = (last_message_at, thread_id)

    rows: list[ThreadRow] = []
    row_limit = query.limit + 1
    if empty_after is None:
        active = _select_active(statement, active_after)
        rows += await context.session.execute(active.limit(row_limit))
    if len(rows) < row_limit and not query.unread:
        empty = _select_empty(statement, empty_after)
        if not (query.client_id or query.job_id or caller.role is Role.CLIENT):
            is_current_client = Thread.client_id.is_not(None) & ~Client.archived
            empty = empty.where(is_current_client | Job.status.not_in(CLOSED_STATUSES))
        rows += await context.session.execute(empty.limit(row_limit - len(rows)))

    page, next_cursor = split_page(
        rows, query.limit, lambda row: (row.last_message_at, row.name_key, row.id)
    )
    return Page(items=[_build_thread(row) for row in page], next_cursor=next_cursor)


async def read_thread(context: Context, thread_id: UUID) -> ThreadRead:
    statement = _select_thread_rows(context.caller).where(Thread.id == thread_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    return _build_thread(row)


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
