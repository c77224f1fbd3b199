import math
import time

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from waymeter.config import Settings
from waymeter.errors import RateLimitError
from waymeter.hashing import compute_hmac


class RateLimiter:
    """Each `count_` method counts one request and raises RateLimitError above the limit."""

    def __init__(self, redis: Redis, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}rate-limits",
            # A documented option that the library's annotation omits.
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = MovingWindowRateLimiter(storage)
        self._settings = settings

    async def count_registration(self, client_ip: str) -> None:
        await self._count_request(self._settings.registration_rate_limit, "register", client_ip)

    async def count_credential_check(self, client_ip: str) -> None:
        await self._count_request(self._settings.sign_in_rate_limit, "credentials", client_ip)

    async def count_mail_request(self, client_ip: str) -> None:
        await self._count_request(self._settings.mail_rate_limit, "mail", client_ip)

    async def count_mail_recipient(self, email: str) -> None:
        """Bound the mail, and so the code guesses, for one address from any number of IPs."""
        email_hash = compute_hmac(self._settings.token_secret, "rate-limit", email)
        await self._count_request(self._settings.mail_rate_limit, "recipient", email_hash)

    async def _count_request(self, rate_limit: str, *key_parts: str) -> None:
        limit = limits.parse(rate_limit)
        if not await self._limiter.hit(limit, *key_parts):
            window = await self._limiter.get_window_stats(limit, *key_parts)
            raise RateLimitError(max(1, math.ceil(window.reset_time - time.time())))
