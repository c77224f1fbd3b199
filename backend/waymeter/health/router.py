from fastapi import APIRouter
from sqlalchemy import select

from waymeter import __version__
from waymeter.accounts.models import Account
from waymeter.errors import ErrorCode, ServiceError
from waymeter.health.schemas import HealthStatus, ServerVersion
from waymeter.resources import ResourcesDep

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health() -> HealthStatus:
    """Succeed while the process runs."""
    return HealthStatus(status="ok")


@router.get("/ready")
async def check_readiness(resources: ResourcesDep) -> HealthStatus:
    """Succeed if PostgreSQL, Redis and the storage directory are usable."""
    async with resources.database() as db:
        await db.execute(select(Account.id).limit(1))
    await resources.redis.ping()  # type: ignore[misc]  # Annotated as sync or async.
    if not await resources.track_storage.is_writable():
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "STORAGE_DIRECTORY is not writable.")
    return HealthStatus(status="ok")


@router.get("/version")
async def get_version(resources: ResourcesDep) -> ServerVersion:
    """Identify the service. The app calls this before it sends any credential."""
    return ServerVersion(
        service="waymeter",
        version=__version__,
        api_version=1,
        registration_open=resources.settings.registration_open,
        mail_enabled=resources.settings.mail_enabled,
    )
