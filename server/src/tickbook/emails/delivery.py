"""Delivery of the outbox over SMTP."""

import logging
from contextlib import closing
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import parseaddr

from aiosmtplib import (
    SMTP,
    SMTPDataError,
    SMTPException,
    SMTPNotSupported,
    SMTPRecipientsRefused,
    SMTPResponseException,
)
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.core.settings import SmtpSettings
from tickbook.emails.models import OutboxEmail

logger = logging.getLogger(__name__)

_SMTP_TIMEOUT_SECONDS = 20
_MAX_DELAY_AFTER_OUTAGE_SECONDS = 60
_MAX_DELAY_AFTER_REFUSAL_SECONDS = 6 * 3600
_MAX_EMAILS_PER_RUN = 500


def _create_smtp_client(settings: SmtpSettings) -> SMTP:
    return SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
        timeout=_SMTP_TIMEOUT_SECONDS,
    )


def _build_message(email: OutboxEmail, sender: str) -> EmailMessage:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = email.created_at
    # The same on every attempt, so that a mailbox can discard a repeat after a crash.
    message["Message-ID"] = f"<{email.id}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text_body)
    message.add_alternative(email.html_body, subtype="html")
    return message


async def _lock_next_email(session: AsyncSession, now: datetime) -> OutboxEmail | None:
    return await session.scalar(
        select(OutboxEmail)
        .where(OutboxEmail.next_attempt_at <= now, OutboxEmail.expires_at > now)
        .order_by(OutboxEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _describe_error(error: Exception) -> str:
    """Name the error without the server's reply, which may quote the email."""
    cause = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
    if isinstance(cause, SMTPResponseException):
        return f"{type(cause).__name__}, SMTP status {cause.code}"
    return f"{type(cause).__name__}: {cause}"


def _schedule_retry(
    email: OutboxEmail, now: datetime, error: Exception, max_delay_seconds: int
) -> None:
    email.attempt_count += 1
    delay_seconds = min(2**email.attempt_count, max_delay_seconds)
    email.next_attempt_at = now + timedelta(seconds=delay_seconds)
    logger.warning(
        "Email %s failed on attempt %d (%s)", email.id, email.attempt_count, _describe_error(error)
    )


async def _send_email(
    session: AsyncSession, smtp: SMTP, email: OutboxEmail, sender: str, now: datetime
) -> None:
    try:
        await smtp.send_message(_build_message(email, sender))
    except (SMTPRecipientsRefused, SMTPDataError, SMTPNotSupported, ValueError) as error:
        _schedule_retry(email, now, error, _MAX_DELAY_AFTER_REFUSAL_SECONDS)
    else:
        await session.delete(email)


async def send_due_emails(session: AsyncSession, now: datetime, settings: SmtpSettings) -> None:
    """Send the emails that are due, committing after each.

    A row stays locked while it is sent, so that concurrent runs never send the same email.
    """
    with closing(_create_smtp_client(settings)) as smtp:
        for _ in range(_MAX_EMAILS_PER_RUN):
            email = await _lock_next_email(session, now)
            if email is None:
                return
            try:
                if not smtp.is_connected:
                    await smtp.connect()
                await _send_email(session, smtp, email, settings.smtp_sender, now)
            except (SMTPException, OSError) as error:
                # The server is unusable, so the remaining emails wait for the next run.
                _schedule_retry(email, now, error, _MAX_DELAY_AFTER_OUTAGE_SECONDS)
                await session.commit()
                return
            await session.commit()
