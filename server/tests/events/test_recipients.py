"""Who receives each event. Writes run in this process, and the sockets are in another."""

from uuid import uuid4

import pytest

from tests.access.openapi import walk_schema
from tests.thread_helpers import mark_read, post_message, send_request
from tickbook.events.publisher import EventType, publish_event

BROADCAST_TYPES = {
    "message.new",
    "request.updated",
    "thread.read",
    "job.updated",
    "job.deleted",
    "jobs.changed",
    "directory.changed",
}
"""The recipients of each are tested below."""
UNICAST_TYPES = {"pong", "message.ack", "message.error", "sync"}


@pytest.fixture
async def collect_frames(
    open_socket, admin, preparer, portal_user, other_portal_user, other_admin, job
):
    """Open a socket for each kind of member; return a function that reads what each received."""
    await other_admin.post("/clients", json={"name": "Redwood Fitness", "kind": "business"})
    actors = {
        "admin": admin,
        "staff": preparer,
        "client": portal_user,
        "other_client": other_portal_user,
        "other_firm": other_admin,
    }
    sockets = {name: await open_socket(actor) for name, actor in actors.items()}

    async def read_frames(name):
        # A read mark reaches its owner after every event that preceded it.
        actor = actors[name]
        thread_id = (await actor.get("/threads?kind=client")).json()["items"][0]["id"]
        barrier = await post_message(actor, thread_id, "Barrier")
        read_mark = await mark_read(actor, thread_id, barrier["sequence"])
        frames = []
        while (frame := await sockets[name].receive_frame())["data"] != read_mark:
            frames.append(frame)
        return [frame for frame in frames if frame["data"].get("body") != "Barrier"]

    async def collect_frames(frame_type):
        received = {name: await read_frames(name) for name in actors}
        return {
            name: data
            for name, frames in received.items()
            if (data := [frame["data"] for frame in frames if frame["type"] == frame_type])
        }

    return collect_frames


def test_every_frame_type_has_an_expectation():
    frame_types = {
        frame_type
        for path, schema in walk_schema({"$ref": "#/components/schemas/ServerFrame"})
        if path == ("type",)
        for frame_type in schema.get("enum") or [schema["const"]]
    }

    assert frame_types == BROADCAST_TYPES | UNICAST_TYPES


async def test_internal_message_reaches_staff_only(collect_frames, admin, job_thread_id):
    await post_message(admin, job_thread_id)

    assert set(await collect_frames("message.new")) == {"admin", "staff"}


async def test_client_message_reaches_staff_and_that_client(
    collect_frames, reviewer, client_thread_id
):
    await post_message(reviewer, client_thread_id)

    assert set(await collect_frames("message.new")) == {"admin", "staff", "client"}


async def test_request_reaches_staff_and_that_client(collect_frames, reviewer, client_thread_id):
    await send_request(reviewer, client_thread_id)

    assert set(await collect_frames("request.updated")) == {"admin", "staff", "client"}


async def test_read_mark_reaches_only_the_readers_devices(
    collect_frames, factory, preparer, reviewer, job_thread_id
):
    await post_message(reviewer, job_thread_id)

    await mark_read(await factory.sign_in(preparer.member), job_thread_id, 1)

    received = await collect_frames("thread.read")
    assert set(received) == {"staff"}
    assert received["staff"][0]["unreadCount"] == 0


async def test_job_update_reaches_staff_whole_and_its_client_reduced(collect_frames, admin, job):
    response = await admin.patch(f"/jobs/{job.id}", json={"status": "inProgress"})

    reduced = {key: response.json()[key] for key in ["id", "title", "status", "dueDate"]}
    assert await collect_frames("job.updated") == {
        "admin": [response.json()],
        "staff": [response.json()],
        "client": [reduced],
    }


@pytest.mark.parametrize(
    ("path", "body"), [("time-entries", {"minutes": 30}), ("notes", {"body": "Check the basis"})]
)
async def test_internal_job_write_reaches_staff_only(collect_frames, admin, job, path, body):
    await admin.post(f"/jobs/{job.id}/{path}", json=body)

    assert set(await collect_frames("job.updated")) == {"admin", "staff"}


async def test_firms_own_job_reaches_staff_only(collect_frames, factory, firm, admin):
    template = await factory.create_template(firm)
    body = {"templateId": str(template.id), "assigneeUid": admin.uid, "reviewerUid": admin.uid}

    await admin.post(
        "/jobs", json={"jobType": "other", "taxYear": 2026, "dueDate": "2027-04-15", **body}
    )

    assert set(await collect_frames("job.updated")) == {"admin", "staff"}


async def test_job_deletion_reaches_staff_and_its_client(collect_frames, admin, job):
    await admin.delete(f"/jobs/{job.id}")

    assert set(await collect_frames("job.deleted")) == {"admin", "staff", "client"}


async def test_change_to_many_jobs_is_a_few_signals(collect_frames, session_factory, firm):
    async with session_factory.begin() as session:
        job_ids = [uuid4() for _ in range(2000)]
        await publish_event(session, EventType.JOB_UPDATED, firm.id, job_ids)

    received = await collect_frames("jobs.changed")

    assert set(received) == {"admin", "staff"}
    assert len(received["staff"]) <= 14


async def test_new_client_is_a_signal_to_staff_only(collect_frames, admin):
    await collect_frames("directory.changed")

    await admin.post("/clients", json={"name": "Lakeside Bakery", "kind": "business"})

    assert set(await collect_frames("directory.changed")) == {"admin", "staff"}


async def test_renamed_client_outdates_the_jobs_of_staff(collect_frames, admin, client):
    await admin.patch(f"/clients/{client.id}", json={"name": "Lakeside Bakery"})

    assert set(await collect_frames("jobs.changed")) == {"admin", "staff"}


async def test_renamed_firm_is_a_signal_to_all_its_members(collect_frames, admin):
    await collect_frames("directory.changed")

    await admin.patch("/firm", json={"name": "Okafor Tax"})

    received = await collect_frames("directory.changed")
    assert set(received) == {"admin", "staff", "client", "other_client"}


async def test_refused_write_sends_no_directory_signal(collect_frames, admin):
    await collect_frames("directory.changed")

    await admin.patch(f"/clients/{uuid4()}", json={"name": "Lakeside Bakery"})

    assert await collect_frames("directory.changed") == {}
