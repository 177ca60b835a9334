import pytest

from tests.client_import.files import build_workbook, parse_clients, parse_errors
from tickbook.client_import.parsing import parse_file

ATTRIBUTES = ("name", "tax_id_last4", "email")
EXPECTED = [("José Muñoz", "0042", "jo@example.com"), ("Zoë O\u2019Brien", "6789", None)]
HEADER = "Name,Tax ID,Email\n"
BODY = "José Muñoz,000-00-0042,jo@example.com\nZoë O\u2019Brien,123-45-6789,\n"
CLEAN = HEADER + BODY

VARIATIONS = {
    "clean": CLEAN,
    "byte order mark": CLEAN.encode("utf-8-sig"),
    "UTF-16 with tabs": CLEAN.replace(",", "\t").encode("utf-16"),
    "Windows-1252": CLEAN.encode("cp1252"),
    "decomposed accents": CLEAN.replace("é", "e\u0301"),
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "CR": CLEAN.replace("\n", "\r"),
    "semicolons": CLEAN.replace(",", ";"),
    "pipes": CLEAN.replace(",", "|"),
    "delimiter hint": "sep=;\n" + CLEAN.replace(",", ";"),
    "padded cells": CLEAN.replace(",", " ,\u00a0").replace("José Muñoz", ' "José  Muñoz"'),
    "other headings": "CLIENT_NAME*,Taxpayer SSN #,E-mail address (primary)\n" + BODY,
    "title rows": "Okafor & Chen, CPAs\nClients\nAs of January 4, 2027\n\n" + CLEAN,
    "empty rows": CLEAN.replace("\n", "\n,,\n\n"),
    "empty columns": "".join(f",{line.replace(',', ',,')},\n" for line in CLEAN.splitlines()),
    "repeated header": HEADER + BODY.replace("com\n", "com\nPage 1 of 2\n" + HEADER),
    "total row": CLEAN + "TOTAL,2,\n",
    "group heading": HEADER + "Preparer: Maya Chen\n" + BODY,
    "count row": CLEAN + "Total clients: 2\n",
    "timestamp": CLEAN + '\n"Monday, January 4, 2027 10:15 AM GMT-06:00"\n',
    "footnote": CLEAN + "\nFigures are subject to change.\n",
    "no final newline": CLEAN.rstrip(),
    "workbook": build_workbook(
        Notes=[["Ask Dan about the list"]],
        Clients=[
            [None, "Client list"],
            [],
            [None, "Name", "SSN", "Email"],
            [None, "José Muñoz", 42, "jo@example.com"],
            [None, "Zoë O\u2019Brien", 123456789.0],
            [None, "Total", "=COUNT(C4:C5)"],
        ],
    ),
}


@pytest.mark.parametrize("content", VARIATIONS.values(), ids=VARIATIONS.keys())
def test_variation_gives_the_clean_result(content):
    assert parse_clients(content, *ATTRIBUTES) == EXPECTED


def test_quickbooks_online_contact_list():
    content = build_workbook(
        Report=[
            ["Okafor & Chen CPAs"],
            ["Customer Contact List"],
            [],
            [None, "Customer", "Phone Numbers", "Email", "Full Name", "Billing Address"],
            [
                None,
                "Alder Dental",
                "Phone: (555) 010-0142\nMobile: (555) 010-0143",
                "office@example.com, ann@example.com",
                "Ann Alder",
                "1 Main St\nAustin TX",
            ],
            [],
            ["Monday, Jan 04, 2027 10:15:32 AM GMT-6"],
        ]
    )

    assert parse_clients(content, "name", "kind", "phone", "email") == [
        ("Alder Dental", "business", "(555) 010-0142", "office@example.com")
    ]


