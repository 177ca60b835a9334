"""The periodic task that creates each schedule's jobs as their lead time begins."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import takewhile
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from tickbook.clients.models import Client
from tickbook.core.clock import to_local_date
from tickbook.firms.models import Firm
from tickbook.jobs.creation import insert_jobs
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.period_jobs import build_period_job, omit_duplicates
from tickbook.schedules.periods import Period, Recurrence
from tickbook.schedules.staffing import load_active_staff

_SELECT_ACTIVE_SCHEDULES = (
    select(Schedule, Client.fiscal_year_end_month, Firm.time_zone)
    .join(Firm, Firm.id == Schedule.firm_id)
    .outerjoin(Client, Client.id == Schedule.client_id)
    .where(Schedule.state == ScheduleState.ACTIVE, Client.archived.is_not(True))
)


async def create_scheduled_jobs(session: AsyncSession, now: datetime) -> None:
    """Create the jobs that are due to be created, in every firm.

    The first pass takes no lock, so that the task does not block edits of other schedules.
    """
    rows = await session.execute(_SELECT_ACTIVE_SCHEDULES.options(defer(Schedule.steps)))
    schedule_ids = [
        schedule.id
        for schedule, end_month, time_zone in rows
        if _get_pending_periods(schedule, end_month, to_local_date(now, time_zone))
    ]
    if schedule_ids:
        await create_pending_jobs(session, schedule_ids, now)


async def create_pending_jobs(
    session: AsyncSession, schedule_ids: Sequence[UUID], now: datetime
) -> None:
    """Lock the schedules, insert their pending jobs and advance them, in one transaction.

    A schedule that is already locked is left to the lock's holder or to the next run.
    """
    statement = (
        _SELECT_ACTIVE_SCHEDULES.where(Schedule.id == any_(literal(schedule_ids, ARRAY(Uuid))))
        .with_for_update(of=Schedule, key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    pending_by_firm: defaultdict[UUID, list[tuple[Schedule, Period]]] = defaultdict(list)
    for schedule, end_month, time_zone in await session.execute(statement):
        for period in _get_pending_periods(schedule, end_month, to_local_date(now, time_zone)):
            pending_by_firm[schedule.firm_id].append((schedule, period))
            schedule.next_period_index += 1
            schedule.last_due_date = period.due_date
    for firm_id, pending in pending_by_firm.items():
        staff = await load_active_staff(session, firm_id)
        new_jobs = [
            build_period_job(
                schedule,
                period,
                staff.replace_disabled(schedule.assignee_uid, schedule.reviewer_uid),
            )
            for schedule, period in pending
        ]
        await insert_jobs(
            session, firm_id, await omit_duplicates(session, firm_id, new_jobs), None, now
        )
    await session.flush()


def _get_pending_periods(schedule: Schedule, end_month: int | None, today: date) -> list[Period]:
    latest_due_date = today + timedelta(days=schedule.lead_days)
    recurrence = Recurrence.from_schedule(schedule, end_month)
    periods = recurrence.iterate_periods(schedule.next_period_index)
    return list(takewhile(lambda period: period.due_date <= latest_due_date, periods))
