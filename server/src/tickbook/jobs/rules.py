"""The rules for steps, review, status and people, as pure functions of a job's state.

Every function that returns a `JobState` preserves two invariants:

1. A job that is not cancelled is complete exactly when all its steps are done.
2. An approved review step has no open step before it.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from tickbook.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tickbook.jobs.enums import CLOSED_STATUSES, JobStatus
from tickbook.jobs.schemas import (
    MAX_STEP_COUNT,
    AddStepEdit,
    MoveStepEdit,
    RemoveStepEdit,
    StepEdit,
)


@dataclass(frozen=True, slots=True)
class Actor:
    uid: UUID
    is_admin: bool


@dataclass(frozen=True, slots=True)
class People:
    assignee_uid: UUID
    reviewer_uid: UUID | None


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


def check_people(
    actor: Actor, people: People, *, has_review_step: bool, previous: People | None = None
) -> None:
    """Check the people of a new job or, with `previous`, of an existing one."""
    if has_review_step:
        _check_has_reviewer(people.reviewer_uid)
    if people.assignee_uid == people.reviewer_uid and people != previous and not actor.is_admin:
        raise ForbiddenError(
            "self_review",
            "Only an admin can set assigneeUid and reviewerUid to the same member",
            field="reviewerUid",
        )


def check_people_change(
    actor: Actor, status: JobStatus, previous: People, people: People, *, has_review_step: bool
) -> None:
    check_not_cancelled(status)
    is_reviewer_replaced = previous.reviewer_uid not in (None, people.reviewer_uid)
    may_replace_reviewer = (
        status is JobStatus.NOT_STARTED or actor.is_admin or actor.uid == previous.reviewer_uid
    )
    if is_reviewer_replaced and not may_replace_reviewer:
        raise ForbiddenError(
            "reviewer_locked",
            f"Only an admin or the reviewer can change reviewerUid while status is {status}",
            field="reviewerUid",
        )
    check_people(actor, people, has_review_step=has_review_step, previous=previous)


def complete_step(
    job: JobState, actor: Actor, step_id: UUID, *, complete_earlier_steps: bool = False
) -> JobState:
    check_not_cancelled(job.status)
    index = _get_step_index(job.steps, step_id)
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
    return _replace_steps(job, steps)


def reopen_step(job: JobState, actor: Actor, step_id: UUID) -> JobState:
    check_not_cancelled(job.status)
    step = job.steps[_get_step_index(job.steps, step_id)]
    if not step.done:
        return job
    if step.needs_review:
        _check_is_reviewer(job, actor)
    return _replace_steps(job, _reopen_steps(job.steps, {step_id}))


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
    steps = _reopen_steps(job.steps, reopened_ids)
    review_step = steps[review_index]
    steps[review_index] = replace(
        review_step,
        change_request_note=note,
        change_request_count=review_step.change_request_count + 1,
    )
    return _replace_steps(job, steps)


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


def edit_steps(job: JobState, actor: Actor, edits: Sequence[StepEdit]) -> JobState:
    check_not_cancelled(job.status)
    steps = list(job.steps)
    for edit in edits:
        _apply_step_edit(steps, edit)
    if tuple(steps) == job.steps:
        return job
    if not 1 <= len(steps) <= MAX_STEP_COUNT:
        raise ConflictError("step_count", f"A job has 1 to {MAX_STEP_COUNT} steps: {len(steps)}")
    if any(step.needs_review for step in steps):
        _check_has_reviewer(job.reviewer_uid)
    if _reopen_steps(steps, set()) != steps:
        raise ConflictError("step_before_approval", "An open step cannot precede an approval")
    if not actor.is_admin and actor.uid != job.reviewer_uid:
        _check_reviews_preserved(job.steps, steps)
    if job.status is JobStatus.NOT_STARTED:
        return replace(job, steps=tuple(steps))
    return _replace_steps(job, steps)


def _apply_step_edit(steps: list[StepState], edit: StepEdit) -> None:
    is_present = any(step.id == edit.step_id for step in steps)
    if isinstance(edit, AddStepEdit):
        if not is_present:
            new_step = StepState(edit.step_id, edit.title, edit.needs_review)
            _insert_step(steps, new_step, edit.after_step_id)
        return
    if isinstance(edit, RemoveStepEdit) and not is_present:
        return
    index = _get_step_index(steps, edit.step_id)
    step = steps.pop(index)
    if step.done:
        raise ConflictError("step_done", f"Step {step.id} is done and cannot be edited")
    if isinstance(edit, MoveStepEdit):
        _insert_step(steps, step, edit.after_step_id)
    elif not isinstance(edit, RemoveStepEdit):
        needs_review = step.needs_review if edit.needs_review is None else edit.needs_review
        note = step.change_request_note if needs_review else None
        title = edit.title or step.title
        steps.insert(
            index, replace(step, title=title, needs_review=needs_review, change_request_note=note)
        )


def _insert_step(steps: list[StepState], step: StepState, after_step_id: UUID | None) -> None:
    steps.insert(0 if after_step_id is None else _get_step_index(steps, after_step_id) + 1, step)


def _check_reviews_preserved(previous: Sequence[StepState], steps: Sequence[StepState]) -> None:
    """Refuse a removed review step or flag, and a step that moved across a review step."""
    kept_ids = {step.id for step in previous} & {step.id for step in steps}

    def map_reviews_to_earlier_ids(sequence: Sequence[StepState]) -> dict[UUID, set[UUID]]:
        return {
            step.id: {earlier.id for earlier in sequence[:index]} & kept_ids
            for index, step in enumerate(sequence)
            if step.needs_review
        }

    earlier_ids_by_review = map_reviews_to_earlier_ids(steps)
    for step_id, earlier_ids in map_reviews_to_earlier_ids(previous).items():
        if earlier_ids_by_review.get(step_id) != earlier_ids:
            raise ForbiddenError(
                "review_step_protected",
                f"Only the reviewer or an admin can remove or bypass review step {step_id}",
            )


def _reopen_job(job: JobState) -> JobState:
    ordinary_steps = [step for step in job.steps if not step.needs_review]
    last_step = (ordinary_steps or job.steps)[-1]
    return _replace_steps(job, _reopen_steps(job.steps, {last_step.id}))


def _reopen_steps(steps: Sequence[StepState], step_ids: Collection[UUID]) -> list[StepState]:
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


def _replace_steps(job: JobState, steps: Sequence[StepState]) -> JobState:
    status = _derive_status(steps)
    if status is JobStatus.IN_PROGRESS and job.status is JobStatus.AWAITING_CLIENT:
        status = JobStatus.AWAITING_CLIENT
    return replace(job, status=status, steps=tuple(steps))


def _derive_status(steps: Sequence[StepState]) -> JobStatus:
    current_step = next((step for step in steps if not step.done), None)
    if current_step is None:
        return JobStatus.COMPLETE
    return JobStatus.IN_REVIEW if current_step.needs_review else JobStatus.IN_PROGRESS


def _get_step_index(steps: Sequence[StepState], step_id: UUID) -> int:
    for index, step in enumerate(steps):
        if step.id == step_id:
            return index
    raise NotFoundError("Step", step_id)


def _check_is_reviewer(job: JobState, actor: Actor) -> None:
    if actor.uid != job.reviewer_uid:
        raise ForbiddenError("reviewer_only", f"Member {actor.uid} is not the job's reviewer")


def _check_has_reviewer(reviewer_uid: UUID | None) -> None:
    if reviewer_uid is None:
        raise InvalidInputError(
            "reviewer_required",
            "reviewerUid is required when a step needs review",
            field="reviewerUid",
        )
