"""Checks of a job's fields that depend on the firm's date or members."""

from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from tickbook.auth.context import Context
from tickbook.core.errors import InvalidInputError
from tickbook.jobs.enums import JobType
from tickbook.jobs.people import People, check_people
from tickbook.jobs.rules import Actor
from tickbook.members.models import Member, Role
from tickbook.templates.models import StepDefinition


def get_actor(context: Context) -> Actor:
    return Actor(context.caller.uid, context.is_admin)


def check_tax_year(tax_year: int, today: date) -> None:
    if tax_year > today.year + 1:
        raise InvalidInputError(
            "tax_year_range", f"taxYear {tax_year} is after {today.year + 1}", field="taxYear"
        )


def check_job_type(job_type: JobType, client_id: UUID | None) -> None:
    if client_id is None and job_type is not JobType.OTHER:
        raise InvalidInputError(
            "client_required", f"clientId is required for jobType {job_type}", field="clientId"
        )


async def check_active_staff(context: Context, uids_by_field: Mapping[str, UUID | None]) -> None:
    """Refuse a uid that is not an active staff member or admin of the caller's firm."""
    uids = {uid for uid in uids_by_field.values() if uid is not None}
    if not uids:
        return
    statement = select(Member.uid).where(
        Member.firm_id == context.caller.firm_id,
        Member.uid.in_(uids),
        Member.role != Role.CLIENT,
        Member.active,
    )
    invalid_uids = uids - set(await context.session.scalars(statement))
    for field, uid in uids_by_field.items():
        if uid in invalid_uids:
            message = f"{field} {uid} is not an active staff member of the firm"
            raise InvalidInputError("not_active_staff", message, field=field)


async def check_new_job_people(
    context: Context, people: People, steps: Sequence[StepDefinition]
) -> None:
    await check_active_staff(
        context, {"assigneeUid": people.assignee_uid, "reviewerUid": people.reviewer_uid}
    )
    has_review_step = any(step["needs_review"] for step in steps)
    check_people(get_actor(context), people, has_review_step=has_review_step)
