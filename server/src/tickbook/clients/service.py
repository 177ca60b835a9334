from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.clients.schemas import (
    ClientCreate,
    ClientRead,
    PortalState,
)
from tickbook.core.errors import NotFoundError
from tickbook.core.row_insert import insert_rows
from tickbook.invites.models import Invite, build_pending_condition
from tickbook.jobs.filters import IS_OPEN
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.threads.models import Thread, ThreadKind


def select_visible_clients(caller: Caller) -> Select[Client]:
    statement = select(Client).where(Client.firm_id == caller.firm_id)
    if caller.role is Role.CLIENT:
        return statement.where(Client.id == caller.client_id)
    return statement


async def get_client(context: Context, client_id: UUID, *, for_update: bool = False) -> Client:
    statement = select_visible_clients(context.caller).where(Client.id == client_id)
    client = await context.session.scalar(statement.with_for_update() if for_update else statement)
    if client is None:
        raise NotFoundError("Client", client_id)
    return client


def _build_portal_state(now: datetime) -> ColumnElement[str]:
    # Aggregates, because the planner answers EXISTS for a page by hashing every firm's members.
    # A member without an email has deleted their account.
    is_login_active = (
        select(func.bool_or(Member.active))
        .where(Member.client_id == Client.id, Member.email.is_not(None))
        .scalar_subquery()
    )
    pending_invite_count = (
        select(func.count())
        .where(Invite.client_id == Client.id, build_pending_condition(now))
        .scalar_subquery()
    )
    return case(
        (is_login_active, PortalState.ACTIVE.value),
        (pending_invite_count > 0, PortalState.INVITED.value),
        (is_login_active.is_not(None), PortalState.DISABLED.value),
        else_=PortalState.NONE.value,
    )


def select_client_rows(context: Context) -> Select[*tuple[object, ...]]:
    thread_id = select(Thread.id).where(Thread.client_id == Client.id)
    job_count = select(func.count()).where(Job.client_id == Client.id)
    open_job_count = job_count.where(IS_OPEN)
    return select_visible_clients(context.caller).with_only_columns(
        *Client.__table__.columns,
        thread_id.label("thread_id"),
        job_count.label("job_count"),
        open_job_count.label("open_job_count"),
        _build_portal_state(context.now).label("portal_state"),
    )


async def read_client(context: Context, client_id: UUID) -> ClientRead:
    result = await context.session.execute(
        select_client_rows(context).where(Client.id == client_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("Client", client_id)
    return ClientRead.model_validate(row)


async def insert_clients(context: Context, clients: Sequence[ClientCreate]) -> None:
    """Insert `clients`, each with its thread."""
    firm_id = context.caller.firm_id
    client_rows = [
        {**client.model_dump(exclude={"thread_id"}), "firm_id": firm_id, "created_at": context.now}
        for client in clients
    ]
    thread_rows = [
        {
            "id": client.thread_id,
            "firm_id": firm_id,
            "kind": ThreadKind.CLIENT,
            "client_id": client.id,
        }
        for client in clients
    ]
    await insert_rows(context.session, Client, client_rows)
    await insert_rows(context.session, Thread, thread_rows)


async def create_client(context: Context, body: ClientCreate) -> ClientRead:
    await insert_clients(context, [body])
    return await read_client(context, body.id)
