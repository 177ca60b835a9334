import asyncio
from uuid import uuid4

from tests.job_helpers import get_status
from tests.responses import get_error
from tests.thread_helpers import answer_request, post_message, send_request
from tickbook.jobs.enums import JobStatus


async def send_job_request(actor, thread_id, job):
    return await send_request(actor, thread_id, jobId=str(job.id), setAwaitingClient=True)


async def test_answer_appears_in_the_thread_for_staff(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)

    await answer_request(portal_user, request)

    answer, question = (await admin.get(f"/threads/{client_thread_id}/messages")).json()["items"]
    assert (answer["kind"], answer["body"]) == ("answer", "In June.")
    assert (question["id"], question["request"]["state"]) == (request["id"], "answered")
    assert answer["request"]["answeredByPhone"] is False


async def test_staff_record_an_answer_given_by_phone(admin, preparer, client_thread_id):
    request = await send_request(admin, client_thread_id)

    answered = (await answer_request(preparer, request)).json()

    assert (answered["answeredByPhone"], answered["answeredByName"]) == (True, "Sam Patel")


async def test_ordinary_message_leaves_a_request_open(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)

    await post_message(portal_user, client_thread_id, "In June.")

    assert (await admin.get(f"/requests/{request['id']}")).json()["state"] == "open"


async def test_withdrawn_request_cannot_be_answered(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)
    await admin.post(f"/requests/{request['id']}/withdraw")

    response = await answer_request(portal_user, request)

    assert get_error(response) == (409, "request_closed")


async def test_one_of_two_concurrent_answers_is_kept(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)

    responses = await asyncio.gather(
        answer_request(portal_user, request), answer_request(admin, request)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retried_answer_succeeds_and_is_stored_once(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)
    headers = {"Idempotency-Key": str(uuid4())}
    await answer_request(portal_user, request, headers=headers)

    response = await answer_request(portal_user, request, headers=headers)

    assert response.status_code == 200
    assert (await admin.get(f"/threads/{client_thread_id}")).json()["lastSequence"] == 2


async def test_open_requests_are_listed_oldest_first(admin, client_thread_id, clock):
    requests = []
    for _ in range(3):
        clock.advance(days=1)
        requests.append(await send_request(admin, client_thread_id))
    await answer_request(admin, requests[0])
    query = {"state": "open", "limit": 1}

    first_page = (await admin.get("/requests", params=query)).json()
    query["cursor"] = first_page["nextCursor"]
    second_page = (await admin.get("/requests", params=query)).json()

    assert first_page["items"] + second_page["items"] == requests[1:]
    assert first_page["totalCount"] == 2


async def test_other_clients_and_firms_cannot_see_a_request(
    admin, other_portal_user, other_admin, client_thread_id
):
    request = await send_request(admin, client_thread_id)

    for actor in [other_portal_user, other_admin]:
        assert (await actor.get("/requests")).json()["items"] == []
        assert (await actor.get(f"/requests/{request['id']}")).status_code == 404
        assert (await answer_request(actor, request)).status_code == 404


async def test_client_cannot_send_or_withdraw(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)

    sent = await portal_user.post("/requests", json={"threadId": client_thread_id, "question": "?"})
    withdrawn = await portal_user.post(f"/requests/{request['id']}/withdraw")

    assert (sent.status_code, withdrawn.status_code) == (404, 404)


async def test_request_needs_a_client_thread(admin, job_thread_id):
    response = await admin.post("/requests", json={"threadId": job_thread_id, "question": "?"})

    assert response.json()["code"] == "client_thread_required"


async def test_request_refuses_another_clients_job(admin, factory, firm, client_thread_id):
    job = await factory.create_job(await factory.create_client(firm), admin)

    response = await admin.post(
        "/requests", json={"threadId": client_thread_id, "question": "?", "jobId": str(job.id)}
    )

    assert response.json()["code"] == "job_client_mismatch"


async def test_request_can_set_its_job_to_awaiting_client(preparer, job, client_thread_id):
    await send_job_request(preparer, client_thread_id, job)

    assert await get_status(preparer, job) == "awaitingClient"


async def test_request_is_sent_although_its_job_has_closed(
    admin, factory, client, client_thread_id
):
    job = await factory.create_job(client, admin, status=JobStatus.CANCELLED)

    await send_job_request(admin, client_thread_id, job)

    assert await get_status(admin, job) == "cancelled"


async def test_job_resumes_when_its_last_request_closes(
    preparer, portal_user, job, client_thread_id
):
    first, second = [await send_job_request(preparer, client_thread_id, job) for _ in range(2)]

    await answer_request(portal_user, first)
    assert await get_status(preparer, job) == "awaitingClient"

    await preparer.post(f"/requests/{second['id']}/withdraw")
    assert await get_status(preparer, job) == "inProgress"


async def test_client_with_messages_and_answers_can_be_deleted(
    admin, client, portal_user, client_thread_id
):
    await answer_request(portal_user, await send_request(admin, client_thread_id))

    assert (await admin.delete(f"/clients/{client.id}")).status_code == 204
