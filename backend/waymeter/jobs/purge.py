import logging
import time
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select

from waymeter.accounts.models import Account, OneTimeCode
from waymeter.config import Settings
from waymeter.database import Database, open_database
from waymeter.sessions.models import DeviceSession
from waymeter.trips.models import Trip
from waymeter.trips.storage import TRACK_FILE_SUFFIX

logger = logging.getLogger(__name__)

# An upload writes its file before its row, so a recent file without a row may be in progress.
MIN_ORPHAN_AGE_S = 24 * 60 * 60


async def purge_expired_rows(database: Database) -> None:
    for model in (OneTimeCode, DeviceSession):
        async with database.begin() as db:
            await db.execute(delete(model).where(model.expires_at <= func.now()))


def list_account_directories(storage_directory: Path) -> dict[UUID, Path]:
    """Skip entries that this server did not create, such as `lost+found`."""
    uuid_pattern = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))
    return {UUID(path.name): path for path in storage_directory.glob(f"{uuid_pattern}/")}


def delete_orphaned_files(directory: Path, referenced_names: set[str]) -> None:
    for path in directory.glob(f"*{TRACK_FILE_SUFFIX}*"):
        if path.name in referenced_names:
            continue
        # A request that deleted the row may delete the file first.
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > MIN_ORPHAN_AGE_S:
                path.unlink()
                logger.info("Deleted orphaned file %s", path)


def delete_directory_if_empty(directory: Path) -> None:
    with suppress(OSError):
        directory.rmdir()


async def purge_orphaned_files(database: Database, storage_directory: Path) -> None:
    async with database() as db:
        if await db.scalar(select(Account.id).limit(1)) is None:
            # DATABASE_URL may be wrong, or a restore unfinished: every file would look orphaned.
            return
    for account_id, directory in list_account_directories(storage_directory).items():
        async with database() as db:
            account = await db.get(Account, account_id)
            referenced_names = set(
                await db.scalars(select(Trip.track_file_name).filter_by(account_id=account_id))
            )
        delete_orphaned_files(directory, referenced_names)
        if account is None:
            delete_directory_if_empty(directory)


async def purge_stale_data(settings: Settings) -> None:
    async with open_database(settings.database_url) as database:
        await purge_expired_rows(database)
        await purge_orphaned_files(database, settings.storage_directory)
