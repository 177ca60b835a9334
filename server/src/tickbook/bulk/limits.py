from tickbook.core.errors import InvalidInputError

MAX_MATCH_COUNT = 5000
"""The most rows that one action takes, which bounds its time and the locks that it holds."""


def check_match_count(match_count: int) -> None:
    if match_count > MAX_MATCH_COUNT:
        raise InvalidInputError(
            "too_many_matches", f"The selection matches more than {MAX_MATCH_COUNT} rows"
        )
