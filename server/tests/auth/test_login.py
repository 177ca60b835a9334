from unittest.mock import Mock

import pytest
from sqlalchemy import update

from tests.accounts import PASSWORD, create_firm, generate_email, get_password_hash, log_in
from tickbook.auth import passwords, service
from tickbook.members.models import Member


async def test_login_returns_a_working_token(anonymous, employee):
    token = (await log_in(anonymous, employee.member.email)).json()["token"]
    response = await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["member"]["uid"] == employee.uid


@pytest.mark.parametrize("password", [PASSWORD, "a+b=c%20d&e", "secret12 ", "🔑" * 128])
async def test_password_signs_in_unchanged(anonymous, password):
    email = generate_email()
    await create_firm(anonymous, email, password)
    assert (await log_in(anonymous, email, password)).status_code == 200


async def test_password_is_not_trimmed(anonymous):
    email = generate_email()
    await create_firm(anonymous, email, "secret12 ")
    assert (await log_in(anonymous, email, "secret12")).status_code == 401


async def test_password_matches_in_decomposed_form(anonymous):
    email = generate_email()
    await create_firm(anonymous, email, "caf\u00e9 au lait")
    assert (await log_in(anonymous, email, "cafe\u0301 au lait")).status_code == 200


@pytest.mark.parametrize(
    "password", ["🔑🔑🔑🔑", "1234567", "x" * 129, "tab\tinside", "nul\0inside"]
)
async def test_invalid_password_is_refused_and_not_repeated(anonymous, password):
    response = await create_firm(anonymous, generate_email(), password)
    assert response.json()["fieldErrors"][0]["field"] == "owner.password"
    assert password not in response.text


@pytest.mark.parametrize("password", [r"\u0000", r"\ud800", ""])
async def test_unusual_login_password_is_a_client_error(anonymous, employee, password):
    response = await anonymous.post(
        "/auth/login",
        content=f'{{"email": "{employee.member.email}", "password": "{password}"}}',
        headers={"Content-Type": "application/json"},
    )
    assert response.is_client_error


async def test_email_is_trimmed_and_compared_without_case(anonymous):
    await create_firm(anonymous, "owner@firm.example", PASSWORD)
    assert (await log_in(anonymous, "Owner@Firm.example ")).status_code == 200


async def test_unknown_wrong_and_disabled_get_the_same_response(anonymous, owner, employee):
    await owner.patch(f"/members/{employee.uid}", json={"active": False})
    responses = [
        await log_in(anonymous, generate_email()),
        await log_in(anonymous, owner.member.email, "wrong password"),
        await log_in(anonymous, employee.member.email),
    ]
    assert {(response.status_code, response.text) for response in responses} == {
        (401, responses[0].text)
    }


@pytest.mark.parametrize("email_kind", ["unknown", "disabled", "active"])
async def test_failed_login_costs_one_hash(anonymous, factory, firm, monkeypatch, email_kind):
    actor = await factory.create_actor(
        firm, password_hash=get_password_hash(), active=email_kind == "active"
    )
    email = generate_email() if email_kind == "unknown" else actor.member.email
    submit = Mock(wraps=passwords._HASH_EXECUTOR.submit)
    monkeypatch.setattr(passwords._HASH_EXECUTOR, "submit", submit)

    await log_in(anonymous, email, "wrong password")

    assert submit.call_count == 1


async def test_logout_revokes_only_that_session(factory, employee):
    other_device = await factory.sign_in(employee.member)
    await employee.post("/auth/logout")
    assert (await employee.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200


async def test_session_expires_after_90_days(employee, clock):
    clock.advance(days=90)
    assert (await employee.get("/me")).status_code == 401


async def test_no_connection_is_held_during_verification(app, anonymous, employee, monkeypatch):
    connection_counts = []

    async def count_connections(password, password_hash):
        connection_counts.append(app.state.engine.pool.checkedout())
        return True

    monkeypatch.setattr(service, "verify_password", count_connections)
    await log_in(anonymous, employee.member.email)
    assert connection_counts == [0]


async def test_password_replaced_during_verification_is_refused(
    anonymous, employee, session_factory, monkeypatch
):
    async def replace_password(password, password_hash):
        async with session_factory.begin() as session:
            await session.execute(
                update(Member).where(Member.uid == employee.member.uid).values(password_hash="new")
            )
        return True

    monkeypatch.setattr(service, "verify_password", replace_password)
    assert (await log_in(anonymous, employee.member.email)).status_code == 401
