"""Keyset pagination. A cursor is the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from tickbook.core.errors import InvalidInputError
from tickbook.core.schemas import RequestSchema

RowT = TypeVar("RowT")
SortKeyT = TypeVar("SortKeyT")


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=200)


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from None


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Split `rows`, fetched with `LIMIT limit + 1`, into a page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
