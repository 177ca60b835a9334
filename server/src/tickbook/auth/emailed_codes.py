"""The short-lived codes that prove access to a mailbox: for a password reset or a new address."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.codes import generate_code, hash_code
from tickbook.auth.context import SecurityContext
from tickbook.auth.models import EmailChange, PasswordReset
from tickbook.emails.outbox import enqueue_email
from tickbook.members.models import Member

CODE_LIFETIME = timedelta(minutes=30)


async def send_code(
    security: SecurityContext,
    member: Member,
    model: type[PasswordReset | EmailChange],
    *,
    recipient: str,
    subject: str,
    template_name: str,
    **columns: object,
) -> None:
    """Email a new code, and store its hash with `columns` as the member's one row of `model`."""
    code = generate_code()
    columns |= {
        "code_hash": hash_code(security.settings, code),
        "expires_at": security.now + CODE_LIFETIME,
    }
    await security.session.execute(
        insert(model)
        .values(member_uid=member.uid, **columns)
        .on_conflict_do_update(index_elements=[model.member_uid], set_=columns)
    )
    enqueue_email(
        security.session,
        firm_id=member.firm_id,
        recipient=recipient,
        subject=subject,
        template_name=template_name,
        variables={
            "display_name": member.display_name,
            "code": code,
            "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
        },
        now=security.now,
        lifetime=CODE_LIFETIME,
    )


async def revoke_codes(session: AsyncSession, member_uid: UUID) -> None:
    await session.execute(delete(PasswordReset).where(PasswordReset.member_uid == member_uid))
    await session.execute(delete(EmailChange).where(EmailChange.member_uid == member_uid))
