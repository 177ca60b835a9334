"""A child process that reads a workbook from stdin and writes its cells to stdout as JSON.

calamine allocates a sheet's whole bounding box and a copy of each shared string, so a small file
can ask for gigabytes. The memory limit then ends this process instead of the API's.
"""

import io
import json
import resource
import sys
from collections.abc import Iterator, Sequence
from datetime import date
from enum import IntEnum
from itertools import islice
from zipfile import ZipFile, is_zipfile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from tickbook.client_import.limits import (
    MAX_CELL_LENGTH,
    MAX_COLUMN_COUNT,
    MAX_EXPANDED_WORKBOOK_BYTES,
    MAX_READ_ROW_COUNT,
    MAX_SHEET_COUNT,
    MAX_WORKBOOK_MEMORY_BYTES,
)

NumberedTexts = tuple[int, list[str]]
"""A 1-based row number and the row's cells."""


class ExitCode(IntEnum):
    OK = 0
    UNREADABLE = 10
    PASSWORD_PROTECTED = 11
    TOO_LARGE = 12


def _format_value(value: object) -> str:
    if isinstance(value, str):
        return value.strip()[:MAX_CELL_LENGTH]
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    return value.value if isinstance(value, CellError) else str(value)


def _iterate_filled_rows(sheet: CalamineSheet) -> Iterator[NumberedTexts]:
    rows: Sequence[Sequence[object]] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    for number, values in enumerate(rows, start=1):
        if values.count("") == len(values):
            continue
        texts = [_format_value(value) for value in values[:MAX_COLUMN_COUNT]]
        while texts and not texts[-1]:
            texts.pop()
        if texts:
            yield number, texts


def _count_expanded_bytes(content: bytes) -> int:
    if not is_zipfile(io.BytesIO(content)):
        return len(content)
    with ZipFile(io.BytesIO(content)) as archive:
        return sum(entry.file_size for entry in archive.infolist())


def _read_visible_sheets(content: bytes) -> dict[str, list[NumberedTexts]]:
    with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
        sheets = (
            workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            for metadata in workbook.sheets_metadata[:MAX_SHEET_COUNT]
            if metadata.typ == SheetTypeEnum.WorkSheet
            and metadata.visible == SheetVisibleEnum.Visible
        )
        return {
            sheet.name: list(islice(_iterate_filled_rows(sheet), MAX_READ_ROW_COUNT + 1))
            for sheet in sheets
        }


def main() -> ExitCode:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":  # macOS does not support RLIMIT_AS.
        resource.setrlimit(resource.RLIMIT_AS, (MAX_WORKBOOK_MEMORY_BYTES,) * 2)
    content = sys.stdin.buffer.read()
    if _count_expanded_bytes(content) > MAX_EXPANDED_WORKBOOK_BYTES:
        return ExitCode.TOO_LARGE
    try:
        sys.stdout.write(json.dumps(_read_visible_sheets(content)))
    except PasswordError:
        return ExitCode.PASSWORD_PROTECTED
    except CalamineError as error:
        return ExitCode.TOO_LARGE if "limit exceeded" in str(error) else ExitCode.UNREADABLE
    except MemoryError:
        return ExitCode.TOO_LARGE
    return ExitCode.OK


if __name__ == "__main__":
    sys.exit(main())
