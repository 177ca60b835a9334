"""The API and the worker's tasks in processes of their own, configured as in production."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

TIMEOUT_SECONDS = 120


@dataclass
class ApiProcess:
    process: subprocess.Popen
    port: int
    application_name: str
    """Names the process's pooled connections in `pg_stat_activity`."""

    @property
    def socket_url(self):
        return f"ws://127.0.0.1:{self.port}/ws"

    async def request(self, method, path, token=None, headers=None, **options):
        headers = (headers or {}) | ({"Authorization": f"Bearer {token}"} if token else {})
        async with AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False, verify=False) as http:
            url = f"http://127.0.0.1:{self.port}{path}"
            return await http.request(method, url, headers=headers, **options)


@contextmanager
def run_api_process(settings, log_file=None):
    """Start uvicorn with its default settings. Connections queue until it has started."""
    application_name = f"api_{uuid4().hex}"
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "DATABASE_POOL_SIZE": "2",
        "PGAPPNAME": application_name,
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "--factory", "tickbook.app:create_app"]
        with subprocess.Popen(
            [*command, "--fd", str(listener.fileno())],
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file or subprocess.DEVNULL,
            stderr=log_file,
        ) as process:
            api = ApiProcess(process, listener.getsockname()[1], application_name)
            listener.close()
            try:
                yield api
            finally:
                process.kill()


async def start_mail_task(settings, smtp_port, log_file=None):
    """Run the worker's `send_due_emails` task once, through Celery and without a broker."""
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": "memory://",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Tickbook <no-reply@example.com>",
    }
    script = (
        "from tickbook.worker import app;"
        "app.log.setup(loglevel='INFO');"
        "app.tasks['send_due_emails'].apply()"
    )
    return await asyncio.create_subprocess_exec(
        sys.executable, "-c", script, env=environment, stdout=log_file, stderr=log_file
    )


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110 - the state is in another process
            await asyncio.sleep(0.02)
