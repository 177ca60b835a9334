"""The frames of `/ws`. Each is `{type, data}`."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from tickbook.core.schemas import LongText, RequestSchema, ResponseSchema
from tickbook.jobs.schemas import ClientJobRead, JobRead
from tickbook.requests.schemas import RequestRead
from tickbook.threads.schemas import MessageRead, ReadMarkRead


class MessageSend(RequestSchema):
    id: UUID
    thread_id: UUID
    body: LongText


class MessageSendFrame(RequestSchema):
    type: Literal["message.send"]
    data: MessageSend


class EmptyData(RequestSchema):
    pass


class PingFrame(RequestSchema):
    type: Literal["ping"]
    data: EmptyData = EmptyData()


class AppFrame(RootModel[Annotated[MessageSendFrame | PingFrame, Field(discriminator="type")]]):
    """A frame that the app sends on `/ws`."""


class MessageFrame(ResponseSchema):
    """`message.ack` answers the sender after the commit, and again for a repeat."""

    type: Literal["message.ack", "message.new"]
    data: MessageRead


class MessageError(ResponseSchema):
    id: UUID | None
    code: str
    message: str


class MessageErrorFrame(ResponseSchema):
    type: Literal["message.error"] = "message.error"
    data: MessageError


class RequestUpdatedFrame(ResponseSchema):
    type: Literal["request.updated"] = "request.updated"
    data: RequestRead


class ThreadReadFrame(ResponseSchema):
    type: Literal["thread.read"] = "thread.read"
    data: ReadMarkRead


class JobUpdatedFrame(ResponseSchema):
    type: Literal["job.updated"] = "job.updated"
    data: JobRead | ClientJobRead


class DeletedJob(ResponseSchema):
    id: UUID


class JobDeletedFrame(ResponseSchema):
    type: Literal["job.deleted"] = "job.deleted"
    data: DeletedJob


class SignalFrame(ResponseSchema):
    """A frame without data.

    `jobs.changed`: refetch jobs. `directory.changed`: refetch the firm, its members, invites,
    clients, templates and schedules. `sync`: events may have been missed, so refetch everything.
    """

    type: Literal["pong", "jobs.changed", "directory.changed", "sync"]
    data: EmptyData = EmptyData()


AnyServerFrame = (
    MessageFrame
    | MessageErrorFrame
    | RequestUpdatedFrame
    | ThreadReadFrame
    | JobUpdatedFrame
    | JobDeletedFrame
    | SignalFrame
)


class ServerFrame(RootModel[Annotated[AnyServerFrame, Field(discriminator="type")]]):
    """A frame that the server sends on `/ws`."""


def build_frame_schemas() -> dict[str, Any]:
    """Build the OpenAPI components of the frames, which no HTTP route references."""
    _, schema = models_json_schema(
        [(AppFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components: dict[str, Any] = schema["$defs"]
    return components
