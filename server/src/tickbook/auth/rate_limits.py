"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, text, update
from sqlalchemy.dialects.postgresql import insert

from tickbook.auth.context import SecurityContext
from tickbook.auth.models import AttemptCounter
from tickbook.core.errors import RateLimitError


@dataclass(frozen=True, slots=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def create_bucket(self, *subjects: object) -> "Bucket":
        """Name the counter of `subjects`, such as an email address and an IP address."""
        digest = sha256(repr([str(subject) for subject in subjects]).encode()).hexdigest()
        return Bucket(self, f"{self.name}:{digest}")


@dataclass(frozen=True, slots=True)
class Bucket:
    limit: RateLimit
    key: str


LOGIN_BY_EMAIL_AND_IP = RateLimit("login_email_ip", 10, timedelta(minutes=15))
LOGIN_BY_EMAIL = RateLimit("login_email", 50, timedelta(minutes=15))
LOGIN_BY_IP = RateLimit("login_ip", 300, timedelta(minutes=15))
TWO_STEP_BY_MEMBER = RateLimit("two_step", 5, timedelta(minutes=15))
PASSWORD_CHECK_BY_MEMBER = RateLimit("password_check", 10, timedelta(minutes=15))
RESET_EMAIL_BY_EMAIL = RateLimit("reset_email", 5, timedelta(minutes=30))
RESET_CODE_BY_EMAIL = RateLimit("reset_code", 10, timedelta(minutes=30))
RESET_BY_IP = RateLimit("reset_ip", 300, timedelta(minutes=15))
ADDRESS_EMAIL_BY_MEMBER = RateLimit("address_email", 5, timedelta(minutes=30))
ADDRESS_CODE_BY_MEMBER = RateLimit("address_code", 10, timedelta(minutes=30))
INVITE_CODE_BY_IP = RateLimit("invite_code", 30, timedelta(minutes=5))
INVITE_EMAIL_BY_MEMBER = RateLimit("invite_email", 500, timedelta(hours=1))
FIRM_CREATION_BY_IP = RateLimit("firm_creation", 30, timedelta(minutes=5))


async def count_attempt(security: SecurityContext, buckets: Sequence[Bucket]) -> None:
    """Count one attempt in each of `buckets`, or raise RateLimitError if one is full.

    The error rolls the transaction back, so a refused attempt is counted in no bucket. One
    person's retries therefore cannot fill the bucket of an IP address that an office shares.
    """
    is_expired = AttemptCounter.expires_at <= security.now
    for bucket in buckets:
        window_end = security.now + bucket.limit.window
        result = await security.session.execute(
            insert(AttemptCounter)
            .values(key=bucket.key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key],
                set_={
                    "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
                },
            )
            .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > bucket.limit.max_attempt_count:
            raise RateLimitError(math.ceil((expires_at - security.now).total_seconds()))


async def commit_attempt(security: SecurityContext, buckets: Sequence[Bucket]) -> None:
    """Count an attempt before it is checked, and commit. Call it before the request writes.

    The commit keeps the count when the request then fails, and returns the connection to the
    pool, so that none is held during a password hash that follows.
    """
    # Attempts from one address queue on one row, so its lock must not wait for a disk flush.
    await security.session.execute(text("SET LOCAL synchronous_commit = off"))
    await count_attempt(security, buckets)
    await security.session.commit()


async def refund_attempt(security: SecurityContext, buckets: Sequence[Bucket]) -> None:
    """Uncount an attempt that succeeded, so that only failures fill `buckets`."""
    for bucket in buckets:
        await security.session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == bucket.key, AttemptCounter.attempt_count > 0)
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
