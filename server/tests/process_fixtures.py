from contextlib import AsyncExitStack

import pytest

from tests.fake_clock import FakeClock
from tests.processes import run_api_process
from tests.sockets import connect_socket
from tickbook.core.clock import get_system_time


@pytest.fixture
def clock():
    """Starts at the system time, against which the other processes check sessions."""
    clock = FakeClock()
    clock.now = get_system_time()
    return clock


@pytest.fixture(scope="module")
def api(settings):
    with run_api_process(settings) as api:
        yield api


@pytest.fixture
async def open_socket(api):
    async with AsyncExitStack() as stack:

        async def open_socket(actor):
            return await stack.enter_async_context(connect_socket(api, actor.token))

        yield open_socket
