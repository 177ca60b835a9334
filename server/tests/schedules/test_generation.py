import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import update

from tickbook.jobs.enums import TaxForm
from tickbook.members.models import Member


@pytest.fixture
def disable_member(session_factory):
    async def set_inactive(actor):
        async with session_factory.begin() as session:
            statement = update(Member).where(Member.uid == actor.member.uid)
            await session.execute(statement.values(active=False))

    return set_inactive


async def test_every_period_gets_one_job_through_a_year_with_downtime_and_concurrent_runs(
    admin, create_schedule, run_task, get_jobs
):
    expected_counts = {
        "weekly": 54,
        "biweekly": 27,
        "semimonthly": 25,
        "monthly": 13,
        "quarterly": 5,
        "yearly": 2,
    }
    urls = {
        frequency: await create_schedule(frequency=frequency, dueDate="2027-03-15", leadDays=3)
        for frequency in expected_counts
    }
    downtime = {date(2027, 6, 9) + timedelta(days=offset) for offset in range(7)}

    for day in (date(2027, 3, 10) + timedelta(days=offset) for offset in range(374)):
        if day not in downtime:
            await asyncio.gather(run_task(day), run_task(day))

    jobs = await get_jobs()
    for frequency, count in expected_counts.items():
        query = {"frequency": frequency, "firstDueDate": "2027-03-15", "occurrenceCount": count}
        expected_dates = (await admin.post("/schedules/preview", json=query)).json()["dueDates"]
        own_jobs = [job for job in jobs if urls[frequency] == f"/schedules/{job.schedule_id}"]
        assert [job.due_date.isoformat() for job in own_jobs] == expected_dates
        assert len({job.title for job in own_jobs}) == count


async def test_job_is_created_when_its_lead_time_starts_in_the_firms_time_zone(
    create_schedule, run_task, get_due_dates
):
    await create_schedule()

    await run_task("2027-04-20", time="04:59")
    assert await get_due_dates() == ["2027-03-31"]

    await run_task("2027-04-20", time="05:00")
    assert await get_due_dates() == ["2027-03-31", "2027-04-30"]


async def test_long_downtime_loses_no_period(create_schedule, run_task, get_due_dates):
    await create_schedule()

    await run_task("2027-07-01")

    assert await get_due_dates() == ["2027-03-31", "2027-04-30", "2027-05-31", "2027-06-30"]


async def test_form_941_job_takes_its_quarter_and_deadline(
    factory, firm, create_schedule, run_task, get_jobs
):
    template = await factory.create_template(firm, tax_form=TaxForm.FORM_941)
    await create_schedule(
        templateId=str(template.id),
        jobType="payroll",
        frequency="quarterly",
        quarter=1,
        dueDate="2027-04-30",
    )

    await run_task("2027-07-25")

    job = (await get_jobs())[-1]
    assert (job.title, job.quarter, job.due_date) == ("Q2 2027 Form 941", 2, date(2027, 8, 2))


async def test_deleting_the_template_changes_nothing(
    admin, template, create_schedule, run_task, get_jobs
):
    await create_schedule()
    await admin.delete(f"/templates/{template.id}")

    await run_task("2027-04-20")

    job = (await admin.get(f"/jobs/{(await get_jobs())[1].id}")).json()
    assert [step["title"] for step in job["steps"]] == [step["title"] for step in template.steps]
    assert job["budgetMinutes"] == 180


async def test_deleted_job_does_not_come_back(
    admin, create_schedule, run_task, get_jobs, get_due_dates
):
    await create_schedule()
    await run_task("2027-04-20")
    await admin.delete(f"/jobs/{(await get_jobs())[1].id}")

    await run_task("2027-04-21")

    assert await get_due_dates() == ["2027-03-31"]


async def test_archiving_the_client_stops_its_schedule(
    admin, client, create_schedule, run_task, get_due_dates
):
    await create_schedule()
    await admin.patch(f"/clients/{client.id}", json={"archived": True})

    await run_task("2027-04-20")

    assert await get_due_dates() == ["2027-03-31"]


async def test_disabled_assignees_job_goes_to_an_admin(
    admin, preparer, reviewer, create_schedule, disable_member, run_task, get_jobs
):
    await create_schedule()
    await disable_member(preparer)

    await run_task("2027-04-20")

    job = (await get_jobs())[1]
    assert (job.assignee_uid, job.reviewer_uid) == (admin.member.uid, reviewer.member.uid)


async def test_disabled_reviewer_is_replaced_by_an_admin_other_than_the_assignee(
    factory, firm, clock, admin, reviewer, create_schedule, disable_member, run_task, get_jobs
):
    clock.advance(minutes=1)
    second_admin = await factory.create_actor(firm, role="admin")
    await create_schedule(assigneeUid=admin.uid)
    await disable_member(reviewer)

    await run_task("2027-04-20")

    assert (await get_jobs())[1].reviewer_uid == second_admin.member.uid
