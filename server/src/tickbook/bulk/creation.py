"""Applying one template to many clients."""

from collections.abc import Sequence
from datetime import date

from tickbook.auth.context import Context
from tickbook.bulk.insertion import insert_missing_jobs
from tickbook.bulk.limits import MAX_MATCH_COUNT, check_match_count
from tickbook.bulk.schemas import BulkCreateResult, BulkJobCreate, SkippedClient
from tickbook.clients.filters import build_client_conditions
from tickbook.clients.models import Client
from tickbook.clients.service import select_visible_clients
from tickbook.core.errors import InvalidInputError
from tickbook.deadlines.calculation import calculate_deadline, check_quarter
from tickbook.jobs.creation import NewJob, build_default_title
from tickbook.jobs.people import People
from tickbook.jobs.validation import (
    check_new_job_people,
    check_tax_year,
)
from tickbook.templates.models import Template
from tickbook.templates.service import get_template


async def create_jobs(context: Context, body: BulkJobCreate) -> BulkCreateResult:
    template = await get_template(context, body.template_id)
    check_tax_year(body.tax_year, context.today)
    check_quarter(template.tax_form, body.quarter)
    await check_new_job_people(
        context, People(body.assignee_uid, body.reviewer_uid), template.steps
    )
    clients = await _load_clients(context, body)
    candidates = [(client, _build_job(body, template, client)) for client in clients]
    result = await insert_missing_jobs(context, candidates, body)
    known_ids = {client.id for client in clients}.union(body.excluded_client_ids)
    result.skipped += [
        SkippedClient(client_id=client_id, client_name=None, code="not_found")
        for client_id in dict.fromkeys(body.client_ids or ())
        if client_id not in known_ids
    ]
    return result


async def _load_clients(context: Context, body: BulkJobCreate) -> Sequence[Client]:
    conditions = (
        build_client_conditions(body.client_filters)
        if body.client_filters is not None
        else [Client.id.in_(body.client_ids or ())]
    )
    statement = (
        select_visible_clients(context.caller)
        .where(*conditions, Client.id.not_in(body.excluded_client_ids))
        .order_by(Client.name_key, Client.id)
        .limit(MAX_MATCH_COUNT + 1)
    )
    clients = (await context.session.scalars(statement)).all()
    check_match_count(len(clients))
    return clients


def _build_job(body: BulkJobCreate, template: Template, client: Client) -> NewJob:
    return NewJob(
        client_id=client.id,
        title=body.title or build_default_title(body.job_type, body.tax_year, body.quarter),
        job_type=body.job_type,
        tax_year=body.tax_year,
        tax_form=template.tax_form,
        quarter=body.quarter,
        assignee_uid=body.assignee_uid,
        reviewer_uid=body.reviewer_uid,
        due_date=body.due_date or _get_federal_due_date(body, template, client),
        budget_minutes=template.budget_minutes,
        steps=template.steps,
    )


def _get_federal_due_date(body: BulkJobCreate, template: Template, client: Client) -> date:
    deadline = calculate_deadline(
        template.tax_form, body.tax_year, client.fiscal_year_end_month, body.quarter
    )
    if deadline is None:
        message = f"dueDate is required for taxForm {template.tax_form}, taxYear {body.tax_year}"
        raise InvalidInputError("due_date_required", message, field="dueDate")
    return deadline.due_date
