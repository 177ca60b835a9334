"""Reading and locking jobs, always within what the caller may see."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import selectinload

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import NotFoundError
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job, Step
from tickbook.jobs.schemas import ClientJobRead, JobRead
from tickbook.threads.models import Thread

_CACHED_FIRM_COUNT = 256

JOB_ORDER = (Job.due_date, Job.id)


def _build_subquery(
    name: str, value: SQLColumnExpression[Any], condition: ColumnElement[bool]
) -> ColumnElement[Any]:
    return select(value).where(condition).correlate(Job).scalar_subquery().label(name)


# Subqueries in the select list run only for the rows that remain after the LIMIT.
SELECT_JOB_READS = select(
    *(column for column in Job.__table__.columns if column.name in JobRead.model_fields),
    and_(IS_OPEN, Job.due_date < bindparam("today")).label("overdue"),
    _build_subquery("client_name", Client.name, Client.id == Job.client_id),
    _build_subquery("thread_id", Thread.id, Thread.job_id == Job.id),
    _build_subquery("client_thread_id", Thread.id, Thread.client_id == Job.client_id),
    _build_subquery(
        "steps",
        func.json_agg(aggregate_order_by(literal_column(Step.__tablename__), Step.order)),
        Step.job_id == Job.id,
    ),
)
SELECT_CLIENT_JOB_READS = select(Job.id, Job.title, Job.status, Job.due_date)


def _match_owner(firm_id: UUID, client_id: UUID | None) -> ColumnElement[bool]:
    if client_id is None:
        return Job.firm_id == firm_id
    return and_(Job.firm_id == firm_id, Job.client_id == client_id)


def build_visibility_condition(caller: Caller) -> ColumnElement[bool]:
    return _match_owner(caller.firm_id, caller.client_id)


def select_visible_jobs(caller: Caller) -> Select[Job]:
    return select(Job).where(build_visibility_condition(caller))


async def check_job_visible(context: Context, job_id: UUID) -> None:
    statement = select_visible_jobs(context.caller).with_only_columns(Job.id)
    if await context.session.scalar(statement.where(Job.id == job_id)) is None:
        raise NotFoundError("Job", job_id)


def _select_locked_jobs(*conditions: ColumnElement[bool]) -> Select[Job]:
    """The steps are read by a second statement, whose snapshot follows the lock's grant."""
    return (
        select(Job)
        .where(*conditions)
        .order_by(Job.id)
        .with_for_update(key_share=True)
        .options(selectinload(Job.steps))
        .execution_options(populate_existing=True)
    )


# The statements on one job are cached, because SQLAlchemy traverses every new statement to
# compute its cache key, which takes longer than PostgreSQL takes to run these.
@lru_cache(_CACHED_FIRM_COUNT)
def _select_locked_job(firm_id: UUID, client_id: UUID | None) -> Select[Job]:
    return _select_locked_jobs(_match_owner(firm_id, client_id), Job.id == bindparam("id"))


@lru_cache(_CACHED_FIRM_COUNT)
def _select_job_read(firm_id: UUID, client_id: UUID | None) -> Select[*tuple[Any, ...]]:
    return SELECT_JOB_READS.where(_match_owner(firm_id, client_id), Job.id == bindparam("id"))


async def lock_jobs(context: Context, *conditions: ColumnElement[bool]) -> Sequence[Job]:
    """Lock the matching jobs until the transaction ends, and load them with their steps."""
    statement = _select_locked_jobs(build_visibility_condition(context.caller), *conditions)
    return (await context.session.scalars(statement)).all()


async def lock_job(context: Context, job_id: UUID) -> Job:
    statement = _select_locked_job(context.caller.firm_id, context.caller.client_id)
    job = (await context.session.scalars(statement, {"id": job_id})).one_or_none()
    if job is None:
        raise NotFoundError("Job", job_id)
    return job


async def read_jobs(
    context: Context, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[JobRead]:
    """Read the matching jobs for a staff member, by due date, in one statement."""
    statement = (
        SELECT_JOB_READS.where(build_visibility_condition(context.caller), *conditions)
        .order_by(*JOB_ORDER)
        .limit(limit)
    )
    rows = await context.session.execute(statement, {"today": context.today})
    return [JobRead.model_validate(row._asdict()) for row in rows]


async def read_job(context: Context, job_id: UUID) -> JobRead:
    statement = _select_job_read(context.caller.firm_id, context.caller.client_id)
    parameters = {"id": job_id, "today": context.today}
    row = (await context.session.execute(statement, parameters)).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    return JobRead.model_validate(row._asdict())


async def read_client_job(context: Context, job_id: UUID) -> ClientJobRead:
    statement = SELECT_CLIENT_JOB_READS.where(
        build_visibility_condition(context.caller), Job.id == job_id
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Job", job_id)
    return ClientJobRead.model_validate(row._asdict())
