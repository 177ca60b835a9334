import pytest

from tests.accounts import PASSWORD, enable_two_step, generate_email, log_in
from tests.responses import get_error

NEW_PASSWORD = "a new password "


async def change_password(actor, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await actor.post("/auth/change-password", json=body)


async def request_reset(anonymous, email):
    return await anonymous.post("/auth/forgot-password", json={"email": email})


async def reset_password(anonymous, actor, code):
    body = {"email": actor.member.email, "code": code, "password": NEW_PASSWORD}
    return await anonymous.post("/auth/reset-password", json=body)


@pytest.fixture
async def code(anonymous, employee, mailbox):
    await request_reset(anonymous, employee.member.email)
    return await mailbox.receive_code(employee.member.email)


async def test_change_replaces_the_password(anonymous, employee):
    await change_password(employee)
    assert (await log_in(anonymous, employee.member.email)).status_code == 401
    assert (await log_in(anonymous, employee.member.email, NEW_PASSWORD)).status_code == 200


async def test_change_revokes_the_other_sessions(factory, employee):
    other_device = await factory.sign_in(employee.member)
    await change_password(employee)
    assert (await employee.get("/me")).status_code == 200
    assert (await other_device.get("/me")).status_code == 401


async def test_wrong_current_password_is_a_field_error(employee):
    response = await change_password(employee, "wrong password")
    assert get_error(response) == (422, "wrong_password")
    assert response.json()["fieldErrors"][0]["field"] == "currentPassword"


async def test_password_checks_are_rate_limited(employee):
    for _ in range(10):
        await employee.post("/me/delete", json={"password": "wrong password"})
    assert (await change_password(employee)).status_code == 429


async def test_change_invalidates_a_reset_code(anonymous, employee, code):
    await change_password(employee)
    assert (await reset_password(anonymous, employee, code)).status_code == 422


async def test_reset_replaces_the_password(anonymous, employee, code):
    await reset_password(anonymous, employee, f" {code.lower()} ")
    assert (await log_in(anonymous, employee.member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_every_session(anonymous, employee, code):
    await reset_password(anonymous, employee, code)
    assert (await employee.get("/me")).status_code == 401


async def test_reset_code_works_once(anonymous, employee, code):
    await reset_password(anonymous, employee, code)
    assert get_error(await reset_password(anonymous, employee, code)) == (422, "invalid_reset_code")


async def test_reset_code_expires_after_30_minutes(anonymous, employee, code, clock):
    clock.advance(minutes=30)
    assert (await reset_password(anonymous, employee, code)).status_code == 422


async def test_reset_code_belongs_to_one_member(anonymous, owner, code):
    assert (await reset_password(anonymous, owner, code)).status_code == 422


async def test_new_reset_code_replaces_the_earlier_one(anonymous, employee, code):
    await request_reset(anonymous, employee.member.email)
    assert (await reset_password(anonymous, employee, code)).status_code == 422


async def test_reset_attempts_are_rate_limited(anonymous, employee, code):
    for _ in range(10):
        await reset_password(anonymous, employee, "AAAAAAAA")
    assert (await reset_password(anonymous, employee, code)).status_code == 429


async def test_reset_lifts_a_login_limit(anonymous, employee, code):
    for _ in range(10):
        await log_in(anonymous, employee.member.email, "wrong")
    await reset_password(anonymous, employee, code)
    assert (await log_in(anonymous, employee.member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_does_not_bypass_two_step(anonymous, employee, code, clock):
    await enable_two_step(employee, clock)
    await reset_password(anonymous, employee, code)
    response = await log_in(anonymous, employee.member.email, NEW_PASSWORD)
    assert get_error(response) == (401, "two_step_code_required")


async def test_known_and_unknown_addresses_get_the_same_responses(anonymous, employee):
    for email in (employee.member.email, generate_email()):
        status_codes = [(await request_reset(anonymous, email)).status_code for _ in range(6)]
        assert status_codes == [204] * 5 + [429]


async def test_disabled_member_gets_no_reset_email(anonymous, owner, employee, mailbox):
    await owner.patch(f"/members/{employee.uid}", json={"active": False})
    await request_reset(anonymous, employee.member.email)
    assert await mailbox.receive(employee.member.email) == []
