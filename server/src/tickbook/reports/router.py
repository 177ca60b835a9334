from tickbook.auth.context import AdminContext
from tickbook.core.routing import create_router
from tickbook.reports import service
from tickbook.reports.schemas import (
    CalendarMonth,
    HoursReportRead,
    JobReportRead,
    WorkloadReportRead,
)

router = create_router("reports")


@router.get("/reports/hours")
async def read_hours_report(context: AdminContext, month: CalendarMonth) -> HoursReportRead:
    return await service.read_hours_report(context, month)


@router.get("/reports/jobs")
async def read_job_report(context: AdminContext) -> JobReportRead:
    return await service.read_job_report(context)


@router.get("/reports/workload")
async def read_workload_report(context: AdminContext) -> WorkloadReportRead:
    return await service.read_workload_report(context)
