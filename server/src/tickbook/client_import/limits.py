"""Limits of an import file. No imports: each would delay the start of `workbook_cells`."""

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_EXPANDED_WORKBOOK_BYTES = 50 * 1024 * 1024
MAX_WORKBOOK_MEMORY_BYTES = 1024 * 1024 * 1024
WORKBOOK_TIMEOUT_SECONDS = 20
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 256
MAX_SHEET_COUNT = 50
HEADER_SEARCH_ROW_COUNT = 50

MAX_CELL_LENGTH = 1000
"""Longer cells are truncated. No field accepts this length, so their rows are still refused."""

MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 2_000
"""Reading stops here. The margin is for title, footer and repeated header rows."""
