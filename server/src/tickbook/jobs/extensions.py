"""Filing an extension, which moves a job's due date and keeps the original one."""

from datetime import date
from uuid import UUID

from tickbook.auth.context import Context
from tickbook.core.errors import ConflictError, InvalidInputError
from tickbook.deadlines.calculation import EXTENDABLE_FORMS, calculate_deadline
from tickbook.jobs.activity_schemas import DueDateActivity
from tickbook.jobs.deadlines import read_fiscal_year_end_month
from tickbook.jobs.enums import RETURN_JOB_TYPES
from tickbook.jobs.models import Job
from tickbook.jobs.queries import lock_job, read_job
from tickbook.jobs.rules import check_not_cancelled, check_open
from tickbook.jobs.saving import save_job
from tickbook.jobs.schemas import ExtensionCreate, JobRead


def apply_extension(
    job: Job, requested_date: date | None, fiscal_year_end_month: int
) -> DueDateActivity:
    """Extend the locked `job` to `requested_date`, or else to its extended federal deadline."""
    check_open(job.status)
    if job.original_due_date is not None:
        raise ConflictError("already_extended", f"The job is already extended to {job.due_date}")
    if job.job_type not in RETURN_JOB_TYPES and job.tax_form not in EXTENDABLE_FORMS:
        raise ConflictError("not_extendable", f"jobType {job.job_type} has no extension")
    deadline = calculate_deadline(job.tax_form, job.tax_year, fiscal_year_end_month)
    due_date = requested_date or (deadline.extended_due_date if deadline else None)
    if due_date is None:
        message = f"dueDate is required: taxForm {job.tax_form} has no automatic extension"
        raise InvalidInputError("no_extended_deadline", message, field="dueDate")
    if due_date <= job.due_date:
        message = f"dueDate {due_date} is not after the current due date {job.due_date}"
        raise InvalidInputError("extension_not_later", message, field="dueDate")
    job.original_due_date, job.due_date = job.due_date, due_date
    return DueDateActivity(type="extensionFiled", previous=job.original_due_date, current=due_date)


async def file_extension(context: Context, job_id: UUID, body: ExtensionCreate) -> JobRead:
    job = await lock_job(context, job_id)
    details = apply_extension(job, body.due_date, await read_fiscal_year_end_month(context, job))
    return await save_job(context, job, [details])


async def remove_extension(context: Context, job_id: UUID) -> JobRead:
    job = await lock_job(context, job_id)
    check_not_cancelled(job.status)
    if job.original_due_date is None:
        return await read_job(context, job.id)
    details = DueDateActivity(
        type="extensionRemoved", previous=job.due_date, current=job.original_due_date
    )
    job.due_date, job.original_due_date = job.original_due_date, None
    return await save_job(context, job, [details])
