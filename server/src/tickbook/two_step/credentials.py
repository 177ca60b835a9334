"""Verification of authenticator (TOTP) and recovery codes. Each code is accepted once."""

import hmac
from base64 import b32encode

from pyotp import TOTP
from pyotp.exceptions import OTPVerificationError
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.codes import generate_code, hash_code
from tickbook.auth.context import SecurityContext
from tickbook.core.settings import ApiSettings
from tickbook.members.models import Member
from tickbook.two_step.models import TwoStepCredential

_SECRET_BYTE_COUNT = 20
_RECOVERY_CODE_COUNT = 10
_RECOVERY_CODE_LENGTH = 10


def create_totp(settings: ApiSettings, seed: bytes) -> TOTP:
    digest = hmac.digest(settings.credential_key, b"totp:" + seed, "sha256")
    return TOTP(b32encode(digest[:_SECRET_BYTE_COUNT]).decode())


def redeem_totp_code(security: SecurityContext, credential: TwoStepCredential, code: str) -> bool:
    """Accept the code of the current or an adjacent period, if later than the last one used."""
    if credential.seed is None:
        return False
    totp = create_totp(security.settings, credential.seed)
    try:
        timecode = totp.verify_and_get_timecode(code, for_time=security.now, valid_window=1)
    except OTPVerificationError:
        return False
    if timecode <= credential.last_used_timecode:
        return False
    credential.last_used_timecode = timecode
    return True


def _redeem_recovery_code(settings: ApiSettings, credential: TwoStepCredential, code: str) -> bool:
    code_hash = hash_code(settings, code)
    if code_hash not in credential.recovery_code_hashes:
        return False
    credential.recovery_code_hashes = [
        other_hash for other_hash in credential.recovery_code_hashes if other_hash != code_hash
    ]
    return True


async def redeem_two_step_code(security: SecurityContext, member: Member, code: str) -> bool:
    """Use up an authenticator or recovery code of `member`, whose row the caller has locked."""
    credential = await security.session.get_one(TwoStepCredential, member.uid)
    return redeem_totp_code(security, credential, code) or _redeem_recovery_code(
        security.settings, credential, code
    )


def generate_recovery_codes(settings: ApiSettings) -> tuple[list[str], list[str]]:
    """Return new codes, formatted for display, and their hashes."""
    codes = [generate_code(_RECOVERY_CODE_LENGTH) for _ in range(_RECOVERY_CODE_COUNT)]
    return (
        [f"{code[:5]}-{code[5:]}" for code in codes],
        [hash_code(settings, code) for code in codes],
    )


async def delete_credential(session: AsyncSession, member: Member) -> None:
    member.two_step_enabled = False
    await session.execute(
        delete(TwoStepCredential).where(TwoStepCredential.member_uid == member.uid)
    )
