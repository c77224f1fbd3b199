from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waymeter.accounts.models import AccountForeignKey
from waymeter.database import Base


class RecordType(StrEnum):
    TRIP = auto()
    WALK = auto()


class Change(Base):
    """One write to a trip or a walk. A change with `is_deletion` is the record's tombstone."""

    __tablename__ = "changes"
    __table_args__ = (
        Index(
            "ix_changes_latest_by_record",
            "record_id",
            "account_id",
            "record_type",
            unique=True,
            postgresql_where=text("is_latest"),
        ),
    )

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Random, because a database restored from an older dump issues its sequence numbers again.
    cursor: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    record_type: Mapped[RecordType] = mapped_column(Enum(RecordType, native_enum=False, length=32))
    record_id: Mapped[UUID]
    is_deletion: Mapped[bool]
    # A superseded change leaves the feed, but stays here because a client may hold its cursor.
    is_latest: Mapped[bool] = mapped_column(default=True)
