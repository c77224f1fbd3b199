from unittest.mock import ANY

import pytest

from tests.support import generate_email, generate_id, get_error
from waymeter import __version__

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def server_without_postgresql(start_server, closed_port):
    return start_server(database_url=f"postgresql+psycopg://127.0.0.1:{closed_port}/waymeter")


@pytest.fixture
def server_without_redis(start_server, closed_port):
    return start_server(redis_url=f"redis://127.0.0.1:{closed_port}")


def test_the_version_identifies_the_service_and_its_options(start_server):
    assert start_server(registration_open=False).get("/version").json() == {
        "service": "waymeter",
        "version": __version__,
        "apiVersion": 1,
        "registrationOpen": False,
        "mailEnabled": True,
    }


def test_a_working_server_is_ready(server):
    assert server.get("/ready").json() == {"status": "ok"}


def test_health_does_not_depend_on_postgresql(server_without_postgresql):
    assert server_without_postgresql.get("/health").json() == {"status": "ok"}


def test_readiness_needs_postgresql(server_without_postgresql):
    assert get_error(server_without_postgresql.get("/ready")) == UNAVAILABLE


def test_readiness_needs_redis(server_without_redis):
    assert get_error(server_without_redis.get("/ready")) == UNAVAILABLE


def test_readiness_needs_the_storage_directory(start_server, tmp_path):
    server = start_server(storage_directory=tmp_path / "tracks")
    server.settings.storage_directory.rmdir()

    assert get_error(server.get("/ready")) == UNAVAILABLE


def test_a_database_outage_is_not_reported_as_an_invalid_token(server_without_postgresql, phone):
    assert get_error(server_without_postgresql.refresh_tokens(phone.refresh_token)) == UNAVAILABLE


def test_sign_in_is_refused_while_rate_limits_cannot_be_counted(server_without_redis):
    assert get_error(server_without_redis.sign_in(generate_email())) == UNAVAILABLE


def test_uploads_continue_without_redis(server_without_redis, phone):
    phone.server = server_without_redis

    assert phone.upload_trip(generate_id()).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/unknown", "not_found"), ("POST", "/health", "method_not_allowed")],
)
def test_routing_errors_have_the_common_error_shape(server, method, path, expected_code):
    assert server.request(method, path).json() == {
        "code": expected_code,
        "message": ANY,
        "fieldErrors": [],
        "retryable": False,
        "requestId": ANY,
    }
