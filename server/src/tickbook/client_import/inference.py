"""Choice of a row's name and kind when it has several name columns or no stated kind."""

import re

from tickbook.client_import.names import has_shared_word, is_business_name
from tickbook.client_import.schemas import ImportField
from tickbook.clients.models import ClientKind

Cells = dict[ImportField, str]

_NAME_PART_FIELDS = (
    ImportField.FIRST_NAME,
    ImportField.MIDDLE_NAME,
    ImportField.LAST_NAME,
    ImportField.SUFFIX,
)
_EIN_PATTERN = re.compile(r"\w{2}-\w{7}")
_SSN_PATTERN = re.compile(r"[\w*]{3}-[\w*]{2}-\d{4}")


def _join_name_parts(cells: Cells) -> str:
    if ImportField.FIRST_NAME in cells or ImportField.LAST_NAME in cells:
        return " ".join(cells[field] for field in _NAME_PART_FIELDS if field in cells)
    return ""


def _has_only_ssn(cells: Cells) -> bool:
    is_ssn = _SSN_PATTERN.fullmatch(cells.get(ImportField.TAX_ID, "")) is not None
    return is_ssn and ImportField.EIN not in cells


def choose_name(cells: Cells, stated_kind: ClientKind | None = None) -> str:
    if name := cells.get(ImportField.NAME):
        return name
    company = cells.get(ImportField.COMPANY, "")
    person = cells.get(ImportField.PERSON_NAME) or _join_name_parts(cells)
    is_person = stated_kind is ClientKind.INDIVIDUAL if stated_kind else _has_only_ssn(cells)
    return (person or company) if is_person else (company or person)


def _is_company_name(cells: Cells, name: str) -> bool:
    """Return whether the row's other name columns show that `name` is not a person's."""
    company = cells.get(ImportField.COMPANY, "")
    if name.casefold() == company.casefold():
        return True
    if person := _join_name_parts(cells) or cells.get(ImportField.PERSON_NAME):
        return person != name and not has_shared_word(name, person)
    return bool(company) and has_shared_word(name, company)


def infer_kind(cells: Cells, name: str) -> ClientKind:
    if _has_only_ssn(cells) and name != cells.get(ImportField.COMPANY):
        return ClientKind.INDIVIDUAL
    tax_id = cells.get(ImportField.TAX_ID, "")
    is_business = (
        _EIN_PATTERN.fullmatch(tax_id)
        or (ImportField.EIN in cells and not tax_id)
        or is_business_name(name)
        or _is_company_name(cells, name)
    )
    return ClientKind.BUSINESS if is_business else ClientKind.INDIVIDUAL
