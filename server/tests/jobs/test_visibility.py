from uuid import uuid4

import pytest

STAFF_ROUTES = [
    ("PATCH", "", {"title": "Renamed"}),
    ("DELETE", "", None),
    ("PATCH", "/steps/{step_id}", {"done": True}),
    ("POST", "/step-edits", {"edits": [{"type": "remove", "stepId": str(uuid4())}]}),
    ("POST", "/change-requests", {"note": "Check the basis"}),
    ("POST", "/extension", {}),
    ("DELETE", "/extension", None),
    ("GET", "/notes", None),
    ("POST", "/notes", {"body": "Called"}),
    ("GET", "/activity", None),
]


@pytest.mark.parametrize(("method", "path", "body"), STAFF_ROUTES)
async def test_staff_route_is_not_found_for_a_client_or_another_firm(
    create_job, portal_user, other_admin, method, path, body
):
    job = await create_job()
    url = f"/jobs/{job.id}{path.format(step_id=job.steps[0].id)}"

    for actor in (portal_user, other_admin):
        assert (await actor.request(method, url, json=body)).status_code == 404


async def test_client_sees_only_title_status_and_due_date(create_job, portal_user):
    job = await create_job()
    expected = {
        "id": str(job.id),
        "title": "2026 Individual return",
        "status": "notStarted",
        "dueDate": "2027-04-15",
    }

    page = (await portal_user.get("/jobs")).json()

    assert (page["audience"], page["items"]) == ("client", [expected])
    assert (await portal_user.get(f"/jobs/{job.id}")).json() == expected


async def test_client_sees_no_job_of_another_client(create_job, factory, firm, portal_user):
    job = await create_job(client=await factory.create_client(firm))

    assert (await portal_user.get(f"/jobs/{job.id}")).status_code == 404
    assert (await portal_user.get("/jobs")).json()["totalCount"] == 0


async def test_client_sees_no_job_of_the_firm(preparer, portal_user):
    body = {"jobType": "other", "taxYear": 2027, "dueDate": "2027-04-01"}
    body |= {"assigneeUid": preparer.uid, "steps": [{"title": "Renew the license"}]}
    job = (await preparer.post("/jobs", json=body)).json()

    assert (await portal_user.get(f"/jobs/{job['id']}")).status_code == 404


async def test_client_cannot_filter_by_assignee(portal_user, preparer):
    response = await portal_user.get("/jobs", params={"assigneeUid": preparer.uid})

    assert response.json()["code"] == "staff_filter"


async def test_another_firm_sees_no_job(create_job, other_admin):
    job = await create_job()

    assert (await other_admin.get(f"/jobs/{job.id}")).status_code == 404
    assert (await other_admin.get("/jobs")).json()["items"] == []
