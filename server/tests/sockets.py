"""Sockets connected to an API process."""

import asyncio
import json
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

from websockets import ConnectionClosed, connect

from tests.processes import TIMEOUT_SECONDS


@asynccontextmanager
async def connect_socket(api, token):
    async with connect(
        api.socket_url,
        additional_headers={"Authorization": f"Bearer {token}"},
        open_timeout=TIMEOUT_SECONDS,
        proxy=None,
        compression=None,
    ) as websocket:
        yield Socket(websocket)


class Socket:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send_frame(self, frame_type, **data):
        await self.websocket.send(json.dumps({"type": frame_type, "data": data}))

    async def send_message(self, thread_id, body="Hello", message_id=None):
        message_id = message_id or str(uuid4())
        await self.send_frame("message.send", id=message_id, threadId=thread_id, body=body)
        return message_id

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.websocket.recv(), TIMEOUT_SECONDS))

    async def receive_data(self, frame_type):
        """Return the data of the next frame of `frame_type`, skipping other frames."""
        while (frame := await self.receive_frame())["type"] != frame_type:
            pass
        return frame["data"]

    async def receive_until_closed(self):
        """Return the remaining frames and the close code."""
        frames = []
        with suppress(ConnectionClosed):
            while True:
                frames.append(await self.receive_frame())
        await self.websocket.wait_closed()
        return frames, self.websocket.close_code
