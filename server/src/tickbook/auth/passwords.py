"""The password field types, and Argon2 hashing off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

# A hash takes 64 MiB and four threads, so more workers would only starve other requests.
_HASH_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")
_CRYPT_CONTEXT = CryptContext(schemes=["argon2"])


def _reject_control_characters(password: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in password):
        raise PydanticCustomError("control_character", "Password contains a control character")
    return password


NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128), AfterValidator(_reject_control_characters)
]

# Longer than NewPassword: another keyboard may type the same password in decomposed form.
EnteredPassword = Annotated[str, StringConstraints(max_length=512)]


def _normalize_password(password: str) -> str:
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _HASH_EXECUTOR, _CRYPT_CONTEXT.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare in the time of one hash, also when `password_hash` is None."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _HASH_EXECUTOR, _CRYPT_CONTEXT.verify, _normalize_password(password), password_hash
    )
