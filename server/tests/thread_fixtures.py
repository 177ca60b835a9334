import pytest

from tests.thread_helpers import find_thread_id


@pytest.fixture
async def client_thread_id(admin, client):
    return await find_thread_id(admin, clientId=str(client.id))


@pytest.fixture
async def job_thread_id(admin, job):
    return await find_thread_id(admin, jobId=str(job.id))


@pytest.fixture
async def other_portal_user(factory, firm):
    """A portal member of another client of the same firm."""
    other_client = await factory.create_client(firm, name="Alder Dental")
    return await factory.create_actor(firm, role="client", client_id=other_client.id)
