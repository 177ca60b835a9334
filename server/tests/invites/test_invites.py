import asyncio
import re

import pytest

from tests.accounts import PASSWORD, generate_email, log_in
from tests.mail_sink import get_body
from tests.responses import get_error
from tickbook.auth.codes import generate_code
from tickbook.invites.models import Invite


async def send_invite(actor, email=None, role="staff", **fields):
    body = {"email": email or generate_email(), "role": role, **fields}
    return await actor.post("/invites", json=body)


async def accept_invite(anonymous, code):
    return await anonymous.post("/invites/accept", json={"code": code, "password": PASSWORD})


@pytest.fixture
async def invite(admin, mailbox):
    return (await send_invite(admin)).json()


@pytest.fixture
async def code(invite, mailbox):
    return await mailbox.receive_code(invite["email"])


async def test_invitee_joins_with_the_invited_role(anonymous, invite, code):
    await accept_invite(anonymous, code)
    member = (await log_in(anonymous, invite["email"])).json()["member"]
    assert (member["role"], member["firmId"]) == ("staff", invite["firmId"])


async def test_email_links_to_the_code(invite, code, mailbox):
    [message] = await mailbox.receive(invite["email"])
    assert f"tickbook://invite/{code}" in get_body(message)
    assert f'href="tickbook://invite/{code}"' in get_body(message, "html")


async def test_code_is_neither_returned_nor_stored(invite, code, session_factory):
    async with session_factory() as session:
        row = await session.get_one(Invite, invite["id"])
    assert code not in f"{invite} {vars(row)}"


def test_codes_have_8_characters_and_no_look_alikes():
    codes = [generate_code() for _ in range(200)]

    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{8}", code) for code in codes)


async def test_code_is_accepted_in_lowercase_with_spaces(anonymous, code):
    response = await accept_invite(anonymous, f" {code[:4]} {code[4:]}\n".lower())
    assert response.status_code == 200


async def test_preview_names_the_firm_and_address(anonymous, firm, invite, code):
    response = await anonymous.post("/invites/preview", json={"code": code})
    assert response.json() == {"firmName": firm.name, "email": invite["email"], "role": "staff"}


async def test_code_is_used_once_under_concurrency(anonymous, code):
    responses = await asyncio.gather(*(accept_invite(anonymous, code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 410, 410]


async def test_code_expires_after_14_days(anonymous, code, clock):
    clock.advance(days=14)
    assert get_error(await accept_invite(anonymous, code)) == (410, "invalid_invite")


async def test_revoked_code_is_gone(anonymous, admin, invite, code):
    await admin.delete(f"/invites/{invite['id']}")
    assert (await accept_invite(anonymous, code)).status_code == 410


async def test_unknown_codes_are_rate_limited(anonymous):
    status_codes = [(await accept_invite(anonymous, "AAAAAAAA")).status_code for _ in range(31)]
    assert status_codes == [410] * 30 + [429]


async def test_resend_renews_the_invite_with_a_new_code(
    anonymous, admin, invite, code, mailbox, clock
):
    clock.advance(days=15)
    await admin.post(f"/invites/{invite['id']}/resend")
    new_code = await mailbox.receive_code(invite["email"])
    assert (await accept_invite(anonymous, code)).status_code == 410
    assert (await accept_invite(anonymous, new_code)).status_code == 200


async def test_second_invite_replaces_the_first(admin, invite):
    second_invite = (await send_invite(admin, invite["email"], "admin")).json()
    assert (await admin.get("/invites")).json()["items"] == [second_invite]


async def test_list_marks_an_expired_invite(admin, invite, clock):
    clock.advance(days=14)
    assert (await admin.get("/invites")).json()["items"] == [invite | {"expired": True}]


async def test_list_omits_a_used_invite(anonymous, admin, code):
    await accept_invite(anonymous, code)
    assert (await admin.get("/invites")).json()["items"] == []


async def test_staff_invite_a_client(anonymous, preparer, client, mailbox):
    email = generate_email()
    await send_invite(preparer, email, "client", clientId=str(client.id))
    response = await accept_invite(anonymous, await mailbox.receive_code(email))
    assert response.json()["member"]["clientId"] == str(client.id)


async def test_second_member_joins_the_same_client(anonymous, admin, client, portal_user, mailbox):
    email = generate_email()
    await send_invite(admin, email, "client", clientId=str(client.id))

    await accept_invite(anonymous, await mailbox.receive_code(email))

    members = (await admin.get("/members", params={"clientId": str(client.id)})).json()["items"]
    assert {member["email"] for member in members} == {portal_user.member.email, email}


@pytest.mark.parametrize("role", ["staff", "admin"])
async def test_staff_cannot_invite_colleagues(preparer, role):
    assert (await send_invite(preparer, role=role)).status_code == 403


async def test_staff_cannot_see_or_revoke_a_staff_invite(preparer, invite):
    assert (await preparer.get("/invites")).json()["items"] == []
    assert (await preparer.delete(f"/invites/{invite['id']}")).status_code == 404


async def test_client_invite_needs_a_client(admin):
    assert get_error(await send_invite(admin, role="client")) == (422, "client_id_mismatch")


async def test_another_firms_client_cannot_be_invited(other_admin, client):
    response = await send_invite(other_admin, role="client", clientId=str(client.id))
    assert response.status_code == 404


async def test_archived_client_cannot_be_invited(factory, firm, admin):
    client = await factory.create_client(firm, archived=True)
    response = await send_invite(admin, role="client", clientId=str(client.id))
    assert get_error(response) == (409, "client_archived")


async def test_member_of_the_firm_cannot_be_invited(admin, preparer):
    assert get_error(await send_invite(admin, preparer.member.email)) == (409, "already_member")


async def test_account_at_another_firm_shows_only_on_acceptance(
    anonymous, admin, other_admin, mailbox
):
    email = other_admin.member.email
    invite = (await send_invite(admin, email)).json()
    response = await accept_invite(anonymous, await mailbox.receive_code(email))
    assert get_error(response) == (409, "email_taken")
    assert (await admin.get("/invites")).json()["items"] == [invite]
