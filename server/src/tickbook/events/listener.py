"""The process's LISTEN connection, which is separate from the pool."""

import asyncio
import logging

import psycopg

from tickbook.core.database import CONNECTION_TIMEOUTS
from tickbook.core.settings import DatabaseSettings
from tickbook.events.dispatcher import EventDispatcher
from tickbook.events.publisher import CHANNEL, Event

logger = logging.getLogger(__name__)

APPLICATION_NAME = "tickbook_listener"
_MIN_RETRY_SECONDS = 0.1
_MAX_RETRY_SECONDS = 5.0


async def connect_listener(settings: DatabaseSettings) -> psycopg.AsyncConnection:
    url = settings.sqlalchemy_url.set(drivername="postgresql")
    connection = await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        **CONNECTION_TIMEOUTS,
    )
    await connection.execute(f"LISTEN {CHANNEL}")
    return connection


async def listen_for_events(
    settings: DatabaseSettings, dispatcher: EventDispatcher, first_attempt_done: asyncio.Event
) -> None:
    """Forward notifications to `dispatcher` until cancelled, reconnecting with backoff."""
    retry_seconds = _MIN_RETRY_SECONDS
    while True:
        try:
            async with await connect_listener(settings) as connection:
                first_attempt_done.set()
                retry_seconds = _MIN_RETRY_SECONDS
                dispatcher.request_sync()
                async for notification in connection.notifies():
                    dispatcher.enqueue(Event.model_validate_json(notification.payload))
        except (psycopg.Error, ValueError) as error:
            logger.warning("LISTEN failed; retrying in %.1f s: %s", retry_seconds, error)
        first_attempt_done.set()
        await asyncio.sleep(retry_seconds)
        retry_seconds = min(retry_seconds * 2, _MAX_RETRY_SECONDS)
