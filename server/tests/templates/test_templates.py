import pytest

from tickbook.templates import service
from tickbook.templates.starter import create_starter_templates

BODY = {
    "name": "Trust return",
    "jobType": "businessReturn",
    "taxForm": "1041",
    "budgetMinutes": 300,
    "steps": [{"title": "Prepare", "needsReview": False}, {"title": "Review", "needsReview": True}],
}


@pytest.fixture
async def template_url(admin):
    return f"/templates/{(await admin.post('/templates', json=BODY)).json()['id']}"


async def test_staff_read_the_template_that_an_admin_created(preparer, template_url):
    assert (await preparer.get(template_url)).json().items() >= BODY.items()


async def test_update_changes_only_the_given_fields(admin, template_url):
    changes = {"steps": [{"title": "File", "needsReview": False}], "taxForm": None}

    await admin.patch(template_url, json=changes)

    assert (await admin.get(template_url)).json().items() >= (BODY | changes).items()


async def test_deleted_template_is_not_found(admin, template_url):
    assert (await admin.delete(template_url)).status_code == 204
    assert (await admin.get(template_url)).status_code == 404


async def test_deleting_a_template_does_not_alter_its_jobs(admin, template_url):
    body = {"jobType": "other", "taxYear": 2026, "dueDate": "2027-04-15"}
    body |= {"assigneeUid": admin.uid, "reviewerUid": admin.uid}
    body["templateId"] = (await admin.get(template_url)).json()["id"]
    job = (await admin.post("/jobs", json=body)).json()

    await admin.delete(template_url)

    assert (await admin.get(f"/jobs/{job['id']}")).json() == job


async def test_staff_cannot_write_templates(preparer, template_url):
    responses = [
        await preparer.post("/templates", json=BODY),
        await preparer.patch(template_url, json={"name": "Renamed"}),
        await preparer.delete(template_url),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_template_is_hidden_from_clients_and_other_firms(
    portal_user, other_admin, template_url
):
    assert (await portal_user.get(template_url)).status_code == 404
    assert (await other_admin.get(template_url)).status_code == 404
    assert (await other_admin.get("/templates")).json()["items"] == []


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"steps": []}, "steps"),
        ({"steps": [{"title": " "}]}, "steps.0.title"),
        ({"name": None}, "name"),
        ({"budgetMinutes": 0}, "budgetMinutes"),
    ],
)
async def test_invalid_update_names_the_field(admin, template_url, changes, expected_field):
    response = await admin.patch(template_url, json=changes)

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == expected_field


async def test_list_is_paged_by_name_without_case(factory, firm, admin):
    for name in ["payroll", "Advisory", "Return"]:
        await factory.create_template(firm, name=name)

    first_page = (await admin.get("/templates", params={"limit": 2})).json()
    last_page = (await admin.get("/templates", params={"cursor": first_page["nextCursor"]})).json()

    names = [item["name"] for item in first_page["items"] + last_page["items"]]
    assert names == ["Advisory", "payroll", "Return"]


@pytest.mark.usefixtures("template_url")
async def test_template_count_is_limited_per_firm(monkeypatch, admin, other_admin):
    monkeypatch.setattr(service, "MAX_TEMPLATE_COUNT", 1)

    assert (await admin.post("/templates", json=BODY)).json()["code"] == "too_many_templates"
    assert (await other_admin.post("/templates", json=BODY)).status_code == 201


async def test_starter_templates_cover_every_job_type(session_factory, firm, admin):
    async with session_factory.begin() as session:
        await create_starter_templates(session, firm.id)

    templates = (await admin.get("/templates")).json()["items"]

    assert len(templates) == 10
    assert len({template["jobType"] for template in templates}) == 6
    assert all(any(step["needsReview"] for step in item["steps"]) for item in templates)
