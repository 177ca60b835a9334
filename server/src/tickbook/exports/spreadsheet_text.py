"""Escaping of CSV text that a spreadsheet would read as a formula, a number or a date."""

import re

_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"

_CONVERTIBLE_PATTERN = re.compile(
    rf"""
    \s* [=+\-@'\uff1d\uff0b\uff0d\uff20]
    | (?! \(?\d{{3}} (?:\)\ ?|[.-]) \d{{3}} [.-] \d{{4}} $ )  # A US phone number stays text.
      [$(.]* \d [\d\s.,/:%()e+-]*+ (?:[ap]m)? $
    | (?: {_MONTH} [\s,/-]+ \d[\d\s,/-]* | \d+ [\s/-]+ {_MONTH} [\d\s,/-]* | true | false ) $
    """,
    re.IGNORECASE | re.VERBOSE,
)


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would evaluate or convert it."""
    return f"'{text}" if _CONVERTIBLE_PATTERN.match(text) else text


def unescape_text(text: str) -> str:
    """Reverse `escape_text`, and the `="0042"` form that other programs write."""
    if text.startswith("'") and _CONVERTIBLE_PATTERN.match(text, 1):
        return text[1:]
    if text.startswith('="') and text.endswith('"'):
        return text[2:-1]
    return text
