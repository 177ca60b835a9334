"""The column headings that accounting, tax and spreadsheet programs write."""

import re
from dataclasses import dataclass

from tickbook.client_import.rows import fold_text
from tickbook.client_import.schemas import ImportField

# In order of preference. Spaces, punctuation and letter case are ignored.
_HEADINGS_BY_FIELD = {
    ImportField.NAME: (
        "display name, display name as, client name, customer name, customer full name, "
        "client full name, name, customer, client, customer job, taxpayer name, taxpayer, "
        "account name, return name, file as, names, clients, customers, "
        "last name first name, last first, name last first"
    ),
    ImportField.COMPANY: (
        "company name, company, business name, entity name, organization name, organization, "
        "organisation, legal name"
    ),
    ImportField.PERSON_NAME: "full name, contact name, contact, contact person, individual name",
    ImportField.FIRST_NAME: (
        "first name, first, given name, fname, forename, name first, first names, "
        "first name and initial, first name and mi, first name mi"
    ),
    ImportField.MIDDLE_NAME: "middle name, middle initial, middle, mi",
    ImportField.LAST_NAME: (
        "last name, last, surname, family name, lname, name last, last name business name, "
        "last name or business name, last name company, last name entity name"
    ),
    ImportField.SUFFIX: "suffix, name suffix",
    ImportField.KIND: (
        "kind, type, entity type, entity, return type, tax form, form, form type, category"
    ),
    ImportField.TAX_ID: (
        "tax id, tax id last 4, ssn ein, ein ssn, ssn or ein, ssn fein, tin, ssn, ssn itin, itin, "
        "social security, taxpayer id, taxpayer identification, tax identification, "
        "ssn last 4, tin last 4, ssn ein last 4, last 4, last four, last 4 ssn, last 4 of ssn, "
        "last 4 of tax id, ss, tax number"
    ),
    ImportField.EIN: (
        "ein, fein, federal ein, federal id, federal tax id, employer id, "
        "employer identification, ein last 4"
    ),
    ImportField.EMAIL: (
        "email, emails, email address, email addresses, mail, email 1, email 1 value, "
        "work email, business email, home email, personal email"
    ),
    ImportField.PHONE: (
        "phone, tel, phone 1, phone 1 value, mobile, mobile phone, cell, cell phone, "
        "daytime phone, day phone, work phone, business phone, office phone, home phone, "
        "evening phone, alt phone"
    ),
    ImportField.FISCAL_YEAR_END: (
        "fiscal year end, fiscal year end month, fye, year end, year end month, tax year end"
    ),
    ImportField.STATUS: "status, active status, active, is active",
}

_MAX_HEADING_LENGTH = 80
_OWNER_PREFIX_PATTERN = re.compile(r"^(?:client|customer|taxpayer|tp|primary|main|contact)+")
_NUMBER_SUFFIX_PATTERN = re.compile(r"(?:numbers?|num|no|digits)$")
_SPOUSE_PATTERN = re.compile(r"spouse|\bs/?p\b", re.IGNORECASE)
_REMARK_PATTERN = re.compile(r"\(.*\)|['\u2019][sS]\b")


@dataclass(frozen=True, slots=True)
class HeadingMatch:
    field: ImportField
    rank: int
    """Lower is preferred among the columns of one field."""


_MATCHES_BY_KEY = {
    heading.replace(" ", ""): HeadingMatch(field, rank)
    for field, headings in _HEADINGS_BY_FIELD.items()
    for rank, heading in enumerate(headings.split(", "))
}


def match_heading(heading: str) -> HeadingMatch | None:
    if len(heading) > _MAX_HEADING_LENGTH or _SPOUSE_PATTERN.search(heading):
        return None
    for text in (heading, _REMARK_PATTERN.sub("", heading)):
        key = fold_text(text.replace("#", " number")).replace(" ", "")
        key = key.replace("telephone", "phone")
        for candidate in (key, _OWNER_PREFIX_PATTERN.sub("", key)):
            match = _MATCHES_BY_KEY.get(candidate) or _match_numbered_heading(candidate)
            if match:
                return match
    return None


def _match_numbered_heading(key: str) -> HeadingMatch | None:
    """Match "Phone number" and "SSN no.", but not "Client number"."""
    match = _MATCHES_BY_KEY.get(_NUMBER_SUFFIX_PATTERN.sub("", key))
    numeric_fields = (ImportField.PHONE, ImportField.TAX_ID, ImportField.EIN)
    return match if match and match.field in numeric_fields else None
