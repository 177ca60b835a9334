from uuid import UUID

from tickbook.auth.context import (
    AccountContext,
    AdminContext,
    MemberContext,
    RequestSecurity,
)
from tickbook.auth.schemas import AccountRead, PasswordConfirmation
from tickbook.auth.service import read_account
from tickbook.core.routing import create_router
from tickbook.events.directory import DIRECTORY_WRITE
from tickbook.members.schemas import MemberRead
from tickbook.two_step import service
from tickbook.two_step.schemas import RecoveryCodes, TwoStepActivation, TwoStepSetup, TwoStepStatus

router = create_router("two_step")


@router.get("/two-step")
async def get_two_step_status(context: MemberContext) -> TwoStepStatus:
    return await service.read_status(context)


@router.post("/two-step/setup")
async def start_two_step_setup(
    context: AccountContext, security: RequestSecurity, body: PasswordConfirmation
) -> TwoStepSetup:
    return await service.start_setup(security, context.caller, body.password)


@router.post("/two-step/enable")
async def enable_two_step(
    context: AccountContext, security: RequestSecurity, body: TwoStepActivation
) -> AccountRead:
    await service.finish_setup(context, security, body.code)
    return await read_account(context.session, context.caller.uid, context.now)


@router.post("/two-step/recovery-codes")
async def regenerate_recovery_codes(
    context: MemberContext, security: RequestSecurity, body: PasswordConfirmation
) -> RecoveryCodes:
    return await service.regenerate_recovery_codes(security, context.caller, body.password)


@router.post("/two-step/disable")
async def disable_two_step(
    context: MemberContext, security: RequestSecurity, body: PasswordConfirmation
) -> AccountRead:
    await service.disable_two_step(security, context.caller, body.password)
    return await read_account(context.session, context.caller.uid, context.now)


@router.post("/members/{uid}/reset-two-step", dependencies=DIRECTORY_WRITE)
async def reset_two_step(context: AdminContext, uid: UUID) -> MemberRead:
    return MemberRead.model_validate(await service.reset_two_step(context, uid))
