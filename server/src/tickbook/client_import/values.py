"""Parsing of single cells. No error message repeats a cell, which may hold a tax ID."""

import calendar
import re
from functools import lru_cache

from tickbook.client_import.rows import fold_text
from tickbook.client_import.schemas import ImportRowErrorCode
from tickbook.clients.models import ClientKind
from tickbook.core.tax_ids import contains_full_tax_id

_PLACEHOLDER_PATTERN = re.compile(
    r"[\W_]*|0|#?n[/.]?a\.?|none|null|nil|nan|unknown|tbd|pending|applied for|no e-?mail",
    re.IGNORECASE,
)
# The first match wins: "Individual/sole proprietor" is a person, "Personal service corp" is not.
_KIND_PATTERNS = (
    (ClientKind.INDIVIDUAL, re.compile(r"^i$|\b(?:ind|indiv|individuals?|1040\w*|709)\b")),
    (
        ClientKind.BUSINESS,
        re.compile(
            r"^[bcfsx]$|\b(?:biz|bus|business(?:es)?|company|commercial|entity|organi[sz]ation"
            r"|[sc]?corp\w*|llc|llp|partnership|venture|proprietor(?:ship)?|trust|estate|fiduciary"
            r"|nonprofit|profit|exempt|1065|1120\w*|1041|706|94[01]|990\w*|5500)\b"
        ),
    ),
    (
        ClientKind.INDIVIDUAL,
        re.compile(r"\b(?:person|personal|joint|mfj|household|residential|sch(?:edule)? c)\b"),
    ),
)
_ARCHIVED_BY_STATUS = {
    "active": False,
    "current": False,
    "yes": False,
    "y": False,
    "true": False,
    "no": True,
    "n": True,
    "false": True,
    "archived": True,
    "inactive": True,
    "not active": True,
    "former": True,
}
_MONTHS_BY_PREFIX = {calendar.month_abbr[month].lower(): month for month in range(1, 13)}

_TAX_ID_SEPARATOR_PATTERN = re.compile(r"[\s.,'\u2010-\u2015\u2212-]|^(?:ssn|f?ein|i?tin)\W*")
_TAX_ID_PATTERN = re.compile(r"(?:[0-9]{5}|[x*#\u2022\u25cf]*|ending(?:in)?)([0-9]{4})")
# A spreadsheet drops the leading zeros of a last 4 (up to three) and of a full ID (up to two).
_NUMERIC_TAX_ID_PATTERN = re.compile(r"([0-9]{1,4}|[0-9]{7,9})(?:[.,]00?)?")
_SCIENTIFIC_PATTERN = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
_PHONE_LABEL_PATTERN = re.compile(
    r"\b(?:phone|mobile|cell|work|home|other):|\bfax:[\d\s().+-]*", re.IGNORECASE
)
_FLOAT_SUFFIX_PATTERN = re.compile(r"(?<=\d{7})\.0$")
_DIGIT_RUN_PATTERN = re.compile(r"\d(?:[\W_]{0,3}\d){6,}")
_PHONE_DIGIT_COUNTS = (10, 11)


class RowError(Exception):
    def __init__(self, code: ImportRowErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def is_placeholder(text: str) -> bool:
    return _PLACEHOLDER_PATTERN.fullmatch(text) is not None


def mask_tax_ids(text: str) -> str:
    """Reduce every number that could be a tax ID, with or without leading zeros, to its last 4."""

    def mask_digit_run(match: re.Match[str]) -> str:
        digits = re.sub(r"\D", "", match[0])
        is_phone = len(digits) in _PHONE_DIGIT_COUNTS and not contains_full_tax_id(text)
        return match[0] if is_phone else f"\u2022\u2022\u2022{digits[-4:]}"

    return _DIGIT_RUN_PATTERN.sub(mask_digit_run, text)


@lru_cache(maxsize=64)
def parse_kind(text: str) -> ClientKind | None:
    """Return None for "P", which is partnership in tax software and personal in other lists."""
    words = fold_text(text)
    if words == "p":
        return None
    for kind, pattern in _KIND_PATTERNS:
        if pattern.search(words):
            return kind
    raise RowError(ImportRowErrorCode.INVALID_KIND, "kind is neither individual nor business")


@lru_cache(maxsize=64)
def parse_archived(text: str) -> bool:
    archived = _ARCHIVED_BY_STATUS.get(fold_text(text))
    if archived is None:
        raise RowError(ImportRowErrorCode.INVALID_STATUS, "status is neither active nor archived")
    return archived


@lru_cache(maxsize=64)
def parse_month(text: str) -> int:
    """Parse a month name, a month number, or a date whose month is unambiguous."""
    if name := re.search(r"[a-z]{3}", text.lower()):
        months = [_MONTHS_BY_PREFIX.get(name[0], 0)]
    elif iso_date := re.match(r"\d{4}[-/.](\d{1,2})\b", text):
        months = [int(iso_date[1])]
    else:
        parts = re.findall(r"[0-9]+", re.sub(r"[ T]\d+:.*|\.0+$", "", text))
        months = [int(part) for part in parts if len(part) <= 2][:2]
    valid_months = {month for month in months if 1 <= month <= 12}
    if len(valid_months) != 1:
        raise RowError(
            ImportRowErrorCode.INVALID_FISCAL_YEAR_END,
            "fiscalYearEnd names no single month; write the month's name",
        )
    return valid_months.pop()


def parse_tax_id_last4(text: str) -> str:
    if number := _NUMERIC_TAX_ID_PATTERN.fullmatch(text):
        return number[1].zfill(4)[-4:]
    if match := _TAX_ID_PATTERN.fullmatch(_TAX_ID_SEPARATOR_PATTERN.sub("", text.lower())):
        return match[1]
    raise RowError(
        ImportRowErrorCode.INVALID_TAX_ID, "taxId is neither a 9-digit ID nor its last 4 digits"
    )


def parse_first_phone(text: str) -> str | None:
    """Return the first voice number of a cell such as "Fax: 555-0142 Mobile: 555-0143"."""
    if _SCIENTIFIC_PATTERN.fullmatch(text):
        raise RowError(ImportRowErrorCode.INVALID_PHONE, "phone lost digits to scientific notation")
    numbers = (number.strip(" ,;") for number in _PHONE_LABEL_PATTERN.split(text))
    first_number = next(filter(None, numbers), None)
    return first_number and _FLOAT_SUFFIX_PATTERN.sub("", first_number)
