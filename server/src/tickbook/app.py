"""The ASGI application: `uvicorn --factory tickbook.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

import tickbook.models  # noqa: F401 - registers every table
from tickbook.auth.sessions import load_signing_key
from tickbook.core.clock import Clock, get_system_time
from tickbook.core.database import create_engine, create_session_factory
from tickbook.core.error_handlers import register_error_handlers
from tickbook.core.settings import ApiSettings
from tickbook.routers import ROUTERS


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and their schema, without settings or a database."""
    app = FastAPI(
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
    app = create_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.signing_key = load_signing_key(settings)
    app.state.engine = create_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    return app
