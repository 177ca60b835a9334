from datetime import date

import pytest

from tickbook.jobs.enums import JobStatus, JobType, TaxForm


@pytest.fixture
def create_return(factory, client, preparer, reviewer):
    async def insert_job(assignee=preparer, **fields):
        defaults = {
            "title": "2025 Individual return",
            "tax_year": 2025,
            "tax_form": TaxForm.FORM_1040,
            "due_date": date(2026, 10, 15),
            "original_due_date": date(2026, 4, 15),
        }
        return await factory.create_job(client, assignee, reviewer, **defaults | fields)

    return insert_job


async def roll_forward(actor, **fields):
    response = await actor.post("/jobs/bulk/roll-forward", json={"taxYear": 2026} | fields)
    assert response.is_success, response.text
    return response.json()


async def test_new_return_keeps_people_and_steps_and_takes_the_new_deadline(
    admin, preparer, reviewer, create_return, get_jobs
):
    source = await create_return(budget_minutes=240)
    await preparer.patch(f"/jobs/{source.id}/steps/{source.steps[0].id}", json={"done": True})

    await roll_forward(admin)

    job = (await admin.get(f"/jobs/{(await get_jobs(tax_year=2026))[0].id}")).json()
    expected_fields = {
        "title": "2026 Individual return",
        "dueDate": "2027-04-15",
        "originalDueDate": None,
        "assigneeUid": preparer.uid,
        "reviewerUid": reviewer.uid,
        "budgetMinutes": 240,
        "status": "notStarted",
    }
    assert job.items() >= expected_fields.items()
    assert [(step["title"], step["doneAt"]) for step in job["steps"]] == [
        (step.title, None) for step in source.steps
    ]


async def test_return_without_a_form_is_due_a_year_after_its_original_date(
    admin, create_return, get_jobs
):
    await create_return(tax_form=None, original_due_date=date(2026, 5, 1))

    await roll_forward(admin)

    assert (await get_jobs(tax_year=2026))[0].due_date == date(2027, 5, 1)


async def test_second_run_skips_clients_who_have_the_return(admin, client, create_return):
    await create_return()
    await roll_forward(admin)

    assert await roll_forward(admin) == {
        "createdCount": 0,
        "skipped": [
            {"clientId": str(client.id), "clientName": client.name, "code": "already_exists"}
        ],
    }


async def test_client_with_a_1040_and_a_1041_gets_both(admin, create_return, get_jobs):
    await create_return()
    await create_return(tax_form=TaxForm.FORM_1041)

    await roll_forward(admin)

    forms = {job.tax_form for job in await get_jobs(tax_year=2026)}
    assert forms == {TaxForm.FORM_1040, TaxForm.FORM_1041}


async def test_corporation_that_elected_s_status_gets_no_1120(admin, create_return):
    await create_return(tax_form=TaxForm.FORM_1120)
    await create_return(tax_form=TaxForm.FORM_1120_S, tax_year=2026)

    assert (await roll_forward(admin))["createdCount"] == 0


async def test_both_years_of_a_fiscal_title_advance(admin, create_return, get_jobs):
    await create_return(title="FY2025-2026 return, unit 12025")

    await roll_forward(admin)

    assert (await get_jobs(tax_year=2026))[0].title == "FY2026-2027 return, unit 12025"


async def test_amended_return_is_not_rolled_with_the_original(admin, create_return):
    await create_return()
    await create_return(title="2025 Amended return")

    assert (await roll_forward(admin))["createdCount"] == 1


@pytest.mark.parametrize(
    "fields",
    [{"status": JobStatus.CANCELLED}, {"job_type": JobType.BOOKKEEPING}, {"tax_year": 2024}],
)
async def test_only_last_years_returns_are_rolled(admin, create_return, fields):
    await create_return(**fields)

    assert await roll_forward(admin) == {"createdCount": 0, "skipped": []}


async def test_job_type_narrows_the_returns(admin, create_return):
    await create_return()

    assert (await roll_forward(admin, jobType="businessReturn"))["createdCount"] == 0


async def test_disabled_assignees_return_goes_to_an_admin(
    factory, firm, admin, create_return, get_jobs
):
    await create_return(assignee=await factory.create_actor(firm, active=False))

    await roll_forward(admin)

    assert (await get_jobs(tax_year=2026))[0].assignee_uid == admin.member.uid


async def test_dry_run_counts_and_creates_nothing(admin, create_return, get_jobs):
    await create_return()

    assert (await roll_forward(admin, dryRun=True))["createdCount"] == 1
    assert await get_jobs(tax_year=2026) == []


async def test_another_firms_returns_are_not_rolled(other_admin, create_return):
    await create_return()

    assert await roll_forward(other_admin) == {"createdCount": 0, "skipped": []}
