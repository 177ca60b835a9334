"""Time logged on jobs. A write locks the entry's job, whose `loggedMinutes` it changes."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, select, tuple_

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from tickbook.core.pagination import PageQuery, decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.jobs.activity_schemas import TimeActivity
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition, check_job_visible, lock_job
from tickbook.jobs.saving import save_job
from tickbook.jobs.schemas import JobRead
from tickbook.time_entries.models import TimeEntry
from tickbook.time_entries.schemas import (
    OwnTimeEntryQuery,
    TimeEntryCreate,
    TimeEntryRead,
    TimeEntryResult,
    TimeEntryUpdate,
)

_SORT_KEY_ADAPTER = TypeAdapter(tuple[date, datetime, UUID])
_SORT_COLUMNS = (TimeEntry.date, TimeEntry.created_at, TimeEntry.id)


def select_visible_time_entries(caller: Caller) -> Select[TimeEntry]:
    return select(TimeEntry).join(Job).where(build_visibility_condition(caller))


async def list_job_time_entries(
    context: Context, job_id: UUID, query: PageQuery
) -> Page[TimeEntryRead]:
    await check_job_visible(context, job_id)
    return await _list_time_entries(context, query, TimeEntry.job_id == job_id)


async def list_own_time_entries(context: Context, query: OwnTimeEntryQuery) -> Page[TimeEntryRead]:
    return await _list_time_entries(
        context,
        query,
        TimeEntry.uid == context.caller.uid,
        TimeEntry.date.between(query.date_from, query.date_to),
    )


async def create_time_entry(
    context: Context, job_id: UUID, body: TimeEntryCreate
) -> TimeEntryResult:
    job = await lock_job(context, job_id)
    entry = TimeEntry(
        id=body.id or uuid4(),
        job_id=job.id,
        uid=context.caller.uid,
        date=body.date or context.today,
        minutes=body.minutes,
        note=body.note,
        created_at=context.now,
    )
    _check_date(entry.date, context.today)
    context.session.add(entry)
    job.logged_minutes += entry.minutes
    return _build_result(
        entry, await save_job(context, job, [_describe_entry("timeLogged", entry)])
    )


async def update_time_entry(
    context: Context, entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntryResult:
    job, entry = await _lock_editable_entry(context, entry_id)
    changes = {
        name: value for name, value in body.get_changes().items() if value != getattr(entry, name)
    }
    if "date" in changes:
        _check_date(body.date, context.today)
    previous_date, previous_minutes = entry.date, entry.minutes
    for name, value in changes.items():
        setattr(entry, name, value)
    job.logged_minutes += entry.minutes - previous_minutes
    activity = _describe_entry("timeEdited", entry)
    activity.previous_date, activity.previous_minutes = previous_date, previous_minutes
    return _build_result(entry, await save_job(context, job, [activity] if changes else []))


async def delete_time_entry(context: Context, entry_id: UUID) -> JobRead:
    job, entry = await _lock_editable_entry(context, entry_id)
    await context.session.delete(entry)
    job.logged_minutes -= entry.minutes
    return await save_job(context, job, [_describe_entry("timeDeleted", entry)])


async def _list_time_entries(
    context: Context, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[TimeEntryRead]:
    statement = (
        select_visible_time_entries(context.caller)
        .with_only_columns(
            TimeEntry.__table__, Job.title.label("job_title"), Client.name.label("client_name")
        )
        .outerjoin(Client, Client.id == Job.client_id)
        .where(*conditions)
        .order_by(*(column.desc() for column in _SORT_COLUMNS))
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(
            tuple_(*_SORT_COLUMNS) < decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        )
    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(
        rows, query.limit, lambda row: (row.date, row.created_at, row.id)
    )
    items = [TimeEntryRead.model_validate(row._asdict()) for row in page_rows]
    return Page(items=items, next_cursor=next_cursor)


async def _lock_editable_entry(context: Context, entry_id: UUID) -> tuple[Job, TimeEntry]:
    statement = select_visible_time_entries(context.caller).where(TimeEntry.id == entry_id)
    job_id = await context.session.scalar(statement.with_only_columns(TimeEntry.job_id))
    if job_id is None:
        raise NotFoundError("Time entry", entry_id)
    job = await lock_job(context, job_id)
    # Read under the lock: the write that held it may have changed or deleted the entry.
    entry = await context.session.get(TimeEntry, entry_id)
    if entry is None:
        raise NotFoundError("Time entry", entry_id)
    if entry.uid != context.caller.uid and not context.is_admin:
        message = f"Only its author or an admin can change time entry {entry_id}"
        raise ForbiddenError("not_entry_author", message)
    return job, entry


def _check_date(entry_date: date, today: date) -> None:
    if entry_date > today:
        message = f"date {entry_date} is after today, {today}"
        raise InvalidInputError("future_date", message, field="date")


def _describe_entry(
    activity_type: Literal["timeLogged", "timeEdited", "timeDeleted"], entry: TimeEntry
) -> TimeActivity:
    return TimeActivity(type=activity_type, uid=entry.uid, date=entry.date, minutes=entry.minutes)


def _build_result(entry: TimeEntry, job: JobRead) -> TimeEntryResult:
    return TimeEntryResult(
        id=entry.id,
        job_id=entry.job_id,
        uid=entry.uid,
        date=entry.date,
        minutes=entry.minutes,
        note=entry.note,
        created_at=entry.created_at,
        job_title=job.title,
        client_name=job.client_name,
        job=job,
    )
