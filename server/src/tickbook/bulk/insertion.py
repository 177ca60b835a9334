"""The last stage of bulk creation: skip the clients who must not get the job, insert the rest."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from tickbook.auth.context import Context
from tickbook.bulk.limits import check_expected_count
from tickbook.bulk.schemas import BulkCreateResult, BulkRequest, SkippedClient
from tickbook.clients.models import Client
from tickbook.jobs.creation import NewJob, insert_jobs
from tickbook.jobs.enums import RETURN_JOB_TYPES, JobStatus, TaxForm
from tickbook.jobs.models import Job
from tickbook.jobs.queries import select_visible_jobs
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.periods import Recurrence

# A business files one of these for a year, also in the year of an election such as S status.
_ENTITY_FORMS = {TaxForm.FORM_1065, TaxForm.FORM_1120, TaxForm.FORM_1120_S, TaxForm.FORM_990}


async def insert_missing_jobs(
    context: Context, candidates: Sequence[tuple[Client, NewJob]], request: BulkRequest
) -> BulkCreateResult:
    """Insert the job of each candidate whose client is active and has no equivalent job."""
    session, caller = context.session, context.caller
    if not request.dry_run:
        # Serializes a firm's bulk creations, so that each sees the jobs of the one before.
        lock_key = func.hashtextextended(f"bulk_create/{caller.firm_id}", 0)
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    jobs_by_client = await _load_jobs(context, [job for _, job in candidates])
    schedules_by_client = await _load_schedules(context)
    new_jobs, skipped = [], []
    for client, job in candidates:
        if client.archived:
            code = "client_archived"
        elif any(_is_equivalent(job, other) for other in jobs_by_client[client.id]):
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


async def _load_jobs(
    context: Context, new_jobs: Sequence[NewJob]
) -> defaultdict[UUID | None, list[Job | NewJob]]:
    statement = select_visible_jobs(context.caller).where(
        Job.tax_year.in_({job.tax_year for job in new_jobs}),
        Job.job_type.in_({job.job_type for job in new_jobs}),
        Job.status != JobStatus.CANCELLED,
    )
    jobs_by_client: defaultdict[UUID | None, list[Job | NewJob]] = defaultdict(list)
    for job in await context.session.scalars(statement):
        jobs_by_client[job.client_id].append(job)
    return jobs_by_client


async def _load_schedules(context: Context) -> defaultdict[UUID | None, list[Schedule]]:
    statement = select(Schedule).where(
        Schedule.firm_id == context.caller.firm_id, Schedule.state == ScheduleState.ACTIVE
    )
    schedules_by_client: defaultdict[UUID | None, list[Schedule]] = defaultdict(list)
    for schedule in await context.session.scalars(statement):
        schedules_by_client[schedule.client_id].append(schedule)
    return schedules_by_client


def _is_equivalent(job: NewJob, other: Job | NewJob) -> bool:
    """Compare two jobs of one client and tax year."""
    if job.job_type is not other.job_type:
        return False
    if job.job_type in RETURN_JOB_TYPES:
        return _is_same_return(job.tax_form, other.tax_form)
    if job.tax_form is not None:
        return (job.tax_form, job.quarter) == (other.tax_form, other.quarter)
    return (job.title, job.due_date) == (other.title, other.due_date)


def _is_same_return(tax_form: TaxForm | None, other_form: TaxForm | None) -> bool:
    """A return without a form may be any return, but a 1040 and a 1041 are separate filings."""
    forms = {tax_form, other_form}
    return len(forms) == 1 or None in forms or forms <= _ENTITY_FORMS


def _will_create(schedule: Schedule, job: NewJob) -> bool:
    """Return whether a later period of `schedule` is the same filing as `job`."""
    is_same_filing = schedule.job_type is job.job_type and (
        _is_same_return(job.tax_form, schedule.tax_form)
        if job.job_type in RETURN_JOB_TYPES
        else job.tax_form is not None and job.tax_form is schedule.tax_form
    )
    if not is_same_filing:
        return False
    period = Recurrence.from_schedule(schedule, None).get_period(schedule.next_period_index)
    return (period.tax_year, period.quarter or 0) <= (job.tax_year, job.quarter or 0)
