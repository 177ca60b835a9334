from datetime import datetime

import pytest
from sqlalchemy import update

from tickbook.jobs.enums import JobType
from tickbook.schedules.generation import create_scheduled_jobs
from tickbook.schedules.models import Schedule, ScheduleState


@pytest.fixture(autouse=True)
async def end_schedules(session_factory):
    """The periodic task serves every firm, so a test must leave no active schedule behind."""
    yield
    async with session_factory.begin() as session:
        await session.execute(update(Schedule).values(state=ScheduleState.ENDED))


@pytest.fixture
async def template(factory, firm):
    return await factory.create_template(firm, job_type=JobType.BOOKKEEPING, budget_minutes=180)


@pytest.fixture
def body(client, template, preparer, reviewer):
    return {
        "clientId": str(client.id),
        "templateId": str(template.id),
        "jobType": "bookkeeping",
        "taxYear": 2027,
        "assigneeUid": preparer.uid,
        "reviewerUid": reviewer.uid,
        "dueDate": "2027-03-31",
        "frequency": "monthly",
        "leadDays": 10,
    }


@pytest.fixture
def create_schedule(admin, body):
    async def post_schedule(**fields):
        response = await admin.post("/schedules", json=body | fields)
        assert response.status_code == 201, response.text
        return f"/schedules/{response.json()['schedule']['id']}"

    return post_schedule


@pytest.fixture
def run_task(session_factory):
    """Run the periodic task on `day`, at 15:00 UTC unless `time` is given."""

    async def run_periodic_task(day, time="15:00"):
        async with session_factory.begin() as session:
            await create_scheduled_jobs(session, datetime.fromisoformat(f"{day}T{time}Z"))

    return run_periodic_task


@pytest.fixture
def get_due_dates(get_jobs):
    async def load_due_dates():
        return [job.due_date.isoformat() for job in await get_jobs()]

    return load_due_dates
