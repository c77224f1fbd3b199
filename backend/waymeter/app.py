from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, Response
from pydantic.alias_generators import to_camel

from waymeter import __version__
from waymeter.accounts.router import router as accounts_router
from waymeter.changes.router import router as changes_router
from waymeter.config import Settings
from waymeter.device_backups.router import router as device_backups_router
from waymeter.error_responses import ErrorResponse, register_error_handlers
from waymeter.health.router import router as health_router
from waymeter.resources import Resources, open_resources
from waymeter.sessions.router import router as sessions_router
from waymeter.trips.router import router as trips_router
from waymeter.walks.router import router as walks_router

# Applies to every route but the trip upload. The largest valid body is about 3 KiB.
MAX_BODY_BYTES = 64 * 1024


async def disable_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


def create_api_router() -> APIRouter:
    router = APIRouter(
        prefix="/api/v1",
        dependencies=[Depends(disable_caching)],
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed; retry later."},
        },
    )
    router.include_router(health_router)
    router.include_router(accounts_router)
    router.include_router(sessions_router)
    router.include_router(trips_router)
    router.include_router(walks_router)
    router.include_router(device_backups_router)
    router.include_router(changes_router)
    return router


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def provide_resources(_: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with open_resources(settings) as resources:
            yield {"resources": resources}

    app = FastAPI(
        title="Waymeter backup API",
        version=__version__,
        lifespan=provide_resources,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # The schema is published as openapi.json; the documentation pages would load a CDN.
        openapi_url=None,
    )
    register_error_handlers(app)
    app.include_router(create_api_router())
    return app
