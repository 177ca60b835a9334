from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tickbook.core.database import Base, PrimaryKey


class Firm(Base):
    __tablename__ = "firms"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    require_two_step: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[datetime]
