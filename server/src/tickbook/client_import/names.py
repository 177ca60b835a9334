"""Checks and comparisons of client names."""

import re

from tickbook.client_import.rows import fold_text

_BUSINESS_WORD_PATTERN = re.compile(
    r"\b(?:llc|llp|lp|pllc|inc|incorporated|corp|corporation|co|company|ltd|limited|pc|trust"
    r"|estate|foundation|association|associates|partners|partnership|group|holdings|enterprises"
    r"|ventures|services|solutions|consulting|properties|construction|realty|dental|clinic"
    r"|restaurant|bakery|cafe|studio|salon|shop|store|supply|farms|plumbing|landscaping)\b"
)
_NAME_SUFFIX_PATTERN = re.compile(r"jr|sr|ii|iii|iv|md|dds|cpa|esq|phd|pa")

# What remains of an accented letter after a file was saved or opened in the wrong encoding.
_GARBLED_PATTERN = re.compile(
    r"""
    [\ufffd\x80-\x9f] | \?[\w?]
    | [\xc2-\xc5] [\xa1-\xbf\u0152-\u0192\u02c6\u02dc\u2018\u201a-\u2122] | \xe2\u20ac
    | [a-z] [\xc3\xd5\u0178\u017d]
    | [a-z] [\xa2-\xac\xaf-\xb3\xb5\xb6\xb8-\xbf\u0192\u02c6\u02dc\u2013\u2014\u201a-\u2030] [a-z]
    | [\xc0-\xff]{4}
    """,
    re.VERBOSE,
)
_FORMULA_ERROR_PATTERN = re.compile(r"#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NULL!|NUM!|SPILL!|#+)")


def is_business_name(name: str) -> bool:
    return _BUSINESS_WORD_PATTERN.search(fold_text(name)) is not None


def is_garbled(name: str, *, is_person: bool) -> bool:
    # Excel writes "?" for each letter that Windows-1252 lacks.
    return bool(
        _GARBLED_PATTERN.search(name)
        or _FORMULA_ERROR_PATTERN.fullmatch(name)
        or (is_person and "?" in name)
    )


def build_match_name(name: str) -> str:
    """Return a key that is equal for spellings of one name, "Smith, John" and "JOHN SMITH" too."""
    parts = [fold_text(part) for part in name.split(",")]
    if len(parts) > 1 and not (is_business_name(name) or _NAME_SUFFIX_PATTERN.fullmatch(parts[1])):
        parts[:2] = parts[1], parts[0]
    return " ".join(filter(None, parts)) or name
