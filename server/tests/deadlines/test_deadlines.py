import csv
from pathlib import Path

import pytest

with (Path(__file__).parent / "deadlines.csv").open(newline="") as cases_file:
    CASES = list(csv.DictReader(cases_file))

QUERY_FIELDS = ("taxForm", "taxYear", "fiscalYearEndMonth", "quarter")


async def get_deadline(actor, **query):
    response = await actor.get("/deadlines", params=query)
    assert response.status_code == 200
    return response.json()


@pytest.mark.parametrize("case", CASES, ids=lambda case: "-".join(map(case.get, QUERY_FIELDS)))
async def test_deadline_matches_the_published_date(preparer, case):
    query = {field: case[field] for field in QUERY_FIELDS if case[field]}

    assert await get_deadline(preparer, **query) == {
        "dueDate": case["dueDate"],
        "extendedDueDate": case["extendedDueDate"] or None,
    }


async def test_no_deadline_is_suggested_before_2016(preparer):
    deadline = await get_deadline(preparer, taxForm="1065", taxYear=2015)

    assert deadline == {"dueDate": None, "extendedDueDate": None}


async def test_payroll_form_ignores_the_fiscal_year(preparer):
    deadline = await get_deadline(preparer, taxForm="W-2", taxYear=2027, fiscalYearEndMonth=6)

    assert deadline["dueDate"] == "2028-01-31"


async def test_new_years_day_observed_in_december_is_a_holiday(preparer):
    deadline = await get_deadline(preparer, taxForm="1041", taxYear=2020, fiscalYearEndMonth=3)

    assert deadline["extendedDueDate"] == "2022-01-03"


@pytest.mark.parametrize(
    ("fiscal_year_end_month", "tax_year", "expected_date"),
    [(9, 2022, "2024-01-16"), (10, 2025, "2027-02-16")],
    ids=["martin-luther-king-day", "washingtons-birthday"],
)
async def test_monday_holiday_moves_a_fiscal_deadline(
    preparer, fiscal_year_end_month, tax_year, expected_date
):
    deadline = await get_deadline(
        preparer, taxForm="1120", taxYear=tax_year, fiscalYearEndMonth=fiscal_year_end_month
    )

    assert deadline["dueDate"] == expected_date


async def test_form_941_requires_a_quarter(preparer):
    response = await preparer.get("/deadlines", params={"taxForm": "941", "taxYear": 2027})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == "quarter"


async def test_client_cannot_read_deadlines(portal_user):
    response = await portal_user.get("/deadlines", params={"taxForm": "1040", "taxYear": 2026})

    assert response.status_code == 404
