from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter
from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis

from waymeter.accounts.passwords import PasswordHasher
from waymeter.accounts.rate_limits import RateLimiter
from waymeter.config import Settings
from waymeter.database import Database, open_database
from waymeter.events import AccountEvents
from waymeter.jobs.queue import create_job_queue
from waymeter.trips.storage import TrackStorage

# Redis answers in milliseconds; a longer wait means that it is down.
REDIS_TIMEOUT_S = 3


@dataclass(frozen=True)
class Resources:
    """The configuration and connections that one API process shares between requests."""

    settings: Settings
    database: Database
    redis: Redis
    events: AccountEvents
    rate_limiter: RateLimiter
    job_queue: Celery
    password_hasher: PasswordHasher
    track_storage: TrackStorage
    track_encoding_limiter: CapacityLimiter


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    settings.storage_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    redis = Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_S)
    async with redis, open_database(settings.database_url) as database:
        with create_job_queue(settings) as job_queue:
            yield Resources(
                settings=settings,
                database=database,
                redis=redis,
                events=AccountEvents(redis, settings.redis_key_prefix),
                rate_limiter=RateLimiter(redis, settings),
                job_queue=job_queue,
                password_hasher=PasswordHasher(settings.bcrypt_rounds),
                track_storage=TrackStorage(settings.storage_directory),
                # Validation holds the GIL: more threads would only add memory and delay others.
                track_encoding_limiter=CapacityLimiter(1),
            )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
