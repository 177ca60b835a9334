"""Separation of a sheet into its header, its client rows and the rows around them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from tickbook.client_import.headings import match_heading
from tickbook.client_import.limits import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT
from tickbook.client_import.rows import Row, check_row_count
from tickbook.client_import.schemas import ImportField

_DATA_PATTERN = re.compile(r"\w@\w|\d{3}-?\d{2}")

_COUNTED = r"(?:clients?|customers?|contacts?|records?|rows?|items?|returns?|entries|count)"
_REPORT_TEXT_PATTERN = re.compile(
    rf"""
    [\W_]+
    | (?:grand\ |sub-?|report\ )? (?:totals?|sum|count|average)
      (?: \ for\ .+ | (?:\ (?:number\ of\ |active\ )?{_COUNTED})? [\W\d]*+ (?:{_COUNTED}\W*)? )
    | (?:number\ of\ )? {_COUNTED} (?:\ (?:count|listed|printed|total))? \ ?[:=]\ ? [\d,]+
    | \W* [\d,]+ \ {_COUNTED} (?:\ (?:total|found|listed|selected|exported|affected))? \W*
    | page\ \d+ (?:\ of\ \d+)? | \W* end\ of\ (?:report|list|file|data) \W*
    | (?:report\ )? (?:printed|generated|exported|prepared|downloaded)
      (?: :|\ (?:on|by|at|from|date)\b|\ \d ) .* | (?:created|run\ date): .*
    | (?:accrual|cash)\ basis | \#\ .* | confidential
    | (?:source|notes?|filters?|preparer|partner|manager|staff|office): .*
    | (?=.*\d{{4}}) .* \b\d{{1,2}}:\d{{2}} .*
    | individuals | businesses
    """,
    re.IGNORECASE | re.VERBOSE,
)
_NUMBER_PATTERN = re.compile(r"[\W\d]+")
_SENTENCE_PATTERN = re.compile(r"^\*|: |(?: [a-z]+){4}|(?: [a-z]+){2}\.$")


@dataclass(frozen=True, slots=True)
class Table:
    header: Row | None
    header_recognized: bool
    rows: list[Row]
    ignored_rows: list[Row]


def count_recognized_fields(row: Row) -> int:
    return len({match.field for cell in row.filled_cells if (match := match_heading(cell))})


def _contains_data(row: Row) -> bool:
    return any(_DATA_PATTERN.search(cell) for cell in row.cells)


def _has_name_heading(row: Row) -> bool:
    matches = map(match_heading, row.filled_cells)
    return any(match and match.field is ImportField.NAME for match in matches)


def find_header(rows: Sequence[Row]) -> Row | None:
    """Return the leading row with the most recognized headings."""
    best_row, best_score = None, (0, 0)
    previous_row, widest_count = None, 0
    for row in rows[:HEADER_SEARCH_ROW_COUNT]:
        field_count, cell_count = count_recognized_fields(row), len(row.filled_cells)
        score = (field_count, cell_count)
        if field_count == 1:
            # A single match can also be a value, such as the type "Company" in a later row.
            is_plausible = cell_count > widest_count or _has_name_heading(row)
            # In a one-column list, "Name" can follow the title "Clients".
            is_better = score > best_score or (score == best_score and previous_row is best_row)
            if is_plausible and is_better and not _contains_data(row):
                best_row, best_score = row, score
        elif field_count > 1 and score > best_score:
            best_row, best_score = row, score
        previous_row, widest_count = row, max(widest_count, cell_count)
    return best_row


def _guess_header(rows: Sequence[Row], has_header: bool | None) -> Row | None:
    """Return the first row as wide as the table, if it is a header with unknown headings."""
    leading_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    widest_count = max(len(row.filled_cells) for row in leading_rows)
    first_row = next(row for row in leading_rows if len(row.filled_cells) > widest_count / 2)
    if has_header is None:
        has_header = widest_count > 1 and not _contains_data(first_row)
    return first_row if has_header else None


def _is_report_row(row: Row) -> bool:
    """Return whether `row` is a total, a page number, a timestamp or a rule."""
    cells = row.filled_cells
    texts = [cell for cell in cells if not _NUMBER_PATTERN.fullmatch(cell)] or cells
    return all(_REPORT_TEXT_PATTERN.fullmatch(text) for text in texts)


def _find_footnote_numbers(rows: Sequence[Row]) -> set[int]:
    """Return the row numbers of the sentences that follow the table after an empty row."""
    start = len(rows)
    while start > 0 and len(rows[start - 1].filled_cells) == 1:
        start -= 1
    return {
        row.number
        for offset, row in enumerate(rows[start:], start=1)
        if start > 0
        and row.number > rows[start - 1].number + offset
        and _SENTENCE_PATTERN.search(row.filled_cells[0])
    }


def extract_table(rows: Sequence[Row], has_header: bool | None) -> Table:
    """Split `rows`, which must not be empty."""
    recognized_header = find_header(rows) if has_header is not False else None
    header = recognized_header or _guess_header(rows, has_header)
    header_number = header.number if header else 0
    # A printed report repeats its titles and header on every page.
    leading_texts = {tuple(row.filled_cells) for row in rows if row.number <= header_number}
    footnote_numbers = _find_footnote_numbers(rows)

    table = Table(header, recognized_header is not None, rows=[], ignored_rows=[])
    for row in rows:
        if row is header:
            continue
        is_ignored = (
            tuple(row.filled_cells) in leading_texts
            or row.number in footnote_numbers
            or _is_report_row(row)
        )
        (table.ignored_rows if is_ignored else table.rows).append(row)
    check_row_count(len(table.rows), MAX_ROW_COUNT)
    return table


def exclude_subcustomers(table: Table, name_index: int) -> Table:
    """Ignore QuickBooks' "Customer:Job" rows whose customer has a row of its own."""
    names = {row.get_cell(name_index) for row in table.rows}
    rows: list[Row] = []
    ignored_rows = list(table.ignored_rows)
    for row in table.rows:
        parent_name, _, job_name = row.get_cell(name_index).partition(":")
        is_subcustomer = parent_name in names and parent_name and job_name[:1].strip()
        (ignored_rows if is_subcustomer else rows).append(row)
    return replace(table, rows=rows, ignored_rows=sorted(ignored_rows, key=lambda row: row.number))
