from uuid import UUID

from pydantic import Field

from waymeter.schemas import ApiModel, Timestamp


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(min_length=1, max_length=256)


class SignedInDevice(ApiModel):
    id: UUID
    name: str
    signed_in_at: Timestamp
    last_active_at: Timestamp = Field(description="The latest sign-in or token refresh.")
    is_current: bool
