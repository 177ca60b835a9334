"""Keeping a job's dates in agreement with a federal deadline that changes."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.deadlines.calculation import Deadline, calculate_deadline
from tickbook.jobs.activity_schemas import ActivityDetails, DueDateActivity
from tickbook.jobs.enums import TaxForm
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.jobs.queries import lock_jobs
from tickbook.jobs.saving import save_jobs


async def read_fiscal_year_end_month(context: Context, job: Job) -> int:
    statement = select(Client.fiscal_year_end_month).where(Client.id == job.client_id)
    return await context.session.scalar(statement) or 12


async def follow_filing_change(
    context: Context, job: Job, previous_form: TaxForm | None, previous_year: int
) -> list[ActivityDetails]:
    """Update `original_due_date` of the locked `job`, whose tax form or year may have changed."""
    if job.original_due_date is None or (job.tax_form, job.tax_year) == (
        previous_form,
        previous_year,
    ):
        return []
    end_month = await read_fiscal_year_end_month(context, job)
    previous = calculate_deadline(previous_form, previous_year, end_month, job.quarter)
    current = calculate_deadline(job.tax_form, job.tax_year, end_month, job.quarter)
    if current is None:
        year_offset = relativedelta(years=job.tax_year - previous_year)
        return _set_original_due_date(job, job.original_due_date + year_offset)
    if previous is not None and previous.due_date == current.due_date:
        return []
    return _set_original_due_date(job, current.due_date)


async def follow_fiscal_year_change(
    context: Context, client_id: UUID, previous_end_month: int, end_month: int
) -> None:
    """Move the client's open jobs from the deadlines of one fiscal year end to the other's."""
    changes = []
    for job in await lock_jobs(context, Job.client_id == client_id, IS_OPEN):
        previous = calculate_deadline(job.tax_form, job.tax_year, previous_end_month, job.quarter)
        current = calculate_deadline(job.tax_form, job.tax_year, end_month, job.quarter)
        if previous is None or current is None:
            continue
        previous_dates = (job.due_date, job.original_due_date)
        details = _move_to_deadline(job, previous, current)
        if (job.due_date, job.original_due_date) != previous_dates:
            changes.append((job, details))
    await save_jobs(context, changes)


def _move_to_deadline(job: Job, previous: Deadline, current: Deadline) -> list[ActivityDetails]:
    if previous == current:
        return []
    if job.original_due_date is None:
        return _replace_due_date(job, previous.due_date, current.due_date)
    details = _replace_due_date(job, previous.extended_due_date, current.extended_due_date)
    return details + _set_original_due_date(job, current.due_date)


def _replace_due_date(
    job: Job, previous: date | None, current: date | None
) -> list[ActivityDetails]:
    """Replace the due date only if it is `previous`, so that a date that a member chose stays."""
    if job.due_date != previous or current is None or current == previous:
        return []
    job.due_date = current
    return [DueDateActivity(type="dueDateChanged", previous=previous, current=current)]


def _set_original_due_date(job: Job, original_due_date: date) -> list[ActivityDetails]:
    """Remove the extension instead, if the job is not due after `original_due_date`."""
    if original_due_date < job.due_date:
        job.original_due_date = original_due_date
        return []
    job.original_due_date = None
    return [DueDateActivity(type="extensionRemoved", previous=job.due_date, current=job.due_date)]
