"""A page of the job list with its total, in one statement."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import NonNegativeInt, TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, any_, case, func, select, tuple_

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

KeySelect = Select[date, UUID]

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


def _build_total_count(keys: KeySelect, limit: int) -> ColumnElement[int]:
    """Build the first page's total. PostgreSQL counts `keys` only if they exceed `limit`."""
    row_count = func.count().over()
    key_count = keys.with_only_columns(func.count(), maintain_column_froms=True)
    return case((row_count > limit, key_count.scalar_subquery()), else_=row_count)


async def _fetch_rows(
    context: Context, statement: Select[*tuple[Any, ...]], keys: KeySelect, limit: int
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Pick the ids first, so that jobs which do not match are read from an index alone."""
    due_date, job_id = keys.selected_columns
    ids = keys.with_only_columns(job_id).order_by(due_date, job_id).limit(limit)
    statement = statement.where(Job.id == any_(func.array(ids.scalar_subquery())))
    result = await context.session.execute(statement.order_by(*JOB_ORDER), {"today": context.today})
    return result.all()


async def _read_page(
    context: Context, query: JobListQuery, statement: Select[*tuple[Any, ...]]
) -> dict[str, Any]:
    conditions = build_job_conditions(query, context.caller.firm_id, context.today)
    is_visible = build_visibility_condition(context.caller)
    keys = select(*JOB_ORDER).where(is_visible, *conditions).correlate(None)
    if query.cursor:
        due_date, job_id, total_count = decode_cursor(query.cursor, _CURSOR_ADAPTER)
        keys = keys.where(tuple_(*JOB_ORDER) > (due_date, job_id))
        rows = await _fetch_rows(context, statement, keys, query.limit + 1)
    else:
        if query.search and query.open:
            # Open jobs are few enough to hold, so the page and the total share one comparison.
            keys = select(keys.cte().prefix_with("MATERIALIZED"))
        count = _build_total_count(keys, query.limit).label("total_count")
        rows = await _fetch_rows(context, statement.add_columns(count), keys, query.limit + 1)
        total_count = rows[0].total_count if rows else 0
    page, next_cursor = split_page(
        rows, query.limit, lambda row: (row.due_date, row.id, total_count)
    )
    items = [row._asdict() for row in page]
    return {"items": items, "next_cursor": next_cursor, "total_count": total_count}
