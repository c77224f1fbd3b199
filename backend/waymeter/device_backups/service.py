from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, select

from waymeter.accounts.locking import lock_account
from waymeter.device_backups.models import DeviceBackup
from waymeter.device_backups.schemas import DeviceBackupUpload, StoredDeviceBackup
from waymeter.errors import ErrorCode, ServiceError
from waymeter.resources import Resources

# Far more installations than one person has; keeps the unpaged list small.
MAX_BACKUP_COUNT = 100


async def save_device_backup(
    resources: Resources, account_id: UUID, installation_id: UUID, upload: DeviceBackupUpload
) -> StoredDeviceBackup:
    async with resources.database.begin() as db:
        await lock_account(db, account_id)
        backup = await db.merge(
            DeviceBackup(
                account_id=account_id,
                installation_id=installation_id,
                updated_at=datetime.now(UTC),
                **upload.model_dump(mode="json"),
            )
        )
        result = await db.execute(select(func.count()).where(DeviceBackup.account_id == account_id))
        if result.scalar_one() > MAX_BACKUP_COUNT:
            raise ServiceError(
                ErrorCode.QUOTA_EXCEEDED,
                f"An account can have at most {MAX_BACKUP_COUNT} device backups.",
            )
    return StoredDeviceBackup.model_validate(backup)


async def list_device_backups(resources: Resources, account_id: UUID) -> list[StoredDeviceBackup]:
    async with resources.database() as db:
        backups = await db.scalars(
            select(DeviceBackup)
            .filter_by(account_id=account_id)
            .order_by(DeviceBackup.updated_at.desc())
        )
        return [StoredDeviceBackup.model_validate(backup) for backup in backups]


async def delete_device_backup(
    resources: Resources, account_id: UUID, installation_id: UUID
) -> None:
    async with resources.database.begin() as db:
        await db.execute(
            delete(DeviceBackup).filter_by(account_id=account_id, installation_id=installation_id)
        )
