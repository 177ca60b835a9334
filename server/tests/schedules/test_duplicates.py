"""A schedule creates no job for a period that already has one from another source."""

from datetime import date

import pytest

from tickbook.jobs.enums import JobStatus, TaxForm


@pytest.fixture
async def template(factory, firm):
    return await factory.create_template(firm, tax_form=TaxForm.FORM_1040)


@pytest.fixture
def body(body):
    yearly_return = {"jobType": "individualReturn", "frequency": "yearly", "leadDays": 90}
    return body | yearly_return | {"taxYear": 2026, "dueDate": "2027-04-15"}


@pytest.fixture
def create_return(factory, client, preparer, reviewer):
    async def insert_return(**fields):
        defaults = {"tax_year": 2027, "title": "Return", "due_date": date(2028, 4, 3)}
        await factory.create_job(client, preparer, reviewer, **defaults | fields)

    return insert_return


async def test_resuming_does_not_duplicate_a_rolled_return(
    admin, create_schedule, run_task, get_jobs
):
    url = await create_schedule()
    await admin.patch(url, json={"state": "paused"})
    await admin.post("/jobs/bulk/roll-forward", json={"taxYear": 2027})
    await admin.patch(url, json={"state": "active"})

    await run_task("2028-02-01")
    await run_task("2029-02-01")

    assert [job.tax_year for job in await get_jobs()] == [2026, 2027, 2028]


@pytest.mark.parametrize(
    "fields", [{"tax_form": TaxForm.FORM_1040}, {"title": "2027 Individual return"}]
)
async def test_same_return_replaces_the_scheduled_one(
    create_schedule, create_return, run_task, get_due_dates, fields
):
    await create_schedule()
    await create_return(**fields)

    await run_task("2028-02-01")

    assert await get_due_dates() == ["2027-04-15", "2028-04-03"]


@pytest.mark.parametrize(
    "fields",
    [
        {"tax_form": TaxForm.FORM_1041},
        {"tax_form": TaxForm.FORM_1040, "status": JobStatus.CANCELLED},
        {"title": "2027 State return"},
    ],
)
async def test_other_job_does_not_replace_the_scheduled_one(
    create_schedule, create_return, run_task, get_due_dates, fields
):
    await create_schedule()
    await create_return(**fields)

    await run_task("2028-02-01")

    assert await get_due_dates() == ["2027-04-15", "2028-04-03", "2028-04-18"]


async def test_two_schedules_for_one_form_both_create_their_jobs(
    create_schedule, run_task, get_jobs
):
    await create_schedule()
    await create_schedule(name="State return", leadDays=30)

    await run_task("2028-02-01")
    await run_task("2028-04-01")

    assert [job.tax_year for job in await get_jobs()] == [2026, 2026, 2027, 2027]


async def test_next_periods_mark_the_one_that_has_a_job(admin, create_schedule, create_return):
    url = await create_schedule()
    await create_return(tax_form=TaxForm.FORM_1040)

    periods = (await admin.get(url)).json()["nextPeriods"]

    assert [(period["taxYear"], period["hasJob"]) for period in periods] == [
        (2027, True),
        (2028, False),
        (2029, False),
    ]
