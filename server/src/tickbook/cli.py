"""The `tickbook` command."""

import argparse
import json
from pathlib import Path

from alembic import command
from alembic.config import Config

from tickbook.app import create_api
from tickbook.core.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "tickbook:migrations")
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")


def write_openapi_file(output_path: Path) -> None:
    schema = json.dumps(create_api().openapi(), indent=2)
    output_path.write_text(f"{schema}\n", encoding="utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(prog="tickbook")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database at DATABASE_URL")
    openapi_parser = commands.add_parser("openapi", help="write the OpenAPI file")
    openapi_parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    if arguments.command == "migrate":
        migrate_database(DatabaseSettings())
    else:
        write_openapi_file(arguments.output_path)
