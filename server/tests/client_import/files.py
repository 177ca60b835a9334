import io

from openpyxl import Workbook

from tickbook.client_import.parsing import parse_file


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def to_bytes(content):
    return content.encode() if isinstance(content, str) else content


def parse_clients(content, *attributes, **options):
    """Return `attributes` of each client of a file that has no refused row."""
    parsed = parse_file(to_bytes(content), **options)
    assert (parsed.ambiguity, parsed.errors) == (None, [])
    rows = [tuple(getattr(record.client, name) for name in attributes) for record in parsed.records]
    return [row[0] for row in rows] if len(attributes) == 1 else rows


def parse_errors(content, **options):
    errors = parse_file(to_bytes(content), **options).errors
    return [(error.row_number, error.code) for error in errors]


async def upload_file(actor, content, **form):
    files = {"file": ("clients.csv", to_bytes(content))}
    return await actor.post("/clients/import", files=files, data=form)
