"""What keeps users' text out of the logs of uvicorn, SQLAlchemy and psycopg."""

import logging

import psycopg
from sqlalchemy.engine import ExceptionContext

_REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def _remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def hide_query_strings() -> None:
    """Log requests by path alone: `search` and `cursor` hold names, and may hold a tax ID."""
    for name in _REQUEST_LOGGER_NAMES:
        logging.getLogger(name).addFilter(_remove_query_string)


def redact_database_error(context: ExceptionContext) -> None:
    """Remove PostgreSQL's DETAIL and CONTEXT, which quote rows, from the text of an error."""
    error = context.original_exception
    if not isinstance(error, psycopg.Error) or error.sqlstate is None:
        return
    # The primary message of a data error quotes the value.
    summary = "Invalid data" if isinstance(error, psycopg.DataError) else error.diag.message_primary
    for exception in (error, context.sqlalchemy_exception):
        if exception is not None:
            exception.args = (f"{summary} (SQLSTATE {error.sqlstate})",)
