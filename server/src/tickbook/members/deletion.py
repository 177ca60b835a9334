"""A member's deletion of their own account."""

from sqlalchemy import delete

from tickbook.auth.context import SecurityContext
from tickbook.auth.emailed_codes import revoke_codes
from tickbook.auth.service import confirm_password
from tickbook.auth.sessions import Caller, revoke_sessions
from tickbook.core.idempotency import IS_TEAM_WRITE, IdempotencyRecord
from tickbook.invites.models import Invite
from tickbook.members.erasure import delete_unsent_emails, erase_responses_by_text
from tickbook.members.service import require_active_admin
from tickbook.two_step.credentials import delete_credential

_DELETED_DISPLAY_NAME = "Former member"


async def delete_account(security: SecurityContext, caller: Caller, password: str) -> None:
    """Erase the sign-in and personal details. The row stays, for the firm's records."""
    session = security.session
    member = await confirm_password(security, caller, password)
    email = str(member.email)
    member.active = False
    member.display_name = _DELETED_DISPLAY_NAME
    member.email = None
    member.password_hash = None
    await require_active_admin(session, member.firm_id)
    await delete_credential(session, member)
    await revoke_sessions(session, member)
    await revoke_codes(session, member.uid)
    for statement in (
        delete(IdempotencyRecord).where(IdempotencyRecord.member_uid == member.uid),
        delete(Invite).where(Invite.firm_id == member.firm_id, Invite.email == email),
    ):
        await session.execute(statement)
    await delete_unsent_emails(session, member.firm_id, [email])
    texts = [f'"{email}"', str(member.uid)]
    await erase_responses_by_text(session, member.firm_id, texts, IS_TEAM_WRITE)
