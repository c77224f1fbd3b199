"""Tells a device that its account's feed has advanced. docs/api.md describes the protocol."""

import asyncio
import logging
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from waymeter.changes.schemas import AuthenticateMessage
from waymeter.error_responses import OUTAGE_ERRORS
from waymeter.errors import InvalidTokenError
from waymeter.resources import Resources
from waymeter.sessions.authentication import authenticate_token

logger = logging.getLogger(__name__)

# Bounds the time that an anonymous client can hold a socket.
AUTHENTICATION_TIMEOUT_S = 10
# Bounds the time that an idle socket outlives its access token.
TOKEN_CHECK_INTERVAL_S = 60
CLOSE_CODE_UNAUTHORIZED = 4401


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, for which Starlette's `receive_text` has no result."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def forward_events(websocket: WebSocket, resources: Resources, access_token: str) -> None:
    principal = await authenticate_token(resources, access_token)
    async with resources.events.open_subscription(principal.account.id) as subscription:
        await websocket.send_json({"type": "ready"})
        while True:
            event = await subscription.receive_event(TOKEN_CHECK_INTERVAL_S)
            await authenticate_token(resources, access_token)
            if (
                event is not None
                and event.type == "feed_advanced"
                and event.origin_session_id != principal.session_id
            ):
                await websocket.send_json({"type": "changed"})


async def run_protocol(websocket: WebSocket, resources: Resources) -> None:
    """Run until the client disconnects or its token becomes invalid, and raise the cause."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
        message = AuthenticateMessage.model_validate_json(await receive_text(websocket))
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(forward_events(websocket, resources, message.access_token))
        tasks.create_task(wait_for_disconnect(websocket))


async def serve_websocket(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    close_code: int | None = None
    try:
        await run_protocol(websocket, resources)
    except* (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* InvalidTokenError:
        close_code = CLOSE_CODE_UNAUTHORIZED
    except* OUTAGE_ERRORS as errors:
        logger.error("Closing a WebSocket: %s", errors.exceptions[0])
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
