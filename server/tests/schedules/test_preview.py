import pytest

from tests.responses import get_error


async def request_preview(actor, **body):
    response = await actor.post("/schedules/preview", json={"occurrenceCount": 4} | body)
    assert response.status_code == 200, response.text
    return response.json()


@pytest.mark.parametrize(
    ("frequency", "expected_dates"),
    [
        ("weekly", ["2027-12-24", "2027-12-31", "2028-01-07", "2028-01-14"]),
        ("biweekly", ["2027-03-05", "2027-03-19", "2027-04-02", "2027-04-16"]),
        ("semimonthly", ["2027-01-15", "2027-01-31", "2027-02-15", "2027-02-28"]),
        ("semimonthly", ["2027-02-28", "2027-03-15", "2027-03-31", "2027-04-15"]),
        ("semimonthly", ["2027-12-01", "2027-12-15", "2028-01-01", "2028-01-15"]),
        ("semimonthly", ["2027-01-20", "2027-02-05", "2027-02-20", "2027-03-05"]),
        ("semimonthly", ["2027-01-14", "2027-01-29", "2027-02-14", "2027-02-28"]),
        ("monthly", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]),
        ("quarterly", ["2027-08-31", "2027-11-30", "2028-02-29", "2028-05-31"]),
        ("yearly", ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]),
    ],
)
async def test_dates_come_from_the_anchor(preparer, frequency, expected_dates):
    result = await request_preview(
        preparer,
        frequency=frequency,
        firstDueDate=expected_dates[0],
        occurrenceCount=len(expected_dates),
    )

    assert result["dueDates"] == expected_dates


async def test_form_941_takes_each_quarters_deadline(preparer):
    result = await request_preview(
        preparer,
        frequency="quarterly",
        firstDueDate="2027-04-20",
        taxForm="941",
        taxYear=2027,
        quarter=1,
    )

    assert result["dueDates"] == ["2027-04-20", "2027-08-02", "2027-11-01", "2028-01-31"]


async def test_return_follows_the_clients_fiscal_year(preparer):
    result = await request_preview(
        preparer,
        frequency="yearly",
        firstDueDate="2026-09-15",
        taxForm="1120",
        taxYear=2025,
        fiscalYearEndMonth=6,
    )

    assert result["dueDates"][1] == "2027-10-15"


@pytest.mark.parametrize(
    ("job_type", "frequency", "expected_title", "expected_tax_year"),
    [
        ("bookkeeping", "monthly", "December 2027 bookkeeping", 2027),
        ("bookkeeping", "quarterly", "Q4 2027 bookkeeping", 2027),
        ("payroll", "monthly", "January 2028 payroll", 2028),
        ("payroll", "biweekly", "Jan 20, 2028 payroll", 2028),
        ("individualReturn", "yearly", "2026 Individual return", 2026),
    ],
)
async def test_title_and_tax_year_name_the_period(
    preparer, job_type, frequency, expected_title, expected_tax_year
):
    result = await request_preview(
        preparer, frequency=frequency, firstDueDate="2028-01-20", jobType=job_type, taxYear=2026
    )

    first_period = result["periods"][0]
    assert (first_period["title"], first_period["taxYear"]) == (expected_title, expected_tax_year)


async def test_frequency_must_suit_the_tax_form(preparer):
    body = {"frequency": "monthly", "firstDueDate": "2027-04-15", "taxForm": "1040"}

    response = await preparer.post("/schedules/preview", json=body)

    assert get_error(response) == (422, "frequency_mismatch")
