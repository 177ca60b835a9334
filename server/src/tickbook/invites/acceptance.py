"""What the holder of an invite code can do."""

from sqlalchemy import select

from tickbook.auth import rate_limits
from tickbook.auth.codes import hash_code
from tickbook.auth.context import SecurityContext
from tickbook.auth.passwords import hash_password
from tickbook.auth.rate_limits import commit_attempt, refund_attempt
from tickbook.auth.schemas import SessionRead
from tickbook.auth.service import start_session
from tickbook.core.errors import GoneError
from tickbook.events.directory import publish_directory_change
from tickbook.firms.models import Firm
from tickbook.invites.models import Invite, build_pending_condition
from tickbook.invites.schemas import InviteAcceptance, InvitePreview
from tickbook.members.service import insert_member


async def _lock_valid_invite(security: SecurityContext, code: str) -> Invite:
    invite = await security.session.scalar(
        select(Invite)
        .where(
            Invite.code_hash == hash_code(security.settings, code),
            build_pending_condition(security.now),
        )
        .with_for_update()
    )
    if invite is None:
        raise GoneError("invalid_invite", "code is unknown, expired, revoked or used", field="code")
    return invite


async def preview_invite(security: SecurityContext, code: str) -> InvitePreview:
    buckets = [rate_limits.INVITE_CODE_BY_IP.create_bucket(security.ip_address)]
    await commit_attempt(security, buckets)
    invite = await _lock_valid_invite(security, code)
    await refund_attempt(security, buckets)
    firm = await security.session.get_one(Firm, invite.firm_id)
    return InvitePreview(firm_name=firm.name, email=invite.email, role=invite.role)


async def accept_invite(security: SecurityContext, body: InviteAcceptance) -> SessionRead:
    # Check the code first and release the connection, so that a wrong code costs no hash.
    await preview_invite(security, body.code)
    await security.session.commit()
    password_hash = await hash_password(body.password)
    invite = await _lock_valid_invite(security, body.code)
    invite.used_at = security.now
    member = await insert_member(
        security.session,
        None,
        firm_id=invite.firm_id,
        role=invite.role,
        client_id=invite.client_id,
        display_name=body.display_name or invite.email.partition("@")[0],
        email=invite.email,
        password_hash=password_hash,
        created_at=security.now,
    )
    await publish_directory_change(security.session, invite.firm_id)
    return await start_session(security, member)
