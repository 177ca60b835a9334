"""The list of threads: those with messages, newest first, and then the empty ones by client name.

Each part picks its sort keys through an index. Only the page's threads are joined to their
previews, counts and members.
"""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    func,
    literal,
    literal_column,
    or_,
    select,
    tuple_,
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
from tickbook.threads.service import SUBJECT_CLIENT_ID, read_threads

SortKey = tuple[datetime | None, Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
"""The time of the last message, the client's name key if there is no message, and the id."""

_SORT_KEY_ADAPTER = TypeAdapter(SortKey)
_MAX_SEARCH_WORD_COUNT = 8
_NAME_KEY = func.coalesce(Client.name_key, "")
_IS_CURRENT_BY_KIND: dict[ThreadKind, ColumnElement[Any]] = {
    ThreadKind.CLIENT: Thread.client_id.is_not(None) & ~Client.archived,
    ThreadKind.INTERNAL: Thread.job_is_open.expression,
}


def _match_search_word(word: str, firm_id: UUID) -> ColumnElement[bool]:
    return or_(
        match_client_id(SUBJECT_CLIENT_ID, firm_id, word),
        match_name_key(Thread.job_title_key, word),
        Thread.title.is_not(None) & Thread.title.icontains(word, autoescape=True),
    )


def _select_matches(caller: Caller, query: ThreadQuery) -> Select[Thread]:
    words = query.search.split()[:_MAX_SEARCH_WORD_COUNT]
    statement = select_visible_threads(caller).where(
        *(_match_search_word(word, caller.firm_id) for word in words)
    )
    if query.kind:
        statement = statement.where(Thread.kind == query.kind)
    if query.client_id:
        statement = statement.where(Thread.client_id == query.client_id)
    if query.job_id:
        statement = statement.where(Thread.job_id == query.job_id)
    if query.job_client_id:
        job_ids = select(Job.id).where(Job.client_id == query.job_client_id)
        statement = statement.where(Thread.job_id.in_(job_ids))
    if query.unread:
        is_client = caller.role is Role.CLIENT
        count = (
            build_unread_count(caller.uid, is_client=True) if is_client else ReadMark.unread_count
        )
        statement = statement.outerjoin(ReadMark, match_read_mark(caller.uid)).where(
            count > literal_column("0")
        )
    return statement


def _select_active_keys(matches: Select[Thread], after: SortKey | None) -> Select[*tuple[Any, ...]]:
    statement = (
        matches.with_only_columns(Thread.last_message_at, literal(""), Thread.id)
        .where(Thread.last_message_at.is_not(None))
        .order_by(Thread.last_message_at.desc(), Thread.id.desc())
    )
    if after is None:
        return statement
    last_message_at, _, thread_id = after
    return statement.where(tuple_(Thread.last_message_at, Thread.id) < (last_message_at, thread_id))


def _select_empty_keys(
    caller: Caller, query: ThreadQuery, matches: Select[Thread], after: SortKey | None
) -> Select[*tuple[Any, ...]]:
    is_subject = (Client.firm_id == caller.firm_id) & (Client.id == SUBJECT_CLIENT_ID)
    statement = (
        matches.with_only_columns(Thread.last_message_at, _NAME_KEY, Thread.id)
        .outerjoin_from(Thread, Client, is_subject)
        .where(Thread.last_message_at.is_(None))
        .order_by(_NAME_KEY, Thread.id)
    )
    # A closed job's or archived client's empty thread is listed only when it is asked for by id.
    if not (query.client_id or query.job_id or caller.client_id):
        kinds = [query.kind] if query.kind else list(ThreadKind)
        statement = statement.where(or_(*(_IS_CURRENT_BY_KIND[kind] for kind in kinds)))
    if after is None:
        return statement
    _, name_key, thread_id = after
    return statement.where(tuple_(_NAME_KEY, Thread.id) > (name_key, thread_id))


async def list_threads(context: Context, query: ThreadQuery) -> Page[ThreadRead]:
    session, caller = context.session, context.caller
    after = decode_cursor(query.cursor, _SORT_KEY_ADAPTER) if query.cursor else None
    is_after_empty = after is not None and after[0] is None
    matches = _select_matches(caller, query)
    keys: list[Row[*tuple[Any, ...]]] = []
    limit = query.limit + 1
    if not is_after_empty:
        keys += await session.execute(_select_active_keys(matches, after).limit(limit))
    if len(keys) < limit and not query.unread:
        statement = _select_empty_keys(caller, query, matches, after if is_after_empty else None)
        keys += await session.execute(statement.limit(limit - len(keys)))
    page, next_cursor = split_page(keys, query.limit, tuple)
    threads = await read_threads(context, [key.id for key in page])
    return Page(items=threads, next_cursor=next_cursor)
