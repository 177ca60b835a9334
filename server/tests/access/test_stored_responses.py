"""What a repeated Idempotency-Key returns after access has changed, and what a deletion leaves."""

from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.access.expectations import JOB_FIELDS, STEPS
from tests.access.samples import fill_ids
from tests.accounts import PASSWORD, generate_email
from tests.database import dump_rows
from tickbook.emails.models import OutboxEmail


@pytest.fixture(autouse=True)
async def transaction(tenant, roll_back_after):
    async with roll_back_after():
        yield


def create_write(actor, method, path, **body):
    """Return a function that sends one write under one key, as its author or as `caller`."""
    headers = {"Idempotency-Key": str(uuid4())}
    return lambda caller=actor: caller.request(method, path, json=body, headers=headers)


async def find_rows(app, *texts):
    rows = await dump_rows(app.state.session_factory)
    return [row for row in rows if any(text in row for text in texts)]


async def test_key_of_another_member_returns_nothing(tenant):
    write = create_write(tenant.actors["staff"], "PATCH", f"/jobs/{tenant.ids['job']}", title="New")
    await write()

    assert (await write(tenant.actors["client"])).status_code == 404


async def test_repeat_by_a_disabled_member_returns_nothing(tenant):
    write = create_write(tenant.actors["staff"], "PATCH", f"/jobs/{tenant.ids['job']}", title="New")
    await write()

    await tenant.actors["admin"].patch(f"/members/{tenant.ids['staff']}", json={"active": False})

    assert (await write()).status_code == 401


async def test_repeat_by_a_demoted_admin_confirms_the_write_and_changes_nothing(tenant):
    admin, staff = tenant.actors["admin"], tenant.actors["staff"]
    path = f"/templates/{tenant.ids['template']}"
    write = create_write(admin, "PATCH", path, name="First", steps=STEPS)
    first_response = await write()
    await admin.patch(f"/members/{staff.uid}", json={"role": "admin"})
    await staff.patch(f"/members/{admin.uid}", json={"role": "staff"})
    await staff.patch(path, json={"name": "Second"})

    assert (await write()).json() == first_response.json()
    assert (await staff.get(path)).json()["name"] == "Second"


async def test_deleted_client_leaves_no_text_in_any_table(app, tenant):
    admin, portal_user, ids = tenant.actors["admin"], tenant.actors["client"], tenant.ids
    async with app.state.session_factory.begin() as session:
        await session.execute(delete(OutboxEmail))
    invite = {"email": generate_email(), "role": "client", "clientId": ids["client"]}
    await create_write(admin, "POST", "/invites", **invite)()
    await create_write(admin, "PATCH", f"/clients/{ids['client']}", phone="555-0142")()
    await create_write(admin, "POST", f"/jobs/{ids['job']}/notes", body=tenant.marker)()
    await create_write(admin, "POST", f"/threads/{ids['thread']}/messages", body=tenant.marker)()
    await create_write(admin, "POST", "/requests", threadId=ids["thread"], question=tenant.marker)()
    unchanged = {"action": "reassign", "assigneeUid": admin.uid}
    await create_write(admin, "POST", "/jobs/bulk/update", jobIds=[ids["job"]], change=unchanged)()

    await admin.delete(f"/jobs/{ids['job']}")
    await admin.delete(f"/clients/{ids['client']}")

    emails = [invite["email"], portal_user.member.email]
    assert await find_rows(app, tenant.marker, "555-0142", *emails) == []


async def test_deleted_job_leaves_no_text_in_any_table(app, clock, tenant):
    admin, text = tenant.actors["admin"], uuid4().hex
    fields = fill_ids(JOB_FIELDS, tenant.ids) | {"clientId": tenant.ids["client"], "title": text}
    job = (await create_write(admin, "POST", "/jobs", **fields)()).json()
    clock.advance(minutes=1)
    url = f"/jobs/{job['id']}"
    unchanged = {"action": "reassign", "assigneeUid": admin.uid}
    entry = await create_write(admin, "POST", f"{url}/time-entries", minutes=15, note=text)()
    writes = [
        create_write(admin, "PATCH", f"/time-entries/{entry.json()['id']}", minutes=30),
        create_write(admin, "POST", f"{url}/notes", body=text),
        create_write(admin, "POST", f"/threads/{job['threadId']}/messages", body=text),
        create_write(
            admin,
            "POST",
            "/requests",
            threadId=job["clientThreadId"],
            jobId=job["id"],
            question="When?",
        ),
        create_write(admin, "POST", "/jobs/bulk/update", jobIds=[job["id"]], change=unchanged),
    ]
    for write in writes:
        assert (await write()).is_success

    await admin.delete(url)

    assert await find_rows(app, text) == []


async def test_deleting_a_job_keeps_the_responses_about_another(tenant):
    admin = tenant.actors["admin"]
    fields = fill_ids(JOB_FIELDS, tenant.ids) | {"clientId": tenant.ids["client"]}
    write = create_write(admin, "POST", "/jobs", **fields)
    first_response = await write()

    await admin.delete(f"/jobs/{tenant.ids['job']}")

    assert (await write()).json() == first_response.json()


async def test_repeated_creation_does_not_restore_a_deleted_client(tenant):
    admin = tenant.actors["admin"]
    write = create_write(admin, "POST", "/clients", name="Alder Dental", kind="business")
    await admin.delete(f"/clients/{(await write()).json()['id']}")

    assert (await write()).status_code == 404
    assert (await admin.get("/clients?search=Alder")).json()["items"] == []


async def test_deleted_account_leaves_its_email_address_in_no_table(app, tenant):
    admin, staff = tenant.actors["admin"], tenant.actors["staff"]
    await create_write(admin, "PATCH", f"/members/{staff.uid}", role="admin")()

    await staff.post("/me/delete", json={"password": PASSWORD})

    assert await find_rows(app, staff.member.email) == []


async def test_deleted_firm_leaves_no_row(app, tenant):
    admin = tenant.actors["admin"]
    await create_write(admin, "PATCH", f"/clients/{tenant.ids['client']}", phone="555-0142")()

    await admin.post("/firm/delete", json={"name": tenant.firm_marker, "password": PASSWORD})

    assert await find_rows(app, tenant.firm_marker, *tenant.ids.values()) == []
