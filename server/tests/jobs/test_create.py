from uuid import uuid4

import pytest

from tests.jobs.notation import format_job
from tickbook.jobs.enums import TaxForm


@pytest.fixture
async def template(factory, firm):
    return await factory.create_template(firm, tax_form=TaxForm.FORM_1040, budget_minutes=240)


@pytest.fixture
def body(client, template, preparer, reviewer):
    return {
        "clientId": str(client.id),
        "jobType": "individualReturn",
        "taxYear": 2026,
        "templateId": str(template.id),
        "assigneeUid": preparer.uid,
        "reviewerUid": reviewer.uid,
        "dueDate": "2027-04-15",
    }


async def test_job_starts_with_the_open_steps_of_its_template(preparer, body):
    response = await preparer.post("/jobs", json=body)

    assert response.status_code == 201
    assert format_job(response.json()) == "notStarted oor"
    assert response.json()["steps"][0]["title"] == "Collect documents"


async def test_title_tax_form_and_budget_have_defaults(preparer, body):
    job = (await preparer.post("/jobs", json=body)).json()

    assert job["title"] == "2026 Individual return"
    assert (job["taxForm"], job["budgetMinutes"]) == ("1040", 240)


async def test_explicit_null_overrides_the_template(preparer, body):
    job = (await preparer.post("/jobs", json=body | {"taxForm": None})).json()

    assert job["taxForm"] is None


async def test_job_takes_the_ids_chosen_by_the_app(preparer, body):
    ids = {"id": str(uuid4()), "threadId": str(uuid4())}
    step_ids = [str(uuid4()) for _ in range(3)]

    job = (await preparer.post("/jobs", json=body | ids | {"stepIds": step_ids})).json()

    assert {"id": job["id"], "threadId": job["threadId"]} == ids
    assert [step["id"] for step in job["steps"]] == step_ids


async def test_job_with_its_own_steps_survives_a_deleted_template(preparer, body):
    changes = {"templateId": str(uuid4()), "steps": [{"title": 'Call "Jo" \\ 🙂'}]}

    job = (await preparer.post("/jobs", json=body | changes)).json()

    assert [step["title"] for step in job["steps"]] == ['Call "Jo" \\ 🙂']


async def test_retry_creates_one_job(preparer, body):
    headers = {"Idempotency-Key": str(uuid4())}

    first = await preparer.post("/jobs", json=body, headers=headers)
    second = await preparer.post("/jobs", json=body, headers=headers)

    assert second.json() == first.json()
    assert (await preparer.get("/jobs")).json()["totalCount"] == 1


async def test_firm_job_has_no_client(preparer, body):
    job = (await preparer.post("/jobs", json=body | {"clientId": None, "jobType": "other"})).json()

    assert (job["clientName"], job["clientThreadId"]) == (None, None)


@pytest.mark.parametrize(
    ("changes", "field", "code"),
    [
        ({"clientId": None}, "clientId", "client_required"),
        ({"reviewerUid": None}, "reviewerUid", "reviewer_required"),
        ({"templateId": None}, "templateId", "missing"),
        ({"taxYear": 1999}, "taxYear", "greater_than_equal"),
        ({"taxYear": 2029}, "taxYear", "tax_year_range"),
        ({"stepIds": [str(uuid4())]}, "stepIds", "step_id_count"),
        ({"steps": []}, "steps", "too_short"),
        ({"title": "Return of 123-45-6789"}, "title", "full_tax_id"),
    ],
)
async def test_invalid_input_is_reported_on_its_field(preparer, body, changes, field, code):
    response = await preparer.post("/jobs", json=body | changes)

    assert response.status_code == 422
    assert [(error["field"], error["code"]) for error in response.json()["fieldErrors"]] == [
        (field, code)
    ]


async def test_tax_year_limit_uses_the_firm_time_zone(factory, preparer, body, clock):
    clock.now = clock.now.replace(year=2028, month=1, day=1, hour=3)
    actor = await factory.sign_in(preparer.member)

    assert (await actor.post("/jobs", json=body | {"taxYear": 2029})).status_code == 422
    assert (await actor.post("/jobs", json=body | {"taxYear": 2028})).status_code == 201


async def test_only_an_admin_makes_one_member_assignee_and_reviewer(preparer, admin, body):
    body["reviewerUid"] = preparer.uid

    assert (await preparer.post("/jobs", json=body)).json()["code"] == "self_review"
    assert (await admin.post("/jobs", json=body)).status_code == 201


async def test_assignee_is_active_staff_of_the_firm(
    factory, firm, preparer, portal_user, other_admin, body
):
    disabled = await factory.create_actor(firm, active=False)

    for assignee in (disabled, portal_user, other_admin):
        response = await preparer.post("/jobs", json=body | {"assigneeUid": assignee.uid})
        assert response.json()["code"] == "not_active_staff"


async def test_archived_client_gets_no_job(factory, firm, preparer, body):
    archived = await factory.create_client(firm, archived=True)

    response = await preparer.post("/jobs", json=body | {"clientId": str(archived.id)})

    assert response.json()["code"] == "client_archived"


async def test_client_and_template_of_another_firm_are_not_found(factory, preparer, body):
    other_firm = await factory.create_firm()
    other_client = await factory.create_client(other_firm)
    other_template = await factory.create_template(other_firm)

    for changes in ({"clientId": str(other_client.id)}, {"templateId": str(other_template.id)}):
        assert (await preparer.post("/jobs", json=body | changes)).status_code == 404
