from uuid import uuid4

import pytest

from tests.responses import get_error
from tickbook.jobs.enums import TaxForm


async def test_creating_a_schedule_creates_its_first_job(preparer, body):
    result = (await preparer.post("/schedules", json=body)).json()

    assert result["job"]["title"] == "February 2027 bookkeeping"
    assert result["job"]["scheduleId"] == result["schedule"]["id"]
    assert result["schedule"]["nextPeriods"][0] == {
        "title": "March 2027 bookkeeping",
        "taxYear": 2027,
        "dueDate": "2027-04-30",
        "hasJob": False,
    }


async def test_name_follows_the_period_in_the_title(create_schedule, get_jobs):
    await create_schedule(jobType="other", clientId=None, name="billing run")

    assert (await get_jobs())[0].title == "March 2027 billing run"


async def test_periods_that_are_already_due_are_created_at_once(create_schedule, get_due_dates):
    await create_schedule(dueDate="2027-01-20")

    assert await get_due_dates() == ["2027-01-20", "2027-02-20", "2027-03-20"]


async def test_first_date_far_in_the_past_is_refused(admin, body, get_jobs):
    response = await admin.post("/schedules", json=body | {"dueDate": "2017-03-31"})

    assert get_error(response) == (422, "too_many_past_periods")
    assert await get_jobs() == []


async def test_catching_up_cannot_pass_the_tax_year_limit(admin, body):
    changes = {"frequency": "yearly", "dueDate": "2020-03-31", "taxYear": 2027}

    response = await admin.post("/schedules", json=body | changes)

    assert get_error(response) == (422, "tax_year_range")


async def test_retried_create_makes_one_schedule(admin, body, get_jobs):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        assert (await admin.post("/schedules", json=body, headers=headers)).status_code == 201

    assert len(await get_jobs()) == 1


async def test_schedule_with_a_review_step_needs_a_reviewer(admin, body):
    response = await admin.post("/schedules", json=body | {"reviewerUid": None})

    assert response.json()["fieldErrors"][0]["field"] == "reviewerUid"


async def test_list_holds_the_clients_schedules_that_have_not_ended(
    factory, firm, admin, client, create_schedule
):
    expected_url = await create_schedule()
    await admin.patch(await create_schedule(), json={"state": "ended"})
    await create_schedule(clientId=str((await factory.create_client(firm)).id))

    items = (await admin.get("/schedules", params={"clientId": str(client.id)})).json()["items"]

    assert [f"/schedules/{item['id']}" for item in items] == [expected_url]


async def test_schedule_is_hidden_from_clients_and_other_firms(
    portal_user, other_admin, create_schedule
):
    url = await create_schedule()

    assert (await portal_user.get(url)).status_code == 404
    assert (await other_admin.get(url)).status_code == 404
    assert (await other_admin.patch(url, json={"state": "ended"})).status_code == 404


async def test_edit_applies_to_later_jobs_only(admin, create_schedule, run_task, get_jobs):
    url = await create_schedule()

    await admin.patch(url, json={"assigneeUid": admin.uid, "name": "close"})
    await run_task("2027-04-20")

    assert [(job.title, job.assignee_uid == admin.member.uid) for job in await get_jobs()] == [
        ("February 2027 bookkeeping", False),
        ("March 2027 close", True),
    ]


async def test_staff_cannot_make_one_person_assignee_and_reviewer(preparer, create_schedule):
    response = await preparer.patch(await create_schedule(), json={"reviewerUid": preparer.uid})

    assert response.json()["fieldErrors"][0]["field"] == "reviewerUid"


async def test_preparer_cannot_remove_the_review_step(preparer, create_schedule):
    response = await preparer.patch(await create_schedule(), json={"steps": [{"title": "Close"}]})

    assert response.status_code == 403


async def test_new_due_date_becomes_the_anchor(admin, create_schedule, run_task, get_due_dates):
    await admin.patch(await create_schedule(), json={"nextDueDate": "2027-04-15"})

    await run_task("2027-05-10")

    assert await get_due_dates() == ["2027-03-31", "2027-04-15", "2027-05-15"]


async def test_new_frequency_starts_from_the_next_due_date(admin, create_schedule):
    response = await admin.patch(await create_schedule(), json={"frequency": "quarterly"})

    due_dates = [period["dueDate"] for period in response.json()["nextPeriods"]]
    assert due_dates[:2] == ["2027-04-30", "2027-07-30"]


@pytest.mark.parametrize("next_due_date", ["2027-03-12", "2027-03-25"])
async def test_new_due_date_cannot_repeat_a_period(admin, create_schedule, next_due_date):
    url = await create_schedule(dueDate="2027-03-15")

    response = await admin.patch(url, json={"nextDueDate": next_due_date})

    assert get_error(response) == (422, "period_already_created")


async def test_dates_of_a_tax_form_cannot_be_edited(factory, firm, admin, create_schedule):
    template = await factory.create_template(firm, tax_form=TaxForm.FORM_1040)
    url = await create_schedule(templateId=str(template.id), frequency="yearly", taxYear=2026)

    response = await admin.patch(url, json={"nextDueDate": "2028-03-01"})

    assert get_error(response) == (422, "dates_follow_deadline")


@pytest.mark.parametrize("state", ["paused", "ended"])
async def test_stopped_schedule_creates_no_job(admin, create_schedule, run_task, get_jobs, state):
    await admin.patch(await create_schedule(), json={"state": state})

    await run_task("2027-06-01")

    assert len(await get_jobs()) == 1


async def test_resuming_skips_the_periods_that_passed(
    factory, clock, admin, create_schedule, get_due_dates
):
    url = await create_schedule()
    await admin.patch(url, json={"state": "paused"})
    clock.advance(days=137)

    await (await factory.sign_in(admin.member)).patch(url, json={"state": "active"})

    assert await get_due_dates() == ["2027-03-31", "2027-07-31"]


async def test_ended_schedule_cannot_be_resumed(admin, create_schedule):
    url = await create_schedule()
    await admin.patch(url, json={"state": "ended"})

    assert get_error(await admin.patch(url, json={"state": "active"})) == (409, "schedule_ended")


async def test_archived_clients_schedule_cannot_be_resumed(admin, client, create_schedule):
    url = await create_schedule()
    await admin.patch(f"/clients/{client.id}", json={"archived": True})

    assert get_error(await admin.patch(url, json={"state": "active"})) == (409, "client_archived")
