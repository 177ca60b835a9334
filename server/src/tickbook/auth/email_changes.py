"""Changing the sign-in address: the current password, then a code sent to the new address."""

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from tickbook.auth import rate_limits
from tickbook.auth.codes import hash_code
from tickbook.auth.context import Context, SecurityContext
from tickbook.auth.emailed_codes import revoke_codes, send_code
from tickbook.auth.models import EmailChange
from tickbook.auth.rate_limits import commit_attempt, count_attempt, refund_attempt
from tickbook.auth.schemas import EmailChangeRequest
from tickbook.auth.service import confirm_password
from tickbook.auth.sessions import Caller
from tickbook.core.errors import ConflictError, InvalidInputError
from tickbook.emails.outbox import enqueue_email
from tickbook.events.directory import publish_directory_change
from tickbook.invites.models import Invite
from tickbook.members.erasure import delete_unsent_emails
from tickbook.members.models import Member
from tickbook.members.service import lock_member


async def send_email_code(
    security: SecurityContext, caller: Caller, body: EmailChangeRequest
) -> None:
    """Email a code to `body.email`. The result is the same if that address has an account."""
    member = await confirm_password(security, caller, body.current_password, "currentPassword")
    if body.email == member.email:
        raise InvalidInputError("same_email", "email is the caller's current one", field="email")
    await count_attempt(security, [rate_limits.ADDRESS_EMAIL_BY_MEMBER.create_bucket(member.uid)])
    await send_code(
        security,
        member,
        EmailChange,
        recipient=body.email,
        subject="Confirm your new email address",
        template_name="email_change",
        email=body.email,
    )


async def change_email(context: Context, security: SecurityContext, code: str) -> None:
    session = context.session
    buckets = [rate_limits.ADDRESS_CODE_BY_MEMBER.create_bucket(context.caller.uid)]
    await commit_attempt(security, buckets)
    member = await lock_member(context, context.caller.uid)
    email = await session.scalar(
        select(EmailChange.email).where(
            EmailChange.member_uid == member.uid,
            EmailChange.code_hash == hash_code(security.settings, code),
            EmailChange.expires_at > context.now,
        )
    )
    if email is None:
        raise InvalidInputError(
            "invalid_email_code", "code is unknown, expired or used", field="code"
        )
    previous_email, member.email = str(member.email), email
    try:
        await session.flush()
    except IntegrityError:
        raise ConflictError("email_taken", "The new email already belongs to a member") from None
    await refund_attempt(security, buckets)
    await revoke_codes(session, member.uid)
    await _retire_address(context, member, previous_email)
    await publish_directory_change(session, member.firm_id)


async def _retire_address(context: Context, member: Member, email: str) -> None:
    """Send `email` a last notice, which omits the new address: a mistyped one is a stranger's."""
    session = context.session
    await delete_unsent_emails(session, member.firm_id, [email])
    await session.execute(
        delete(Invite).where(Invite.firm_id == member.firm_id, Invite.email == email)
    )
    enqueue_email(
        session,
        firm_id=member.firm_id,
        recipient=email,
        subject="Your Tickbook email address was changed",
        template_name="email_changed",
        variables={},
        now=context.now,
    )
