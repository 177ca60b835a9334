"""The periods of a schedule, each calculated from the anchor and never from the one before."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import count

from dateutil.relativedelta import relativedelta

from tickbook.deadlines.calculation import calculate_deadline
from tickbook.jobs.creation import JOB_TYPE_LABELS
from tickbook.jobs.enums import RETURN_JOB_TYPES, JobType, TaxForm
from tickbook.schedules.models import Frequency, Schedule

_LAST_DAY = 31  # relativedelta clamps `day` to the length of the month.
_HALF_MONTH_DAYS = 15

_INTERVALS = {
    Frequency.WEEKLY: relativedelta(weeks=1),
    Frequency.BIWEEKLY: relativedelta(weeks=2),
    Frequency.MONTHLY: relativedelta(months=1),
    Frequency.QUARTERLY: relativedelta(months=3),
    Frequency.YEARLY: relativedelta(years=1),
}


@dataclass(frozen=True, slots=True)
class Period:
    anchored_date: date
    """Identifies the period. It is also the due date, unless a federal deadline applies."""
    label: str
    """Such as "March 2027" or "Q1 2027"."""
    due_date: date
    tax_year: int
    quarter: int | None = None
    """Set for Form 941 only."""


@dataclass(frozen=True, slots=True)
class Recurrence:
    frequency: Frequency
    job_type: JobType
    tax_form: TaxForm | None
    anchor_date: date
    anchor_tax_year: int
    anchor_quarter: int | None
    fiscal_year_end_month: int

    @classmethod
    def from_schedule(cls, schedule: Schedule, fiscal_year_end_month: int | None) -> "Recurrence":
        """`fiscal_year_end_month` is the client's, and None for the firm's own work."""
        return cls(
            schedule.frequency,
            schedule.job_type,
            schedule.tax_form,
            schedule.anchor_date,
            schedule.anchor_tax_year,
            schedule.anchor_quarter,
            fiscal_year_end_month or 12,
        )

    def iterate_periods(self, start_index: int = 0) -> Iterator[Period]:
        return map(self.get_period, count(start_index))

    def get_period(self, index: int) -> Period:
        anchored_date = due_date = self._get_anchored_date(index)
        if self.frequency is Frequency.YEARLY:
            tax_year, quarter = self.anchor_tax_year + index, None
            label = str(tax_year)
        elif self.anchor_quarter is not None:
            year_offset, quarter_offset = divmod(self.anchor_quarter - 1 + index, 4)
            tax_year, quarter = self.anchor_tax_year + year_offset, quarter_offset + 1
            label = f"Q{quarter} {tax_year}"
        else:
            return self.get_calendar_period(due_date)
        deadline = calculate_deadline(self.tax_form, tax_year, self.fiscal_year_end_month, quarter)
        # The anchor is the date that the user chose, which may override the deadline.
        if deadline is not None and index > 0:
            due_date = deadline.due_date
        return Period(anchored_date, label, due_date, tax_year, quarter)

    def get_calendar_period(self, due_date: date) -> Period:
        """Name a period shorter than a year, of a schedule without a tax form, by `due_date`."""
        if self.frequency not in (Frequency.MONTHLY, Frequency.QUARTERLY):
            label = f"{due_date:%b} {due_date.day}, {due_date.year}"
            return Period(due_date, label, due_date, due_date.year)
        covered_date = due_date
        # Books are closed after their month or quarter has ended.
        if self.job_type is JobType.BOOKKEEPING:
            covered_date -= _INTERVALS[self.frequency]
        if self.frequency is Frequency.MONTHLY:
            label = f"{covered_date:%B %Y}"
        else:
            label = f"Q{(covered_date.month + 2) // 3} {covered_date.year}"
        return Period(due_date, label, due_date, covered_date.year)

    def _get_anchored_date(self, index: int) -> date:
        if self.frequency is Frequency.SEMIMONTHLY:
            return _get_semimonthly_date(self.anchor_date, index)
        return self.anchor_date + _INTERVALS[self.frequency] * index


def get_form_frequency(tax_form: TaxForm) -> Frequency:
    return Frequency.QUARTERLY if tax_form is TaxForm.FORM_941 else Frequency.YEARLY


def build_default_name(job_type: JobType, tax_form: TaxForm | None) -> str:
    label = JOB_TYPE_LABELS[job_type]
    if job_type in RETURN_JOB_TYPES:
        return label
    if tax_form is not None:
        return f"Form {tax_form}"
    return "work" if job_type is JobType.OTHER else label.lower()


def format_title(period: Period, name: str) -> str:
    return f"{period.label} {name}"


def _get_semimonthly_date(anchor_date: date, index: int) -> date:
    """Pair the 1st with the 15th, the 15th with the last day, and other days 15 days apart."""
    is_month_end = anchor_date == anchor_date + relativedelta(day=_LAST_DAY)
    is_second_half = anchor_date.day > _HALF_MONTH_DAYS
    if is_month_end or anchor_date.day == _HALF_MONTH_DAYS:
        days = (_HALF_MONTH_DAYS, _LAST_DAY)
    elif anchor_date.day == 1:
        days = (1, _HALF_MONTH_DAYS)
    elif is_second_half:
        days = (anchor_date.day - _HALF_MONTH_DAYS, anchor_date.day)
    else:
        days = (anchor_date.day, anchor_date.day + _HALF_MONTH_DAYS)
    month_offset, half = divmod(index + is_second_half, 2)
    return anchor_date + relativedelta(months=month_offset, day=days[half])
