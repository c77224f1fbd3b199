from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waymeter.schemas import ApiModel, DeviceName, NonNegativeFloat, StorableText, Timestamp

HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class DeviceSettings(ApiModel):
    unit: Literal["mph", "kmh", "ms", "kn"]
    decimals: Literal[0, 1, 2]
    distance_units: Literal["auto", "imperial", "nautical"]
    layout_id: StorableText = Field(min_length=1, max_length=64)
    hud_mirror: bool
    text_color: HexColor
    bg_color: HexColor
    vibrate: bool
    sound: bool
    weight_kg: float = Field(gt=0)
    step_length_m: float = Field(gt=0)
    top_speed_ms: NonNegativeFloat | None
    auto_start_trips: bool


class SpeedLimit(ApiModel):
    id: StorableText = Field(min_length=1, max_length=64)
    label: StorableText = Field(max_length=30)
    min_ms: NonNegativeFloat | None
    max_ms: NonNegativeFloat | None
    enabled: bool
    created_at: Timestamp


class DeviceBackupUpload(ApiModel):
    device_name: DeviceName
    odometer_m: NonNegativeFloat
    settings: DeviceSettings
    limits: list[SpeedLimit] = Field(max_length=5)


class StoredDeviceBackup(DeviceBackupUpload):
    installation_id: UUID
    updated_at: Timestamp = Field(description="The server's time of the latest upload.")
