"""The logs of uvicorn and of the mail task, at their default settings, hold no secret."""

import re
from contextlib import asynccontextmanager

from pyotp import TOTP
from sqlalchemy import text

from tests.accounts import PASSWORD, generate_email
from tests.mail_sink import get_body
from tests.processes import run_api_process, start_mail_task
from tests.responses import get_error
from tests.sockets import connect_socket

NEW_PASSWORD = "new-secret-password"
PRIVATE_TEXT = "confidential"
TAX_ID = "123-45-6789"


@asynccontextmanager
async def fail_writes(session_factory, table_name, condition="false"):
    """Add a check constraint. PostgreSQL quotes a row that violates it in the error's DETAIL."""

    async def alter_table(action):
        async with session_factory.begin() as session:
            await session.execute(text(f"ALTER TABLE {table_name} {action}"))

    await alter_table(f"ADD CONSTRAINT forced_error CHECK ({condition}) NOT VALID")
    try:
        yield
    finally:
        await alter_table("DROP CONSTRAINT forced_error")


async def use_credentials(api, owner, receive_code):
    """Invite, reset and sign in with two steps. Return the secrets that were exchanged."""
    email = generate_email()

    async def post(path, expected_status, token=None, **body):
        response = await api.request("POST", path, token, json=body)
        assert response.status_code == expected_status, response.text
        return response.json() if response.content else None

    await post("/invites", 201, owner.token, email=email, role="staff")
    invite_code = await receive_code()
    await post("/invites/accept", 422, code=invite_code, password=f"{PASSWORD}\0")
    first_session = await post("/invites/accept", 200, code=invite_code, password=PASSWORD)
    await post("/auth/forgot-password", 204, email=email)
    reset_code = await receive_code()
    await post("/auth/reset-password", 204, email=email, code=reset_code, password=NEW_PASSWORD)
    await post("/auth/login", 401, email=email, password=PASSWORD)
    token = (await post("/auth/login", 200, email=email, password=NEW_PASSWORD))["token"]
    setup = await post("/two-step/setup", 200, token, password=NEW_PASSWORD)
    totp_code, recovery_code = TOTP(setup["secret"]).now(), setup["recoveryCodes"][0]
    await post("/two-step/enable", 200, token, code=totp_code)
    await post("/auth/login", 200, email=email, password=NEW_PASSWORD, twoStepCode=recovery_code)
    codes = [invite_code, reset_code, totp_code, recovery_code, setup["secret"]]
    return [*codes, first_session["token"], token, PASSWORD, NEW_PASSWORD]


async def send_private_texts(api, actor, thread_id, session_factory):
    path = f"/threads/{thread_id}/messages"
    await api.request("GET", "/clients", actor.token, params={"search": TAX_ID})
    await api.request("GET", "/threads", actor.token, params={"search": PRIVATE_TEXT})
    async with connect_socket(api, actor.token) as socket:

        async def send_message(body, reply_type):
            await socket.send_message(thread_id, body)
            await socket.receive_data(reply_type)
            return await api.request("POST", path, actor.token, json={"body": body})

        await send_message(PRIVATE_TEXT, "message.ack")
        await send_message(TAX_ID, "message.error")
        async with fail_writes(session_factory, "messages"):
            await send_message(PRIVATE_TEXT, "message.error")
        # A failed cast quotes its input in the primary message.
        async with fail_writes(session_factory, "messages", "body::int > 0"):
            response = await send_message(PRIVATE_TEXT, "message.error")
    assert get_error(response) == (500, "internal_error")


async def test_api_and_mail_logs_hold_no_secret(
    settings, session_factory, mailbox, owner, client_thread_id, tmp_path
):
    log_path = tmp_path / "log"
    with log_path.open("ab") as log_file, run_api_process(settings, log_file) as api:

        async def run_mail_task():
            await (await start_mail_task(settings, mailbox.sink.port, log_file)).wait()

        async def receive_code():
            await run_mail_task()
            return re.search(r"Code: (\w{8})", get_body(mailbox.sink.messages[-1]))[1]

        secrets = await use_credentials(api, owner, receive_code)
        await send_private_texts(api, owner, client_thread_id, session_factory)
        # A refused recipient makes the task update the row, which then violates the constraint.
        refused_email = generate_email()
        mailbox.sink.refused_addresses.add(refused_email)
        await owner.post("/invites", json={"email": refused_email, "role": "staff"})
        async with fail_writes(session_factory, "outbox_emails"):
            await run_mail_task()

    log = log_path.read_text()
    for expected_text in ["GET /clients", 'relation "messages"', 'relation "outbox_emails"']:
        assert expected_text in log
    secrets += [owner.token, PRIVATE_TEXT, TAX_ID, refused_email]
    assert [secret for secret in secrets if re.search(rf"\b{re.escape(secret)}", log)] == []
