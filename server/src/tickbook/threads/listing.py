"""The list of threads: those with messages, newest first, and then the empty ones by client name.

Client, job and ad hoc threads each pick a page of ids through their own indexes. Only those ids
are joined to their previews, counts and members.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    any_,
    func,
    literal,
    literal_column,
    select,
    tuple_,
    union_all,
)

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.filters import match_client_name
from tickbook.clients.models import Client
from tickbook.clients.name_keys import match_name_key
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.jobs.filters import IS_OPEN, match_job_word
from tickbook.jobs.models import Job
from tickbook.members.models import Role
from tickbook.threads.access import select_visible_threads
from tickbook.threads.models import ReadMark, Thread, ThreadKind
from tickbook.threads.read_marks import build_unread_count, match_read_mark
from tickbook.threads.schemas import ThreadQuery, ThreadRead
from tickbook.threads.service import NAME_KEY, ThreadRow, build_thread, select_thread_rows

IdSelect = Select[UUID]

_MAX_SEARCH_WORD_COUNT = 8
_MAX_LISTED_JOB_COUNT = 1000
_SORT_KEY_ADAPTER = TypeAdapter(
    tuple[datetime | None, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)
_ACTIVE_ORDER = (Thread.last_message_at.desc(), Thread.id.desc())
_EMPTY_ORDER = (NAME_KEY, Thread.id)


def _split_search(query: ThreadQuery) -> list[str]:
    return query.search.split()[:_MAX_SEARCH_WORD_COUNT]


async def _build_job_conditions(context: Context, query: ThreadQuery) -> list[ColumnElement[bool]]:
    """Resolve a search with few matches to ids: the planner would walk every thread for them."""
    firm_id = context.caller.firm_id
    conditions = [Job.firm_id == firm_id]
    if query.job_client_id:
        conditions.append(Job.client_id == query.job_client_id)
    if not query.search or query.kind is ThreadKind.CLIENT:
        return conditions
    words = _split_search(query)
    matches = select(Job.id).where(*conditions, *(match_job_word(word, firm_id) for word in words))
    job_ids = (await context.session.scalars(matches.limit(_MAX_LISTED_JOB_COUNT + 1))).all()
    if len(job_ids) <= _MAX_LISTED_JOB_COUNT:
        return [Job.id == any_(literal(job_ids, ARRAY(Uuid)))]
    # Many matches fill a page after a few threads, each compared through its joined client.
    return conditions + [
        match_client_name(word) | match_name_key(Job.title_key, word) for word in words
    ]


def _select_filtered_ids(caller: Caller, query: ThreadQuery) -> IdSelect:
    statement = select_visible_threads(caller).with_only_columns(Thread.id)
    if query.client_id:
        statement = statement.where(Thread.client_id == query.client_id)
    if query.job_id:
        statement = statement.where(Thread.job_id == query.job_id)
    if query.unread:
        count = build_unread_count(caller) if caller.role is Role.CLIENT else ReadMark.unread_count
        statement = statement.outerjoin(ReadMark, match_read_mark(caller.uid)).where(
            count > literal_column("0")
        )
    return statement


def _select_candidates(
    caller: Caller,
    query: ThreadQuery,
    job_conditions: Sequence[ColumnElement[bool]],
    *,
    is_empty: bool,
) -> list[IdSelect]:
    """Select the matching ids, once for each type of thread that `query` allows."""
    threads = _select_filtered_ids(caller, query)
    words = _split_search(query)
    # A closed job's or archived client's empty thread is listed only when it is asked for by id.
    is_current_only = is_empty and not (query.client_id or query.job_id or caller.client_id)
    candidates = []
    if query.kind is not ThreadKind.INTERNAL and not query.job_client_id:
        client_threads = threads.join(Client, Client.id == Thread.client_id).where(
            Thread.kind == ThreadKind.CLIENT, *map(match_client_name, words)
        )
        candidates.append(
            client_threads.where(~Client.archived) if is_current_only else client_threads
        )
    if query.kind is not ThreadKind.CLIENT:
        job_threads = (
            threads.join(Job, Job.id == Thread.job_id)
            .outerjoin(Client, Client.id == Job.client_id)
            .where(Thread.kind == ThreadKind.INTERNAL, *job_conditions)
        )
        candidates.append(job_threads.where(IS_OPEN) if is_current_only else job_threads)
        if not is_empty and not query.job_client_id:
            title_matches = (Thread.title.icontains(word, autoescape=True) for word in words)
            candidates.append(threads.where(Thread.title.is_not(None), *title_matches))
    return candidates


async def _fetch_rows(
    context: Context,
    candidates: Sequence[IdSelect],
    condition: ColumnElement[bool],
    order: Sequence[Any],
    limit: int,
) -> Sequence[ThreadRow]:
    if not candidates:
        return []
    page_ids = union_all(
        *(ids.where(condition).order_by(*order).limit(limit).correlate(None) for ids in candidates)
    )
    statement = select_thread_rows(context.caller).where(
        Thread.id == any_(func.array(page_ids.scalar_subquery()))
    )
    return (await context.session.execute(statement.order_by(*order).limit(limit))).all()


async def list_threads(context: Context, query: ThreadQuery) -> Page[ThreadRead]:
    is_active: ColumnElement[bool] | None = Thread.last_message_at.is_not(None)
    is_empty: ColumnElement[bool] = Thread.last_message_at.is_(None)
    if query.cursor:
        last_message_at, name_key, thread_id = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        if last_message_at is None:
            is_active = None
            is_empty &= tuple_(*_EMPTY_ORDER) > (name_key, thread_id)
        else:
            is_active = tuple_(Thread.last_message_at, Thread.id) < (last_message_at, thread_id)

    job_conditions = await _build_job_conditions(context, query)
    rows: list[ThreadRow] = []
    limit = query.limit + 1
    if is_active is not None:
        candidates = _select_candidates(context.caller, query, job_conditions, is_empty=False)
        rows += await _fetch_rows(context, candidates, is_active, _ACTIVE_ORDER, limit)
    if len(rows) < limit and not query.unread:
        candidates = _select_candidates(context.caller, query, job_conditions, is_empty=True)
        rows += await _fetch_rows(context, candidates, is_empty, _EMPTY_ORDER, limit - len(rows))

    page, next_cursor = split_page(
        rows, query.limit, lambda row: (row.last_message_at, row.name_key, row.id)
    )
    return Page(items=[build_thread(row) for row in page], next_cursor=next_cursor)
