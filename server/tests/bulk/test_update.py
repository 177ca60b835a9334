import asyncio
from datetime import date
from uuid import uuid4

import pytest

from tests.responses import get_error
from tickbook.bulk import limits
from tickbook.jobs.enums import JobStatus, JobType, TaxForm

EXTEND = {"action": "extend"}


@pytest.fixture
def create_job(factory, client, preparer, reviewer):
    async def insert_job(assignee=preparer, **fields):
        fields.setdefault("tax_form", TaxForm.FORM_1040)
        return await factory.create_job(client, assignee, reviewer, **fields)

    return insert_job


def build_reassignment(actor):
    return {"action": "reassign", "assigneeUid": actor.uid}


async def send_update(actor, jobs, change, **fields):
    body = {"jobIds": [str(job.id) for job in jobs], "change": change} | fields
    return await actor.post("/jobs/bulk/update", json=body)


async def update_jobs(actor, jobs, change, **fields):
    response = await send_update(actor, jobs, change, **fields)
    assert response.status_code == 200, response.text
    return response.json()


async def get_skipped_codes(actor, job, change):
    return [item["code"] for item in (await update_jobs(actor, [job], change))["skipped"]]


async def test_filters_choose_the_jobs(admin, preparer, reviewer, create_job, get_jobs):
    matching_job = await create_job()
    await create_job(assignee=reviewer)

    await update_jobs(
        admin, [], build_reassignment(admin), jobIds=None, filters={"assigneeUid": preparer.uid}
    )

    assert [job.id for job in await get_jobs(assignee_uid=admin.member.uid)] == [matching_job.id]


async def test_excluded_job_is_left_out(admin, create_job, get_jobs):
    included_job, excluded_job = await create_job(), await create_job()
    selection = {"jobIds": None, "filters": {}, "excludedJobIds": [str(excluded_job.id)]}

    await update_jobs(admin, [], build_reassignment(admin), **selection)

    assert [job.id for job in await get_jobs(assignee_uid=admin.member.uid)] == [included_job.id]


async def test_update_raises_the_version_and_records_what_a_single_edit_does(admin, create_job):
    bulk_job, single_job = await create_job(), await create_job()

    await update_jobs(admin, [bulk_job], build_reassignment(admin))
    await admin.patch(f"/jobs/{single_job.id}", json={"assigneeUid": admin.uid})

    assert (await admin.get(f"/jobs/{bulk_job.id}")).json()["version"] == 2
    bulk_entry, single_entry = [
        (await admin.get(f"/jobs/{job.id}/activity")).json()["items"][0]["details"]
        for job in (bulk_job, single_job)
    ]
    assert bulk_entry == single_entry


async def test_dry_run_counts_and_changes_nothing(admin, create_job, get_jobs):
    result = await update_jobs(admin, [await create_job()], build_reassignment(admin), dryRun=True)

    assert result == {"updatedCount": 1, "scheduleCount": 0, "selfReviewCount": 0, "skipped": []}
    assert await get_jobs(assignee_uid=admin.member.uid) == []


async def test_count_other_than_the_expected_one_changes_nothing(admin, create_job, get_jobs):
    jobs = [await create_job(), await create_job()]

    response = await send_update(admin, jobs, build_reassignment(admin), expectedCount=1)

    assert get_error(response) == (409, "count_changed")
    assert await get_jobs(assignee_uid=admin.member.uid) == []


async def test_retry_with_an_expected_count_returns_the_first_result(admin, create_job):
    body = {"jobIds": [str((await create_job()).id)], "change": EXTEND, "expectedCount": 1}
    headers = {"Idempotency-Key": str(uuid4())}
    await admin.post("/jobs/bulk/update", json=body, headers=headers)

    response = await admin.post("/jobs/bulk/update", json=body, headers=headers)

    assert response.json() == {
        "updatedCount": 1,
        "scheduleCount": 0,
        "selfReviewCount": 0,
        "skipped": [],
    }


async def test_due_date_changes(admin, create_job, get_jobs):
    change = {"action": "changeDueDate", "dueDate": "2027-05-03"}

    await update_jobs(admin, [await create_job()], change)

    assert [(job.due_date, job.original_due_date) for job in await get_jobs()] == [
        (date(2027, 5, 3), None)
    ]


