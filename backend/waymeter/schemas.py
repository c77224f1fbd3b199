"""The base model and the field types that several features share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def format_timestamp(timestamp: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app gets back the string that it sent."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# The bounds admit any wrong phone clock, and keep time zone conversion from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
]
NonNegativeFloat = Annotated[float, Field(ge=0)]
# PostgreSQL cannot store NUL in text or in JSONB.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
DeviceName = Annotated[StorableText, Field(min_length=1, max_length=100)]
