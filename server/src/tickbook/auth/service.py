"""Sign-in, and the checks of a signed-in member's password."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth import rate_limits
from tickbook.auth.context import SecurityContext
from tickbook.auth.passwords import verify_password
from tickbook.auth.rate_limits import commit_attempt, count_attempt, refund_attempt
from tickbook.auth.schemas import AccountRead, LoginRequest, SessionRead
from tickbook.auth.sessions import Caller, create_session_token
from tickbook.core.errors import InvalidInputError, UnauthorizedError
from tickbook.firms.models import Firm
from tickbook.firms.schemas import build_firm_read
from tickbook.members.models import Member
from tickbook.members.schemas import ProfileRead
from tickbook.two_step.credentials import redeem_two_step_code


async def read_account(session: AsyncSession, member_uid: UUID, now: datetime) -> AccountRead:
    result = await session.execute(select(Member, Firm).join(Firm).where(Member.uid == member_uid))
    row = result.first()
    if row is None:
        raise UnauthorizedError("account_deleted", f"Member {member_uid} is deleted")
    member, firm = row
    return AccountRead(member=ProfileRead.model_validate(member), firm=build_firm_read(firm, now))


async def start_session(security: SecurityContext, member: Member) -> SessionRead:
    session, now = security.session, security.now
    token = await create_session_token(session, security.signing_key, member.uid, now)
    account = await read_account(session, member.uid, now)
    return SessionRead(token=token, member=account.member, firm=account.firm)


async def _lock_member_with_password(
    session: AsyncSession, password: str, password_hash: str | None, member_uid: UUID | None
) -> Member | None:
    """Verify `password`, then lock the member if still active and with that `password_hash`."""
    if not await verify_password(password, password_hash):
        return None
    return await session.scalar(
        select(Member)
        .where(Member.uid == member_uid, Member.password_hash == password_hash, Member.active)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def _check_two_step_code(security: SecurityContext, member: Member, code: str | None) -> None:
    if code is None:
        await security.session.commit()
        raise UnauthorizedError("two_step_code_required", "twoStepCode is required")
    buckets = [rate_limits.TWO_STEP_BY_MEMBER.create_bucket(member.uid)]
    await count_attempt(security, buckets)
    if not await redeem_two_step_code(security, member, code):
        await security.session.commit()
        raise UnauthorizedError(
            "invalid_two_step_code", "twoStepCode is wrong or already used", field="twoStepCode"
        )
    await refund_attempt(security, buckets)


async def log_in(security: SecurityContext, body: LoginRequest) -> SessionRead:
    result = await security.session.execute(
        select(Member.password_hash, Member.uid).where(Member.email == body.email, Member.active)
    )
    password_hash, member_uid = result.first() or (None, None)
    # With the hash in the keys, a password reset lifts a lockout of the address.
    buckets = [
        rate_limits.LOGIN_BY_EMAIL_AND_IP.create_bucket(
            body.email, password_hash, security.ip_address
        ),
        rate_limits.LOGIN_BY_EMAIL.create_bucket(body.email, password_hash),
        rate_limits.LOGIN_BY_IP.create_bucket(security.ip_address),
    ]
    await commit_attempt(security, buckets)
    member = await _lock_member_with_password(
        security.session, body.password, password_hash, member_uid
    )
    if member is None:
        raise UnauthorizedError("invalid_credentials", "email and password match no active member")
    await refund_attempt(security, buckets)
    if member.two_step_enabled:
        await _check_two_step_code(security, member, body.two_step_code)
    return await start_session(security, member)


async def confirm_password(
    security: SecurityContext, caller: Caller, password: str, field: str = "password"
) -> Member:
    """Return the caller's locked row if `password` is theirs. It commits, so call it first."""
    password_hash = await security.session.scalar(
        select(Member.password_hash).where(Member.uid == caller.uid)
    )
    buckets = [rate_limits.PASSWORD_CHECK_BY_MEMBER.create_bucket(caller.uid)]
    await commit_attempt(security, buckets)
    member = await _lock_member_with_password(security.session, password, password_hash, caller.uid)
    if member is None:
        raise InvalidInputError("wrong_password", f"{field} is wrong", field=field)
    await refund_attempt(security, buckets)
    return member
