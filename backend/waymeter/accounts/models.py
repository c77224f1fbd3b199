from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from waymeter.database import Base

AccountForeignKey = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool]
    password_hash: Mapped[str]
    storage_used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class CodePurpose(StrEnum):
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()


class OneTimeCode(Base):
    """The latest code mailed to an account for one purpose."""

    __tablename__ = "one_time_codes"

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(
        Enum(CodePurpose, native_enum=False, length=32), primary_key=True
    )
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
