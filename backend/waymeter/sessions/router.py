from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from waymeter.resources import ResourcesDep
from waymeter.sessions import service
from waymeter.sessions.authentication import PrincipalDep
from waymeter.sessions.schemas import RefreshTokenRequest, SignedInDevice, TokenPair

router = APIRouter(tags=["sessions"])

DeviceId = Annotated[UUID, Path(alias="deviceId")]


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshTokenRequest, resources: ResourcesDep) -> TokenPair:
    """Rotate the refresh token. The old one stays valid until the new one is used."""
    return await service.refresh_tokens(resources, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, resources: ResourcesDep) -> None:
    """Revoke the device that holds this refresh token. Idempotent."""
    await service.sign_out(resources, body.refresh_token)


@router.get("/devices")
async def list_devices(principal: PrincipalDep, resources: ResourcesDep) -> list[SignedInDevice]:
    """List the signed-in devices, most recently active first."""
    return await service.list_devices(resources, principal)


@router.delete("/devices", status_code=204)
async def revoke_other_devices(principal: PrincipalDep, resources: ResourcesDep) -> None:
    """Sign out every device but this one."""
    await service.revoke_other_devices(resources, principal)


@router.delete("/devices/{deviceId}", status_code=204)
async def revoke_device(
    device_id: DeviceId, principal: PrincipalDep, resources: ResourcesDep
) -> None:
    """Sign out one device. Idempotent."""
    await service.revoke_device(resources, principal, device_id)
