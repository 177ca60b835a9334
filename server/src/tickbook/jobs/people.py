"""The rules for a job's assignee and reviewer, as pure functions."""

from dataclasses import dataclass
from uuid import UUID

from tickbook.core.errors import ForbiddenError, InvalidInputError
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.rules import Actor, check_not_cancelled


@dataclass(frozen=True, slots=True)
class People:
    assignee_uid: UUID
    reviewer_uid: UUID | None


def check_people(
    actor: Actor, people: People, *, has_review_step: bool, previous: People | None = None
) -> None:
    """Check the people of a new job or, with `previous`, of an existing one."""
    if has_review_step:
        check_has_reviewer(people.reviewer_uid)
    if people.assignee_uid == people.reviewer_uid and people != previous and not actor.is_admin:
        raise ForbiddenError(
            "self_review",
            "Only an admin can set assigneeUid and reviewerUid to the same member",
            field="reviewerUid",
        )


def check_people_change(
    actor: Actor, status: JobStatus, previous: People, people: People, *, has_review_step: bool
) -> None:
    check_not_cancelled(status)
    is_reviewer_replaced = previous.reviewer_uid not in (None, people.reviewer_uid)
    may_replace_reviewer = (
        status is JobStatus.NOT_STARTED or actor.is_admin or actor.uid == previous.reviewer_uid
    )
    if is_reviewer_replaced and not may_replace_reviewer:
        raise ForbiddenError(
            "reviewer_locked",
            f"Only an admin or the reviewer can change reviewerUid while status is {status}",
            field="reviewerUid",
        )
    check_people(actor, people, has_review_step=has_review_step, previous=previous)


def check_has_reviewer(reviewer_uid: UUID | None) -> None:
    if reviewer_uid is None:
        raise InvalidInputError(
            "reviewer_required",
            "reviewerUid is required when a step needs review",
            field="reviewerUid",
        )
