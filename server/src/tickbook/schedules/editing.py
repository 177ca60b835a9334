"""Editing, pausing, resuming and ending a schedule."""

from dataclasses import replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.clients.validation import check_not_archived
from tickbook.core.errors import ConflictError, ForbiddenError, InvalidInputError
from tickbook.jobs.people import People, check_people
from tickbook.jobs.validation import check_active_staff, get_actor
from tickbook.schedules.creation import check_past_periods
from tickbook.schedules.generation import create_pending_jobs
from tickbook.schedules.models import Frequency, Schedule, ScheduleState
from tickbook.schedules.queries import (
    build_recurrence,
    get_next_period_index,
    get_schedule,
    read_schedule,
)
from tickbook.schedules.schemas import ScheduleRead, ScheduleUpdate
from tickbook.templates.models import StepDefinition

_ANCHOR_FIELDS = {"frequency", "next_due_date"}


async def update_schedule(
    context: Context, schedule_id: UUID, body: ScheduleUpdate
) -> ScheduleRead:
    schedule, client = await get_schedule(context, schedule_id, for_update=True)
    if schedule.state is ScheduleState.ENDED:
        raise ConflictError("schedule_ended", f"Schedule {schedule_id} has state ended")
    if body.state is ScheduleState.ACTIVE and client is not None:
        check_not_archived(client)
    schedule.next_period_index = get_next_period_index(schedule, client, context.today)
    if body.model_fields_set & _ANCHOR_FIELDS:
        _move_anchor(schedule, client, body, context.today)
    changes = body.model_dump(include=body.model_fields_set - _ANCHOR_FIELDS)
    await _check_people_and_steps(context, schedule, changes)
    for name, value in changes.items():
        setattr(schedule, name, value)
    await context.session.flush()
    await create_pending_jobs(context.session, [schedule.id], context.now)
    return await read_schedule(context, schedule, client)


async def pause_client_schedules(session: AsyncSession, client_id: UUID) -> None:
    """Pause the schedules of an archived client. Restoring the client does not resume them."""
    await session.execute(
        update(Schedule)
        .where(Schedule.client_id == client_id, Schedule.state == ScheduleState.ACTIVE)
        .values(state=ScheduleState.PAUSED)
    )


def _move_anchor(
    schedule: Schedule, client: Client | None, body: ScheduleUpdate, today: date
) -> None:
    """Make the next period the anchor, with the frequency and due date of `body`."""
    recurrence = build_recurrence(schedule, client)
    next_period = recurrence.get_period(schedule.next_period_index)
    frequency = body.frequency or schedule.frequency
    due_date = body.next_due_date or next_period.due_date
    if (frequency, due_date) == (schedule.frequency, next_period.due_date):
        return
    if schedule.tax_form is not None:
        message = f"Dates follow the deadline of taxForm {schedule.tax_form}"
        raise InvalidInputError("dates_follow_deadline", message, field="nextDueDate")
    recurrence = replace(recurrence, frequency=frequency, anchor_date=due_date)
    repeats_last_period = (
        frequency is schedule.frequency
        and frequency is not Frequency.YEARLY
        and recurrence.get_calendar_period(due_date).label
        == recurrence.get_calendar_period(schedule.last_due_date).label
    )
    if due_date <= schedule.last_due_date or repeats_last_period:
        message = f"nextDueDate must be in a period after the job due {schedule.last_due_date}"
        raise InvalidInputError("period_already_created", message, field="nextDueDate")
    check_past_periods(recurrence, today, field="nextDueDate")
    schedule.frequency = frequency
    schedule.anchor_date = due_date
    schedule.anchor_tax_year = next_period.tax_year
    schedule.next_period_index = 0


async def _check_people_and_steps(
    context: Context, schedule: Schedule, changes: dict[str, Any]
) -> None:
    actor = get_actor(context)
    review_count = _count_review_steps(changes.get("steps", schedule.steps))
    may_remove_review = actor.is_admin or actor.uid == schedule.reviewer_uid
    if review_count < _count_review_steps(schedule.steps) and not may_remove_review:
        raise ForbiddenError(
            "review_step_protected", "Only the reviewer or an admin can remove a review step"
        )
    await check_active_staff(
        context,
        {"assigneeUid": changes.get("assignee_uid"), "reviewerUid": changes.get("reviewer_uid")},
    )
    previous = People(schedule.assignee_uid, schedule.reviewer_uid)
    people = People(
        changes.get("assignee_uid", previous.assignee_uid),
        changes.get("reviewer_uid", previous.reviewer_uid),
    )
    check_people(actor, people, has_review_step=review_count > 0, previous=previous)


def _count_review_steps(steps: list[StepDefinition]) -> int:
    return sum(step["needs_review"] for step in steps)
