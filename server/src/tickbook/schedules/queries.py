from datetime import date, datetime
from itertools import islice
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, select, tuple_

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import NotFoundError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.schedules.models import Schedule, ScheduleState
from tickbook.schedules.periods import Period, Recurrence, format_title
from tickbook.schedules.schemas import PeriodRead, ScheduleQuery, ScheduleRead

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
    items = [build_schedule_read(schedule, client, context.today) for schedule, client in page]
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


def build_period_read(period: Period, name: str) -> PeriodRead:
    return PeriodRead(
        title=format_title(period, name), tax_year=period.tax_year, due_date=period.due_date
    )


def build_schedule_read(schedule: Schedule, client: Client | None, today: date) -> ScheduleRead:
    start_index = get_next_period_index(schedule, client, today)
    periods = build_recurrence(schedule, client).iterate_periods(start_index)
    period_count = 0 if schedule.state is ScheduleState.ENDED else _NEXT_PERIOD_COUNT
    derived_fields = {
        "client_name": client.name if client else None,
        "next_periods": [
            build_period_read(period, schedule.name) for period in islice(periods, period_count)
        ],
    }
    stored_names = ScheduleRead.model_fields.keys() - derived_fields.keys()
    stored_fields = {name: getattr(schedule, name) for name in stored_names}
    return ScheduleRead.model_validate(stored_fields | derived_fields)
