"""Conversion of an uploaded file to records. Pure and CPU-bound: callers run it in a thread."""

from dataclasses import dataclass

from tickbook.client_import import columns
from tickbook.client_import.csv_reader import read_csv
from tickbook.client_import.layout import Table, exclude_subcustomers, extract_table
from tickbook.client_import.records import Record, parse_records
from tickbook.client_import.rows import Sheet
from tickbook.client_import.schemas import (
    ColumnMapping,
    ImportAmbiguity,
    ImportAmbiguityCode,
    ImportColumn,
    ImportField,
    ImportRowError,
)
from tickbook.client_import.workbook_reader import read_workbook
from tickbook.core.errors import InvalidInputError

_ZIP_SIGNATURE = b"PK\x03\x04"
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_DOCUMENT_SIGNATURES = (b"%PDF", b"<?xml", b"<html", b"<!DOCTYPE", b"{\\rtf")


@dataclass(frozen=True, slots=True)
class ParsedFile:
    sheet_name: str | None
    sheet_names: list[str]
    table: Table
    columns: list[ImportColumn]
    ambiguity: ImportAmbiguity | None
    records: list[Record]
    errors: list[ImportRowError]


def _read_sheet(content: bytes, sheet_name: str | None) -> tuple[Sheet, list[str]]:
    if content.startswith((_ZIP_SIGNATURE, _COMPOUND_FILE_SIGNATURE)):
        return read_workbook(content, sheet_name)
    if content.startswith(_DOCUMENT_SIGNATURES):
        raise InvalidInputError("unsupported_format", "file is neither CSV nor a workbook")
    return read_csv(content), []


def parse_file(
    content: bytes,
    *,
    column_mapping: ColumnMapping | None = None,
    sheet_name: str | None = None,
    has_header: bool | None = None,
) -> ParsedFile:
    sheet, sheet_names = _read_sheet(content, sheet_name)
    table = extract_table(sheet.rows, has_header) if sheet.rows else None
    if table is None or not table.rows:
        raise InvalidInputError("no_rows", "file has no client rows")

    mapping, ambiguity = (
        columns.match_columns(table) if column_mapping is None else (column_mapping, None)
    )
    if sheet_name is None and len(sheet_names) > 1:
        ambiguity = ImportAmbiguity(
            code=ImportAmbiguityCode.AMBIGUOUS_SHEET,
            message=f"file has {len(sheet_names)} sheets that may hold clients; pass sheetName",
        )
    missing_name = columns.check_name_column(mapping)
    column_indexes = columns.index_columns(table, mapping)
    if name_indexes := column_indexes.get(ImportField.NAME):
        table = exclude_subcustomers(table, name_indexes[0])
    records, errors = (
        ([], [])
        if missing_name
        else parse_records(table, column_indexes, is_delimited=sheet.name is None)
    )
    return ParsedFile(
        sheet_name=sheet.name,
        sheet_names=sheet_names,
        table=table,
        columns=columns.describe_columns(table, mapping),
        ambiguity=ambiguity or missing_name,
        records=records,
        errors=errors,
    )
