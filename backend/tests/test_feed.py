import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

from tests.support import TIMEOUT_S, generate_id, get_error, wait_until
from waymeter.changes.transaction import RecordTransaction

INVALID_CURSOR = (410, "invalid_cursor")


def list_walk_ids(page):
    return [change["walk"]["id"] for change in page["changes"]]


def test_a_new_account_has_an_empty_feed(phone):
    assert phone.read_feed() == {"changes": [], "cursor": None, "hasMore": False}


def test_the_feed_carries_each_summary_in_upload_order(phone):
    trip = phone.upload_trip(generate_id()).json()
    walk = phone.upload_walk(generate_id()).json()

    assert phone.read_feed()["changes"] == [
        {"type": "trip", "trip": trip},
        {"type": "walk", "walk": walk},
    ]


def test_pages_continue_at_the_cursor(phone):
    walk_ids = [phone.create_walk() for _ in range(4)]

    first_page = phone.read_feed(limit=2)
    second_page = phone.read_feed(limit=2, cursor=first_page["cursor"])

    assert (list_walk_ids(first_page), first_page["hasMore"]) == (walk_ids[:2], True)
    assert (list_walk_ids(second_page), second_page["hasMore"]) == (walk_ids[2:], False)


def test_an_empty_page_returns_the_same_cursor(phone):
    phone.create_walk()
    cursor = phone.read_feed()["cursor"]

    assert phone.read_feed(cursor=cursor) == {"changes": [], "cursor": cursor, "hasMore": False}


def test_a_rename_appears_after_the_cursor_of_the_upload(phone):
    trip_id = phone.create_trip()
    cursor = phone.read_feed()["cursor"]

    trip = phone.rename_trip(trip_id, "Renamed").json()

    assert phone.read_feed(cursor=cursor)["changes"] == [{"type": "trip", "trip": trip}]


def test_a_tombstone_replaces_its_record(phone):
    trip_id = phone.create_trip()

    phone.delete(f"/trips/{trip_id}")

    assert phone.read_feed()["changes"] == [
        {"type": "tombstone", "recordType": "trip", "recordId": trip_id}
    ]


def test_a_repeated_deletion_does_not_advance_the_feed(phone):
    walk_id = phone.create_walk()
    phone.delete(f"/walks/{walk_id}")
    feed_before = phone.read_feed()

    phone.delete(f"/walks/{walk_id}").raise_for_status()

    assert phone.read_feed() == feed_before


def test_a_trip_and_a_walk_with_one_id_are_separate_records(phone):
    record_id = phone.create_trip()

    phone.delete(f"/walks/{record_id}")

    assert [change["type"] for change in phone.read_feed()["changes"]] == ["trip", "tombstone"]


def test_a_write_that_commits_slowly_is_not_skipped(server, phone, monkeypatch):
    walk_ids = [phone.create_walk()]
    write_paused, write_resumed = threading.Event(), threading.Event()
    append_change = RecordTransaction.append_change

    async def append_change_and_pause_once(transaction):
        await append_change(transaction)
        if not write_paused.is_set():
            await transaction.db.flush()
            write_paused.set()
            await asyncio.to_thread(write_resumed.wait, TIMEOUT_S)

    def is_waiting_for_lock():
        return server.execute_sql(
            "SELECT 1 FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )

    monkeypatch.setattr(RecordTransaction, "append_change", append_change_and_pause_once)
    with ThreadPoolExecutor(2) as executor:
        slow_write = executor.submit(phone.create_walk)
        write_paused.wait(TIMEOUT_S)
        fast_write = executor.submit(phone.create_walk)
        wait_until(lambda: fast_write.done() or is_waiting_for_lock())
        first_page = phone.read_feed()
        write_resumed.set()
        walk_ids += [slow_write.result(), fast_write.result()]
    second_page = phone.read_feed(cursor=first_page["cursor"])

    assert list_walk_ids(first_page) + list_walk_ids(second_page) == walk_ids


def test_a_malformed_cursor_is_invalid(phone):
    assert get_error(phone.get("/changes", cursor="not a cursor")) == INVALID_CURSOR


def test_the_cursor_of_another_account_is_invalid(server, phone):
    phone.create_walk()

    response = server.create_phone().get("/changes", cursor=phone.read_feed()["cursor"])

    assert get_error(response) == INVALID_CURSOR


def test_a_cursor_lost_in_a_restore_stays_invalid_when_its_number_is_reused(server, phone):
    lost_walk_id = phone.create_walk()
    cursor = phone.read_feed()["cursor"]
    # A dump from before the walk has neither its rows nor its sequence value.
    server.execute_sql("DELETE FROM walks WHERE id = %s", lost_walk_id)
    [(sequence_number,)] = server.execute_sql(
        "DELETE FROM changes WHERE record_id = %s RETURNING sequence_number", lost_walk_id
    )
    server.execute_sql("SELECT setval('changes_sequence_number_seq', %s, false)", sequence_number)

    phone.create_walk()

    assert get_error(phone.get("/changes", cursor=cursor)) == INVALID_CURSOR
