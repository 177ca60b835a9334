import asyncio

from tests.accounts import create_anonymous_client, log_in
from tests.responses import get_error


async def fail_logins(anonymous, email, attempt_count):
    return await asyncio.gather(*(log_in(anonymous, email, "wrong") for _ in range(attempt_count)))


async def test_concurrent_failures_stop_at_the_limit(anonymous, employee):
    responses = await fail_logins(anonymous, employee.member.email, 40)
    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 30


async def test_limit_lifts_after_retry_after(anonymous, employee, clock):
    await fail_logins(anonymous, employee.member.email, 10)
    response = await log_in(anonymous, employee.member.email)
    assert get_error(response) == (429, "rate_limited")
    clock.advance(seconds=int(response.headers["Retry-After"]))
    assert (await log_in(anonymous, employee.member.email)).status_code == 200


async def test_one_members_failures_do_not_lock_out_the_office(anonymous, owner, employee):
    await fail_logins(anonymous, employee.member.email, 310)
    assert (await log_in(anonymous, owner.member.email)).status_code == 200


async def test_failures_at_one_address_do_not_lock_out_another(app, anonymous, employee):
    await fail_logins(anonymous, employee.member.email, 60)
    assert (await log_in(create_anonymous_client(app), employee.member.email)).status_code == 200


async def test_failures_from_many_addresses_are_limited(app, anonymous, employee):
    for _ in range(5):
        await fail_logins(create_anonymous_client(app), employee.member.email, 10)
    assert (await log_in(anonymous, employee.member.email)).status_code == 429


async def test_successful_logins_are_not_limited(anonymous, employee):
    responses = [await log_in(anonymous, employee.member.email) for _ in range(12)]
    assert {response.status_code for response in responses} == {200}
