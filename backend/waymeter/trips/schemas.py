from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from waymeter.schemas import ApiModel, NonNegativeFloat, StorableText, Timestamp

# Ten hours at 1 Hz; the app thins longer trips.
MAX_POINT_COUNT = 36_000
# The range of a JavaScript Date.
MAX_EPOCH_MS = 8_640_000_000_000_000

TripName = Annotated[StorableText, Field(min_length=1, max_length=100)]


# A TypedDict validates faster than a model, which matters at 36,000 points.
@with_config(ConfigDict(strict=True, allow_inf_nan=False))
class TrackPoint(TypedDict):
    t: Annotated[int, Field(ge=-MAX_EPOCH_MS, le=MAX_EPOCH_MS, description="Epoch milliseconds.")]
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]
    altM: float | None
    speedMs: NonNegativeFloat
    accuracyM: NonNegativeFloat
    headingDeg: Annotated[float, Field(ge=0, le=360)] | None
    segmentIndex: Annotated[int, Field(ge=0, lt=2**31)]


Track = Annotated[list[TrackPoint], Field(max_length=MAX_POINT_COUNT, fail_fast=True)]


class TripFields(ApiModel):
    """The phone's own statistics. `endedAt` precedes `startedAt` if its clock was set back."""

    name: TripName
    started_at: Timestamp
    ended_at: Timestamp
    distance_m: NonNegativeFloat
    gap_distance_m: NonNegativeFloat
    max_speed_ms: NonNegativeFloat
    avg_speed_ms: NonNegativeFloat
    moving_avg_ms: NonNegativeFloat
    moving_s: NonNegativeFloat
    idle_s: NonNegativeFloat
    paused_s: NonNegativeFloat
    point_count: int = Field(ge=0, le=MAX_POINT_COUNT)


class TripUpload(TripFields):
    track: UploadFile = Field(
        description="A JSON array of `pointCount` TrackPoint objects.",
        json_schema_extra={"format": "binary"},
    )


class TripSummary(TripFields):
    id: UUID


class RenameTripRequest(ApiModel):
    name: TripName
