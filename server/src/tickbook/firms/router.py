from tickbook.auth.context import IDEMPOTENT, AdminContext, RequestSecurity
from tickbook.auth.schemas import AccountRead, SessionRead
from tickbook.auth.service import read_account
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.firms import service, time_zones
from tickbook.firms.schemas import FirmCreate, FirmDeletion, FirmUpdate
from tickbook.firms.time_zones import TimeZoneRead

router = create_router("firms")


@router.post("/firms", status_code=201)
async def create_firm(security: RequestSecurity, body: FirmCreate) -> SessionRead:
    return await service.create_firm(security, body)


@router.patch("/firm", dependencies=IDEMPOTENT)
async def update_firm(context: AdminContext, body: FirmUpdate) -> AccountRead:
    await service.update_firm(context, body)
    return await read_account(context.session, context.caller.uid, context.now)


@router.post("/firm/delete", status_code=204)
async def delete_firm(context: AdminContext, security: RequestSecurity, body: FirmDeletion) -> None:
    await service.delete_firm(security, context.caller, body)


@router.get("/time-zones")
async def list_time_zones() -> Page[TimeZoneRead]:
    """Every time zone, in one page."""
    return Page(items=time_zones.list_time_zones(), next_cursor=None)
