from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey
from tickbook.jobs.enums import JobType, TaxForm


class StepDefinition(TypedDict):
    title: str
    needs_review: bool


class Template(Base):
    __tablename__ = "templates"

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    job_type: Mapped[JobType]
    tax_form: Mapped[TaxForm | None]
    budget_minutes: Mapped[int | None]
    steps: Mapped[list[StepDefinition]] = mapped_column(JSONB)
