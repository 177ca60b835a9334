"""The columns of the three exports. Every text that a user typed goes through `escape_text`."""

import calendar
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import func, select

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.clients.service import select_visible_clients
from tickbook.core.clock import to_local_date
from tickbook.exports.csv_writer import ExportRow, write_csv
from tickbook.exports.schemas import TimeExportQuery
from tickbook.exports.spreadsheet_text import escape_text
from tickbook.jobs.creation import JOB_TYPE_LABELS
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.filters import build_job_conditions
from tickbook.jobs.models import Job
from tickbook.jobs.queries import select_visible_jobs
from tickbook.jobs.schemas import JobFilters
from tickbook.members.models import Member
from tickbook.time_entries.models import TimeEntry

_CLIENT_HEADINGS = ("Name", "Type", "Tax ID", "Email", "Phone", "Fiscal year end", "Status")
_JOB_HEADINGS = (
    "Client",
    "Job",
    "Job type",
    "Tax year",
    "Form",
    "Status",
    "Assignee",
    "Reviewer",
    "Due date",
    "Original due date",
    "Completed",
    "Minutes logged",
    "Minutes budgeted",
)
_TIME_HEADINGS = ("Date", "Staff member", "Client", "Job", "Job type", "Minutes", "Hours", "Note")

_STATUS_LABELS = {
    JobStatus.NOT_STARTED: "Not started",
    JobStatus.IN_PROGRESS: "In progress",
    JobStatus.AWAITING_CLIENT: "Awaiting client",
    JobStatus.IN_REVIEW: "In review",
    JobStatus.COMPLETE: "Complete",
    JobStatus.CANCELLED: "Cancelled",
}


async def _read_escaped_member_names(context: Context) -> dict[UUID, str]:
    result = await context.session.execute(
        select(Member.uid, Member.display_name).where(
            Member.firm_id == context.caller.firm_id, Member.client_id.is_(None)
        )
    )
    return {uid: escape_text(display_name) for uid, display_name in result}


@cache
def _format_hours(minutes: int) -> str:
    return f"{minutes / 60:.2f}"


def _format_client(client: ExportRow) -> tuple[object, ...]:
    return (
        escape_text(client.name),
        client.kind.capitalize(),
        # The mask keeps the cell text, and with it the leading zeros.
        client.tax_id_last4 and f"*****{client.tax_id_last4}",
        escape_text(client.email or ""),
        escape_text(client.phone or ""),
        calendar.month_name[client.fiscal_year_end_month],
        "Archived" if client.archived else "Active",
    )


async def export_clients(context: Context) -> bytes:
    statement = (
        select_visible_clients(context.caller)
        .with_only_columns(*Client.__table__.columns)
        .order_by(Client.name_key, Client.id)
    )
    return await write_csv(context.session, statement, _CLIENT_HEADINGS, _format_client)


async def export_jobs(context: Context, filters: JobFilters) -> bytes:
    member_names = await _read_escaped_member_names(context)
    statement = (
        select_visible_jobs(context.caller)
        .with_only_columns(
            Client.name.label("client_name"),
            Job.title,
            Job.job_type,
            Job.tax_year,
            Job.tax_form,
            Job.status,
            Job.assignee_uid,
            Job.reviewer_uid,
            Job.due_date,
            Job.original_due_date,
            Job.completed_at,
            Job.budget_minutes,
            Job.logged_minutes,
        )
        .outerjoin_from(Job, Client)
        .where(*build_job_conditions(filters, context.caller.firm_id, context.today))
        .order_by(Job.due_date, Job.id)
    )

    def format_job(job: ExportRow) -> tuple[object, ...]:
        completed_at: datetime | None = job.completed_at
        return (
            escape_text(job.client_name or ""),
            escape_text(job.title),
            JOB_TYPE_LABELS[job.job_type],
            job.tax_year,
            job.tax_form,
            _STATUS_LABELS[job.status],
            member_names[job.assignee_uid],
            member_names.get(job.reviewer_uid),
            job.due_date,
            job.original_due_date,
            completed_at and to_local_date(completed_at, context.caller.time_zone),
            job.logged_minutes,
            job.budget_minutes,
        )

    return await write_csv(context.session, statement, _JOB_HEADINGS, format_job)


async def export_time_entries(context: Context, query: TimeExportQuery) -> bytes:
    statement = (
        select_visible_jobs(context.caller)
        .with_only_columns(
            func.to_char(TimeEntry.date, "YYYY-MM-DD"),
            Member.display_name,
            Client.name,
            Job.title,
            Job.job_type,
            TimeEntry.minutes,
            TimeEntry.note,
        )
        .join_from(TimeEntry, Job)
        .join_from(TimeEntry, Member)
        .outerjoin_from(Job, Client)
        # Starting from the firm's members lets a date range use the index on (uid, date).
        .where(Member.firm_id == context.caller.firm_id)
        .order_by(TimeEntry.date, TimeEntry.created_at)
    )
    if query.date_from:
        statement = statement.where(TimeEntry.date >= query.date_from)
    if query.date_to:
        statement = statement.where(TimeEntry.date <= query.date_to)
    escape_repeated_text = cache(escape_text)

    def format_entry(entry: ExportRow) -> tuple[object, ...]:
        date, member_name, client_name, title, job_type, minutes, note = entry
        return (
            date,
            escape_repeated_text(member_name),
            escape_repeated_text(client_name or ""),
            escape_repeated_text(title),
            JOB_TYPE_LABELS[job_type],
            minutes,
            _format_hours(minutes),
            escape_text(note),
        )

    return await write_csv(context.session, statement, _TIME_HEADINGS, format_entry)
