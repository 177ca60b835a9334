from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class ClientKind(StrEnum):
    INDIVIDUAL = "individual"
    BUSINESS = "business"


class Client(Base):
    __tablename__ = "clients"
    __table_args__ = (
        CheckConstraint("tax_id_last4 ~ '^[0-9]{4}$'", name="tax_id_last4"),
        CheckConstraint("fiscal_year_end_month BETWEEN 1 AND 12", name="fiscal_year_end_month"),
    )

    id: Mapped[PrimaryKey]
    firm_id: Mapped[UUID] = mapped_column(ForeignKey("firms.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    kind: Mapped[ClientKind]
    tax_id_last4: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    fiscal_year_end_month: Mapped[int] = mapped_column(default=12)
    archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
