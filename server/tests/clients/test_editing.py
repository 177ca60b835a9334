from uuid import uuid4

import pytest

NEW_CLIENT = {"name": "Elena Vasquez", "kind": "individual"}


async def read_client(actor, client):
    return (await actor.get(f"/clients/{client.id}")).json()


async def invite_to_portal(actor, client):
    body = {"email": f"{uuid4().hex}@example.com", "role": "client", "clientId": str(client.id)}
    (await actor.post("/invites", json=body)).raise_for_status()


async def test_client_and_thread_take_the_given_ids(preparer):
    ids = {"id": str(uuid4()), "threadId": str(uuid4())}

    response = await preparer.post("/clients", json=NEW_CLIENT | ids)

    assert response.status_code == 201
    assert response.json().items() >= (NEW_CLIENT | ids | {"fiscalYearEndMonth": 12}).items()
    assert (await preparer.get(f"/threads/{ids['threadId']}")).json()["clientId"] == ids["id"]


async def test_repeated_create_adds_one_client(preparer):
    headers = {"Idempotency-Key": str(uuid4())}
    for _ in range(2):
        await preparer.post("/clients", json=NEW_CLIENT, headers=headers)

    assert (await preparer.get("/clients")).json()["totalCount"] == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "Elena 123-45-6789"),
        ("taxIdLast4", "123"),
        ("taxIdLast4", "123456789"),
        ("taxIdLast4", "1234\n"),
        ("email", "elena@"),
        ("phone", "123-45-6789"),
        ("fiscalYearEndMonth", 13),
    ],
)
async def test_invalid_field_is_refused(preparer, field, value):
    response = await preparer.post("/clients", json=NEW_CLIENT | {field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]
    assert "6789" not in response.text


async def test_updates_of_different_fields_are_both_kept(preparer, reviewer, client):
    await preparer.patch(f"/clients/{client.id}", json={"phone": "555-0142"})
    response = await reviewer.patch(f"/clients/{client.id}", json={"name": "Harbor Bakery"})

    expected = {"phone": "555-0142", "name": "Harbor Bakery", "version": 3}
    assert response.json().items() >= expected.items()


async def test_null_clears_an_optional_field(factory, firm, preparer):
    client = await factory.create_client(firm, email="jo@example.com")

    response = await preparer.patch(f"/clients/{client.id}", json={"email": None})

    assert response.json()["email"] is None


async def test_name_cannot_be_cleared(preparer, client):
    assert (await preparer.patch(f"/clients/{client.id}", json={"name": None})).status_code == 422


async def test_other_firm_cannot_read_or_update(other_admin, client):
    path = f"/clients/{client.id}"

    assert (await other_admin.get(path)).status_code == 404
    assert (await other_admin.patch(path, json={"archived": True})).status_code == 404


async def test_archived_client_can_be_restored(factory, firm, preparer):
    client = await factory.create_client(firm, archived=True)

    await preparer.patch(f"/clients/{client.id}", json={"archived": False})

    assert (await preparer.get("/clients")).json()["totalCount"] == 1


async def test_archiving_pauses_schedules(factory, firm, admin, reviewer, client):
    template = await factory.create_template(firm)
    schedule = {
        "clientId": str(client.id),
        "jobType": "bookkeeping",
        "taxYear": 2027,
        "templateId": str(template.id),
        "assigneeUid": admin.uid,
        "reviewerUid": reviewer.uid,
        "dueDate": "2027-04-20",
        "frequency": "monthly",
    }
    (await admin.post("/schedules", json=schedule)).raise_for_status()

    await admin.patch(f"/clients/{client.id}", json={"archived": True})

    schedules = (await admin.get("/schedules", params={"clientId": str(client.id)})).json()
    assert [item["state"] for item in schedules["items"]] == ["paused"]


async def test_job_counts(factory, preparer, client):
    await factory.create_job(client, preparer)
    await factory.create_job(client, preparer, status="cancelled")

    detail = await read_client(preparer, client)

    assert (detail["jobCount"], detail["openJobCount"]) == (2, 1)


async def test_portal_is_active_with_a_login(preparer, client, portal_user):
    assert (await read_client(preparer, client))["portalState"] == "active"


async def test_portal_is_disabled_with_only_disabled_logins(factory, firm, preparer, client):
    await factory.create_actor(firm, role="client", client_id=client.id, active=False)

    assert (await read_client(preparer, client))["portalState"] == "disabled"


async def test_portal_is_invited_until_the_invite_expires(factory, clock, preparer, client):
    await invite_to_portal(preparer, client)
    assert (await read_client(preparer, client))["portalState"] == "invited"

    clock.advance(days=14)

    preparer = await factory.sign_in(preparer.member)
    assert (await read_client(preparer, client))["portalState"] == "none"
