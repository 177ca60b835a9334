import csv
import io
from datetime import UTC, date, datetime

import pytest

from tests.client_import.files import upload_file
from tickbook.exports.spreadsheet_text import escape_text, unescape_text

PATHS = ["/exports/clients", "/exports/jobs", "/exports/time-entries"]
CLIENT_FIELDS = ("name", "kind", "taxIdLast4", "email", "phone", "fiscalYearEndMonth", "archived")


async def export_rows(actor, path, **params):
    response = await actor.get(path, params=params)
    assert response.status_code == 200
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def list_all_clients(actor):
    pages = [await actor.get("/clients", params={"archived": value}) for value in (False, True)]
    items = [item for page in pages for item in page.json()["items"]]
    return [[item[field] for field in CLIENT_FIELDS] for item in items]


@pytest.mark.parametrize(
    "text",
    ["=1+1", "+1 555 0142", "-2", "@SUM(A1)", "'quoted", "007", "1-2", "1E5", "March 2027", "TRUE"],
)
def test_convertible_text_is_escaped_reversibly(text):
    assert escape_text(text) == f"'{text}"
    assert unescape_text(escape_text(text)) == text


@pytest.mark.parametrize("text", ["", "Ann Alder", "(555) 010-0142", "2026 Individual return"])
def test_ordinary_text_is_unchanged(text):
    assert escape_text(text) == text


async def test_client_named_like_a_formula_is_exported_as_text(factory, firm, admin):
    await factory.create_client(firm, name="=1+1")

    [row] = await export_rows(admin, "/exports/clients")

    assert row["Name"] == "'=1+1"


async def test_file_has_a_byte_order_mark_and_crlf_lines(factory, firm, admin):
    await factory.create_client(firm, name='Café "Olé", Inc.', tax_id_last4="0042")

    response = await admin.get("/exports/clients")

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.content.decode() == (
        "\ufeffName,Type,Tax ID,Email,Phone,Fiscal year end,Status\r\n"
        '"Café ""Olé"", Inc.",Business,*****0042,,,December,Active\r\n'
    )


async def test_exported_clients_import_as_the_same_clients(factory, firm, admin, other_admin):
    for fields in [
        {"name": "=1+1", "phone": "+1 555 010 0142", "tax_id_last4": "0042"},
        {"name": "'Tis the Season, LLC", "fiscal_year_end_month": 6, "archived": True},
        {"name": "Nguyễn Thị Hà", "kind": "individual", "email": "ha@example.com"},
        {"name": "Total", "phone": "5550100142"},
        {"name": "007"},
    ]:
        await factory.create_client(firm, **fields)

    await upload_file(other_admin, (await admin.get("/exports/clients")).content)

    assert await list_all_clients(other_admin) == await list_all_clients(admin)


async def test_job_row(factory, admin, preparer, reviewer, client):
    completed_at = datetime(2027, 3, 2, 3, 0, tzinfo=UTC)
    await factory.create_job(
        client,
        preparer,
        reviewer,
        title="@home",
        logged_minutes=135,
        status="complete",
        completed_at=completed_at,
    )

    assert await export_rows(admin, "/exports/jobs") == [
        {
            "Client": "Harbor Light Bakery",
            "Job": "'@home",
            "Job type": "Individual return",
            "Tax year": "2026",
            "Form": "",
            "Status": "Complete",
            "Assignee": "Sam Patel",
            "Reviewer": "Maya Chen",
            "Due date": "2027-04-15",
            "Original due date": "",
            "Completed": "2027-03-01",
            "Minutes logged": "135",
            "Minutes budgeted": "",
        }
    ]


async def test_jobs_export_takes_the_list_filters(factory, admin, client):
    for tax_year in (2025, 2026):
        await factory.create_job(client, admin, tax_year=tax_year)

    rows = await export_rows(admin, "/exports/jobs", taxYear=2025, search="harbor")

    assert [row["Tax year"] for row in rows] == ["2025"]


async def test_time_row(factory, admin, preparer, client):
    job = await factory.create_job(client, preparer)
    await factory.create_time_entry(job, preparer, note="- call,\nthen email")

    assert await export_rows(admin, "/exports/time-entries") == [
        {
            "Date": "2027-03-01",
            "Staff member": "Sam Patel",
            "Client": "Harbor Light Bakery",
            "Job": "2026 Individual return",
            "Job type": "Individual return",
            "Minutes": "45",
            "Hours": "0.75",
            "Note": "'- call,\nthen email",
        }
    ]


async def test_time_range_includes_both_bounds(factory, admin, client):
    job = await factory.create_job(client, admin)
    for entry_date in ["2027-03-01", "2027-02-28", "2027-02-01", "2027-01-31"]:
        await factory.create_time_entry(job, admin, date=date.fromisoformat(entry_date))

    bounds = {"dateFrom": "2027-02-01", "dateTo": "2027-02-28"}
    rows = await export_rows(admin, "/exports/time-entries", **bounds)

    assert [row["Date"] for row in rows] == ["2027-02-01", "2027-02-28"]


async def test_reversed_time_range_is_refused(admin):
    params = {"dateFrom": "2027-02-02", "dateTo": "2027-02-01"}

    assert (await admin.get("/exports/time-entries", params=params)).status_code == 422


@pytest.mark.parametrize("path", PATHS)
async def test_export_has_no_rows_of_another_firm(factory, admin, client, other_admin, path):
    await factory.create_time_entry(await factory.create_job(client, admin), admin)

    assert await export_rows(other_admin, path) == []


@pytest.mark.parametrize("path", PATHS)
async def test_export_requires_an_admin(preparer, portal_user, path):
    assert (await preparer.get(path)).status_code == 403
    assert (await portal_user.get(path)).status_code == 404
