"""A page of the job list with its total, in one statement."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import NonNegativeInt, TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, func, null, select, tuple_

from tickbook.auth.context import Context
from tickbook.core.errors import InvalidInputError
from tickbook.core.pagination import decode_cursor, split_page
from tickbook.jobs.filters import build_job_conditions
from tickbook.jobs.models import Job
from tickbook.jobs.queries import (
    JOB_ORDER,
    SELECT_CLIENT_JOB_READS,
    SELECT_JOB_READS,
    build_visibility_condition,
)
from tickbook.jobs.schemas import ClientJobPage, JobListQuery, JobPage
from tickbook.members.models import Role

# The sort key and the first page's total, which later pages repeat instead of counting again.
_CURSOR_ADAPTER = TypeAdapter(tuple[date, UUID, NonNegativeInt])

# Filtering on any other field would reveal what `ClientJobRead` leaves out.
_CLIENT_QUERY_FIELDS = frozenset(
    {"search", "status", "open", "client_id", "due_from", "due_to", "overdue", "cursor", "limit"}
)


async def list_jobs(context: Context, query: JobListQuery) -> JobPage | ClientJobPage:
    if context.caller.role is Role.CLIENT:
        _check_client_filters(query)
        return ClientJobPage(**await _read_page(context, query, SELECT_CLIENT_JOB_READS))
    return JobPage(**await _read_page(context, query, SELECT_JOB_READS))


def _check_client_filters(query: JobListQuery) -> None:
    for name, value in query:
        if value and name not in _CLIENT_QUERY_FIELDS:
            alias = JobListQuery.model_fields[name].alias
            raise InvalidInputError("staff_filter", f"{alias} is a filter for staff", field=alias)


def _build_total_count(
    query: JobListQuery, conditions: Sequence[ColumnElement[bool]]
) -> ColumnElement[int]:
    if query.search:
        # A search compares every job, so one pass finds the page and counts.
        return func.count().over()
    return select(func.count()).where(*conditions).correlate(None).scalar_subquery()


async def _fetch_rows(
    context: Context,
    statement: Select[*tuple[Any, ...]],
    conditions: Sequence[ColumnElement[bool]],
    total_count: ColumnElement[Any],
    limit: int,
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Pick the ids first, so that jobs which do not match are read from an index alone."""
    page = (
        select(Job.id, total_count.label("total_count"))
        .where(*conditions)
        .order_by(*JOB_ORDER)
        .limit(limit)
        .subquery()
    )
    statement = statement.add_columns(page.c.total_count).where(Job.id == page.c.id)
    result = await context.session.execute(statement.order_by(*JOB_ORDER), {"today": context.today})
    return result.all()


async def _read_page(
    context: Context, query: JobListQuery, statement: Select[*tuple[Any, ...]]
) -> dict[str, Any]:
    conditions = [
        build_visibility_condition(context.caller),
        *build_job_conditions(query, context.caller.firm_id, context.today),
    ]
    if query.cursor:
        due_date, job_id, total_count = decode_cursor(query.cursor, _CURSOR_ADAPTER)
        conditions.append(tuple_(*JOB_ORDER) > (due_date, job_id))
        rows = await _fetch_rows(context, statement, conditions, null(), query.limit + 1)
    else:
        count = _build_total_count(query, conditions)
        rows = await _fetch_rows(context, statement, conditions, count, query.limit + 1)
        total_count = rows[0].total_count if rows else 0
    page, next_cursor = split_page(
        rows, query.limit, lambda row: (row.due_date, row.id, total_count)
    )
    items = [row._asdict() for row in page]
    return {"items": items, "next_cursor": next_cursor, "total_count": total_count}
