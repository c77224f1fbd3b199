import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.samples import TRIP_FIELDS, generate_track
from tests.support import TRACK, generate_id, get_error
from waymeter.trips import service

RECORD_DELETED = (409, "record_deleted")
NOT_FOUND = (404, "not_found")


def test_a_trip_keeps_the_statistics_that_the_phone_sent(phone):
    trip_id = phone.create_trip()

    assert phone.get(f"/trips/{trip_id}").json() == TRIP_FIELDS | {"id": trip_id, "pointCount": 3}


@pytest.mark.parametrize("point_count", [0, 1, 36_000])
def test_a_downloaded_track_equals_the_uploaded_one(phone, point_count):
    track = generate_track(point_count)
    trip_id = phone.create_trip(track=track)

    assert phone.get(f"/trips/{trip_id}/track").json() == track


def test_a_point_may_be_inaccurate_and_lack_altitude_and_heading(phone):
    track = [TRACK[0] | {"altM": None, "headingDeg": None, "accuracyM": 4500}]
    trip_id = phone.create_trip(track=track)

    assert phone.get(f"/trips/{trip_id}/track").json() == track


def test_a_trip_recorded_while_the_clock_was_set_back_keeps_its_point_order(phone):
    trip_id = phone.create_trip(track=TRACK[::-1], endedAt="1970-01-01T00:00:00.000Z")

    assert phone.get(f"/trips/{trip_id}/track").json() == TRACK[::-1]


def test_timestamps_are_returned_in_utc(phone):
    response = phone.upload_trip(generate_id(), startedAt="2026-06-01T12:00:00+02:00")

    assert response.json()["startedAt"] == "2026-06-01T10:00:00.000Z"


@pytest.mark.parametrize("name", ["Zürich → 東京 🚆", 'Tom\'s "A/B" <ride>; 100%', "🚲" * 100])
def test_a_name_is_stored_verbatim(phone, name):
    trip_id = phone.create_trip(name=name)

    assert phone.get(f"/trips/{trip_id}").json()["name"] == name


def test_a_repeated_upload_changes_nothing(phone):
    trip_id = phone.create_trip()
    state_before = phone.read_feed(), phone.list_files(), phone.get("/account").json()

    phone.upload_trip(trip_id, track=generate_track(5)).raise_for_status()

    assert (phone.read_feed(), phone.list_files(), phone.get("/account").json()) == state_before


def test_concurrent_uploads_of_one_trip_store_it_once(phone):
    trip_id = generate_id()

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(phone.upload_trip, [trip_id] * 6))

    assert {response.status_code for response in responses} == {200}
    assert len(phone.list_files()) == 1
    assert phone.get(f"/trips/{trip_id}/track").json() == TRACK


def test_the_last_rename_wins(phone, second_phone):
    trip_id = phone.create_trip()

    phone.rename_trip(trip_id, "First name")
    second_phone.rename_trip(trip_id, "Second name")

    assert phone.get(f"/trips/{trip_id}").json()["name"] == "Second name"


def test_a_repeated_upload_does_not_undo_a_rename(phone):
    trip_id = phone.create_trip()
    phone.rename_trip(trip_id, "Renamed")

    assert phone.upload_trip(trip_id).json()["name"] == "Renamed"


def test_an_unknown_trip_cannot_be_renamed(phone):
    assert get_error(phone.rename_trip(generate_id(), "Renamed")) == NOT_FOUND


def test_deletion_removes_the_trip_and_its_file(phone):
    trip_id = phone.create_trip()

    phone.delete(f"/trips/{trip_id}")

    assert get_error(phone.get(f"/trips/{trip_id}")) == NOT_FOUND
    assert phone.list_files() == []


def test_a_deleted_trip_cannot_be_renamed(phone):
    trip_id = phone.create_trip()
    phone.delete(f"/trips/{trip_id}")

    assert get_error(phone.rename_trip(trip_id, "Renamed")) == RECORD_DELETED


def test_a_deletion_that_arrives_before_the_upload_wins(phone):
    trip_id = generate_id()
    phone.delete(f"/trips/{trip_id}")

    assert get_error(phone.upload_trip(trip_id)) == RECORD_DELETED


def test_a_deletion_during_the_upload_wins(phone, second_phone, monkeypatch):
    trip_id = generate_id()
    encode_track = service.encode_track

    def encode_track_during_deletion(*arguments):
        second_phone.delete(f"/trips/{trip_id}")
        return encode_track(*arguments)

    monkeypatch.setattr(service, "encode_track", encode_track_during_deletion)

    assert get_error(phone.upload_trip(trip_id)) == RECORD_DELETED
    assert phone.list_files() == []


def test_a_failed_file_write_leaves_no_trip_and_no_file(start_server, monkeypatch):
    def fail_fsync(_):
        raise OSError("No space left on device")

    phone = start_server().create_phone()
    monkeypatch.setattr(os, "fsync", fail_fsync)

    response = phone.upload_trip(generate_id())

    assert (response.status_code, response.json()["retryable"]) == (500, True)
    assert phone.list_files() == []
    assert not phone.server.execute_sql(
        "SELECT 1 FROM trips WHERE account_id = %s", phone.account_id
    )


def test_a_track_whose_file_was_not_restored_is_not_found(phone):
    trip_id = phone.create_trip()
    phone.list_files()[0].unlink()

    assert get_error(phone.get(f"/trips/{trip_id}/track")) == NOT_FOUND
