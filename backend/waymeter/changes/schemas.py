from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waymeter.changes.models import RecordType
from waymeter.schemas import ApiModel
from waymeter.trips.schemas import TripSummary
from waymeter.walks.schemas import WalkSummary


class TripChange(ApiModel):
    type: Literal["trip"]
    trip: TripSummary


class WalkChange(ApiModel):
    type: Literal["walk"]
    walk: WalkSummary


class Tombstone(ApiModel):
    type: Literal["tombstone"]
    record_type: RecordType
    record_id: UUID


FeedEntry = Annotated[TripChange | WalkChange | Tombstone, Field(discriminator="type")]


class ChangePage(ApiModel):
    changes: list[FeedEntry]
    cursor: str | None = Field(
        description="The position after this page. Null while the account has no changes."
    )
    has_more: bool


class AuthenticateMessage(ApiModel):
    """The client's first WebSocket message."""

    type: Literal["authenticate"]
    access_token: str
