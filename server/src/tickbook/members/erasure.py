"""Removal of the copies of a deleted job's, client's or account's details."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.core.idempotency import ERASED_RESPONSE, IdempotencyRecord
from tickbook.emails.models import OutboxEmail
from tickbook.members.models import Member


async def _erase_responses(
    session: AsyncSession, firm_id: UUID, condition: ColumnElement[bool]
) -> None:
    """The records stay, so that a repeated write is still not applied again."""
    staff_uids = select(Member.uid).where(Member.firm_id == firm_id, Member.client_id.is_(None))
    await session.execute(
        update(IdempotencyRecord)
        .where(IdempotencyRecord.member_uid.in_(staff_uids), condition)
        .values(ERASED_RESPONSE)
        .execution_options(synchronize_session=False)
    )


async def erase_responses_by_id(session: AsyncSession, firm_id: UUID, ids: Sequence[UUID]) -> None:
    """Erase the staff's stored responses that hold one of `ids`."""
    await _erase_responses(session, firm_id, IdempotencyRecord.body_ids.overlap(ids))


async def erase_responses_by_text(
    session: AsyncSession, firm_id: UUID, texts: Collection[str], condition: ColumnElement[bool]
) -> None:
    """Erase the staff's stored responses that meet `condition` and contain one of `texts`.

    `condition` is `IS_BATCH_WRITE` or `IS_TEAM_WRITE`, whose few records have an index.
    """
    matches = [
        func.pg_catalog.position(IdempotencyRecord.body, text.encode()) > 0 for text in texts
    ]
    await _erase_responses(session, firm_id, condition & or_(*matches))


async def delete_unsent_emails(
    session: AsyncSession, firm_id: UUID, recipients: Collection[str]
) -> None:
    await session.execute(
        delete(OutboxEmail).where(
            OutboxEmail.firm_id == firm_id, OutboxEmail.recipient.in_(recipients)
        )
    )
