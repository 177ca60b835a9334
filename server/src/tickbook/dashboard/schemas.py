import datetime
from enum import StrEnum

from pydantic import Field

from tickbook.core.schemas import ResponseSchema
from tickbook.jobs.schemas import JobRead


class DashboardScope(StrEnum):
    MINE = "mine"
    FIRM = "firm"


class DueDayRead(ResponseSchema):
    date: datetime.date
    count: int


class DashboardRead(ResponseSchema):
    today: datetime.date
    has_jobs: bool = Field(description="Whether the firm has any job, open or closed.")
    open_count: int = Field(description="Open jobs assigned to the caller, in either scope.")
    due_soon_count: int
    overdue_count: int
    due_by_day: list[DueDayRead] = Field(description="Today and the seven days after it.")
    tasks_due_today: list[JobRead] = Field(
        description="The first jobs due today whose current step is the caller's to do."
    )
    task_count: int
    waiting_for_review: list[JobRead] = Field(description="The first jobs, by due date.")
    waiting_for_review_count: int
