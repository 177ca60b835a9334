"""Let the searches of threads and jobs read one index

A job's thread gets copies of the job's fields by which threads are searched and listed. Triggers
write them, under the job's row lock, so that no write of a job or a thread can omit them.
"""

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"

_THREAD_INDEX = (
    "ix_threads_firm_id_kind_last_message_at_id",
    "threads",
    ["firm_id", "kind", "last_message_at", "id"],
)
_JOB_INDEX = ("ix_jobs_firm_id_due_date_id", "jobs", ["firm_id", "due_date", "id"])

_COPY_FIELDS = """
    UPDATE threads SET job_client_id = jobs.client_id, job_title_key = jobs.title_key,
        job_is_open = jobs.status NOT IN ('complete', 'cancelled')
    FROM jobs WHERE jobs.id = threads.job_id
"""

_CREATE_TRIGGERS = f"""
    CREATE FUNCTION set_thread_job_fields() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        SELECT client_id, title_key, status NOT IN ('complete', 'cancelled')
        INTO NEW.job_client_id, NEW.job_title_key, NEW.job_is_open
        FROM jobs WHERE id = NEW.job_id;
        RETURN NEW;
    END $$;

    CREATE TRIGGER set_job_fields BEFORE INSERT ON threads
    FOR EACH ROW WHEN (NEW.job_id IS NOT NULL) EXECUTE FUNCTION set_thread_job_fields();

    CREATE FUNCTION update_thread_job_fields() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        {_COPY_FIELDS} AND jobs.id = NEW.id;
        RETURN NULL;
    END $$;

    CREATE TRIGGER update_thread_fields AFTER UPDATE OF client_id, title, status ON jobs
    FOR EACH ROW WHEN (
        (OLD.client_id, OLD.title_key, OLD.status IN ('complete', 'cancelled')) IS DISTINCT FROM
        (NEW.client_id, NEW.title_key, NEW.status IN ('complete', 'cancelled'))
    ) EXECUTE FUNCTION update_thread_job_fields();
"""


def upgrade() -> None:
    op.drop_index(_THREAD_INDEX[0])
    op.drop_index("ix_threads_firm_id_last_message_at_id")
    op.drop_index(_JOB_INDEX[0])
    op.add_column("threads", sa.Column("job_client_id", sa.Uuid()))
    op.add_column("threads", sa.Column("job_title_key", sa.Text()))
    op.add_column("threads", sa.Column("job_is_open", sa.Boolean()))
    op.execute(_COPY_FIELDS)
    op.execute(_CREATE_TRIGGERS)
    op.create_index(
        *_THREAD_INDEX, postgresql_include=["client_id", "job_client_id", "job_title_key", "title"]
    )
    op.create_index(
        "ix_threads_empty_open",
        "threads",
        ["firm_id"],
        postgresql_where=sa.text("last_message_at IS NULL AND job_is_open"),
    )
    op.create_index(
        *_JOB_INDEX, postgresql_include=["client_id", "title_key", "status", "job_type"]
    )
    op.execute("ANALYZE threads")


def downgrade() -> None:
    op.execute("DROP FUNCTION set_thread_job_fields, update_thread_job_fields CASCADE")
    op.drop_index(_JOB_INDEX[0])
    op.drop_index("ix_threads_empty_open")
    op.drop_index(_THREAD_INDEX[0])
    for column_name in ("job_client_id", "job_title_key", "job_is_open"):
        op.drop_column("threads", column_name)
    op.create_index(*_JOB_INDEX, postgresql_include=["client_id", "title_key"])
    op.create_index(
        "ix_threads_firm_id_last_message_at_id",
        "threads",
        ["firm_id", "last_message_at", "id"],
        postgresql_where=sa.text("title IS NOT NULL"),
    )
    op.create_index(*_THREAD_INDEX)
