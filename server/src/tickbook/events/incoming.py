"""Handling of the frames that the app sends."""

import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from pydantic import AliasPath, BaseModel, Field, ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tickbook.core.errors import ApiError, ForbiddenError, UnauthorizedError, UnavailableError
from tickbook.events.frames import (
    AnyServerFrame,
    AppFrame,
    MessageError,
    MessageErrorFrame,
    MessageFrame,
    MessageSend,
    PingFrame,
    SignalFrame,
)
from tickbook.threads.schemas import MessageRead

logger = logging.getLogger(__name__)

StoreMessage = Callable[[MessageSend], Awaitable[MessageRead]]


class _FrameId(BaseModel):
    id: UUID = Field(validation_alias=AliasPath("data", "id"))


def _build_error(message_id: UUID | None, code: str, message: str) -> MessageErrorFrame:
    return MessageErrorFrame(data=MessageError(id=message_id, code=code, message=message))


def _find_frame_id(frame_json: str | bytes) -> UUID | None:
    try:
        return _FrameId.model_validate_json(frame_json).id
    except ValidationError:
        return None


def _describe_invalid_frame(frame_json: str | bytes, error: ValidationError) -> MessageErrorFrame:
    details = error.errors()[0]
    message_id = _find_frame_id(frame_json)
    if details["loc"][1:] == ("data", "body"):
        return _build_error(message_id, details["type"], f"data.body: {details['msg']}")
    message = f"The frame is not a valid ping or message.send ({details['type']})"
    return _build_error(message_id, "invalid_frame", message)


async def handle_frame(frame_json: str | bytes, store_message: StoreMessage) -> AnyServerFrame:
    """Return the reply. A refused session or `UnavailableError` propagates and ends the socket."""
    try:
        frame = AppFrame.model_validate_json(frame_json).root
    except ValidationError as error:
        return _describe_invalid_frame(frame_json, error)
    if isinstance(frame, PingFrame):
        return SignalFrame(type="pong")

    message_id = frame.data.id
    try:
        return MessageFrame(type="message.ack", data=await store_message(frame.data))
    except (UnauthorizedError, ForbiddenError):
        raise
    except ApiError as error:
        return _build_error(message_id, error.code, error.message)
    except (OperationalError, PoolTimeoutError) as error:
        # Storing the next frame while this one waits for a retry would reorder them.
        logger.warning("Database unavailable for message %s: %s", message_id, error)
        raise UnavailableError("unavailable", "The database is unavailable; retry") from None
    except IntegrityError:
        return _build_error(message_id, "conflict", f"Message {message_id} violates a constraint")
    except Exception:
        logger.exception("Storing message %s failed", message_id)
        return _build_error(message_id, "internal_error", f"Message {message_id} was not stored")
