"""Moving a member's schedules together with all their open jobs."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from tickbook.auth.context import Context
from tickbook.bulk.schemas import AssigneeChange, BulkJobUpdate, ReviewerChange
from tickbook.core.errors import ForbiddenError
from tickbook.events.directory import publish_directory_change
from tickbook.jobs.models import Job
from tickbook.jobs.people import People, check_people
from tickbook.jobs.validation import get_actor
from tickbook.schedules.models import Schedule, ScheduleState

# The filters that a schedule has too. Any other selects particular jobs, not a member's work.
_SCHEDULE_FILTER_NAMES = {"assignee_uid", "reviewer_uid", "client_id", "job_type"}


async def hand_over_schedules(context: Context, body: BulkJobUpdate) -> int:
    """Apply a change of person to the schedules that `body` covers, and return their count."""
    change = body.change
    if not isinstance(change, AssigneeChange | ReviewerChange):
        return 0
    [(name, uid)] = change.model_dump(exclude={"action"}).items()
    conditions = _build_conditions(body, name)
    if conditions is None:
        return 0
    statement = select(Schedule).where(
        Schedule.firm_id == context.caller.firm_id,
        Schedule.state != ScheduleState.ENDED,
        getattr(Schedule, name) != uid,
        *conditions,
    )
    if not body.dry_run:
        statement = statement.order_by(Schedule.id).with_for_update(key_share=True)
    schedules = [
        schedule
        for schedule in await context.session.scalars(statement)
        if _is_permitted(context, schedule, name, uid)
    ]
    if schedules and not body.dry_run:
        for schedule in schedules:
            setattr(schedule, name, uid)
        await publish_directory_change(context.session, context.caller.firm_id)
    return len(schedules)


def _build_conditions(body: BulkJobUpdate, field_name: str) -> list[ColumnElement[bool]] | None:
    """Return None unless `body` selects all the open jobs of the member in `field_name`."""
    if body.filters is None or body.filters.open is False:
        return None
    filters = body.filters.model_dump(exclude={"open"}, exclude_defaults=True)
    if field_name not in filters or not filters.keys() <= _SCHEDULE_FILTER_NAMES:
        return None
    has_excluded_job = exists().where(
        Job.schedule_id == Schedule.id, Job.id.in_(body.excluded_job_ids)
    )
    return [
        ~has_excluded_job,
        *(getattr(Schedule, name) == value for name, value in filters.items()),
    ]


def _is_permitted(context: Context, schedule: Schedule, field_name: str, uid: UUID) -> bool:
    people = replace(People(schedule.assignee_uid, schedule.reviewer_uid), **{field_name: uid})
    try:
        check_people(get_actor(context), people, has_review_step=False)
    except ForbiddenError:
        return False
    return True
