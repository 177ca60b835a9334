"""The form in which client names and job titles are sorted and searched."""

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    func,
    literal,
    literal_column,
    select,
)

# Combining accents, periods, commas, and the straight and curly apostrophes of phone keyboards.
_IGNORED_CHARACTERS = r"[\u0300-\u036f.,'\u2018\u2019]"
# NFKD can lengthen a text 18 times, and an index row holds at most 2,704 bytes.
_MAX_KEY_LENGTH = 600


def build_name_key(text: ColumnElement[str]) -> ColumnElement[str]:
    """Return SQL for `text` without letter case, accents or minor punctuation."""
    decomposed = func.normalize(text, literal_column("NFKD"))
    key = func.lower(func.regexp_replace(decomposed, _IGNORED_CHARACTERS, "", "g"))
    return func.left(key, _MAX_KEY_LENGTH, type_=Text)


def match_name_key(key: SQLColumnExpression[str | None], word: str) -> ColumnElement[bool]:
    """Return the condition that `key` contains the key of `word`."""
    # As a subquery, the word's key is computed once and not for every row.
    word_key = select(build_name_key(literal(word))).scalar_subquery()
    return func.strpos(key, word_key) > 0
