"""Parsing of email cells."""

import re
from contextlib import suppress
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from tickbook.client_import.schemas import ImportRowErrorCode
from tickbook.client_import.values import RowError
from tickbook.core.schemas import EmailAddress
from tickbook.core.tax_ids import contains_full_tax_id

_ADDRESS_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
_FIRST_ADDRESS_PATTERN = re.compile(
    r"(?:mailto:|[^@<]*<)?([^\s,;<>@]+)@([^\s,;<>/]+)>?(?:[\s,;/].*)?", re.IGNORECASE
)
_PLAIN_LOCAL_PART_PATTERN = re.compile(r"[\w+-]+(?:\.[\w+-]+)*", re.ASCII)
_MAX_PLAIN_ADDRESS_LENGTH = 64


@lru_cache(maxsize=1024)
def _validate_domain(domain: str) -> str:
    return _ADDRESS_ADAPTER.validate_python(f"a@{domain}").removeprefix("a@")


def _validate_address(local_part: str, domain: str) -> str:
    address = f"{local_part}@{domain}"
    # Validating a domain takes half of a row's time, and the clients of a firm share few domains.
    if (
        len(address) <= _MAX_PLAIN_ADDRESS_LENGTH
        and _PLAIN_LOCAL_PART_PATTERN.fullmatch(local_part)
        and not contains_full_tax_id(address)
    ):
        return f"{local_part.lower()}@{_validate_domain(domain)}"
    return _ADDRESS_ADAPTER.validate_python(address)


def parse_first_email(text: str) -> str:
    """Return the first address of `text`, as `EmailAddress` would validate and normalize it."""
    if match := _FIRST_ADDRESS_PATTERN.fullmatch(text):
        with suppress(ValidationError):
            return _validate_address(match[1], match[2])
    raise RowError(ImportRowErrorCode.INVALID_EMAIL, "email is not valid")
