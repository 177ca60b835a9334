from datetime import UTC, date, datetime
from random import Random

import pytest

from tests.database import record_statements
from tickbook.jobs.enums import JobType


async def list_titles(actor, **params):
    page = (await actor.get("/jobs", params=params)).json()
    assert page["totalCount"] == len(page["items"])
    return [job["title"] for job in page["items"]]


@pytest.fixture
async def listed_jobs(create_job, factory, firm, admin):
    """Five jobs around the test date, 2027-03-10."""
    vasquez = await factory.create_client(firm, name="Elena Vásquez")
    await create_job("complete xR", title="Filed", due_date=date(2027, 3, 1), tax_year=2025)
    await create_job("cancelled or", title="Dropped", due_date=date(2027, 3, 2))
    await create_job(
        "inProgress xo",
        title="Late 100%",
        due_date=date(2027, 3, 9),
        job_type=JobType.PAYROLL,
        assignee=admin,
        reviewer=None,
    )
    await create_job("inReview xr", title="Today", due_date=date(2027, 3, 10), client=vasquez)
    await create_job(
        title="Extended", due_date=date(2027, 10, 15), original_due_date=date(2027, 4, 15)
    )


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["Filed", "Dropped", "Late 100%", "Today", "Extended"]),
        ({"open": True}, ["Late 100%", "Today", "Extended"]),
        ({"open": False}, ["Filed", "Dropped"]),
        ({"status": ["complete", "inReview"]}, ["Filed", "Today"]),
        ({"overdue": True}, ["Late 100%"]),
        ({"overdue": False}, ["Filed", "Dropped", "Today", "Extended"]),
        ({"dueFrom": "2027-03-09", "dueTo": "2027-03-10"}, ["Late 100%", "Today"]),
        ({"jobType": "payroll"}, ["Late 100%"]),
        ({"taxYear": 2025}, ["Filed"]),
        ({"unextendedReturns": True}, ["Today"]),
        ({"search": "VASQ"}, ["Today"]),
        ({"search": "extend"}, ["Extended"]),
        ({"search": "bakery late"}, ["Late 100%"]),
        ({"search": "%"}, ["Late 100%"]),
        ({"search": "_"}, []),
    ],
)
async def test_filter_selects_jobs_by_due_date(listed_jobs, preparer, params, expected):
    assert await list_titles(preparer, **params) == expected


@pytest.mark.usefixtures("listed_jobs")
async def test_filters_on_people_and_client(admin, reviewer, client):
    assert await list_titles(admin, assigneeUid=admin.uid) == ["Late 100%"]
    assert await list_titles(admin, reviewerUid=reviewer.uid, open=True) == ["Today", "Extended"]
    assert await list_titles(admin, waitingForReviewerUid=reviewer.uid) == ["Today"]
    assert await list_titles(admin, clientId=str(client.id), open=True) == ["Late 100%", "Extended"]


async def test_back_from_review_selects_sent_back_jobs_until_they_are_resubmitted(
    create_job, preparer, reviewer
):
    await create_job("inProgress xor", title="Never reviewed")
    sent_back = await create_job("inReview xr", title="Sent back")
    resubmitted = await create_job("inReview xr", title="Resubmitted")
    for job in (sent_back, resubmitted):
        await reviewer.post(f"/jobs/{job.id}/change-requests", json={"note": "Check the basis"})

    step_path = f"/jobs/{resubmitted.id}/steps/{resubmitted.steps[0].id}"
    await preparer.patch(step_path, json={"done": True})

    assert await list_titles(preparer, backFromReview=True) == ["Sent back"]


async def test_back_from_review_selects_approved_jobs_until_a_later_step_is_done(
    create_job, preparer
):
    await create_job("inProgress xRoo", title="Approved")
    await create_job("inProgress xRxo", title="Continued")
    await create_job("awaitingClient xRoo", title="Waiting")
    await create_job("inProgress oo", title="Started by hand")

    assert await list_titles(preparer, backFromReview=True) == ["Approved"]


async def test_back_from_review_ignores_a_later_step_that_was_done_before_the_approval(
    create_job, preparer, reviewer, clock
):
    job = await create_job("inReview xrox", title="Approved")
    clock.advance(minutes=1)

    await reviewer.patch(f"/jobs/{job.id}/steps/{job.steps[1].id}", json={"done": True})

    assert await list_titles(preparer, backFromReview=True) == ["Approved"]


async def test_title_search_ignores_accents_and_apostrophes(create_job, preparer):
    await create_job(title="Amend Zoë\u2019s return")

    assert await list_titles(preparer, search="zoe's") == ["Amend Zoë\u2019s return"]


async def test_title_whose_search_key_exceeds_an_index_row_is_stored(create_job, preparer):
    # NFKD expands each of these characters to up to six.
    title = "".join(Random(1).choices("㌀㌁㌂㌇㌖㌙㌚㌠㌫㌭㌮㌲㌴㍇㍊㍖", k=200))
    await create_job(title=title)

    assert await list_titles(preparer, search=title[:3]) == [title]


async def test_pages_hold_each_job_once_when_due_dates_are_equal(create_job, preparer):
    job_ids = sorted([str((await create_job()).id) for _ in range(3)])

    first = (await preparer.get("/jobs", params={"limit": 2})).json()
    second = (await preparer.get("/jobs", params={"cursor": first["nextCursor"]})).json()

    assert [job["id"] for job in first["items"] + second["items"]] == job_ids
    assert (second["totalCount"], second["nextCursor"]) == (3, None)


async def test_job_is_overdue_from_midnight_in_the_firm_time_zone(factory, clock):
    firm = await factory.create_firm(time_zone="America/Los_Angeles")
    owner = await factory.create_actor(firm, role="admin")
    job = await factory.create_job(await factory.create_client(firm), owner, owner)

    for now, expected in [
        (datetime(2027, 4, 16, 3, 30, tzinfo=UTC), False),
        (datetime(2027, 4, 16, 6, 59, tzinfo=UTC), False),
        (datetime(2027, 4, 16, 7, tzinfo=UTC), True),
    ]:
        clock.now = now
        stored = (await owner.get(f"/jobs/{job.id}")).json()
        assert (stored["dueDate"], stored["overdue"]) == ("2027-04-15", expected)
        assert len(await list_titles(owner, overdue=True)) == int(expected)


async def test_query_count_does_not_grow_with_the_page(app, create_job, preparer):
    async def count_queries(limit):
        with record_statements(app.state.engine) as statements:
            page = (await preparer.get("/jobs", params={"limit": limit})).json()
        assert (len(page["items"]), page["totalCount"]) == (limit, 10)
        return len(statements)

    for _ in range(10):
        await create_job()

    assert await count_queries(9) == await count_queries(1)
