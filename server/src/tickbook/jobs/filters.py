"""The one translation of `JobFilters` to SQL, so that every count equals the list it opens."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal_column, not_, select

from tickbook.clients.filters import match_client_id
from tickbook.clients.name_keys import match_name_key
from tickbook.jobs.enums import CLOSED_STATUSES, RETURN_JOB_TYPES, JobStatus
from tickbook.jobs.models import Job, Step
from tickbook.jobs.schemas import JobFilters

# The statuses are literals because a prepared statement with parameters in their position
# cannot use the partial index `ix_jobs_open`.
IS_OPEN: ColumnElement[bool] = Job.status.not_in(
    [literal_column(f"'{status}'") for status in CLOSED_STATUSES]
)

_HAS_CHANGE_REQUEST = Job.steps.any(Step.done_at.is_(None) & Step.change_request_note.is_not(None))
_IS_LAST_DONE_STEP_A_REVIEW = (
    select(Step.needs_review)
    .where(Step.job_id == Job.id, Step.done_at.is_not(None))
    .order_by(Step.done_at.desc(), Step.order.desc())
    .limit(1)
    .correlate(Job)
    .scalar_subquery()
)


def build_job_conditions(
    filters: JobFilters, firm_id: UUID, today: date
) -> list[ColumnElement[bool]]:
    """Return the conditions of `filters`. Visibility comes from `select_visible_jobs`."""
    equalities = [
        (Job.assignee_uid, filters.assignee_uid),
        (Job.reviewer_uid, filters.reviewer_uid),
        (Job.reviewer_uid, filters.waiting_for_reviewer_uid),
        (Job.client_id, filters.client_id),
        (Job.schedule_id, filters.schedule_id),
        (Job.job_type, filters.job_type),
        (Job.tax_year, filters.tax_year),
    ]
    conditions = [column == value for column, value in equalities if value is not None]
    if filters.status:
        conditions.append(Job.status.in_(filters.status))
    if filters.open is not None:
        conditions.append(IS_OPEN if filters.open else not_(IS_OPEN))
    if filters.due_from:
        conditions.append(Job.due_date >= filters.due_from)
    if filters.due_to:
        conditions.append(Job.due_date <= filters.due_to)
    if filters.overdue is not None:
        is_overdue = and_(IS_OPEN, Job.due_date < today)
        conditions.append(is_overdue if filters.overdue else not_(is_overdue))
    if filters.unextended_returns:
        conditions += [IS_OPEN, Job.job_type.in_(RETURN_JOB_TYPES), Job.original_due_date.is_(None)]
    if filters.waiting_for_reviewer_uid:
        conditions += [IS_OPEN, Job.status == JobStatus.IN_REVIEW]
    if filters.back_from_review:
        is_reviewed = _HAS_CHANGE_REQUEST | _IS_LAST_DONE_STEP_A_REVIEW
        conditions += [IS_OPEN, Job.status == JobStatus.IN_PROGRESS, is_reviewed]
    if filters.search:
        words = dict.fromkeys(filters.search.split())
        conditions += [_match_search_word(word, firm_id) for word in words]
    return conditions


def _match_search_word(word: str, firm_id: UUID) -> ColumnElement[bool]:
    return match_client_id(Job.client_id, firm_id, word) | match_name_key(Job.title_key, word)
