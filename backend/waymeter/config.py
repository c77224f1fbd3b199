from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from pydantic import AfterValidator, ByteSize, EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


def select_psycopg_driver(database_url: str) -> str:
    scheme, separator, remainder = database_url.partition("://")
    if not separator or scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
        raise ValueError("DATABASE_URL must start with postgresql://")
    return f"postgresql+psycopg://{remainder}"


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


DatabaseUrl = Annotated[str, AfterValidator(select_psycopg_driver)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """The part of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """Configuration from the environment; docs/server.md describes each variable."""

    redis_url: str
    redis_key_prefix: str = "waymeter:"
    token_secret: SecretStr = Field(min_length=32)
    storage_directory: Path
    storage_quota: ByteSize = ByteSize(2**30)
    registration_open: bool = True
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    sign_in_rate_limit: RateLimit = "20 per 15 minutes"
    registration_rate_limit: RateLimit = "10 per 15 minutes"
    mail_rate_limit: RateLimit = "5 per 15 minutes"

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @property
    def mail_enabled(self) -> bool:
        return bool(self.smtp_host)

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.mail_enabled and self.smtp_sender is None:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self
