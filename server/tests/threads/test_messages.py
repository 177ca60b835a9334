import asyncio
from uuid import uuid4

import pytest

from tests.responses import get_error
from tests.thread_helpers import post_message
from tickbook.threads.mentions import find_mentioned_uids


async def list_messages(actor, thread_id, **query):
    return (await actor.get(f"/threads/{thread_id}/messages", params=query)).json()


async def test_pages_run_newest_first_and_ignore_later_messages(admin, client_thread_id):
    for body in "abc":
        await post_message(admin, client_thread_id, body)
    first_page = await list_messages(admin, client_thread_id, limit=2)
    await post_message(admin, client_thread_id, "d")

    second_page = await list_messages(
        admin, client_thread_id, limit=2, cursor=first_page["nextCursor"]
    )

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["c", "b", "a"]
    assert second_page["nextCursor"] is None


async def test_concurrent_messages_get_sequences_without_gaps(admin, preparer, client_thread_id):
    messages = await asyncio.gather(
        *(post_message(actor, client_thread_id) for actor in [admin, preparer] * 5)
    )

    assert sorted(message["sequence"] for message in messages) == list(range(1, 11))


async def test_times_follow_the_sequence_when_the_clock_steps_back(admin, client_thread_id, clock):
    first = await post_message(admin, client_thread_id)
    clock.advance(seconds=-5)

    assert (await post_message(admin, client_thread_id))["sentAt"] == first["sentAt"]


async def test_concurrent_repeats_are_stored_once(admin, client_thread_id):
    body = {"id": str(uuid4()), "body": "Hello"}
    path = f"/threads/{client_thread_id}/messages"

    responses = await asyncio.gather(*(admin.post(path, json=body) for _ in range(4)))

    assert [response.json()["sequence"] for response in responses] == [1] * 4


async def test_id_of_a_hidden_message_does_not_reveal_it(
    admin, portal_user, client_thread_id, job_thread_id
):
    internal = await post_message(admin, job_thread_id, "Internal remark")

    response = await portal_user.post(
        f"/threads/{client_thread_id}/messages", json={"id": internal["id"], "body": "Hello"}
    )

    assert get_error(response) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("body", "code"),
    [(" \n", "string_too_short"), ("x" * 4001, "string_too_long"), ("000-00-0042", "full_tax_id")],
    ids=["empty", "long", "tax_id"],
)
async def test_invalid_body_is_refused(admin, client_thread_id, body, code):
    response = await admin.post(f"/threads/{client_thread_id}/messages", json={"body": body})

    assert response.json()["fieldErrors"][0]["code"] == code


async def test_length_is_counted_in_code_points(admin, client_thread_id):
    assert (await post_message(admin, client_thread_id, "😀" * 4000))["body"] == "😀" * 4000


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("@sam patel, see this", {"patel"}),
        ("@Sam and @J. (Jr)", {"sam", "junior"}),
        ("Write to office@Sam.example", set()),
        ("@Samantha", set()),
    ],
)
def test_mention_is_a_whole_display_name(body, expected):
    names = {"sam": "Sam", "patel": "Sam Patel", "junior": "J. (Jr)"}

    assert find_mentioned_uids(body, names) == expected


async def test_before_sequence_starts_the_page_below_it(admin, client_thread_id):
    for body in "abc":
        await post_message(admin, client_thread_id, body)

    page = await list_messages(admin, client_thread_id, beforeSequence=3)

    assert [item["body"] for item in page["items"]] == ["b", "a"]
