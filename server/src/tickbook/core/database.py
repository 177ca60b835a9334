"""The declarative base, the engine and the session factory."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from sqlalchemy.ext.asyncio import create_async_engine as create_sqlalchemy_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from tickbook.core.logs import redact_database_error
from tickbook.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]

CONNECTION_OPTIONS = (
    "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"
)
"""JIT compilation and starting parallel workers take longer than these statements run, and the
default page cost assumes spinning disks."""

CONNECTION_TIMEOUTS: dict[str, Any] = {
    "connect_timeout": 10,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
"""libpq options that detect a server which has vanished, as in a failover, within 30 seconds."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_class: [item.value for item in enum_class],
        ),
    }


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_sqlalchemy_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Below the app's timeout of 15 seconds, so that no request waits for a caller who left.
        pool_timeout=10,
        # Parameters hold password hashes and users' text, which must not reach a log.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"options": CONNECTION_OPTIONS, **CONNECTION_TIMEOUTS},
    )
    event.listen(engine.sync_engine, "handle_error", redact_database_error)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
