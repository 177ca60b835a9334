"""Creating jobs: one from a request, or many from a bulk action or a schedule."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.clients.service import get_client
from tickbook.clients.validation import check_not_archived
from tickbook.core.errors import InvalidInputError
from tickbook.core.row_insert import build_row_insert, encode_rows, insert_rows
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.activity import insert_activity
from tickbook.jobs.activity_schemas import CreationActivity
from tickbook.jobs.enums import JobStatus, JobType, TaxForm
from tickbook.jobs.models import Job, Step
from tickbook.jobs.people import People
from tickbook.jobs.queries import read_job
from tickbook.jobs.schemas import JobCreate, JobRead
from tickbook.jobs.validation import (
    check_job_type,
    check_new_job_people,
    check_tax_year,
)
from tickbook.templates.models import StepDefinition, Template
from tickbook.templates.service import get_template
from tickbook.threads.models import Thread, ThreadKind

JOB_TYPE_LABELS = {
    JobType.INDIVIDUAL_RETURN: "Individual return",
    JobType.BUSINESS_RETURN: "Business return",
    JobType.BOOKKEEPING: "Bookkeeping",
    JobType.PAYROLL: "Payroll",
    JobType.ADVISORY: "Advisory",
    JobType.OTHER: "Other",
}


@dataclass(frozen=True, slots=True, kw_only=True)
class NewJob:
    """The validated values of a job to insert."""

    client_id: UUID | None
    title: str
    job_type: JobType
    tax_year: int
    assignee_uid: UUID
    reviewer_uid: UUID | None
    due_date: date
    steps: Sequence[StepDefinition]
    tax_form: TaxForm | None = None
    quarter: int | None = None
    budget_minutes: int | None = None
    schedule_id: UUID | None = None
    period: date | None = None
    id: UUID = field(default_factory=uuid4)
    thread_id: UUID = field(default_factory=uuid4)
    step_ids: Sequence[UUID] | None = None


def build_default_title(job_type: JobType, tax_year: int, quarter: int | None = None) -> str:
    period = f"{tax_year} Q{quarter}" if quarter else str(tax_year)
    return f"{period} {JOB_TYPE_LABELS[job_type]}"


async def insert_jobs(
    session: AsyncSession,
    firm_id: UUID,
    new_jobs: Sequence[NewJob],
    actor_uid: UUID | None,
    now: datetime,
) -> list[UUID]:
    """Insert jobs with their steps, threads and activity, and return the inserted ids.

    A job whose `schedule_id` and `period` already exist is skipped.
    """
    if not new_jobs:
        return []
    job_rows = [_build_job_row(new_job, firm_id, now) for new_job in new_jobs]
    statement = (
        build_row_insert(Job, tuple(job_rows[0]))
        .on_conflict_do_nothing(index_elements=["schedule_id", "period"])
        .returning(Job.__table__.c.id)
    )
    inserted_ids = set(await session.scalars(statement, encode_rows(job_rows)))
    jobs = [new_job for new_job in new_jobs if new_job.id in inserted_ids]
    await insert_rows(session, Step, [row for job in jobs for row in _build_step_rows(job)])
    thread_rows = [
        {"id": job.thread_id, "firm_id": firm_id, "kind": ThreadKind.INTERNAL, "job_id": job.id}
        for job in jobs
    ]
    await insert_rows(session, Thread, thread_rows)
    entries = [(job.id, CreationActivity(by_schedule=job.schedule_id is not None)) for job in jobs]
    await insert_activity(session, entries, actor_uid, now)
    job_ids = [job.id for job in jobs]
    await publish_event(session, EventType.JOB_UPDATED, firm_id, job_ids)
    return job_ids


async def create_job(context: Context, body: JobCreate) -> JobRead:
    new_job = await build_new_job(context, body)
    caller = context.caller
    await insert_jobs(context.session, caller.firm_id, [new_job], caller.uid, context.now)
    return await read_job(context, new_job.id)


async def build_new_job(context: Context, body: JobCreate) -> NewJob:
    """Validate `body` for the caller, and fill in what it leaves to the template."""
    check_tax_year(body.tax_year, context.today)
    check_job_type(body.job_type, body.client_id)
    if body.client_id is not None:
        check_not_archived(await get_client(context, body.client_id), "clientId")
    template = await _resolve_template(context, body)
    if body.step_ids is not None and not (
        len(body.step_ids) == len(set(body.step_ids)) == len(template.steps)
    ):
        message = f"stepIds must hold {len(template.steps)} distinct ids, one for each step"
        raise InvalidInputError("step_id_count", message, field="stepIds")
    await check_new_job_people(
        context, People(body.assignee_uid, body.reviewer_uid), template.steps
    )
    given_fields = body.get_changes()
    return NewJob(
        id=body.id or uuid4(),
        thread_id=body.thread_id or uuid4(),
        step_ids=body.step_ids,
        client_id=body.client_id,
        title=body.title or build_default_title(body.job_type, body.tax_year, body.quarter),
        job_type=body.job_type,
        tax_year=body.tax_year,
        tax_form=given_fields.get("tax_form", template.tax_form),
        quarter=body.quarter,
        budget_minutes=given_fields.get("budget_minutes", template.budget_minutes),
        assignee_uid=body.assignee_uid,
        reviewer_uid=body.reviewer_uid,
        due_date=body.due_date,
        steps=template.steps,
    )


async def _resolve_template(context: Context, body: JobCreate) -> Template:
    """Return the stored template, or an unsaved one that holds the steps of `body`."""
    if body.steps is not None:
        return Template(steps=[step.model_dump() for step in body.steps])
    if body.template_id is None:
        raise InvalidInputError("missing", "templateId or steps is required", field="templateId")
    return await get_template(context, body.template_id)


def _build_job_row(job: NewJob, firm_id: UUID, now: datetime) -> dict[str, object]:
    return {
        "id": job.id,
        "firm_id": firm_id,
        "client_id": job.client_id,
        "title": job.title,
        "job_type": job.job_type,
        "tax_year": job.tax_year,
        "tax_form": job.tax_form,
        "quarter": job.quarter,
        "assignee_uid": job.assignee_uid,
        "reviewer_uid": job.reviewer_uid,
        "due_date": job.due_date,
        "budget_minutes": job.budget_minutes,
        "schedule_id": job.schedule_id,
        "period": job.period,
        "status": JobStatus.NOT_STARTED,
        "created_at": now,
        "updated_at": now,
    }


def _build_step_rows(job: NewJob) -> list[dict[str, object]]:
    step_ids = job.step_ids or [uuid4() for _ in job.steps]
    return [
        {"id": step_id, "job_id": job.id, "order": order, **step}
        for order, (step_id, step) in enumerate(zip(step_ids, job.steps, strict=True))
    ]
