import asyncio
import os

import pytest

from dev.settings import create_disposable_settings
from tests.support import generate_id, wait_until
from waymeter.jobs.purge import purge_stale_data
from waymeter.jobs.tasks import create_worker_app


def run_purge(settings):
    asyncio.run(purge_stale_data(settings))


def create_old_file(path):
    path.parent.mkdir(exist_ok=True)
    path.touch()
    os.utime(path, (0, 0))
    return path


@pytest.mark.parametrize("table", ["one_time_codes", "device_sessions"])
def test_only_expired_rows_are_purged(server, settings, mailer, table):
    expired, valid = server.create_unverified_phone(), server.create_unverified_phone()
    for phone in (expired, valid):
        mailer.receive_code(phone.email)
    server.execute_sql(
        f"UPDATE {table} SET expires_at = now() WHERE account_id = %s", expired.account_id
    )

    run_purge(settings)

    rows = server.execute_sql(f"SELECT account_id::text FROM {table}")
    assert (valid.account_id,) in rows
    assert (expired.account_id,) not in rows


@pytest.mark.parametrize("orphan_name", ["orphan.json.gz", "interrupted.json.gz.tmp"])
def test_an_old_file_is_purged_unless_a_trip_refers_to_it(settings, phone, orphan_name):
    phone.create_trip()
    [track_file] = phone.list_files()
    os.utime(track_file, (0, 0))
    create_old_file(phone.storage_directory / orphan_name)

    run_purge(settings)

    assert phone.list_files() == [track_file]


def test_the_file_of_an_upload_in_progress_is_kept(settings, phone):
    phone.storage_directory.mkdir()
    recent_file = phone.storage_directory / "uploading.json.gz"
    recent_file.touch()

    run_purge(settings)

    assert recent_file.exists()


def test_an_empty_database_orphans_no_file():
    with create_disposable_settings() as settings:
        track_file = create_old_file(settings.storage_directory / generate_id() / "track.json.gz")

        run_purge(settings)

        assert track_file.exists()


@pytest.mark.usefixtures("phone")
def test_the_directory_of_a_deleted_account_is_purged(settings):
    orphan = create_old_file(settings.storage_directory / generate_id() / "orphan.json.gz")

    run_purge(settings)

    assert not orphan.parent.exists()


@pytest.mark.usefixtures("phone")
def test_files_outside_account_directories_are_kept(settings):
    operator_file = create_old_file(settings.storage_directory / "exports" / "dump.json.gz")

    run_purge(settings)

    assert operator_file.exists()


def test_the_worker_runs_the_scheduled_task(settings, mailer, phone):
    orphan = create_old_file(phone.storage_directory / "orphan.json.gz")

    with create_worker_app(settings, mailer) as app:
        [schedule_entry] = app.conf.beat_schedule.values()
        app.send_task(schedule_entry["task"])

    wait_until(lambda: not orphan.exists())
