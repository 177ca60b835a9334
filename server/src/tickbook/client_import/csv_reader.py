"""Reading of delimited text."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

from charset_normalizer import from_bytes

from tickbook.client_import.layout import count_recognized_fields, find_header
from tickbook.client_import.limits import HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT
from tickbook.client_import.rows import Row, Sheet, check_row_count, create_row
from tickbook.core.errors import InvalidInputError

_DELIMITERS = ",;\t|"
_SAMPLE_LENGTH = 65_536
_SAMPLE_ROW_COUNT = 4 * HEADER_SEARCH_ROW_COUNT
_DELIMITER_HINT_PATTERN = re.compile(r'\A"?sep=."?[,;\t]*\r?\n', re.IGNORECASE)
_END_OF_FILE_MARK = "\x1a"


def _decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None or "\x00" in str(match):
        raise InvalidInputError(
            "unreadable_text",
            "file is not UTF-8, UTF-16 or Windows-1252 text; save it as CSV UTF-8 or .xlsx",
        )
    return str(match)


def _iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Row]:
    # Strict mode, which finds unclosed quotes, would also refuse spaces after a closing quote.
    text = re.sub(rf'"[ \xa0]+(?=[{delimiter}\r\n]|$)', '"', text)
    lines = io.StringIO(text, newline="")
    number = 0
    try:
        records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
        for number, record in enumerate(records, start=1):
            if any(record) and (row := create_row(number, record)).filled_cells:
                yield row
    except csv.Error:
        raise InvalidInputError(
            "unbalanced_quote",
            f"Row {number + 1} has a quotation mark that does not enclose a whole cell",
            field=f"rows.{number + 1}",
        ) from None


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, float]:
    rows = list(islice(_iterate_rows(sample, delimiter, strict=False), _SAMPLE_ROW_COUNT))
    if header := find_header(rows):
        # In a one-column list, the comma of "Smith, John" belongs to the name.
        width = len(header.cells)
        return count_recognized_fields(header), -sum(any(row.cells[width:]) for row in rows)
    split_row_count = sum(len(row.cells) > 1 for row in rows)
    return 0, split_row_count / max(len(rows), 1)


def read_csv(content: bytes) -> Sheet:
    text = _DELIMITER_HINT_PATTERN.sub("", _decode_text(content)).rstrip(_END_OF_FILE_MARK)
    sample = text[:_SAMPLE_LENGTH]
    delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    rows = list(islice(_iterate_rows(text, delimiter, strict=True), MAX_READ_ROW_COUNT + 1))
    check_row_count(len(rows), MAX_READ_ROW_COUNT)
    return Sheet(rows)
