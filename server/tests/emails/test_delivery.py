import asyncio
import socket

import pytest
from sqlalchemy import func, select

from tests.accounts import generate_email
from tests.mail_sink import get_body
from tickbook.emails.models import OutboxEmail


async def enqueue_invite(admin):
    email = generate_email()
    await admin.post("/invites", json={"email": email, "role": "staff"})
    return email


@pytest.fixture
def unreachable_settings(mailbox):
    """Settings for a port that is bound and refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield mailbox.sink.create_settings(smtp_port=bound_socket.getsockname()[1])


async def test_sent_email_is_not_kept(admin, mailbox, session_factory):
    assert len(await mailbox.receive(await enqueue_invite(admin))) == 1
    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(OutboxEmail)) == 0


async def test_concurrent_runs_send_each_email_once(admin, mailbox):
    addresses = [await enqueue_invite(admin) for _ in range(8)]
    await asyncio.gather(mailbox.send_outbox(), mailbox.send_outbox(), mailbox.send_outbox())
    assert sorted(message["To"] for message in mailbox.sink.messages) == sorted(addresses)


async def test_names_stay_text(admin, mailbox):
    await admin.patch("/firm", json={"name": "Núñez <b>& Co</b>\nBcc: x@example.com"})
    [message] = await mailbox.receive(await enqueue_invite(admin))
    assert message["Subject"].startswith("Núñez <b>& Co</b> Bcc: x@example.com has invited")
    assert "Núñez <b>& Co</b>" in get_body(message)
    assert "<b>" not in get_body(message, "html")


async def test_failed_email_waits_before_its_retry(admin, mailbox, unreachable_settings, clock):
    address = await enqueue_invite(admin)
    await mailbox.send_outbox(unreachable_settings)
    assert await mailbox.receive(address) == []
    clock.advance(seconds=2)
    assert len(await mailbox.receive(address)) == 1


async def test_email_goes_out_within_a_minute_of_a_long_outage(
    admin, mailbox, unreachable_settings, clock
):
    address = await enqueue_invite(admin)
    for _ in range(48):
        clock.advance(hours=1)
        await mailbox.send_outbox(unreachable_settings)
    clock.advance(minutes=1)
    assert len(await mailbox.receive(address)) == 1


async def test_refused_recipient_does_not_block_the_others(admin, mailbox, clock, caplog):
    refused_address = await enqueue_invite(admin)
    mailbox.sink.refused_addresses.add(refused_address)
    clock.advance(seconds=1)
    assert len(await mailbox.receive(await enqueue_invite(admin))) == 1
    assert "SMTP status 550" in caplog.text


async def test_email_with_an_expired_code_is_not_sent(anonymous, admin, mailbox, clock):
    await anonymous.post("/auth/forgot-password", json={"email": admin.member.email})
    clock.advance(minutes=30)
    assert await mailbox.receive(admin.member.email) == []
