import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from tickbook.core.settings import DatabaseSettings
from tickbook.events.dispatcher import EventDispatcher
from tickbook.events.listener import listen_for_events


@asynccontextmanager
async def run_event_tasks(
    settings: DatabaseSettings, dispatcher: EventDispatcher
) -> AsyncIterator[None]:
    """Run the listener and the dispatcher. An unreachable database does not prevent the start."""
    first_attempt_done = asyncio.Event()
    tasks = [
        asyncio.create_task(listen_for_events(settings, dispatcher, first_attempt_done)),
        asyncio.create_task(dispatcher.dispatch_events()),
        asyncio.create_task(dispatcher.check_sessions_periodically()),
    ]
    try:
        await first_attempt_done.wait()
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
