import json
import math

import pytest

from dev.samples import WALK_FIELDS
from tests.support import JSON_HEADERS, generate_id, get_error, get_error_locations


def test_a_downloaded_walk_equals_the_uploaded_one(phone):
    walk_id = phone.create_walk()

    assert phone.get(f"/walks/{walk_id}").json() == WALK_FIELDS | {"id": walk_id}


def test_a_repeated_upload_changes_nothing(phone):
    walk_id = phone.create_walk()
    feed_before = phone.read_feed()

    phone.upload_walk(walk_id, steps=1).raise_for_status()

    assert phone.read_feed() == feed_before


def test_deletion_removes_the_walk(phone):
    walk_id = phone.create_walk()

    phone.delete(f"/walks/{walk_id}")

    assert get_error(phone.get(f"/walks/{walk_id}")) == (404, "not_found")


def test_a_deletion_that_arrives_before_the_upload_wins(phone):
    walk_id = generate_id()
    phone.delete(f"/walks/{walk_id}")

    assert get_error(phone.upload_walk(walk_id)) == (409, "record_deleted")


def test_a_utc_offset_beyond_the_range_of_postgresql_is_converted(phone):
    response = phone.upload_walk(generate_id(), startedAt="2026-01-01T23:00:00+23:00")

    assert response.json()["startedAt"] == "2026-01-01T00:00:00.000Z"


@pytest.mark.parametrize(
    ("field", "value"), [("kcal", math.nan), ("steps", -1), ("steps", 2**31), ("endedAt", "today")]
)
def test_an_invalid_field_is_refused_with_its_location(phone, field, value):
    response = phone.request(
        "PUT",
        f"/walks/{generate_id()}",
        JSON_HEADERS,
        content=json.dumps(WALK_FIELDS | {field: value}),
    )

    assert get_error_locations(response) == [["body", field]]
