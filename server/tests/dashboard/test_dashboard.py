from datetime import date, timedelta

import pytest

from tests.job_helpers import complete_preparation
from tickbook.jobs.enums import JobStatus

TODAY = date(2027, 3, 10)


@pytest.fixture
def create_job(factory, client, preparer, reviewer):
    async def insert_job(day_offset=0, assignee=preparer, **fields):
        due_date = TODAY + timedelta(days=day_offset)
        return await factory.create_job(client, assignee, reviewer, due_date=due_date, **fields)

    return insert_job


async def read_dashboard(actor, **params):
    return (await actor.get("/dashboard", params=params)).json()


async def test_new_firm_has_no_jobs(admin):
    assert (await read_dashboard(admin))["hasJobs"] is False


async def test_firm_with_only_closed_jobs_has_jobs(admin, create_job):
    await create_job(status=JobStatus.CANCELLED)

    assert (await read_dashboard(admin))["hasJobs"] is True


async def test_due_soon_runs_from_today_through_seventh_day(preparer, create_job):
    for day_offset in (-1, 0, 7, 7, 8):
        await create_job(day_offset)

    dashboard = await read_dashboard(preparer)

    assert dashboard["dueSoonCount"] == 3
    assert [day["count"] for day in dashboard["dueByDay"]] == [1, 0, 0, 0, 0, 0, 0, 2]


async def test_overdue_excludes_closed_jobs(preparer, create_job):
    await create_job(-1, status=JobStatus.IN_PROGRESS)
    await create_job(-1, status=JobStatus.CANCELLED)

    assert (await read_dashboard(preparer))["overdueCount"] == 1


@pytest.mark.parametrize(("scope", "expected_count"), [("mine", 1), ("firm", 2)])
async def test_scope_selects_overdue_jobs(preparer, admin, create_job, scope, expected_count):
    await create_job(-1)
    await create_job(-1, assignee=admin)

    assert (await read_dashboard(preparer, scope=scope))["overdueCount"] == expected_count


async def test_open_count_is_own_jobs_in_firm_scope(preparer, admin, create_job):
    await create_job(30)
    await create_job(30, assignee=admin)

    assert (await read_dashboard(preparer, scope="firm"))["openCount"] == 1


async def test_ordinary_step_due_today_is_task_of_assignee(preparer, reviewer, create_job):
    job = await create_job(0)
    await create_job(1)

    tasks = (await read_dashboard(preparer))["tasksDueToday"]

    assert [task["id"] for task in tasks] == [str(job.id)]
    assert (await read_dashboard(reviewer))["taskCount"] == 0


async def test_review_step_due_today_is_task_of_reviewer(preparer, reviewer, create_job):
    await complete_preparation(preparer, await create_job(0))

    assert (await read_dashboard(preparer))["taskCount"] == 0
    assert (await read_dashboard(reviewer))["taskCount"] == 1


async def test_review_count_includes_jobs_beyond_listed_ones(preparer, reviewer, create_job):
    for _ in range(6):
        await complete_preparation(preparer, await create_job(20))

    dashboard = await read_dashboard(reviewer)

    assert (len(dashboard["waitingForReview"]), dashboard["waitingForReviewCount"]) == (5, 6)


@pytest.mark.parametrize(
    ("count_name", "filters"),
    [
        ("openCount", {"open": True}),
        ("dueSoonCount", {"open": True, "dueFrom": "2027-03-10", "dueTo": "2027-03-17"}),
        ("overdueCount", {"overdue": True}),
    ],
)
async def test_count_equals_the_length_of_its_list(
    preparer, admin, create_job, count_name, filters
):
    for day_offset in (-1, 0, 7, 8):
        await create_job(day_offset)
        await create_job(day_offset, assignee=admin)
        await create_job(day_offset, status=JobStatus.CANCELLED)

    page = (await preparer.get("/jobs", params=filters | {"assigneeUid": preparer.uid})).json()

    assert (await read_dashboard(preparer, scope="mine"))[count_name] == len(page["items"])
