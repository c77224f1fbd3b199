from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from waymeter.changes import service
from waymeter.changes.schemas import ChangePage
from waymeter.changes.websocket import serve_websocket
from waymeter.resources import ResourcesDep
from waymeter.schemas import StorableText
from waymeter.sessions.authentication import VerifiedPrincipalDep

router = APIRouter(prefix="/changes", tags=["changes"])


@router.get("")
async def list_changes(
    principal: VerifiedPrincipalDep,
    resources: ResourcesDep,
    cursor: StorableText | None = None,
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
) -> ChangePage:
    """List the current state of each record that changed after `cursor`, oldest change first.

    An unknown cursor gets 410 `invalid_cursor`.
    """
    return await service.list_changes(resources, principal.account.id, cursor, limit)


@router.websocket("/live")
async def watch_changes(websocket: WebSocket, resources: ResourcesDep) -> None:
    await serve_websocket(websocket, resources)
