"""Which sockets receive each event, and in which schema. A payload is loaded and encoded once."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.events.connections import Connection
from tickbook.events.frames import (
    AnyServerFrame,
    DeletedJob,
    JobDeletedFrame,
    JobUpdatedFrame,
    MessageFrame,
    RequestUpdatedFrame,
    SignalFrame,
    ThreadReadFrame,
)
from tickbook.events.publisher import Event, EventType
from tickbook.jobs.models import Job
from tickbook.jobs.queries import read_jobs
from tickbook.jobs.schemas import ClientJobRead
from tickbook.members.models import Role
from tickbook.requests.queries import load_requests
from tickbook.threads.messages import load_messages
from tickbook.threads.models import Thread
from tickbook.threads.read_marks import list_read_marks

MAX_JOB_FRAME_COUNT = 20
"""More changed jobs than this in one batch become a single `jobs.changed`."""


class _Audience:
    """One firm's authorized sockets, grouped by what their members may see."""

    def __init__(self, connections: Sequence[Connection]) -> None:
        self.all = connections
        self.staff = [item for item in connections if item.caller.role is not Role.CLIENT]
        self.by_client_id: dict[UUID | None, list[Connection]] = {}
        for connection in connections:
            if connection.caller.role is Role.CLIENT:
                self.by_client_id.setdefault(connection.caller.client_id, []).append(connection)

    def get_staff_and_client(self, client_id: UUID | None) -> list[Connection]:
        return self.staff + self.by_client_id.get(client_id, [])


def _send_frame(connections: Iterable[Connection], frame: AnyServerFrame) -> None:
    frame_json = frame.model_dump_json()
    for connection in connections:
        connection.send(frame_json)


async def _deliver_messages(session: AsyncSession, audience: _Audience, ids: set[UUID]) -> None:
    messages = await load_messages(session, ids)
    client_ids_by_thread: dict[UUID, UUID | None] = {}
    if audience.by_client_id:
        thread_ids = {message.thread_id for message in messages}
        rows = await session.execute(
            select(Thread.id, Thread.client_id).where(Thread.id.in_(thread_ids))
        )
        client_ids_by_thread = dict(rows.all())
    for message in messages:
        connections = audience.get_staff_and_client(client_ids_by_thread.get(message.thread_id))
        _send_frame(connections, MessageFrame(type="message.new", data=message))


async def _deliver_requests(session: AsyncSession, audience: _Audience, ids: set[UUID]) -> None:
    for request in await load_requests(session, ids):
        connections = audience.get_staff_and_client(request.client_id)
        _send_frame(connections, RequestUpdatedFrame(data=request))


async def _deliver_read_marks(
    session: AsyncSession, audience: _Audience, event: Event, now: datetime
) -> None:
    connections = [item for item in audience.all if item.caller.uid == event.owner_id]
    if connections:
        context = Context(session, connections[0].caller, now)
        for read_mark in await list_read_marks(context, event.ids):
            _send_frame(connections, ThreadReadFrame(data=read_mark))


async def _deliver_jobs_to_staff(context: Context, audience: _Audience, ids: set[UUID]) -> None:
    if len(ids) > MAX_JOB_FRAME_COUNT:
        _send_frame(audience.staff, SignalFrame(type="jobs.changed"))
        return
    for job in await read_jobs(context, Job.id.in_(ids)):
        _send_frame(audience.staff, JobUpdatedFrame(data=job))


async def _deliver_jobs_to_clients(
    session: AsyncSession, audience: _Audience, ids: set[UUID]
) -> None:
    rows = await session.execute(
        select(Job.id, Job.title, Job.status, Job.due_date, Job.client_id).where(
            Job.id.in_(ids), Job.client_id.in_(audience.by_client_id)
        )
    )
    jobs_by_client_id: dict[UUID | None, list[ClientJobRead]] = {}
    for row in rows:
        jobs_by_client_id.setdefault(row.client_id, []).append(ClientJobRead.model_validate(row))
    for client_id, jobs in jobs_by_client_id.items():
        connections = audience.by_client_id[client_id]
        if len(jobs) > MAX_JOB_FRAME_COUNT:
            _send_frame(connections, SignalFrame(type="jobs.changed"))
        else:
            for job in jobs:
                _send_frame(connections, JobUpdatedFrame(data=job))


def _collect_ids(events: Sequence[Event], event_type: EventType) -> set[UUID]:
    return {item_id for event in events if event.type is event_type for item_id in event.ids}


async def deliver_events(
    session: AsyncSession, connections: Sequence[Connection], events: Sequence[Event], now: datetime
) -> None:
    """Send `events` to those of `connections` that may see them. All belong to one firm."""
    audience = _Audience(connections)
    if message_ids := _collect_ids(events, EventType.MESSAGE_NEW):
        await _deliver_messages(session, audience, message_ids)
    await _deliver_requests(session, audience, _collect_ids(events, EventType.REQUEST_UPDATED))
    client_job_ids = _collect_ids(events, EventType.JOB_UPDATED)
    staff_job_ids = client_job_ids | _collect_ids(events, EventType.JOB_UPDATED_INTERNALLY)
    if staff_job_ids and audience.staff:
        staff_context = Context(session, audience.staff[0].caller, now)
        await _deliver_jobs_to_staff(staff_context, audience, staff_job_ids)
    if client_job_ids and audience.by_client_id:
        await _deliver_jobs_to_clients(session, audience, client_job_ids)
    if _collect_ids(events, EventType.CLIENT_RENAMED):
        _send_frame(audience.staff, SignalFrame(type="jobs.changed"))
    if _collect_ids(events, EventType.FIRM_UPDATED):
        _send_frame(audience.all, SignalFrame(type="directory.changed"))
    elif _collect_ids(events, EventType.DIRECTORY_CHANGED):
        _send_frame(audience.staff, SignalFrame(type="directory.changed"))
    for event in events:
        if event.type is EventType.THREAD_READ:
            await _deliver_read_marks(session, audience, event, now)
        elif event.type is EventType.JOB_DELETED:
            for job_id in event.ids:
                frame = JobDeletedFrame(data=DeletedJob(id=job_id))
                _send_frame(audience.get_staff_and_client(event.owner_id), frame)
