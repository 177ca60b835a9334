from sqlalchemy import delete, select

from tickbook.auth import rate_limits
from tickbook.auth.context import Context, SecurityContext
from tickbook.auth.passwords import hash_password
from tickbook.auth.rate_limits import commit_attempt, refund_attempt
from tickbook.auth.schemas import SessionRead
from tickbook.auth.service import confirm_password, start_session
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import ConflictError, InvalidInputError
from tickbook.events.publisher import EventType, publish_event
from tickbook.firms.models import Firm
from tickbook.firms.schemas import FirmCreate, FirmDeletion, FirmUpdate
from tickbook.members.models import Member, Role
from tickbook.members.service import insert_member, lock_member
from tickbook.models import metadata
from tickbook.templates.starter import create_starter_templates


async def create_firm(security: SecurityContext, body: FirmCreate) -> SessionRead:
    session = security.session
    buckets = [rate_limits.FIRM_CREATION_BY_IP.create_bucket(security.ip_address)]
    await commit_attempt(security, buckets)
    password_hash = await hash_password(body.owner.password)
    firm = Firm(name=body.name, time_zone=body.time_zone, created_at=security.now)
    session.add(firm)
    await session.flush()
    owner = await insert_member(
        session,
        "owner.email",
        firm_id=firm.id,
        role=Role.ADMIN,
        display_name=body.owner.display_name,
        email=body.owner.email,
        password_hash=password_hash,
        created_at=security.now,
    )
    await create_starter_templates(session, firm.id)
    await refund_attempt(security, buckets)
    return await start_session(security, owner)


async def update_firm(context: Context, body: FirmUpdate) -> None:
    session = context.session
    admin = await lock_member(context, context.caller.uid)
    if body.require_two_step and not admin.two_step_enabled:
        raise ConflictError(
            "own_two_step_required", "requireTwoStep needs twoStepEnabled on the caller"
        )
    firm = await session.get_one(Firm, admin.firm_id)
    for name, value in body.get_changes().items():
        setattr(firm, name, value)
    await publish_event(session, EventType.FIRM_UPDATED, firm.id, [firm.id])
    if body.require_two_step:
        staff_uids = await session.scalars(
            select(Member.uid).where(Member.firm_id == firm.id, Member.role != Role.CLIENT)
        )
        await publish_event(session, EventType.MEMBER_ACCESS_CHANGED, firm.id, staff_uids.all())


def _normalize_name(name: str) -> str:
    """Ignore case, spacing, and the curly apostrophe that a phone's keyboard substitutes."""
    return " ".join(name.casefold().replace("\u2019", "'").split())


async def delete_firm(security: SecurityContext, caller: Caller, body: FirmDeletion) -> None:
    session = security.session
    await confirm_password(security, caller, body.password)
    firm = await session.get_one(Firm, caller.firm_id, with_for_update=True)
    if _normalize_name(body.name) != _normalize_name(firm.name):
        raise InvalidInputError("wrong_firm_name", "name is not the firm's name", field="name")
    members = (await session.scalars(select(Member).where(Member.firm_id == firm.id))).all()
    admin_uids = {member.uid for member in members if member.role is Role.ADMIN and member.active}
    if admin_uids - {caller.uid}:
        raise ConflictError("not_last_admin", f"Firm {firm.id} has another active admin")
    # References to members and clients do not cascade, so those two tables go last, with the firm.
    for table in reversed(metadata.sorted_tables):
        if "firm_id" in table.columns and table not in (Member.__table__, Client.__table__):
            await session.execute(delete(table).where(table.columns.firm_id == firm.id))
    await session.execute(delete(Firm).where(Firm.id == firm.id))
    member_uids = [member.uid for member in members]
    await publish_event(session, EventType.MEMBER_ACCESS_CHANGED, caller.firm_id, member_uids)
