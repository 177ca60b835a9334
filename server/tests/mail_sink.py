import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import delete

from tickbook.core.settings import SmtpSettings
from tickbook.emails.delivery import send_due_emails
from tickbook.emails.models import OutboxEmail


class MailSink:
    """An aiosmtpd handler that keeps every message."""

    def __init__(self):
        self.messages = []
        self.refused_addresses = set()
        self.port = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_addresses:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def create_settings(self, **fields):
        defaults = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_sender": "Tickbook <no-reply@example.com>",
        }
        return SmtpSettings(**defaults | fields)


@asynccontextmanager
async def run_mail_sink(implicit_tls_context=None, **smtp_options):
    sink = MailSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", **smtp_options),
        "127.0.0.1",
        0,
        ssl=implicit_tls_context,
    )
    sink.port = server.sockets[0].getsockname()[1]
    try:
        yield sink
    finally:
        server.close()


class Mailbox:
    def __init__(self, sink, session_factory, clock):
        self.sink = sink
        self.session_factory = session_factory
        self.clock = clock

    async def send_outbox(self, smtp_settings=None):
        async with self.session_factory() as session:
            smtp_settings = smtp_settings or self.sink.create_settings()
            await send_due_emails(session, self.clock(), smtp_settings)

    async def receive(self, address):
        """Send the outbox, and return every message so far for `address`."""
        await self.send_outbox()
        return [message for message in self.sink.messages if message["To"] == address]

    async def receive_code(self, address):
        messages = await self.receive(address)
        return re.search(r"^Code: (\w{8})\s*$", get_body(messages[-1]), re.MULTILINE)[1]


def get_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


@pytest.fixture
async def mailbox(session_factory, clock):
    """An SMTP server on loopback, and an outbox without the emails of earlier tests."""
    async with session_factory.begin() as session:
        await session.execute(delete(OutboxEmail))
    async with run_mail_sink() as sink:
        yield Mailbox(sink, session_factory, clock)
