from datetime import date

from tickbook.clients.schemas import Month
from tickbook.core.schemas import RequestSchema, ResponseSchema
from tickbook.jobs.enums import TaxForm
from tickbook.jobs.schemas import Quarter, TaxYear


class DeadlineQuery(RequestSchema):
    tax_form: TaxForm
    tax_year: TaxYear
    fiscal_year_end_month: Month = 12
    quarter: Quarter | None = None


class DeadlineRead(ResponseSchema):
    due_date: date | None
    """Null before tax year 2016."""
    extended_due_date: date | None
    """Null for a form that has no automatic extension."""
