import sys

from alembic import command

from tickbook.cli import create_alembic_config


def test_migrations_match_models(settings, capsys):
    config = create_alembic_config(settings)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
