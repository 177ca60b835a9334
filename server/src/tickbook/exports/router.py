from typing import Annotated

from fastapi import Query, Response

from tickbook.auth.context import AdminContext
from tickbook.core.routing import create_router
from tickbook.exports import service
from tickbook.exports.schemas import TimeExportQuery
from tickbook.jobs.schemas import JobFilters

router = create_router("exports")


class CsvResponse(Response):
    media_type = "text/csv"


def _create_download(content: bytes, file_name: str) -> CsvResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return CsvResponse(content, headers=headers)


@router.get("/exports/clients", response_class=CsvResponse)
async def export_clients(context: AdminContext) -> CsvResponse:
    """Every client, archived ones included, in columns that `POST /clients/import` reads."""
    return _create_download(await service.export_clients(context), "clients.csv")


@router.get("/exports/jobs", response_class=CsvResponse)
async def export_jobs(
    context: AdminContext, filters: Annotated[JobFilters, Query()]
) -> CsvResponse:
    return _create_download(await service.export_jobs(context, filters), "jobs.csv")


@router.get("/exports/time-entries", response_class=CsvResponse)
async def export_time_entries(
    context: AdminContext, query: Annotated[TimeExportQuery, Query()]
) -> CsvResponse:
    return _create_download(await service.export_time_entries(context, query), "time.csv")
