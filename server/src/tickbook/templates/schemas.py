from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tickbook.core.schemas import RequestSchema, ResponseSchema, ShortText, create_optional_field
from tickbook.jobs.enums import JobType, TaxForm
from tickbook.jobs.schemas import MAX_STEP_COUNT, BudgetMinutes, JobStepCreate


class StepDefinitionRead(ResponseSchema):
    title: str
    needs_review: bool


StepDefinitionList = Annotated[list[JobStepCreate], Field(min_length=1, max_length=MAX_STEP_COUNT)]


class TemplateCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: ShortText
    job_type: JobType
    tax_form: TaxForm | None = None
    budget_minutes: BudgetMinutes | None = None
    steps: StepDefinitionList


class TemplateUpdate(RequestSchema):
    name: ShortText = create_optional_field()
    job_type: JobType = create_optional_field()
    tax_form: TaxForm | None = None
    budget_minutes: BudgetMinutes | None = None
    steps: StepDefinitionList = create_optional_field()


class TemplateRead(ResponseSchema):
    id: UUID
    firm_id: UUID
    name: str
    job_type: JobType
    tax_form: TaxForm | None
    budget_minutes: int | None
    steps: list[StepDefinitionRead]
