import asyncio
import socket
from datetime import UTC, datetime

import pytest

from tests.mail_sink import get_body
from tests.thread_helpers import send_request
from tickbook.notifications.requests import notify_due_requests

MARCH_12_8_AM_IN_CHICAGO = datetime(2027, 3, 12, 14, tzinfo=UTC)


@pytest.fixture
def run_task(session_factory, clock):
    async def run_task():
        async with session_factory.begin() as session:
            await notify_due_requests(session, clock.now)

    return run_task


@pytest.fixture
def receive_reminders(mailbox, portal_user):
    async def receive_reminders():
        emails = await mailbox.receive(portal_user.member.email)
        return [email for email in emails if email["Subject"].startswith("Reminder")]

    return receive_reminders


@pytest.fixture
async def due_request(admin, client_thread_id, clock):
    request = await send_request(admin, client_thread_id, dueDate="2027-03-12")
    clock.now = MARCH_12_8_AM_IN_CHICAGO
    return request


async def test_new_request_email_has_the_due_date_and_no_question(
    mailbox, admin, portal_user, client_thread_id
):
    await send_request(admin, client_thread_id, dueDate="2027-03-12")

    [email] = await mailbox.receive(portal_user.member.email)

    assert email["Subject"] == "New request from Okafor & Chen CPAs"
    assert "Friday, March 12" in get_body(email)
    assert "oven" not in get_body(email) + get_body(email, "html")


async def test_new_request_email_links_to_the_thread(mailbox, admin, portal_user, client_thread_id):
    await send_request(admin, client_thread_id)

    [email] = await mailbox.receive(portal_user.member.email)

    assert f"tickbook://thread/{client_thread_id}" in get_body(email)
    assert f'href="tickbook://thread/{client_thread_id}"' in get_body(email, "html")


async def test_new_request_skips_other_clients_and_members_who_opted_out(
    mailbox, admin, portal_user, other_portal_user, client_thread_id
):
    await portal_user.patch("/me", json={"notifyNewRequest": False})

    await send_request(admin, client_thread_id)

    await mailbox.send_outbox()
    assert mailbox.sink.messages == []


async def test_email_goes_out_after_an_smtp_outage(
    mailbox, clock, admin, portal_user, client_thread_id
):
    await send_request(admin, client_thread_id)
    with socket.socket() as unreachable:
        unreachable.bind(("127.0.0.1", 0))
        port = unreachable.getsockname()[1]
        await mailbox.send_outbox(mailbox.sink.create_settings(smtp_port=port))
    clock.advance(minutes=5)

    assert len(await mailbox.receive(portal_user.member.email)) == 1


async def test_reminder_waits_for_8_am_on_the_due_date_in_the_firms_time_zone(
    receive_reminders, run_task, clock, due_request
):
    clock.advance(minutes=-1)
    await run_task()
    assert await receive_reminders() == []

    clock.advance(minutes=1)
    await run_task()
    assert len(await receive_reminders()) == 1


async def test_reminder_waits_4_hours_after_a_request_due_the_same_day(
    receive_reminders, run_task, clock, admin, client_thread_id
):
    clock.now = MARCH_12_8_AM_IN_CHICAGO
    await send_request(admin, client_thread_id, dueDate="2027-03-12")

    await run_task()
    assert await receive_reminders() == []

    clock.advance(hours=4)
    await run_task()
    assert len(await receive_reminders()) == 1


async def test_reminder_is_sent_once(receive_reminders, run_task, due_request):
    await asyncio.gather(run_task(), run_task())
    await run_task()

    assert len(await receive_reminders()) == 1


async def test_requests_due_together_share_a_reminder(
    receive_reminders, run_task, clock, admin, client_thread_id
):
    for _ in range(2):
        await send_request(admin, client_thread_id, dueDate="2027-03-12")
    clock.now = MARCH_12_8_AM_IN_CHICAGO

    await run_task()

    [email] = await receive_reminders()
    assert "2 requests" in get_body(email)


async def test_closed_request_gets_no_reminder(receive_reminders, run_task, admin, due_request):
    await admin.post(f"/requests/{due_request['id']}/withdraw")

    await run_task()

    assert await receive_reminders() == []


async def test_toggle_stops_the_reminder(receive_reminders, run_task, portal_user, due_request):
    await portal_user.patch("/me", json={"notifyRequestDue": False})

    await run_task()

    assert await receive_reminders() == []
