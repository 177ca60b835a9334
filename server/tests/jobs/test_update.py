from uuid import uuid4

import pytest


async def patch_job(actor, job, **changes):
    return (await actor.patch(f"/jobs/{job.id}", json=changes)).json()


async def test_patches_of_different_fields_both_survive(create_job, preparer, admin):
    job = await create_job()

    await patch_job(preparer, job, dueDate="2027-05-01")
    updated = await patch_job(admin, job, budgetMinutes=90)

    assert (updated["dueDate"], updated["budgetMinutes"]) == ("2027-05-01", 90)
    assert updated["version"] == 3


async def test_unchanged_value_keeps_the_version(create_job, preparer):
    assert (await patch_job(preparer, await create_job(), dueDate="2027-04-15"))["version"] == 1


async def test_retry_keeps_the_later_edit_of_a_colleague(create_job, preparer, admin):
    job = await create_job()
    write = {"json": {"dueDate": "2027-05-01"}, "headers": {"Idempotency-Key": str(uuid4())}}
    await preparer.patch(f"/jobs/{job.id}", **write)
    await patch_job(admin, job, dueDate="2027-06-01")

    assert (await preparer.patch(f"/jobs/{job.id}", **write)).status_code == 200
    assert (await admin.get(f"/jobs/{job.id}")).json()["dueDate"] == "2027-06-01"


@pytest.mark.parametrize(
    ("title", "expected"),
    [("2026 Individual return", "2025 Individual return"), ("Amended return", "Amended return")],
)
async def test_only_a_default_title_follows_the_tax_year(create_job, preparer, title, expected):
    job = await create_job(title=title)

    assert (await patch_job(preparer, job, taxYear=2025))["title"] == expected


async def test_required_field_cannot_be_null(create_job, preparer):
    assert (await patch_job(preparer, await create_job(), dueDate=None))["code"] == "invalid_input"


async def test_cancelled_job_keeps_its_fields(create_job, admin):
    job = await create_job("cancelled or")

    assert (await patch_job(admin, job, title="Renamed"))["code"] == "job_cancelled"


async def test_refused_status_discards_the_other_changes(create_job, preparer):
    job = await create_job()

    await patch_job(preparer, job, title="Renamed", status="complete")

    assert (await preparer.get(f"/jobs/{job.id}")).json()["title"] == "2026 Individual return"


async def test_staff_change_the_reviewer_before_the_job_starts(create_job, preparer, admin):
    job = await create_job()

    assert (await patch_job(preparer, job, reviewerUid=admin.uid))["reviewerUid"] == admin.uid


async def test_assignee_cannot_change_the_reviewer_of_a_started_job(create_job, preparer, admin):
    job = await create_job("inProgress xor")

    assert (await patch_job(preparer, job, reviewerUid=admin.uid))["code"] == "reviewer_locked"


async def test_reviewer_and_admin_change_the_reviewer_of_a_started_job(create_job, reviewer, admin):
    for actor in (reviewer, admin):
        job = await create_job("inProgress xor")
        assert (await patch_job(actor, job, reviewerUid=admin.uid))["reviewerUid"] == admin.uid


async def test_staff_name_the_first_reviewer_of_a_started_job(create_job, preparer, admin):
    job = await create_job("inProgress xo", reviewer=None)

    assert (await patch_job(preparer, job, reviewerUid=admin.uid))["reviewerUid"] == admin.uid


async def test_job_with_a_review_step_keeps_a_reviewer(create_job, admin):
    job = await create_job()

    assert (await patch_job(admin, job, reviewerUid=None))["code"] == "reviewer_required"


async def test_reviewer_cannot_become_the_assignee_without_an_admin(create_job, reviewer):
    job = await create_job()

    assert (await patch_job(reviewer, job, assigneeUid=reviewer.uid))["code"] == "self_review"


async def test_staff_edit_a_job_that_an_admin_made_self_reviewed(create_job, preparer):
    job = await create_job(reviewer=preparer)

    assert (await patch_job(preparer, job, title="Renamed"))["title"] == "Renamed"


async def test_disabled_member_cannot_be_assigned(create_job, factory, firm, admin):
    disabled = await factory.create_actor(firm, active=False)

    error = await patch_job(admin, await create_job(), assigneeUid=disabled.uid)

    assert error["code"] == "not_active_staff"
