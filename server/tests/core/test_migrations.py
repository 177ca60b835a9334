import sys
from uuid import UUID

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text

from tests.database import create_database
from tickbook.cli import create_alembic_config

FIRM_ID, CLIENT_ID, JOB_ID, MEMBER_UID = (UUID(int=number) for number in range(1, 5))

ROWS_AT_0002 = f"""
    INSERT INTO firms (id, name, time_zone, created_at) VALUES ('{FIRM_ID}', 'Firm', 'UTC', now());

    INSERT INTO clients (
        id, firm_id, name, kind, fiscal_year_end_month, archived, version, created_at
    ) VALUES ('{CLIENT_ID}', '{FIRM_ID}', 'Client', 'business', 12, false, 1, now());

    INSERT INTO members (
        uid, firm_id, role, display_name, active, notify_new_request, notify_request_due,
        notify_unread_message, notify_review_ready, created_at
    ) VALUES ('{MEMBER_UID}', '{FIRM_ID}', 'admin', 'Owner', true, true, true, true, true, now());

    INSERT INTO jobs (
        id, firm_id, client_id, title, job_type, tax_year, assignee_uid, due_date, status, version,
        created_at, updated_at
    ) VALUES (
        '{JOB_ID}', '{FIRM_ID}', '{CLIENT_ID}', 'Peña Audit', 'other', 2026, '{MEMBER_UID}',
        '2027-04-15', 'notStarted', 1, now(), now()
    );

    INSERT INTO threads (id, firm_id, kind, job_id)
    VALUES (gen_random_uuid(), '{FIRM_ID}', 'internal', '{JOB_ID}');

    INSERT INTO idempotency_records (member_uid, key, operation, status_code, body, created_at)
    VALUES
        ('{MEMBER_UID}', gen_random_uuid(), 'POST /jobs', 201,
            convert_to('["Peña", "{JOB_ID}", "{CLIENT_ID}", "{JOB_ID}"]', 'UTF8'), now()),
        ('{MEMBER_UID}', gen_random_uuid(), 'DELETE /jobs', 204, '', now());
"""


@pytest.fixture(scope="module")
def upgraded_database():
    """Yield a connection to a database that held `ROWS_AT_0002` when it was upgraded."""
    with create_database() as settings:
        config = create_alembic_config(settings)
        command.downgrade(config, "0002")
        engine = create_engine(settings.sqlalchemy_url, poolclass=NullPool)
        with engine.begin() as connection:
            connection.exec_driver_sql(ROWS_AT_0002)
        command.upgrade(config, "head")
        with engine.connect() as connection:
            yield connection


def test_upgrade_copies_a_jobs_fields_to_its_thread(upgraded_database):
    statement = text("SELECT job_client_id, job_title_key, job_is_open FROM threads")

    assert upgraded_database.execute(statement).one() == (CLIENT_ID, "pena audit", True)


def test_upgrade_lists_the_ids_in_each_stored_response(upgraded_database):
    statement = text("SELECT body_ids FROM idempotency_records ORDER BY status_code")

    id_lists = upgraded_database.scalars(statement)

    assert [sorted(ids) for ids in id_lists] == [[CLIENT_ID, JOB_ID], []]


def test_migrations_match_models(settings, capsys):
    config = create_alembic_config(settings)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
