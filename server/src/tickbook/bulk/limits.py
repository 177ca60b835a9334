from tickbook.core.errors import ConflictError, InvalidInputError

MAX_MATCH_COUNT = 5000
"""The most rows that one action takes, which bounds its time and the locks that it holds."""


def check_match_count(match_count: int) -> None:
    if match_count > MAX_MATCH_COUNT:
        raise InvalidInputError(
            "too_many_matches", f"The selection matches more than {MAX_MATCH_COUNT} rows"
        )


def check_expected_count(job_count: int, expected_count: int | None) -> None:
    """Refuse an action whose size differs from the dry run that the user confirmed."""
    if expected_count is not None and job_count != expected_count:
        raise ConflictError(
            "count_changed", f"The action affects {job_count} jobs, not {expected_count}"
        )
