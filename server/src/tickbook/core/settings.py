"""Settings read from the environment."""

from pydantic import Field, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """What a process needs to reach PostgreSQL. Migrations need nothing else."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
