from tests.job_helpers import complete_preparation
from tests.mail_sink import get_body


async def test_reviewer_is_emailed_without_the_jobs_title(mailbox, preparer, reviewer, job):
    await complete_preparation(preparer, job)

    [email] = await mailbox.receive(reviewer.member.email)

    assert "Harbor Light Bakery is ready for your review" in get_body(email)
    assert job.title not in get_body(email) + get_body(email, "html")


async def test_email_links_to_the_job(mailbox, preparer, reviewer, job):
    await complete_preparation(preparer, job)

    [email] = await mailbox.receive(reviewer.member.email)

    assert f"tickbook://job/{job.id}" in get_body(email)


async def test_reviewer_is_not_emailed_about_their_own_change(mailbox, reviewer, job):
    await complete_preparation(reviewer, job)

    assert await mailbox.receive(reviewer.member.email) == []


async def test_toggle_stops_the_email(mailbox, preparer, reviewer, job):
    await reviewer.patch("/me", json={"notifyReviewReady": False})

    await complete_preparation(preparer, job)

    assert await mailbox.receive(reviewer.member.email) == []
