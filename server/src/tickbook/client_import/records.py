"""Conversion of a table's rows to validated clients."""

import re
from dataclasses import dataclass
from statistics import mode

from pydantic import ValidationError

from tickbook.client_import import names, values
from tickbook.client_import.columns import ColumnIndexes, format_for_display
from tickbook.client_import.emails import parse_first_email
from tickbook.client_import.inference import Cells, choose_name, infer_kind
from tickbook.client_import.layout import Table
from tickbook.client_import.rows import Row
from tickbook.client_import.schemas import ImportField, ImportRowError, ImportRowErrorCode
from tickbook.client_import.values import RowError
from tickbook.clients.models import ClientKind
from tickbook.clients.schemas import ClientCreate

# "Na" and "Null" are surnames, so these fields have no placeholder values.
_VERBATIM_FIELDS = {ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME}
_ERROR_CODES_BY_ATTRIBUTE = {
    "name": ImportRowErrorCode.INVALID_NAME,
    "phone": ImportRowErrorCode.INVALID_PHONE,
}
# QuickBooks Online appends this to the name of an inactive customer.
_INACTIVE_NAME_SUFFIX = " (deleted)"
# A tax ID column that is mapped to another field must not be stored.
_UNLABELED_TAX_ID_PATTERN = re.compile(r"(?<![\d+])(?:\d{8,9}|\d{3}[ .]\d{2}[ .]\d{4})(?!\d)")


@dataclass(frozen=True, slots=True)
class Record:
    row_number: int
    client: ClientCreate
    stated_kind: ClientKind | None
    """Null when `client.kind` was inferred."""


def _select_cells(row: Row, column_indexes: ColumnIndexes) -> Cells:
    cells = {}
    for field, indexes in column_indexes.items():
        for index in indexes:
            text = row.get_cell(index)
            if text and (field in _VERBATIM_FIELDS or not values.is_placeholder(text)):
                cells[field] = text
                break
    return cells


def _check_name(name: str, kind: ClientKind, *, is_file_damaged: bool) -> None:
    if not name:
        raise RowError(ImportRowErrorCode.NAME_MISSING, "name is empty")
    if names.is_garbled(
        name, is_person=kind is ClientKind.INDIVIDUAL, is_file_damaged=is_file_damaged
    ):
        raise RowError(
            ImportRowErrorCode.GARBLED_NAME,
            "name has damaged characters; correct it, and save the file as CSV UTF-8 or .xlsx",
        )


def _parse_details(cells: Cells, kind: ClientKind) -> dict[str, object]:
    details: dict[str, object] = {}
    tax_id, ein = cells.get(ImportField.TAX_ID), cells.get(ImportField.EIN)
    if text := (ein or tax_id) if kind is ClientKind.BUSINESS else (tax_id or ein):
        details["tax_id_last4"] = values.parse_tax_id_last4(text)
    if text := cells.get(ImportField.PHONE):
        details["phone"] = values.parse_first_phone(text)
    if text := cells.get(ImportField.FISCAL_YEAR_END):
        details["fiscal_year_end_month"] = values.parse_month(text)
    if text := cells.get(ImportField.STATUS):
        details["archived"] = values.parse_archived(text)
    return details


def _validate_client(fields: dict[str, object]) -> ClientCreate:
    try:
        client = ClientCreate.model_validate(fields)
    except ValidationError as error:
        first_error = error.errors()[0]
        attribute = str(first_error["loc"][0])
        if first_error["type"] == "full_tax_id":
            raise _create_tax_id_error(attribute) from None
        raise RowError(_ERROR_CODES_BY_ATTRIBUTE[attribute], f"{attribute} is not valid") from None
    if _UNLABELED_TAX_ID_PATTERN.fullmatch(client.phone or ""):
        raise _create_tax_id_error("phone")
    if _UNLABELED_TAX_ID_PATTERN.search(client.name):
        raise _create_tax_id_error("name")
    return client


def _create_tax_id_error(attribute: str) -> RowError:
    return RowError(ImportRowErrorCode.FULL_TAX_ID, f"{attribute} contains a full tax ID")


def _parse_record(row_number: int, cells: Cells, *, is_file_damaged: bool) -> Record:
    stated_kind = values.parse_kind(cells[ImportField.KIND]) if ImportField.KIND in cells else None
    name = choose_name(cells, stated_kind)
    kind = stated_kind or infer_kind(cells, name)
    _check_name(name, kind, is_file_damaged=is_file_damaged)
    fields = {"name": name, "kind": kind, **_parse_details(cells, kind)}
    if name.endswith(_INACTIVE_NAME_SUFFIX):
        fields |= {"name": name.removesuffix(_INACTIVE_NAME_SUFFIX), "archived": True}
    client = _validate_client(fields)
    if text := cells.get(ImportField.EMAIL):
        client.email = parse_first_email(text)
    return Record(row_number, client, stated_kind)


def _find_shifted_row_numbers(table: Table, column_indexes: ColumnIndexes) -> set[int]:
    """Return the CSV rows in which an unquoted delimiter appears to split a cell."""
    if table.header is None or not table.rows:
        return set()
    header_width = len(table.header.cells)
    usual_width = max(header_width, mode(len(row.cells) for row in table.rows))
    mapped_indexes = {index for indexes in column_indexes.values() for index in indexes}
    # The rest of a split name fails validation, unless it lands in a column that is not imported.
    unchecked_indexes = {index + 1 for index in column_indexes.get(ImportField.NAME, [])}
    unchecked_indexes -= mapped_indexes
    return {
        row.number
        for row in table.rows
        if any(row.cells[header_width:])
        or (len(row.cells) > usual_width and any(map(row.get_cell, unchecked_indexes)))
    }


def parse_records(
    table: Table, column_indexes: ColumnIndexes, *, is_delimited: bool
) -> tuple[list[Record], list[ImportRowError]]:
    shifted_numbers = _find_shifted_row_numbers(table, column_indexes) if is_delimited else set()
    row_cells = [_select_cells(row, column_indexes) for row in table.rows]
    is_file_damaged = any(names.has_encoding_damage(choose_name(cells)) for cells in row_cells)
    records, errors = [], []
    for row, cells in zip(table.rows, row_cells, strict=True):
        try:
            if row.number in shifted_numbers:
                raise RowError(
                    ImportRowErrorCode.EXTRA_CELLS,
                    "The row has more cells than the header; quote values that hold the delimiter",
                )
            records.append(_parse_record(row.number, cells, is_file_damaged=is_file_damaged))
        except RowError as error:
            name = format_for_display(choose_name(cells))
            errors.append(
                ImportRowError(
                    row_number=row.number, name=name, code=error.code, message=error.message
                )
            )
    return records, errors
