"""Reading of .xlsx and .xls workbooks."""

import json
import signal
import subprocess
import sys
from collections.abc import Iterator
from itertools import islice

from tickbook.client_import import workbook_cells
from tickbook.client_import.layout import find_header
from tickbook.client_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_READ_ROW_COUNT,
    WORKBOOK_TIMEOUT_SECONDS,
)
from tickbook.client_import.rows import Row, Sheet, check_row_count, create_row
from tickbook.client_import.workbook_cells import ExitCode, NumberedTexts
from tickbook.core.errors import InvalidInputError, TooLargeError


def _create_size_error() -> TooLargeError:
    return TooLargeError("workbook_too_large", "file expands beyond the size, memory or time limit")


def _extract_cells(content: bytes) -> dict[str, list[NumberedTexts]]:
    try:
        # stderr is discarded, because a parser's messages can quote cells.
        process = subprocess.run(
            [sys.executable, "-m", workbook_cells.__name__],
            input=content,
            stdout=subprocess.PIPE,
            stderr=subprocess.DEVNULL,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired:
        raise _create_size_error() from None
    # calamine aborts when an allocation fails.
    if process.returncode in (ExitCode.TOO_LARGE, -signal.SIGABRT):
        raise _create_size_error()
    if process.returncode == ExitCode.PASSWORD_PROTECTED:
        raise InvalidInputError("protected_workbook", "file has a password; save it without one")
    if process.returncode != ExitCode.OK:
        raise InvalidInputError("unreadable_workbook", "file is damaged, or is not a workbook")
    cells_by_sheet_name: dict[str, list[NumberedTexts]] = json.loads(process.stdout)
    return cells_by_sheet_name


def _iterate_rows(cells: list[NumberedTexts]) -> Iterator[Row]:
    return (row for number, texts in cells if (row := create_row(number, texts)).filled_cells)


def _find_client_sheet_names(cells_by_sheet_name: dict[str, list[NumberedTexts]]) -> list[str]:
    """Return the sheets with a recognized header or, without any, the sheets with content."""
    leading_rows_by_name = {
        name: list(islice(_iterate_rows(cells), HEADER_SEARCH_ROW_COUNT))
        for name, cells in cells_by_sheet_name.items()
    }
    filled_names = [name for name, rows in leading_rows_by_name.items() if rows]
    table_names = [
        name
        for name, rows in leading_rows_by_name.items()
        if find_header(rows[:-1])  # The last row is left out: a header needs a row below it.
    ]
    return table_names or filled_names


def read_workbook(content: bytes, sheet_name: str | None) -> tuple[Sheet, list[str]]:
    """Return the sheet `sheet_name` (default: the first candidate) and all candidates' names."""
    cells_by_sheet_name = _extract_cells(content)
    sheet_names = _find_client_sheet_names(cells_by_sheet_name)
    if sheet_name is not None and sheet_name not in sheet_names:
        raise InvalidInputError(
            "unknown_sheet", "sheetName is not one of sheetNames", field="sheetName"
        )
    if not sheet_names:
        return Sheet([]), []
    name = sheet_name or sheet_names[0]
    check_row_count(len(cells_by_sheet_name[name]), MAX_READ_ROW_COUNT)
    return Sheet(list(_iterate_rows(cells_by_sheet_name[name])), name), sheet_names
