"""Single-use codes that prove control of an account's mailbox."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.accounts.models import CodePurpose, OneTimeCode
from waymeter.hashing import compute_hmac

# At the default mail rate limit, 6 digits could be guessed within about a year.
CODE_DIGIT_COUNT = 8
MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.VERIFY_EMAIL: timedelta(hours=24),
    CodePurpose.RESET_PASSWORD: timedelta(minutes=30),
}


def hash_code(secret: SecretStr, account_id: UUID, code: str) -> str:
    # Keyed, because an unkeyed hash of 8 digits is reversed by enumeration.
    return compute_hmac(secret, "one-time-code", f"{account_id}:{code}")


async def issue_code(
    db: AsyncSession, secret: SecretStr, account_id: UUID, purpose: CodePurpose
) -> str:
    """Replace the account's code for `purpose`. The caller holds the account lock."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    await db.merge(
        OneTimeCode(
            account_id=account_id,
            purpose=purpose,
            code_hash=hash_code(secret, account_id, code),
            failed_attempt_count=0,
            expires_at=datetime.now(UTC) + CODE_LIFETIMES[purpose],
        )
    )
    return code


async def redeem_code(
    db: AsyncSession, secret: SecretStr, account_id: UUID, purpose: CodePurpose, code: str
) -> bool:
    """Consume a matching code, or count a failed attempt.

    The caller holds the account lock, and commits on False too, so that the attempt counts.
    """
    stored_code = await db.get(OneTimeCode, (account_id, purpose))
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return False
    if not secrets.compare_digest(stored_code.code_hash, hash_code(secret, account_id, code)):
        stored_code.failed_attempt_count += 1
        return False
    await db.delete(stored_code)
    return True
