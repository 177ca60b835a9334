"""Editing a client, and what that changes in the client's jobs and schedules."""

from uuid import UUID

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.clients.schemas import ClientRead, ClientUpdate
from tickbook.clients.service import read_client, select_visible_clients
from tickbook.core.errors import NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.deadlines import follow_fiscal_year_change
from tickbook.schedules.editing import pause_client_schedules


async def update_client(context: Context, client_id: UUID, body: ClientUpdate) -> ClientRead:
    client = await context.session.scalar(
        select_visible_clients(context.caller)
        .where(Client.id == client_id)
        .with_for_update(key_share=True)
    )
    if client is None:
        raise NotFoundError("Client", client_id)
    previous_name, previous_end_month = client.name, client.fiscal_year_end_month
    changes = body.get_changes()
    for name, value in changes.items():
        setattr(client, name, value)
    if changes:
        client.version += 1
    if client.name != previous_name:
        await publish_event(context.session, EventType.CLIENT_RENAMED, client.firm_id, [client_id])
    if client.fiscal_year_end_month != previous_end_month:
        await follow_fiscal_year_change(
            context, client_id, previous_end_month, client.fiscal_year_end_month
        )
    if body.archived:
        await pause_client_schedules(context.session, client_id)
    await context.session.flush()
    return await read_client(context, client_id)
