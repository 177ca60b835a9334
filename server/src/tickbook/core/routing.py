"""Routers whose routes each run in one transaction, committed before the response is sent."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.core.errors import ApiError, ConflictError, ErrorResponse
from tickbook.core.idempotency import IdempotentWrite, find_stored_response, store_response

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]

DEFAULT_MAX_BODY_SIZE = 1024 * 1024


class TransactionalRoute(APIRoute):
    """Owns the request's transaction, and answers a repeated write with its first response.

    A repeat runs like any other write and is then rolled back, whether it succeeded or was
    refused. The usual, first attempt therefore costs one extra statement and no lookup.
    """

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_in_transaction(request: Request) -> Response:
            async with request.app.state.session_factory() as session:
                request.state.session = session
                request.state.idempotent_write = None
                try:
                    return await _run_and_commit(handle_request, request, session)
                except ApiError:
                    write: IdempotentWrite | None = request.state.idempotent_write
                    await session.rollback()
                    if write and (response := await find_stored_response(session, write)):
                        return response
                    raise

        async def handle_without_caching(request: Request) -> Response:
            response = await handle_in_transaction(request)
            # A phone's HTTP cache would otherwise keep the response on disk after sign-out.
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_without_caching


async def _run_and_commit(
    handle_request: RouteHandler, request: Request, session: AsyncSession
) -> Response:
    try:
        response = await handle_request(request)
        write: IdempotentWrite | None = request.state.idempotent_write
        if write and not await store_response(session, write, response):
            raise ConflictError("duplicate", f"Idempotency-Key {write.key} is already recorded")
        await session.commit()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
            message = f"The write violates constraint {error.orig.diag.constraint_name}"
            raise ConflictError("conflict", message) from None
        raise
    return response


def create_router(tag: str, max_body_size: int = DEFAULT_MAX_BODY_SIZE) -> APIRouter:
    return APIRouter(
        max_body_size=max_body_size,
        tags=[tag],
        route_class=TransactionalRoute,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
