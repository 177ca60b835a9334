import pytest

from tests.responses import get_error


@pytest.fixture
async def client_with_history(admin, client, portal_user):
    """A client with a portal login, an invite, a message and an answered request."""
    thread_id = (await admin.get(f"/clients/{client.id}")).json()["threadId"]
    invite = {"email": "spouse@example.com", "role": "client", "clientId": str(client.id)}
    request = await admin.post("/requests", json={"threadId": thread_id, "question": "Any 1099s?"})
    responses = [
        await admin.post("/invites", json=invite),
        await portal_user.post(f"/threads/{thread_id}/messages", json={"body": "Hello"}),
        await portal_user.post(f"/requests/{request.json()['id']}/answer", json={"answer": "No"}),
    ]
    for response in responses:
        response.raise_for_status()
    return client


async def test_impact_counts_what_would_be_deleted(admin, client_with_history):
    response = await admin.get(f"/clients/{client_with_history.id}/deletion-impact")

    assert response.json() == {
        "messageCount": 3,
        "requestCount": 1,
        "scheduleCount": 0,
        "portalLoginCount": 1,
    }


async def test_client_is_deleted_with_its_history(admin, client_with_history):
    response = await admin.delete(f"/clients/{client_with_history.id}")

    assert response.status_code == 204
    for path in ["/clients", "/threads", "/requests", "/invites"]:
        assert (await admin.get(path)).json()["items"] == []


async def test_deletion_revokes_portal_sessions(admin, client, portal_user):
    await admin.delete(f"/clients/{client.id}")

    assert (await portal_user.get("/me")).status_code == 401


async def test_client_with_a_job_cannot_be_deleted(factory, admin, client):
    await factory.create_job(client, admin, status="cancelled")

    response = await admin.delete(f"/clients/{client.id}")

    assert get_error(response) == (409, "client_has_jobs")


async def test_staff_cannot_delete(preparer, client):
    assert (await preparer.delete(f"/clients/{client.id}")).status_code == 403


async def test_other_firm_cannot_delete(other_admin, client):
    assert (await other_admin.delete(f"/clients/{client.id}")).status_code == 404
