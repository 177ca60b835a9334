"""Conversion of exceptions to `{code, message, fieldErrors?}` responses."""

import logging
from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tickbook.core.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    TooLargeError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

_HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "content_too_large"}


def build_validation_response(errors: Sequence[ErrorDetails]) -> ErrorResponse:
    """Describe pydantic's `errors` without their `input`, which may be a password."""
    field_errors = [
        FieldError(
            field=".".join(str(part) for part in error["loc"][1:]),
            code=error["type"],
            message=error["msg"],
        )
        for error in errors
    ]
    field_names = ", ".join(field_error.field for field_error in field_errors)
    return ErrorResponse(
        code="invalid_input", message=f"Invalid value for: {field_names}", field_errors=field_errors
    )


def _render_error(
    status_code: int, body: ErrorResponse, headers: dict[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


class BodyLimitErrorMiddleware:
    """Replaces the plain text with which Starlette refuses a body over `max_body_size`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and _is_plain_413(message):
                is_replaced = True
                error = TooLargeError(_HTTP_ERROR_CODES[413], "The request body is over the limit")
                await _render_error(error.status_code, error.to_schema())(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_413(start_message: Message) -> bool:
    if start_message["status"] != TooLargeError.status_code:
        return False
    return Headers(raw=start_message["headers"])["content-type"] != JSONResponse.media_type


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitErrorMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _render_error(error.status_code, error.to_schema(), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return _render_error(422, build_validation_response(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        body = ErrorResponse(code=code, message=error.detail)
        return _render_error(error.status_code, body, dict(error.headers or {}))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(connection: HTTPConnection, error: Exception) -> JSONResponse:
        """Answer a lost connection, a deadlock or a full pool with a status the app retries."""
        logger.warning("Database unavailable for %s: %s", connection.url.path, error)
        api_error = UnavailableError("unavailable", "The database is unavailable; retry")
        return _render_error(api_error.status_code, api_error.to_schema())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Starlette then raises the error again, and the ASGI server logs it."""
        body = ErrorResponse(code="internal_error", message="The request failed unexpectedly")
        # uvicorn closes the connection after an exception, so the client must not reuse it.
        return _render_error(500, body, {"Connection": "close"})
