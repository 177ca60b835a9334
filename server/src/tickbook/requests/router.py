from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import IDEMPOTENT, MemberContext, StaffContext
from tickbook.core.routing import create_router
from tickbook.requests import queries, service
from tickbook.requests.schemas import (
    RequestAnswer,
    RequestCreate,
    RequestPage,
    RequestQuery,
    RequestRead,
)

router = create_router("requests")


@router.get("/requests")
async def list_requests(
    context: MemberContext, query: Annotated[RequestQuery, Query()]
) -> RequestPage:
    """List requests, oldest first."""
    return await queries.list_requests(context, query)


@router.post("/requests", status_code=201, dependencies=IDEMPOTENT)
async def create_request(context: StaffContext, body: RequestCreate) -> RequestRead:
    return await service.create_request(context, body)


@router.get("/requests/{request_id}")
async def get_request(context: MemberContext, request_id: UUID) -> RequestRead:
    return await queries.read_request(context, request_id)


@router.post("/requests/{request_id}/answer", dependencies=IDEMPOTENT)
async def answer_request(
    context: MemberContext, request_id: UUID, body: RequestAnswer
) -> RequestRead:
    """Answer as the client or, as staff, record an answer given by phone."""
    return await service.answer_request(context, request_id, body)


@router.post("/requests/{request_id}/withdraw", dependencies=IDEMPOTENT)
async def withdraw_request(context: StaffContext, request_id: UUID) -> RequestRead:
    return await service.withdraw_request(context, request_id)
