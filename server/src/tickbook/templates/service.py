from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.core.errors import ConflictError, NotFoundError
from tickbook.core.pagination import PageQuery, decode_cursor, split_page
from tickbook.core.schemas import Page, SearchText
from tickbook.templates.models import Template
from tickbook.templates.schemas import TemplateCreate, TemplateRead, TemplateUpdate

MAX_TEMPLATE_COUNT = 200
"""The largest page size, so that one request returns all of a firm's templates."""

_SORT_KEY_ADAPTER: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[SearchText, UUID])


def select_visible_templates(caller: Caller) -> Select[Template]:
    return select(Template).where(Template.firm_id == caller.firm_id)


async def get_template(
    context: Context, template_id: UUID, *, for_update: bool = False
) -> Template:
    statement = select_visible_templates(context.caller).where(Template.id == template_id)
    template = await context.session.scalar(
        statement.with_for_update() if for_update else statement
    )
    if template is None:
        raise NotFoundError("Template", template_id)
    return template


async def list_templates(context: Context, query: PageQuery) -> Page[TemplateRead]:
    sort_key = (func.lower(Template.name), Template.id)
    statement = select_visible_templates(context.caller).order_by(*sort_key)
    if query.cursor is not None:
        name, template_id = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_key) > tuple_(func.lower(name), template_id))
    templates = (await context.session.scalars(statement.limit(query.limit + 1))).all()
    page, next_cursor = split_page(templates, query.limit, lambda row: (row.name, row.id))
    return Page(items=[TemplateRead.model_validate(row) for row in page], next_cursor=next_cursor)


async def create_template(context: Context, body: TemplateCreate) -> Template:
    count_statement = select_visible_templates(context.caller).with_only_columns(func.count())
    if (await context.session.execute(count_statement)).scalar_one() >= MAX_TEMPLATE_COUNT:
        raise ConflictError(
            "too_many_templates", f"A firm has at most {MAX_TEMPLATE_COUNT} templates"
        )
    template = Template(firm_id=context.caller.firm_id, **body.model_dump())
    context.session.add(template)
    await context.session.flush()
    return template


async def update_template(context: Context, template_id: UUID, body: TemplateUpdate) -> Template:
    template = await get_template(context, template_id, for_update=True)
    for name, value in body.model_dump(include=body.model_fields_set).items():
        setattr(template, name, value)
    await context.session.flush()
    return template


async def delete_template(context: Context, template_id: UUID) -> None:
    await context.session.delete(await get_template(context, template_id, for_update=True))
    await context.session.flush()
