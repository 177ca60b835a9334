import asyncio

from tests.thread_helpers import mark_read, post_message


async def get_counts(actor):
    return (await actor.get("/threads/unread-counts")).json()


async def get_total(actor):
    return (await get_counts(actor))["total"]


async def test_own_messages_are_never_unread(preparer, reviewer, job_thread_id):
    await post_message(preparer, job_thread_id)
    await post_message(reviewer, job_thread_id)
    await post_message(preparer, job_thread_id)

    assert (await preparer.get(f"/threads/{job_thread_id}")).json()["unreadCount"] == 1


async def test_totals_are_split_by_kind(
    preparer, reviewer, portal_user, job_thread_id, client_thread_id
):
    await post_message(reviewer, job_thread_id)
    await post_message(portal_user, client_thread_id)
    await post_message(portal_user, client_thread_id)

    assert await get_counts(preparer) == {"internal": 1, "client": 2, "total": 3}


async def test_message_does_not_raise_the_count_of_a_non_member(admin, preparer, job_thread_id):
    await post_message(preparer, job_thread_id)

    assert await get_total(admin) == 0


async def test_mention_raises_the_count_from_that_message_on(admin, preparer, job_thread_id):
    for body in ["Before", "@Dan Okafor, please look", "After"]:
        await post_message(preparer, job_thread_id, body)

    assert await get_total(admin) == 2


async def test_mention_by_staff_counts_in_a_client_thread(admin, preparer, client_thread_id):
    await post_message(admin, client_thread_id, "@Sam Patel will call you")

    assert await get_total(preparer) == 1


async def test_client_cannot_mention_staff(portal_user, preparer, client_thread_id):
    await post_message(portal_user, client_thread_id, "@Sam Patel")

    assert await get_total(preparer) == 0


async def test_read_mark_leaves_later_messages_unread(preparer, reviewer, job_thread_id):
    for _ in range(3):
        await post_message(reviewer, job_thread_id)

    assert (await mark_read(preparer, job_thread_id, 2))["unreadCount"] == 1


async def test_read_mark_never_moves_backward(preparer, reviewer, job_thread_id):
    for _ in range(2):
        await post_message(reviewer, job_thread_id)
    await mark_read(preparer, job_thread_id, 2)

    read_mark = await mark_read(preparer, job_thread_id, 1)

    assert (read_mark["lastReadSequence"], read_mark["unreadCount"]) == (2, 0)


async def test_read_mark_stops_at_the_last_message(preparer, reviewer, job_thread_id):
    await post_message(reviewer, job_thread_id)

    assert (await mark_read(preparer, job_thread_id, 99))["lastReadSequence"] == 1


async def test_concurrent_reading_and_posting_keep_the_count(preparer, reviewer, job_thread_id):
    for sequence in range(8):
        await asyncio.gather(
            post_message(reviewer, job_thread_id), mark_read(preparer, job_thread_id, sequence)
        )
        assert await get_total(preparer) == 1


async def test_client_count_includes_messages_from_before_their_invite(
    factory, firm, client, admin, client_thread_id, job_thread_id
):
    await post_message(admin, client_thread_id)
    await post_message(admin, job_thread_id)

    portal_user = await factory.create_actor(firm, role="client", client_id=client.id)

    assert await get_counts(portal_user) == {"internal": 0, "client": 1, "total": 1}


async def test_unread_filter_lists_only_threads_with_a_count(
    preparer, reviewer, job_thread_id, client_thread_id
):
    await post_message(reviewer, job_thread_id)
    await post_message(preparer, client_thread_id)

    page = (await preparer.get("/threads", params={"unread": True})).json()

    assert [thread["id"] for thread in page["items"]] == [job_thread_id]


async def test_deleting_a_job_clears_its_count(admin, preparer, job, job_thread_id):
    await post_message(admin, job_thread_id)

    await admin.delete(f"/jobs/{job.id}")

    assert await get_total(preparer) == 0
