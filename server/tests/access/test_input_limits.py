"""What every request field of openapi.json refuses."""

import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.access.expectations import EXPECTATIONS, get_permitted_role, get_samples
from tests.access.openapi import OPERATIONS, walk_request_schemas, walk_schema
from tests.access.samples import build_templates, fill_ids, list_leaves, replace_leaf, send_sample
from tests.database import dump_rows

FIXED_SIZE_FORMATS = {"uuid", "date"}
UNSTORED_FIELDS = {"password", "currentPassword", "newPassword", "code", "twoStepCode", "search"}
TAX_ID = "123-45-6789"
PAGED_OPERATIONS = [
    name
    for name in OPERATIONS
    if any(path == ("query", "cursor") for path, _ in walk_request_schemas(name))
]


def has_limit(schema):
    if "enum" in schema or "const" in schema or schema.get("format") in FIXED_SIZE_FORMATS:
        return True
    match schema.get("type"):
        case "string":
            # The parts of a multipart form are bounded by the route's body limit.
            return "maxLength" in schema or "contentMediaType" in schema
        case "array":
            return "maxItems" in schema
        case "integer" | "number":
            return "minimum" in schema and "maximum" in schema
        case "object":
            return schema.get("additionalProperties") is False
    return True


def list_free_text_paths(operation_name):
    return {
        path
        for path, schema in walk_request_schemas(operation_name)
        if path[0] == "body"
        and schema.get("type") == "string"
        and not schema.keys() & {"enum", "const", "pattern", "contentMediaType"}
        and schema.get("format") not in FIXED_SIZE_FORMATS
        and path[-1] not in UNSTORED_FIELDS | {"timeZone", "sheetName"}
    }


def test_every_request_value_has_a_stated_limit():
    schemas = [item for name in OPERATIONS for item in walk_request_schemas(name)]
    schemas += walk_schema({"$ref": "#/components/schemas/AppFrame"})

    assert {path for path, schema in schemas if not has_limit(schema)} == set()


@pytest.mark.parametrize("operation_name", list(filter(list_free_text_paths, EXPECTATIONS)))
async def test_no_text_field_stores_or_repeats_a_tax_id(operation_name, tenant, roll_back_after):
    actor = tenant.actors[get_permitted_role(operation_name)]
    text_paths, tried_paths = list_free_text_paths(operation_name), set()

    for sample in get_samples(operation_name):
        request = fill_ids(build_templates(operation_name, sample)[0], tenant.ids)
        for path in text_paths & dict(list_leaves(request)).keys():
            changed_request = replace_leaf(request, path, lambda text: f"{TAX_ID}.{text}")
            async with roll_back_after() as session_factory:
                response = await send_sample(actor, operation_name, sample, changed_request)
                assert not [row for row in await dump_rows(session_factory) if TAX_ID in row]
            assert (response.status_code, TAX_ID in response.text) == (422, False), path
            tried_paths.add(path)

    assert tried_paths == text_paths


@pytest.mark.parametrize("operation_name", PAGED_OPERATIONS)
def test_page_has_50_items_by_default_and_at_most_200(operation_name):
    limit = dict(walk_request_schemas(operation_name))["query", "limit"]

    assert (limit["default"], limit["maximum"]) == (50, 200)


@pytest.mark.parametrize("operation_name", PAGED_OPERATIONS)
async def test_cursor_with_extreme_values_is_no_server_error(operation_name, tenant):
    [sample] = get_samples(operation_name)
    request = fill_ids(build_templates(operation_name, sample)[0], tenant.ids)
    row_id = str(uuid4())
    instants = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-03-10T09:00:00"]
    sort_keys = [[2**63], [-1], ["a\0b", row_id], ["\ud800", row_id], [None, "a\0b", row_id]]
    for instant in instants:
        sort_keys += [[instant, row_id], [instant, "", row_id], ["9999-12-31", instant, row_id]]

    for sort_key in sort_keys:
        cursor = urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
        request["query"] = sample.query | {"cursor": cursor}
        response = await send_sample(tenant.actors["admin"], operation_name, sample, request)
        assert response.status_code in (200, 422), sort_key
