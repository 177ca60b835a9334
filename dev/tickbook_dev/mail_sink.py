"""An SMTP server on loopback that prints each email and writes it as an .eml file."""

import argparse
import asyncio
import contextlib
import email
import email.policy
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


def print_email(content: bytes) -> None:
    message = email.message_from_bytes(content, policy=email.policy.default)
    body = message.get_body(preferencelist=("plain",))
    print(f"\n--- Email to {message['To']}: {message['Subject']}")
    print(body.get_content() if body else "(no text part)", flush=True)


class MailSink:
    def __init__(self, mail_directory: Path, is_quiet: bool) -> None:
        self._mail_directory = mail_directory
        self._is_quiet = is_quiet

    def save_email(self, content: bytes) -> None:
        self._mail_directory.mkdir(parents=True, exist_ok=True)
        # The rename keeps readers of *.eml from seeing a partial file.
        partial_path = self._mail_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(content)
        partial_path.rename(partial_path.with_suffix(".eml"))

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name
        content = envelope.original_content or b""
        self.save_email(content)
        if not self._is_quiet:
            print_email(content)
        return "250 OK"


async def serve_smtp(port: int, sink: MailSink) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("port", type=int)
    parser.add_argument("mail_directory", type=Path)
    parser.add_argument("--quiet", action="store_true", help="do not print the emails")
    arguments = parser.parse_args()
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(arguments.port, MailSink(arguments.mail_directory, arguments.quiet)))
