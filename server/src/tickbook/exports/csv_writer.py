"""Writing of a query's rows as a CSV file that Excel opens without an import dialog."""

import csv
import io
from codecs import BOM_UTF8
from collections.abc import Callable, Iterable, Sequence
from typing import Any

from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

ExportRow = Row[*tuple[Any, ...]]

# Other requests are served between batches.
_BATCH_ROW_COUNT = 2000


def _encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


async def write_csv(
    session: AsyncSession,
    statement: Executable,
    headings: Sequence[str],
    format_row: Callable[[ExportRow], Iterable[object]],
) -> bytes:
    # Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    chunks = [BOM_UTF8, _encode_rows([headings])]
    connection = await session.connection()
    async with connection.stream(statement) as result:
        async for rows in result.partitions(_BATCH_ROW_COUNT):
            chunks.append(_encode_rows(map(format_row, rows)))
    return b"".join(chunks)
