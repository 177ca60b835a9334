import asyncio
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from tests.responses import get_error
from tickbook.app import create_app
from tickbook.auth.context import IDEMPOTENT, StaffContext
from tickbook.clients.models import Client, ClientKind
from tickbook.core.routing import DEFAULT_MAX_BODY_SIZE, create_router
from tickbook.core.schemas import RequestSchema, ShortText


class SampleBody(RequestSchema):
    name: ShortText


router = create_router("sample")


def add_client(context, **fields):
    context.session.add(Client(kind=ClientKind.BUSINESS, created_at=context.now, **fields))


@router.post("/sample", dependencies=IDEMPOTENT)
@router.post("/other-sample", dependencies=IDEMPOTENT)
async def create_sample(body: SampleBody, context: StaffContext):
    add_client(context, firm_id=context.caller.firm_id, name=body.name)
    return {"name": body.name}


@router.post("/failing-commit")
async def fail_at_commit(context: StaffContext):
    add_client(context, firm_id=uuid4(), name="No such firm")


@pytest.fixture
async def http(settings, clock, preparer):
    app = create_app(settings, clock)
    app.include_router(router)
    yield AsyncClient(
        transport=ASGITransport(app), base_url="http://test", headers=preparer.headers
    )
    await app.state.engine.dispose()


@pytest.fixture
def key_header():
    return {"Idempotency-Key": str(uuid4())}


async def count_clients(session_factory, firm):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).where(Client.firm_id == firm.id))


async def test_failed_commit_is_not_a_success(http):
    response = await http.post("/failing-commit")

    assert response.status_code == 409


async def test_repeated_key_returns_first_response(http, key_header):
    await http.post("/sample", json={"name": "First"}, headers=key_header)

    response = await http.post("/sample", json={"name": "Second"}, headers=key_header)

    assert response.json() == {"name": "First"}


async def test_concurrent_repeats_write_once(http, key_header, session_factory, firm):
    await asyncio.gather(
        *(http.post("/sample", json={"name": "Once"}, headers=key_header) for _ in range(5))
    )

    assert await count_clients(session_factory, firm) == 1


async def test_key_reused_for_another_operation_is_refused(http, key_header):
    await http.post("/sample", json={"name": "First"}, headers=key_header)

    response = await http.post("/other-sample", json={"name": "Second"}, headers=key_header)

    assert response.json()["code"] == "idempotency_key_reused"


@pytest.mark.parametrize("json_string", [r"a\u0000b", r"a\ud800b"])
async def test_unstorable_text_is_refused(http, json_string):
    response = await http.post(
        "/sample",
        content=f'{{"name": "{json_string}"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["fieldErrors"][0]["field"] == "name"


async def test_validation_error_does_not_repeat_input(http):
    response = await http.post("/sample", json={"name": "SSN 123-45-6789"})

    assert response.json()["fieldErrors"][0]["code"] == "full_tax_id"
    assert "6789" not in response.text


async def test_health_answers_when_database_does(anonymous):
    response = await anonymous.get("/health")

    assert response.status_code == 200


async def test_body_over_limit_is_refused_as_json(http):
    response = await http.post("/sample", json={"name": "x" * DEFAULT_MAX_BODY_SIZE})

    assert get_error(response) == (413, "content_too_large")


async def test_chunked_body_over_limit_is_refused_as_json(http):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * DEFAULT_MAX_BODY_SIZE

    response = await http.post("/sample", content=generate_chunks())

    assert get_error(response) == (413, "content_too_large")
