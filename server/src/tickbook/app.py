"""The ASGI application: `uvicorn --factory tickbook.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

import tickbook.models  # noqa: F401 - registers every table
from tickbook.auth.sessions import load_signing_key
from tickbook.core.clock import Clock, get_system_time
from tickbook.core.database import create_engine, create_session_factory
from tickbook.core.error_handlers import register_error_handlers
from tickbook.core.logs import hide_query_strings
from tickbook.core.settings import ApiSettings
from tickbook.events.dispatcher import EventDispatcher
from tickbook.events.frames import build_frame_schemas
from tickbook.events.lifespan import run_event_tasks
from tickbook.routers import ROUTERS


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Full collections would otherwise traverse every imported object, which pauses about one list
    # request in 50 for several times its usual duration.
    gc.collect()
    gc.freeze()
    async with run_event_tasks(app.state.settings, app.state.event_dispatcher):
        yield
    await app.state.engine.dispose()


class TickbookApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Describe the socket's frames beside the routes."""
        document = super().openapi()
        components = document["components"]
        components["schemas"] = dict(
            sorted((build_frame_schemas() | components["schemas"]).items())
        )
        return document


def create_api() -> FastAPI:
    """Create the routes and their schema, without settings or a database."""
    app = TickbookApi(
        title="Tickbook API",
        version=version("tickbook"),
        lifespan=run_lifespan,
        openapi_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: ApiSettings | None = None, clock: Clock = get_system_time) -> FastAPI:
    settings = settings or ApiSettings()
    hide_query_strings()
    app = create_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.signing_key = load_signing_key(settings)
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.event_dispatcher = EventDispatcher(app.state.session_factory, clock)
    return app
