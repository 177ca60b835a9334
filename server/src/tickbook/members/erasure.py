"""Removal of the copies of a deleted job's, client's or account's details."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.core.idempotency import ERASED_RESPONSE, IdempotencyRecord
from tickbook.emails.models import OutboxEmail
from tickbook.members.models import Member


async def erase_stored_responses(
    session: AsyncSession, firm_id: UUID, texts: Collection[str], condition: ColumnElement[bool]
) -> None:
    """Erase the staff's stored responses that meet `condition` and contain one of `texts`.

    The records stay, so that a repeated write is still not applied again.
    """
    staff_uids = select(Member.uid).where(Member.firm_id == firm_id, Member.client_id.is_(None))
    matches = [
        func.pg_catalog.position(IdempotencyRecord.body, text.encode()) > 0 for text in texts
    ]
    # With AND, the planner may search a body, which it must decompress, before testing `condition`.
    is_match = case((condition, or_(*matches)), else_=False)
    await session.execute(
        update(IdempotencyRecord)
        .where(IdempotencyRecord.member_uid.in_(staff_uids), is_match)
        .values(ERASED_RESPONSE)
        .execution_options(synchronize_session=False)
    )


async def delete_unsent_emails(
    session: AsyncSession, firm_id: UUID, recipients: Collection[str]
) -> None:
    await session.execute(
        delete(OutboxEmail).where(
            OutboxEmail.firm_id == firm_id, OutboxEmail.recipient.in_(recipients)
        )
    )
