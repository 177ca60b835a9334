import asyncio

from tests.job_helpers import get_status
from tests.thread_helpers import answer_request


async def test_jobs_resume_when_the_last_request_closes(create_job, send_request, portal_user):
    prepared_job = await create_job("awaitingClient xr")
    unprepared_job = await create_job("awaitingClient or")

    await answer_request(portal_user, await send_request())

    assert await get_status(portal_user, prepared_job) == "inReview"
    assert await get_status(portal_user, unprepared_job) == "inProgress"


async def test_job_waits_while_another_request_is_open(create_job, send_request, portal_user):
    job = await create_job("awaitingClient or")
    await send_request()

    await answer_request(portal_user, await send_request())

    assert await get_status(portal_user, job) == "awaitingClient"


async def test_job_resumes_when_its_last_linked_request_closes(
    create_job, send_request, portal_user
):
    job = await create_job("awaitingClient or")
    await send_request()
    first, second = await send_request(job), await send_request(job)

    await answer_request(portal_user, first)
    assert await get_status(portal_user, job) == "awaitingClient"

    await answer_request(portal_user, second)
    assert await get_status(portal_user, job) == "inProgress"


async def test_closed_request_does_not_start_a_job(create_job, send_request, portal_user):
    job = await create_job()

    await answer_request(portal_user, await send_request(job))

    assert await get_status(portal_user, job) == "notStarted"


async def test_job_never_awaits_a_request_that_closes_at_the_same_time(
    create_job, send_request, preparer, portal_user
):
    job = await create_job("inProgress xor")
    for _ in range(10):
        request = await send_request()

        await asyncio.gather(
            answer_request(portal_user, request),
            preparer.patch(f"/jobs/{job.id}", json={"status": "awaitingClient"}),
        )

        assert await get_status(preparer, job) == "inProgress"
