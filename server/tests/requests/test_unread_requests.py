from tests.thread_helpers import answer_request, post_message, send_request


async def get_unread_count(actor):
    return (await actor.get("/threads/unread-counts")).json()["total"]


async def test_requests_that_a_client_answers_are_read(admin, portal_user, client_thread_id):
    requests = [await send_request(admin, client_thread_id) for _ in range(2)]

    for request in reversed(requests):
        await answer_request(portal_user, request)

    assert await get_unread_count(portal_user) == 0


async def test_answer_leaves_a_later_message_unread(admin, portal_user, client_thread_id):
    request = await send_request(admin, client_thread_id)
    await post_message(admin, client_thread_id)

    await answer_request(portal_user, request)

    assert await get_unread_count(portal_user) == 1


async def test_answer_does_not_mark_an_earlier_message_read(admin, portal_user, client_thread_id):
    await post_message(admin, client_thread_id)

    await answer_request(portal_user, await send_request(admin, client_thread_id))

    thread = (await portal_user.get(f"/threads/{client_thread_id}")).json()
    assert thread["lastReadSequence"] == 0


async def test_answer_is_unread_for_staff(admin, portal_user, client_thread_id):
    await answer_request(portal_user, await send_request(admin, client_thread_id))

    assert await get_unread_count(admin) == 1
