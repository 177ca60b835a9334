import os
from uuid import uuid4

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url

from tests.factories import Factory
from tests.fake_clock import FakeClock
from tickbook.app import create_app
from tickbook.cli import migrate_database
from tickbook.core.settings import ApiSettings

pytest_plugins = ["tests.accounts", "tests.mail_sink"]

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/tickbook"))


def run_maintenance_statement(statement):
    url = SERVER_URL.set(drivername="postgresql", database="postgres")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(statement)


@pytest.fixture(scope="session")
def settings():
    """Settings for a new, migrated database. Tests share it, and each creates its own firm."""
    database_name = f"tickbook_test_{uuid4().hex[:12]}"
    run_maintenance_statement(f"CREATE DATABASE {database_name}")
    database_url = SERVER_URL.set(database=database_name).render_as_string(hide_password=False)
    try:
        settings = ApiSettings(database_url=database_url, jwt_secret=uuid4().hex)
        migrate_database(settings)
        yield settings
    finally:
        run_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def app(shared_app, clock):
    shared_app.state.clock = clock
    return shared_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def anonymous(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
async def firm(factory):
    return await factory.create_firm()


@pytest.fixture
async def admin(factory, firm):
    return await factory.create_actor(firm, role="admin", display_name="Dan Okafor")


@pytest.fixture
async def preparer(factory, firm):
    return await factory.create_actor(firm, display_name="Sam Patel")


@pytest.fixture
async def reviewer(factory, firm):
    return await factory.create_actor(firm, display_name="Maya Chen")


@pytest.fixture
async def client(factory, firm):
    """A client of the firm (the row, not an HTTP client)."""
    return await factory.create_client(firm)


@pytest.fixture
async def portal_user(factory, firm, client):
    return await factory.create_actor(
        firm, role="client", client_id=client.id, display_name="Jo Harper"
    )


@pytest.fixture
async def other_admin(factory):
    """The admin of another firm."""
    return await factory.create_actor(await factory.create_firm(), role="admin")
