"""The account row is the mutex of everything that the account owns.

Holding it until commit serializes an account's writes. Tombstone, quota and attempt checks
therefore cannot race, and changes commit in the order of their sequence numbers.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.accounts.models import Account
from waymeter.errors import InvalidTokenError


async def lock_account(db: AsyncSession, account_id: UUID) -> Account:
    account = await db.get(Account, account_id, with_for_update=True)
    if account is None:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError
    return account


async def lock_account_by_email(db: AsyncSession, email: str) -> Account | None:
    return await db.scalar(select(Account).where(Account.email == email).with_for_update())
