import json
import math

import httpx2
import pytest

from dev.samples import TRIP_FIELDS
from tests.support import TRACK, generate_id, get_error_locations

TRACK_CONTENT = json.dumps(TRACK).encode()


@pytest.fixture(autouse=True)
def assert_nothing_is_stored(phone):
    yield
    assert phone.read_feed()["changes"] == []
    assert phone.list_files() == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", math.nan),
        ("lat", 90.001),
        ("lat", "51.5"),
        ("lon", -180.001),
        ("lon", None),
        ("altM", math.inf),
        ("speedMs", -1),
        ("headingDeg", 361),
        ("t", 1.5),
        ("t", 10**30),
    ],
)
def test_an_invalid_point_is_refused_with_its_location(phone, field, value):
    response = phone.upload_trip(generate_id(), track=[TRACK[0], TRACK[1] | {field: value}])

    assert get_error_locations(response) == [["body", "track", 1, field]]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "x" * 101),
        ("name", "a\x00b"),
        ("distanceM", "NaN"),
        ("distanceM", "Infinity"),
        ("movingS", -1),
        ("startedAt", "2026-01-01T10:00:00"),
        ("startedAt", "0001-01-01T00:00:00+14:00"),
        ("pointCount", len(TRACK) + 1),
        ("pointCount", 36_001),
    ],
)
def test_an_invalid_field_is_refused_with_its_location(phone, field, value):
    response = phone.upload_trip(generate_id(), **{field: value})

    assert get_error_locations(response) == [["body", field]]


@pytest.mark.parametrize(
    "content",
    [TRACK_CONTENT[:-20], b"", b"{}", b"\xff\xfe\x00", TRACK_CONTENT + b"\x00"],
    ids=["truncated", "empty", "not an array", "binary", "trailing NUL"],
)
def test_a_malformed_file_is_refused(phone, content):
    response = phone.upload_trip(generate_id(), track_content=content)

    assert get_error_locations(response) == [["body", "track"]]


def test_a_track_over_the_point_limit_is_refused(phone):
    response = phone.upload_trip(generate_id(), track=TRACK[:1] * 36_001, pointCount=36_000)

    assert "at most 36000 items" in response.json()["fieldErrors"][0]["message"]


def test_validation_stops_at_the_first_invalid_point(phone):
    response = phone.upload_trip(generate_id(), track=[TRACK[0] | {"lat": 91}] * 100)

    assert get_error_locations(response) == [["body", "track", 0, "lat"]]


def test_a_truncated_multipart_body_is_refused(phone):
    path = f"/trips/{generate_id()}"
    request = httpx2.Request(
        "PUT", path, data=TRIP_FIELDS | {"pointCount": 3}, files={"track": TRACK_CONTENT}
    )
    headers = {"Content-Type": request.headers["Content-Type"]}

    response = phone.request("PUT", path, headers, content=request.read()[:-100])

    assert response.is_client_error
