from tickbook.auth import password_changes, service
from tickbook.auth.context import AccountContext, MemberContext, RequestSecurity
from tickbook.auth.schemas import (
    LoginRequest,
    PasswordChange,
    PasswordResetCompletion,
    PasswordResetRequest,
    SessionRead,
)
from tickbook.auth.sessions import revoke_current_session
from tickbook.core.routing import create_router

router = create_router("auth")


@router.post("/auth/login")
async def log_in(security: RequestSecurity, body: LoginRequest) -> SessionRead:
    return await service.log_in(security, body)


@router.post("/auth/logout", status_code=204)
async def log_out(context: AccountContext) -> None:
    await revoke_current_session(context.session, context.caller)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    context: MemberContext, security: RequestSecurity, body: PasswordChange
) -> None:
    await password_changes.change_password(security, context.caller, body)


@router.post("/auth/forgot-password", status_code=204)
async def send_reset_code(security: RequestSecurity, body: PasswordResetRequest) -> None:
    await password_changes.send_reset_code(security, body.email)


@router.post("/auth/reset-password", status_code=204)
async def reset_password(security: RequestSecurity, body: PasswordResetCompletion) -> None:
    await password_changes.reset_password(security, body)
