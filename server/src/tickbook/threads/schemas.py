from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from tickbook.core.pagination import PageQuery
from tickbook.core.schemas import LongText, RequestSchema, ResponseSchema, SearchText, ShortText
from tickbook.requests.schemas import RequestRead
from tickbook.threads.models import MessageKind, ThreadKind

MAX_SEQUENCE = 2**31 - 1


class ThreadCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    title: ShortText
    member_uids: list[UUID] = Field(default_factory=list, max_length=500)


class ThreadQuery(PageQuery):
    kind: ThreadKind | None = None
    client_id: UUID | None = None
    job_id: UUID | None = None
    job_client_id: UUID | None = Field(
        default=None, description="Only the threads of this client's jobs."
    )
    search: SearchText = Field(default="", description="Part of `title` or `clientName`.")
    unread: bool = Field(default=False, description="Only threads with an `unreadCount`.")


class MessagePreview(ResponseSchema):
    kind: MessageKind
    author_uid: UUID
    author_name: str
    body: str = Field(description="The first 200 characters.")


class ThreadRead(ResponseSchema):
    id: UUID
    firm_id: UUID
    kind: ThreadKind
    client_id: UUID | None
    job_id: UUID | None
    title: str = Field(
        description="The client's name, the job's title or the ad hoc title; "
        "for a client member, the firm's name."
    )
    client_name: str | None = Field(description="The client of the thread or of its job.")
    member_uids: list[UUID] = Field(
        description="Whose unread count a message raises. A client member sees no staff here."
    )
    has_portal_member: bool = Field(description="Someone at the client can sign in and read it.")
    last_message_at: datetime | None
    last_message: MessagePreview | None
    last_sequence: int
    last_read_sequence: int
    unread_count: int


class UnreadCounts(ResponseSchema):
    internal: int
    client: int
    total: int


class MessageCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    body: LongText


class MessageQuery(PageQuery):
    before_sequence: int = Field(default=MAX_SEQUENCE, ge=1, le=MAX_SEQUENCE)


class MessageRead(ResponseSchema):
    id: UUID
    thread_id: UUID
    sequence: int = Field(description="The position in the thread, from 1 and without gaps.")
    kind: MessageKind
    author_uid: UUID
    author_name: str
    body: str = Field(description="The text, the request's question or its answer, by `kind`.")
    sent_at: datetime
    request: RequestRead | None


class ReadMarkUpdate(RequestSchema):
    last_read_sequence: int = Field(ge=0, le=MAX_SEQUENCE)


class ReadMarkRead(ResponseSchema):
    thread_id: UUID
    uid: UUID
    last_read_sequence: int
    last_read_at: datetime | None
    unread_count: int
