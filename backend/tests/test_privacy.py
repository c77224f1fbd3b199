import logging

import pytest

from tests.support import NEW_PASSWORD, PASSWORD, TRACK, generate_id, get_error
from waymeter.database import Base


def test_logs_hold_no_coordinates_tokens_codes_or_passwords(server, mailer, caplog):
    caplog.set_level(logging.INFO)
    phone = server.create_unverified_phone()
    code = mailer.receive_code(phone.email)
    phone.post("/account/verify-email", code=code)
    with phone.watch_changes():
        trip_id = phone.create_trip()
    phone.upload_trip(generate_id(), track=[TRACK[0] | {"lon": 999}])
    server.refresh_tokens(phone.refresh_token)

    assert trip_id in caplog.text
    for secret in (str(TRACK[0]["lat"]), phone.access_token, phone.refresh_token, code, PASSWORD):
        assert secret not in caplog.text


def test_the_database_holds_no_plain_password_token_or_code(server, mailer, unverified_phone):
    code = mailer.receive_code(unverified_phone.email)

    dump = str([server.execute_sql(f"SELECT * FROM {table}") for table in Base.metadata.tables])

    assert unverified_phone.email in dump
    for secret in (PASSWORD, unverified_phone.refresh_token, code):
        assert repr(secret) not in dump


def test_a_validation_error_does_not_echo_the_input(server):
    response = server.post("/auth/register", json={"password": NEW_PASSWORD})

    assert get_error(response) == (422, "validation_failed")
    assert NEW_PASSWORD not in response.text


@pytest.mark.parametrize("path", ["/version", "/changes", "/trips/{}/track", "/walks/{}"])
def test_responses_are_not_cacheable(phone, path):
    response = phone.get(path.format(phone.create_trip()))

    assert response.headers["Cache-Control"] == "no-store"
