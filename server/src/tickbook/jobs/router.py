from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import IDEMPOTENT, AdminContext, MemberContext, StaffContext
from tickbook.core.pagination import PageQuery
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.jobs import (
    activity,
    creation,
    deletion,
    editing,
    extensions,
    listing,
    notes,
    queries,
    steps,
)
from tickbook.jobs.activity_schemas import ActivityRead
from tickbook.jobs.schemas import (
    ChangeRequestCreate,
    ClientJobPage,
    ClientJobRead,
    ExtensionCreate,
    JobCreate,
    JobListQuery,
    JobPage,
    JobRead,
    JobUpdate,
    NoteCreate,
    NoteRead,
    NoteResult,
    StepEditBatch,
    StepUpdate,
)
from tickbook.members.models import Role

router = create_router("jobs")


@router.get("/jobs")
async def list_jobs(
    context: MemberContext, query: Annotated[JobListQuery, Query()]
) -> JobPage | ClientJobPage:
    """List jobs by due date. A client member gets their own jobs in the reduced schema."""
    return await listing.list_jobs(context, query)


@router.post("/jobs", status_code=201, dependencies=IDEMPOTENT)
async def create_job(context: StaffContext, body: JobCreate) -> JobRead:
    return await creation.create_job(context, body)


@router.get("/jobs/{job_id}")
async def get_job(context: MemberContext, job_id: UUID) -> JobRead | ClientJobRead:
    if context.caller.role is Role.CLIENT:
        return await queries.read_client_job(context, job_id)
    return await queries.read_job(context, job_id)


@router.patch("/jobs/{job_id}", dependencies=IDEMPOTENT)
async def update_job(context: StaffContext, job_id: UUID, body: JobUpdate) -> JobRead:
    return await editing.update_job(context, job_id, body)


@router.delete("/jobs/{job_id}", status_code=204, dependencies=IDEMPOTENT)
async def delete_job(context: AdminContext, job_id: UUID) -> None:
    await deletion.delete_job(context, job_id)


@router.patch("/jobs/{job_id}/steps/{step_id}", dependencies=IDEMPOTENT)
async def update_step(
    context: StaffContext, job_id: UUID, step_id: UUID, body: StepUpdate
) -> JobRead:
    return await steps.update_step(context, job_id, step_id, body)


@router.post("/jobs/{job_id}/step-edits", dependencies=IDEMPOTENT)
async def edit_steps(context: StaffContext, job_id: UUID, body: StepEditBatch) -> JobRead:
    return await steps.edit_steps(context, job_id, body)


@router.post("/jobs/{job_id}/change-requests", dependencies=IDEMPOTENT)
async def request_changes(
    context: StaffContext, job_id: UUID, body: ChangeRequestCreate
) -> JobRead:
    return await steps.request_changes(context, job_id, body)


@router.post("/jobs/{job_id}/extension", dependencies=IDEMPOTENT)
async def file_extension(context: StaffContext, job_id: UUID, body: ExtensionCreate) -> JobRead:
    return await extensions.file_extension(context, job_id, body)


@router.delete("/jobs/{job_id}/extension", dependencies=IDEMPOTENT)
async def remove_extension(context: StaffContext, job_id: UUID) -> JobRead:
    """Restore the original due date."""
    return await extensions.remove_extension(context, job_id)


@router.get("/jobs/{job_id}/notes")
async def list_notes(
    context: StaffContext, job_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[NoteRead]:
    """List the job's notes, newest first."""
    return await notes.list_notes(context, job_id, query)


@router.post("/jobs/{job_id}/notes", status_code=201, dependencies=IDEMPOTENT)
async def create_note(context: StaffContext, job_id: UUID, body: NoteCreate) -> NoteResult:
    return await notes.create_note(context, job_id, body)


@router.delete("/jobs/{job_id}/notes/{note_id}", dependencies=IDEMPOTENT)
async def delete_note(context: StaffContext, job_id: UUID, note_id: UUID) -> JobRead:
    return await notes.delete_note(context, job_id, note_id)


@router.get("/jobs/{job_id}/activity")
async def list_activity(
    context: StaffContext, job_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ActivityRead]:
    """List the job's changes, newest first."""
    return await activity.list_activity(context, job_id, query)
