"""How the client's requests allow and end the status `awaitingClient`."""

from sqlalchemy import exists, select

from tickbook.auth.context import Context
from tickbook.jobs import rules
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.jobs.queries import lock_jobs
from tickbook.jobs.saving import save_jobs
from tickbook.jobs.state import apply_job_state, get_job_state
from tickbook.requests.models import ClientRequest, RequestState


async def has_open_request(context: Context, job: Job) -> bool:
    is_requested = exists().where(
        ClientRequest.client_id == job.client_id, ClientRequest.state == RequestState.OPEN
    )
    return bool(await context.session.scalar(select(is_requested)))


async def resume_awaiting_jobs(context: Context, request: ClientRequest) -> None:
    """Resume the jobs that no longer await the client, now that `request` is closed."""
    # All the client's open jobs are locked before the requests are read. This serializes the
    # decision with another request that closes, and with a job that is set to awaitingClient.
    open_jobs = await lock_jobs(context, Job.client_id == request.client_id, IS_OPEN)
    statement = select(ClientRequest.job_id).where(
        ClientRequest.client_id == request.client_id, ClientRequest.state == RequestState.OPEN
    )
    requested_job_ids = set(await context.session.scalars(statement))
    resumed_jobs = [
        job
        for job in open_jobs
        if job.status is JobStatus.AWAITING_CLIENT
        and job.id not in requested_job_ids
        and (job.id == request.job_id or not requested_job_ids)
    ]
    changes = [
        (job, apply_job_state(context, job, rules.resume_job(get_job_state(job))))
        for job in resumed_jobs
    ]
    await save_jobs(context, changes)
