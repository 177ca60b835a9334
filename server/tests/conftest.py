import pytest
from sqlalchemy import select

from tests.database import create_database
from tests.factories import Factory
from tests.fake_clock import FakeClock
from tickbook.app import create_app
from tickbook.jobs.models import Job

pytest_plugins = ["tests.accounts", "tests.mail_sink", "tests.thread_fixtures"]


@pytest.fixture(scope="session")
def settings():
    """Settings for a new, migrated database. Tests share it, and each creates its own firm."""
    with create_database() as settings:
        yield settings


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


@pytest.fixture
async def job(factory, client, preparer, reviewer):
    return await factory.create_job(client, preparer, reviewer)


@pytest.fixture
def get_jobs(session_factory, firm):
    async def load_jobs(**fields):
        async with session_factory() as session:
            statement = select(Job).filter_by(firm_id=firm.id, **fields).order_by(Job.due_date)
            return (await session.scalars(statement)).all()

    return load_jobs
