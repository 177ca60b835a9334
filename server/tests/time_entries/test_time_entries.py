import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tickbook.jobs.enums import JobStatus


async def log_time(actor, job, **body):
    return await actor.post(f"/jobs/{job.id}/time-entries", json={"minutes": 45} | body)


@pytest.fixture
async def entry_path(preparer, job):
    response = await log_time(preparer, job)
    return f"/time-entries/{response.json()['id']}"


async def test_logging_time_returns_job_with_new_total(preparer, job):
    await log_time(preparer, job, minutes=90)

    response = await log_time(preparer, job, minutes=45)

    assert response.json()["job"]["loggedMinutes"] == 135


async def test_concurrent_writes_keep_the_total_equal_to_the_entries(preparer, job, entry_path):
    await asyncio.gather(
        *(log_time(preparer, job, minutes=minutes) for minutes in (10, 20, 30)),
        *(preparer.patch(entry_path, json={"minutes": minutes}) for minutes in (100, 200)),
    )

    entries = (await preparer.get(f"/jobs/{job.id}/time-entries")).json()["items"]
    stored_job = (await preparer.get(f"/jobs/{job.id}")).json()
    assert len(entries) == 4
    assert stored_job["loggedMinutes"] == sum(entry["minutes"] for entry in entries)


async def test_date_defaults_to_today_in_firm_time_zone(factory, clock):
    clock.now = datetime(2027, 4, 1, 2, tzinfo=UTC)
    firm = await factory.create_firm(time_zone="America/New_York")
    owner = await factory.create_actor(firm, role="admin")
    job = await factory.create_job(await factory.create_client(firm), owner, owner)

    response = await log_time(owner, job)

    march_report = await owner.get("/reports/hours", params={"month": "2027-03"})
    assert response.json()["date"] == "2027-03-31"
    assert march_report.json()["items"][0]["minutes"] == 45


@pytest.mark.parametrize("minutes", [0, 1441, 1.5, True])
async def test_invalid_minutes_are_refused(preparer, job, minutes):
    response = await log_time(preparer, job, minutes=minutes)

    assert response.json()["fieldErrors"][0]["field"] == "minutes"


async def test_future_date_is_refused(preparer, job):
    response = await log_time(preparer, job, date="2027-03-11")

    assert response.json()["code"] == "future_date"


async def test_time_can_be_logged_on_cancelled_job(factory, client, preparer, reviewer):
    job = await factory.create_job(client, preparer, reviewer, status=JobStatus.CANCELLED)

    response = await log_time(preparer, job)

    assert response.status_code == 201


async def test_retry_after_lost_response_logs_time_once(preparer, job):
    request = {"json": {"minutes": 45}, "headers": {"Idempotency-Key": str(uuid4())}}
    await preparer.post(f"/jobs/{job.id}/time-entries", **request)

    await preparer.post(f"/jobs/{job.id}/time-entries", **request)

    assert (await preparer.get(f"/jobs/{job.id}")).json()["loggedMinutes"] == 45


async def test_edit_changes_only_given_fields(preparer, entry_path):
    await preparer.patch(entry_path, json={"note": "Basis schedules"})

    entry = (await preparer.patch(entry_path, json={"minutes": 60})).json()

    assert (entry["minutes"], entry["note"]) == (60, "Basis schedules")


async def test_edit_is_recorded_with_previous_minutes(preparer, job, entry_path):
    await preparer.patch(entry_path, json={"minutes": 60})

    details = (await preparer.get(f"/jobs/{job.id}/activity")).json()["items"][0]["details"]

    assert (details["type"], details["previousMinutes"]) == ("timeEdited", 45)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_colleague_cannot_change_entry(reviewer, entry_path, method):
    response = await reviewer.request(method, entry_path, json={"minutes": 5})

    assert response.json()["code"] == "not_entry_author"


async def test_admin_can_edit_entry(admin, preparer, entry_path):
    entry = (await admin.patch(entry_path, json={"minutes": 5})).json()

    assert (entry["minutes"], entry["uid"]) == (5, preparer.uid)


async def test_admin_can_delete_entry(admin, entry_path):
    response = await admin.delete(entry_path)

    assert response.json()["loggedMinutes"] == 0


async def test_other_firm_cannot_find_entry(other_admin, entry_path):
    response = await other_admin.delete(entry_path)

    assert response.status_code == 404


async def test_job_entries_are_paged_latest_date_first(preparer, job):
    for day in ("2027-03-02", "2027-03-09", "2027-03-05"):
        await log_time(preparer, job, date=day)
    path = f"/jobs/{job.id}/time-entries"

    first_page = (await preparer.get(path, params={"limit": 2})).json()
    second_page = (await preparer.get(path, params={"cursor": first_page["nextCursor"]})).json()

    dates = [entry["date"] for entry in first_page["items"] + second_page["items"]]
    assert dates == ["2027-03-09", "2027-03-05", "2027-03-02"]


async def test_own_entries_exclude_colleagues_and_other_dates(preparer, reviewer, job):
    await log_time(preparer, job, minutes=10, date="2027-03-08")
    await log_time(preparer, job, minutes=20, date="2027-03-07")
    await log_time(reviewer, job, minutes=30, date="2027-03-08")

    response = await preparer.get(
        "/time-entries", params={"dateFrom": "2027-03-08", "dateTo": "2027-03-14"}
    )

    assert [entry["minutes"] for entry in response.json()["items"]] == [10]
