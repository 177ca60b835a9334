"""Reading of .xlsx workbooks."""

import io
import re
from collections.abc import Iterator
from contextlib import closing
from datetime import date
from itertools import islice
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from tickbook.client_import.layout import find_header
from tickbook.client_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_EXPANDED_WORKBOOK_BYTES,
    MAX_READ_ROW_COUNT,
    MAX_SHEET_COUNT,
    check_row_count,
)
from tickbook.client_import.rows import Row, Sheet, create_row
from tickbook.core.errors import ApiError, InvalidInputError, TooLargeError

_EXCEL_ROW_COUNT = 1_048_576
_CELL_VALUE_PATTERN = re.compile(rb"<[vt](?: [^>]*)?>[^<]")


def _check_expanded_size(archive: ZipFile) -> None:
    # `ZipFile` reads no more of an entry than its declared size.
    expanded_byte_count = sum(entry.file_size for entry in archive.infolist())
    if expanded_byte_count > MAX_EXPANDED_WORKBOOK_BYTES:
        raise TooLargeError(
            "workbook_too_large",
            f"file expands to {expanded_byte_count} bytes; "
            f"the limit is {MAX_EXPANDED_WORKBOOK_BYTES}",
        )


def _check_smallest_sheet(archive: ZipFile) -> None:
    """Refuse a workbook whose sheets are all too long, without the seconds that parsing takes."""
    row_counts = [
        sum(1 for row in archive.read(name).split(b"</row>") if _CELL_VALUE_PATTERN.search(row))
        for name in archive.namelist()
        if name.startswith("xl/worksheets/sheet")
    ]
    check_row_count(min(filter(None, row_counts), default=0), MAX_READ_ROW_COUNT)


def _format_value(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    return unescape(str(value))


def _iterate_rows(worksheet: Worksheet) -> Iterator[Row]:
    # Explicit bounds, because some programs record wrong dimensions for a sheet.
    records = worksheet.iter_rows(
        min_row=1, max_row=_EXCEL_ROW_COUNT, min_col=1, max_col=MAX_COLUMN_COUNT, values_only=True
    )
    for number, values in enumerate(records, start=1):
        filled_count = len(values) - values.count(None)
        texts: list[str] = []
        for value in values:
            if filled_count == 0:
                break
            filled_count -= value is not None
            texts.append("" if value is None else _format_value(value))
        if texts and (row := create_row(number, texts)).filled_cells:
            yield row


def _find_client_sheet_names(workbook: Workbook) -> list[str]:
    """Return the sheets with a recognized header or, without any, the sheets with content."""
    leading_rows_by_name = {
        worksheet.title: list(islice(_iterate_rows(worksheet), HEADER_SEARCH_ROW_COUNT))
        for worksheet in workbook.worksheets[:MAX_SHEET_COUNT]
        if worksheet.sheet_state == "visible"
    }
    filled_names = [name for name, rows in leading_rows_by_name.items() if rows]
    table_names = [
        name
        for name, rows in leading_rows_by_name.items()
        if find_header(rows[:-1])  # The last row is left out: a header needs a row below it.
    ]
    return table_names or filled_names


def _read_sheet(content: bytes, sheet_name: str | None) -> tuple[Sheet, list[str]]:
    with ZipFile(io.BytesIO(content)) as archive:
        _check_expanded_size(archive)
        _check_smallest_sheet(archive)
    workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        sheet_names = _find_client_sheet_names(workbook)
        if sheet_name is not None and sheet_name not in sheet_names:
            raise InvalidInputError(
                "unknown_sheet", "sheetName is not one of sheetNames", field="sheetName"
            )
        if not sheet_names:
            return Sheet([]), []
        name = sheet_name or sheet_names[0]
        rows = list(islice(_iterate_rows(workbook[name]), MAX_READ_ROW_COUNT + 1))
    check_row_count(len(rows), MAX_READ_ROW_COUNT)
    return Sheet(rows, name), sheet_names


def read_workbook(content: bytes, sheet_name: str | None) -> tuple[Sheet, list[str]]:
    """Return the sheet `sheet_name` (default: the first candidate) and all candidates' names."""
    try:
        return _read_sheet(content, sheet_name)
    except ApiError:
        raise
    except Exception:
        # openpyxl has no exception type for a damaged file, and its messages can quote cells.
        raise InvalidInputError(
            "unreadable_workbook", "file is a damaged workbook, or an archive that is not .xlsx"
        ) from None
