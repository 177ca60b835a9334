"""Events for sockets, sent by PostgreSQL NOTIFY when the write's transaction commits."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "tickbook_events"

# A NOTIFY payload holds under 8,000 bytes, and an id takes 39.
_MAX_IDS_PER_NOTIFICATION = 150
_NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class EventType(StrEnum):
    JOB_UPDATED = "job.updated"
    JOB_UPDATED_INTERNALLY = "job.updated_internally"
    """Nothing that a client sees changed, so only staff get `job.updated`."""
    JOB_DELETED = "job.deleted"
    """`owner_id` is the job's client, if it had one."""
    MESSAGE_NEW = "message.new"
    REQUEST_UPDATED = "request.updated"
    THREAD_READ = "thread.read"
    """`ids` are threads, and `owner_id` is the member who read them."""
    DIRECTORY_CHANGED = "directory.changed"
    """`ids` holds only the firm's id."""
    CLIENT_RENAMED = "client.renamed"
    """A job carries its client's name, so staff get `jobs.changed`."""
    FIRM_UPDATED = "firm.updated"
    """Clients see the firm's name and date, so they get `directory.changed` too."""
    MEMBER_ACCESS_CHANGED = "member.access_changed"
    """The members' role or sessions changed, so their sockets must be authenticated again."""


class Event(BaseModel):
    type: EventType
    firm_id: UUID
    ids: list[UUID]
    owner_id: UUID | None = None


async def publish_event(
    session: AsyncSession,
    event_type: EventType,
    firm_id: UUID,
    ids: Sequence[UUID],
    owner_id: UUID | None = None,
) -> None:
    for start in range(0, len(ids), _MAX_IDS_PER_NOTIFICATION):
        batch = list(ids[start : start + _MAX_IDS_PER_NOTIFICATION])
        event = Event(type=event_type, firm_id=firm_id, ids=batch, owner_id=owner_id)
        await session.execute(_NOTIFY, {"payload": event.model_dump_json()})
