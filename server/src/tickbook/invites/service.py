"""Sending, listing and revoking invites."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, delete, select, tuple_

from tickbook.auth import rate_limits
from tickbook.auth.codes import generate_code, hash_code
from tickbook.auth.context import Context, SecurityContext
from tickbook.auth.rate_limits import count_attempt
from tickbook.auth.sessions import Caller
from tickbook.clients.service import get_client
from tickbook.clients.validation import check_not_archived
from tickbook.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import EmailAddress, Page
from tickbook.emails.outbox import enqueue_email
from tickbook.firms.models import Firm
from tickbook.invites.models import Invite
from tickbook.invites.schemas import InviteCreate, InviteQuery, InviteRead
from tickbook.members.models import Member, Role
from tickbook.members.service import select_visible_members

INVITE_LIFETIME = timedelta(days=14)

_SORT_KEY_ADAPTER = TypeAdapter(tuple[EmailAddress, UUID])


def select_visible_invites(caller: Caller) -> Select[Invite]:
    """Select unused invites: all of the firm's for an admin, and portal invites for staff."""
    statement = select(Invite).where(Invite.firm_id == caller.firm_id, Invite.used_at.is_(None))
    return statement if caller.role is Role.ADMIN else statement.where(Invite.role == Role.CLIENT)


def _build_invite_read(invite: Invite, now: datetime) -> InviteRead:
    return InviteRead(
        id=invite.id,
        firm_id=invite.firm_id,
        email=invite.email,
        role=invite.role,
        client_id=invite.client_id,
        expires_at=invite.expires_at,
        used_at=invite.used_at,
        expired=invite.expires_at <= now,
    )


async def _lock_invite(context: Context, invite_id: UUID) -> Invite:
    invite = await context.session.scalar(
        select_visible_invites(context.caller).where(Invite.id == invite_id).with_for_update()
    )
    if invite is None:
        raise NotFoundError("Invite", invite_id)
    return invite


async def _check_invitee(context: Context, invite: Invite) -> None:
    """Check within the caller's firm only, so as not to reveal an account at another firm."""
    if invite.client_id is not None:
        check_not_archived(await get_client(context, invite.client_id))
    members = select_visible_members(context.caller).where(Member.email == invite.email)
    if await context.session.scalar(members) is not None:
        raise ConflictError(
            "already_member", "email belongs to a member of the firm", field="email"
        )


async def _send_new_code(context: Context, security: SecurityContext, invite: Invite) -> InviteRead:
    session, caller = context.session, context.caller
    await _check_invitee(context, invite)
    await count_attempt(security, [rate_limits.INVITE_EMAIL_BY_MEMBER.create_bucket(caller.uid)])
    firm = await session.get_one(Firm, caller.firm_id)
    code = generate_code()
    invite.code_hash = hash_code(security.settings, code)
    invite.expires_at = context.now + INVITE_LIFETIME
    session.add(invite)
    enqueue_email(
        session,
        firm_id=firm.id,
        recipient=invite.email,
        subject=f"{firm.name} has invited you to Tickbook",
        template_name="invite",
        variables={
            "firm_name": firm.name,
            "inviter_name": caller.display_name,
            "is_client": invite.role is Role.CLIENT,
            "code": code,
            "link": f"{security.settings.invite_link_base}{code}",
            "lifetime_days": INVITE_LIFETIME.days,
        },
        now=context.now,
        lifetime=INVITE_LIFETIME,
    )
    await session.flush()
    return _build_invite_read(invite, context.now)


async def create_invite(
    context: Context, security: SecurityContext, body: InviteCreate
) -> InviteRead:
    """Invite `body.email`, replacing the firm's earlier invite to that address."""
    if body.role is not Role.CLIENT and not context.is_admin:
        raise ForbiddenError("admin_required", f"Inviting role {body.role} requires role admin")
    if (body.role is Role.CLIENT) != (body.client_id is not None):
        raise InvalidInputError(
            "client_id_mismatch",
            "clientId is required for role client, and not allowed for other roles",
            field="clientId",
        )
    earlier_invite_ids = (
        select_visible_invites(context.caller)
        .where(Invite.email == body.email)
        .with_only_columns(Invite.id)
    )
    await context.session.execute(delete(Invite).where(Invite.id.in_(earlier_invite_ids)))
    invite = Invite(firm_id=context.caller.firm_id, **body.model_dump())
    return await _send_new_code(context, security, invite)


async def resend_invite(context: Context, security: SecurityContext, invite_id: UUID) -> InviteRead:
    return await _send_new_code(context, security, await _lock_invite(context, invite_id))


async def revoke_invite(context: Context, invite_id: UUID) -> None:
    await context.session.delete(await _lock_invite(context, invite_id))


async def list_invites(context: Context, query: InviteQuery) -> Page[InviteRead]:
    # Comparing with None renders IS NULL, which selects the invites for staff and admins.
    statement = select_visible_invites(context.caller).where(Invite.client_id == query.client_id)
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(Invite.email, Invite.id) > sort_key)
    result = await context.session.scalars(
        statement.order_by(Invite.email, Invite.id).limit(query.limit + 1)
    )
    invites, next_cursor = split_page(
        result.all(), query.limit, lambda invite: (invite.email, invite.id)
    )
    items = [_build_invite_read(invite, context.now) for invite in invites]
    return Page(items=items, next_cursor=next_cursor)
