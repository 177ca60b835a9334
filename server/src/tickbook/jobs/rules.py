"""The rules for steps, review and status, as pure functions of a job's state.

Every function that returns a `JobState` preserves two invariants:

1. A job that is not cancelled is complete exactly when all its steps are done.
2. An approved review step has no open step before it.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from tickbook.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tickbook.jobs.enums import CLOSED_STATUSES, JobStatus


@dataclass(frozen=True, slots=True)
class Actor:
    uid: UUID
    is_admin: bool


@dataclass(frozen=True, slots=True)
class StepState:
    id: UUID
    title: str
    needs_review: bool
    done: bool = False
    change_request_note: str | None = None
    change_request_count: int = 0


@dataclass(frozen=True, slots=True)
class JobState:
    status: JobStatus
    reviewer_uid: UUID | None
    steps: tuple[StepState, ...]


def check_not_cancelled(status: JobStatus) -> None:
    if status is JobStatus.CANCELLED:
        raise ConflictError("job_cancelled", "A job with status cancelled cannot change")


def check_open(status: JobStatus) -> None:
    if status in CLOSED_STATUSES:
        raise ConflictError("job_closed", f"The operation needs an open job; status is {status}")


def complete_step(
    job: JobState, actor: Actor, step_id: UUID, *, complete_earlier_steps: bool = False
) -> JobState:
    check_not_cancelled(job.status)
    index = get_step_index(job.steps, step_id)
    if job.steps[index].done:
        return job
    open_earlier_steps = [step for step in job.steps[:index] if not step.done]
    targets = [job.steps[index], *(open_earlier_steps if complete_earlier_steps else [])]
    if any(step.needs_review for step in targets):
        _check_is_reviewer(job, actor)
    if job.steps[index].needs_review and open_earlier_steps and not complete_earlier_steps:
        raise ConflictError(
            "earlier_steps_open",
            f"Review step {step_id} has {len(open_earlier_steps)} open steps before it",
        )
    steps = [replace(step, done=True) if step in targets else step for step in job.steps]
    return replace_steps(job, steps)


def reopen_step(job: JobState, actor: Actor, step_id: UUID) -> JobState:
    check_not_cancelled(job.status)
    step = job.steps[get_step_index(job.steps, step_id)]
    if not step.done:
        return job
    if step.needs_review:
        _check_is_reviewer(job, actor)
    return replace_steps(job, reopen_steps(job.steps, {step_id}))


def request_changes(
    job: JobState, actor: Actor, note: str, step_ids: Collection[UUID] | None
) -> JobState:
    check_not_cancelled(job.status)
    _check_is_reviewer(job, actor)
    if job.status is not JobStatus.IN_REVIEW:
        raise ConflictError("not_in_review", f"status is {job.status}; expected inReview")
    review_index = next(index for index, step in enumerate(job.steps) if not step.done)
    earlier_ids = [step.id for step in job.steps[:review_index]]
    if not earlier_ids:
        raise ConflictError("no_earlier_step", "The review step has no step before it")
    reopened_ids = set(step_ids or earlier_ids[-1:])
    if not reopened_ids.issubset(earlier_ids):
        raise InvalidInputError(
            "not_earlier_step", "stepIds must name steps before the review step", field="stepIds"
        )
    steps = reopen_steps(job.steps, reopened_ids)
    review_step = steps[review_index]
    steps[review_index] = replace(
        review_step,
        change_request_note=note,
        change_request_count=review_step.change_request_count + 1,
    )
    return replace_steps(job, steps)


def set_status(
    job: JobState, actor: Actor, status: JobStatus, *, has_open_request: bool
) -> JobState:
    if status is JobStatus.CANCELLED and not actor.is_admin:
        raise ForbiddenError("admin_required", "Setting status cancelled requires role admin")
    if status is job.status:
        return job
    check_not_cancelled(job.status)
    match status:
        case JobStatus.IN_PROGRESS if job.status is JobStatus.COMPLETE:
            return _reopen_job(job)
        case JobStatus.IN_PROGRESS:
            return resume_job(job)
        case JobStatus.NOT_STARTED if any(step.done for step in job.steps):
            raise ConflictError("steps_done", "status notStarted requires that no step is done")
        case JobStatus.IN_REVIEW | JobStatus.COMPLETE if status is not _derive_status(job.steps):
            raise ConflictError("steps_disagree", f"The steps do not allow status {status}")
        case JobStatus.AWAITING_CLIENT:
            check_open(job.status)
            if not has_open_request:
                raise ConflictError("no_open_request", "The job's client has no open request")
    return replace(job, status=status)


def resume_job(job: JobState) -> JobState:
    return replace(job, status=_derive_status(job.steps))


def _reopen_job(job: JobState) -> JobState:
    ordinary_steps = [step for step in job.steps if not step.needs_review]
    last_step = (ordinary_steps or job.steps)[-1]
    return replace_steps(job, reopen_steps(job.steps, {last_step.id}))


def reopen_steps(steps: Sequence[StepState], step_ids: Collection[UUID]) -> list[StepState]:
    """Reopen the steps in `step_ids`, and every approval that then follows an open step.

    Reopening a review step directly withdraws its approval, so its change request note applies
    again. An approval that is cleared by an earlier step had resolved its note, which is dropped.
    """
    result = []
    follows_open_step = False
    for step in steps:
        if step.id in step_ids:
            result.append(replace(step, done=False))
        elif step.done and step.needs_review and follows_open_step:
            result.append(replace(step, done=False, change_request_note=None))
        else:
            result.append(step)
        follows_open_step = follows_open_step or not result[-1].done
    return result


def replace_steps(job: JobState, steps: Sequence[StepState]) -> JobState:
    status = _derive_status(steps)
    if status is JobStatus.IN_PROGRESS and job.status is JobStatus.AWAITING_CLIENT:
        status = JobStatus.AWAITING_CLIENT
    return replace(job, status=status, steps=tuple(steps))


def _derive_status(steps: Sequence[StepState]) -> JobStatus:
    current_step = next((step for step in steps if not step.done), None)
    if current_step is None:
        return JobStatus.COMPLETE
    return JobStatus.IN_REVIEW if current_step.needs_review else JobStatus.IN_PROGRESS


def get_step_index(steps: Sequence[StepState], step_id: UUID) -> int:
    for index, step in enumerate(steps):
        if step.id == step_id:
            return index
    raise NotFoundError("Step", step_id)


def _check_is_reviewer(job: JobState, actor: Actor) -> None:
    if actor.uid != job.reviewer_uid:
        raise ForbiddenError("reviewer_only", f"Member {actor.uid} is not the job's reviewer")
