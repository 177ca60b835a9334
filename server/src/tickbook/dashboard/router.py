from tickbook.auth.context import StaffContext
from tickbook.core.routing import create_router
from tickbook.dashboard import service
from tickbook.dashboard.schemas import DashboardRead, DashboardScope

router = create_router("dashboard")


@router.get("/dashboard")
async def read_dashboard(
    context: StaffContext, scope: DashboardScope = DashboardScope.FIRM
) -> DashboardRead:
    """`scope` applies to `dueSoonCount`, `overdueCount` and `dueByDay`."""
    return await service.read_dashboard(context, scope)
