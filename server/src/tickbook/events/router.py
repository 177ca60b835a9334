"""`/ws`. A socket holds a database connection only while it authenticates or stores a message."""

import asyncio
from contextlib import suppress
from functools import partial
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.responses import JSONResponse
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.auth.sessions import authenticate_token
from tickbook.core.errors import ForbiddenError, UnauthorizedError, UnavailableError
from tickbook.events.connections import CLOSE_UNAUTHORIZED, Connection
from tickbook.events.frames import MessageSend
from tickbook.events.incoming import handle_frame
from tickbook.threads.messages import send_message
from tickbook.threads.schemas import MessageCreate, MessageRead

MAX_FRAME_SIZE = 128 * 1024
_CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


async def _authenticate_socket(websocket: WebSocket, session: AsyncSession) -> Context:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise UnauthorizedError("invalid_session", "The Authorization header has no bearer token")
    state = websocket.app.state
    now = state.clock()
    return Context(session, await authenticate_token(session, state.signing_key, token, now), now)


async def _store_message(websocket: WebSocket, data: MessageSend) -> MessageRead:
    async with websocket.app.state.session_factory.begin() as session:
        context = await _authenticate_socket(websocket, session)
        body = MessageCreate.model_construct(id=data.id, body=data.body)
        return await send_message(context, data.thread_id, body)


async def _receive_frames(websocket: WebSocket, connection: Connection) -> None:
    while (event := await websocket.receive())["type"] == "websocket.receive":
        frame_json: str | bytes = event.get("text") or event.get("bytes") or ""
        if len(frame_json) > MAX_FRAME_SIZE:
            return connection.close(status.WS_1009_MESSAGE_TOO_BIG)
        try:
            reply = await handle_frame(frame_json, partial(_store_message, websocket))
        except (UnauthorizedError, ForbiddenError):
            return connection.close(CLOSE_UNAUTHORIZED)
        except UnavailableError:
            return connection.close(status.WS_1013_TRY_AGAIN_LATER)
        connection.send(reply.model_dump_json())


async def _send_frames(websocket: WebSocket, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await connection.frames.get())


async def _serve_connection(websocket: WebSocket, connection: Connection) -> None:
    """Exchange frames until the peer leaves or `connection` is closed."""
    tasks = [
        asyncio.create_task(_receive_frames(websocket, connection)),
        asyncio.create_task(_send_frames(websocket, connection)),
    ]
    futures: list[asyncio.Future[Any]] = [*tasks, connection.close_code]
    try:
        await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
    if connection.close_code.done():
        # A peer that has stopped reading never takes the close frame.
        with suppress(TimeoutError, WebSocketDisconnect):
            async with asyncio.timeout(_CLOSE_TIMEOUT_SECONDS):
                await websocket.close(connection.close_code.result())


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    state = websocket.app.state
    try:
        async with state.session_factory.begin() as session:
            caller = (await _authenticate_socket(websocket, session)).caller
    except (UnauthorizedError, ForbiddenError) as error:
        body = error.to_schema().model_dump(mode="json")
        await websocket.send_denial_response(JSONResponse(body, error.status_code))
        return
    # Registered before it is accepted, so that a refetch on open leaves no gap.
    with state.event_dispatcher.registry.register(caller) as connection:
        await websocket.accept()
        await _serve_connection(websocket, connection)
