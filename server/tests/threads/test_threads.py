from uuid import uuid4

import pytest

from tests.thread_helpers import find_thread_id, post_message, send_request
from tickbook.jobs.enums import JobStatus


async def list_titles(actor, **query):
    return [item["title"] for item in (await actor.get("/threads", params=query)).json()["items"]]


async def get_member_uids(actor, thread_id):
    return set((await actor.get(f"/threads/{thread_id}")).json()["memberUids"])


async def test_pages_list_recent_threads_and_then_empty_ones_by_name(admin, factory, firm, clock):
    for name in ["Zinc", "Birch", "Alder", "Older", "Newer"]:
        await factory.create_client(firm, name=name)
    for name in ["Older", "Newer"]:
        clock.advance(minutes=1)
        await post_message(admin, await find_thread_id(admin, search=name))

    titles, query = [], {"kind": "client", "limit": 1}
    for _ in range(5):
        page = (await admin.get("/threads", params=query)).json()
        titles += [thread["title"] for thread in page["items"]]
        query["cursor"] = page["nextCursor"]

    assert titles == ["Newer", "Older", "Alder", "Birch", "Zinc"]
    assert query["cursor"] is None


async def test_kind_separates_internal_from_client_threads(admin, job):
    assert await list_titles(admin, kind="internal") == ["2026 Individual return"]
    assert await list_titles(admin, kind="client") == ["Harbor Light Bakery"]


async def test_empty_thread_of_closed_job_is_listed_only_by_id(admin, factory, client):
    job = await factory.create_job(client, admin, status=JobStatus.CANCELLED)

    assert await list_titles(admin, kind="internal") == []
    assert await list_titles(admin, jobId=str(job.id)) == [job.title]


async def test_job_client_filter_lists_the_threads_of_that_clients_jobs(admin, factory, firm, job):
    await factory.create_job(await factory.create_client(firm), admin, title="Payroll")

    assert await list_titles(admin, jobClientId=str(job.client_id)) == [job.title]


@pytest.mark.parametrize(
    ("search", "expected_count"), [("harbor 2026", 1), ("BAKERY", 2), ("%", 0), ("_", 0)]
)
async def test_search_matches_words_of_title_and_client(admin, job, search, expected_count):
    assert len(await list_titles(admin, search=search)) == expected_count


async def test_preview_shows_the_last_message(admin, client_thread_id):
    await post_message(admin, client_thread_id, "First")
    await send_request(admin, client_thread_id, question="x" * 300)

    thread = (await admin.get(f"/threads/{client_thread_id}")).json()

    assert thread["lastMessage"] == {
        "kind": "request",
        "authorUid": admin.uid,
        "authorName": "Dan Okafor",
        "body": "x" * 200,
    }


async def test_job_thread_members_are_its_assignee_and_reviewer(preparer, reviewer, job_thread_id):
    assert await get_member_uids(preparer, job_thread_id) == {preparer.uid, reviewer.uid}


async def test_client_thread_members_are_admins_job_people_and_portal_members(
    factory, firm, admin, preparer, reviewer, portal_user, other_admin, job, client_thread_id
):
    await factory.create_actor(firm)
    await factory.create_actor(firm, role="admin", active=False)

    expected = {admin.uid, preparer.uid, reviewer.uid, portal_user.uid}
    assert await get_member_uids(admin, client_thread_id) == expected


async def test_posting_makes_the_author_a_member(admin, job_thread_id):
    await post_message(admin, job_thread_id)

    assert admin.uid in await get_member_uids(admin, job_thread_id)


async def test_ad_hoc_thread_has_its_creator_and_chosen_members(admin, preparer, reviewer):
    response = await admin.post("/threads", json={"title": "Lunch", "memberUids": [preparer.uid]})

    assert response.status_code == 201
    assert await get_member_uids(reviewer, response.json()["id"]) == {admin.uid, preparer.uid}


async def test_ad_hoc_thread_refuses_a_member_who_is_not_staff(admin, portal_user, other_admin):
    for uid in [portal_user.uid, other_admin.uid, str(uuid4())]:
        response = await admin.post("/threads", json={"title": "Lunch", "memberUids": [uid]})
        assert (response.status_code, response.json()["code"]) == (422, "invalid_member")


async def test_client_cannot_create_a_thread(portal_user):
    assert (await portal_user.post("/threads", json={"title": "Lunch"})).status_code == 404


async def test_client_lists_only_their_thread_under_the_firms_name(
    portal_user, other_portal_user, job
):
    [thread] = (await portal_user.get("/threads")).json()["items"]

    assert (thread["title"], thread["memberUids"]) == ("Okafor & Chen CPAs", [portal_user.uid])


async def test_hidden_threads_are_not_found(
    portal_user, other_portal_user, other_admin, client_thread_id, job_thread_id
):
    for actor, thread_id in [
        (portal_user, job_thread_id),
        (other_portal_user, client_thread_id),
        (other_admin, client_thread_id),
    ]:
        path = f"/threads/{thread_id}"
        responses = [
            await actor.get(path),
            await actor.get(f"{path}/messages"),
            await actor.post(f"{path}/messages", json={"body": "Hello"}),
            await actor.put(f"{path}/read-mark", json={"lastReadSequence": 1}),
        ]
        assert [response.status_code for response in responses] == [404] * 4


async def test_search_follows_a_jobs_new_title(admin, job):
    await admin.patch(f"/jobs/{job.id}", json={"title": "Amended filing"})

    assert await list_titles(admin, search="amended") == ["Amended filing"]
    assert await list_titles(admin, search="individual") == []


async def test_search_follows_a_clients_new_name(admin, job):
    await admin.patch(f"/clients/{job.client_id}", json={"name": "Peña Dental"})

    assert await list_titles(admin, kind="internal", search="pena") == [job.title]
    assert await list_titles(admin, search="harbor") == []


async def test_search_matches_an_ad_hoc_title(admin, job):
    await admin.post("/threads", json={"title": "Friday lunch"})

    assert await list_titles(admin, search="LUNCH fri") == ["Friday lunch"]


async def test_empty_thread_leaves_the_list_when_its_job_is_cancelled(admin, job):
    await admin.patch(f"/jobs/{job.id}", json={"status": "cancelled"})

    assert await list_titles(admin, kind="internal") == []


async def test_empty_thread_returns_to_the_list_when_its_job_is_reopened(
    admin, factory, client, clock
):
    job = await factory.create_job(client, admin, status=JobStatus.COMPLETE, completed_at=clock())

    await admin.patch(f"/jobs/{job.id}", json={"status": "inProgress"})

    assert await list_titles(admin, kind="internal") == [job.title]


async def test_client_search_finds_no_job_thread(admin, portal_user, job_thread_id):
    await post_message(admin, job_thread_id)

    assert await list_titles(portal_user, search="return") == []
