"""API servers in their own processes, and sockets connected to them."""

import asyncio
import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from uuid import uuid4

from websockets import ConnectionClosed

TIMEOUT_SECONDS = 30


@contextmanager
def run_api_process(settings):
    """Yield the socket URL of a new uvicorn process. Connections queue until it has started."""
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "DATABASE_POOL_SIZE": "2",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "--factory", "tickbook.app:create_app"]
        command += ["--fd", str(listener.fileno()), "--log-level", "warning"]
        with subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as process:
            try:
                yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
            finally:
                process.terminate()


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
