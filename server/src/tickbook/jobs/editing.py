"""Changing a job's fields and status."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from tickbook.auth.context import Context
from tickbook.jobs import awaiting_client, rules
from tickbook.jobs.activity_schemas import (
    ActivityDetails,
    DueDateActivity,
    FieldActivity,
    PersonActivity,
)
from tickbook.jobs.creation import build_default_title
from tickbook.jobs.deadlines import follow_filing_change
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.models import Job
from tickbook.jobs.people import People, check_people_change
from tickbook.jobs.queries import lock_job
from tickbook.jobs.saving import save_job
from tickbook.jobs.schemas import JobRead, JobUpdate
from tickbook.jobs.state import apply_job_state, get_job_state
from tickbook.jobs.validation import check_active_staff, check_job_type, check_tax_year, get_actor


async def update_job(context: Context, job_id: UUID, body: JobUpdate) -> JobRead:
    job = await lock_job(context, job_id)
    changes = {
        name: value
        for name, value in body.get_changes().items()
        if name != "status" and value != getattr(job, name)
    }
    if changes:
        await _check_field_changes(context, job, changes)
    has_open_request = (
        body.status is JobStatus.AWAITING_CLIENT
        and await awaiting_client.has_open_request(context, job)
    )
    if "title" not in body.model_fields_set:
        changes |= _get_default_title_change(job, changes)
    details = [_describe_field_change(job, name, changes[name]) for name in sorted(changes)]
    previous_form, previous_year = job.tax_form, job.tax_year
    for name, value in changes.items():
        setattr(job, name, value)
    details += await follow_filing_change(context, job, previous_form, previous_year)
    if "status" in body.model_fields_set:
        state = rules.set_status(
            get_job_state(job), get_actor(context), body.status, has_open_request=has_open_request
        )
        details += apply_job_state(context, job, state)
    return await save_job(context, job, details)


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
    check_people_change(
        get_actor(context),
        job.status,
        People(job.assignee_uid, job.reviewer_uid),
        People(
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


def _describe_field_change(job: Job, name: str, value: object) -> ActivityDetails:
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
