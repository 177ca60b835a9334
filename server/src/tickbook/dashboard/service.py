"""The Dashboard's counts and lists. Counts use the filters of the job lists that they open."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select

from tickbook.auth.context import Context
from tickbook.dashboard.schemas import DashboardRead, DashboardScope, DueDayRead
from tickbook.jobs.filters import IS_OPEN, build_job_conditions
from tickbook.jobs.models import Job, Step
from tickbook.jobs.queries import build_visibility_condition, read_jobs
from tickbook.jobs.schemas import JobFilters

DUE_SOON_PERIOD = timedelta(days=7)
_TASK_LIMIT = 50
_REVIEW_LIMIT = 5

_current_step_needs_review = (
    select(Step.needs_review)
    .where(Step.job_id == Job.id, Step.done_at.is_(None))
    .order_by(Step.order)
    .limit(1)
    .correlate(Job)
    .scalar_subquery()
)
_current_step_owner = case((_current_step_needs_review, Job.reviewer_uid), else_=Job.assignee_uid)


def build_due_soon_filters(today: date, assignee_uid: UUID | None = None) -> JobFilters:
    return JobFilters(
        open=True, due_from=today, due_to=today + DUE_SOON_PERIOD, assignee_uid=assignee_uid
    )


def build_filter_condition(context: Context, filters: JobFilters) -> ColumnElement[bool]:
    return and_(*build_job_conditions(filters, context.caller.firm_id, context.today))


async def read_dashboard(context: Context, scope: DashboardScope) -> DashboardRead:
    uid, today = context.caller.uid, context.today
    assignee_uid = uid if scope is DashboardScope.MINE else None
    is_mine = build_filter_condition(context, JobFilters(open=True, assignee_uid=uid))
    is_overdue = build_filter_condition(
        context, JobFilters(overdue=True, assignee_uid=assignee_uid)
    )
    is_my_task = and_(IS_OPEN, Job.due_date == today, _current_step_owner == uid)
    is_my_review = build_filter_condition(context, JobFilters(waiting_for_reviewer_uid=uid))

    is_visible = build_visibility_condition(context.caller)
    count_subqueries = [
        select(func.count()).where(is_visible, condition).scalar_subquery()
        for condition in (is_mine, is_overdue, is_my_task, is_my_review)
    ]
    # MIN reads one index entry, where the planner answers EXISTS by scanning every firm's jobs.
    first_due_date = select(func.min(Job.due_date)).where(is_visible).scalar_subquery()
    result = await context.session.execute(select(first_due_date.is_not(None), *count_subqueries))
    has_jobs, open_count, overdue_count, task_count, review_count = result.one()
    due_by_day = await _count_due_by_day(context, assignee_uid)
    return DashboardRead(
        today=today,
        has_jobs=has_jobs,
        open_count=open_count,
        due_soon_count=sum(day.count for day in due_by_day),
        overdue_count=overdue_count,
        due_by_day=due_by_day,
        tasks_due_today=await read_jobs(context, is_my_task, limit=_TASK_LIMIT),
        task_count=task_count,
        waiting_for_review=await read_jobs(context, is_my_review, limit=_REVIEW_LIMIT),
        waiting_for_review_count=review_count,
    )


async def _count_due_by_day(context: Context, assignee_uid: UUID | None) -> list[DueDayRead]:
    today = context.today
    is_due_soon = build_filter_condition(context, build_due_soon_filters(today, assignee_uid))
    statement = (
        select(Job.due_date, func.count())
        .where(build_visibility_condition(context.caller), is_due_soon)
        .group_by(Job.due_date)
    )
    count_by_date = dict((await context.session.execute(statement)).all())
    dates = [today + timedelta(days=offset) for offset in range(DUE_SOON_PERIOD.days + 1)]
    return [DueDayRead(date=day, count=count_by_date.get(day, 0)) for day in dates]
