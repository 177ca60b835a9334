"""Direct PostgreSQL connections, outside the server's engine."""

import psycopg
from psycopg.rows import TupleRow
from sqlalchemy import make_url


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError(f"database_url {make_url(database_url)} names no database")
    return database_name


def to_libpq_url(database_url: str, database_name: str | None = None) -> str:
    """Return `database_url` without a driver name, optionally for another database."""
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_database(
    database_url: str, database_name: str | None = None
) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        to_libpq_url(database_url, database_name), autocommit=True, connect_timeout=5
    )
