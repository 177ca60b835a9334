"""The last stage of bulk creation: skip the clients who must not get the job, insert the rest."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tickbook.auth.context import Context
from tickbook.bulk.limits import check_expected_count
from tickbook.bulk.schemas import BulkCreateResult, BulkRequest, SkippedClient
from tickbook.clients.models import Client
from tickbook.core.locks import lock_firm_operation
from tickbook.jobs.creation import NewJob, insert_jobs
from tickbook.jobs.enums import RETURN_JOB_TYPES
from tickbook.jobs.equivalence import is_equivalent_job, is_same_return, load_comparable_jobs
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.periods import Recurrence


async def insert_missing_jobs(
    context: Context, candidates: Sequence[tuple[Client, NewJob]], request: BulkRequest
) -> BulkCreateResult:
    """Insert the job of each candidate whose client is active and has no equivalent job."""
    session, caller = context.session, context.caller
    if not request.dry_run:
        await lock_firm_operation(session, caller.firm_id, "bulk_create")
    jobs_by_client = await load_comparable_jobs(
        session, caller.firm_id, [job for _, job in candidates]
    )
    schedules_by_client = await _load_schedules(context)
    new_jobs, skipped = [], []
    for client, job in candidates:
        if client.archived:
            code = "client_archived"
        elif any(is_equivalent_job(job, other) for other in jobs_by_client[client.id]):
            code = "already_exists"
        elif any(_will_create(schedule, job) for schedule in schedules_by_client[client.id]):
            code = "recurring"
        else:
            new_jobs.append(job)
            jobs_by_client[client.id].append(job)
            continue
        skipped.append(SkippedClient(client_id=client.id, client_name=client.name, code=code))
    check_expected_count(len(new_jobs), request.expected_count)
    if not request.dry_run:
        await insert_jobs(session, caller.firm_id, new_jobs, caller.uid, context.now)
    return BulkCreateResult(created_count=len(new_jobs), skipped=skipped)


async def _load_schedules(context: Context) -> defaultdict[UUID | None, list[Schedule]]:
    statement = select(Schedule).where(
        Schedule.firm_id == context.caller.firm_id, Schedule.state == ScheduleState.ACTIVE
    )
    schedules_by_client: defaultdict[UUID | None, list[Schedule]] = defaultdict(list)
    for schedule in await context.session.scalars(statement):
        schedules_by_client[schedule.client_id].append(schedule)
    return schedules_by_client


def _will_create(schedule: Schedule, job: NewJob) -> bool:
    """Return whether a later period of `schedule` is the same filing as `job`."""
    is_same_filing = schedule.job_type is job.job_type and (
        is_same_return(job.tax_form, schedule.tax_form)
        if job.job_type in RETURN_JOB_TYPES
        else job.tax_form is not None and job.tax_form is schedule.tax_form
    )
    if not is_same_filing:
        return False
    period = Recurrence.from_schedule(schedule, None).get_period(schedule.next_period_index)
    return (period.tax_year, period.quarter or 0) <= (job.tax_year, job.quarter or 0)
