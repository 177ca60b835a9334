from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import RequestSecurity, StaffContext
from tickbook.auth.schemas import SessionRead
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.events.directory import DIRECTORY_WRITE
from tickbook.invites import acceptance, service
from tickbook.invites.schemas import (
    InviteAcceptance,
    InviteCreate,
    InviteLookup,
    InvitePreview,
    InviteQuery,
    InviteRead,
)

router = create_router("invites")


@router.post("/invites", status_code=201, dependencies=DIRECTORY_WRITE)
async def create_invite(
    context: StaffContext, security: RequestSecurity, body: InviteCreate
) -> InviteRead:
    return await service.create_invite(context, security, body)


@router.get("/invites")
async def list_invites(
    context: StaffContext, query: Annotated[InviteQuery, Query()]
) -> Page[InviteRead]:
    return await service.list_invites(context, query)


@router.post("/invites/preview")
async def preview_invite(security: RequestSecurity, body: InviteLookup) -> InvitePreview:
    return await acceptance.preview_invite(security, body.code)


@router.post("/invites/accept")
async def accept_invite(security: RequestSecurity, body: InviteAcceptance) -> SessionRead:
    return await acceptance.accept_invite(security, body)


@router.post("/invites/{invite_id}/resend", dependencies=DIRECTORY_WRITE)
async def resend_invite(
    context: StaffContext, security: RequestSecurity, invite_id: UUID
) -> InviteRead:
    return await service.resend_invite(context, security, invite_id)


@router.delete("/invites/{invite_id}", status_code=204, dependencies=DIRECTORY_WRITE)
async def revoke_invite(context: StaffContext, invite_id: UUID) -> None:
    await service.revoke_invite(context, invite_id)
