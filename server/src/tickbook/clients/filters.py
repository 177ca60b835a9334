"""Conversion of `ClientFilters` to SQL conditions."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select

from tickbook.clients.models import Client
from tickbook.clients.name_keys import match_name_key
from tickbook.clients.schemas import ClientFilters

_MAX_SEARCH_WORD_COUNT = 8
_NUMBER_PATTERN = re.compile(r"[()+.-]*[0-9][0-9()+.-]*")


def match_client_id(
    client_id: SQLColumnExpression[UUID | None], firm_id: UUID, word: str
) -> ColumnElement[bool]:
    """Return the condition that the name of client `client_id` contains `word`."""
    ids = select(Client.id).where(Client.firm_id == firm_id, match_name_key(Client.name_key, word))
    # PostgreSQL hashes the subquery once, so a short word that matches most clients costs no more.
    return client_id.in_(ids.correlate(None))


def _match_search_word(word: str) -> ColumnElement[bool]:
    alternatives = [
        match_name_key(Client.name_key, word),
        func.strpos(Client.email, word.lower()) > 0,
    ]
    if _NUMBER_PATTERN.fullmatch(word):
        digits = re.sub(r"\D", "", word)
        phone_digits = func.translate(Client.phone, "()+.- ", "")
        alternatives += [Client.tax_id_last4 == digits, func.strpos(phone_digits, digits) > 0]
    return or_(*alternatives)


def build_client_conditions(filters: ClientFilters) -> list[ColumnElement[bool]]:
    conditions = [Client.archived == filters.archived]
    if filters.kind is not None:
        conditions.append(Client.kind == filters.kind)
    words = filters.search.split()[:_MAX_SEARCH_WORD_COUNT]
    return conditions + [_match_search_word(word) for word in words]
