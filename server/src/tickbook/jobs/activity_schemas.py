"""The typed details of a job's activity entries, discriminated by `type`."""

import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tickbook.core.schemas import ResponseSchema
from tickbook.jobs.enums import JobStatus

StepActivityType = Literal[
    "stepCompleted",
    "stepReopened",
    "stepAdded",
    "stepRemoved",
    "stepMoved",
    "stepRenamed",
    "stepReviewChanged",
]


class CreationActivity(ResponseSchema):
    type: Literal["created"] = "created"
    by_schedule: bool


class StepActivity(ResponseSchema):
    type: StepActivityType
    step_title: str
    needs_review: bool
    previous_title: str | None = None


class ChangeRequestActivity(ResponseSchema):
    type: Literal["changesRequested"] = "changesRequested"
    note: str
    round_number: int


class StatusActivity(ResponseSchema):
    type: Literal["statusChanged"] = "statusChanged"
    previous: JobStatus
    current: JobStatus


class DueDateActivity(ResponseSchema):
    type: Literal["dueDateChanged", "extensionFiled", "extensionRemoved"]
    previous: datetime.date
    current: datetime.date


class PersonActivity(ResponseSchema):
    type: Literal["assigneeChanged", "reviewerChanged"]
    previous: UUID | None
    current: UUID | None


class FieldActivity(ResponseSchema):
    type: Literal["fieldChanged"] = "fieldChanged"
    field: Literal["title", "jobType", "taxYear", "taxForm", "quarter", "budgetMinutes"]
    previous: str | int | None
    current: str | int | None


class TimeActivity(ResponseSchema):
    type: Literal["timeLogged", "timeEdited", "timeDeleted"]
    uid: UUID = Field(description="The author of the time entry.")
    date: datetime.date
    minutes: int
    previous_date: datetime.date | None = None
    previous_minutes: int | None = None


ActivityDetails = Annotated[
    CreationActivity
    | StepActivity
    | ChangeRequestActivity
    | StatusActivity
    | DueDateActivity
    | PersonActivity
    | FieldActivity
    | TimeActivity,
    Field(discriminator="type"),
]


class ActivityRead(ResponseSchema):
    sequence_number: int
    actor_uid: UUID | None
    actor_name: str | None
    details: ActivityDetails
    created_at: datetime.datetime
