"""These tests share two firms in a database of their own, and roll their requests back."""

from contextlib import asynccontextmanager

import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from tests.access.tenants import create_tenants
from tests.database import create_database
from tests.factories import Factory
from tests.fake_clock import FakeClock
from tickbook.app import create_app


@pytest.fixture(scope="package")
async def isolated_app():
    with create_database() as settings:
        app = create_app(settings, FakeClock())
        yield app
        await app.state.engine.dispose()


@pytest.fixture(scope="package")
async def tenants(isolated_app):
    factory = Factory(isolated_app)
    return [*await create_tenants(factory), *await create_tenants(factory)]


@pytest.fixture
def tenant(tenants):
    return tenants[0]


@pytest.fixture
def other_client_tenant(tenants):
    """Another client of the firm of `tenant`."""
    return tenants[1]


@pytest.fixture
def other_firm_tenant(tenants):
    return tenants[2]


@pytest.fixture
def app(isolated_app):
    return isolated_app


@pytest.fixture
def roll_back_after(app):
    """Return a context manager inside which a commit only releases a savepoint."""

    @asynccontextmanager
    async def roll_back_after():
        session_factory = app.state.session_factory
        async with app.state.engine.connect() as connection:
            await connection.begin()
            app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            try:
                yield app.state.session_factory
            finally:
                app.state.session_factory = session_factory

    return roll_back_after
