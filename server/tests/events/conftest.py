from contextlib import AsyncExitStack

import pytest
from websockets import connect

from tests.events.servers import TIMEOUT_SECONDS, Socket, run_api_process
from tests.fake_clock import FakeClock
from tests.thread_fixtures import client_thread_id, job, job_thread_id, other_portal_user  # noqa: F401
from tickbook.core.clock import get_system_time


@pytest.fixture
def clock():
    """Starts at the system time, against which the other processes check sessions."""
    clock = FakeClock()
    clock.now = get_system_time()
    return clock


@pytest.fixture(scope="module")
def socket_url(settings):
    with run_api_process(settings) as url:
        yield url


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as stack:

        async def open_socket(actor, url=socket_url):
            headers = {"Authorization": f"Bearer {actor.token}"}
            connection = connect(
                url,
                additional_headers=headers,
                open_timeout=TIMEOUT_SECONDS,
                proxy=None,
                compression=None,
            )
            return Socket(await stack.enter_async_context(connection))

        yield open_socket
