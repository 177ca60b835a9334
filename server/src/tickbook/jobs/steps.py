"""Writes to a job's steps. Each locks the job, applies a rule and saves the result."""

from uuid import UUID

from tickbook.auth.context import Context
from tickbook.jobs import rules, step_edits
from tickbook.jobs.queries import lock_job
from tickbook.jobs.saving import save_job
from tickbook.jobs.schemas import ChangeRequestCreate, JobRead, StepEditBatch, StepUpdate
from tickbook.jobs.state import apply_job_state, get_job_state
from tickbook.jobs.validation import get_actor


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
    state = step_edits.edit_steps(get_job_state(job), get_actor(context), body.edits)
    # An existing step that is removed and added again in one batch has moved too.
    moved_step_ids = {edit.step_id for edit in body.edits if edit.type in ("move", "add")}
    return await save_job(context, job, apply_job_state(context, job, state, moved_step_ids))
