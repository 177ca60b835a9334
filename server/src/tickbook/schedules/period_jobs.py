"""The job of a schedule's period, and whether a member has already created it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.jobs.creation import NewJob
from tickbook.jobs.equivalence import is_equivalent_job, load_comparable_jobs
from tickbook.jobs.models import Job
from tickbook.jobs.people import People
from tickbook.schedules.models import Schedule
from tickbook.schedules.periods import Period, format_title


def build_period_job(schedule: Schedule, period: Period, people: People) -> NewJob:
    return NewJob(
        client_id=schedule.client_id,
        title=format_title(period, schedule.name),
        job_type=schedule.job_type,
        tax_year=period.tax_year,
        tax_form=schedule.tax_form,
        quarter=period.quarter,
        assignee_uid=people.assignee_uid,
        reviewer_uid=people.reviewer_uid,
        due_date=period.due_date,
        budget_minutes=schedule.budget_minutes,
        steps=schedule.steps,
        schedule_id=schedule.id,
        period=period.anchored_date,
    )


async def omit_duplicates(
    session: AsyncSession, firm_id: UUID, new_jobs: Sequence[NewJob]
) -> list[NewJob]:
    """Omit the jobs that a member has already created, singly or in bulk."""
    client_ids = list({job.client_id for job in new_jobs if job.client_id})
    jobs_by_client = await load_comparable_jobs(
        session,
        firm_id,
        new_jobs,
        Job.schedule_id.is_(None),
        Job.client_id.is_(None) | (Job.client_id == any_(literal(client_ids, ARRAY(Uuid)))),
    )
    return [
        job
        for job in new_jobs
        if not any(_is_duplicate(job, other) for other in jobs_by_client[job.client_id])
    ]


def _is_duplicate(job: NewJob, other: Job | NewJob) -> bool:
    """Without both tax forms, also compare the titles: no dry run shows a wrongly omitted job."""
    has_tax_forms = job.tax_form is not None and other.tax_form is not None
    return is_equivalent_job(job, other) and (has_tax_forms or job.title == other.title)
