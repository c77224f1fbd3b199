from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from waymeter.accounts.models import AccountForeignKey
from waymeter.database import Base


class Walk(Base):
    __tablename__ = "walks"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    steps: Mapped[int]
    distance_m: Mapped[float]
    kcal: Mapped[float]
    elapsed_s: Mapped[float]
    max_speed_ms: Mapped[float]
