import io
import sys
from pathlib import Path

import pytest
from openpyxl import Workbook

from tests.client_import.files import build_workbook, parse_clients, parse_errors
from tickbook.client_import.limits import MAX_READ_ROW_COUNT
from tickbook.client_import.parsing import parse_file
from tickbook.core.errors import TooLargeError


def create_workbook(**values_by_cell):
    workbook = Workbook()
    for cell, value in values_by_cell.items():
        workbook.active[cell] = value
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def test_xls_workbook():
    content = Path(__file__).with_name("clients.xls").read_bytes()

    assert parse_clients(content, "name", "tax_id_last4", "fiscal_year_end_month") == [
        ("José Muñoz", "0042", 12),
        ("Nguyễn Holdings", "6789", 6),
    ]


def test_row_numbers_count_the_empty_rows_above_the_table():
    content = save_workbook(create_workbook(C4="Name", C5="Ann Alder", C7="#REF!"))

    assert parse_errors(content) == [(7, "garbled_name")]


def test_hidden_sheet_is_not_offered():
    workbook = create_workbook(A1="Name", A2="Ann Alder")
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert parse_clients(save_workbook(workbook), "name") == ["Ann Alder"]


def test_sheet_with_too_many_rows_is_refused():
    content = build_workbook(Clients=[["Name"], *[["Ann"]] * MAX_READ_ROW_COUNT])

    with pytest.raises(TooLargeError, match="more than 20000 rows"):
        parse_file(content)


@pytest.mark.parametrize(
    "last_cell", ["XFD1048576", *(["XFD6000"] if sys.platform == "linux" else [])]
)
def test_sheet_with_a_huge_bounding_box_is_refused(last_cell):
    content = save_workbook(create_workbook(A1="Name", **{last_cell: "x"}))

    with pytest.raises(TooLargeError, match="expands"):
        parse_file(content)
