"""Creating a tax year's returns from those of the year before."""

import re
from collections import defaultdict
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from tickbook.auth.context import Context
from tickbook.bulk.insertion import insert_missing_jobs
from tickbook.bulk.limits import MAX_MATCH_COUNT, check_match_count
from tickbook.bulk.schemas import BulkCreateResult, RollForwardRequest, SkippedClient
from tickbook.clients.models import Client
from tickbook.core.errors import ApiError
from tickbook.deadlines.calculation import calculate_deadline
from tickbook.jobs.creation import NewJob
from tickbook.jobs.enums import RETURN_JOB_TYPES, JobStatus
from tickbook.jobs.models import Job, Step
from tickbook.jobs.people import People, check_people
from tickbook.jobs.queries import select_visible_jobs
from tickbook.jobs.validation import check_tax_year, get_actor
from tickbook.schedules.staffing import load_active_staff
from tickbook.templates.models import StepDefinition


async def roll_returns_forward(context: Context, body: RollForwardRequest) -> BulkCreateResult:
    check_tax_year(body.tax_year, context.today)
    # Of a client's two returns the older comes first, so an amendment is not the one copied.
    statement = (
        select_visible_jobs(context.caller)
        .add_columns(Client)
        .join(Client, Client.id == Job.client_id)
        .where(
            Job.tax_year == body.tax_year - 1,
            Job.job_type.in_([body.job_type] if body.job_type else RETURN_JOB_TYPES),
            Job.status != JobStatus.CANCELLED,
        )
        .order_by(Client.name_key, Job.created_at, Job.id)
        .limit(MAX_MATCH_COUNT + 1)
    )
    rows = (await context.session.execute(statement)).all()
    check_match_count(len(rows))
    steps_by_job = await _load_steps(context, [source.id for source, _ in rows])
    staff = await load_active_staff(context.session, context.caller.firm_id)
    candidates, refused = [], []
    for source, client in rows:
        steps = steps_by_job[source.id]
        people = staff.replace_disabled(source.assignee_uid, source.reviewer_uid)
        try:
            check_people(
                get_actor(context),
                people,
                has_review_step=any(step["needs_review"] for step in steps),
                previous=People(source.assignee_uid, source.reviewer_uid),
            )
        except ApiError as error:
            refused.append(
                SkippedClient(client_id=client.id, client_name=client.name, code=error.code)
            )
        else:
            candidates.append((client, _build_next_return(source, steps, client, people)))
    result = await insert_missing_jobs(context, candidates, body)
    result.skipped += refused
    return result


async def _load_steps(context: Context, job_ids: list[UUID]) -> dict[UUID, list[StepDefinition]]:
    statement = (
        select(Step.job_id, Step.title, Step.needs_review)
        .where(Step.job_id.in_(job_ids))
        .order_by(Step.order)
    )
    steps_by_job: defaultdict[UUID, list[StepDefinition]] = defaultdict(list)
    for job_id, title, needs_review in await context.session.execute(statement):
        steps_by_job[job_id].append({"title": title, "needs_review": needs_review})
    return steps_by_job


def _build_next_return(
    source: Job, steps: list[StepDefinition], client: Client, people: People
) -> NewJob:
    tax_year = source.tax_year + 1
    deadline = calculate_deadline(
        source.tax_form, tax_year, client.fiscal_year_end_month, source.quarter
    )
    unextended_date = source.original_due_date or source.due_date
    return NewJob(
        client_id=client.id,
        title=_advance_title_years(source.title, source.tax_year),
        job_type=source.job_type,
        tax_year=tax_year,
        tax_form=source.tax_form,
        quarter=source.quarter,
        assignee_uid=people.assignee_uid,
        reviewer_uid=people.reviewer_uid,
        due_date=deadline.due_date if deadline else unextended_date + relativedelta(years=1),
        budget_minutes=source.budget_minutes,
        steps=steps,
    )


def _advance_title_years(title: str, tax_year: int) -> str:
    """Add one to `tax_year` and to the following year, in which a fiscal year ends."""
    pattern = rf"(?<!\d)({tax_year}|{tax_year + 1})(?!\d)"
    return re.sub(pattern, lambda match: str(int(match[0]) + 1), title)
