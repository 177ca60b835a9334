"""Index the stored responses of writes by the ids that they hold

Deleting a job, a client or an account erases the responses about it, which these indexes find.
"""

import sqlalchemy as sa
from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"

_FILL_BODY_IDS = """
    UPDATE idempotency_records SET body_ids = ARRAY(
        SELECT DISTINCT captures[1]::uuid FROM regexp_matches(
            encode(body, 'escape'), '[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}', 'g'
        ) AS captures
    )
"""


def upgrade() -> None:
    op.add_column("idempotency_records", sa.Column("body_ids", sa.ARRAY(sa.Uuid())))
    op.execute(_FILL_BODY_IDS)
    op.alter_column("idempotency_records", "body_ids", nullable=False)
    op.create_index(
        "ix_idempotency_records_body_ids",
        "idempotency_records",
        ["body_ids"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_idempotency_records_batch_or_team",
        "idempotency_records",
        ["member_uid"],
        postgresql_where=sa.text(
            "operation ~ '/(bulk|import)' OR operation ~ ' /(members|invites)'"
        ),
    )
    op.execute("ANALYZE idempotency_records")


def downgrade() -> None:
    op.drop_index("ix_idempotency_records_batch_or_team")
    op.drop_column("idempotency_records", "body_ids")
