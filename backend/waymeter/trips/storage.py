import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

TRACK_FILE_SUFFIX = ".json.gz"


def sync_directory(directory: Path) -> None:
    """Make the directory's entries survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class TrackStorage:
    """Immutable track files, at `<root>/<account ID>/<trip ID>.<upload ID>.json.gz`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_track(self, account_id: UUID, trip_id: UUID, content: bytes) -> str:
        """Write a file atomically and durably, and return its name.

        The name is unique, so concurrent uploads of one trip never touch each other's file.
        """
        directory = self._get_account_directory(account_id)
        file_name = f"{trip_id}.{uuid4().hex}{TRACK_FILE_SUFFIX}"
        temporary_name = f"{file_name}.tmp"
        await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)
        try:
            async with aiofiles.open(directory / temporary_name, "wb") as file:
                await file.write(content)
                await file.flush()
                await to_thread.run_sync(os.fsync, file.fileno())
            await aiofiles.os.replace(directory / temporary_name, directory / file_name)
        except OSError:
            await self.delete_track(account_id, temporary_name)
            raise
        await to_thread.run_sync(sync_directory, directory)
        await to_thread.run_sync(sync_directory, self._root_directory)
        return file_name

    async def read_track(self, account_id: UUID, file_name: str) -> bytes:
        async with aiofiles.open(self._get_account_directory(account_id) / file_name, "rb") as file:
            return await file.read()

    async def delete_track(self, account_id: UUID, file_name: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_account_directory(account_id) / file_name)

    async def delete_account_directory(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await to_thread.run_sync(shutil.rmtree, self._get_account_directory(account_id))

    async def is_writable(self) -> bool:
        return await aiofiles.os.access(self._root_directory, os.W_OK)

    def _get_account_directory(self, account_id: UUID) -> Path:
        return self._root_directory / str(account_id)
