from typing import Literal

from pydantic import Field

from waymeter.schemas import ApiModel


class HealthStatus(ApiModel):
    status: Literal["ok"]


class ServerVersion(ApiModel):
    service: Literal["waymeter"]
    version: str
    api_version: int
    registration_open: bool
    mail_enabled: bool = Field(
        description="If false, accounts start verified and passwords cannot be reset."
    )
