"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_index(
        op.f("ix_attempt_counters_expires_at"), "attempt_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "firms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("require_two_step", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_firms")),
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "name_key",
            sa.Text(),
            sa.Computed(
                "left(lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f.,''\\u2018\\u2019]', '', 'g')), 600)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("individual", "business", name="clientkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tax_id_last4", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("fiscal_year_end_month", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("tax_id_last4 ~ '^[0-9]{4}$'", name=op.f("ck_clients_tax_id_last4")),
        sa.CheckConstraint(
            "fiscal_year_end_month BETWEEN 1 AND 12", name=op.f("ck_clients_fiscal_year_end_month")
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_clients_firm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_firm_id_archived_name_key_id"),
        "clients",
        ["firm_id", "archived", "name_key", "id"],
        unique=False,
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_outbox_emails_firm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(op.f("ix_outbox_emails_firm_id"), "outbox_emails", ["firm_id"], unique=False)
    op.create_index(
        op.f("ix_outbox_emails_next_attempt_at"), "outbox_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum(
                "individualReturn",
                "businessReturn",
                "bookkeeping",
                "payroll",
                "advisory",
                "other",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tax_form",
            sa.Enum(
                "1040",
                "1065",
                "1120-S",
                "1120",
                "1041",
                "990",
                "941",
                "940",
                "W-2",
                "1099-NEC",
                name="taxform",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("budget_minutes", sa.Integer(), nullable=True),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_templates_firm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(op.f("ix_templates_firm_id"), "templates", ["firm_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "staff", "client", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(role = 'client') = (client_id IS NOT NULL)", name=op.f("ck_invites_client_role")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_invites_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_invites_firm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_client_id"), "invites", ["client_id"], unique=False)
    op.create_index(op.f("ix_invites_firm_id_email"), "invites", ["firm_id", "email"], unique=False)
    op.create_table(
        "members",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "staff", "client", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("notify_new_request", sa.Boolean(), nullable=False),
        sa.Column("notify_request_due", sa.Boolean(), nullable=False),
        sa.Column("notify_unread_message", sa.Boolean(), nullable=False),
        sa.Column("notify_review_ready", sa.Boolean(), nullable=False),
        sa.Column("two_step_enabled", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'client') = (client_id IS NOT NULL)", name=op.f("ck_members_client_role")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_members_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_members_firm_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_members")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_index(op.f("ix_members_client_id"), "members", ["client_id"], unique=False)
    op.create_index(op.f("ix_members_firm_id_role"), "members", ["firm_id", "role"], unique=False)
    op.create_index(
        "ix_members_staff",
        "members",
        ["firm_id"],
        unique=False,
        postgresql_where=sa.text("client_id IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_uid", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_uid"],
            ["members.uid"],
            name=op.f("fk_auth_sessions_member_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_member_uid"), "auth_sessions", ["member_uid"], unique=False
    )
    op.create_table(
        "idempotency_records",
        sa.Column("member_uid", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_uid"],
            ["members.uid"],
            name=op.f("fk_idempotency_records_member_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_uid", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("member_uid", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_uid"],
            ["members.uid"],
            name=op.f("fk_password_resets_member_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_uid", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum(
                "individualReturn",
                "businessReturn",
                "bookkeeping",
                "payroll",
                "advisory",
                "other",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "tax_form",
            sa.Enum(
                "1040",
                "1065",
                "1120-S",
                "1120",
                "1041",
                "990",
                "941",
                "940",
                "W-2",
                "1099-NEC",
                name="taxform",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("budget_minutes", sa.Integer(), nullable=True),
        sa.Column("assignee_uid", sa.Uuid(), nullable=False),
        sa.Column("reviewer_uid", sa.Uuid(), nullable=True),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly",
                "biweekly",
                "semimonthly",
                "monthly",
                "quarterly",
                "yearly",
                name="frequency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("anchor_date", sa.Date(), nullable=False),
        sa.Column("anchor_tax_year", sa.Integer(), nullable=False),
        sa.Column("anchor_quarter", sa.Integer(), nullable=True),
        sa.Column("next_period_index", sa.Integer(), nullable=False),
        sa.Column("last_due_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active", "paused", "ended", name="schedulestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "client_id IS NOT NULL OR job_type = 'other'", name=op.f("ck_schedules_firm_job_type")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_uid"], ["members.uid"], name=op.f("fk_schedules_assignee_uid")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_schedules_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_schedules_firm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_uid"], ["members.uid"], name=op.f("fk_schedules_reviewer_uid")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_assignee_uid"), "schedules", ["assignee_uid"], unique=False)
    op.create_index(op.f("ix_schedules_client_id"), "schedules", ["client_id"], unique=False)
    op.create_index(op.f("ix_schedules_firm_id"), "schedules", ["firm_id"], unique=False)
    op.create_index(op.f("ix_schedules_reviewer_uid"), "schedules", ["reviewer_uid"], unique=False)
    op.create_table(
        "two_step_credentials",
        sa.Column("member_uid", sa.Uuid(), nullable=False),
        sa.Column("seed", sa.LargeBinary(), nullable=True),
        sa.Column("last_used_timecode", sa.BigInteger(), nullable=False),
        sa.Column("recovery_code_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("pending_seed", sa.LargeBinary(), nullable=True),
        sa.Column("pending_recovery_code_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_uid"],
            ["members.uid"],
            name=op.f("fk_two_step_credentials_member_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_uid", name=op.f("pk_two_step_credentials")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "title_key",
            sa.Text(),
            sa.Computed(
                "left(lower(regexp_replace(normalize(title, NFKD), '[\\u0300-\\u036f.,''\\u2018\\u2019]', '', 'g')), 600)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "job_type",
            sa.Enum(
                "individualReturn",
                "businessReturn",
                "bookkeeping",
                "payroll",
                "advisory",
                "other",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_year", sa.Integer(), nullable=False),
        sa.Column(
            "tax_form",
            sa.Enum(
                "1040",
                "1065",
                "1120-S",
                "1120",
                "1041",
                "990",
                "941",
                "940",
                "W-2",
                "1099-NEC",
                name="taxform",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("quarter", sa.Integer(), nullable=True),
        sa.Column("assignee_uid", sa.Uuid(), nullable=False),
        sa.Column("reviewer_uid", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("original_due_date", sa.Date(), nullable=True),
        sa.Column("budget_minutes", sa.Integer(), nullable=True),
        sa.Column("logged_minutes", sa.Integer(), server_default="0", nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=True),
        sa.Column("period", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "notStarted",
                "inProgress",
                "awaitingClient",
                "inReview",
                "complete",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'complete') = (completed_at IS NOT NULL)", name=op.f("ck_jobs_completed_at")
        ),
        sa.CheckConstraint(
            "client_id IS NOT NULL OR job_type = 'other'", name=op.f("ck_jobs_firm_job_type")
        ),
        sa.CheckConstraint("budget_minutes > 0", name=op.f("ck_jobs_budget_minutes")),
        sa.CheckConstraint("quarter BETWEEN 1 AND 4", name=op.f("ck_jobs_quarter")),
        sa.ForeignKeyConstraint(
            ["assignee_uid"], ["members.uid"], name=op.f("fk_jobs_assignee_uid")
        ),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_jobs_client_id")),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_jobs_firm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_uid"], ["members.uid"], name=op.f("fk_jobs_reviewer_uid")
        ),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_jobs_schedule_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("schedule_id", "period", name=op.f("uq_jobs_schedule_id_period")),
    )
    op.create_index(
        op.f("ix_jobs_assignee_uid_due_date_id"),
        "jobs",
        ["assignee_uid", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_client_id_due_date_id"), "jobs", ["client_id", "due_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_jobs_firm_id_due_date_id"),
        "jobs",
        ["firm_id", "due_date", "id"],
        unique=False,
        postgresql_include=["client_id", "title_key"],
    )
    op.create_index(
        op.f("ix_jobs_firm_id_status_job_type"),
        "jobs",
        ["firm_id", "status", "job_type"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_firm_id_tax_year_due_date_id"),
        "jobs",
        ["firm_id", "tax_year", "due_date", "id"],
        unique=False,
        postgresql_include=["job_type"],
    )
    op.create_index(
        "ix_jobs_open",
        "jobs",
        ["firm_id", "due_date", "id"],
        unique=False,
        postgresql_include=[
            "client_id",
            "title_key",
            "status",
            "assignee_uid",
            "job_type",
            "original_due_date",
        ],
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.create_index(
        "ix_jobs_open_assignee",
        "jobs",
        ["assignee_uid", "due_date", "id"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.create_index(
        "ix_jobs_open_client",
        "jobs",
        ["client_id"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.create_index(
        "ix_jobs_open_reviewer",
        "jobs",
        ["reviewer_uid", "status"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.create_index(
        op.f("ix_jobs_reviewer_uid_due_date_id"),
        "jobs",
        ["reviewer_uid", "due_date", "id"],
        unique=False,
    )
    op.create_table(
        "job_activity",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_uid", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_uid"], ["members.uid"], name=op.f("fk_job_activity_actor_uid")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_job_activity_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "sequence_number", name=op.f("pk_job_activity")),
    )
    op.create_index(op.f("ix_job_activity_actor_uid"), "job_activity", ["actor_uid"], unique=False)
    op.create_table(
        "job_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_uid"], ["members.uid"], name=op.f("fk_job_notes_author_uid")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_job_notes_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_notes")),
    )
    op.create_index(op.f("ix_job_notes_author_uid"), "job_notes", ["author_uid"], unique=False)
    op.create_index(
        op.f("ix_job_notes_job_id_created_at_id"),
        "job_notes",
        ["job_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("done_by", sa.Uuid(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("change_request_note", sa.Text(), nullable=True),
        sa.Column("change_request_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("change_requested_by", sa.Uuid(), nullable=True),
        sa.Column("change_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(done_by IS NULL) = (done_at IS NULL)", name=op.f("ck_steps_done")),
        sa.ForeignKeyConstraint(
            ["change_requested_by"], ["members.uid"], name=op.f("fk_steps_change_requested_by")
        ),
        sa.ForeignKeyConstraint(["done_by"], ["members.uid"], name=op.f("fk_steps_done_by")),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_steps_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_steps")),
    )
    op.create_index(
        op.f("ix_steps_change_requested_by"),
        "steps",
        ["change_requested_by"],
        unique=False,
        postgresql_where=sa.text("change_requested_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_steps_done_by"),
        "steps",
        ["done_by"],
        unique=False,
        postgresql_where=sa.text("done_by IS NOT NULL"),
    )
    op.create_index(op.f("ix_steps_job_id"), "steps", ["job_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("internal", "client", name="threadkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "(kind = 'client') = (client_id IS NOT NULL)", name=op.f("ck_threads_client_kind")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_threads_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_threads_firm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_threads_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("client_id", name=op.f("uq_threads_client_id")),
        sa.UniqueConstraint("job_id", name=op.f("uq_threads_job_id")),
    )
    op.create_index(
        op.f("ix_threads_firm_id_kind_last_message_at_id"),
        "threads",
        ["firm_id", "kind", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_threads_firm_id_last_message_at_id"),
        "threads",
        ["firm_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("title IS NOT NULL"),
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("minutes BETWEEN 1 AND 1440", name=op.f("ck_time_entries_minutes")),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_time_entries_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["uid"], ["members.uid"], name=op.f("fk_time_entries_uid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
    )
    op.create_index(op.f("ix_time_entries_job_id"), "time_entries", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_time_entries_uid_date"),
        "time_entries",
        ["uid", "date"],
        unique=False,
        postgresql_include=["minutes"],
    )
    op.create_table(
        "read_marks",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column(
            "thread_kind",
            sa.Enum("internal", "client", name="threadkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("emailed_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_read_marks_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uid"], ["members.uid"], name=op.f("fk_read_marks_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "uid", name=op.f("pk_read_marks")),
    )
    op.create_index(op.f("ix_read_marks_uid"), "read_marks", ["uid"], unique=False)
    op.create_index(
        "ix_read_marks_unread",
        "read_marks",
        ["uid"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("firm_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open", "answered", "withdrawn", name="requeststate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_by", sa.Uuid(), nullable=True),
        sa.Column("reminder_sent", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'answered') = (answer IS NOT NULL)", name=op.f("ck_requests_answer")
        ),
        sa.ForeignKeyConstraint(
            ["answered_by"],
            ["members.uid"],
            name=op.f("fk_requests_answered_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["author_uid"], ["members.uid"], name=op.f("fk_requests_author_uid")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_requests_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["firm_id"], ["firms.id"], name=op.f("fk_requests_firm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_requests_job_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_requests_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
    )
    op.create_index(op.f("ix_requests_answered_by"), "requests", ["answered_by"], unique=False)
    op.create_index(op.f("ix_requests_author_uid"), "requests", ["author_uid"], unique=False)
    op.create_index(op.f("ix_requests_client_id"), "requests", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_requests_due_date"),
        "requests",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("state = 'open' AND NOT reminder_sent"),
    )
    op.create_index(
        op.f("ix_requests_firm_id_state_created_at_id"),
        "requests",
        ["firm_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_requests_job_id"), "requests", ["job_id"], unique=False)
    op.create_index(op.f("ix_requests_thread_id"), "requests", ["thread_id"], unique=False)
    op.create_table(
        "thread_participants",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_participants_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uid"], ["members.uid"], name=op.f("fk_thread_participants_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "uid", name=op.f("pk_thread_participants")),
    )
    op.create_index(
        op.f("ix_thread_participants_uid"), "thread_participants", ["uid"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("text", "request", "answer", name="messagekind", native_enum=False, length=32),
            server_default="text",
            nullable=False,
        ),
        sa.Column("author_uid", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "unread_check_pending", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.CheckConstraint(
            "(kind = 'text') = (request_id IS NULL)", name=op.f("ck_messages_request_kind")
        ),
        sa.ForeignKeyConstraint(
            ["author_uid"], ["members.uid"], name=op.f("fk_messages_author_uid"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_messages_request_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(op.f("ix_messages_author_uid"), "messages", ["author_uid"], unique=False)
    op.create_index(
        op.f("ix_messages_request_id"),
        "messages",
        ["request_id"],
        unique=False,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sent_at"),
        "messages",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("unread_check_pending"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_messages_sent_at"),
        table_name="messages",
        postgresql_where=sa.text("unread_check_pending"),
    )
    op.drop_index(
        op.f("ix_messages_request_id"),
        table_name="messages",
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_author_uid"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_thread_participants_uid"), table_name="thread_participants")
    op.drop_table("thread_participants")
    op.drop_index(op.f("ix_requests_thread_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_job_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_firm_id_state_created_at_id"), table_name="requests")
    op.drop_index(
        op.f("ix_requests_due_date"),
        table_name="requests",
        postgresql_where=sa.text("state = 'open' AND NOT reminder_sent"),
    )
    op.drop_index(op.f("ix_requests_client_id"), table_name="requests")
    op.drop_index(op.f("ix_requests_author_uid"), table_name="requests")
    op.drop_index(op.f("ix_requests_answered_by"), table_name="requests")
    op.drop_table("requests")
    op.drop_index(
        "ix_read_marks_unread",
        table_name="read_marks",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_index(op.f("ix_read_marks_uid"), table_name="read_marks")
    op.drop_table("read_marks")
    op.drop_index(
        op.f("ix_time_entries_uid_date"), table_name="time_entries", postgresql_include=["minutes"]
    )
    op.drop_index(op.f("ix_time_entries_job_id"), table_name="time_entries")
    op.drop_table("time_entries")
    op.drop_index(
        op.f("ix_threads_firm_id_last_message_at_id"),
        table_name="threads",
        postgresql_where=sa.text("title IS NOT NULL"),
    )
    op.drop_index(op.f("ix_threads_firm_id_kind_last_message_at_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_steps_job_id"), table_name="steps")
    op.drop_index(
        op.f("ix_steps_done_by"),
        table_name="steps",
        postgresql_where=sa.text("done_by IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_steps_change_requested_by"),
        table_name="steps",
        postgresql_where=sa.text("change_requested_by IS NOT NULL"),
    )
    op.drop_table("steps")
    op.drop_index(op.f("ix_job_notes_job_id_created_at_id"), table_name="job_notes")
    op.drop_index(op.f("ix_job_notes_author_uid"), table_name="job_notes")
    op.drop_table("job_notes")
    op.drop_index(op.f("ix_job_activity_actor_uid"), table_name="job_activity")
    op.drop_table("job_activity")
    op.drop_index(op.f("ix_jobs_reviewer_uid_due_date_id"), table_name="jobs")
    op.drop_index(
        "ix_jobs_open_reviewer",
        table_name="jobs",
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.drop_index(
        "ix_jobs_open_client",
        table_name="jobs",
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.drop_index(
        "ix_jobs_open_assignee",
        table_name="jobs",
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.drop_index(
        "ix_jobs_open",
        table_name="jobs",
        postgresql_include=[
            "client_id",
            "title_key",
            "status",
            "assignee_uid",
            "job_type",
            "original_due_date",
        ],
        postgresql_where=sa.text("status NOT IN ('complete', 'cancelled')"),
    )
    op.drop_index(
        op.f("ix_jobs_firm_id_tax_year_due_date_id"),
        table_name="jobs",
        postgresql_include=["job_type"],
    )
    op.drop_index(op.f("ix_jobs_firm_id_status_job_type"), table_name="jobs")
    op.drop_index(
        op.f("ix_jobs_firm_id_due_date_id"),
        table_name="jobs",
        postgresql_include=["client_id", "title_key"],
    )
    op.drop_index(op.f("ix_jobs_client_id_due_date_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_assignee_uid_due_date_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_table("two_step_credentials")
    op.drop_index(op.f("ix_schedules_reviewer_uid"), table_name="schedules")
    op.drop_index(op.f("ix_schedules_firm_id"), table_name="schedules")
    op.drop_index(op.f("ix_schedules_client_id"), table_name="schedules")
    op.drop_index(op.f("ix_schedules_assignee_uid"), table_name="schedules")
    op.drop_table("schedules")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_auth_sessions_member_uid"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "ix_members_staff", table_name="members", postgresql_where=sa.text("client_id IS NULL")
    )
    op.drop_index(op.f("ix_members_firm_id_role"), table_name="members")
    op.drop_index(op.f("ix_members_client_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_invites_firm_id_email"), table_name="invites")
    op.drop_index(op.f("ix_invites_client_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_templates_firm_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_index(op.f("ix_outbox_emails_next_attempt_at"), table_name="outbox_emails")
    op.drop_index(op.f("ix_outbox_emails_firm_id"), table_name="outbox_emails")
    op.drop_table("outbox_emails")
    op.drop_index(op.f("ix_clients_firm_id_archived_name_key_id"), table_name="clients")
    op.drop_table("clients")
    op.drop_table("firms")
    op.drop_index(op.f("ix_attempt_counters_expires_at"), table_name="attempt_counters")
    op.drop_table("attempt_counters")
