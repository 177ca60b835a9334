"""Rows of text cells, the form that both file readers produce."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from tickbook.client_import.limits import MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from tickbook.core.errors import TooLargeError
from tickbook.exports.spreadsheet_text import unescape_text

# Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
_INVISIBLE_PATTERN = re.compile(r"[\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
_IN_WORD_MARK_PATTERN = re.compile(r"[\u0300-\u036f.'\u2019]")
_PUNCTUATION_PATTERN = re.compile(r"[!-/:-@\[-`{-~\u2010-\u201f]")


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    """The 1-based row number that a spreadsheet shows."""
    cells: list[str]

    @property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True, slots=True)
class Sheet:
    rows: list[Row]
    """The rows that are not empty."""
    name: str | None = None
    """Null for a CSV file."""


def _clean_cell(text: str) -> str:
    text = text.strip()[:MAX_CELL_LENGTH]
    if not text.isascii():
        text = unicodedata.normalize("NFC", _INVISIBLE_PATTERN.sub("", text))
    return unescape_text(" ".join(text.split()))


def create_row(number: int, texts: Iterable[str]) -> Row:
    cells = [text and _clean_cell(text) for text in texts]
    return Row(number, cells[:MAX_COLUMN_COUNT])


def check_row_count(row_count: int, limit: int) -> None:
    if row_count > limit:
        raise TooLargeError("too_many_rows", f"file has more than {MAX_ROW_COUNT} rows")


def fold_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents or punctuation."""
    joined = _IN_WORD_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text.casefold()))
    return " ".join(_PUNCTUATION_PATTERN.sub(" ", joined.replace("&", " and ")).split())
