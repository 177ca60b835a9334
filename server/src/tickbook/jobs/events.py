"""The socket event of a job write. A client gets none for work that they may not see."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from tickbook.auth.context import Context
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.activity_schemas import (
    ActivityDetails,
    DueDateActivity,
    FieldActivity,
    StatusActivity,
)


def _is_visible_to_client(change: ActivityDetails) -> bool:
    if isinstance(change, FieldActivity):
        return change.field == "title"
    return isinstance(change, StatusActivity | DueDateActivity)


async def publish_job_changes(
    context: Context, job_ids: Sequence[UUID], changes: Iterable[ActivityDetails]
) -> None:
    is_visible = any(_is_visible_to_client(change) for change in changes)
    event_type = EventType.JOB_UPDATED if is_visible else EventType.JOB_UPDATED_INTERNALLY
    await publish_event(context.session, event_type, context.caller.firm_id, job_ids)
