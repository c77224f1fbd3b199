from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from waymeter.resources import ResourcesDep
from waymeter.sessions.authentication import VerifiedPrincipalDep
from waymeter.walks import service
from waymeter.walks.schemas import WalkSummary, WalkUpload

router = APIRouter(prefix="/walks/{walkId}", tags=["walks"])

WalkId = Annotated[UUID, Path(alias="walkId")]


@router.put("")
async def upload_walk(
    walk_id: WalkId, body: WalkUpload, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> WalkSummary:
    """Store a walk. A repeated upload changes nothing and returns the stored walk.

    A deleted walk gets 409 `record_deleted`.
    """
    return await service.upload_walk(resources, principal, walk_id, body)


@router.get("")
async def get_walk(
    walk_id: WalkId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> WalkSummary:
    return await service.get_walk(resources, principal.account.id, walk_id)


@router.delete("", status_code=204)
async def delete_walk(
    walk_id: WalkId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> None:
    """Write a tombstone, also for an ID that was never uploaded. Idempotent."""
    await service.delete_walk(resources, principal, walk_id)
