from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.accounts import PASSWORD, generate_email
from tickbook.auth.models import AttemptCounter, AuthSession, EmailChange, PasswordReset
from tickbook.auth.purge import purge_expired_rows
from tickbook.core.idempotency import IdempotencyRecord
from tickbook.emails.models import OutboxEmail
from tickbook.invites.models import Invite


@pytest.mark.parametrize(
    ("model", "lifetime_minutes"),
    [
        (PasswordReset, 30),
        (EmailChange, 30),
        (AttemptCounter, 60),
        (OutboxEmail, 14 * 24 * 60),
        (AuthSession, 90 * 24 * 60),
        (IdempotencyRecord, 90 * 24 * 60),
        (Invite, 104 * 24 * 60),
    ],
)
async def test_rows_are_purged_when_they_expire(
    owner, anonymous, session_factory, clock, model, lifetime_minutes
):
    async def count_rows_after_purge():
        async with session_factory() as session:
            await purge_expired_rows(session, clock())
            await session.commit()
            return await session.scalar(select(func.count()).select_from(model))

    await anonymous.post("/auth/forgot-password", json={"email": owner.member.email})
    await owner.post(
        "/auth/email-code", json={"email": generate_email(), "currentPassword": PASSWORD}
    )
    await owner.post(
        "/invites",
        json={"email": generate_email(), "role": "staff"},
        headers={"Idempotency-Key": str(uuid4())},
    )
    clock.advance(minutes=lifetime_minutes - 1)
    row_count_before_expiry = await count_rows_after_purge()
    clock.advance(minutes=1)
    assert await count_rows_after_purge() < row_count_before_expiry
