import asyncio

import pytest
from sqlalchemy import update

from tests.accounts import PASSWORD, create_visitor, generate_email, get_error, log_in
from tickbook.auth import service
from tickbook.members.models import Member


async def create_firm(visitor, email, password):
    owner = {"displayName": "Dan Okafor", "email": email, "password": password}
    return await visitor.post("/firms", json={"name": "Firm", "timeZone": "UTC", "owner": owner})


async def test_login_returns_a_working_token(visitor, employee):
    token = (await log_in(visitor, employee.member.email)).json()["token"]
    response = await visitor.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["member"]["uid"] == employee.uid


@pytest.mark.parametrize("password", [PASSWORD, "a+b=c%20d&e", "secret12 ", "🔑" * 128])
async def test_password_signs_in_unchanged(visitor, password):
    email = generate_email()
    await create_firm(visitor, email, password)
    assert (await log_in(visitor, email, password)).status_code == 200


async def test_password_is_not_trimmed(visitor):
    email = generate_email()
    await create_firm(visitor, email, "secret12 ")
    assert (await log_in(visitor, email, "secret12")).status_code == 401


async def test_password_matches_in_decomposed_form(visitor):
    email = generate_email()
    await create_firm(visitor, email, "caf\u00e9 au lait")
    assert (await log_in(visitor, email, "cafe\u0301 au lait")).status_code == 200


@pytest.mark.parametrize(
    "password", ["🔑🔑🔑🔑", "1234567", "x" * 129, "tab\tinside", "nul\0inside"]
)
async def test_invalid_password_is_refused_and_not_repeated(visitor, password):
    response = await create_firm(visitor, generate_email(), password)
    assert response.json()["fieldErrors"][0]["field"] == "owner.password"
    assert password not in response.text


@pytest.mark.parametrize("password", [r"\u0000", r"\ud800", ""])
async def test_unusual_login_password_is_a_client_error(visitor, employee, password):
    response = await visitor.post(
        "/auth/login",
        content=f'{{"email": "{employee.member.email}", "password": "{password}"}}',
        headers={"Content-Type": "application/json"},
    )
    assert response.is_client_error


async def test_email_is_trimmed_and_compared_without_case(visitor):
    await create_firm(visitor, "owner@firm.example", PASSWORD)
    assert (await log_in(visitor, "Owner@Firm.example ")).status_code == 200


async def test_unknown_wrong_and_disabled_get_the_same_response(visitor, owner, employee):
    await owner.patch(f"/members/{employee.uid}", json={"active": False})
    responses = [
        await log_in(visitor, generate_email()),
        await log_in(visitor, owner.member.email, "wrong password"),
        await log_in(visitor, employee.member.email),
    ]
    assert {(response.status_code, response.text) for response in responses} == {
        (401, responses[0].text)
    }


async def test_logout_revokes_only_that_session(factory, employee):
    other_device = await factory.sign_in(employee.member)
    await employee.post("/auth/logout")
    assert (await employee.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200


async def test_session_expires_after_90_days(employee, clock):
    clock.advance(days=90)
    assert (await employee.get("/me")).status_code == 401


async def test_no_connection_is_held_during_verification(app, visitor, employee, monkeypatch):
    connection_counts = []

    async def count_connections(password, password_hash):
        connection_counts.append(app.state.engine.pool.checkedout())
        return True

    monkeypatch.setattr(service, "verify_password", count_connections)
    await log_in(visitor, employee.member.email)
    assert connection_counts == [0]


async def test_password_replaced_during_verification_is_refused(
    visitor, employee, session_factory, monkeypatch
):
    async def replace_password(password, password_hash):
        async with session_factory.begin() as session:
            await session.execute(
                update(Member).where(Member.uid == employee.member.uid).values(password_hash="new")
            )
        return True

    monkeypatch.setattr(service, "verify_password", replace_password)
    assert (await log_in(visitor, employee.member.email)).status_code == 401


async def fail_logins(visitor, email, attempt_count):
    return await asyncio.gather(*(log_in(visitor, email, "wrong") for _ in range(attempt_count)))


async def test_concurrent_failures_stop_at_the_limit(visitor, employee):
    responses = await fail_logins(visitor, employee.member.email, 40)
    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 30


async def test_limit_lifts_after_retry_after(visitor, employee, clock):
    await fail_logins(visitor, employee.member.email, 10)
    response = await log_in(visitor, employee.member.email)
    assert get_error(response) == (429, "rate_limited")
    clock.advance(seconds=int(response.headers["Retry-After"]))
    assert (await log_in(visitor, employee.member.email)).status_code == 200


async def test_one_members_failures_do_not_lock_out_the_office(visitor, owner, employee):
    await fail_logins(visitor, employee.member.email, 310)
    assert (await log_in(visitor, owner.member.email)).status_code == 200


async def test_failures_at_one_address_do_not_lock_out_another(app, visitor, employee):
    await fail_logins(visitor, employee.member.email, 60)
    assert (await log_in(create_visitor(app), employee.member.email)).status_code == 200


async def test_failures_from_many_addresses_are_limited(app, visitor, employee):
    for _ in range(5):
        await fail_logins(create_visitor(app), employee.member.email, 10)
    assert (await log_in(visitor, employee.member.email)).status_code == 429


async def test_successful_logins_are_not_limited(visitor, employee):
    responses = [await log_in(visitor, employee.member.email) for _ in range(12)]
    assert {response.status_code for response in responses} == {200}
