"""Assignment of a table's columns to fields."""

import re
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from itertools import islice

from tickbook.client_import import values
from tickbook.client_import.headings import match_heading
from tickbook.client_import.layout import Table
from tickbook.client_import.names import has_shared_word
from tickbook.client_import.schemas import (
    ColumnMapping,
    ImportAmbiguity,
    ImportAmbiguityCode,
    ImportColumn,
    ImportField,
)

ColumnIndexes = dict[ImportField, list[int]]
"""The columns of each field, in order of preference. A row uses the first that it fills."""

_NAME_FIELDS = {
    ImportField.NAME,
    ImportField.COMPANY,
    ImportField.PERSON_NAME,
    ImportField.LAST_NAME,
}
_REPEATABLE_FIELDS = {ImportField.TAX_ID, ImportField.EIN, ImportField.EMAIL, ImportField.PHONE}

# "Type" and "Status" often mean something else, so these columns must also hold known values.
_PARSERS_BY_FIELD: dict[ImportField, Callable[[str], object]] = {
    ImportField.KIND: values.parse_kind,
    ImportField.STATUS: values.parse_archived,
}
# A "Client" column can hold client numbers, such as 1001 or ALDER01.
_CLIENT_NUMBER_PATTERN = re.compile(r"[A-Z]*-?\d[\d.-]+[A-Z]?")
_CHECKED_VALUE_COUNT = 200
_SAMPLE_VALUE_COUNT = 3
_MAX_DISPLAY_LENGTH = 200
_UNRANKED = 1000


def format_for_display(text: str) -> str:
    return values.mask_tax_ids(text)[:_MAX_DISPLAY_LENGTH]


def _get_heading(table: Table, index: int) -> str:
    return table.header.get_cell(index) if table.header else ""


def _get_values(table: Table, index: int, limit: int) -> list[str]:
    return list(islice(filter(None, (row.get_cell(index) for row in table.rows)), limit))


def _count_columns(table: Table) -> int:
    rows = [table.header, *table.rows] if table.header else table.rows
    return max((len(row.cells) for row in rows), default=0)


def _holds_field_values(table: Table, index: int, field: ImportField) -> bool:
    texts = _get_values(table, index, _CHECKED_VALUE_COUNT)
    if field is ImportField.NAME:
        number_count = sum(bool(_CLIENT_NUMBER_PATTERN.fullmatch(text)) for text in texts)
        return number_count < 2 or number_count <= len(texts) / 2
    parse_value = _PARSERS_BY_FIELD.get(field)
    if parse_value is None:
        return True
    parsed_count = 0
    for text in texts:
        with suppress(values.RowError):
            parse_value(text)
            parsed_count += 1
    return parsed_count > 0 and parsed_count >= len(texts) / 2


def _get_rank(table: Table, index: int, field: ImportField) -> int:
    match = match_heading(_get_heading(table, index))
    return match.rank if match and match.field is field else _UNRANKED


def index_columns(table: Table, mapping: ColumnMapping) -> ColumnIndexes:
    indexes: ColumnIndexes = defaultdict(list)
    for index, field in enumerate(mapping):
        if field is not None:
            indexes[field].append(index)
    return {
        field: sorted(field_indexes, key=lambda index: _get_rank(table, index, field))
        for field, field_indexes in indexes.items()
    }


def _remap_partial_name(table: Table, mapping: ColumnMapping) -> None:
    """Map "Name" beside a lone "Surname" or "First name" to the other part, if it holds that."""
    part_fields = {ImportField.FIRST_NAME, ImportField.LAST_NAME}
    missing_fields = part_fields.difference(mapping)
    if ImportField.NAME not in mapping or len(missing_fields) != 1:
        return
    (part_field,) = part_fields - missing_fields
    name_index, part_index = mapping.index(ImportField.NAME), mapping.index(part_field)
    pairs = [
        (name, part)
        for row in table.rows[:_CHECKED_VALUE_COUNT]
        if (name := row.get_cell(name_index)) and (part := row.get_cell(part_index))
    ]
    partial_count = sum(" " not in name and not has_shared_word(name, part) for name, part in pairs)
    if partial_count > len(pairs) / 2:
        (mapping[name_index],) = missing_fields


def match_columns(table: Table) -> tuple[ColumnMapping, ImportAmbiguity | None]:
    """Map the columns by their headings. Of two equal name headings, the first is proposed."""
    mapping: ColumnMapping = []
    for index in range(_count_columns(table)):
        match = match_heading(_get_heading(table, index))
        is_usable = match is not None and _holds_field_values(table, index, match.field)
        mapping.append(match.field if match and is_usable else None)

    ambiguity = None
    for field, (first_index, *other_indexes) in index_columns(table, mapping).items():
        for index in other_indexes:
            # A heading repeats for the spouse in a list with a two-row header.
            is_repeated = _get_heading(table, index) == _get_heading(table, first_index)
            if field not in _REPEATABLE_FIELDS or (is_repeated and field is ImportField.TAX_ID):
                mapping[index] = None
            if field in _NAME_FIELDS and _are_competing(table, field, first_index, index):
                ambiguity = ImportAmbiguity(
                    code=ImportAmbiguityCode.AMBIGUOUS_COLUMNS,
                    message=f"Columns {first_index + 1} and {index + 1} both match {field}; "
                    "pass columnMapping",
                )
    _remap_partial_name(table, mapping)
    return mapping, ambiguity


def _are_competing(table: Table, field: ImportField, first_index: int, other_index: int) -> bool:
    return _get_rank(table, first_index, field) == _get_rank(table, other_index, field) and any(
        row.get_cell(other_index) not in ("", row.get_cell(first_index)) for row in table.rows
    )


def check_name_column(mapping: ColumnMapping) -> ImportAmbiguity | None:
    if _NAME_FIELDS.intersection(mapping):
        return None
    return ImportAmbiguity(
        code=ImportAmbiguityCode.NAME_COLUMN_MISSING,
        message="No column is mapped to name, company, personName or lastName; "
        "add a header row with a Name column, or pass columnMapping",
    )


def describe_columns(table: Table, mapping: ColumnMapping) -> list[ImportColumn]:
    fields_by_index = dict(enumerate(mapping))
    return [
        ImportColumn(
            heading=format_for_display(_get_heading(table, index)),
            sample_values=[
                format_for_display(text) for text in _get_values(table, index, _SAMPLE_VALUE_COUNT)
            ],
            field=fields_by_index.get(index),
        )
        for index in range(_count_columns(table))
    ]