def test_quickbooks_desktop_customer_list():
    content = (
        ",Active Status,Customer,Company,First Name,Last Name,Main Phone,Mobile,Customer Type\n"
        ",Active,Blue Heron,Blue Heron,Ann,Alder,555-010-0142,555-010-0143,Retail\n"
        ',Not-active,"Vasquez, Elena",,Elena,Vasquez,,555-010-0144,Referral\n'
    )

    assert parse_clients(content, "name", "kind", "phone", "archived") == [
        ("Blue Heron", "business", "555-010-0142", False),
        ("Vasquez, Elena", "individual", "555-010-0144", True),
    ]


def test_tax_software_list_with_spouse_and_company_columns():
    content = (
        "Client No.,Spouse First Name,TP First Name,MI,TP Last Name,Company,Spouse SSN,SSN,EIN\n"
        "101,Luis,Elena,M,Vasquez,,000-00-1111,000-00-2222,\n"
        "102,,Ann,,Alder,Blue Heron,,000-00-3333,00-0004444\n"
    )

    assert parse_clients(content, "name", "kind", "tax_id_last4") == [
        ("Elena M Vasquez", "individual", "2222"),
        ("Blue Heron", "business", "4444"),
    ]


def test_individual_with_an_employer_keeps_their_own_name():
    content = "Company,First,Last,Type\nBlue Heron,Ann,Alder,1040\n"

    assert parse_clients(content, "name", "kind") == [("Ann Alder", "individual")]


def test_one_column_list_keeps_unquoted_commas():
    assert parse_clients("Clients\nName\nSmith, John\nAcme, Inc.\n", "name") == [
        "Smith, John",
        "Acme, Inc.",
    ]


@pytest.mark.parametrize(
    "name",
    [
        "Total Wine & More",
        "Page Turner",
        "Count Basie Trust",
        "Created by Ann",
        "Cash Basis Books",
        "Ana de la paz",
        "Null",
    ],
)
def test_name_that_resembles_a_footer_is_a_client(name):
    assert parse_clients(f"Name,Email\nAnn Alder,\n\n{name},\n", "name") == ["Ann Alder", name]


def test_ignored_rows_are_reported():
    table = parse_file(f"Client list\n{CLEAN}Total,2\n".encode()).table

    assert [row.number for row in table.ignored_rows] == [1, 5]


def test_row_numbers_count_empty_rows_and_not_line_breaks_in_cells():
    content = 'Title\n\nName,Address,Email\nAnn,"1 Main St\nAustin",\n\nBob,,bob@\n'

    assert parse_errors(content) == [(6, "invalid_email")]


@pytest.mark.parametrize("row", ["Acme, Inc.,,a@example.com", "Acme, Inc.,,"])
def test_row_split_by_an_unquoted_comma_is_refused(row):
    assert parse_errors(f"Name,Notes,Email\nAnn,,\nBob,,\n{row}\n") == [(4, "extra_cells")]


def test_file_without_header_keeps_its_first_row():
    content = "Ann Alder,ann@example.com,Company\nBob Birch,bob@example.com,Individual\n"

    names = parse_clients(content, "name", column_mapping=["name", "email", "kind"])

    assert names == ["Ann Alder", "Bob Birch"]


def test_unknown_headings_are_not_imported_as_a_client():
    content = "Nombre;Correo\nAnn Alder;ann@example.com\n"

    assert parse_clients(content, "name", column_mapping=["name", "email"]) == ["Ann Alder"]


def test_has_header_overrides_the_guess():
    names = parse_clients("Nombre\nAnn Alder\n", "name", column_mapping=["name"], has_header=True)

    assert names == ["Ann Alder"]


def test_title_as_wide_as_a_header_with_one_known_heading():
    content = "Customer List,As of January 4\nCustomer,Balance\nAnn Alder,100.00\nTOTAL,100.00\n"

    assert parse_clients(content, "name") == ["Ann Alder"]


def test_name_that_equals_a_heading_does_not_hide_the_rows_above_it():
    assert parse_clients("Name\nAnn Alder\nClient\nBob\n", "name") == ["Ann Alder", "Client", "Bob"]
