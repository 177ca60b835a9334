"""The admin's reports. Job counts use the filters of the lists that they open."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, func, or_, select

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.dashboard.service import build_due_soon_filters, build_filter_condition
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.jobs.queries import build_visibility_condition
from tickbook.jobs.schemas import JobFilters
from tickbook.members.models import Member
from tickbook.reports.schemas import (
    AssigneeCountRead,
    HoursReportRead,
    JobReportRead,
    MemberHoursRead,
    MemberWorkloadRead,
    StatusCountRead,
    WorkloadReportRead,
)
from tickbook.time_entries.models import TimeEntry

_MINUTES_PER_TENTH_HOUR = 6


def round_to_hours(minutes: int) -> float:
    """Round half up to 0.1 hour. Integer arithmetic, because `round` rounds half to even."""
    return (minutes + _MINUTES_PER_TENTH_HOUR // 2) // _MINUTES_PER_TENTH_HOUR / 10


async def read_hours_report(context: Context, month: str) -> HoursReportRead:
    """Report every active staff member, and each disabled one who logged time in `month`."""
    first_date = date.fromisoformat(f"{month}-01")
    minutes = (
        select(func.coalesce(func.sum(TimeEntry.minutes), 0))
        .where(
            TimeEntry.uid == Member.uid,
            TimeEntry.date >= first_date,
            TimeEntry.date < first_date + relativedelta(months=1),
        )
        .scalar_subquery()
        .label("minutes")
    )
    statement = (
        _select_staff(context.caller)
        .add_columns(minutes)
        .order_by(minutes.desc(), Member.display_name)
    )
    items = [
        MemberHoursRead(**row._asdict(), hours=round_to_hours(row.minutes))
        for row in await context.session.execute(statement)
        if row.active or row.minutes > 0
    ]
    total_minutes = sum(item.minutes for item in items)
    return HoursReportRead(items=items, total_hours=round_to_hours(total_minutes))


async def read_job_report(context: Context) -> JobReportRead:
    is_visible = build_visibility_condition(context.caller)
    status_rows = await context.session.execute(
        select(Job.status, func.count()).where(is_visible).group_by(Job.status)
    )
    count_by_status = dict(status_rows.all())
    overdue_rows = await context.session.execute(
        select(Member.uid, Member.display_name, func.count().label("count"))
        .join_from(Job, Member, Member.uid == Job.assignee_uid)
        .where(is_visible, build_filter_condition(context, JobFilters(overdue=True)))
        .group_by(Member.uid)
        .order_by(func.count().desc(), Member.display_name)
    )
    return JobReportRead(
        by_status=[
            StatusCountRead(status=status, count=count_by_status.get(status, 0))
            for status in JobStatus
        ],
        overdue_by_assignee=[AssigneeCountRead(**row._asdict()) for row in overdue_rows],
    )


async def read_workload_report(context: Context) -> WorkloadReportRead:
    """Report every active staff member, and each disabled one who still has open work."""
    is_visible = build_visibility_condition(context.caller)
    is_due_soon = build_filter_condition(context, build_due_soon_filters(context.today))
    is_overdue = build_filter_condition(context, JobFilters(overdue=True))
    remaining_minutes = func.greatest(Job.budget_minutes - Job.logged_minutes, 0)
    assigned = (
        select(
            Job.assignee_uid,
            func.count().label("open_count"),
            func.count().filter(is_due_soon).label("due_soon_count"),
            func.count().filter(is_overdue).label("overdue_count"),
            func.sum(remaining_minutes).label("remaining_budget_minutes"),
        )
        .where(is_visible, IS_OPEN)
        .group_by(Job.assignee_uid)
        .subquery()
    )
    reviews = (
        select(Job.reviewer_uid, func.count().label("waiting_for_review_count"))
        .where(is_visible, IS_OPEN, Job.status == JobStatus.IN_REVIEW)
        .group_by(Job.reviewer_uid)
        .subquery()
    )
    total_columns = (
        assigned.c.open_count,
        assigned.c.due_soon_count,
        assigned.c.overdue_count,
        assigned.c.remaining_budget_minutes,
        reviews.c.waiting_for_review_count,
    )
    statement = (
        _select_staff(context.caller)
        .add_columns(*(func.coalesce(column, 0).label(column.name) for column in total_columns))
        .outerjoin(assigned, assigned.c.assignee_uid == Member.uid)
        .outerjoin(reviews, reviews.c.reviewer_uid == Member.uid)
        .where(or_(Member.active, assigned.c.open_count > 0, reviews.c.reviewer_uid.is_not(None)))
        .order_by(assigned.c.open_count.desc().nulls_last(), Member.display_name)
    )
    rows = await context.session.execute(statement)
    return WorkloadReportRead(items=[MemberWorkloadRead(**row._asdict()) for row in rows])


def _select_staff(caller: Caller) -> Select[UUID, str, bool]:
    return select(Member.uid, Member.display_name, Member.active).where(
        Member.firm_id == caller.firm_id, Member.client_id.is_(None)
    )
