"""Changing one field of many jobs, under the rules of a single edit."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import update

from tickbook.auth.context import Context
from tickbook.bulk.handover import hand_over_schedules
from tickbook.bulk.limits import MAX_MATCH_COUNT, check_expected_count, check_match_count
from tickbook.bulk.schemas import (
    AssigneeChange,
    BulkJobUpdate,
    BulkUpdateResult,
    DueDateChange,
    ExtensionChange,
    JobChange,
    ReviewerChange,
    SkippedJob,
)
from tickbook.clients.models import Client
from tickbook.core.errors import ApiError, ConflictError
from tickbook.jobs.activity import insert_activity
from tickbook.jobs.activity_schemas import DueDateActivity, PersonActivity
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.events import publish_job_changes
from tickbook.jobs.extensions import apply_extension
from tickbook.jobs.filters import build_job_conditions
from tickbook.jobs.models import Job
from tickbook.jobs.people import People, check_people_change
from tickbook.jobs.queries import select_visible_jobs
from tickbook.jobs.rules import Actor, check_open
from tickbook.jobs.validation import check_active_staff, get_actor
from tickbook.notifications.review_ready import notify_review_ready

FieldChange = PersonActivity | DueDateActivity


async def update_jobs(context: Context, body: BulkJobUpdate) -> BulkUpdateResult:
    change = body.change
    if isinstance(change, AssigneeChange):
        await check_active_staff(context, {"change.assigneeUid": change.assignee_uid})
    elif isinstance(change, ReviewerChange):
        await check_active_staff(context, {"change.reviewerUid": change.reviewer_uid})
    rows = await _load_jobs(context, body)
    actor = get_actor(context)
    entries, skipped = [], []
    for job, client in sorted(rows, key=lambda row: row[1].name_key if row[1] else ""):
        try:
            entries.append((job.id, _plan_change(job, client, change, actor)))
        except ApiError as error:
            name = client.name if client else None
            skipped.append(
                SkippedJob(job_id=job.id, title=job.title, client_name=name, code=error.code)
            )
    known_ids = {job.id for job, _ in rows}.union(body.excluded_job_ids)
    skipped += [
        SkippedJob(job_id=job_id, title=None, client_name=None, code="not_found")
        for job_id in dict.fromkeys(body.job_ids or ())
        if job_id not in known_ids
    ]
    check_expected_count(len(entries), body.expected_count)
    updated_ids = {job_id for job_id, _ in entries}
    updated_jobs = [job for job, _ in rows if job.id in updated_ids]
    if entries and not body.dry_run:
        await _apply_changes(context, change, entries)
        if isinstance(change, ReviewerChange):
            await _notify_new_reviewer(context, change.reviewer_uid, updated_jobs)
    schedule_count = await hand_over_schedules(context, body)
    return BulkUpdateResult(
        updated_count=len(entries),
        schedule_count=schedule_count,
        self_review_count=sum(_is_self_review(job, change) for job in updated_jobs),
        skipped=skipped,
    )


def _is_self_review(job: Job, change: JobChange) -> bool:
    if isinstance(change, AssigneeChange):
        return change.assignee_uid == job.reviewer_uid
    return isinstance(change, ReviewerChange) and change.reviewer_uid == job.assignee_uid


async def _load_jobs(context: Context, body: BulkJobUpdate) -> list[tuple[Job, Client | None]]:
    """Lock the selected jobs in id order, like every writer of several jobs, so none deadlock.

    The jobs are returned detached, so that planning a change never writes one.
    """
    conditions = (
        build_job_conditions(body.filters, context.caller.firm_id, context.today)
        if body.filters is not None
        else [Job.id.in_(body.job_ids or ())]
    )
    statement = (
        select_visible_jobs(context.caller)
        .add_columns(Client)
        .outerjoin(Client, Client.id == Job.client_id)
        .where(*conditions, Job.id.not_in(body.excluded_job_ids))
        .order_by(Job.id)
        .limit(MAX_MATCH_COUNT + 1)
    )
    if not body.dry_run:
        statement = statement.with_for_update(of=Job, key_share=True)
    rows = (await context.session.execute(statement)).all()
    check_match_count(len(rows))
    context.session.expunge_all()
    return [(job, client) for job, client in rows]


def _plan_change(job: Job, client: Client | None, change: JobChange, actor: Actor) -> FieldChange:
    """Describe what `change` does to `job`, or raise the error that a single edit would."""
    check_open(job.status)
    details: FieldChange
    match change:
        case AssigneeChange(assignee_uid=uid):
            _check_new_people(job, People(uid, job.reviewer_uid), actor)
            details = PersonActivity(type="assigneeChanged", previous=job.assignee_uid, current=uid)
        case ReviewerChange(reviewer_uid=uid):
            _check_new_people(job, People(job.assignee_uid, uid), actor)
            details = PersonActivity(type="reviewerChanged", previous=job.reviewer_uid, current=uid)
        case DueDateChange(due_date=day):
            details = DueDateActivity(type="dueDateChanged", previous=job.due_date, current=day)
        case ExtensionChange():
            details = apply_extension(job, None, client.fiscal_year_end_month if client else 12)
    if details.current == details.previous:
        raise ConflictError("unchanged", f"Job {job.id} already has the value {details.current}")
    return details


def _check_new_people(job: Job, people: People, actor: Actor) -> None:
    previous = People(job.assignee_uid, job.reviewer_uid)
    # No bulk change clears the reviewer, so the steps need not be read.
    check_people_change(actor, job.status, previous, people, has_review_step=False)


async def _apply_changes(
    context: Context, change: JobChange, entries: Sequence[tuple[UUID, FieldChange]]
) -> None:
    """Run one UPDATE for each distinct new value: only extensions have more than one."""
    ids_by_value: defaultdict[UUID | date | None, list[UUID]] = defaultdict(list)
    for job_id, details in entries:
        ids_by_value[details.current].append(job_id)
    for value, job_ids in ids_by_value.items():
        await context.session.execute(
            update(Job)
            .where(Job.id.in_(job_ids))
            .values(version=Job.version + 1, updated_at=context.now, **_build_values(change, value))
            .execution_options(synchronize_session=False)
        )
    await insert_activity(context.session, entries, context.caller.uid, context.now)
    job_ids = [job_id for job_id, _ in entries]
    await publish_job_changes(context, job_ids, [details for _, details in entries])


def _build_values(change: JobChange, value: UUID | date | None) -> dict[str, object]:
    if isinstance(change, ExtensionChange):
        return {"due_date": value, "original_due_date": Job.due_date}
    return change.model_dump(exclude={"action"})


async def _notify_new_reviewer(context: Context, reviewer_uid: UUID, jobs: Sequence[Job]) -> None:
    """Send one email, however many of `jobs` wait for review. It links to one of them."""
    waiting_job = next((job for job in jobs if job.status is JobStatus.IN_REVIEW), None)
    if waiting_job is not None:
        await notify_review_ready(context, reviewer_uid, waiting_job.client_id, waiting_job.id)
