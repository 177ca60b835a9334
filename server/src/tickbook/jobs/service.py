"""Writes to an existing job. Each locks the job's row, applies the rules and records the change."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, exists, select

from tickbook.auth.context import Context
from tickbook.core.errors import NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs import rules
from tickbook.jobs.activity import insert_activity, record_activity
from tickbook.jobs.activity_schemas import (
    ActivityDetails,
    DueDateActivity,
    FieldActivity,
    PersonActivity,
)
from tickbook.jobs.creation import build_default_title
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.events import publish_job_changes
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition, lock_job, lock_jobs, read_job
from tickbook.jobs.schemas import (
    ChangeRequestCreate,
    JobRead,
    JobUpdate,
    StepEditBatch,
    StepUpdate,
)
from tickbook.jobs.state import apply_job_state, get_job_state
from tickbook.jobs.validation import check_active_staff, check_job_type, check_tax_year, get_actor
from tickbook.notifications.review_ready import notify_review_ready
from tickbook.requests.models import ClientRequest, RequestState


async def touch_jobs(
    context: Context, jobs: Sequence[Job], details: Sequence[ActivityDetails]
) -> None:
    """Advance the version of locked `jobs`, flush them and publish `job.updated`."""
    for job in jobs:
        job.version += 1
        job.updated_at = context.now
    await context.session.flush()
    await publish_job_changes(context, [job.id for job in jobs], details)


async def touch_job(context: Context, job: Job, details: Sequence[ActivityDetails] = ()) -> None:
    await touch_jobs(context, [job], details)


async def save_job(context: Context, job: Job, details: Sequence[ActivityDetails]) -> JobRead:
    """Finish a write whose changes `details` describes. Without changes the version stays."""
    if details:
        await touch_job(context, job, details)
        await record_activity(context, job.id, *details)
        await _notify_reviewer(context, job, details)
    return await read_job(context, job.id)


async def update_job(context: Context, job_id: UUID, body: JobUpdate) -> JobRead:
    job = await lock_job(context, job_id)
    changes = {
        name: value
        for name, value in body.get_changes().items()
        if name != "status" and value != getattr(job, name)
    }
    if changes:
        await _check_field_changes(context, job, changes)
    has_open_request = body.status is JobStatus.AWAITING_CLIENT and await _has_open_request(
        context, job
    )
    if "title" not in body.model_fields_set:
        changes |= _get_default_title_change(job, changes)
    details = [describe_field_change(job, name, changes[name]) for name in sorted(changes)]
    for name, value in changes.items():
        setattr(job, name, value)
    if "status" in body.model_fields_set:
        state = rules.set_status(
            get_job_state(job), get_actor(context), body.status, has_open_request=has_open_request
        )
        details += apply_job_state(context, job, state)
    return await save_job(context, job, details)


async def update_step(context: Context, job_id: UUID, step_id: UUID, body: StepUpdate) -> JobRead:
    job = await lock_job(context, job_id)
    state, actor = get_job_state(job), get_actor(context)
    if body.done:
        state = rules.complete_step(
            state, actor, step_id, complete_earlier_steps=body.complete_earlier_steps
        )
    else:
        state = rules.reopen_step(state, actor, step_id)
    return await save_job(context, job, apply_job_state(context, job, state))


async def request_changes(context: Context, job_id: UUID, body: ChangeRequestCreate) -> JobRead:
    job = await lock_job(context, job_id)
    state = rules.request_changes(get_job_state(job), get_actor(context), body.note, body.step_ids)
    return await save_job(context, job, apply_job_state(context, job, state))


async def edit_steps(context: Context, job_id: UUID, body: StepEditBatch) -> JobRead:
    job = await lock_job(context, job_id)
    state = rules.edit_steps(get_job_state(job), get_actor(context), body.edits)
    # An existing step that is removed and added again in one batch has moved too.
    moved_step_ids = {edit.step_id for edit in body.edits if edit.type in ("move", "add")}
    return await save_job(context, job, apply_job_state(context, job, state, moved_step_ids))


async def delete_job(context: Context, job_id: UUID) -> None:
    """Delete the job. Foreign keys cascade to its steps, notes, activity, time and thread."""
    statement = delete(Job).where(build_visibility_condition(context.caller), Job.id == job_id)
    row = (await context.session.execute(statement.returning(Job.client_id))).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    await publish_event(
        context.session, EventType.JOB_DELETED, context.caller.firm_id, [job_id], row.client_id
    )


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
    entries = []
    for job in resumed_jobs:
        details = apply_job_state(context, job, rules.resume_job(get_job_state(job)))
        entries += [(job.id, item) for item in details]
        await _notify_reviewer(context, job, details)
    await touch_jobs(context, resumed_jobs, [item for _, item in entries])
    await insert_activity(context.session, entries, context.caller.uid, context.now)


async def _notify_reviewer(context: Context, job: Job, details: Sequence[ActivityDetails]) -> None:
    """Notify the reviewer of a job that entered review, or that changed reviewer in review."""
    is_new_to_reviewer = any(item.type in ("statusChanged", "reviewerChanged") for item in details)
    if job.status is JobStatus.IN_REVIEW and is_new_to_reviewer:
        await notify_review_ready(context, job.reviewer_uid, job.client_id, job.id)


async def _has_open_request(context: Context, job: Job) -> bool:
    is_requested = exists().where(
        ClientRequest.client_id == job.client_id, ClientRequest.state == RequestState.OPEN
    )
    return bool(await context.session.scalar(select(is_requested)))


async def _check_field_changes(context: Context, job: Job, changes: dict[str, Any]) -> None:
    rules.check_not_cancelled(job.status)
    if "tax_year" in changes:
        check_tax_year(changes["tax_year"], context.today)
    if "job_type" in changes:
        check_job_type(changes["job_type"], job.client_id)
    await check_active_staff(
        context,
        {"assigneeUid": changes.get("assignee_uid"), "reviewerUid": changes.get("reviewer_uid")},
    )
    rules.check_people_change(
        get_actor(context),
        job.status,
        rules.People(job.assignee_uid, job.reviewer_uid),
        rules.People(
            changes.get("assignee_uid", job.assignee_uid),
            changes.get("reviewer_uid", job.reviewer_uid),
        ),
        has_review_step=any(step.needs_review for step in job.steps),
    )


def _get_default_title_change(job: Job, changes: dict[str, Any]) -> dict[str, str]:
    """Keep a default title in agreement with the job type, tax year and quarter it names."""
    title = build_default_title(
        changes.get("job_type", job.job_type),
        changes.get("tax_year", job.tax_year),
        changes.get("quarter", job.quarter),
    )
    has_default_title = job.title == build_default_title(job.job_type, job.tax_year, job.quarter)
    return {"title": title} if has_default_title and title != job.title else {}


def describe_field_change(job: Job, name: str, value: object) -> ActivityDetails:
    """Describe setting attribute `name` of `job` to `value`. Call it before the assignment."""
    values = {"previous": getattr(job, name), "current": value}
    match name:
        case "due_date":
            return DueDateActivity.model_validate({"type": "dueDateChanged", **values})
        case "assignee_uid":
            return PersonActivity.model_validate({"type": "assigneeChanged", **values})
        case "reviewer_uid":
            return PersonActivity.model_validate({"type": "reviewerChanged", **values})
        case _:
            return FieldActivity.model_validate({"field": to_camel(name), **values})
