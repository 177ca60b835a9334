"""The open sockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi import status

from tickbook.auth.sessions import Caller

CLOSE_UNAUTHORIZED = 4401
MAX_QUEUED_FRAME_COUNT = 1000


class Connection:
    """One socket's member and outbound queue. Queuing never waits for the peer."""

    def __init__(self, caller: Caller) -> None:
        self.caller = caller
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_code: asyncio.Future[int] = asyncio.get_running_loop().create_future()

    def send(self, frame_json: str) -> None:
        try:
            self.frames.put_nowait(frame_json)
        except asyncio.QueueFull:
            # The app reconnects and refetches, so it loses nothing.
            self.close(status.WS_1013_TRY_AGAIN_LATER)

    def close(self, code: int) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class ConnectionRegistry:
    def __init__(self) -> None:
        self._connections_by_firm: dict[UUID, set[Connection]] = {}

    @contextmanager
    def register(self, caller: Caller) -> Iterator[Connection]:
        connection = Connection(caller)
        connections = self._connections_by_firm.setdefault(caller.firm_id, set())
        connections.add(connection)
        try:
            yield connection
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_firm[caller.firm_id]

    def get_firm_ids(self) -> list[UUID]:
        return list(self._connections_by_firm)

    def get_connections(self, firm_id: UUID) -> list[Connection]:
        return list(self._connections_by_firm.get(firm_id, ()))
