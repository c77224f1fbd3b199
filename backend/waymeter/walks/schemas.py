from uuid import UUID

from pydantic import Field

from waymeter.schemas import ApiModel, NonNegativeFloat, Timestamp


class WalkUpload(ApiModel):
    started_at: Timestamp
    ended_at: Timestamp
    steps: int = Field(ge=0, lt=2**31)
    distance_m: NonNegativeFloat
    kcal: NonNegativeFloat
    elapsed_s: NonNegativeFloat
    max_speed_ms: NonNegativeFloat


class WalkSummary(WalkUpload):
    id: UUID
