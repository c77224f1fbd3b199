"""Storage accounting. Callers hold the account lock."""

from waymeter.accounts.models import Account
from waymeter.errors import ErrorCode, ServiceError

# Covers a record's rows and index entries, so that walks and empty trips count too.
RECORD_OVERHEAD_BYTES = 1024


def reserve_storage(account: Account, quota_bytes: int, file_size_bytes: int = 0) -> None:
    used_bytes = account.storage_used_bytes + RECORD_OVERHEAD_BYTES + file_size_bytes
    if used_bytes > quota_bytes:
        raise ServiceError(
            ErrorCode.QUOTA_EXCEEDED,
            f"The account would use {used_bytes} bytes; its quota is {quota_bytes:d} bytes.",
        )
    account.storage_used_bytes = used_bytes


def release_storage(account: Account, file_size_bytes: int = 0) -> None:
    account.storage_used_bytes -= RECORD_OVERHEAD_BYTES + file_size_bytes
