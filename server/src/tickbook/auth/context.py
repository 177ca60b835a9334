"""The dependencies through which a route gets its transaction, its caller and the time."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.sessions import Caller, authenticate_token
from tickbook.core.clock import to_local_date
from tickbook.core.errors import ForbiddenError, NotFoundError, UnauthorizedError
from tickbook.core.idempotency import IdempotentWrite
from tickbook.core.settings import ApiSettings
from tickbook.members.models import Role

_bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True, slots=True)
class Context:
    """What a service function needs to act for one member in one transaction."""

    session: AsyncSession
    caller: Caller
    now: datetime

    @property
    def today(self) -> date:
        """The current date in the firm's time zone."""
        return to_local_date(self.now, self.caller.time_zone)

    @property
    def is_admin(self) -> bool:
        return self.caller.role is Role.ADMIN


@dataclass(frozen=True, slots=True)
class SecurityContext:
    """What a service function needs to check or issue credentials. It names no caller."""

    session: AsyncSession
    now: datetime
    settings: ApiSettings
    signing_key: jwt.Key
    ip_address: str


async def get_security_context(request: Request) -> SecurityContext:
    state = request.app.state
    ip_address = request.client.host if request.client else ""
    return SecurityContext(
        request.state.session, state.clock(), state.settings, state.signing_key, ip_address
    )


RequestSecurity = Annotated[SecurityContext, Depends(get_security_context)]

_BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)]


async def _authenticate_request(
    request: Request, credentials: HTTPAuthorizationCredentials | None, *, enforce_two_step: bool
) -> Context:
    if credentials is None:
        raise UnauthorizedError("invalid_session", "The Authorization header is missing")
    session: AsyncSession = request.state.session
    now: datetime = request.app.state.clock()
    signing_key = request.app.state.signing_key
    caller = await authenticate_token(
        session, signing_key, credentials.credentials, now, enforce_two_step=enforce_two_step
    )
    return Context(session, caller, now)


async def get_member_context(request: Request, credentials: _BearerCredentials) -> Context:
    return await _authenticate_request(request, credentials, enforce_two_step=True)


MemberContext = Annotated[Context, Depends(get_member_context)]


async def get_account_context(request: Request, credentials: _BearerCredentials) -> Context:
    return await _authenticate_request(request, credentials, enforce_two_step=False)


AccountContext = Annotated[Context, Depends(get_account_context)]
"""Also admits a member who has yet to set up the two-step sign-in that the firm requires."""


async def get_staff_context(request: Request, context: MemberContext) -> Context:
    if context.caller.role is Role.CLIENT:
        raise NotFoundError("Route", request.url.path)
    return context


StaffContext = Annotated[Context, Depends(get_staff_context)]


async def get_admin_context(context: StaffContext) -> Context:
    if not context.is_admin:
        raise ForbiddenError("admin_required", "This operation requires role admin")
    return context


AdminContext = Annotated[Context, Depends(get_admin_context)]


async def register_idempotency_key(
    request: Request,
    context: MemberContext,
    key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> None:
    if key is not None:
        operation = f"{request.method} {request.url.path}"
        request.state.idempotent_write = IdempotentWrite(
            context.caller.uid, key, operation, context.now
        )


IDEMPOTENT = [Depends(register_idempotency_key)]
"""`dependencies` of a write route. Its response is stored, so it must hold no secret."""
