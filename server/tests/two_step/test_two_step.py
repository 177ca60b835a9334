import asyncio
from base64 import b32decode

import pytest
from pyotp import parse_uri

from tests.accounts import PASSWORD, enable_two_step, log_in
from tests.responses import get_error
from tickbook.two_step.models import TwoStepCredential

CONFIRMATION = {"password": PASSWORD}


async def log_in_with_code(anonymous, actor, code):
    return await log_in(anonymous, actor.member.email, twoStepCode=code)


@pytest.fixture
async def required_by_firm(owner, clock):
    await enable_two_step(owner, clock)
    await owner.patch("/firm", json={"requireTwoStep": True})


async def test_setup_needs_the_password(employee):
    response = await employee.post("/two-step/setup", json={"password": "wrong password"})
    assert get_error(response) == (422, "wrong_password")


async def test_otpauth_url_carries_the_secret(employee):
    setup = (await employee.post("/two-step/setup", json=CONFIRMATION)).json()
    totp = parse_uri(setup["otpauthUrl"])
    assert (totp.secret, totp.issuer) == (setup["secret"], "Tickbook")


async def test_wrong_setup_code_leaves_two_step_off(anonymous, employee):
    await employee.post("/two-step/setup", json=CONFIRMATION)
    response = await employee.post("/two-step/enable", json={"code": "12345"})
    assert get_error(response) == (422, "invalid_two_step_code")
    assert (await log_in(anonymous, employee.member.email)).status_code == 200


async def test_enabling_revokes_the_other_sessions(factory, employee, clock):
    other_device = await factory.sign_in(employee.member)
    await enable_two_step(employee, clock)
    assert (await other_device.get("/me")).status_code == 401


async def test_secret_and_recovery_codes_are_not_stored(employee, clock, session_factory):
    totp, recovery_codes = await enable_two_step(employee, clock)
    async with session_factory() as session:
        credential = await session.get_one(TwoStepCredential, employee.member.uid)
    assert b32decode(totp.secret) not in credential.seed
    assert recovery_codes[0].replace("-", "") not in str(credential.recovery_code_hashes)


async def test_password_alone_asks_for_a_code(anonymous, employee, clock):
    await enable_two_step(employee, clock)
    response = await log_in(anonymous, employee.member.email)
    assert get_error(response) == (401, "two_step_code_required")


async def test_wrong_password_does_not_reveal_two_step(anonymous, employee, clock):
    await enable_two_step(employee, clock)
    response = await log_in(anonymous, employee.member.email, "wrong password")
    assert get_error(response) == (401, "invalid_credentials")


async def test_code_signs_in_once_under_concurrency(anonymous, employee, clock):
    totp, _ = await enable_two_step(employee, clock)
    responses = await asyncio.gather(
        *(log_in_with_code(anonymous, employee, totp.at(clock())) for _ in range(3))
    )
    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_setup_code_cannot_sign_in(anonymous, employee, clock):
    totp, _ = await enable_two_step(employee, clock)
    response = await log_in_with_code(anonymous, employee, totp.at(clock(), counter_offset=-1))
    assert get_error(response) == (401, "invalid_two_step_code")


async def test_recovery_code_signs_in_once(anonymous, employee, clock):
    _, [code, *_] = await enable_two_step(employee, clock)
    assert (await log_in_with_code(anonymous, employee, code.lower())).status_code == 200
    assert (await log_in_with_code(anonymous, employee, code)).status_code == 401
    assert (await employee.get("/two-step")).json() == {"recoveryCodeCount": 9}


async def test_new_recovery_codes_replace_the_earlier_ones(anonymous, employee, clock):
    _, [earlier_code, *_] = await enable_two_step(employee, clock)
    response = await employee.post("/two-step/recovery-codes", json=CONFIRMATION)
    new_code = response.json()["recoveryCodes"][0]
    assert (await log_in_with_code(anonymous, employee, earlier_code)).status_code == 401
    assert (await log_in_with_code(anonymous, employee, new_code)).status_code == 200


async def test_wrong_codes_are_rate_limited(anonymous, employee, clock):
    totp, _ = await enable_two_step(employee, clock)
    for _ in range(5):
        await log_in_with_code(anonymous, employee, "12345é")
    assert (await log_in_with_code(anonymous, employee, totp.at(clock()))).status_code == 429


async def test_unfinished_replacement_keeps_the_authenticator(anonymous, employee, clock):
    totp, _ = await enable_two_step(employee, clock)
    await employee.post("/two-step/setup", json=CONFIRMATION)
    await employee.post("/two-step/enable", json={"code": "12345"})
    assert (await log_in_with_code(anonymous, employee, totp.at(clock()))).status_code == 200


async def test_disabling_restores_password_sign_in(anonymous, employee, clock):
    await enable_two_step(employee, clock)
    await employee.post("/two-step/disable", json=CONFIRMATION)
    assert (await log_in(anonymous, employee.member.email)).status_code == 200


async def test_admin_needs_two_step_before_requiring_it(owner):
    response = await owner.patch("/firm", json={"requireTwoStep": True})
    assert get_error(response) == (409, "own_two_step_required")


@pytest.mark.usefixtures("required_by_firm")
async def test_requirement_blocks_staff_until_setup(employee, clock):
    assert get_error(await employee.get("/members")) == (403, "two_step_setup_required")
    assert (await employee.get("/me")).status_code == 200
    await enable_two_step(employee, clock)
    assert (await employee.get("/members")).status_code == 200


@pytest.mark.usefixtures("required_by_firm")
async def test_requirement_does_not_apply_to_clients(portal_user):
    assert (await portal_user.patch("/me", json={"displayName": "Jo"})).status_code == 200


@pytest.mark.usefixtures("required_by_firm")
async def test_required_two_step_cannot_be_disabled(owner):
    response = await owner.post("/two-step/disable", json=CONFIRMATION)
    assert get_error(response) == (409, "two_step_required_by_firm")


async def test_admin_resets_a_colleague(anonymous, owner, employee, clock):
    await enable_two_step(employee, clock)
    await owner.post(f"/members/{employee.uid}/reset-two-step")
    assert (await employee.get("/me")).status_code == 401
    assert (await log_in(anonymous, employee.member.email)).status_code == 200


async def test_admin_cannot_reset_their_own(owner):
    response = await owner.post(f"/members/{owner.uid}/reset-two-step")
    assert get_error(response) == (409, "own_two_step_reset")


async def test_admin_cannot_reset_another_firms_member(other_admin, employee):
    assert (await other_admin.post(f"/members/{employee.uid}/reset-two-step")).status_code == 404
