from collections.abc import Sequence
from datetime import date, datetime
from itertools import chain, islice
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, select, tuple_

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.jobs.creation import NewJob
from tickbook.jobs.people import People
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.period_jobs import build_period_job, omit_duplicates
from tickbook.schedules.periods import Recurrence
from tickbook.schedules.schemas import NextPeriodRead, ScheduleQuery, ScheduleRead

_NEXT_PERIOD_COUNT = 3
_SORT_KEY_ADAPTER = TypeAdapter(tuple[datetime, UUID])


def select_visible_schedules(caller: Caller) -> Select[Schedule, Client]:
    """Select each schedule with its client, which is None for the firm's own work."""
    return (
        select(Schedule, Client)
        .outerjoin(Client, Client.id == Schedule.client_id)
        .where(Schedule.firm_id == caller.firm_id)
    )


async def get_schedule(
    context: Context, schedule_id: UUID, *, for_update: bool = False
) -> tuple[Schedule, Client | None]:
    statement = select_visible_schedules(context.caller).where(Schedule.id == schedule_id)
    if for_update:
        statement = statement.with_for_update(of=Schedule, key_share=True)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Schedule", schedule_id)
    return row[0], row[1]


async def list_schedules(context: Context, query: ScheduleQuery) -> Page[ScheduleRead]:
    sort_key = (Schedule.created_at, Schedule.id)
    statement = (
        select_visible_schedules(context.caller)
        .where(Schedule.state != ScheduleState.ENDED)
        .order_by(*sort_key)
        .limit(query.limit + 1)
    )
    equalities = [
        (Schedule.client_id, query.client_id),
        (Schedule.assignee_uid, query.assignee_uid),
        (Schedule.reviewer_uid, query.reviewer_uid),
    ]
    statement = statement.where(*(column == value for column, value in equalities if value))
    if query.cursor is not None:
        cursor = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_key) > cursor)
    rows = (await context.session.execute(statement)).all()
    page, next_cursor = split_page(rows, query.limit, lambda row: (row[0].created_at, row[0].id))
    items = await _read_schedules(context, [(schedule, client) for schedule, client in page])
    return Page(items=items, next_cursor=next_cursor)


def build_recurrence(schedule: Schedule, client: Client | None) -> Recurrence:
    return Recurrence.from_schedule(schedule, client.fiscal_year_end_month if client else None)


def get_next_period_index(schedule: Schedule, client: Client | None, today: date) -> int:
    """Return the next period to get a job. A paused schedule skips those due before `today`."""
    index = schedule.next_period_index
    if schedule.state is ScheduleState.PAUSED:
        recurrence = build_recurrence(schedule, client)
        while recurrence.get_period(index).due_date < today:
            index += 1
    return index


async def read_schedule(
    context: Context, schedule: Schedule, client: Client | None
) -> ScheduleRead:
    [schedule_read] = await _read_schedules(context, [(schedule, client)])
    return schedule_read


async def _read_schedules(
    context: Context, rows: Sequence[tuple[Schedule, Client | None]]
) -> list[ScheduleRead]:
    next_jobs = [_build_next_jobs(schedule, client, context.today) for schedule, client in rows]
    missing_jobs = await omit_duplicates(
        context.session, context.caller.firm_id, list(chain.from_iterable(next_jobs))
    )
    missing_periods = {(job.schedule_id, job.period) for job in missing_jobs}
    return [
        _build_schedule_read(
            schedule,
            client,
            [
                NextPeriodRead(
                    title=job.title,
                    tax_year=job.tax_year,
                    due_date=job.due_date,
                    has_job=(job.schedule_id, job.period) not in missing_periods,
                )
                for job in jobs
            ],
        )
        for (schedule, client), jobs in zip(rows, next_jobs, strict=True)
    ]


def _build_next_jobs(schedule: Schedule, client: Client | None, today: date) -> list[NewJob]:
    if schedule.state is ScheduleState.ENDED:
        return []
    start_index = get_next_period_index(schedule, client, today)
    periods = build_recurrence(schedule, client).iterate_periods(start_index)
    people = People(schedule.assignee_uid, schedule.reviewer_uid)
    return [
        build_period_job(schedule, period, people) for period in islice(periods, _NEXT_PERIOD_COUNT)
    ]


def _build_schedule_read(
    schedule: Schedule, client: Client | None, next_periods: list[NextPeriodRead]
) -> ScheduleRead:
    derived_fields = {"client_name": client.name if client else None, "next_periods": next_periods}
    stored_names = ScheduleRead.model_fields.keys() - derived_fields.keys()
    stored_fields = {name: getattr(schedule, name) for name in stored_names}
    return ScheduleRead.model_validate(stored_fields | derived_fields)
