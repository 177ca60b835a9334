from asyncio import get_running_loop, to_thread
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

from tickbook.auth.context import Context
from tickbook.client_import.columns import format_for_display
from tickbook.client_import.duplicates import Identity, split_duplicates
from tickbook.client_import.limits import MAX_FILE_BYTES
from tickbook.client_import.parsing import ParsedFile, parse_file
from tickbook.client_import.records import Record
from tickbook.client_import.schemas import (
    ImportDuplicateRow,
    ImportForm,
    ImportIgnoredRow,
    ImportNewRow,
    ImportResult,
)
from tickbook.clients.models import Client, ClientKind
from tickbook.clients.service import insert_clients, select_visible_clients
from tickbook.core.errors import InvalidInputError, TooLargeError
from tickbook.core.locks import lock_firm_operation

_MAX_LISTED_ROW_COUNT = 1000
# Each worker can start a process of up to MAX_WORKBOOK_MEMORY_BYTES.
_PARSE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="client_import")


async def _parse_upload(form: ImportForm) -> ParsedFile:
    content = await form.file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", f"file is larger than {MAX_FILE_BYTES} bytes")
    parse_content = partial(
        parse_file,
        content,
        column_mapping=form.column_mapping,
        sheet_name=form.sheet_name,
        has_header=form.has_header,
    )
    return await get_running_loop().run_in_executor(_PARSE_EXECUTOR, parse_content)


async def _read_identities(context: Context) -> list[Identity]:
    result = await context.session.execute(
        select_visible_clients(context.caller).with_only_columns(
            Client.name, Client.tax_id_last4, Client.email, Client.phone, Client.kind
        )
    )
    return [Identity(*row) for row in result]


def _group_active_client_ids(records: list[Record]) -> dict[ClientKind, list[UUID]]:
    clients = [record.client for record in records if not record.client.archived]
    return {kind: [client.id for client in clients if client.kind is kind] for kind in ClientKind}


def _build_result(
    parsed: ParsedFile,
    new_records: list[Record],
    duplicates: list[ImportDuplicateRow],
    *,
    dry_run: bool,
) -> ImportResult:
    table = parsed.table
    return ImportResult(
        sheet_names=parsed.sheet_names,
        sheet_name=parsed.sheet_name,
        header_row_number=table.header.number if table.header else None,
        header_recognized=table.header_recognized,
        columns=parsed.columns,
        ambiguity=parsed.ambiguity,
        created_count=len(new_records),
        duplicate_count=len(duplicates),
        error_count=len(parsed.errors),
        new_rows=[
            ImportNewRow(row_number=record.row_number, **record.client.model_dump())
            for record in new_records[:_MAX_LISTED_ROW_COUNT]
        ],
        duplicates=duplicates[:_MAX_LISTED_ROW_COUNT],
        errors=parsed.errors[:_MAX_LISTED_ROW_COUNT],
        ignored_rows=[
            ImportIgnoredRow(
                row_number=row.number, text=format_for_display(" \u00b7 ".join(row.filled_cells))
            )
            for row in table.ignored_rows[:_MAX_LISTED_ROW_COUNT]
        ],
        created_client_ids=_group_active_client_ids([] if dry_run else new_records),
    )


async def import_clients(context: Context, form: ImportForm) -> ImportResult:
    # Parsing takes seconds, so the connection that authenticated the caller returns to the pool.
    await context.session.commit()
    parsed = await _parse_upload(form)
    if not form.dry_run:
        if parsed.ambiguity is not None:
            raise InvalidInputError(parsed.ambiguity.code, parsed.ambiguity.message)
        await lock_firm_operation(context.session, context.caller.firm_id, "client_import")
    stored_clients = await _read_identities(context)
    new_records, duplicates = await to_thread(split_duplicates, parsed.records, stored_clients)
    if not form.dry_run:
        await insert_clients(context, [record.client for record in new_records])
    return _build_result(parsed, new_records, duplicates, dry_run=form.dry_run)
