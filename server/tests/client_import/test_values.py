from datetime import date

import pytest

from tests.client_import.files import build_workbook, parse_clients, parse_errors


def build_file(heading, value):
    return f'Name,{heading}\nAnn Alder,"{value}"\n'


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("123-45-0042", "0042"),
        ("12-3450042", "0042"),
        ("123 45 0042", "0042"),
        ("123450042", "0042"),
        ("1230042", "0042"),
        ("123450042.0", "0042"),
        ("XXX-XX-0042", "0042"),
        ("*****0042", "0042"),
        ("'0042", "0042"),
        ('=""0042""', "0042"),
        ("42", "0042"),
        ("N/A", None),
    ],
)
def test_tax_id_is_reduced_to_its_last_4(text, expected):
    assert parse_clients(build_file("Tax ID", text), "tax_id_last4") == [expected]


@pytest.mark.parametrize(
    ("heading", "text", "code"),
    [
        ("Tax ID", "1.23457E+08", "invalid_tax_id"),
        ("Tax ID", "123-45-678", "invalid_tax_id"),
        ("Tax ID", "1234567890", "invalid_tax_id"),
        ("Email", "ann at example.com", "invalid_email"),
        ("Phone", "5.55E+09", "invalid_phone"),
        ("Phone", "123-45-6789", "full_tax_id"),
        ("Phone", "123456789", "full_tax_id"),
        ("Year end", "06/12", "invalid_fiscal_year_end"),
        ("Year end", "13", "invalid_fiscal_year_end"),
    ],
)
def test_invalid_cell_refuses_its_row(heading, text, code):
    assert parse_errors(build_file(heading, text)) == [(2, code)]


@pytest.mark.parametrize(
    "text", ["6", "06", "June", "JUN", "6/30", "30/06/2026", "2026-06-30", "30-Jun"]
)
def test_fiscal_year_end_forms(text):
    assert parse_clients(build_file("FYE", text), "fiscal_year_end_month") == [6]


def test_fiscal_year_end_from_a_date_cell():
    content = build_workbook(Clients=[["Name", "Year end"], ["Ann Alder", date(2026, 6, 1)]])

    assert parse_clients(content, "fiscal_year_end_month") == [6]


@pytest.mark.parametrize(
    "text", ["Ann@Example.com", "mailto:ann@example.com", "Ann <ann@example.com>; b@example.com"]
)
def test_email_forms(text):
    assert parse_clients(build_file("Email", text), "email") == ["ann@example.com"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("INDIVIDUAL", "individual"),
        ("1040-SR", "individual"),
        ("Individual/sole proprietor", "individual"),
        ("Schedule C", "individual"),
        ("S-Corp", "business"),
        ("S", "business"),
        ("Personal service corp", "business"),
        ("Joint venture", "business"),
    ],
)
def test_stated_kind(text, expected):
    assert parse_clients(build_file("Type", text), "kind") == [expected]


def test_kind_p_is_inferred_from_the_tax_id():
    content = "Name,Entity,SSN/EIN\nAnn Alder,P,000-00-0042\nDunn & Elm,P,00-0000043\n"

    assert parse_clients(content, "kind") == ["individual", "business"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Fax: 555-010-0142 Mobile: 555-010-0143", "555-010-0143"), ("Fax: 555-010-0142", None)],
)
def test_fax_number_is_not_the_phone(text, expected):
    assert parse_clients(build_file("Home Telephone", text), "phone") == [expected]


def test_active_column_with_yes_and_no():
    assert parse_clients("Name,Active\nAnn,Yes\nBob,No\n", "archived") == [False, True]


def test_unknown_kind_refuses_its_row():
    assert parse_errors("Name,Type\nAnn,Individual\nBob,Buisness\n") == [(3, "invalid_kind")]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Blue Heron L.L.C.,", "business"),
        ("Blue Heron,00-0000042", "business"),
        ("Ann Co,000-00-0042", "individual"),
        ("Ann Alder,", "individual"),
    ],
)
def test_kind_is_inferred_without_a_type_column(row, expected):
    assert parse_clients(f"Name,Tax ID\n{row}\n", "kind") == [expected]


@pytest.mark.parametrize(
    "name",
    [
        "Nguyễn Thị Hà",
        "王小明",
        "Þórður Æsir",
        "SÃO JOÃO",
        "Smith\u2013Jones",
        "Got Junk? LLC",
        "Ka\u2019iulani",
        "Miloš Šťastný",
    ],
)
def test_name_is_kept_exactly(name):
    assert parse_clients(f"Name\n{name}\n", "name") == [name]


@pytest.mark.parametrize(
    "name",
    [
        "José".encode().decode("cp1252"),
        "O\u2019Brien".encode().decode("cp1252"),
        "José".encode("mac_roman").decode("cp1252"),
        "Muñoz".encode("mac_roman").decode("cp1252"),
        "Müller".encode("mac_roman").decode("cp1252"),
        "Émile".encode("mac_roman").decode("cp1252"),
        "O\u2019Brien".encode("mac_roman").decode("cp1252"),
        "Nguyễn".encode("cp1252", errors="replace").decode("cp1252"),
        "Jos\ufffd",
        "#REF!",
    ],
)
def test_garbled_name_refuses_its_row(name):
    assert parse_errors(f"Name\nAnn Alder\n{name}\n") == [(3, "garbled_name")]


def test_plausible_letter_is_refused_in_a_file_with_a_garbled_name():
    content = "Name\nJosé\nGarcía\nRaúl\nAnn\n".encode("mac_roman").decode("cp1252")

    assert parse_errors(content) == [(number, "garbled_name") for number in (2, 3, 4)]


@pytest.mark.parametrize(
    ("name", "code"),
    [("", "name_missing"), ("A" * 201, "invalid_name"), ("Ann 123-45-6789", "full_tax_id")],
)
def test_invalid_name_refuses_its_row(name, code):
    assert parse_errors(f"Name,Email\n{name},ann@example.com\n") == [(2, code)]
