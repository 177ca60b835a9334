"""Session tokens: a JWT that names a revocable session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.models import AuthSession
from tickbook.core.errors import ForbiddenError, UnauthorizedError
from tickbook.core.settings import ApiSettings
from tickbook.events.publisher import EventType, publish_event
from tickbook.firms.models import Firm
from tickbook.members.models import Member, Role

SESSION_LIFETIME = timedelta(days=90)
_ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class Caller:
    """The signed-in member behind a request or a socket."""

    uid: UUID
    firm_id: UUID
    role: Role
    client_id: UUID | None
    display_name: str
    time_zone: str
    session_id: UUID


IS_TWO_STEP_SETUP_REQUIRED = (
    Firm.require_two_step & ~Member.two_step_enabled & (Member.role != Role.CLIENT)
)

_SELECT_CALLER = (
    select(
        Member.uid,
        Member.firm_id,
        Member.role,
        Member.client_id,
        Member.display_name,
        Firm.time_zone,
        AuthSession.id,
        IS_TWO_STEP_SETUP_REQUIRED.label("is_two_step_setup_required"),
    )
    .join_from(AuthSession, Member)
    .join(Firm)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.expires_at > bindparam("now"),
        Member.active,
    )
)


def load_signing_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), _ALGORITHM)


async def create_session_token(
    session: AsyncSession, signing_key: jwt.Key, member_uid: UUID, now: datetime
) -> str:
    auth_session = AuthSession(
        member_uid=member_uid, created_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id), "sub": str(member_uid)}
    return jwt.encode(claims, signing_key, algorithm=_ALGORITHM)


async def _check_not_deleted(session: AsyncSession, member_uid: UUID) -> None:
    """Tell a device that its member will never sign in again, so that it erases their data."""
    member = await session.get(Member, member_uid)
    if member is None or member.deleted:
        raise UnauthorizedError("account_deleted", f"Member {member_uid} is deleted")


async def authenticate_token(
    session: AsyncSession,
    signing_key: jwt.Key,
    token: str,
    now: datetime,
    *,
    enforce_two_step: bool = True,
) -> Caller:
    try:
        claims = jwt.decode(
            token, signing_key, algorithms=[_ALGORITHM], options={"require": ["sid", "sub"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("invalid_session", "The bearer token is not valid") from None
    result = await session.execute(_SELECT_CALLER, {"session_id": UUID(claims["sid"]), "now": now})
    row = result.first()
    if row is None:
        await _check_not_deleted(session, UUID(claims["sub"]))
        raise UnauthorizedError("invalid_session", "The session is revoked or expired")
    if row.is_two_step_setup_required and enforce_two_step:
        raise ForbiddenError(
            "two_step_setup_required", "The firm has requireTwoStep set; enable two-step sign-in"
        )
    return Caller(*row[:-1])


async def revoke_sessions(
    session: AsyncSession, member: Member, *, kept_session_id: UUID | None = None
) -> None:
    """Delete the sessions of `member` other than `kept_session_id`, and close their sockets."""
    await session.execute(
        delete(AuthSession).where(
            AuthSession.member_uid == member.uid, AuthSession.id.is_distinct_from(kept_session_id)
        )
    )
    await publish_event(session, EventType.MEMBER_ACCESS_CHANGED, member.firm_id, [member.uid])


async def revoke_current_session(session: AsyncSession, caller: Caller) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == caller.session_id))
    await publish_event(session, EventType.MEMBER_ACCESS_CHANGED, caller.firm_id, [caller.uid])
