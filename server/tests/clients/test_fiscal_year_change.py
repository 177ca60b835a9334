from datetime import date

import pytest

from tickbook.jobs.enums import JobStatus, TaxForm


@pytest.fixture
def create_return(factory, client, preparer, reviewer):
    """Create a Form 1120 job that is due on the deadline of a calendar year."""

    async def insert_return(**fields):
        defaults = {"client": client, "tax_form": TaxForm.FORM_1120}
        job = await factory.create_job(assignee=preparer, reviewer=reviewer, **defaults | fields)
        return f"/jobs/{job.id}"

    return insert_return


async def set_march_year_end(actor, client):
    response = await actor.patch(f"/clients/{client.id}", json={"fiscalYearEndMonth": 3})
    assert response.json()["fiscalYearEndMonth"] == 3


async def test_job_on_its_deadline_moves_and_records_it(preparer, client, create_return):
    url = await create_return()

    await set_march_year_end(preparer, client)

    assert (await preparer.get(url)).json()["dueDate"] == "2027-07-15"
    [entry] = (await preparer.get(f"{url}/activity")).json()["items"]
    assert entry["details"] == {
        "type": "dueDateChanged",
        "previous": "2027-04-15",
        "current": "2027-07-15",
    }


async def test_extended_job_moves_both_dates(preparer, client, create_return):
    url = await create_return(due_date=date(2027, 10, 15), original_due_date=date(2027, 4, 15))

    await set_march_year_end(preparer, client)

    job = (await preparer.get(url)).json()
    assert (job["dueDate"], job["originalDueDate"]) == ("2028-01-18", "2027-07-15")


@pytest.mark.parametrize(
    "fields",
    [
        {"due_date": date(2027, 4, 1)},
        {"status": JobStatus.CANCELLED},
        {"tax_form": None},
        {"tax_form": TaxForm.FORM_W_2, "due_date": date(2027, 2, 1)},
    ],
    ids=["chosen date", "closed", "no form", "calendar-year form"],
)
async def test_job_is_unchanged(preparer, client, create_return, fields):
    url = await create_return(**fields)
    job = (await preparer.get(url)).json()

    await set_march_year_end(preparer, client)

    assert (await preparer.get(url)).json() == job


async def test_job_of_another_client_is_unchanged(factory, firm, preparer, client, create_return):
    url = await create_return(client=await factory.create_client(firm))

    await set_march_year_end(preparer, client)

    assert (await preparer.get(url)).json()["dueDate"] == "2027-04-15"
