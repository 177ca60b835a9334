"""Reads of requests."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_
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

_SELECT_REQUEST_READS = (
    select(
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


def build_request_visibility(caller: Caller) -> ColumnElement[bool]:
    is_in_firm = ClientRequest.firm_id == caller.firm_id
    if caller.role is Role.CLIENT:
        return is_in_firm & (ClientRequest.client_id == caller.client_id)
    return is_in_firm


async def load_requests(session: AsyncSession, request_ids: Collection[UUID]) -> list[RequestRead]:
    """Load requests without a visibility check, which the calling function must make."""
    if not request_ids:
        return []
    rows = await session.execute(_SELECT_REQUEST_READS.where(ClientRequest.id.in_(request_ids)))
    return [RequestRead.model_validate(row._asdict()) for row in rows]


async def read_request(context: Context, request_id: UUID) -> RequestRead:
    statement = _SELECT_REQUEST_READS.where(
        build_request_visibility(context.caller), ClientRequest.id == request_id
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Request", request_id)
    return RequestRead.model_validate(row._asdict())


async def list_requests(context: Context, query: RequestQuery) -> RequestPage:
    """List the requests that have waited longest first."""
    filters = query.model_dump(exclude={"cursor", "limit"}, exclude_none=True)
    conditions = [
        build_request_visibility(context.caller),
        *(getattr(ClientRequest, name) == value for name, value in filters.items()),
    ]
    total_count = await context.session.scalar(select(func.count()).where(*conditions))
    statement = _SELECT_REQUEST_READS.where(*conditions)
    sort_key = (ClientRequest.created_at, ClientRequest.id)
    if query.cursor:
        statement = statement.where(
            tuple_(*sort_key) > decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        )
    result = await context.session.execute(statement.order_by(*sort_key).limit(query.limit + 1))
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.created_at, row.id))
    return RequestPage(
        items=[RequestRead.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
        total_count=total_count or 0,
    )
