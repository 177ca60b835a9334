"""Settings read from the environment."""

from typing import Literal, Self

from pydantic import Field, FilePath, PostgresDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    """What a process needs to reach PostgreSQL. Migrations need nothing else."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    credential_secret: SecretStr | None = Field(default=None, min_length=32)
    """Keys the hashes of codes and the two-step secrets. Defaults to `jwt_secret`."""
    invite_link_base: str = "tickbook://invite/"

    @property
    def credential_key(self) -> bytes:
        return (self.credential_secret or self.jwt_secret).get_secret_value().encode()


class SmtpSettings(BaseSettings):
    model_config = DatabaseSettings.model_config

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    """`starttls` refuses a server that does not offer it; `tls` is implicit TLS (port 465)."""
    smtp_ca_file: FilePath | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class WorkerSettings(DatabaseSettings, SmtpSettings):
    redis_url: SecretStr
