"""A firm with one row of every kind for each of two clients, whose texts name their audience."""

from dataclasses import dataclass
from datetime import date
from uuid import uuid4

from tests.accounts import generate_email, get_password_hash

STAFF_ONLY = "staff-only"
"""Occurs in every text that no client member may see."""

STEPS = [
    {"title": f"{STAFF_ONLY} prepare", "needsReview": False},
    {"title": f"{STAFF_ONLY} review", "needsReview": True},
]


@dataclass
class Tenant:
    """A firm's members, and the rows of one of its clients."""

    marker: str
    """Occurs in the texts of this client's rows, and begins with the firm's marker."""
    firm_marker: str
    actors: dict
    ids: dict
    client_ids: dict
    """The entries of `ids` that belong to this client."""


async def create_resource(actor, path, **body):
    response = await actor.post(path, json=body)
    assert response.is_success, response.text
    return response.json()


async def create_staff(factory, firm, role="staff", **fields):
    return await factory.create_actor(
        firm, role, display_name=f"{firm.name} {role}", password_hash=get_password_hash(), **fields
    )


async def add_client_rows(factory, firm, actors, marker):
    """Return a new client's portal member and ids. Its job waits for the review of `staff`."""
    admin, staff = actors["admin"], actors["staff"]
    client = await factory.create_client(firm, name=marker)
    portal_user = await create_staff(factory, firm, "client", client_id=client.id)
    created = await create_resource(
        admin,
        "/schedules",
        clientId=str(client.id),
        title=marker,
        name=marker,
        jobType="businessReturn",
        taxYear=2026,
        steps=STEPS,
        assigneeUid=admin.uid,
        reviewerUid=staff.uid,
        dueDate=date(2027, 3, 10).isoformat(),
        frequency="yearly",
    )
    job = created["job"]
    job_path, thread_id = f"/jobs/{job['id']}", job["clientThreadId"]
    await admin.patch(f"{job_path}/steps/{job['steps'][0]['id']}", json={"done": True})
    private_text = f"{marker} {STAFF_ONLY}"
    await create_resource(admin, f"/threads/{job['threadId']}/messages", body=private_text)
    rows = {
        "note": await create_resource(staff, f"{job_path}/notes", body=private_text),
        "time_entry": await create_resource(
            staff, f"{job_path}/time-entries", minutes=30, note=private_text
        ),
        "message": await create_resource(admin, f"/threads/{thread_id}/messages", body=marker),
        "request": await create_resource(
            admin, "/requests", threadId=thread_id, question=marker, jobId=job["id"]
        ),
        "invite": await create_resource(
            admin, "/invites", email=generate_email(), role="client", clientId=str(client.id)
        ),
        "job": job,
        "step": job["steps"][0],
        "review_step": job["steps"][1],
        "schedule": created["schedule"],
    }
    ids = {name: row["id"] for name, row in rows.items()}
    return portal_user, ids | {"client": str(client.id), "thread": thread_id}


async def create_tenants(factory):
    """Return one new firm, as seen from each of its two clients."""
    firm = await factory.create_firm(name=f"firm-{uuid4()}")
    actors = {
        "admin": await create_staff(factory, firm, "admin"),
        "staff": await create_staff(factory, firm),
        "disabled": await create_staff(factory, firm, "admin", active=False),
    }
    private_text = f"{firm.name} {STAFF_ONLY}"
    template = await create_resource(
        actors["admin"], "/templates", name=private_text, jobType="other", steps=STEPS
    )
    thread = await create_resource(actors["admin"], "/threads", title=private_text)
    firm_ids = {
        "firm": str(firm.id),
        "admin": actors["admin"].uid,
        "staff": actors["staff"].uid,
        "template": template["id"],
        "internal_thread": thread["id"],
    }
    tenants = []
    for index in range(2):
        marker = f"{firm.name} client-{index}"
        portal_user, client_ids = await add_client_rows(factory, firm, actors, marker)
        tenant_actors = actors | {"client": portal_user}
        tenants.append(Tenant(marker, firm.name, tenant_actors, firm_ids | client_ids, client_ids))
    return tenants
