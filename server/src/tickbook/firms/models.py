from datetime import datetime

from sqlalchemy.orm import Mapped

from tickbook.core.database import Base, PrimaryKey


class Firm(Base):
    __tablename__ = "firms"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]
