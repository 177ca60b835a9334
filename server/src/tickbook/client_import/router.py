from typing import Annotated

from fastapi import Form

from tickbook.auth.context import IDEMPOTENT, StaffContext
from tickbook.client_import import service
from tickbook.client_import.limits import MAX_FILE_BYTES
from tickbook.client_import.schemas import ImportForm, ImportResult
from tickbook.core.routing import create_router
from tickbook.events.directory import publish_directory_change

_MAX_FORM_OVERHEAD_BYTES = 64 * 1024

router = create_router("client import", max_body_size=MAX_FILE_BYTES + _MAX_FORM_OVERHEAD_BYTES)


@router.post("/clients/import", dependencies=IDEMPOTENT)
async def import_clients(
    context: StaffContext, form: Annotated[ImportForm, Form(media_type="multipart/form-data")]
) -> ImportResult:
    """Create the clients of a CSV or .xlsx file, or with `dryRun` only report what would happen."""
    if not form.dry_run:
        await publish_directory_change(context.session, context.caller.firm_id)
    return await service.import_clients(context, form)
