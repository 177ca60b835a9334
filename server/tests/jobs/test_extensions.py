from datetime import date

import pytest

from tickbook.jobs.enums import JobType, TaxForm

EXTENDED_1040 = {
    "tax_form": TaxForm.FORM_1040,
    "due_date": date(2027, 10, 15),
    "original_due_date": date(2027, 4, 15),
}


async def test_extension_takes_the_federal_date_and_keeps_the_original(create_job, preparer):
    job = await create_job(tax_form=TaxForm.FORM_1040)

    extended = (await preparer.post(f"/jobs/{job.id}/extension", json={})).json()

    assert (extended["dueDate"], extended["originalDueDate"]) == ("2027-10-15", "2027-04-15")


async def test_extension_follows_the_fiscal_year_of_the_client(create_job, factory, firm, preparer):
    client = await factory.create_client(firm, fiscal_year_end_month=3)
    job = await create_job(client=client, tax_form=TaxForm.FORM_1065)

    extended = (await preparer.post(f"/jobs/{job.id}/extension", json={})).json()

    assert extended["dueDate"] == "2027-12-15"


@pytest.mark.parametrize(
    ("fields", "body", "code"),
    [
        ({}, {}, "no_extended_deadline"),
        ({}, {"dueDate": "2027-04-15"}, "extension_not_later"),
        ({"notation": "complete x"}, {"dueDate": "2027-10-15"}, "job_closed"),
        ({"job_type": JobType.PAYROLL}, {"dueDate": "2027-10-15"}, "not_extendable"),
        ({"original_due_date": date(2027, 3, 15)}, {"dueDate": "2027-10-15"}, "already_extended"),
    ],
)
async def test_extension_is_refused(create_job, preparer, fields, body, code):
    job = await create_job(**fields)

    assert (await preparer.post(f"/jobs/{job.id}/extension", json=body)).json()["code"] == code


async def test_removing_an_extension_restores_the_due_date(create_job, preparer):
    job = await create_job(original_due_date=date(2027, 3, 15))

    restored = (await preparer.delete(f"/jobs/{job.id}/extension")).json()

    assert (restored["dueDate"], restored["originalDueDate"]) == ("2027-03-15", None)


@pytest.mark.parametrize(
    ("fields", "changes", "expected_date"),
    [
        ({}, {"taxForm": "1065", "dueDate": "2027-09-15"}, "2027-03-15"),
        ({}, {"taxYear": 2025, "dueDate": "2026-10-15"}, "2026-04-15"),
        ({"tax_form": None}, {"taxYear": 2025}, "2026-04-15"),
        ({"tax_form": None}, {"taxForm": "990"}, "2027-05-17"),
        ({"original_due_date": date(2027, 4, 1)}, {"taxForm": "1041"}, "2027-04-01"),
    ],
)
async def test_original_due_date_follows_the_form_and_year(
    create_job, preparer, fields, changes, expected_date
):
    job = await create_job(**EXTENDED_1040 | fields)

    response = await preparer.patch(f"/jobs/{job.id}", json=changes)

    assert response.json()["originalDueDate"] == expected_date


async def test_job_due_before_its_new_deadline_is_no_longer_extended(create_job, preparer):
    job = await create_job(**EXTENDED_1040)

    updated = (await preparer.patch(f"/jobs/{job.id}", json={"taxYear": 2027})).json()

    assert (updated["dueDate"], updated["originalDueDate"]) == ("2027-10-15", None)
