"""The list of threads: those with messages, newest first, and then the empty ones by client name.

Each kind of thread picks a page of ids through an index. Only those ids are joined to their
previews, counts and members.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    any_,
    func,
    literal_column,
    or_,
    select,
    tuple_,
    union_all,
)

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.filters import match_client_id
from tickbook.clients.models import Client
from tickbook.clients.name_keys import match_name_key
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.jobs.models import Job
from tickbook.members.models import Role
from tickbook.threads.access import select_visible_threads
from tickbook.threads.models import ReadMark, Thread, ThreadKind
from tickbook.threads.read_marks import build_unread_count, match_read_mark
from tickbook.threads.schemas import ThreadQuery, ThreadRead
from tickbook.threads.service import (
    NAME_KEY,
    SUBJECT_CLIENT_ID,
    ThreadRow,
    build_thread,
    select_thread_rows,
)

IdSelect = Select[UUID]

_MAX_SEARCH_WORD_COUNT = 8
_SORT_KEY_ADAPTER = TypeAdapter(
    tuple[datetime | None, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)
_ACTIVE_ORDER = (Thread.last_message_at.desc(), Thread.id.desc())
_EMPTY_ORDER = (NAME_KEY, Thread.id)
_IS_CURRENT_BY_KIND: dict[ThreadKind, ColumnElement[Any]] = {
    ThreadKind.CLIENT: ~Client.archived,
    ThreadKind.INTERNAL: Thread.job_is_open.expression,
}


def _match_search_word(word: str, firm_id: UUID) -> ColumnElement[bool]:
    return or_(
        match_client_id(SUBJECT_CLIENT_ID, firm_id, word),
        match_name_key(Thread.job_title_key, word),
        Thread.title.is_not(None) & Thread.title.icontains(word, autoescape=True),
    )


def _select_matching_ids(caller: Caller, query: ThreadQuery) -> dict[ThreadKind, IdSelect]:
    """Select the matching ids, once for each kind that `query` allows."""
    words = query.search.split()[:_MAX_SEARCH_WORD_COUNT]
    statement = (
        select_visible_threads(caller)
        .with_only_columns(Thread.id)
        .where(*(_match_search_word(word, caller.firm_id) for word in words))
    )
    if query.client_id:
        statement = statement.where(Thread.client_id == query.client_id)
    if query.job_id:
        statement = statement.where(Thread.job_id == query.job_id)
    if query.job_client_id:
        job_ids = select(Job.id).where(Job.client_id == query.job_client_id)
        statement = statement.where(Thread.job_id.in_(job_ids.correlate(None)))
    if query.unread:
        count = build_unread_count(caller) if caller.role is Role.CLIENT else ReadMark.unread_count
        statement = statement.outerjoin(ReadMark, match_read_mark(caller.uid)).where(
            count > literal_column("0")
        )
    kinds = [query.kind] if query.kind else list(ThreadKind)
    return {kind: statement.where(Thread.kind == kind) for kind in kinds}


def _select_empty_ids(
    caller: Caller, query: ThreadQuery, kind: ThreadKind, ids: IdSelect
) -> IdSelect:
    empty_ids = ids.outerjoin(Client, Client.id == SUBJECT_CLIENT_ID).where(
        Thread.last_message_at.is_(None)
    )
    # A closed job's or archived client's empty thread is listed only when it is asked for by id.
    if query.client_id or query.job_id or caller.client_id:
        return empty_ids
    return empty_ids.where(_IS_CURRENT_BY_KIND[kind])


async def _fetch_rows(
    context: Context,
    candidates: Sequence[IdSelect],
    conditions: Sequence[ColumnElement[bool]],
    order: Sequence[Any],
    limit: int,
) -> Sequence[ThreadRow]:
    page_ids = union_all(
        *(
            ids.where(*conditions).order_by(*order).limit(limit).correlate(None)
            for ids in candidates
        )
    )
    statement = select_thread_rows(context.caller).where(
        Thread.id == any_(func.array(page_ids.scalar_subquery()))
    )
    return (await context.session.execute(statement.order_by(*order).limit(limit))).all()


async def list_threads(context: Context, query: ThreadQuery) -> Page[ThreadRead]:
    is_active: ColumnElement[bool] | None = Thread.last_message_at.is_not(None)
    empty_conditions = []
    if query.cursor:
        last_message_at, name_key, thread_id = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        if last_message_at is None:
            is_active = None
            empty_conditions.append(tuple_(*_EMPTY_ORDER) > (name_key, thread_id))
        else:
            is_active = tuple_(Thread.last_message_at, Thread.id) < (last_message_at, thread_id)

    ids_by_kind = _select_matching_ids(context.caller, query)
    rows: list[ThreadRow] = []
    limit = query.limit + 1
    if is_active is not None:
        candidates = list(ids_by_kind.values())
        rows += await _fetch_rows(context, candidates, [is_active], _ACTIVE_ORDER, limit)
    if len(rows) < limit and not query.unread:
        candidates = [
            _select_empty_ids(context.caller, query, kind, ids) for kind, ids in ids_by_kind.items()
        ]
        limit -= len(rows)
        rows += await _fetch_rows(context, candidates, empty_conditions, _EMPTY_ORDER, limit)

    page, next_cursor = split_page(
        rows, query.limit, lambda row: (row.last_message_at, row.name_key, row.id)
    )
    return Page(items=[build_thread(row) for row in page], next_cursor=next_cursor)
