"""Walks every operation of the schema, so that a new route cannot go untested."""

import json

import pytest

from dev.export_openapi import build_openapi_schema
from dev.samples import DEVICE_BACKUP, TRIP_FIELDS, WALK_FIELDS
from tests.support import NEW_PASSWORD, PASSWORD, TRACK, generate_id, get_error

PUBLIC_OPERATION_IDS = {
    "checkHealth",
    "checkReadiness",
    "getVersion",
    "registerAccount",
    "signIn",
    "refreshTokens",
    "signOut",
    "requestPasswordResetCode",
    "resetPassword",
}
PRIVATE_OPERATIONS = {
    operation["operationId"]: (method, path.removeprefix("/api/v1"))
    for path, operations in build_openapi_schema()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
}
VALID_BODIES = {
    "verifyEmail": {"json": {"code": "12345678"}},
    "changePassword": {"json": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}},
    "deleteAccount": {"json": {"password": PASSWORD}},
    "uploadTrip": {"data": TRIP_FIELDS | {"pointCount": 0}, "files": {"track": b"[]"}},
    "renameTrip": {"json": {"name": "Renamed"}},
    "uploadWalk": {"json": WALK_FIELDS},
    "saveDeviceBackup": {"json": DEVICE_BACKUP},
}
# Appears in each of the owner's records and in no other account's.
PRIVATE_VALUE = 4242.4242


@pytest.fixture(scope="module")
def owner(server):
    return server.create_phone()


@pytest.fixture(scope="module")
def owner_ids(owner):
    walk = owner.upload_walk(generate_id(), distanceM=PRIVATE_VALUE).json()
    backup = owner.save_backup(generate_id(), odometerM=PRIVATE_VALUE).json()
    track = [TRACK[0] | {"altM": PRIVATE_VALUE}]
    return {
        "tripId": owner.create_trip(track=track, distanceM=PRIVATE_VALUE),
        "walkId": walk["id"],
        "installationId": backup["installationId"],
        "deviceId": owner.get("/devices").json()[0]["id"],
    }


def call_operation(client, operation_id, path_ids):
    method, path = PRIVATE_OPERATIONS[operation_id]
    return client.request(method, path.format(**path_ids), **VALID_BODIES.get(operation_id, {}))


def read_all_data(phone, path_ids):
    return {
        operation_id: call_operation(phone, operation_id, path_ids).raise_for_status().json()
        for operation_id, (method, _) in PRIVATE_OPERATIONS.items()
        if method == "get"
    }


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATIONS)
def test_a_request_without_a_token_is_refused(server, owner_ids, operation_id):
    response = call_operation(server, operation_id, owner_ids)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATIONS)
def test_another_account_reads_and_changes_nothing(server, owner, owner_ids, operation_id):
    owner_data = read_all_data(owner, owner_ids)

    response = call_operation(server.create_phone(), operation_id, owner_ids)

    assert response.is_success or get_error(response) == (404, "not_found")
    for private_text in (str(PRIVATE_VALUE), owner.email, owner_ids["deviceId"]):
        assert private_text in json.dumps(owner_data)
        assert private_text not in response.text
    assert read_all_data(owner, owner_ids) == owner_data
