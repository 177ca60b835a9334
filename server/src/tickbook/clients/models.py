from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, column
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.clients.name_keys import build_name_key
from tickbook.core.database import Base, PrimaryKey


class ClientKind(StrEnum):
    INDIVIDUAL = "individual"
    BUSINESS = "business"


class Client(Base):
    __tablename__ = "clients"
    __table_args__ = (
        CheckConstraint("tax_id_last4 ~ '^[0-9]{4}$'", name="tax_id_last4"),
        CheckConstraint("fiscal_year_end_month BETWEEN 1 AND 12", name="fiscal_year_end_month"),
        Index(None, "firm_id", "archived", "name_key", "id"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"))
    name: Mapped[str]
    name_key: Mapped[str] = mapped_column(Computed(build_name_key(column("name")), persisted=True))
    """`name` as it is sorted and searched."""
    kind: Mapped[ClientKind]
    tax_id_last4: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    fiscal_year_end_month: Mapped[int] = mapped_column(default=12)
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
