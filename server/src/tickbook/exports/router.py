from typing import Annotated, Any

from fastapi import Query, Response

from tickbook.auth.context import AdminContext
from tickbook.core.routing import create_router
from tickbook.exports import service
from tickbook.exports.schemas import TimeExportQuery
from tickbook.jobs.schemas import JobFilters

router = create_router("exports")

# A response class with this media type would also declare the JSON errors as CSV.
_CSV_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
}


def _create_download(content: bytes, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, headers=headers, media_type="text/csv")


@router.get("/exports/clients", **_CSV_ROUTE_OPTIONS)
async def export_clients(context: AdminContext) -> Response:
    """Every client, archived ones included, in columns that `POST /clients/import` reads."""
    return _create_download(await service.export_clients(context), "clients.csv")


@router.get("/exports/jobs", **_CSV_ROUTE_OPTIONS)
async def export_jobs(context: AdminContext, filters: Annotated[JobFilters, Query()]) -> Response:
    return _create_download(await service.export_jobs(context, filters), "jobs.csv")


@router.get("/exports/time-entries", **_CSV_ROUTE_OPTIONS)
async def export_time_entries(
    context: AdminContext, query: Annotated[TimeExportQuery, Query()]
) -> Response:
    return _create_download(await service.export_time_entries(context, query), "time.csv")
