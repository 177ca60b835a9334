import asyncio
from datetime import date
from uuid import uuid4

import pytest

from tests.responses import get_error
from tickbook.clients.models import ClientKind
from tickbook.jobs.enums import JobStatus, JobType, TaxForm


@pytest.fixture
async def body(factory, firm, client, preparer, reviewer):
    template = await factory.create_template(firm, tax_form=TaxForm.FORM_1120_S, budget_minutes=480)
    return {
        "clientIds": [str(client.id)],
        "templateId": str(template.id),
        "jobType": "businessReturn",
        "taxYear": 2026,
        "assigneeUid": preparer.uid,
        "reviewerUid": reviewer.uid,
    }


async def create_jobs(actor, body, **fields):
    response = await actor.post("/jobs/bulk", json=body | fields)
    assert response.is_success, response.text
    return response.json()


def get_skipped_codes(result):
    return [item["code"] for item in result["skipped"]]


async def test_each_job_takes_its_clients_deadline(factory, firm, client, admin, body, get_jobs):
    fiscal_client = await factory.create_client(firm, fiscal_year_end_month=6)

    await create_jobs(admin, body, clientIds=[str(client.id), str(fiscal_client.id)])

    assert [job.due_date for job in await get_jobs()] == [date(2027, 3, 15), date(2027, 9, 15)]


async def test_job_has_the_templates_steps_and_a_thread(admin, body, get_jobs):
    await create_jobs(admin, body, dueDate="2027-05-03")

    job = (await admin.get(f"/jobs/{(await get_jobs())[0].id}")).json()
    assert (job["title"], job["dueDate"]) == ("2026 Business return", "2027-05-03")
    assert (len(job["steps"]), job["budgetMinutes"]) == (3, 480)
    assert job["threadId"] is not None


async def test_filters_choose_the_clients(factory, firm, admin, body, get_jobs):
    person = await factory.create_client(firm, kind=ClientKind.INDIVIDUAL)
    excluded_person = await factory.create_client(firm, kind=ClientKind.INDIVIDUAL)
    await factory.create_client(firm, kind=ClientKind.INDIVIDUAL, archived=True)

    await create_jobs(
        admin,
        body,
        clientIds=None,
        clientFilters={"kind": "individual"},
        excludedClientIds=[str(excluded_person.id)],
    )

    assert [job.client_id for job in await get_jobs()] == [person.id]


async def test_dry_run_counts_and_creates_nothing(admin, body, get_jobs):
    assert await create_jobs(admin, body, dryRun=True) == {"createdCount": 1, "skipped": []}
    assert await get_jobs() == []


async def test_count_other_than_the_expected_one_creates_nothing(admin, body, get_jobs):
    response = await admin.post("/jobs/bulk", json=body | {"expectedCount": 2})

    assert get_error(response) == (409, "count_changed")
    assert await get_jobs() == []


async def test_request_may_list_5000_clients(admin, body):
    client_ids = body["clientIds"] + [str(uuid4()) for _ in range(4999)]

    assert (await create_jobs(admin, body, clientIds=client_ids))["createdCount"] == 1


async def test_concurrent_repeats_create_each_job_once(admin, body, get_jobs):
    await asyncio.gather(*(create_jobs(admin, body) for _ in range(3)))

    assert len(await get_jobs()) == 1


async def test_repeated_client_id_gets_one_job(admin, body):
    assert (await create_jobs(admin, body, clientIds=body["clientIds"] * 2))["createdCount"] == 1


async def test_client_with_a_return_for_the_year_is_skipped(factory, client, admin, body):
    await factory.create_job(client, admin, job_type=JobType.BUSINESS_RETURN)

    assert (await create_jobs(admin, body))["skipped"] == [
        {"clientId": str(client.id), "clientName": client.name, "code": "already_exists"}
    ]


async def test_cancelled_return_is_no_duplicate(factory, client, admin, body):
    await factory.create_job(
        client, admin, job_type=JobType.BUSINESS_RETURN, status=JobStatus.CANCELLED
    )

    assert (await create_jobs(admin, body))["createdCount"] == 1


async def test_job_without_a_form_is_a_duplicate_on_the_same_date_only(factory, firm, admin, body):
    body |= {"templateId": str((await factory.create_template(firm)).id), "jobType": "bookkeeping"}

    results = [
        await create_jobs(admin, body, dueDate=due_date)
        for due_date in ["2027-03-20", "2027-04-20", "2027-04-20"]
    ]

    assert [result["createdCount"] for result in results] == [1, 1, 0]


async def test_client_whose_schedule_will_create_the_return_is_skipped(client, admin, body):
    schedule = {name: value for name, value in body.items() if name != "clientIds"}
    schedule |= {"clientId": str(client.id), "frequency": "yearly", "dueDate": "2027-03-15"}
    assert (await admin.post("/schedules", json=schedule)).is_success

    assert get_skipped_codes(await create_jobs(admin, body, taxYear=2027)) == ["recurring"]
    assert (await create_jobs(admin, body, taxYear=2025))["createdCount"] == 1


async def test_archived_client_is_skipped(factory, firm, admin, body):
    archived_client = await factory.create_client(firm, archived=True)

    result = await create_jobs(admin, body, clientIds=[str(archived_client.id)])

    assert get_skipped_codes(result) == ["client_archived"]


async def test_another_firms_client_is_skipped_without_its_name(factory, admin, body):
    other_client = await factory.create_client(await factory.create_firm())

    result = await create_jobs(admin, body, clientIds=[str(other_client.id)])

    assert result["skipped"] == [
        {"clientId": str(other_client.id), "clientName": None, "code": "not_found"}
    ]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"taxYear": 2015}, "dueDate"),
        ({"taxYear": 2029}, "taxYear"),
        ({"reviewerUid": None}, "reviewerUid"),
    ],
)
async def test_invalid_input_names_the_field(admin, body, changes, expected_field):
    response = await admin.post("/jobs/bulk", json=body | changes)

    assert response.json()["fieldErrors"][0]["field"] == expected_field


async def test_clients_must_be_chosen(admin, body):
    assert (await admin.post("/jobs/bulk", json=body | {"clientIds": None})).status_code == 422
