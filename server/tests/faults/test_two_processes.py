"""What one API process decides holds on another."""

import asyncio
from collections import Counter

import pytest

from tests.accounts import PASSWORD, enable_two_step
from tests.processes import run_api_process


@pytest.fixture(scope="module")
def other_api(settings):
    with run_api_process(settings) as api:
        yield api


async def log_in(api, address, email, password=PASSWORD, **fields):
    body = {"email": email, "password": password, **fields}
    return await api.request("POST", "/auth/login", headers={"X-Forwarded-For": address}, json=body)


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_message_reaches_a_socket_on_another_process(
    other_api, open_socket, admin, portal_user, client_thread_id
):
    socket = await open_socket(portal_user)

    path = f"/threads/{client_thread_id}/messages"
    response = await other_api.request("POST", path, admin.token, json={"body": "Hello"})

    assert await socket.receive_data("message.new") == response.json()


@pytest.mark.parametrize("cause", ["sign_out", "password_change", "disabling", "deletion"])
async def test_revocation_ends_requests_and_sockets_on_another_process(
    api, other_api, open_socket, factory, admin, employee, cause
):
    socket = await open_socket(employee)
    other_device = await factory.sign_in(employee.member)
    passwords = {"currentPassword": PASSWORD, "newPassword": "another password"}
    method, path, actor, body = {
        "sign_out": ("POST", "/auth/logout", employee, None),
        "password_change": ("POST", "/auth/change-password", other_device, passwords),
        "disabling": ("PATCH", f"/members/{employee.uid}", admin, {"active": False}),
        "deletion": ("POST", "/me/delete", other_device, {"password": PASSWORD}),
    }[cause]

    await other_api.request(method, path, actor.token, json=body)

    assert (await api.request("GET", "/me", employee.token)).status_code == 401
    assert await socket.receive_until_closed() == ([], 4401)


async def test_concurrent_failed_sign_ins_share_one_limit(api, other_api, employee):
    attempts = [
        log_in(process, "192.0.2.1", employee.member.email, "wrong")
        for process in [api, other_api] * 8
    ]

    assert await count_statuses(attempts) == {401: 10, 429: 6}


async def test_limit_of_one_forwarded_address_spares_another(api, other_api, employee):
    email = employee.member.email
    await count_statuses(log_in(api, "192.0.2.2", email, "wrong") for _ in range(10))

    assert (await log_in(other_api, "192.0.2.2", email)).status_code == 429
    assert (await log_in(other_api, "192.0.2.3", email)).status_code == 200


async def test_recovery_code_is_accepted_by_one_process_only(api, other_api, employee, clock):
    _, recovery_codes = await enable_two_step(employee, clock)

    attempts = [
        log_in(process, "192.0.2.4", employee.member.email, twoStepCode=recovery_codes[0])
        for process in [api, other_api] * 2
    ]

    assert await count_statuses(attempts) == {200: 1, 401: 3}
