from unittest.mock import ANY

import pytest

from dev.samples import DEVICE_BACKUP, SPEED_LIMIT
from tests.support import generate_id, get_error, get_error_locations
from waymeter.device_backups import service

INSTALLATION_ID = generate_id()


def list_readings(phone):
    return [backup["odometerM"] for backup in phone.get("/device-backups").json()]


def test_a_listed_backup_equals_the_uploaded_one(phone):
    phone.save_backup(INSTALLATION_ID)

    assert phone.get("/device-backups").json() == [
        DEVICE_BACKUP | {"installationId": INSTALLATION_ID, "updatedAt": ANY}
    ]


def test_an_upload_replaces_only_the_backup_of_its_installation(phone):
    phone.save_backup(INSTALLATION_ID, odometerM=1)
    phone.save_backup(generate_id(), odometerM=2)

    phone.save_backup(INSTALLATION_ID, odometerM=3)

    assert list_readings(phone) == [3, 2]


def test_a_backup_outlives_sign_out(server, phone, second_phone):
    phone.save_backup(INSTALLATION_ID, odometerM=1)

    server.sign_out(phone.refresh_token)

    assert list_readings(second_phone) == [1]


def test_a_backup_outlives_the_revocation_of_its_device(phone, second_phone):
    phone.save_backup(INSTALLATION_ID, odometerM=1)

    second_phone.delete("/devices")

    assert list_readings(second_phone) == [1]


def test_deletion_removes_only_the_backup_of_its_installation(phone):
    phone.save_backup(INSTALLATION_ID, odometerM=1)
    phone.save_backup(generate_id(), odometerM=2)

    phone.delete(f"/device-backups/{INSTALLATION_ID}")

    assert list_readings(phone) == [2]


def test_at_the_backup_limit_only_known_installations_can_upload(phone, monkeypatch):
    monkeypatch.setattr(service, "MAX_BACKUP_COUNT", 1)
    phone.save_backup(INSTALLATION_ID)

    assert get_error(phone.save_backup(generate_id())) == (403, "quota_exceeded")
    assert phone.save_backup(INSTALLATION_ID).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_location"),
    [
        ({"odometerM": -1}, ["odometerM"]),
        ({"limits": [SPEED_LIMIT] * 6}, ["limits"]),
        ({"limits": [SPEED_LIMIT | {"label": "a\x00b"}]}, ["limits", 0, "label"]),
        ({"settings": DEVICE_BACKUP["settings"] | {"bgColor": "red"}}, ["settings", "bgColor"]),
    ],
)
def test_an_invalid_backup_is_refused_with_its_location(phone, fields, expected_location):
    response = phone.save_backup(INSTALLATION_ID, **fields)

    assert get_error_locations(response) == [["body", *expected_location]]
