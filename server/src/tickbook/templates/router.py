from typing import Annotated
from uuid import UUID

from fastapi import Query

from tickbook.auth.context import AdminContext, StaffContext
from tickbook.core.pagination import PageQuery
from tickbook.core.routing import create_router
from tickbook.core.schemas import Page
from tickbook.events.directory import DIRECTORY_WRITE
from tickbook.templates import service
from tickbook.templates.schemas import TemplateCreate, TemplateRead, TemplateUpdate

router = create_router("templates")


@router.get("/templates")
async def list_templates(
    context: StaffContext, query: Annotated[PageQuery, Query()]
) -> Page[TemplateRead]:
    return await service.list_templates(context, query)


@router.post("/templates", status_code=201, dependencies=DIRECTORY_WRITE)
async def create_template(context: AdminContext, body: TemplateCreate) -> TemplateRead:
    return TemplateRead.model_validate(await service.create_template(context, body))


@router.get("/templates/{template_id}")
async def get_template(context: StaffContext, template_id: UUID) -> TemplateRead:
    return TemplateRead.model_validate(await service.get_template(context, template_id))


@router.patch("/templates/{template_id}", dependencies=DIRECTORY_WRITE)
async def update_template(
    context: AdminContext, template_id: UUID, body: TemplateUpdate
) -> TemplateRead:
    return TemplateRead.model_validate(await service.update_template(context, template_id, body))


@router.delete("/templates/{template_id}", status_code=204, dependencies=DIRECTORY_WRITE)
async def delete_template(context: AdminContext, template_id: UUID) -> None:
    await service.delete_template(context, template_id)
