"""Every operation of openapi.json, called by every kind of caller and with foreign ids."""

import pytest

from tests.access.expectations import (
    ANYONE,
    EXPECTATIONS,
    MEMBER,
    get_audience,
    get_permitted_role,
    get_samples,
)
from tests.access.openapi import OPERATIONS
from tests.access.samples import (
    Id,
    build_templates,
    fill_ids,
    list_id_paths,
    list_leaves,
    replace_leaf,
    send_sample,
)
from tests.access.tenants import STAFF_ONLY
from tests.database import dump_rows

MEMBER_OPERATIONS = [name for name in EXPECTATIONS if get_audience(name) is MEMBER]
SIGNED_IN_OPERATIONS = [name for name in EXPECTATIONS if get_audience(name) is not ANYONE]


def list_requests(operation_name, own_ids, foreign_ids):
    """Yield each sample with its own ids, with each id foreign in turn, and with all foreign."""
    for sample in get_samples(operation_name):
        for template in build_templates(operation_name, sample):
            yield sample, fill_ids(template, own_ids), None
            for path, leaf in list_leaves(template):
                if isinstance(leaf, Id) and leaf.name in foreign_ids:
                    mixed = replace_leaf(template, path, lambda item: foreign_ids[item.name])
                    yield sample, fill_ids(mixed, own_ids), path
            if template["path"]:
                yield sample, fill_ids(template, own_ids | foreign_ids), ("path",)


@pytest.fixture
def check_isolation(roll_back_after, session_factory):
    async def check_isolation(operation_name, actor, own_ids, foreign_ids, hidden_texts):
        """Assert that `actor` neither reads, changes nor references the rows of `foreign_ids`."""

        async def dump_foreign_rows(session_factory):
            rows = await dump_rows(session_factory)
            return {row for row in rows if any(value in row for value in foreign_ids.values())}

        expected_rows = await dump_foreign_rows(session_factory)
        for sample, request, foreign_path in list_requests(operation_name, own_ids, foreign_ids):
            async with roll_back_after() as transaction_session_factory:
                response = await send_sample(actor, operation_name, sample, request)
                assert await dump_foreign_rows(transaction_session_factory) == expected_rows
            unsent_ids = [value for value in foreign_ids.values() if value not in str(request)]
            assert not [text for text in hidden_texts + unsent_ids if text in response.text]
            assert response.status_code < 500
            if foreign_path and foreign_path[0] == "path":
                assert response.status_code == 404, request

    return check_isolation


def test_every_operation_has_an_expectation(app):
    assert app.openapi()["paths"].keys() == {name.split()[1] for name in OPERATIONS}
    assert EXPECTATIONS.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("operation_name", OPERATIONS)
def test_samples_use_every_id_field(operation_name):
    sample_paths = {
        path
        for sample in get_samples(operation_name)
        for template in build_templates(operation_name, sample)
        for path, leaf in list_leaves(template)
        if isinstance(leaf, Id)
    }

    assert sample_paths == set(list_id_paths(operation_name))


@pytest.mark.parametrize("operation_name", EXPECTATIONS)
async def test_only_the_audience_is_served(operation_name, tenant, anonymous, roll_back_after):
    callers = tenant.actors | {"anonymous": anonymous}
    audience = get_audience(operation_name)
    refusals = dict(audience.value)
    roles = {ANYONE: ["anonymous"], MEMBER: ["client", "staff"]}.get(
        audience, [get_permitted_role(operation_name)]
    )

    for sample in get_samples(operation_name):
        request = fill_ids(build_templates(operation_name, sample)[0], tenant.ids)
        for role in [*refusals, *roles]:
            async with roll_back_after():
                response = await send_sample(callers[role], operation_name, sample, request)
            if role in refusals:
                assert response.status_code == refusals[role], role
            else:
                error_code = response.json()["code"] if response.is_error else None
                assert error_code == sample.error_code, response.text


@pytest.mark.parametrize("operation_name", SIGNED_IN_OPERATIONS)
async def test_admin_cannot_reach_another_firm(
    operation_name, tenant, other_firm_tenant, check_isolation
):
    # Only the reviewer may request changes, so the staff member goes where the admin cannot.
    for role in {"admin", get_permitted_role(operation_name)}:
        await check_isolation(
            operation_name,
            tenant.actors[role],
            tenant.ids,
            other_firm_tenant.ids,
            [other_firm_tenant.firm_marker],
        )


@pytest.mark.parametrize("operation_name", MEMBER_OPERATIONS)
async def test_client_cannot_reach_another_client(
    operation_name, tenant, other_client_tenant, check_isolation
):
    await check_isolation(
        operation_name,
        tenant.actors["client"],
        tenant.ids,
        other_client_tenant.client_ids,
        [other_client_tenant.marker, STAFF_ONLY],
    )


@pytest.mark.parametrize("operation_name", [name for name in MEMBER_OPERATIONS if "thread" in name])
async def test_client_cannot_reach_an_internal_thread(operation_name, tenant, check_isolation):
    foreign_ids = {"thread": tenant.ids["internal_thread"]}

    await check_isolation(
        operation_name, tenant.actors["client"], tenant.ids, foreign_ids, [STAFF_ONLY]
    )


@pytest.mark.parametrize(
    "query",
    [
        {"jobType": "businessReturn"},
        {"taxYear": 2026},
        {"unextendedReturns": True},
        {"reviewerUid": Id("staff")},
        {"scheduleId": Id("schedule")},
    ],
    ids=lambda query: next(iter(query)),
)
async def test_client_cannot_filter_jobs_by_a_hidden_field(tenant, query):
    response = await tenant.actors["client"].get("/jobs", params=fill_ids(query, tenant.ids))

    assert response.json().get("code") == "staff_filter"


async def test_response_may_not_be_stored_by_an_http_cache(tenant):
    response = await tenant.actors["staff"].get("/clients")

    assert response.headers.get("Cache-Control") == "no-store"
