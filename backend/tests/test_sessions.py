from datetime import timedelta

from pydantic import SecretStr

from tests.support import get_error
from waymeter.sessions import tokens

INVALID_TOKEN = (401, "invalid_token")


def rotate_token(server, refresh_token):
    return server.refresh_tokens(refresh_token).raise_for_status().json()["refreshToken"]


def test_a_refresh_returns_a_working_access_token(server, phone):
    access_token = server.refresh_tokens(phone.refresh_token).json()["accessToken"]

    response = server.get("/account", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == phone.account_id


def test_a_refresh_whose_response_was_lost_can_be_repeated(server, phone):
    rotate_token(server, phone.refresh_token)

    retried_token = rotate_token(server, phone.refresh_token)

    assert server.refresh_tokens(retried_token).status_code == 200


def test_a_delayed_duplicate_refresh_does_not_invalidate_the_new_token(server, phone):
    new_token = rotate_token(server, phone.refresh_token)

    rotate_token(server, phone.refresh_token)

    assert server.refresh_tokens(new_token).status_code == 200


def test_a_refresh_token_is_invalid_once_its_successor_is_used(server, phone):
    rotate_token(server, rotate_token(server, phone.refresh_token))

    assert get_error(server.refresh_tokens(phone.refresh_token)) == INVALID_TOKEN


def age_sessions(phone, day_count):
    phone.server.execute_sql(
        "UPDATE device_sessions SET expires_at = expires_at - %s WHERE account_id = %s",
        timedelta(days=day_count),
        phone.account_id,
    )


def test_a_refresh_token_expires_after_30_days(server, phone):
    age_sessions(phone, 31)

    assert get_error(server.refresh_tokens(phone.refresh_token)) == INVALID_TOKEN


def test_a_refresh_extends_the_session(server, phone):
    age_sessions(phone, 29)
    new_token = rotate_token(server, phone.refresh_token)
    age_sessions(phone, 29)

    assert server.refresh_tokens(new_token).status_code == 200


def test_an_expired_access_token_is_refused(server, phone, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    assert get_error(server.sign_in_phone(phone.email).get("/account")) == INVALID_TOKEN


def test_an_access_token_signed_with_another_secret_is_refused(start_server, phone):
    other_server = start_server(token_secret=SecretStr("x" * 32))

    assert get_error(other_server.get("/account", headers=phone.headers)) == INVALID_TOKEN


def test_a_refresh_token_outlives_a_change_of_the_secret(start_server, phone):
    other_server = start_server(token_secret=SecretStr("x" * 32))

    assert other_server.refresh_tokens(phone.refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens_at_once(server, phone):
    server.sign_out(phone.refresh_token)

    assert not phone.is_signed_in()
    assert get_error(server.refresh_tokens(phone.refresh_token)) == INVALID_TOKEN


def test_sign_out_is_idempotent(server, phone):
    server.sign_out(phone.refresh_token)

    assert server.sign_out(phone.refresh_token).status_code == 204


def test_the_device_list_marks_the_current_device(phone, second_phone):
    devices = phone.get("/devices").json()

    assert [(device["name"], device["isCurrent"]) for device in devices] == [
        ("Second phone", False),
        ("First phone", True),
    ]


def test_revoking_a_device_signs_it_out_at_once(phone, second_phone):
    second_device_id = phone.get("/devices").json()[0]["id"]

    phone.delete(f"/devices/{second_device_id}")

    assert phone.is_signed_in()
    assert not second_phone.is_signed_in()


def test_revoking_the_other_devices_keeps_the_current_one(phone, second_phone):
    second_phone.delete("/devices")

    assert second_phone.is_signed_in()
    assert not phone.is_signed_in()
