from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, LargeBinary, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base


class TwoStepCredential(Base):
    """A member's authenticator. Sign-in checks it while `Member.two_step_enabled` is set."""

    __tablename__ = "two_step_credentials"

    member_uid: Mapped[UUID] = mapped_column(
        ForeignKey("members.uid", ondelete="CASCADE"), primary_key=True
    )
    # The TOTP secret is derived from this seed and a server key, and is never stored.
    seed: Mapped[bytes | None] = mapped_column(LargeBinary)
    last_used_timecode: Mapped[int] = mapped_column(BigInteger, default=0)
    recovery_code_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # A set-up that no code has confirmed yet.
    pending_seed: Mapped[bytes | None] = mapped_column(LargeBinary)
    pending_recovery_code_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
