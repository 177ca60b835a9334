from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import (
    AccountContext,
    AdminContext,
    MemberContext,
    RequestSecurity,
    StaffContext,
)
from tickbook.auth.schemas import AccountRead, PasswordConfirmation
from tickbook.auth.service import read_account
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.events.directory import DIRECTORY_WRITE, publish_directory_change
from tickbook.members import deletion, service
from tickbook.members.schemas import MemberQuery, MemberRead, MemberUpdate, ProfileUpdate

router = create_router("members")


@router.get("/me")
async def get_account(context: AccountContext) -> AccountRead:
    return await read_account(context.session, context.caller.uid, context.now)


@router.patch("/me", dependencies=DIRECTORY_WRITE)
async def update_profile(context: MemberContext, body: ProfileUpdate) -> AccountRead:
    await service.update_profile(context, body)
    return await read_account(context.session, context.caller.uid, context.now)


@router.post("/me/delete", status_code=204)
async def delete_account(
    context: AccountContext, security: RequestSecurity, body: PasswordConfirmation
) -> None:
    await deletion.delete_account(security, context.caller, body.password)
    await publish_directory_change(context.session, context.caller.firm_id)


@router.get("/members")
async def list_members(
    context: StaffContext, query: Annotated[MemberQuery, Query()]
) -> Page[MemberRead]:
    return await service.list_members(context, query)


@router.patch("/members/{uid}", dependencies=DIRECTORY_WRITE)
async def update_member(context: AdminContext, uid: UUID, body: MemberUpdate) -> MemberRead:
    return MemberRead.model_validate(await service.update_member(context, uid, body))
