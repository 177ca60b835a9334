"""The last stage of a write to a locked job: its version, activity, event and email."""

from collections.abc import Sequence

from tickbook.auth.context import Context
from tickbook.jobs.activity import insert_activity
from tickbook.jobs.activity_schemas import ActivityDetails
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.events import publish_job_changes
from tickbook.jobs.models import Job
from tickbook.jobs.queries import read_job
from tickbook.jobs.schemas import JobRead
from tickbook.notifications.review_ready import notify_review_ready


async def _touch_jobs(
    context: Context, jobs: Sequence[Job], details: Sequence[ActivityDetails]
) -> None:
    """Advance the version of locked `jobs`, flush them and publish `job.updated`."""
    for job in jobs:
        job.version += 1
        job.updated_at = context.now
    await context.session.flush()
    await publish_job_changes(context, [job.id for job in jobs], details)


async def touch_job(context: Context, job: Job) -> None:
    """Finish a write that has no activity entry."""
    await _touch_jobs(context, [job], [])


async def save_jobs(
    context: Context, changes: Sequence[tuple[Job, Sequence[ActivityDetails]]]
) -> None:
    """Finish a write to locked jobs, each paired with the description of its changes."""
    entries = [(job.id, item) for job, details in changes for item in details]
    await _touch_jobs(context, [job for job, _ in changes], [item for _, item in entries])
    await insert_activity(context.session, entries, context.caller.uid, context.now)
    for job, details in changes:
        await _notify_reviewer(context, job, details)


async def save_job(context: Context, job: Job, details: Sequence[ActivityDetails]) -> JobRead:
    """Finish a write whose changes `details` describes. Without changes the version stays."""
    if details:
        await save_jobs(context, [(job, details)])
    return await read_job(context, job.id)


async def _notify_reviewer(context: Context, job: Job, details: Sequence[ActivityDetails]) -> None:
    """Notify the reviewer of a job that entered review, or that changed reviewer in review."""
    is_new_to_reviewer = any(item.type in ("statusChanged", "reviewerChanged") for item in details)
    if job.status is JobStatus.IN_REVIEW and is_new_to_reviewer:
        await notify_review_ready(context, job.reviewer_uid, job.client_id, job.id)
