"""Runs the API, the worker and the scheduler for development, with a test login."""

import argparse
import asyncio
import errno
import secrets
import sys
from typing import NoReturn

import psycopg
from pydantic import SecretStr, ValidationError
from redis import Redis, RedisError
from sqlalchemy.dialects.postgresql import insert

from dev.databases import (
    BACKEND_DIRECTORY,
    create_database_if_absent,
    get_database_name,
    migrate_database,
)
from dev.runners import allow_origins, create_shutdown_event, run_api, run_scheduler, run_worker
from dev.settings import LocalSettings, ServiceUrls
from waymeter.accounts.models import Account
from waymeter.accounts.passwords import PasswordHasher
from waymeter.app import create_app
from waymeter.config import Settings
from waymeter.database import open_database
from waymeter.mail.messages import CodeMail
from waymeter.resources import REDIS_TIMEOUT_S

TEST_EMAIL = "driver@example.com"
TEST_PASSWORD = "waymeter-dev"
DATA_DIRECTORY = BACKEND_DIRECTORY / ".dev-data"
# A phone on the LAN must reach the server.
ALL_INTERFACES = "0.0.0.0"  # noqa: S104
# Loopback and private addresses only, so that no website can use the test login.
LOCAL_ORIGIN_PATTERN = (
    r"http://(localhost|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?"
)


class ConsoleMailer:
    async def send_mail(self, mail: CodeMail) -> None:
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


def load_token_secret() -> SecretStr:
    """Generate one secret per checkout: with a committed one, the LAN could forge tokens."""
    secret_file = DATA_DIRECTORY / "token-secret"
    if not secret_file.exists():
        DATA_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        secret_file.write_text(secrets.token_hex(32))
    return SecretStr(secret_file.read_text())


def load_settings() -> Settings:
    service_urls = ServiceUrls()
    database_name = get_database_name(service_urls.database_url)
    return LocalSettings(
        database_url=service_urls.database_url,
        redis_url=service_urls.redis_url,
        redis_key_prefix=f"dev:{database_name}:",
        token_secret=load_token_secret(),
        storage_directory=DATA_DIRECTORY / "tracks" / database_name,
    )


async def seed_test_login(settings: Settings) -> None:
    password_hash = await PasswordHasher(settings.bcrypt_rounds).hash_password(TEST_PASSWORD)
    async with open_database(settings.database_url) as database, database.begin() as db:
        await db.execute(
            insert(Account)
            .values(email=TEST_EMAIL, email_verified=True, password_hash=password_hash)
            .on_conflict_do_nothing()
        )


def run_server(port: int) -> None:
    shutdown_event = create_shutdown_event()
    settings = load_settings()
    with Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_S) as redis:
        redis.ping()
    create_database_if_absent(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(seed_test_login(settings))
    app = allow_origins(create_app(settings), LOCAL_ORIGIN_PATTERN)
    with (
        run_api(app, ALL_INTERFACES, port) as url,
        run_worker(settings, ConsoleMailer()) as worker_app,
        run_scheduler(worker_app),
    ):
        print(f"Backup server: {url} (test login: {TEST_EMAIL} / {TEST_PASSWORD})", flush=True)
        shutdown_event.wait()


def exit_with_error(problem: str, cause: object) -> NoReturn:
    sys.exit(f"Backup server not started: {problem} ({str(cause).splitlines()[0]})")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    port = parser.parse_args().port
    try:
        run_server(port)
    except ValidationError as error:
        exit_with_error("the configuration is invalid", error.errors()[0]["msg"])
    except psycopg.Error as error:
        exit_with_error("PostgreSQL is unavailable; start it or set DATABASE_URL", error)
    except RedisError as error:
        exit_with_error("Redis is unavailable; start it or set REDIS_URL", error)
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        exit_with_error(f"port {port} is in use", "stop the other process or pass --port")
