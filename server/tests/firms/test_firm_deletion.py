from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.accounts import PASSWORD, enable_two_step, generate_email, get_password_hash, log_in
from tests.responses import get_error
from tickbook.models import metadata


async def delete_firm(actor, name="Okafor & Chen CPAs", password=PASSWORD):
    return await actor.post("/firm/delete", json={"name": name, "password": password})


async def count_rows_by_table(session_factory):
    """Count the rows of every table that holds firms' data."""
    async with session_factory() as session:
        return {
            table.name: await session.scalar(select(func.count()).select_from(table))
            for table in metadata.sorted_tables
            if table.name != "attempt_counters"
        }


async def use_every_feature(factory, firm, owner, clock):
    client = await factory.create_client(firm)
    portal_user = await factory.create_actor(firm, role="client", client_id=client.id)
    template = await factory.create_template(firm)
    await enable_two_step(owner, clock)

    async def post(actor, path, **body):
        response = await actor.post(path, json=body, headers={"Idempotency-Key": str(uuid4())})
        return response.raise_for_status()

    response = await post(
        owner,
        "/schedules",
        clientId=str(client.id),
        templateId=str(template.id),
        jobType="bookkeeping",
        taxYear=2027,
        assigneeUid=owner.uid,
        reviewerUid=owner.uid,
        dueDate="2027-04-15",
        frequency="monthly",
    )
    job = response.json()["job"]
    await owner.patch(f"/jobs/{job['id']}/steps/{job['steps'][0]['id']}", json={"done": True})
    await post(owner, f"/jobs/{job['id']}/notes", body="Note")
    await post(owner, f"/jobs/{job['id']}/time-entries", minutes=45)
    await post(owner, "/threads", title="Office")
    await post(portal_user, f"/threads/{job['clientThreadId']}/messages", body="Hello")
    await post(owner, "/requests", threadId=job["clientThreadId"], jobId=job["id"], question="W-2?")
    await post(owner, "/invites", email=generate_email(), role="client", clientId=str(client.id))
    await post(owner, "/auth/forgot-password", email=owner.member.email)
    await post(owner, "/auth/email-code", email=generate_email(), currentPassword=PASSWORD)


@pytest.mark.usefixtures("other_admin")
async def test_deletion_removes_the_firms_rows_and_no_others(factory, session_factory, clock):
    initial_counts = await count_rows_by_table(session_factory)
    firm = await factory.create_firm()
    owner = await factory.create_actor(firm, role="admin", password_hash=get_password_hash())
    await use_every_feature(factory, firm, owner, clock)
    filled_counts = await count_rows_by_table(session_factory)
    assert [name for name, count in filled_counts.items() if count == initial_counts[name]] == []

    assert (await delete_firm(owner)).status_code == 204
    assert await count_rows_by_table(session_factory) == initial_counts


async def test_deletion_ends_every_sign_in(anonymous, owner, employee):
    await delete_firm(owner, " okafor & chen cpas ")
    assert get_error(await employee.get("/me")) == (401, "account_deleted")
    assert (await log_in(anonymous, employee.member.email)).status_code == 401


async def test_deletion_needs_the_password(owner):
    assert get_error(await delete_firm(owner, password="wrong")) == (422, "wrong_password")


async def test_deletion_needs_the_firms_name(owner):
    assert get_error(await delete_firm(owner, "Okafor")) == (422, "wrong_firm_name")


@pytest.mark.usefixtures("admin")
async def test_one_of_two_admins_cannot_delete_the_firm(owner):
    assert get_error(await delete_firm(owner)) == (409, "not_last_admin")


async def test_staff_cannot_delete_the_firm(employee):
    assert (await delete_firm(employee)).status_code == 403
