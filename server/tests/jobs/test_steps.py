import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.jobs.notation import format_job
from tickbook.emails.models import OutboxEmail


async def set_done(actor, job, index, done=True):
    url = f"/jobs/{job.id}/steps/{job.steps[index].id}"
    return (await actor.patch(url, json={"done": done})).json()


async def send_edits(actor, job, *edits):
    return (await actor.post(f"/jobs/{job.id}/step-edits", json={"edits": edits})).json()


async def list_email_recipients(session_factory, firm):
    async with session_factory() as session:
        statement = select(OutboxEmail.recipient).where(OutboxEmail.firm_id == firm.id)
        return list(await session.scalars(statement))


async def test_completing_a_step_records_the_member_and_the_time(create_job, admin):
    step = (await set_done(admin, await create_job(), 0))["steps"][0]

    assert (step["doneBy"], step["doneAt"]) == (admin.uid, "2027-03-10T15:00:00Z")


async def test_second_completion_keeps_the_first_member(create_job, preparer, admin):
    job = await set_done(admin, await create_job("inProgress xo"), 0)

    assert (job["steps"][0]["doneBy"], job["version"]) == (preparer.uid, 1)


async def test_two_members_completing_the_last_two_steps_complete_the_job(
    create_job, preparer, admin
):
    for _ in range(10):
        job = await create_job("inProgress xoo")

        await asyncio.gather(set_done(preparer, job, 1), set_done(admin, job, 2))

        stored = (await admin.get(f"/jobs/{job.id}")).json()
        assert (format_job(stored), stored["version"]) == ("complete xxx", 3)


async def test_approval_never_survives_a_concurrent_reopening(create_job, preparer, reviewer):
    for _ in range(10):
        job = await create_job("inReview xr")

        await asyncio.gather(set_done(reviewer, job, 1), set_done(preparer, job, 0, done=False))

        assert format_job((await reviewer.get(f"/jobs/{job.id}")).json()) == "inProgress or"


async def test_review_step_holds_the_latest_change_request(create_job, preparer, reviewer):
    job = await create_job("inReview xr")
    for note in ("Check the basis", "Check it again"):
        await reviewer.post(f"/jobs/{job.id}/change-requests", json={"note": note})
        review_step = (await set_done(preparer, job, 0))["steps"][1]

    assert review_step["changeRequestNote"] == "Check it again"
    assert review_step["changeRequestCount"] == 2
    assert review_step["changeRequestedBy"] == reviewer.uid


@pytest.mark.parametrize(
    ("step_index", "expected_note"),
    [(1, "Check the basis"), (0, None)],
    ids=["withdrawn approval", "reopened earlier step"],
)
async def test_change_request_note_returns_only_when_the_approval_is_withdrawn(
    create_job, reviewer, step_index, expected_note
):
    job = await create_job("inReview xr")
    await reviewer.post(f"/jobs/{job.id}/change-requests", json={"note": "Check the basis"})
    await set_done(reviewer, job, 0)
    await set_done(reviewer, job, 1)

    step_id = job.steps[step_index].id
    response = await reviewer.patch(f"/jobs/{job.id}/steps/{step_id}", json={"done": False})

    assert response.json()["steps"][1]["changeRequestNote"] == expected_note


async def test_step_edits_of_two_members_both_survive(create_job, preparer, admin):
    job = await create_job("notStarted oo")
    first_id, second_id = (str(step.id) for step in job.steps)
    addition = {"stepId": str(uuid4()), "title": "Added", "needsReview": False}

    await send_edits(admin, job, {"type": "update", "stepId": first_id, "title": "Renamed"})
    edited = await send_edits(
        preparer,
        job,
        {"type": "move", "stepId": first_id, "afterStepId": second_id},
        {"type": "add", "afterStepId": None, **addition},
    )

    assert [(step["order"], step["title"]) for step in edited["steps"]] == [
        (0, "Added"),
        (1, "Step 2"),
        (2, "Renamed"),
    ]


async def test_review_step_needs_a_reviewer(create_job, admin):
    job = await create_job("notStarted o", reviewer=None)
    edit = {"type": "update", "stepId": str(job.steps[0].id), "needsReview": True}

    assert (await send_edits(admin, job, edit))["code"] == "reviewer_required"


async def test_step_of_another_job_cannot_be_added(create_job, admin):
    job, other_job = await create_job(), await create_job()
    addition = {"stepId": str(other_job.steps[0].id), "title": "Added", "needsReview": False}

    error = await send_edits(admin, job, {"type": "add", "afterStepId": None, **addition})

    assert error["code"] == "conflict"


async def test_reviewer_is_emailed_once_when_the_review_starts(
    create_job, preparer, reviewer, session_factory, firm
):
    job = await create_job("notStarted ooro")

    for index in (0, 1, 3):
        await set_done(preparer, job, index)

    assert await list_email_recipients(session_factory, firm) == [reviewer.member.email]


async def test_new_reviewer_of_a_job_in_review_is_emailed(
    create_job, reviewer, admin, session_factory, firm
):
    job = await create_job("inReview xr")

    await reviewer.patch(f"/jobs/{job.id}", json={"reviewerUid": admin.uid})

    assert await list_email_recipients(session_factory, firm) == [admin.member.email]


async def test_step_removed_and_added_again_advances_the_version(create_job, admin):
    job = await create_job("notStarted oo")
    step = {"stepId": str(job.steps[1].id)}
    addition = {"title": "Step 2", "needsReview": False, "afterStepId": None}

    edited = await send_edits(
        admin, job, {"type": "remove"} | step, {"type": "add"} | step | addition
    )

    assert (edited["steps"][0]["title"], edited["version"]) == ("Step 2", 2)
