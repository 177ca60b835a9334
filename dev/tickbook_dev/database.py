"""Creates, migrates and drops the database at DATABASE_URL."""

import argparse
import os

from psycopg.sql import SQL, Identifier

from tickbook.cli import migrate_database
from tickbook.core.settings import DatabaseSettings
from tickbook_dev.connections import connect_to_database, get_database_name


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_database(database_url, "postgres") as connection:
        cursor = connection.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        if cursor.rowcount == 0:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
    migrate_database(DatabaseSettings(database_url=database_url))


def drop_database(database_url: str) -> None:
    name = Identifier(get_database_name(database_url))
    with connect_to_database(database_url, "postgres") as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


if __name__ == "__main__":
    actions = {"prepare": prepare_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    actions[parser.parse_args().action](os.environ["DATABASE_URL"])
