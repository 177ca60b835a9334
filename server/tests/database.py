"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import event, make_url, text

from tickbook.cli import migrate_database
from tickbook.core.settings import ApiSettings
from tickbook.models import metadata

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/tickbook"))


def run_maintenance_statement(statement):
    url = SERVER_URL.set(drivername="postgresql", database="postgres")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_database():
    """Yield the settings of a new, migrated database, and drop it afterwards."""
    database_name = f"tickbook_test_{uuid4().hex[:12]}"
    run_maintenance_statement(f"CREATE DATABASE {database_name}")
    database_url = SERVER_URL.set(database=database_name).render_as_string(hide_password=False)
    try:
        settings = ApiSettings(database_url=database_url, jwt_secret=uuid4().hex)
        migrate_database(settings)
        yield settings
    finally:
        run_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)")


async def dump_rows(session_factory):
    """Return every row of every table as text, with `bytea` values readable."""
    statement = " UNION ALL ".join(
        f"SELECT '{name}' || {name}::text FROM {name}" for name in metadata.tables
    )
    async with session_factory() as session:
        await session.execute(text("SET LOCAL bytea_output = escape"))
        return set(await session.scalars(text(statement)))


@contextmanager
def record_statements(engine):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
