"""Generated requests. FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from requests import Request
from schemathesis import GenerationMode, checks

from tests.access.expectations import get_permitted_role
from tests.access.openapi import DOCUMENT, OPERATIONS
from tests.access.samples import ID_NAMES_BY_FIELD, map_leaves

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def generate_cases(operation, mode):
    """Collect the cases first, because Hypothesis cannot await the application."""
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def use_existing_ids(case, ids):
    """Replace random ids, which would stop every request at a 404."""

    def replace_id(path, value):
        is_id = path and isinstance(value, str) and UUID_PATTERN.fullmatch(value)
        return (
            ids[ID_NAMES_BY_FIELD[path[-1]]] if is_id and path[-1] in ID_NAMES_BY_FIELD else value
        )

    case.path_parameters = map_leaves(case.path_parameters, replace_id)
    case.query = map_leaves(case.query, replace_id)
    case.body = map_leaves(case.body, replace_id)


async def send_case(actor, case):
    request = Request(**case.as_transport_kwargs(base_url="http://test")).prepare()
    headers = {**request.headers, "Authorization": actor.headers["Authorization"]}
    headers = {name: value.encode("latin-1") for name, value in headers.items()}
    return await actor.request(request.method, request.url, content=request.body, headers=headers)


@pytest.mark.parametrize("operation_name", OPERATIONS)
async def test_response_follows_the_schema(operation_name, tenant, roll_back_after):
    method, path = operation_name.split()
    operation = SCHEMA[path][method]
    actor = tenant.actors[get_permitted_role(operation_name)]
    cases = generate_cases(operation, GenerationMode.POSITIVE)
    if OPERATIONS[operation_name].keys() & {"parameters", "requestBody"}:
        cases += generate_cases(operation, GenerationMode.NEGATIVE)

    for case in cases:
        use_existing_ids(case, tenant.ids)
        async with roll_back_after():
            response = await send_case(actor, case)
        case.validate_response(response, checks=CHECKS)
