import pytest
from sqlalchemy import select

from tickbook.jobs.models import Job


@pytest.fixture
def get_jobs(session_factory, firm):
    async def load_jobs(**fields):
        async with session_factory() as session:
            statement = select(Job).filter_by(firm_id=firm.id, **fields).order_by(Job.due_date)
            return (await session.scalars(statement)).all()

    return load_jobs
