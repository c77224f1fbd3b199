from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.accounts.codes import redeem_code
from waymeter.accounts.locking import lock_account, lock_account_by_email
from waymeter.accounts.models import Account, CodePurpose
from waymeter.accounts.schemas import (
    AccountSummary,
    ChangePasswordRequest,
    RegisterRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignInResponse,
)
from waymeter.config import Settings
from waymeter.errors import ErrorCode, ServiceError
from waymeter.jobs.queue import enqueue_code_mail
from waymeter.resources import Resources
from waymeter.sessions.authentication import Principal
from waymeter.sessions.service import create_session, delete_sessions

INVALID_CODE_MESSAGE = "The code is wrong, expired or already used."


def summarize_account(account: Account, settings: Settings) -> AccountSummary:
    return AccountSummary(
        id=account.id,
        email=account.email,
        email_verified=account.email_verified,
        storage_used_bytes=account.storage_used_bytes,
        storage_quota_bytes=settings.storage_quota,
    )


@asynccontextmanager
async def lock_account_with_password(
    resources: Resources, email: str, password: str, error_code: ErrorCode
) -> AsyncIterator[tuple[AsyncSession, Account]]:
    """Open a transaction on the locked account, or raise `error_code` if `password` is wrong.

    bcrypt runs without a database connection, so the hash is compared again under the lock:
    a password that was reset in the meantime is refused.
    """
    async with resources.database() as db:
        password_hash = await db.scalar(select(Account.password_hash).where(Account.email == email))
    if await resources.password_hasher.verify_password(password, password_hash):
        async with resources.database.begin() as db:
            account = await lock_account_by_email(db, email)
            if account is not None and account.password_hash == password_hash:
                yield db, account
                return
    raise ServiceError(error_code, "The credentials are wrong.")


async def register_account(resources: Resources, request: RegisterRequest) -> SignInResponse:
    settings = resources.settings
    if not settings.registration_open:
        raise ServiceError(ErrorCode.REGISTRATION_CLOSED, "Registration is closed on this server.")
    password_hash = await resources.password_hasher.hash_password(request.password)
    async with resources.database.begin() as db:
        account = await db.scalar(
            insert(Account)
            .values(
                email=request.email,
                email_verified=not settings.mail_enabled,
                password_hash=password_hash,
            )
            .on_conflict_do_nothing()
            .returning(Account)
        )
        if account is None:
            raise ServiceError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.")
        tokens = await create_session(db, settings.token_secret, account.id, request.device_name)
    if settings.mail_enabled:
        await enqueue_code_mail(resources.job_queue, account.email, CodePurpose.VERIFY_EMAIL)
    return SignInResponse(account=summarize_account(account, settings), tokens=tokens)


async def sign_in(resources: Resources, request: SignInRequest) -> SignInResponse:
    settings = resources.settings
    async with lock_account_with_password(
        resources, request.email, request.password, ErrorCode.INVALID_CREDENTIALS
    ) as (db, account):
        tokens = await create_session(db, settings.token_secret, account.id, request.device_name)
    return SignInResponse(account=summarize_account(account, settings), tokens=tokens)


async def request_code(resources: Resources, email: str, purpose: CodePurpose) -> None:
    """Leave the account lookup to the worker, so that the response cannot reveal its result."""
    if not resources.settings.mail_enabled:
        raise ServiceError(ErrorCode.MAIL_DISABLED, "This server is not configured to send mail.")
    await resources.rate_limiter.count_mail_recipient(email)
    await enqueue_code_mail(resources.job_queue, email, purpose)


async def verify_email(resources: Resources, principal: Principal, code: str) -> None:
    """Succeed for a verified account too, so that a request can be retried."""
    async with resources.database.begin() as db:
        account = await lock_account(db, principal.account.id)
        if not account.email_verified:
            account.email_verified = await redeem_code(
                db, resources.settings.token_secret, account.id, CodePurpose.VERIFY_EMAIL, code
            )
    if not account.email_verified:
        raise ServiceError(ErrorCode.INVALID_CODE, INVALID_CODE_MESSAGE)


async def reset_password(resources: Resources, request: ResetPasswordRequest) -> None:
    secret = resources.settings.token_secret
    password_hash = await resources.password_hasher.hash_password(request.new_password)
    async with resources.database.begin() as db:
        account = await lock_account_by_email(db, request.email)
        if account is None or not await redeem_code(
            db, secret, account.id, CodePurpose.RESET_PASSWORD, request.code
        ):
            await db.commit()
            raise ServiceError(ErrorCode.INVALID_CODE, INVALID_CODE_MESSAGE)
        account.password_hash = password_hash
        # The code proves control of the mailbox, also if someone else registered the address.
        account.email_verified = True
        await delete_sessions(db, account.id)
    await resources.events.publish_sessions_revoked(account.id)


async def change_password(
    resources: Resources, principal: Principal, request: ChangePasswordRequest
) -> None:
    password_hash = await resources.password_hasher.hash_password(request.new_password)
    async with lock_account_with_password(
        resources, principal.account.email, request.current_password, ErrorCode.WRONG_PASSWORD
    ) as (db, account):
        account.password_hash = password_hash
        await delete_sessions(db, account.id, except_session_id=principal.session_id)
    await resources.events.publish_sessions_revoked(account.id)


async def delete_account(resources: Resources, principal: Principal, password: str) -> None:
    async with lock_account_with_password(
        resources, principal.account.email, password, ErrorCode.WRONG_PASSWORD
    ) as (db, account):
        await db.delete(account)
    await resources.events.publish_sessions_revoked(account.id)
    await resources.track_storage.delete_account_directory(account.id)
