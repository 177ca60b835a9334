"""The editable templates with which a new firm starts."""

import tomllib
from importlib.resources import files
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.templates.models import Template
from tickbook.templates.schemas import TemplateCreate

_DEFINITIONS = tomllib.loads(files(__package__).joinpath("starter.toml").read_text("utf-8"))


async def create_starter_templates(session: AsyncSession, firm_id: UUID) -> list[Template]:
    templates = [
        Template(firm_id=firm_id, **TemplateCreate.model_validate(definition).model_dump())
        for definition in _DEFINITIONS["templates"]
    ]
    session.add_all(templates)
    await session.flush()
    return templates
