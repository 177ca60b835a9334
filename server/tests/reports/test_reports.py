from datetime import date

import pytest

from tickbook.jobs.enums import JobStatus
from tickbook.reports.service import round_to_hours


async def read_items_by_uid(actor, path, **params):
    response = await actor.get(path, params=params)
    return {item["uid"]: item for item in response.json()["items"]}


@pytest.mark.parametrize(("minutes", "expected"), [(135, 2.3), (15, 0.3), (9, 0.2), (2, 0.0)])
def test_hours_round_half_up(minutes, expected):
    assert round_to_hours(minutes) == expected


async def test_hours_sum_entries_of_month_only(admin, preparer, job, factory):
    await factory.create_time_entry(job, preparer, minutes=90, date=date(2027, 2, 1))
    await factory.create_time_entry(job, preparer, minutes=45, date=date(2027, 2, 28))
    await factory.create_time_entry(job, preparer, minutes=60, date=date(2027, 1, 31))
    await factory.create_time_entry(job, preparer, minutes=60, date=date(2027, 3, 1))

    items = await read_items_by_uid(admin, "/reports/hours", month="2027-02")

    assert items[preparer.uid]["hours"] == 2.3


async def test_total_hours_round_once(admin, preparer, reviewer, job, factory):
    await factory.create_time_entry(job, preparer, minutes=15)
    await factory.create_time_entry(job, reviewer, minutes=15)

    response = await admin.get("/reports/hours", params={"month": "2027-03"})

    assert response.json()["totalHours"] == 0.5


async def test_disabled_member_stays_in_hours_report(factory, firm, admin, job):
    former_member = await factory.create_actor(firm, active=False)
    await factory.create_time_entry(job, former_member, minutes=30)

    items = await read_items_by_uid(admin, "/reports/hours", month="2027-03")

    assert items[former_member.uid]["hours"] == 0.5


async def test_invalid_month_is_refused(admin):
    response = await admin.get("/reports/hours", params={"month": "2027-13"})

    assert response.json()["fieldErrors"][0]["field"] == "month"


async def test_job_report_counts_every_status(admin, job):
    by_status = (await admin.get("/reports/jobs")).json()["byStatus"]

    assert [row["count"] for row in by_status] == [1, 0, 0, 0, 0, 0]


async def test_job_report_counts_overdue_jobs_by_assignee(factory, client, admin, preparer):
    for assignee in (admin, preparer, preparer):
        await factory.create_job(client, assignee, admin, due_date=date(2027, 3, 9))

    rows = (await admin.get("/reports/jobs")).json()["overdueByAssignee"]

    assert [(row["uid"], row["count"]) for row in rows] == [(preparer.uid, 2), (admin.uid, 1)]


async def test_workload_counts_open_jobs_by_due_date(factory, client, admin, preparer):
    for day in (9, 10, 17, 18):
        await factory.create_job(client, preparer, admin, due_date=date(2027, 3, day))

    item = (await read_items_by_uid(admin, "/reports/workload"))[preparer.uid]

    assert (item["openCount"], item["dueSoonCount"], item["overdueCount"]) == (4, 2, 1)


async def test_workload_counts_reviews_for_reviewer(factory, client, admin, preparer, reviewer):
    await factory.create_job(client, preparer, reviewer, status=JobStatus.IN_REVIEW)

    items = await read_items_by_uid(admin, "/reports/workload")

    assert items[reviewer.uid]["waitingForReviewCount"] == 1


async def test_job_over_budget_does_not_reduce_remaining_budget(factory, client, admin, preparer):
    for budget_minutes in (240, 60, None):
        job = await factory.create_job(client, preparer, admin, budget_minutes=budget_minutes)
        await preparer.post(f"/jobs/{job.id}/time-entries", json={"minutes": 100})

    item = (await read_items_by_uid(admin, "/reports/workload"))[preparer.uid]

    assert item["remainingBudgetMinutes"] == 140