async def test_each_return_is_extended_to_its_own_date(admin, create_job, get_jobs):
    jobs = [
        await create_job(),
        await create_job(tax_form=TaxForm.FORM_1065, due_date=date(2027, 3, 15)),
    ]

    await update_jobs(admin, jobs, EXTEND)

    assert [(job.due_date, job.original_due_date) for job in await get_jobs()] == [
        (date(2027, 9, 15), date(2027, 3, 15)),
        (date(2027, 10, 15), date(2027, 4, 15)),
    ]


async def test_repeated_extension_is_skipped(admin, create_job):
    job = await create_job()
    await update_jobs(admin, [job], EXTEND)

    assert await get_skipped_codes(admin, job, EXTEND) == ["already_extended"]


async def test_form_without_an_extension_is_skipped(admin, create_job):
    job = await create_job(tax_form=TaxForm.FORM_W_2, job_type=JobType.PAYROLL)

    assert await get_skipped_codes(admin, job, EXTEND) == ["not_extendable"]


async def test_closed_job_is_skipped_and_named(admin, client, create_job):
    job = await create_job(status=JobStatus.CANCELLED)

    assert (await update_jobs(admin, [job], build_reassignment(admin)))["skipped"] == [
        {"jobId": str(job.id), "title": job.title, "clientName": client.name, "code": "job_closed"}
    ]


async def test_job_that_has_the_value_is_skipped(admin, preparer, create_job):
    job = await create_job()

    assert await get_skipped_codes(admin, job, build_reassignment(preparer)) == ["unchanged"]


async def test_only_an_admin_assigns_a_job_to_its_reviewer(admin, preparer, reviewer, create_job):
    job = await create_job()

    assert await get_skipped_codes(preparer, job, build_reassignment(reviewer)) == ["self_review"]
    assert await get_skipped_codes(admin, job, build_reassignment(reviewer)) == []


async def test_preparer_cannot_change_the_reviewer_of_a_started_job(admin, preparer, create_job):
    jobs = [await create_job(), await create_job(status=JobStatus.IN_PROGRESS)]

    result = await update_jobs(
        preparer, jobs, {"action": "changeReviewer", "reviewerUid": admin.uid}
    )

    assert result["updatedCount"] == 1
    assert [item["jobId"] for item in result["skipped"]] == [str(jobs[1].id)]


async def test_new_assignee_must_be_active_staff(admin, portal_user, other_admin, create_job):
    for actor in (portal_user, other_admin):
        response = await send_update(admin, [await create_job()], build_reassignment(actor))

        assert response.status_code == 422


async def test_another_firms_job_is_skipped_without_its_name(other_admin, create_job):
    job = await create_job()

    assert (await update_jobs(other_admin, [job], EXTEND))["skipped"] == [
        {"jobId": str(job.id), "title": None, "clientName": None, "code": "not_found"}
    ]


async def test_overlapping_updates_all_succeed(admin, create_job, get_jobs):
    jobs = [await create_job() for _ in range(20)]

    await asyncio.gather(
        update_jobs(admin, jobs, build_reassignment(admin)), update_jobs(admin, jobs[::-1], EXTEND)
    )

    assert len(await get_jobs(version=3, assignee_uid=admin.member.uid)) == 20


async def test_too_many_matches_change_nothing(monkeypatch, admin, create_job):
    monkeypatch.setattr(limits, "MAX_MATCH_COUNT", 1)
    await create_job()
    await create_job()

    response = await send_update(admin, [], EXTEND, jobIds=None, filters={})

    assert response.json()["code"] == "too_many_matches"


async def test_new_reviewer_of_waiting_jobs_gets_one_email(
    factory, firm, admin, create_job, mailbox
):
    new_reviewer = await factory.create_actor(firm)
    jobs = [await create_job(status=JobStatus.IN_REVIEW) for _ in range(2)]

    await update_jobs(admin, jobs, {"action": "changeReviewer", "reviewerUid": new_reviewer.uid})

    assert len(await mailbox.receive(new_reviewer.member.email)) == 1


async def test_dry_run_counts_the_jobs_that_their_reviewer_would_take_over(
    admin, reviewer, create_job
):
    result = await update_jobs(
        admin, [await create_job()], build_reassignment(reviewer), dryRun=True
    )

    assert result["selfReviewCount"] == 1


async def test_dry_run_counts_the_jobs_that_their_assignee_would_review(
    admin, preparer, create_job
):
    jobs = [await create_job(), await create_job(assignee=admin)]
    change = {"action": "changeReviewer", "reviewerUid": preparer.uid}

    result = await update_jobs(admin, jobs, change, dryRun=True)

    assert (result["updatedCount"], result["selfReviewCount"]) == (2, 1)
