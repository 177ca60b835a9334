"""Who gets a job that copies its people from a schedule or from an earlier job."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.jobs.people import People
from tickbook.members.models import Member, Role


@dataclass(frozen=True, slots=True)
class ActiveStaff:
    uids: frozenset[UUID]
    admin_uids: tuple[UUID, ...]
    """In the order in which they joined. A firm always has at least one."""

    def replace_disabled(self, assignee_uid: UUID, reviewer_uid: UUID | None) -> People:
        if assignee_uid not in self.uids:
            assignee_uid = self._choose_admin(avoided_uid=reviewer_uid)
        if reviewer_uid is not None and reviewer_uid not in self.uids:
            reviewer_uid = self._choose_admin(avoided_uid=assignee_uid)
        return People(assignee_uid, reviewer_uid)

    def _choose_admin(self, avoided_uid: UUID | None) -> UUID:
        return next((uid for uid in self.admin_uids if uid != avoided_uid), self.admin_uids[0])


async def load_active_staff(session: AsyncSession, firm_id: UUID) -> ActiveStaff:
    statement = (
        select(Member.uid, Member.role)
        .where(Member.firm_id == firm_id, Member.active, Member.role != Role.CLIENT)
        .order_by(Member.created_at, Member.uid)
    )
    rows = (await session.execute(statement)).all()
    return ActiveStaff(
        frozenset(uid for uid, _ in rows), tuple(uid for uid, role in rows if role is Role.ADMIN)
    )
