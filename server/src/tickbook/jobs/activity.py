"""The append-only record of a job's changes."""

from collections.abc import Iterable
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.core.pagination import PageQuery, decode_cursor, split_page
from tickbook.core.row_insert import insert_rows
from tickbook.core.schemas import Page
from tickbook.jobs.activity_schemas import ActivityDetails, ActivityRead
from tickbook.jobs.models import JobActivity
from tickbook.jobs.queries import check_job_visible
from tickbook.members.models import Member

_SORT_KEY_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**63)]])


async def insert_activity(
    session: AsyncSession,
    entries: Iterable[tuple[UUID, ActivityDetails]],
    actor_uid: UUID | None,
    now: datetime,
) -> None:
    """Record `(job_id, details)` pairs, for any number of jobs, in one statement."""
    rows = [
        {"job_id": job_id, "actor_uid": actor_uid, "details": details, "created_at": now}
        for job_id, details in entries
    ]
    await insert_rows(session, JobActivity, rows)


async def list_activity(context: Context, job_id: UUID, query: PageQuery) -> Page[ActivityRead]:
    await check_job_visible(context, job_id)
    statement = (
        select(JobActivity.__table__, Member.display_name.label("actor_name"))
        .outerjoin(Member, Member.uid == JobActivity.actor_uid)
        .where(JobActivity.job_id == job_id)
        .order_by(JobActivity.sequence_number.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        (sequence_number,) = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(JobActivity.sequence_number < sequence_number)
    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: (row.sequence_number,))
    items = [ActivityRead.model_validate(row) for row in page_rows]
    return Page(items=items, next_cursor=next_cursor)
