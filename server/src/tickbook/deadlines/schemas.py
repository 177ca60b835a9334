from datetime import date

from pydantic import Field

from tickbook.core.schemas import RequestSchema, ResponseSchema
from tickbook.jobs.enums import TaxForm


class DeadlineQuery(RequestSchema):
    tax_form: TaxForm
    tax_year: int = Field(ge=2000, le=2098)
    fiscal_year_end_month: int = Field(default=12, ge=1, le=12)
    quarter: int | None = Field(default=None, ge=1, le=4)


class DeadlineRead(ResponseSchema):
    due_date: date | None
    """Null before tax year 2016."""
    extended_due_date: date | None
    """Null for a form that has no automatic extension."""
