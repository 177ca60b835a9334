import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import text, update
from websockets import InvalidStatus

from tests.thread_helpers import post_message
from tickbook.auth.models import AuthSession
from tickbook.events.listener import APPLICATION_NAME
from tickbook.events.publisher import EventType, publish_event
from tickbook.events.router import MAX_FRAME_SIZE
from tickbook.members.models import Member


async def list_bodies(actor, thread_id):
    page = (await actor.get(f"/threads/{thread_id}/messages")).json()
    return [message["body"] for message in page["items"]]


async def test_handshake_with_an_invalid_token_is_401(open_socket):
    with pytest.raises(InvalidStatus) as error:
        await open_socket(SimpleNamespace(token="invalid"))

    assert error.value.response.status_code == 401


async def test_handshake_of_a_disabled_member_is_401(open_socket, factory, firm):
    with pytest.raises(InvalidStatus) as error:
        await open_socket(await factory.create_actor(firm, active=False))

    assert error.value.response.status_code == 401


async def test_ping_is_answered(open_socket, admin):
    socket = await open_socket(admin)

    await socket.send_frame("ping")

    assert await socket.receive_frame() == {"type": "pong", "data": {}}


async def test_resend_is_acknowledged_again_and_stored_once(open_socket, admin, client_thread_id):
    message_id = str(uuid4())

    for _ in range(2):
        socket = await open_socket(admin)
        await socket.send_message(client_thread_id, "Hello", message_id)
        assert (await socket.receive_data("message.ack"))["id"] == message_id
        assert await list_bodies(admin, client_thread_id) == ["Hello"]


async def test_messages_are_stored_in_the_order_sent(open_socket, admin, client_thread_id):
    socket = await open_socket(admin)

    for body in "123":
        await socket.send_message(client_thread_id, body)

    assert [(await socket.receive_data("message.new"))["body"] for _ in range(3)] == ["1", "2", "3"]


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ("", "string_too_short"),
        ("x" * 4001, "string_too_long"),
        ("SSN 000000042", "full_tax_id"),
        ("a\0b", "control_character"),
    ],
    ids=["empty", "long", "tax_id", "nul"],
)
async def test_refused_message_gets_an_error(open_socket, admin, client_thread_id, body, code):
    socket = await open_socket(admin)

    message_id = await socket.send_message(client_thread_id, body)

    error = await socket.receive_data("message.error")
    assert (error["id"], error["code"]) == (message_id, code)
    assert "000000042" not in error["message"]


async def test_client_cannot_send_to_an_internal_thread(open_socket, portal_user, job_thread_id):
    socket = await open_socket(portal_user)

    await socket.send_message(job_thread_id)

    assert (await socket.receive_data("message.error"))["code"] == "not_found"


async def test_outsider_cannot_send_to_a_client_thread(
    open_socket, admin, other_portal_user, other_admin, client_thread_id
):
    for outsider in (other_portal_user, other_admin):
        socket = await open_socket(outsider)

        await socket.send_message(client_thread_id)

        assert (await socket.receive_data("message.error"))["code"] == "not_found"
    assert await list_bodies(admin, client_thread_id) == []


async def test_id_of_a_hidden_message_is_refused_and_not_acknowledged(
    open_socket, admin, portal_user, client_thread_id, job_thread_id
):
    hidden_message = await post_message(admin, job_thread_id)
    socket = await open_socket(portal_user)

    await socket.send_message(client_thread_id, message_id=hidden_message["id"])

    assert (await socket.receive_frame())["data"]["code"] == "duplicate_id"


@pytest.mark.parametrize("frame", ["{", "[]", '{"type": "other"}', b"\xff"])
async def test_malformed_frame_leaves_the_socket_open(open_socket, admin, frame):
    socket = await open_socket(admin)

    await socket.websocket.send(frame)
    await socket.send_frame("ping")

    assert (await socket.receive_frame())["data"]["code"] == "invalid_frame"
    assert (await socket.receive_frame())["type"] == "pong"


async def test_oversized_frame_closes_the_socket(open_socket, admin):
    socket = await open_socket(admin)

    await socket.websocket.send("x" * (MAX_FRAME_SIZE + 1))

    assert await socket.receive_until_closed() == ([], 1009)


async def test_idle_sockets_hold_no_pooled_connection(open_socket, admin, client_thread_id):
    sockets = [await open_socket(admin) for _ in range(10)]

    await sockets[0].send_message(client_thread_id)

    assert (await sockets[-1].receive_data("message.new"))["body"] == "Hello"


async def test_sign_out_closes_only_that_sessions_socket(open_socket, factory, admin):
    signed_out = await open_socket(admin)
    other_device = await open_socket(await factory.sign_in(admin.member))

    await admin.post("/auth/logout")

    assert await signed_out.receive_until_closed() == ([], 4401)
    await other_device.send_frame("ping")
    assert (await other_device.receive_frame())["type"] == "pong"


async def test_disabled_member_is_disconnected_and_receives_nothing(
    open_socket, admin, preparer, job_thread_id
):
    socket = await open_socket(preparer)

    await admin.patch(f"/members/{preparer.uid}", json={"active": False})
    await post_message(admin, job_thread_id)

    assert await socket.receive_until_closed() == ([], 4401)
    assert (await preparer.get("/threads")).status_code == 401


async def test_client_deletion_closes_its_portal_members_socket(
    open_socket, admin, client, portal_user
):
    socket = await open_socket(portal_user)

    await admin.delete(f"/clients/{client.id}")

    # The timeout is shorter than the interval of the periodic session check, which also closes it.
    async with asyncio.timeout(10):
        assert await socket.receive_until_closed() == ([], 4401)


@pytest.mark.parametrize("change", ["disabled", "expired"])
async def test_session_that_ended_without_an_event_receives_nothing(
    open_socket, session_factory, clock, admin, preparer, job_thread_id, change
):
    socket = await open_socket(preparer)
    uid = preparer.member.uid
    statements = {
        "disabled": update(Member).where(Member.uid == uid).values(active=False),
        "expired": update(AuthSession).filter_by(member_uid=uid).values(expires_at=clock.now),
    }
    async with session_factory.begin() as session:
        await session.execute(statements[change])

    await post_message(admin, job_thread_id)

    assert await socket.receive_until_closed() == ([], 4401)


async def test_lost_listener_reconnects_and_requests_a_sync(
    open_socket, session_factory, admin, client_thread_id
):
    socket = await open_socket(admin)

    async with session_factory() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )

    assert (await socket.receive_frame())["type"] == "sync"
    await post_message(admin, client_thread_id)
    assert (await socket.receive_frame())["type"] == "message.new"


async def test_socket_that_stops_reading_is_closed_and_delays_no_other(
    open_socket, session_factory, firm, admin, preparer, client_thread_id
):
    messages = [await post_message(admin, client_thread_id, "😀" * 4000) for _ in range(50)]
    message_ids = [message["id"] for message in messages]
    stalled, reading = await open_socket(preparer), await open_socket(admin)
    stalled.websocket.transport.pause_reading()

    # 2,000 frames of 16 KB fill the TCP buffers and then the outbound queue.
    for _ in range(40):
        async with session_factory.begin() as session:
            await publish_event(session, EventType.MESSAGE_NEW, firm.id, message_ids)
        assert [(await reading.receive_data("message.new"))["id"] for _ in messages] == message_ids

    stalled.websocket.transport.resume_reading()
    frames, _ = await stalled.receive_until_closed()
    assert len(frames) < 2000
