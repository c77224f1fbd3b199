import httpx2
import pytest

from dev.samples import generate_track
from tests.support import JSON_HEADERS, generate_id, get_error

OVERSIZED_TRACK = b" " * (10 * 1024 * 1024 + 1)
QUOTA_EXCEEDED = (403, "quota_exceeded")


@pytest.mark.parametrize(("size", "expected_status"), [(64 * 1024, 422), (64 * 1024 + 1, 413)])
def test_a_json_body_is_limited_to_64_kib(server, size, expected_status):
    response = server.post("/auth/sign-in", content=b"{}".ljust(size), headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_a_json_body_is_limited_without_content_length(server):
    chunks = iter([b" " * 1024] * 65)

    response = server.post("/auth/sign-in", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_an_upload_is_limited_to_10_mib(phone):
    assert phone.upload_trip(generate_id(), track_content=OVERSIZED_TRACK).status_code == 413


def test_an_upload_is_limited_without_content_length(phone):
    path = f"/trips/{generate_id()}"
    request = httpx2.Request("PUT", path, files={"track": OVERSIZED_TRACK})
    headers = {"Content-Type": request.headers["Content-Type"]}

    response = phone.request("PUT", path, headers, content=iter(request.stream))

    assert "Content-Length" not in response.request.headers
    assert get_error(response) == (413, "body_too_large")


@pytest.fixture
def limited_phone(start_server):
    """An account whose quota holds one small record."""
    return start_server(storage_quota=2000).create_phone()


def test_a_trip_over_the_quota_is_refused_and_leaves_no_file(limited_phone):
    response = limited_phone.upload_trip(generate_id(), track=generate_track(100))

    assert get_error(response) == QUOTA_EXCEEDED
    assert limited_phone.list_files() == []


def test_walks_count_towards_the_quota(limited_phone):
    limited_phone.create_walk()

    assert get_error(limited_phone.upload_walk(generate_id())) == QUOTA_EXCEEDED


def test_a_repeated_upload_succeeds_at_the_quota(limited_phone):
    trip_id = limited_phone.create_trip()

    assert limited_phone.upload_trip(trip_id).status_code == 200


def test_deletion_releases_all_the_storage(phone):
    paths = [f"/trips/{phone.create_trip()}", f"/walks/{phone.create_walk()}"]
    assert phone.get("/account").json()["storageUsedBytes"] > 0

    for path in paths * 2:
        phone.delete(path)

    assert phone.get("/account").json()["storageUsedBytes"] == 0
