from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from tickbook.client_import.limits import MAX_COLUMN_COUNT
from tickbook.clients.models import ClientKind
from tickbook.core.schemas import RequestSchema, ResponseSchema


class ImportField(StrEnum):
    """What a column of the file holds."""

    NAME = "name"
    COMPANY = "company"
    PERSON_NAME = "personName"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    SUFFIX = "suffix"
    KIND = "kind"
    TAX_ID = "taxId"
    EIN = "ein"
    EMAIL = "email"
    PHONE = "phone"
    FISCAL_YEAR_END = "fiscalYearEnd"
    STATUS = "status"


ColumnMapping = Annotated[list[ImportField | None], Field(max_length=MAX_COLUMN_COUNT)]


class ImportForm(RequestSchema):
    file: UploadFile
    dry_run: bool = False
    column_mapping: Annotated[ColumnMapping | None, Json()] = None
    """A JSON array with the `ImportField`, or null, of each column index."""
    sheet_name: str | None = Field(default=None, max_length=100)
    has_header: bool | None = None
    """Whether the table starts with a header row, for a file with no recognized heading."""


class ImportColumn(ResponseSchema):
    heading: str
    sample_values: list[str]
    field: ImportField | None


class ImportAmbiguityCode(StrEnum):
    AMBIGUOUS_SHEET = "ambiguous_sheet"
    AMBIGUOUS_COLUMNS = "ambiguous_columns"
    NAME_COLUMN_MISSING = "name_column_missing"


class ImportAmbiguity(ResponseSchema):
    """A choice that the caller must make. Without `dryRun` it is a 422 with the same code."""

    code: ImportAmbiguityCode
    message: str


class ImportRowErrorCode(StrEnum):
    EXTRA_CELLS = "extra_cells"
    NAME_MISSING = "name_missing"
    GARBLED_NAME = "garbled_name"
    INVALID_NAME = "invalid_name"
    FULL_TAX_ID = "full_tax_id"
    INVALID_KIND = "invalid_kind"
    INVALID_TAX_ID = "invalid_tax_id"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_FISCAL_YEAR_END = "invalid_fiscal_year_end"
    INVALID_STATUS = "invalid_status"


class ImportRowError(ResponseSchema):
    row_number: int
    name: str
    code: ImportRowErrorCode
    message: str


class ImportNewRow(ResponseSchema):
    row_number: int
    name: str
    kind: ClientKind
    tax_id_last4: str | None
    email: str | None
    phone: str | None
    fiscal_year_end_month: int
    archived: bool


class ImportDuplicateRow(ResponseSchema):
    row_number: int
    name: str
    duplicate_of_row_number: int | None
    """Null when the row matches a client that the firm already has."""


class ImportIgnoredRow(ResponseSchema):
    """A title, footer, total or repeated header row."""

    row_number: int
    text: str


class ImportResult(ResponseSchema):
    """Counts cover the whole file; each list of rows holds at most its first 1,000."""

    sheet_names: list[str]
    sheet_name: str | None
    header_row_number: int | None
    header_recognized: bool
    columns: list[ImportColumn]
    ambiguity: ImportAmbiguity | None
    created_count: int
    duplicate_count: int
    error_count: int
    new_rows: list[ImportNewRow]
    duplicates: list[ImportDuplicateRow]
    errors: list[ImportRowError]
    ignored_rows: list[ImportIgnoredRow]
    created_client_ids: dict[ClientKind, list[UUID]]
    """The new clients that are not archived. The lists are empty with `dryRun`."""
