from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tickbook.auth.context import Context
from tickbook.members.models import Member, Role
from tickbook.threads.models import ThreadParticipant

_INSERT_PARTICIPANTS = insert(ThreadParticipant).on_conflict_do_nothing()


async def read_active_staff_names(context: Context) -> dict[UUID, str]:
    rows = await context.session.execute(
        select(Member.uid, Member.display_name).where(
            Member.firm_id == context.caller.firm_id,
            Member.role.in_([Role.ADMIN, Role.STAFF]),
            Member.active,
        )
    )
    return dict(rows.all())


async def add_participants(context: Context, thread_id: UUID, uids: Collection[UUID]) -> None:
    connection = await context.session.connection()
    await connection.execute(
        _INSERT_PARTICIPANTS, [{"thread_id": thread_id, "uid": uid} for uid in uids]
    )
