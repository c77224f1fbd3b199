import json

import pytest
from redis import Redis
from websockets import ConnectionClosed

from tests.support import PASSWORD, TIMEOUT_S, wait_until
from waymeter.changes import websocket as websocket_module

UNAUTHORIZED = 4401
POLICY_VIOLATION = 1008


def receive_close_code(websocket):
    """Fail if a message arrives before the close."""
    with pytest.raises(ConnectionClosed):
        websocket.recv(TIMEOUT_S)
    return websocket.close_code


def test_an_upload_a_rename_and_a_deletion_each_notify_another_device(phone, second_phone):
    with second_phone.watch_changes() as websocket:
        trip_id = phone.create_trip()
        phone.rename_trip(trip_id, "Renamed")
        phone.delete(f"/trips/{trip_id}")

        messages = [json.loads(websocket.recv(TIMEOUT_S)) for _ in range(3)]

    assert messages == [{"type": "changed"}] * 3


def test_a_notification_reaches_a_socket_on_another_api_instance(start_server, settings, phone):
    other_server = start_server(redis_key_prefix=settings.redis_key_prefix)

    with other_server.sign_in_phone(phone.email).watch_changes() as websocket:
        phone.create_walk()

        assert json.loads(websocket.recv(TIMEOUT_S)) == {"type": "changed"}


def test_a_device_is_not_notified_of_its_own_or_another_accounts_writes(server, phone):
    with phone.watch_changes() as websocket:
        phone.create_walk()
        server.create_phone().create_walk()

        with pytest.raises(TimeoutError):
            websocket.recv(timeout=0.3)


def test_revocation_closes_the_socket(phone, second_phone):
    with second_phone.watch_changes() as websocket:
        phone.delete("/devices")

        assert receive_close_code(websocket) == UNAUTHORIZED


def test_account_deletion_closes_the_socket(phone):
    with phone.watch_changes() as websocket:
        phone.post("/account/delete", password=PASSWORD)

        assert receive_close_code(websocket) == UNAUTHORIZED


def test_an_idle_socket_rechecks_its_token(server, phone, monkeypatch):
    monkeypatch.setattr(websocket_module, "TOKEN_CHECK_INTERVAL_S", 0.05)

    with phone.watch_changes() as websocket:
        server.execute_sql("DELETE FROM device_sessions WHERE account_id = %s", phone.account_id)

        assert receive_close_code(websocket) == UNAUTHORIZED


def test_an_invalid_token_is_refused(server):
    with server.open_websocket() as websocket:
        websocket.send(json.dumps({"type": "authenticate", "accessToken": "invalid"}))

        assert receive_close_code(websocket) == UNAUTHORIZED


@pytest.mark.parametrize("message", ["not JSON", '{"type": "authenticate"}', b"\x00"])
def test_a_malformed_first_message_is_refused(server, message):
    with server.open_websocket() as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_a_socket_that_never_authenticates_is_closed(server, monkeypatch):
    monkeypatch.setattr(websocket_module, "AUTHENTICATION_TIMEOUT_S", 0.05)

    with server.open_websocket() as websocket:
        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_a_disconnect_releases_the_redis_subscription(settings, phone):
    channel_pattern = f"{settings.redis_key_prefix}*{phone.account_id}"

    with Redis.from_url(settings.redis_url) as redis:
        with phone.watch_changes():
            assert redis.pubsub_channels(channel_pattern)

        wait_until(lambda: not redis.pubsub_channels(channel_pattern))
