from tickbook.auth.context import IDEMPOTENT, StaffContext
from tickbook.bulk import creation, roll_forward, update
from tickbook.bulk.schemas import (
    BulkCreateResult,
    BulkJobCreate,
    BulkJobUpdate,
    BulkUpdateResult,
    RollForwardRequest,
)
from tickbook.core.routing import create_router

router = create_router("bulk")


@router.post("/jobs/bulk", status_code=201, dependencies=IDEMPOTENT)
async def create_jobs_in_bulk(context: StaffContext, body: BulkJobCreate) -> BulkCreateResult:
    return await creation.create_jobs(context, body)


@router.post("/jobs/bulk/roll-forward", status_code=201, dependencies=IDEMPOTENT)
async def roll_returns_forward(context: StaffContext, body: RollForwardRequest) -> BulkCreateResult:
    return await roll_forward.roll_returns_forward(context, body)


@router.post("/jobs/bulk/update", dependencies=IDEMPOTENT)
async def update_jobs_in_bulk(context: StaffContext, body: BulkJobUpdate) -> BulkUpdateResult:
    return await update.update_jobs(context, body)
