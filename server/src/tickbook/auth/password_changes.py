"""Changing a password while signed in, and resetting one by emailed code."""

from sqlalchemy import select

from tickbook.auth import rate_limits
from tickbook.auth.codes import hash_code
from tickbook.auth.context import SecurityContext
from tickbook.auth.emailed_codes import revoke_codes, send_code
from tickbook.auth.models import PasswordReset
from tickbook.auth.passwords import hash_password
from tickbook.auth.rate_limits import commit_attempt, count_attempt, refund_attempt
from tickbook.auth.schemas import PasswordChange, PasswordResetCompletion
from tickbook.auth.service import confirm_password
from tickbook.auth.sessions import Caller, revoke_sessions
from tickbook.core.errors import InvalidInputError
from tickbook.members.models import Member


async def change_password(security: SecurityContext, caller: Caller, body: PasswordChange) -> None:
    session = security.session
    # End the transaction of the authentication, so that no connection is held during the hash.
    await session.rollback()
    password_hash = await hash_password(body.new_password)
    member = await confirm_password(security, caller, body.current_password, "currentPassword")
    member.password_hash = password_hash
    await revoke_codes(session, member.uid)
    await revoke_sessions(session, member, kept_session_id=caller.session_id)


async def send_reset_code(security: SecurityContext, email: str) -> None:
    """Email a code if `email` belongs to an active member. The result is the same if not."""
    session = security.session
    await count_attempt(
        security,
        [
            rate_limits.RESET_EMAIL_BY_EMAIL.create_bucket(email),
            rate_limits.RESET_BY_IP.create_bucket(security.ip_address),
        ],
    )
    member = await session.scalar(select(Member).where(Member.email == email, Member.active))
    if member is not None:
        await send_code(
            security,
            member,
            PasswordReset,
            recipient=email,
            subject="Your Tickbook password reset code",
            template_name="password_reset",
        )


async def reset_password(security: SecurityContext, body: PasswordResetCompletion) -> None:
    """Set the password without starting a session, so that two-step sign-in still applies."""
    session = security.session
    buckets = [
        rate_limits.RESET_CODE_BY_EMAIL.create_bucket(body.email),
        rate_limits.RESET_BY_IP.create_bucket(security.ip_address),
    ]
    await commit_attempt(security, buckets)
    password_hash = await hash_password(body.password)
    # Before the code is locked, in the order of send_reset_code. A wrong code rolls it back.
    await refund_attempt(security, buckets)
    result = await session.execute(
        select(Member, PasswordReset)
        .join(PasswordReset)
        .where(
            Member.email == body.email,
            Member.active,
            PasswordReset.code_hash == hash_code(security.settings, body.code),
            PasswordReset.expires_at > security.now,
        )
        .with_for_update(key_share=True)
    )
    row = result.first()
    if row is None:
        raise InvalidInputError(
            "invalid_reset_code", "code is unknown, expired or used", field="code"
        )
    member, _ = row
    member.password_hash = password_hash
    await revoke_codes(session, member.uid)
    await revoke_sessions(session, member)
