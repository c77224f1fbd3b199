from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from waymeter.device_backups import service
from waymeter.device_backups.schemas import DeviceBackupUpload, StoredDeviceBackup
from waymeter.resources import ResourcesDep
from waymeter.sessions.authentication import VerifiedPrincipalDep

router = APIRouter(prefix="/device-backups", tags=["device backups"])

InstallationId = Annotated[UUID, Path(alias="installationId")]


@router.get("")
async def list_device_backups(
    principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> list[StoredDeviceBackup]:
    """List the account's complete device backups, newest first."""
    return await service.list_device_backups(resources, principal.account.id)


@router.put("/{installationId}")
async def save_device_backup(
    installation_id: InstallationId,
    body: DeviceBackupUpload,
    principal: VerifiedPrincipalDep,
    resources: ResourcesDep,
) -> StoredDeviceBackup:
    """Create or replace the backup of one installation."""
    return await service.save_device_backup(resources, principal.account.id, installation_id, body)


@router.delete("/{installationId}", status_code=204)
async def delete_device_backup(
    installation_id: InstallationId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> None:
    """Delete the backup of one installation. Idempotent."""
    await service.delete_device_backup(resources, principal.account.id, installation_id)
