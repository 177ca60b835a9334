"""Federal filing deadlines and their automatic extensions."""

from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache

import holidays
from dateutil.relativedelta import relativedelta

from tickbook.core.errors import InvalidInputError
from tickbook.jobs.enums import TaxForm

FIRST_SUPPORTED_TAX_YEAR = 2016
"""Earlier years had other due dates for partnerships and corporations."""

_LAST_TAX_YEAR_OF_JUNE_1120_RULE = 2025
_LAST_DAY = 31  # relativedelta clamps `day` to the length of the month.
_SATURDAY = 5


@dataclass(frozen=True, slots=True)
class Deadline:
    due_date: date
    extended_due_date: date | None
    """Null for a form that has no automatic extension."""


@dataclass(frozen=True, slots=True)
class _IncomeTaxRule:
    """Months are counted from the end of the tax year."""

    due_month: int
    extended_month: int
    extended_day: int = 15


_INCOME_TAX_RULES = {
    TaxForm.FORM_1040: _IncomeTaxRule(due_month=4, extended_month=10),
    TaxForm.FORM_1065: _IncomeTaxRule(due_month=3, extended_month=9),
    TaxForm.FORM_1120_S: _IncomeTaxRule(due_month=3, extended_month=9),
    TaxForm.FORM_1120: _IncomeTaxRule(due_month=4, extended_month=10),
    TaxForm.FORM_1041: _IncomeTaxRule(due_month=4, extended_month=9, extended_day=_LAST_DAY),
    TaxForm.FORM_990: _IncomeTaxRule(due_month=5, extended_month=11),
}
_JUNE_1120_RULE = _IncomeTaxRule(due_month=3, extended_month=10)

EXTENDABLE_FORMS = frozenset(_INCOME_TAX_RULES)


def check_quarter(tax_form: TaxForm | None, quarter: int | None) -> None:
    if tax_form is TaxForm.FORM_941 and quarter is None:
        raise InvalidInputError(
            "quarter_required", "quarter is required for taxForm 941", field="quarter"
        )


@cache
def calculate_deadline(
    tax_form: TaxForm | None,
    tax_year: int,
    fiscal_year_end_month: int = 12,
    quarter: int | None = None,
) -> Deadline | None:
    """Return None without a form, before 2016, and for Form 941 without `quarter`.

    A fiscal `tax_year` is the year in which it begins. Payroll forms follow the calendar year.
    """
    if tax_form is None or tax_year < FIRST_SUPPORTED_TAX_YEAR:
        return None
    if tax_form in _INCOME_TAX_RULES:
        return _calculate_income_tax_deadline(tax_form, tax_year, fiscal_year_end_month)
    period_end_month = 12
    if tax_form is TaxForm.FORM_941:
        if quarter is None:
            return None
        period_end_month = quarter * 3
    due_date = date(tax_year, period_end_month, 1) + relativedelta(months=1, day=_LAST_DAY)
    return Deadline(_shift_to_business_day(due_date), None)


def _calculate_income_tax_deadline(tax_form: TaxForm, tax_year: int, end_month: int) -> Deadline:
    rule = _INCOME_TAX_RULES[tax_form]
    is_june_1120 = tax_form is TaxForm.FORM_1120 and end_month == 6
    if is_june_1120 and tax_year <= _LAST_TAX_YEAR_OF_JUNE_1120_RULE:
        rule = _JUNE_1120_RULE
    final_month = date(tax_year if end_month == 12 else tax_year + 1, end_month, 1)
    due_date = final_month + relativedelta(months=rule.due_month, day=15)
    extended_date = final_month + relativedelta(months=rule.extended_month, day=rule.extended_day)
    return Deadline(_shift_to_business_day(due_date), _shift_to_business_day(extended_date))


def _shift_to_business_day(day: date) -> date:
    """Apply IRC 7503: skip Saturdays, Sundays and legal holidays of the District of Columbia."""
    while day.weekday() >= _SATURDAY or day in _get_legal_holidays(day.year):
        day += timedelta(days=1)
    return day


@cache
def _get_legal_holidays(year: int) -> frozenset[date]:
    return frozenset(holidays.country_holidays("US", subdiv="DC", years=year))
