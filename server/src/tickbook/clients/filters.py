"""Conversion of `ClientFilters` to SQL conditions."""

import re

from sqlalchemy import ColumnElement, func, or_

from tickbook.clients.models import Client
from tickbook.clients.name_keys import match_name_key
from tickbook.clients.schemas import ClientFilters

_MAX_SEARCH_WORD_COUNT = 8
_NUMBER_PATTERN = re.compile(r"[()+.-]*[0-9][0-9()+.-]*")


def match_client_name(word: str) -> ColumnElement[bool]:
    """Return the condition that the name contains `word`, ignoring case and accents."""
    return match_name_key(Client.name_key, word)


def _match_search_word(word: str) -> ColumnElement[bool]:
    alternatives = [match_client_name(word), func.strpos(Client.email, word.lower()) > 0]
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
