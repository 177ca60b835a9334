"""Conversion between a locked `Job` row and the `JobState` on which the rules operate."""

from collections.abc import Collection, Iterator
from uuid import UUID

from tickbook.auth.context import Context
from tickbook.jobs.activity_schemas import (
    ActivityDetails,
    ChangeRequestActivity,
    StatusActivity,
    StepActivity,
    StepActivityType,
)
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.models import Job, Step
from tickbook.jobs.rules import JobState, StepState


def get_job_state(job: Job) -> JobState:
    steps = tuple(
        StepState(
            step.id,
            step.title,
            step.needs_review,
            step.done_at is not None,
            step.change_request_note,
            step.change_request_count,
        )
        for step in job.steps
    )
    return JobState(job.status, job.reviewer_uid, steps)


def apply_job_state(
    context: Context, job: Job, state: JobState, moved_step_ids: Collection[UUID] = ()
) -> list[ActivityDetails]:
    """Write `state` to `job`, and return one activity entry for each difference."""
    previous = get_job_state(job)
    if state.steps != previous.steps:
        _apply_steps(context, job, state)
    details = list(_describe_step_changes(previous, state, moved_step_ids))
    if state.status is not previous.status:
        job.status = state.status
        job.completed_at = context.now if state.status is JobStatus.COMPLETE else None
        details.append(StatusActivity(previous=previous.status, current=state.status))
    return details


def _apply_steps(context: Context, job: Job, state: JobState) -> None:
    rows_by_id = {row.id: row for row in job.steps}
    rows = []
    for order, step in enumerate(state.steps):
        row = rows_by_id.get(step.id) or Step(id=step.id, change_request_count=0)
        row.order = order
        row.title = step.title
        row.needs_review = step.needs_review
        row.change_request_note = step.change_request_note
        if step.change_request_count != row.change_request_count:
            row.change_request_count = step.change_request_count
            row.change_requested_by = context.caller.uid
            row.change_requested_at = context.now
        if step.done != (row.done_at is not None):
            row.done_by = context.caller.uid if step.done else None
            row.done_at = context.now if step.done else None
        rows.append(row)
    job.steps = rows


def _describe_step_changes(
    previous: JobState, state: JobState, moved_step_ids: Collection[UUID]
) -> Iterator[ActivityDetails]:
    if state.steps == previous.steps:
        return
    remaining_steps = {step.id: step for step in previous.steps}
    for step in state.steps:
        previous_step = remaining_steps.pop(step.id, None)
        if previous_step is None:
            yield _describe_step("stepAdded", step)
            continue
        if step.title != previous_step.title:
            yield _describe_step("stepRenamed", step, previous_step.title)
        if step.needs_review != previous_step.needs_review:
            yield _describe_step("stepReviewChanged", step)
        if step.id in moved_step_ids:
            yield _describe_step("stepMoved", step)
        if step.done != previous_step.done:
            yield _describe_step("stepCompleted" if step.done else "stepReopened", step)
        count = step.change_request_count
        if step.change_request_note and count > previous_step.change_request_count:
            yield ChangeRequestActivity(note=step.change_request_note, round_number=count)
    for step in remaining_steps.values():
        yield _describe_step("stepRemoved", step)


def _describe_step(
    activity_type: StepActivityType, step: StepState, previous_title: str | None = None
) -> StepActivity:
    return StepActivity(
        type=activity_type,
        step_title=step.title,
        needs_review=step.needs_review,
        previous_title=previous_title,
    )
