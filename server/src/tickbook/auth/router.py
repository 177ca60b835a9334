from tickbook.auth import email_changes, password_changes, service
from tickbook.auth.context import AccountContext, MemberContext, RequestSecurity
from tickbook.auth.schemas import (
    AccountRead,
    EmailChangeCompletion,
    EmailChangeRequest,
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


@router.post("/auth/email-code", status_code=204)
async def send_email_code(
    context: MemberContext, security: RequestSecurity, body: EmailChangeRequest
) -> None:
    """Send the code for `POST /auth/change-email` to the new address."""
    await email_changes.send_email_code(security, context.caller, body)


@router.post("/auth/change-email")
async def change_email(
    context: MemberContext, security: RequestSecurity, body: EmailChangeCompletion
) -> AccountRead:
    await email_changes.change_email(context, security, body.code)
    return await service.read_account(context.session, context.caller.uid, context.now)
