"""Insertion of any number of rows in one statement with one parameter."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.core.database import Base


@cache
def build_row_insert(model: type[Base], column_names: tuple[str, ...]) -> Insert:
    """Build an INSERT that reads its rows from the JSON array in parameter `rows`."""
    table = model.metadata.tables[model.__tablename__]
    records = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(column_names, select(records))


def encode_rows(rows: Sequence[Mapping[str, object]]) -> dict[str, str]:
    return {"rows": to_json(rows).decode()}


async def insert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows`, which all have the same keys."""
    if rows:
        await session.execute(build_row_insert(model, tuple(rows[0])), encode_rows(rows))
