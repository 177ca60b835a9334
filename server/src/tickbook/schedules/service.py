from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.schedules.models import Schedule, ScheduleState


async def stop_client_schedules(session: AsyncSession, client_id: UUID) -> None:
    """Pause the schedules of an archived client. Restoring the client does not resume them."""
    await session.execute(
        update(Schedule)
        .where(Schedule.client_id == client_id, Schedule.state == ScheduleState.ACTIVE)
        .values(state=ScheduleState.PAUSED)
    )
