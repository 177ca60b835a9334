"""The codes that people type: invite, password reset and recovery codes."""

import hmac
import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from tickbook.core.settings import ApiSettings

# Without 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def _normalize_code(code: str) -> str:
    return "".join(code.replace("-", "").split()).upper()


EnteredCode = Annotated[str, StringConstraints(max_length=64), AfterValidator(_normalize_code)]


def generate_code(length: int = 8) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def hash_code(settings: ApiSettings, code: str) -> str:
    """Hash with a key, because an unkeyed hash of 8 characters can be searched exhaustively."""
    return hmac.new(settings.credential_key, f"code:{code}".encode(), "sha256").hexdigest()
