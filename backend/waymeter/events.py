import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

logger = logging.getLogger(__name__)


class AccountEvent(BaseModel):
    type: Literal["feed_advanced", "sessions_revoked"]
    origin_session_id: UUID | None = None


class Subscription:
    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub

    async def receive_event(self, timeout_s: float) -> AccountEvent | None:
        """Return the next event, or None after `timeout_s` without one."""
        message = await self._pubsub.get_message(ignore_subscribe_messages=True, timeout=timeout_s)
        return AccountEvent.model_validate_json(message["data"]) if message else None


class AccountEvents:
    """Carries an account's events to its WebSockets in every API process, through Redis."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = key_prefix

    async def publish_feed_advanced(self, account_id: UUID, origin_session_id: UUID) -> None:
        event = AccountEvent(type="feed_advanced", origin_session_id=origin_session_id)
        await self._publish_event(account_id, event)

    async def publish_sessions_revoked(self, account_id: UUID) -> None:
        await self._publish_event(account_id, AccountEvent(type="sessions_revoked"))

    @asynccontextmanager
    async def open_subscription(self, account_id: UUID) -> AsyncIterator[Subscription]:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._get_channel(account_id))
            # The first message is Redis's confirmation; no event after it is missed.
            await pubsub.get_message(timeout=None)
            yield Subscription(pubsub)

    async def _publish_event(self, account_id: UUID, event: AccountEvent) -> None:
        try:
            await self._redis.publish(self._get_channel(account_id), event.model_dump_json())
        except RedisError as error:
            # The write is already committed, and other devices find it on their next pull.
            logger.warning("Could not publish %s: %s", event.type, error)

    def _get_channel(self, account_id: UUID) -> str:
        return f"{self._key_prefix}events:{account_id}"
