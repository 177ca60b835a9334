from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import AdminContext, StaffContext
from tickbook.clients import deletion, editing, listing, service
from tickbook.clients.schemas import (
    ClientCreate,
    ClientDeletionImpact,
    ClientPage,
    ClientQuery,
    ClientRead,
    ClientUpdate,
)
from tickbook.core.routing import create_router
from tickbook.events.directory import DIRECTORY_WRITE

router = create_router("clients")


@router.get("/clients")
async def list_clients(context: StaffContext, query: Annotated[ClientQuery, Query()]) -> ClientPage:
    return await listing.list_clients(context, query)


@router.post("/clients", status_code=201, dependencies=DIRECTORY_WRITE)
async def create_client(context: StaffContext, body: ClientCreate) -> ClientRead:
    return await service.create_client(context, body)


@router.get("/clients/{client_id}")
async def read_client(context: StaffContext, client_id: UUID) -> ClientRead:
    return await service.read_client(context, client_id)


@router.patch("/clients/{client_id}", dependencies=DIRECTORY_WRITE)
async def update_client(context: StaffContext, client_id: UUID, body: ClientUpdate) -> ClientRead:
    """Change the given fields.

    `archived: true` also pauses the client's schedules. A new `fiscalYearEndMonth` moves the open
    jobs that are due on their federal deadline.
    """
    return await editing.update_client(context, client_id, body)


@router.get("/clients/{client_id}/deletion-impact")
async def read_client_deletion_impact(
    context: AdminContext, client_id: UUID
) -> ClientDeletionImpact:
    return await deletion.read_deletion_impact(context, client_id)


@router.delete("/clients/{client_id}", status_code=204, dependencies=DIRECTORY_WRITE)
async def delete_client(context: AdminContext, client_id: UUID) -> None:
    await deletion.delete_client(context, client_id)
