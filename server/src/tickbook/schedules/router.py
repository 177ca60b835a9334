from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import StaffContext
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.events.directory import DIRECTORY_WRITE
from tickbook.schedules import creation, editing, queries
from tickbook.schedules.schemas import (
    ScheduleCreate,
    ScheduleCreationResult,
    SchedulePreview,
    SchedulePreviewRequest,
    ScheduleQuery,
    ScheduleRead,
    ScheduleUpdate,
)

router = create_router("schedules")


@router.post("/schedules/preview")
async def preview_schedule(_context: StaffContext, body: SchedulePreviewRequest) -> SchedulePreview:
    return creation.preview_schedule(body)


@router.post("/schedules", status_code=201, dependencies=DIRECTORY_WRITE)
async def create_schedule(context: StaffContext, body: ScheduleCreate) -> ScheduleCreationResult:
    return await creation.create_schedule(context, body)


@router.get("/schedules")
async def list_schedules(
    context: StaffContext, query: Annotated[ScheduleQuery, Query()]
) -> Page[ScheduleRead]:
    """List the schedules that are active or paused, oldest first."""
    return await queries.list_schedules(context, query)


@router.get("/schedules/{schedule_id}")
async def get_schedule(context: StaffContext, schedule_id: UUID) -> ScheduleRead:
    schedule, client = await queries.get_schedule(context, schedule_id)
    return await queries.read_schedule(context, schedule, client)


@router.patch("/schedules/{schedule_id}", dependencies=DIRECTORY_WRITE)
async def update_schedule(
    context: StaffContext, schedule_id: UUID, body: ScheduleUpdate
) -> ScheduleRead:
    return await editing.update_schedule(context, schedule_id, body)
