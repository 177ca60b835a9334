from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select

from tickbook.auth.context import Context
from tickbook.core.errors import NotFoundError
from tickbook.core.idempotency import IdempotencyRecord
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition
from tickbook.members.erasure import erase_stored_responses
from tickbook.threads.models import Thread

# The writes whose response can describe a job that their path does not name.
_INDIRECT_WRITE_PREFIXES = (
    "PATCH /time-entries/",
    "DELETE /time-entries/",
    "POST /requests",
    "POST /jobs/bulk/update",
)


async def delete_job(context: Context, job_id: UUID) -> None:
    """Delete the job. Foreign keys cascade to its steps, notes, activity, time and thread."""
    session, firm_id = context.session, context.caller.firm_id
    thread_id = await session.scalar(select(Thread.id).where(Thread.job_id == job_id))
    statement = delete(Job).where(build_visibility_condition(context.caller), Job.id == job_id)
    row = (await session.execute(statement.returning(Job.client_id, Job.created_at))).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    await _erase_copies(context, [str(job_id), str(thread_id)], row.created_at)
    await publish_event(session, EventType.JOB_DELETED, firm_id, [job_id], row.client_id)


async def _erase_copies(context: Context, ids: Sequence[str], created_at: datetime) -> None:
    """Erase the stored responses that hold one of `ids`. The operation limits the bodies read."""
    operation = IdempotencyRecord.operation
    may_hold_job = (IdempotencyRecord.created_at >= created_at) & or_(
        IdempotencyRecord.created_at == created_at,
        *(operation.contains(row_id) for row_id in ids),
        *(operation.startswith(prefix) for prefix in _INDIRECT_WRITE_PREFIXES),
    )
    await erase_stored_responses(context.session, context.caller.firm_id, ids, may_hold_job)
