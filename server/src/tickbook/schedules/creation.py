"""Previewing a schedule, and creating one together with its first job."""

from dataclasses import replace
from datetime import date
from itertools import islice, takewhile
from uuid import uuid4

from tickbook.auth.context import Context
from tickbook.clients.service import get_client
from tickbook.core.errors import InvalidInputError
from tickbook.deadlines.calculation import FIRST_SUPPORTED_TAX_YEAR, check_quarter
from tickbook.jobs.creation import build_new_job, insert_jobs
from tickbook.jobs.enums import TaxForm
from tickbook.jobs.queries import read_job
from tickbook.jobs.validation import check_tax_year
from tickbook.schedules.generation import create_pending_jobs
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.periods import (
    Recurrence,
    build_default_name,
    format_title,
    get_form_frequency,
)
from tickbook.schedules.queries import build_recurrence, read_schedule
from tickbook.schedules.schemas import (
    PeriodRead,
    ScheduleCreate,
    ScheduleCreationResult,
    SchedulePreview,
    SchedulePreviewRequest,
)

_MAX_PAST_PERIOD_COUNT = 12


def preview_schedule(body: SchedulePreviewRequest) -> SchedulePreview:
    recurrence = Recurrence(
        frequency=body.frequency,
        job_type=body.job_type,
        tax_form=body.tax_form,
        anchor_date=body.first_due_date,
        anchor_tax_year=body.tax_year or body.first_due_date.year,
        anchor_quarter=body.quarter if body.tax_form is TaxForm.FORM_941 else None,
        fiscal_year_end_month=body.fiscal_year_end_month,
    )
    _check_tax_form(recurrence)
    name = body.name or build_default_name(body.job_type, body.tax_form)
    periods = list(islice(recurrence.iterate_periods(), body.occurrence_count))
    return SchedulePreview(
        due_dates=[period.due_date for period in periods],
        periods=[
            PeriodRead(
                title=format_title(period, name), tax_year=period.tax_year, due_date=period.due_date
            )
            for period in periods
        ],
    )


async def create_schedule(context: Context, body: ScheduleCreate) -> ScheduleCreationResult:
    session, caller = context.session, context.caller
    job = await build_new_job(context, body)
    client = await get_client(context, job.client_id) if job.client_id else None
    schedule = Schedule(
        id=uuid4(),
        firm_id=caller.firm_id,
        client_id=job.client_id,
        name=body.name or build_default_name(job.job_type, job.tax_form),
        job_type=job.job_type,
        tax_form=job.tax_form,
        steps=job.steps,
        budget_minutes=job.budget_minutes,
        assignee_uid=job.assignee_uid,
        reviewer_uid=job.reviewer_uid,
        frequency=body.frequency,
        lead_days=body.lead_days,
        anchor_date=job.due_date,
        anchor_tax_year=job.tax_year,
        anchor_quarter=job.quarter if job.tax_form is TaxForm.FORM_941 else None,
        next_period_index=1,
        last_due_date=job.due_date,
        state=ScheduleState.ACTIVE,
        created_at=context.now,
    )
    recurrence = build_recurrence(schedule, client)
    _check_tax_form(recurrence)
    check_past_periods(recurrence, context.today, field="dueDate")
    period = recurrence.get_period(0)
    past_periods = takewhile(
        lambda other: other.due_date < context.today, recurrence.iterate_periods()
    )
    check_tax_year(max(other.tax_year for other in [period, *past_periods]), context.today)
    session.add(schedule)
    await session.flush()
    first_job = replace(
        job,
        title=body.title or format_title(period, schedule.name),
        tax_year=period.tax_year,
        schedule_id=schedule.id,
        period=period.anchored_date,
    )
    await insert_jobs(session, caller.firm_id, [first_job], caller.uid, context.now)
    await create_pending_jobs(session, [schedule.id], context.now)
    return ScheduleCreationResult(
        schedule=await read_schedule(context, schedule, client),
        job=await read_job(context, first_job.id),
    )


def check_past_periods(recurrence: Recurrence, today: date, *, field: str) -> None:
    """Refuse an anchor so old that catching up would create a flood of overdue jobs."""
    if recurrence.get_period(_MAX_PAST_PERIOD_COUNT).due_date < today:
        raise InvalidInputError(
            "too_many_past_periods",
            f"{field} {recurrence.anchor_date} is over {_MAX_PAST_PERIOD_COUNT} periods ago",
            field=field,
        )


def _check_tax_form(recurrence: Recurrence) -> None:
    if recurrence.tax_form is None:
        return
    expected_frequency = get_form_frequency(recurrence.tax_form)
    if recurrence.frequency is not expected_frequency:
        message = f"frequency must be {expected_frequency} for taxForm {recurrence.tax_form}"
        raise InvalidInputError("frequency_mismatch", message, field="frequency")
    check_quarter(recurrence.tax_form, recurrence.anchor_quarter)
    if recurrence.anchor_tax_year < FIRST_SUPPORTED_TAX_YEAR:
        message = f"A taxForm repeats from taxYear {FIRST_SUPPORTED_TAX_YEAR} onward"
        raise InvalidInputError("tax_year_too_early", message, field="taxYear")
