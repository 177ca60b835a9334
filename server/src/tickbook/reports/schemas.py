from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tickbook.core.schemas import ResponseSchema
from tickbook.jobs.enums import JobStatus

CalendarMonth = Annotated[
    str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", max_length=7)
]


class MemberHoursRead(ResponseSchema):
    uid: UUID
    display_name: str
    active: bool
    minutes: int
    hours: float = Field(description="`minutes` / 60, rounded half up to 0.1.")


class HoursReportRead(ResponseSchema):
    items: list[MemberHoursRead]
    total_hours: float = Field(description="Rounded from the sum of all minutes.")


class StatusCountRead(ResponseSchema):
    status: JobStatus
    count: int


class AssigneeCountRead(ResponseSchema):
    uid: UUID
    display_name: str
    count: int


class JobReportRead(ResponseSchema):
    by_status: list[StatusCountRead]
    overdue_by_assignee: list[AssigneeCountRead]


class MemberWorkloadRead(ResponseSchema):
    uid: UUID
    display_name: str
    active: bool
    open_count: int
    due_soon_count: int
    overdue_count: int
    waiting_for_review_count: int
    remaining_budget_minutes: int = Field(
        description="Budget not yet used on open assigned jobs. A job over budget counts as 0."
    )


class WorkloadReportRead(ResponseSchema):
    items: list[MemberWorkloadRead]
