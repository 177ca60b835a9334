"""Stored responses of writes, so that a repeated `Idempotency-Key` changes nothing."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fastapi import Response
from sqlalchemy import ForeignKey, Index, LargeBinary, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base
from tickbook.core.errors import ErrorResponse, InvalidInputError, NotFoundError

_ID_PATTERN = re.compile(rb"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}")


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"
    __table_args__ = (
        # With `fastupdate`, one write in thousands would pay for merging the pending entries.
        Index(None, "body_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    member_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    operation: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes] = mapped_column(LargeBinary)
    body_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """Every id in `body`, by which the responses about a deleted row are found."""
    created_at: Mapped[datetime] = mapped_column(index=True)


IS_BATCH_WRITE = IdempotencyRecord.operation.regexp_match("/(bulk|import)")
IS_TEAM_WRITE = IdempotencyRecord.operation.regexp_match(" /(members|invites)")

Index(
    "ix_idempotency_records_batch_or_team",
    IdempotencyRecord.member_uid,
    postgresql_where=IS_BATCH_WRITE | IS_TEAM_WRITE,
)


@dataclass(frozen=True, slots=True)
class IdempotentWrite:
    member_uid: UUID
    key: UUID
    operation: str
    """The method and path, such as `PATCH /jobs/<id>`."""
    created_at: datetime


_ERASED_ERROR = ErrorResponse(code="not_found", message="The subject of this write is deleted")

ERASED_RESPONSE = {
    "status_code": NotFoundError.status_code,
    "body": _ERASED_ERROR.model_dump_json().encode(),
    "body_ids": [],
}
"""The column values that replace a stored response about a deleted job, client or account."""

_INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


async def store_response(session: AsyncSession, write: IdempotentWrite, response: Response) -> bool:
    """Record `response` in the write's transaction. Return False if the key is already used."""
    body = bytes(response.body)
    connection = await session.connection()
    result = await connection.execute(
        _INSERT_RECORD,
        {
            "member_uid": write.member_uid,
            "key": write.key,
            "operation": write.operation,
            "status_code": response.status_code,
            "body": body,
            "body_ids": [UUID(text.decode()) for text in set(_ID_PATTERN.findall(body))],
            "created_at": write.created_at,
        },
    )
    return result.first() is not None


async def find_stored_response(session: AsyncSession, write: IdempotentWrite) -> Response | None:
    record = await session.get(IdempotencyRecord, (write.member_uid, write.key))
    if record is None:
        return None
    if record.operation != write.operation:
        raise InvalidInputError(
            "idempotency_key_reused", f"Idempotency-Key {write.key} was used for {record.operation}"
        )
    return Response(record.body, record.status_code, media_type="application/json")
