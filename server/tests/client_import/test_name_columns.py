import pytest

from tests.client_import.files import parse_clients
from tickbook.client_import.parsing import parse_file


@pytest.mark.parametrize(
    "header",
    [
        "Name,Surname",
        "First name,Name",
        "Taxpayer,Last name",
        "Forename,Surname",
        "Name (First),Name (Last)",
        "First name,Last name / Business name",
    ],
)
def test_name_in_two_columns_is_joined(header):
    content = f"{header}\nAnn,Alder\nTom,Alder\n"

    assert parse_clients(content, "name") == ["Ann Alder", "Tom Alder"]


@pytest.mark.parametrize(
    ("row", "expected"), [("Ann Alder,Ann", "Ann Alder"), ("Blue Heron,Ann", "Blue Heron")]
)
def test_whole_name_beside_a_first_name_is_kept(row, expected):
    assert parse_clients(f"Name,First name\n{row}\n", "name") == [expected]


@pytest.mark.parametrize("numbers", [("1001", "1002"), ("ALDER01", "BIRCH01")])
def test_client_number_is_not_the_name(numbers):
    content = "Client,First,Last\n{},Ann,Alder\n{},Bob,Birch\n".format(*numbers)

    assert parse_clients(content, "name") == ["Ann Alder", "Bob Birch"]


def test_person_with_an_ssn_is_not_named_after_their_company():
    content = "First,Last,Company,SSN\nAnn,Alder,Blue Heron,000-00-0042\n"

    assert parse_clients(content, "name", "kind") == [("Ann Alder", "individual")]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Customer,Full name\nBlue Heron,Ann Alder\n", "business"),
        ("*ContactName,FirstName,LastName\nBlue Heron,Ann,Alder\n", "business"),
        ("Customer,Company\nZephyr,Zephyr Freight\n", "business"),
        ("Customer,Full name\nAnn Alder,Mrs. Ann M Alder\n", "individual"),
        ("Customer,Company\nAnn Alder,Zephyr Freight\n", "individual"),
    ],
)
def test_kind_is_inferred_from_the_other_name_columns(content, expected):
    assert parse_clients(content, "kind") == [expected]


@pytest.mark.parametrize(
    "content",
    [
        "Name,SSN (TP),SSN (SP)\nAnn Alder,,000-00-1111\n",
        "Taxpayer,,Spouse\nName,SSN,SSN\nAnn Alder,,000-00-1111\n",
    ],
)
def test_tax_id_of_a_spouse_is_not_imported(content):
    assert parse_clients(content, "name", "tax_id_last4") == [("Ann Alder", None)]


def test_quickbooks_subcustomer_is_left_out_only_if_its_customer_is_listed():
    parsed = parse_file(b"Customer\nBlue Heron\nBlue Heron:2026 return\nRe:Store\n")

    assert [record.client.name for record in parsed.records] == ["Blue Heron", "Re:Store"]
    assert [row.number for row in parsed.table.ignored_rows] == [3]


def test_inactive_quickbooks_customer_is_archived():
    assert parse_clients("Name\nAnn Alder (deleted)\n", "name", "archived") == [("Ann Alder", True)]
