from uuid import UUID

from sqlalchemy import delete

from tickbook.auth.context import Context
from tickbook.core.errors import NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition


async def delete_job(context: Context, job_id: UUID) -> None:
    """Delete the job. Foreign keys cascade to its steps, notes, activity, time and thread."""
    statement = delete(Job).where(build_visibility_condition(context.caller), Job.id == job_id)
    row = (await context.session.execute(statement.returning(Job.client_id))).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    await publish_event(
        context.session, EventType.JOB_DELETED, context.caller.firm_id, [job_id], row.client_id
    )
