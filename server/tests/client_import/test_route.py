import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.client_import.files import build_workbook, upload_file
from tests.responses import get_error
from tickbook.client_import.limits import (
    MAX_EXPANDED_WORKBOOK_BYTES,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
)

TWO_SHEETS = build_workbook(People=[["Name"], ["Ann Alder"]], Firms=[["Company"], ["Blue Heron"]])


def build_archive(entry_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(entry_name, content)
    return output.getvalue()


async def list_clients(actor):
    return (await actor.get("/clients")).json()["items"]


async def test_quoted_name_and_full_tax_id_after_a_byte_order_mark(preparer):
    response = await upload_file(preparer, '\ufeffName,Tax ID\n"Sample, Client",000-00-0042\n')

    [client] = await list_clients(preparer)
    assert (client["name"], client["taxIdLast4"]) == ("Sample, Client", "0042")
    assert response.json()["createdClientIds"] == {"individual": [client["id"]], "business": []}


async def test_imported_client_has_a_thread(preparer):
    await upload_file(preparer, "Name\nAnn Alder\n")

    [client] = await list_clients(preparer)
    assert (await preparer.get(f"/threads/{client['threadId']}")).status_code == 200


async def test_dry_run_previews_and_creates_nothing(preparer):
    content = "Name,Notes,Email\nAnn Alder,VIP,\nAnn Alder,,\nBob Birch,,bob@\n"

    result = (await upload_file(preparer, content, dryRun="true")).json()

    assert [column["field"] for column in result["columns"]] == ["name", None, "email"]
    assert (result["createdCount"], result["duplicateCount"], result["errorCount"]) == (1, 1, 1)
    assert result["errors"] == [
        {
            "rowNumber": 4,
            "name": "Bob Birch",
            "code": "invalid_email",
            "message": "email is not valid",
        }
    ]
    assert await list_clients(preparer) == []


async def test_refused_row_does_not_stop_the_others(preparer):
    await upload_file(preparer, "Name,Email\nAnn Alder,\nBob Birch,bob@\n")

    assert [client["name"] for client in await list_clients(preparer)] == ["Ann Alder"]


async def test_column_mapping_replaces_the_matched_one(preparer):
    content = "Name,Trading as\nAnn Alder,Blue Heron\n"

    await upload_file(preparer, content, columnMapping=json.dumps([None, "company"]))

    assert [client["name"] for client in await list_clients(preparer)] == ["Blue Heron"]


@pytest.mark.parametrize("mapping", ["not json", '["salary"]', '{"0": "name"}'])
async def test_invalid_column_mapping_is_refused(preparer, mapping):
    assert (await upload_file(preparer, "Name\nAnn\n", columnMapping=mapping)).status_code == 422


@pytest.mark.parametrize("tax_id", ["987-65-4321", "98-7654321", "987654321", "987 65 4321"])
@pytest.mark.parametrize("field", [None, "name", "phone", "email", "taxId", "kind"])
async def test_response_never_repeats_a_full_tax_id(preparer, tax_id, field):
    content = f"Owner {tax_id}\nName,Email,{tax_id}\nAnn Alder,,{tax_id}\n,,{tax_id}\n"
    mapping = json.dumps([None if field == "name" else "name", None, field])

    response = await upload_file(preparer, content, columnMapping=mapping, dryRun="true")

    assert response.status_code == 200
    assert "98" not in response.text


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Nombre,Correo\nAnn,ann@example.com\n", "name_column_missing"),
        ("Name,Name\nAnn Alder,Blue Heron\n", "ambiguous_columns"),
        (TWO_SHEETS, "ambiguous_sheet"),
    ],
    ids=lambda value: value[:20] if isinstance(value, str) else "workbook",
)
async def test_ambiguous_file_is_previewed_but_not_imported(preparer, content, code):
    preview = await upload_file(preparer, content, dryRun="true")
    response = await upload_file(preparer, content)

    assert preview.json()["ambiguity"]["code"] == code
    assert get_error(response) == (422, code)


async def test_sheet_name_selects_the_sheet(preparer):
    result = (await upload_file(preparer, TWO_SHEETS, sheetName="Firms")).json()

    assert [row["name"] for row in result["newRows"]] == ["Blue Heron"]


@pytest.mark.parametrize(
    ("build_content", "status_code", "code"),
    [
        (lambda: "", 422, "no_rows"),
        (lambda: "Name,Email\n", 422, "no_rows"),
        (lambda: 'Name,Email\n"Ann,\nBob,\n', 422, "unbalanced_quote"),
        (lambda: bytes(range(256)), 422, "unreadable_text"),
        (lambda: b"%PDF-1.7", 422, "unsupported_format"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", 422, "unreadable_workbook"),
        (lambda: TWO_SHEETS[:500], 422, "unreadable_workbook"),
        (lambda: build_archive("content.xml", "<a/>"), 422, "unreadable_workbook"),
        (lambda: b"a" * (MAX_FILE_BYTES + 1), 413, "file_too_large"),
        (lambda: "Name\n" + "Ann\n" * (MAX_ROW_COUNT + 1), 413, "too_many_rows"),
        (
            lambda: build_archive("xl/a.xml", b" " * (MAX_EXPANDED_WORKBOOK_BYTES + 1)),
            413,
            "workbook_too_large",
        ),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(preparer, build_content, status_code, code):
    response = await upload_file(preparer, build_content())

    assert get_error(response) == (status_code, code)


async def test_row_limit_excludes_title_and_footer_rows(preparer):
    content = "Client list\nName\n" + "Ann\n" * MAX_ROW_COUNT + "Total\n"

    result = (await upload_file(preparer, content, dryRun="true")).json()

    assert (result["createdCount"], result["duplicateCount"]) == (1, MAX_ROW_COUNT - 1)


async def test_portal_member_cannot_import(portal_user):
    assert (await upload_file(portal_user, "Name\nAnn Alder\n")).status_code == 404
