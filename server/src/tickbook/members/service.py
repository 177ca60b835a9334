from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller, revoke_sessions
from tickbook.core.errors import ConflictError, NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page, SearchText
from tickbook.events.publisher import EventType, publish_event
from tickbook.firms.models import Firm
from tickbook.members.models import Member, Role
from tickbook.members.schemas import MemberQuery, MemberRead, MemberUpdate, ProfileUpdate

_SORT_KEY_ADAPTER = TypeAdapter(tuple[SearchText, UUID])


def select_visible_members(caller: Caller) -> Select[Member]:
    statement = select(Member).where(Member.firm_id == caller.firm_id)
    return statement.where(Member.uid == caller.uid) if caller.role is Role.CLIENT else statement


async def lock_member(context: Context, uid: UUID) -> Member:
    member = await context.session.scalar(
        select_visible_members(context.caller)
        .where(Member.uid == uid)
        .with_for_update(key_share=True)
    )
    if member is None:
        raise NotFoundError("Member", uid)
    return member


async def insert_member(session: AsyncSession, email_field: str | None, **values: object) -> Member:
    """Insert a member, or refuse an email address that has one, under `email_field`."""
    member = await session.scalar(
        insert(Member)
        .values(**values)
        .on_conflict_do_nothing(index_elements=[Member.email])
        .returning(Member)
    )
    if member is None:
        raise ConflictError("email_taken", "email already belongs to a member", field=email_field)
    return member


async def list_members(context: Context, query: MemberQuery) -> Page[MemberRead]:
    # Comparing with None renders IS NULL, which selects the staff and admins.
    statement = select_visible_members(context.caller).where(Member.client_id == query.client_id)
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(Member.display_name, Member.uid) > sort_key)
    result = await context.session.scalars(
        statement.order_by(Member.display_name, Member.uid).limit(query.limit + 1)
    )
    members, next_cursor = split_page(
        result.all(), query.limit, lambda member: (member.display_name, member.uid)
    )
    items = [MemberRead.model_validate(member) for member in members]
    return Page(items=items, next_cursor=next_cursor)


async def require_active_admin(session: AsyncSession, firm_id: UUID) -> None:
    """Refuse the transaction's changes if they leave the firm without an active admin.

    The lock on the firm orders concurrent checks, and the later one sees the earlier's commit.
    """
    await session.execute(select(Firm.id).where(Firm.id == firm_id).with_for_update(key_share=True))
    has_admin = await session.scalar(
        select(exists().where(Member.firm_id == firm_id, Member.role == Role.ADMIN, Member.active))
    )
    if not has_admin:
        raise ConflictError("last_admin", f"Firm {firm_id} must keep one active admin")


async def update_member(context: Context, uid: UUID, body: MemberUpdate) -> Member:
    session = context.session
    member = await lock_member(context, uid)
    changes = body.get_changes()
    if member.deleted:
        raise ConflictError("member_deleted", f"Member {uid} has deleted their account")
    if "role" in changes and member.role is Role.CLIENT:
        raise ConflictError("client_role_fixed", f"Member {uid} has role client", field="role")
    for name, value in changes.items():
        setattr(member, name, value)
    await require_active_admin(session, member.firm_id)
    if member.active:
        await publish_event(session, EventType.MEMBER_ACCESS_CHANGED, member.firm_id, [uid])
    else:
        await revoke_sessions(session, member)
    return member


async def update_profile(context: Context, body: ProfileUpdate) -> None:
    member = await lock_member(context, context.caller.uid)
    for name, value in body.get_changes().items():
        setattr(member, name, value)
