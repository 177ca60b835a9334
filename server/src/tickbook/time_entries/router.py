from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import IDEMPOTENT, StaffContext
from tickbook.core.pagination import PageQuery
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.jobs.schemas import JobRead
from tickbook.time_entries import service
from tickbook.time_entries.schemas import (
    OwnTimeEntryQuery,
    TimeEntryCreate,
    TimeEntryRead,
    TimeEntryResult,
    TimeEntryUpdate,
)

router = create_router("time_entries")


@router.get("/jobs/{job_id}/time-entries")
async def list_job_time_entries(
    context: StaffContext, job_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[TimeEntryRead]:
    """List a job's time entries, latest date first."""
    return await service.list_job_time_entries(context, job_id, query)


@router.post("/jobs/{job_id}/time-entries", status_code=201, dependencies=IDEMPOTENT)
async def create_time_entry(
    context: StaffContext, job_id: UUID, body: TimeEntryCreate
) -> TimeEntryResult:
    return await service.create_time_entry(context, job_id, body)


@router.get("/time-entries")
async def list_own_time_entries(
    context: StaffContext, query: Annotated[OwnTimeEntryQuery, Query()]
) -> Page[TimeEntryRead]:
    """List the caller's time entries in a date range, latest date first."""
    return await service.list_own_time_entries(context, query)


@router.patch("/time-entries/{entry_id}", dependencies=IDEMPOTENT)
async def update_time_entry(
    context: StaffContext, entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntryResult:
    return await service.update_time_entry(context, entry_id, body)


@router.delete("/time-entries/{entry_id}", dependencies=IDEMPOTENT)
async def delete_time_entry(context: StaffContext, entry_id: UUID) -> JobRead:
    return await service.delete_time_entry(context, entry_id)
