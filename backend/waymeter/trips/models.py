from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from waymeter.accounts.models import AccountForeignKey
from waymeter.database import Base


class Trip(Base):
    __tablename__ = "trips"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    distance_m: Mapped[float]
    gap_distance_m: Mapped[float]
    max_speed_ms: Mapped[float]
    avg_speed_ms: Mapped[float]
    moving_avg_ms: Mapped[float]
    moving_s: Mapped[float]
    idle_s: Mapped[float]
    paused_s: Mapped[float]
    point_count: Mapped[int]
    track_file_name: Mapped[str]
    track_size_bytes: Mapped[int]
