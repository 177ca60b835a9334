"""Limits of an import file."""

from tickbook.core.errors import TooLargeError

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_EXPANDED_WORKBOOK_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 256
MAX_SHEET_COUNT = 50
HEADER_SEARCH_ROW_COUNT = 50

MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 2_000
"""Reading stops here. The margin is for title, footer and repeated header rows."""


def check_row_count(row_count: int, limit: int) -> None:
    if row_count > limit:
        raise TooLargeError("too_many_rows", f"file has more than {MAX_ROW_COUNT} rows")
