"""A page of the client list with its total."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import CTE, any_, func, select, tuple_

from tickbook.auth.context import Context
from tickbook.clients.filters import build_client_conditions
from tickbook.clients.models import Client
from tickbook.clients.schemas import ClientPage, ClientQuery, ClientRead
from tickbook.clients.service import select_client_rows, select_visible_clients
from tickbook.core.pagination import decode_cursor, split_page

_NameKey = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
_SORT_KEY_ADAPTER = TypeAdapter(tuple[_NameKey, UUID])


def _select_matches(context: Context, query: ClientQuery) -> CTE:
    """A search compares every client, so the page and the total share one pass of it."""
    return (
        select_visible_clients(context.caller)
        .with_only_columns(Client.name_key, Client.id)
        .where(*build_client_conditions(query))
        .cte()
        .prefix_with("MATERIALIZED" if query.search else "NOT MATERIALIZED")
    )


async def list_clients(context: Context, query: ClientQuery) -> ClientPage:
    matches = _select_matches(context, query)
    count = select(func.count()).select_from(matches)
    page_ids = select(matches.c.id).order_by(*matches.c).limit(query.limit + 1)
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        page_ids = page_ids.where(tuple_(*matches.c) > sort_key)
    result = await context.session.execute(
        select_client_rows(context)
        .add_columns(count.label("total_count"))
        .where(Client.id == any_(func.array(page_ids.scalar_subquery())))
        .order_by(Client.name_key, Client.id)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.name_key, row.id))
    total_count = rows[0].total_count if rows else 0
    if query.cursor is not None and not rows:
        total_count = (await context.session.execute(count)).scalar_one()
    items = [ClientRead.model_validate(row._asdict()) for row in rows]
    return ClientPage(items=items, next_cursor=next_cursor, total_count=total_count)
