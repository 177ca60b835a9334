import pytest

from tests.jobs.notation import parse_job


@pytest.fixture
def create_job(factory, client, preparer, reviewer, clock):
    """Create a job of `client`, assigned to `preparer` and reviewed by `reviewer`."""

    async def insert_job(notation="notStarted oor", **fields):
        state = parse_job(notation, preparer.member.uid, clock.now)
        people = {"client": client, "assignee": preparer, "reviewer": reviewer}
        return await factory.create_job(**people | state | fields)

    return insert_job


@pytest.fixture
def send_request(preparer, client):
    """Send `client` a request, and return it."""

    async def post_request(job=None):
        thread_id = (await preparer.get(f"/clients/{client.id}")).json()["threadId"]
        body = {"threadId": thread_id, "question": "Where is the W-2?"}
        response = await preparer.post("/requests", json=body | {"jobId": job and str(job.id)})
        assert response.status_code == 201
        return response.json()

    return post_request
