"""Periodic deletion of rows that have expired."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.models import AttemptCounter, AuthSession, EmailChange, PasswordReset
from tickbook.core.idempotency import IdempotencyRecord
from tickbook.emails.models import OutboxEmail
from tickbook.invites.models import Invite

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=90)


async def purge_expired_rows(session: AsyncSession, now: datetime) -> None:
    for statement in (
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(EmailChange).where(EmailChange.expires_at <= now),
        delete(AttemptCounter).where(AttemptCounter.expires_at <= now),
        # An expired invite stays listed for a while, so that it can be sent again.
        delete(Invite).where(Invite.expires_at <= now - RETENTION_PERIOD),
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - RETENTION_PERIOD),
    ):
        await session.execute(statement)
        # Holding one table's locks at a time cannot deadlock with a request.
        await session.commit()
    unsent_email_ids = await session.scalars(
        delete(OutboxEmail).where(OutboxEmail.expires_at <= now).returning(OutboxEmail.id)
    )
    for email_id in unsent_email_ids:
        logger.error("Email %s expired before it could be sent", email_id)
