"""Delivery of events to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.models import AuthSession
from tickbook.auth.sessions import IS_TWO_STEP_SETUP_REQUIRED
from tickbook.core.clock import Clock
from tickbook.core.database import SessionFactory
from tickbook.events.connections import CLOSE_UNAUTHORIZED, Connection, ConnectionRegistry
from tickbook.events.deliveries import deliver_events
from tickbook.events.frames import SignalFrame
from tickbook.events.publisher import Event, EventType
from tickbook.firms.models import Firm
from tickbook.members.models import Member

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 30
_SYNC_FRAME_JSON = SignalFrame(type="sync").model_dump_json()

_SELECT_VALID_SESSIONS = (
    select(AuthSession.id, Member.role)
    .join_from(AuthSession, Member)
    .join(Firm)
    .where(
        AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        AuthSession.expires_at > bindparam("now"),
        Member.active,
        ~IS_TWO_STEP_SETUP_REQUIRED,
    )
)


async def _authorize_connections(
    session: AsyncSession, connections: Sequence[Connection], now: datetime
) -> list[Connection]:
    """Close the connections that `authenticate_token` would now refuse, and return the others."""
    session_ids = [connection.caller.session_id for connection in connections]
    rows = await session.execute(_SELECT_VALID_SESSIONS, {"session_ids": session_ids, "now": now})
    roles_by_session_id = dict(rows.all())
    authorized = []
    for connection in connections:
        role = roles_by_session_id.get(connection.caller.session_id)
        if role is None:
            connection.close(CLOSE_UNAUTHORIZED)
            continue
        if role is not connection.caller.role:
            connection.caller = replace(connection.caller, role=role)
            connection.send(_SYNC_FRAME_JSON)
        authorized.append(connection)
    return authorized


class EventDispatcher:
    """Handles events in batches. Sessions are checked before every batch is delivered."""

    def __init__(self, session_factory: SessionFactory, clock: Clock) -> None:
        self.registry = ConnectionRegistry()
        self._session_factory = session_factory
        self._clock = clock
        self._events: asyncio.Queue[Event] = asyncio.Queue()

    def enqueue(self, event: Event) -> None:
        self._events.put_nowait(event)

    def request_session_check(self) -> None:
        for firm_id in self.registry.get_firm_ids():
            self.enqueue(Event(type=EventType.MEMBER_ACCESS_CHANGED, firm_id=firm_id, ids=[]))

    def request_sync(self) -> None:
        """Make every socket refetch, after a period in which events may have been missed."""
        for firm_id in self.registry.get_firm_ids():
            self._send_sync(firm_id)
        self.request_session_check()

    async def check_sessions_periodically(self) -> None:
        """Close the sockets of expired sessions, for which no event is published."""
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            self.request_session_check()

    async def dispatch_events(self) -> None:
        async for events_by_firm in self._read_batches():
            for firm_id, events in events_by_firm.items():
                try:
                    await self._dispatch_batch(firm_id, events)
                except Exception:
                    logger.exception(
                        "Delivery of %d events to firm %s failed", len(events), firm_id
                    )
                    self._send_sync(firm_id)

    async def _read_batches(self) -> AsyncIterator[dict[UUID, list[Event]]]:
        while True:
            events = [await self._events.get()]
            events += [self._events.get_nowait() for _ in range(self._events.qsize())]
            events_by_firm = defaultdict(list)
            for event in events:
                events_by_firm[event.firm_id].append(event)
            yield events_by_firm

    async def _dispatch_batch(self, firm_id: UUID, events: Sequence[Event]) -> None:
        connections = self.registry.get_connections(firm_id)
        if not connections:
            return
        now = self._clock()
        # `begin` commits. After a rollback psycopg discards the connection's prepared statements.
        async with self._session_factory.begin() as session:
            if authorized := await _authorize_connections(session, connections, now):
                await deliver_events(session, authorized, events, now)

    def _send_sync(self, firm_id: UUID) -> None:
        for connection in self.registry.get_connections(firm_id):
            connection.send(_SYNC_FRAME_JSON)
