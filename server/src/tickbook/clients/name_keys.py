"""The form in which client names are sorted and searched."""

from sqlalchemy import ColumnElement, Text, func, literal_column

# Combining accents, periods, commas, and the straight and curly apostrophes of phone keyboards.
_IGNORED_CHARACTERS = r"[\u0300-\u036f.,'\u2018\u2019]"


def build_name_key(text: ColumnElement[str]) -> ColumnElement[str]:
    """Return SQL for `text` without letter case, accents or minor punctuation."""
    decomposed = func.normalize(text, literal_column("NFKD"))
    return func.lower(func.regexp_replace(decomposed, _IGNORED_CHARACTERS, "", "g"), type_=Text)
