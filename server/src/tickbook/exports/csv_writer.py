"""Writing of a query's rows as a CSV file that Excel opens without an import dialog."""

import csv
import io
from collections.abc import Callable, Iterable, Sequence
from typing import Any

from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

ExportRow = Row[*tuple[Any, ...]]

# Other requests are served between batches.
_BATCH_ROW_COUNT = 2000


async def write_csv(
    session: AsyncSession,
    statement: Executable,
    headings: Sequence[str],
    format_row: Callable[[ExportRow], Iterable[object]],
) -> bytes:
    output = io.BytesIO()
    # Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    with io.TextIOWrapper(output, encoding="utf-8-sig", newline="") as text_output:
        writer = csv.writer(text_output)
        writer.writerow(headings)
        connection = await session.connection()
        async with connection.stream(statement) as result:
            async for rows in result.partitions(_BATCH_ROW_COUNT):
                writer.writerows(map(format_row, rows))
        text_output.flush()
        return output.getvalue()
