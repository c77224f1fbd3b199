"""Creates, migrates and drops databases on the developer's PostgreSQL server."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from waymeter.database import CONNECT_TIMEOUT_S

BACKEND_DIRECTORY = Path(__file__).parent.parent


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_database(database_url: str) -> psycopg.Connection:
    libpq_url = database_url.replace("+psycopg", "", 1)
    return psycopg.connect(libpq_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
