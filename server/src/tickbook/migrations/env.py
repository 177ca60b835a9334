from alembic import context
from sqlalchemy import NullPool, create_engine

from tickbook.core.settings import DatabaseSettings
from tickbook.models import metadata

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
