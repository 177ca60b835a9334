from uuid import UUID

from sqlalchemy import delete, select

from tickbook.auth.context import Context
from tickbook.core.errors import NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition
from tickbook.members.erasure import erase_responses_by_id
from tickbook.threads.models import Thread


async def delete_job(context: Context, job_id: UUID) -> None:
    """Delete the job. Foreign keys cascade to its steps, notes, activity, time and thread."""
    session, firm_id = context.session, context.caller.firm_id
    thread_ids = await session.scalars(select(Thread.id).where(Thread.job_id == job_id))
    statement = delete(Job).where(build_visibility_condition(context.caller), Job.id == job_id)
    row = (await session.execute(statement.returning(Job.client_id))).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    await erase_responses_by_id(session, firm_id, [job_id, *thread_ids])
    await publish_event(session, EventType.JOB_DELETED, firm_id, [job_id], row.client_id)
