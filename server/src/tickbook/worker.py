"""The Celery app: `celery -A tickbook.worker worker` and `celery -A tickbook.worker beat`."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from functools import partial

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

import tickbook.models  # noqa: F401 - registers every table
from tickbook.auth.purge import purge_expired_rows
from tickbook.core.clock import get_system_time
from tickbook.core.database import create_engine, create_session_factory
from tickbook.core.settings import WorkerSettings
from tickbook.emails.delivery import send_due_emails
from tickbook.notifications.requests import notify_due_requests
from tickbook.notifications.unread_messages import notify_unread_messages
from tickbook.schedules.generation import create_scheduled_jobs

PeriodicFunction = Callable[[AsyncSession, datetime], Awaitable[object]]

settings = WorkerSettings()
app = Celery("tickbook", broker=settings.redis_url.get_secret_value())
app.conf.update(
    task_ignore_result=True,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
)


async def _run_and_commit(function: PeriodicFunction) -> None:
    # Connections belong to one event loop, and each run has its own loop.
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine)() as session:
            await function(session, get_system_time())
            await session.commit()
    finally:
        await engine.dispose()


def _schedule_task(name: str, function: PeriodicFunction, interval: timedelta) -> None:
    """Run `function`, which must be idempotent, every `interval`."""

    @app.task(name=name)
    def run_task() -> None:
        asyncio.run(_run_and_commit(function))

    # Expiry keeps runs from piling up in the broker while no worker is running.
    seconds = interval.total_seconds()
    app.add_periodic_task(seconds, run_task.s(), name=name, expires=max(seconds, 30))


_schedule_task("send_due_emails", partial(send_due_emails, settings=settings), timedelta(seconds=2))
_schedule_task("purge_expired_rows", purge_expired_rows, timedelta(minutes=15))
_schedule_task("notify_unread_messages", notify_unread_messages, timedelta(minutes=1))
_schedule_task("notify_due_requests", notify_due_requests, timedelta(minutes=1))
_schedule_task("create_scheduled_jobs", create_scheduled_jobs, timedelta(minutes=15))
