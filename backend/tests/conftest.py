"""One real API and Celery worker for the session. Each test has accounts of its own."""

import secrets
import socket
from contextlib import ExitStack

import pytest

from dev.runners import run_api, run_worker
from dev.settings import create_disposable_settings
from tests.support import RecordingMailer, Server
from waymeter.app import create_app


@pytest.fixture(scope="session")
def settings():
    with create_disposable_settings() as settings:
        yield settings


@pytest.fixture(scope="session")
def mailer(settings):
    mailer = RecordingMailer()
    with run_worker(settings, mailer):
        yield mailer


@pytest.fixture(scope="session")
def server(settings, mailer):
    with run_api(create_app(settings)) as url, Server(url, settings) as server:
        yield server


@pytest.fixture
def start_server(settings):
    """Start another API on the same database, by default with Redis keys of its own."""
    with ExitStack() as cleanup:

        def start_server(**overrides):
            key_prefix = f"{settings.redis_key_prefix}{secrets.token_hex(4)}:"
            new_settings = settings.model_copy(update={"redis_key_prefix": key_prefix} | overrides)
            url = cleanup.enter_context(run_api(create_app(new_settings)))
            return cleanup.enter_context(Server(url, new_settings))

        yield start_server


@pytest.fixture
def closed_port():
    """A loopback port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unverified_phone(server):
    return server.create_unverified_phone()


@pytest.fixture
def phone(server, mailer):
    phone = server.create_unverified_phone()
    phone.post("/account/verify-email", code=mailer.receive_code(phone.email)).raise_for_status()
    return phone


@pytest.fixture
def second_phone(server, phone):
    """Another device of the same account."""
    return server.sign_in_phone(phone.email)
