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
    [\ufffd\x80-\x9f\u0192] | \?[\w?]
    | [\xc2-\xc5] [\xa1-\xbf\u0152-\u0192\u02c6\u02dc\u2018\u201a-\u2122] | \xe2\u20ac
    | [a-z] [\xc3\xd5\u0160\u0178\u017d] | [A-Z] [\xd5\u0160\u0178\u017d] [A-Z]? [a-z]
    | \w [\xa2-\xac\xaf-\xb3\xb5\xb6\xb8-\xbf\u02c6\u02dc\u2013\u2014\u2020\u2021\u2030] [a-z]
    | [a-z] [\u201a-\u201e\u2022\u2026] [a-z]
    | [\xc0-\xff]{4}
    """,
    re.VERBOSE,
)
# Mac Roman accents that Windows-1252 shows as an apostrophe or as a letter of another language.
_AMBIGUOUS_LETTER_PATTERN = re.compile(r"[a-z]\u2018|\w\u2019(?!s\b)[a-z]|[\u0153\u0161]")
_FORMULA_ERROR_PATTERN = re.compile(r"#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NULL!|NUM!|SPILL!|#+)")


def is_business_name(name: str) -> bool:
    return _BUSINESS_WORD_PATTERN.search(fold_text(name)) is not None


def has_shared_word(name: str, other_name: str) -> bool:
    return not set(fold_text(name).split()).isdisjoint(fold_text(other_name).split())


def has_encoding_damage(name: str) -> bool:
    return not name.isascii() and _GARBLED_PATTERN.search(name) is not None


def is_garbled(name: str, *, is_person: bool, is_file_damaged: bool) -> bool:
    """`is_file_damaged` tells whether any name of the file `has_encoding_damage`."""
    # Excel writes "?" for each letter that Windows-1252 lacks.
    return bool(
        _GARBLED_PATTERN.search(name)
        or _FORMULA_ERROR_PATTERN.fullmatch(name)
        or (is_person and "?" in name)
        or (is_file_damaged and _AMBIGUOUS_LETTER_PATTERN.search(name))
    )


def build_match_name(name: str) -> str:
    """Return a key that is equal for spellings of one name, "Smith, John" and "JOHN SMITH" too."""
    parts = [fold_text(part) for part in name.split(",")]
    if len(parts) > 1 and not (is_business_name(name) or _NAME_SUFFIX_PATTERN.fullmatch(parts[1])):
        parts[:2] = parts[1], parts[0]
    return " ".join(filter(None, parts)) or name
