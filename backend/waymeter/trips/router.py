from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Response

from waymeter.resources import ResourcesDep
from waymeter.sessions.authentication import VerifiedPrincipalDep
from waymeter.trips import service
from waymeter.trips.schemas import RenameTripRequest, TrackPoint, TripSummary, TripUpload

# 36,000 points with every number at full precision take about 8 MiB.
MAX_UPLOAD_BYTES = 10 * 1024 * 1024

router = APIRouter(prefix="/trips/{tripId}", tags=["trips"])

TripId = Annotated[UUID, Path(alias="tripId")]


@router.put("", max_body_size=MAX_UPLOAD_BYTES)
async def upload_trip(
    trip_id: TripId,
    body: Annotated[TripUpload, File()],
    principal: VerifiedPrincipalDep,
    resources: ResourcesDep,
) -> TripSummary:
    """Store a finished trip. A repeated upload changes nothing and returns the stored trip.

    A deleted trip gets 409 `record_deleted`.
    """
    return await service.upload_trip(resources, principal, trip_id, body)


@router.get("")
async def get_trip(
    trip_id: TripId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> TripSummary:
    return await service.get_trip(resources, principal.account.id, trip_id)


@router.get("/track", response_model=list[TrackPoint])
async def download_track(
    trip_id: TripId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> Response:
    """Return the points in their uploaded order, with `Content-Encoding: gzip`."""
    return Response(
        await service.read_gzipped_track(resources, principal.account.id, trip_id),
        media_type="application/json",
        headers={"Content-Encoding": "gzip", "Cache-Control": "no-store"},
    )


@router.patch("")
async def rename_trip(
    trip_id: TripId,
    body: RenameTripRequest,
    principal: VerifiedPrincipalDep,
    resources: ResourcesDep,
) -> TripSummary:
    """The last rename to arrive wins. A deleted trip gets 409 `record_deleted`."""
    return await service.rename_trip(resources, principal, trip_id, body.name)


@router.delete("", status_code=204)
async def delete_trip(
    trip_id: TripId, principal: VerifiedPrincipalDep, resources: ResourcesDep
) -> None:
    """Write a tombstone, also for an ID that was never uploaded. Idempotent."""
    await service.delete_trip(resources, principal, trip_id)
