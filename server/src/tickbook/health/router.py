from fastapi import Request
from sqlalchemy import select

from tickbook.core.routing import create_router
from tickbook.core.schemas import ResponseSchema

router = create_router("health")


class HealthRead(ResponseSchema):
    status: str


@router.get("/health")
async def get_health(request: Request) -> HealthRead:
    """Answer 200 when the database answers."""
    await request.state.session.execute(select(1))
    return HealthRead(status="ok")
