import asyncio

import pytest

from tests.mail_sink import get_body
from tests.thread_helpers import mark_read, post_message
from tickbook.notifications.unread_messages import notify_unread_messages


@pytest.fixture
def run_task(session_factory, clock):
    async def run_task(after_minutes=0):
        clock.advance(minutes=after_minutes)
        async with session_factory() as session:
            await notify_unread_messages(session, clock.now)

    return run_task


@pytest.fixture
def count_emails(mailbox):
    async def count_emails(actor):
        return len(await mailbox.receive(actor.member.email))

    return count_emails


@pytest.fixture
async def message(portal_user, client_thread_id, job):
    return await post_message(portal_user, client_thread_id, "The oven cost $4,100")


async def test_email_waits_30_minutes(count_emails, run_task, preparer, message):
    await run_task(after_minutes=29)
    assert await count_emails(preparer) == 0

    await run_task(after_minutes=1)
    assert await count_emails(preparer) == 1


async def test_email_names_the_client_and_omits_the_text(mailbox, run_task, preparer, message):
    await run_task(after_minutes=30)

    [email] = await mailbox.receive(preparer.member.email)

    assert email["Subject"] == "Unread message from Harbor Light Bakery"
    assert "oven" not in get_body(email) + get_body(email, "html")


async def test_new_assignee_gets_the_email_with_a_link_to_the_thread(
    mailbox, count_emails, run_task, admin, preparer, job, message
):
    await admin.patch(f"/jobs/{job.id}", json={"assigneeUid": str(admin.uid)})

    await run_task(after_minutes=30)

    [email] = await mailbox.receive(admin.member.email)
    assert f"tickbook://thread/{message['threadId']}" in get_body(email)
    assert await count_emails(preparer) == 0


async def test_new_assignee_gets_an_unread_count_for_the_emailed_messages(
    factory, firm, run_task, admin, portal_user, job, message
):
    await run_task(after_minutes=30)
    for _ in range(2):
        await post_message(portal_user, message["threadId"])
    assignee = await factory.create_actor(firm)
    await admin.patch(f"/jobs/{job.id}", json={"assigneeUid": assignee.uid})

    await run_task(after_minutes=30)

    assert (await assignee.get("/threads/unread-counts")).json()["client"] == 2


async def test_email_does_not_count_a_message_twice(run_task, preparer, message):
    await run_task(after_minutes=30)

    assert (await preparer.get("/threads/unread-counts")).json()["client"] == 1


async def test_only_assignees_are_emailed(count_emails, run_task, admin, reviewer, message):
    await run_task(after_minutes=30)

    assert [await count_emails(admin), await count_emails(reviewer)] == [0, 0]


async def test_admins_are_emailed_without_an_open_job(count_emails, run_task, admin, job, message):
    await admin.patch(f"/jobs/{job.id}", json={"status": "cancelled"})

    await run_task(after_minutes=30)

    assert await count_emails(admin) == 1


async def test_admins_are_emailed_when_the_assignee_is_disabled(
    count_emails, run_task, admin, preparer, message
):
    await admin.patch(f"/members/{preparer.uid}", json={"active": False})

    await run_task(after_minutes=30)

    assert [await count_emails(admin), await count_emails(preparer)] == [1, 0]


async def test_read_message_sends_no_email(count_emails, run_task, preparer, message):
    await mark_read(preparer, message["threadId"], 1)

    await run_task(after_minutes=30)

    assert await count_emails(preparer) == 0


async def test_toggle_stops_the_email(count_emails, run_task, preparer, message):
    await preparer.patch("/me", json={"notifyUnreadMessage": False})

    await run_task(after_minutes=30)

    assert await count_emails(preparer) == 0


async def test_staff_message_sends_no_email(
    count_emails, run_task, admin, preparer, job, client_thread_id
):
    await post_message(admin, client_thread_id)

    await run_task(after_minutes=30)

    assert await count_emails(preparer) == 0


async def test_one_email_covers_a_run_of_unread_messages(
    count_emails, run_task, preparer, portal_user, message
):
    await run_task(after_minutes=30)
    await post_message(portal_user, message["threadId"])

    await run_task(after_minutes=30)

    assert await count_emails(preparer) == 1


async def test_reading_starts_a_new_run(count_emails, run_task, preparer, portal_user, message):
    await run_task(after_minutes=30)
    await mark_read(preparer, message["threadId"], 1)
    await post_message(portal_user, message["threadId"])

    await run_task(after_minutes=30)

    assert await count_emails(preparer) == 2


async def test_two_concurrent_runs_send_one_email(count_emails, run_task, clock, preparer, message):
    clock.advance(minutes=30)

    await asyncio.gather(run_task(), run_task())

    assert await count_emails(preparer) == 1
