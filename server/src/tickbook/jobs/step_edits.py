"""The rules for editing one job's steps. They preserve the invariants of `rules`."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from tickbook.core.errors import ConflictError, ForbiddenError
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.people import check_has_reviewer
from tickbook.jobs.rules import (
    Actor,
    JobState,
    StepState,
    check_not_cancelled,
    get_step_index,
    reopen_steps,
    replace_steps,
)
from tickbook.jobs.schemas import (
    MAX_STEP_COUNT,
    AddStepEdit,
    MoveStepEdit,
    RemoveStepEdit,
    StepEdit,
)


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
        check_has_reviewer(job.reviewer_uid)
    if reopen_steps(steps, set()) != steps:
        raise ConflictError("step_before_approval", "An open step cannot precede an approval")
    if not actor.is_admin and actor.uid != job.reviewer_uid:
        _check_reviews_preserved(job.steps, steps)
    if job.status is JobStatus.NOT_STARTED:
        return replace(job, steps=tuple(steps))
    return replace_steps(job, steps)


def _apply_step_edit(steps: list[StepState], edit: StepEdit) -> None:
    is_present = any(step.id == edit.step_id for step in steps)
    if isinstance(edit, AddStepEdit):
        if not is_present:
            new_step = StepState(edit.step_id, edit.title, edit.needs_review)
            _insert_step(steps, new_step, edit.after_step_id)
        return
    if isinstance(edit, RemoveStepEdit) and not is_present:
        return
    index = get_step_index(steps, edit.step_id)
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
    steps.insert(0 if after_step_id is None else get_step_index(steps, after_step_id) + 1, step)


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
