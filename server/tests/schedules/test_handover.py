"""A bulk change of all of a member's open jobs also changes their schedules."""

import pytest


async def reassign_jobs(actor, filters, assignee, **fields):
    body = {"filters": filters, "change": {"action": "reassign", "assigneeUid": assignee.uid}}
    return (await actor.post("/jobs/bulk/update", json=body | fields)).json()


async def get_assignee_uid(actor, url):
    return (await actor.get(url)).json()["assigneeUid"]


async def test_later_jobs_go_to_the_new_assignee(
    admin, preparer, create_schedule, run_task, get_jobs
):
    await create_schedule()

    await reassign_jobs(admin, {"assigneeUid": preparer.uid, "open": True}, admin)
    await run_task("2027-04-20")

    assert [job.assignee_uid for job in await get_jobs()] == [admin.member.uid] * 2


async def test_paused_schedule_without_an_open_job_moves(
    admin, preparer, create_schedule, get_jobs
):
    url = await create_schedule()
    await admin.patch(url, json={"state": "paused"})
    await admin.delete(f"/jobs/{(await get_jobs())[0].id}")

    await reassign_jobs(admin, {"assigneeUid": preparer.uid}, admin)

    assert await get_assignee_uid(admin, url) == admin.uid


async def test_new_reviewer_takes_over_the_schedule(admin, reviewer, create_schedule):
    url = await create_schedule()
    change = {"action": "changeReviewer", "reviewerUid": admin.uid}

    await admin.post(
        "/jobs/bulk/update", json={"filters": {"reviewerUid": reviewer.uid}, "change": change}
    )

    assert (await admin.get(url)).json()["reviewerUid"] == admin.uid


async def test_dry_run_counts_the_schedules_and_keeps_them(admin, preparer, create_schedule):
    url = await create_schedule()

    result = await reassign_jobs(admin, {"assigneeUid": preparer.uid}, admin, dryRun=True)

    assert result["scheduleCount"] == 1
    assert await get_assignee_uid(admin, url) == preparer.uid


@pytest.mark.parametrize(
    "filters",
    [{"dueTo": "2027-03-31"}, {"jobType": "payroll"}, {"open": False}, {"assigneeUid": None}],
)
async def test_narrower_selection_keeps_the_schedule(admin, preparer, create_schedule, filters):
    url = await create_schedule()

    await reassign_jobs(admin, {"assigneeUid": preparer.uid} | filters, admin)

    assert await get_assignee_uid(admin, url) == preparer.uid


async def test_schedule_of_an_excluded_job_stays(admin, preparer, create_schedule, get_jobs):
    url = await create_schedule()
    [job] = await get_jobs()

    await reassign_jobs(admin, {"assigneeUid": preparer.uid}, admin, excludedJobIds=[str(job.id)])

    assert await get_assignee_uid(admin, url) == preparer.uid


async def test_staff_cannot_hand_a_schedule_to_its_reviewer(preparer, reviewer, create_schedule):
    url = await create_schedule()

    await reassign_jobs(preparer, {"assigneeUid": preparer.uid}, reviewer)

    assert await get_assignee_uid(preparer, url) == preparer.uid


async def test_schedules_are_listed_by_assignee(admin, create_schedule):
    await create_schedule()
    expected_url = await create_schedule(assigneeUid=admin.uid)

    items = (await admin.get("/schedules", params={"assigneeUid": admin.uid})).json()["items"]

    assert [f"/schedules/{item['id']}" for item in items] == [expected_url]
