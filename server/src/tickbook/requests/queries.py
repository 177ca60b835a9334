"""Reads of requests."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.requests.models import ClientRequest
from tickbook.requests.schemas import RequestPage, RequestQuery, RequestRead

_SORT_KEY_ADAPTER = TypeAdapter(tuple[datetime, UUID])
_author, _answerer = aliased(Member), aliased(Member)


def select_visible_requests(caller: Caller) -> Select[ClientRequest]:
    statement = select(ClientRequest).where(ClientRequest.firm_id == caller.firm_id)
    if caller.role is Role.CLIENT:
        return statement.where(ClientRequest.client_id == caller.client_id)
    return statement


def _with_read_columns(statement: Select[ClientRequest]) -> Select[*tuple[Any, ...]]:
    return (
        statement.with_only_columns(
            *ClientRequest.__table__.columns,
            Client.name.label("client_name"),
            Job.title.label("job_title"),
            _author.display_name.label("author_name"),
            _answerer.display_name.label("answered_by_name"),
            func.coalesce(_answerer.role != Role.CLIENT, False).label("answered_by_phone"),
        )
        .join_from(ClientRequest, Client, Client.id == ClientRequest.client_id)
        .join(_author, _author.uid == ClientRequest.author_uid)
        .outerjoin(_answerer, _answerer.uid == ClientRequest.answered_by)
        .outerjoin(Job, Job.id == ClientRequest.job_id)
    )


async def load_requests(session: AsyncSession, request_ids: Collection[UUID]) -> list[RequestRead]:
    """Load requests without a visibility check, which the calling function must make."""
    if not request_ids:
        return []
    statement = select(ClientRequest).where(ClientRequest.id.in_(request_ids))
    rows = await session.execute(_with_read_columns(statement))
    return [RequestRead.model_validate(row) for row in rows]


async def read_request(context: Context, request_id: UUID) -> RequestRead:
    statement = select_visible_requests(context.caller).where(ClientRequest.id == request_id)
    row = (await context.session.execute(_with_read_columns(statement))).first()
    if row is None:
        raise NotFoundError("Request", request_id)
    return RequestRead.model_validate(row)


async def list_requests(context: Context, query: RequestQuery) -> RequestPage:
    """List the requests that have waited longest first."""
    filters = query.model_dump(exclude={"cursor", "limit"}, exclude_none=True)
    statement = select_visible_requests(context.caller).filter_by(**filters)
    total_count = await context.session.scalar(
        statement.with_only_columns(func.count(), maintain_column_froms=True)
    )
    sort_key = (ClientRequest.created_at, ClientRequest.id)
    if query.cursor:
        statement = statement.where(
            tuple_(*sort_key) > decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        )
    result = await context.session.execute(
        _with_read_columns(statement).order_by(*sort_key).limit(query.limit + 1)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.created_at, row.id))
    return RequestPage(
        items=[RequestRead.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        total_count=total_count or 0,
    )
