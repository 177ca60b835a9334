"""Whether a client already has the job that a bulk action or a schedule is about to create."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.jobs.creation import NewJob
from tickbook.jobs.enums import RETURN_JOB_TYPES, JobStatus, TaxForm
from tickbook.jobs.models import Job

# A business files one of these for a year, also in the year of an election such as S status.
_ENTITY_FORMS = {TaxForm.FORM_1065, TaxForm.FORM_1120, TaxForm.FORM_1120_S, TaxForm.FORM_990}


async def load_comparable_jobs(
    session: AsyncSession,
    firm_id: UUID,
    new_jobs: Sequence[NewJob],
    *conditions: ColumnElement[bool],
) -> defaultdict[UUID | None, list[Job | NewJob]]:
    """Load the uncancelled jobs with the types and tax years of `new_jobs`, by client id."""
    statement = select(Job).where(
        Job.firm_id == firm_id,
        Job.tax_year.in_({job.tax_year for job in new_jobs}),
        Job.job_type.in_({job.job_type for job in new_jobs}),
        Job.status != JobStatus.CANCELLED,
        *conditions,
    )
    jobs_by_client: defaultdict[UUID | None, list[Job | NewJob]] = defaultdict(list)
    for job in await session.scalars(statement):
        jobs_by_client[job.client_id].append(job)
    return jobs_by_client


def is_equivalent_job(job: NewJob, other: Job | NewJob) -> bool:
    """Compare two jobs of one client."""
    if (job.job_type, job.tax_year) != (other.job_type, other.tax_year):
        return False
    if job.job_type in RETURN_JOB_TYPES:
        return is_same_return(job.tax_form, other.tax_form)
    if job.tax_form is not None:
        return (job.tax_form, job.quarter) == (other.tax_form, other.quarter)
    return (job.title, job.due_date) == (other.title, other.due_date)


def is_same_return(tax_form: TaxForm | None, other_form: TaxForm | None) -> bool:
    """A return without a form may be any return, but a 1040 and a 1041 are separate filings."""
    forms = {tax_form, other_form}
    return len(forms) == 1 or None in forms or forms <= _ENTITY_FORMS
