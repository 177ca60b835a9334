"""A process or a database connection that ends in the middle of a write."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from httpx import TransportError
from sqlalchemy import text
from websockets import InvalidStatus

from tests.accounts import generate_email
from tests.mail_sink import run_mail_sink
from tests.processes import TIMEOUT_SECONDS, run_api_process, start_mail_task, wait_until


@pytest.fixture
def query_connections(session_factory):
    async def query_connections(api, expression):
        statement = f"SELECT {expression} FROM pg_stat_activity WHERE application_name = :name"
        async with session_factory() as session:
            return (await session.scalars(text(statement), {"name": api.application_name})).all()

    return query_connections


@pytest.fixture
def terminate_connections(query_connections):
    return lambda api: query_connections(api, f"pg_terminate_backend(pid, {TIMEOUT_SECONDS}000)")


@pytest.fixture
def log_time(preparer, job):
    """Return a function that sends the same write, as the app's queue does until it is answered."""
    headers = {"Idempotency-Key": str(uuid4())}
    path = f"/jobs/{job.id}/time-entries"
    return lambda api: api.request("POST", path, preparer.token, headers, json={"minutes": 30})


@pytest.fixture
def interrupt_write(session_factory, query_connections):
    @asynccontextmanager
    async def interrupt_write(api, write, table_name):
        """Yield the task of `write` while it waits to insert into `table_name`."""

        async def is_waiting():
            return "Lock" in await query_connections(api, "wait_event_type")

        async with session_factory() as session:
            await session.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            task = asyncio.create_task(write)
            await wait_until(is_waiting)
            yield task

    return interrupt_write


async def get_logged_minutes(actor, job):
    return (await actor.get(f"/jobs/{job.id}")).json()["loggedMinutes"]


async def test_write_of_a_killed_server_is_applied_once_by_its_retry(
    settings, api, interrupt_write, log_time, preparer, job
):
    with run_api_process(settings) as killed_api:
        async with interrupt_write(killed_api, log_time(killed_api), "idempotency_records") as task:
            killed_api.process.kill()
            with pytest.raises(TransportError):
                await task

    assert await get_logged_minutes(preparer, job) == 0
    assert [(await log_time(api)).status_code for _ in range(2)] == [201, 201]
    assert await get_logged_minutes(preparer, job) == 30


async def test_write_that_loses_its_connection_is_503_and_its_retry_succeeds(
    api, interrupt_write, terminate_connections, log_time, preparer, job
):
    async with interrupt_write(api, log_time(api), "idempotency_records") as task:
        await terminate_connections(api)
        assert (await task).status_code == 503

    assert (await log_time(api)).status_code == 201
    assert await get_logged_minutes(preparer, job) == 30


async def test_message_that_loses_its_connection_is_not_acknowledged(
    api, interrupt_write, terminate_connections, open_socket, admin, client_thread_id
):
    socket = await open_socket(admin)

    async with interrupt_write(api, socket.send_message(client_thread_id), "messages"):
        await terminate_connections(api)

    assert await socket.receive_until_closed() == ([], 1013)


async def test_handshake_that_loses_its_connection_is_503(
    api, terminate_connections, open_socket, admin
):
    await api.request("GET", "/health")
    await terminate_connections(api)

    with pytest.raises(InvalidStatus) as error:
        await open_socket(admin)

    assert error.value.response.status_code == 503


async def test_email_of_a_killed_worker_is_sent_by_the_next_run(settings, mailbox, admin):
    email = generate_email()
    await admin.post("/invites", json={"email": email, "role": "staff"})

    async with run_mail_sink() as sink:

        async def kill_worker(*_):
            worker.kill()
            await worker.wait()
            return "451 Not accepted"

        sink.handle_DATA = kill_worker
        worker = await start_mail_task(settings, sink.port)
        assert await worker.wait() < 0

    await wait_until(lambda: mailbox.receive(email))
    assert len(await mailbox.receive(email)) == 1
