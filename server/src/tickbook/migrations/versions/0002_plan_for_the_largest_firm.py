"""Plan prepared statements for the largest firm

A generic plan estimates `firm_id = $1` from the average firm. Where most firms are small, it then
reads all of a large firm's rows to find a few. With `n_distinct = 1` the estimate is the largest
firm's share of the table, so PostgreSQL keeps a generic plan only if it suits that firm.
"""

from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"

_TABLE_NAMES = ("clients", "jobs", "members", "requests", "schedules", "threads")


def upgrade() -> None:
    for table_name in _TABLE_NAMES:
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN firm_id SET (n_distinct = 1)")


def downgrade() -> None:
    for table_name in _TABLE_NAMES:
        op.execute(f"ALTER TABLE {table_name} ALTER COLUMN firm_id RESET (n_distinct)")
