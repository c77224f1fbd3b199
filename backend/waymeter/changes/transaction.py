from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.accounts.locking import lock_account
from waymeter.accounts.models import Account
from waymeter.changes.models import Change, RecordType
from waymeter.errors import ErrorCode, ServiceError
from waymeter.resources import Resources
from waymeter.sessions.authentication import Principal


@dataclass
class RecordTransaction:
    """A transaction that writes one trip or walk together with its change log entry."""

    db: AsyncSession
    account: Account
    record_type: RecordType
    record_id: UUID
    has_changed: bool = False

    async def has_tombstone(self) -> bool:
        return bool(await self.db.scalar(select(Change.is_deletion).where(self._match_latest())))

    async def reject_deleted_record(self) -> None:
        if await self.has_tombstone():
            raise ServiceError(
                ErrorCode.RECORD_DELETED, f"The {self.record_type} {self.record_id} was deleted."
            )

    async def write_tombstone(self) -> None:
        if not await self.has_tombstone():
            await self.append_change(is_deletion=True)

    async def append_change(self, *, is_deletion: bool = False) -> None:
        await self.db.execute(update(Change).where(self._match_latest()).values(is_latest=False))
        self.db.add(
            Change(
                account_id=self.account.id,
                record_type=self.record_type,
                record_id=self.record_id,
                is_deletion=is_deletion,
            )
        )
        self.has_changed = True

    def _match_latest(self) -> ColumnElement[bool]:
        return and_(
            Change.account_id == self.account.id,
            Change.record_type == self.record_type,
            Change.record_id == self.record_id,
            Change.is_latest,
        )


@asynccontextmanager
async def begin_record_transaction(
    resources: Resources, principal: Principal, record_type: RecordType, record_id: UUID
) -> AsyncIterator[RecordTransaction]:
    """Hold the account lock until commit, then notify the account's other devices."""
    async with resources.database.begin() as db:
        account = await lock_account(db, principal.account.id)
        transaction = RecordTransaction(db, account, record_type, record_id)
        yield transaction
    if transaction.has_changed:
        await resources.events.publish_feed_advanced(account.id, principal.session_id)
