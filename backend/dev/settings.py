import secrets
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, PydanticBaseSettingsSource
from redis import Redis

from dev.databases import (
    create_database_if_absent,
    drop_database,
    migrate_database,
    replace_database_name,
)
from waymeter.config import DatabaseSettings, DatabaseUrl, Settings

TEST_RATE_LIMIT = "100000 per minute"
# bcrypt's minimum: 1 ms a hash.
TEST_BCRYPT_ROUNDS = 4


class ServiceUrls(DatabaseSettings):
    """DATABASE_URL and REDIS_URL, with defaults for a local installation."""

    database_url: DatabaseUrl = "postgresql:///waymeter_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"


class LocalSettings(Settings):
    """Settings that ignore the environment, so that tooling never uses a production value."""

    # These enable mail. A stand-in mailer receives it, so the host is never contacted.
    smtp_host: str = "smtp.invalid"
    smtp_sender: EmailStr | None = "waymeter@example.com"

    @classmethod
    def settings_customise_sources(
        cls,
        settings_cls: type[BaseSettings],
        init_settings: PydanticBaseSettingsSource,
        env_settings: PydanticBaseSettingsSource,
        dotenv_settings: PydanticBaseSettingsSource,
        file_secret_settings: PydanticBaseSettingsSource,
    ) -> tuple[PydanticBaseSettingsSource, ...]:
        return (init_settings,)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@contextmanager
def create_disposable_settings() -> Iterator[Settings]:
    """Provide a new migrated database, Redis key prefix and storage directory, then remove them."""
    service_urls = ServiceUrls()
    name = f"waymeter_test_{secrets.token_hex(6)}"
    with ExitStack() as cleanup:
        settings = LocalSettings(
            database_url=replace_database_name(service_urls.database_url, name),
            redis_url=service_urls.redis_url,
            redis_key_prefix=f"{name}:",
            token_secret=SecretStr(secrets.token_hex(32)),
            storage_directory=Path(cleanup.enter_context(TemporaryDirectory(prefix=name))),
            bcrypt_rounds=TEST_BCRYPT_ROUNDS,
            sign_in_rate_limit=TEST_RATE_LIMIT,
            registration_rate_limit=TEST_RATE_LIMIT,
            mail_rate_limit=TEST_RATE_LIMIT,
        )
        create_database_if_absent(settings.database_url)
        cleanup.callback(drop_database, settings.database_url)
        cleanup.callback(delete_redis_keys, settings)
        migrate_database(settings.database_url)
        yield settings
