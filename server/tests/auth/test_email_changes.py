import pytest

from tests.accounts import PASSWORD, generate_email, log_in
from tests.database import dump_rows
from tests.mail_sink import get_body
from tests.responses import get_error


async def request_code(actor, email, password=PASSWORD):
    return await actor.post("/auth/email-code", json={"email": email, "currentPassword": password})


async def change_email(actor, code):
    return await actor.post("/auth/change-email", json={"code": code})


@pytest.fixture
def new_email():
    return generate_email()


@pytest.fixture
async def code(employee, new_email, mailbox):
    await request_code(employee, new_email)
    return await mailbox.receive_code(new_email)


async def test_new_address_replaces_the_old_one(anonymous, employee, new_email, code):
    response = await change_email(employee, f" {code.lower()} ")

    assert response.json()["member"]["email"] == new_email
    assert (await log_in(anonymous, new_email)).status_code == 200
    assert (await log_in(anonymous, employee.member.email)).status_code == 401


@pytest.mark.usefixtures("code")
async def test_unconfirmed_address_does_not_sign_in(anonymous, new_email):
    assert (await log_in(anonymous, new_email)).status_code == 401


async def test_wrong_password_sends_no_code(employee, new_email, mailbox):
    response = await request_code(employee, new_email, "wrong password")

    assert get_error(response) == (422, "wrong_password")
    assert await mailbox.receive(new_email) == []


async def test_current_address_is_refused(employee):
    assert get_error(await request_code(employee, employee.member.email)) == (422, "same_email")


async def test_account_at_another_firm_shows_only_after_the_code(employee, other_admin, mailbox):
    email = other_admin.member.email

    assert (await request_code(employee, email)).status_code == 204

    response = await change_email(employee, await mailbox.receive_code(email))
    assert get_error(response) == (409, "email_taken")


async def test_code_works_once(employee, code):
    await change_email(employee, code)

    assert get_error(await change_email(employee, code)) == (422, "invalid_email_code")


async def test_code_expires_after_30_minutes(employee, code, clock):
    clock.advance(minutes=30)

    assert (await change_email(employee, code)).status_code == 422


async def test_code_belongs_to_one_member(owner, code):
    assert (await change_email(owner, code)).status_code == 422


async def test_code_does_not_confirm_a_later_address(employee, code):
    await request_code(employee, generate_email())

    assert (await change_email(employee, code)).status_code == 422


async def test_password_change_invalidates_the_code(employee, code):
    passwords = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    await employee.post("/auth/change-password", json=passwords)

    assert (await change_email(employee, code)).status_code == 422


async def test_change_invalidates_a_reset_code_sent_to_the_old_address(
    anonymous, employee, new_email, code, mailbox
):
    await anonymous.post("/auth/forgot-password", json={"email": employee.member.email})
    reset_code = await mailbox.receive_code(employee.member.email)

    await change_email(employee, code)

    body = {"email": new_email, "code": reset_code, "password": "a new password"}
    assert (await anonymous.post("/auth/reset-password", json=body)).status_code == 422


async def test_old_address_gets_a_notice_without_the_new_one(employee, new_email, code, mailbox):
    await change_email(employee, code)

    [notice] = await mailbox.receive(employee.member.email)
    assert "no longer signs in" in get_body(notice)
    assert new_email not in get_body(notice) + get_body(notice, "html")


async def test_code_emails_are_rate_limited(employee):
    status_codes = [(await request_code(employee, generate_email())).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


async def test_wrong_codes_are_rate_limited(employee, code):
    for _ in range(10):
        await change_email(employee, "AAAAAAAA")

    assert (await change_email(employee, code)).status_code == 429


@pytest.mark.usefixtures("owner", "code")
async def test_account_deletion_erases_the_unconfirmed_address(
    session_factory, employee, new_email
):
    await employee.post("/me/delete", json={"password": PASSWORD})

    assert [row for row in await dump_rows(session_factory) if new_email in row] == []
