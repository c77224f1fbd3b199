from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waymeter.accounts.models import AccountForeignKey
from waymeter.database import Base


class DeviceBackup(Base):
    """Belongs to the account and not to a session, so it outlives a lost phone's revocation."""

    __tablename__ = "device_backups"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    installation_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_name: Mapped[str]
    odometer_m: Mapped[float]
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    limits: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
