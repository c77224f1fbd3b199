import json
import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager

import psycopg
import pytest
from redis import Redis

from dev.databases import BACKEND_DIRECTORY, connect_to_database
from dev.server import LOCAL_ORIGIN_PATTERN
from dev.settings import create_disposable_settings
from tests.support import TIMEOUT_S, Server, generate_email


@contextmanager
def start_python(*arguments, **variables):
    with subprocess.Popen(
        [sys.executable, *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def read_failure_line(process):
    [line] = process.communicate(timeout=TIMEOUT_S)[0].splitlines()
    assert process.returncode == 1
    return line


def test_the_dev_entry_names_a_missing_package_in_one_line():
    # -S hides the installed packages.
    with start_python("-S", "-m", "dev") as process:
        assert "poetry -C backend install" in read_failure_line(process)


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_the_dev_entry_names_a_missing_service_in_one_line(closed_port, variable, scheme):
    with start_python("-m", "dev", **{variable: f"{scheme}://127.0.0.1:{closed_port}"}) as process:
        assert variable in read_failure_line(process)


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("https://example.com", False),
        ("http://localhost.example.com", False),
    ],
)
def test_the_dev_entry_allows_only_local_origins(origin, is_allowed):
    assert bool(re.fullmatch(LOCAL_ORIGIN_PATTERN, origin)) is is_allowed


def test_the_disposable_server_prints_its_url_and_each_mail_until_sigterm():
    email = generate_email()

    with start_python("-m", "dev.disposable_server") as process:
        with Server(json.loads(process.stdout.readline())["url"], settings=None) as server:
            server.register(email).raise_for_status()
        mail = json.loads(process.stdout.readline())["mail"]
        process.send_signal(signal.SIGTERM)

        assert (mail["recipient"], process.wait(TIMEOUT_S)) == (email, 0)


def test_disposable_settings_leave_nothing_behind():
    with create_disposable_settings() as settings, Redis.from_url(settings.redis_url) as redis:
        key = f"{settings.redis_key_prefix}key"
        redis.set(key, 1)

    with Redis.from_url(settings.redis_url) as redis:
        assert not redis.exists(key)
    assert not settings.storage_directory.exists()
    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        connect_to_database(settings.database_url)
