from datetime import UTC, datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waymeter.errors import InvalidTokenError
from waymeter.resources import Resources
from waymeter.sessions.authentication import Principal
from waymeter.sessions.models import DeviceSession
from waymeter.sessions.schemas import SignedInDevice, TokenPair
from waymeter.sessions.tokens import (
    REFRESH_TOKEN_LIFETIME,
    derive_next_refresh_token,
    encode_access_token,
    generate_refresh_token,
    hash_refresh_token,
)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    """Accept a token until its successor is used, since a refresh response can be lost."""
    token_hash = hash_refresh_token(refresh_token)
    return or_(
        DeviceSession.refresh_token_hash == token_hash,
        DeviceSession.previous_refresh_token_hash == token_hash,
    )


async def create_session(
    db: AsyncSession, secret: SecretStr, account_id: UUID, device_name: str
) -> TokenPair:
    refresh_token = generate_refresh_token()
    session = DeviceSession(
        account_id=account_id,
        device_name=device_name,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
    )
    db.add(session)
    await db.flush()
    return TokenPair(
        access_token=encode_access_token(secret, session.id), refresh_token=refresh_token
    )


async def delete_sessions(
    db: AsyncSession, account_id: UUID, except_session_id: UUID | None = None
) -> None:
    await db.execute(
        delete(DeviceSession).where(
            DeviceSession.account_id == account_id,
            DeviceSession.id.is_distinct_from(except_session_id),
        )
    )


async def refresh_tokens(resources: Resources, refresh_token: str) -> TokenPair:
    secret = resources.settings.token_secret
    next_refresh_token = derive_next_refresh_token(secret, refresh_token)
    async with resources.database.begin() as db:
        session_id = await db.scalar(
            update(DeviceSession)
            .where(match_refresh_token(refresh_token), DeviceSession.expires_at > func.now())
            .values(
                refresh_token_hash=hash_refresh_token(next_refresh_token),
                previous_refresh_token_hash=hash_refresh_token(refresh_token),
                refreshed_at=func.now(),
                expires_at=func.now() + REFRESH_TOKEN_LIFETIME,
            )
            .returning(DeviceSession.id)
        )
    if session_id is None:
        raise InvalidTokenError
    return TokenPair(
        access_token=encode_access_token(secret, session_id), refresh_token=next_refresh_token
    )


async def sign_out(resources: Resources, refresh_token: str) -> None:
    async with resources.database.begin() as db:
        account_id = await db.scalar(
            delete(DeviceSession)
            .where(match_refresh_token(refresh_token))
            .returning(DeviceSession.account_id)
        )
    if account_id is not None:
        await resources.events.publish_sessions_revoked(account_id)


async def list_devices(resources: Resources, principal: Principal) -> list[SignedInDevice]:
    async with resources.database() as db:
        sessions = await db.scalars(
            select(DeviceSession)
            .where(
                DeviceSession.account_id == principal.account.id,
                DeviceSession.expires_at > func.now(),
            )
            .order_by(DeviceSession.refreshed_at.desc())
        )
        return [
            SignedInDevice(
                id=session.id,
                name=session.device_name,
                signed_in_at=session.created_at,
                last_active_at=session.refreshed_at,
                is_current=session.id == principal.session_id,
            )
            for session in sessions
        ]


async def revoke_device(resources: Resources, principal: Principal, session_id: UUID) -> None:
    async with resources.database.begin() as db:
        await db.execute(
            delete(DeviceSession).filter_by(account_id=principal.account.id, id=session_id)
        )
    await resources.events.publish_sessions_revoked(principal.account.id)


async def revoke_other_devices(resources: Resources, principal: Principal) -> None:
    async with resources.database.begin() as db:
        await delete_sessions(db, principal.account.id, except_session_id=principal.session_id)
    await resources.events.publish_sessions_revoked(principal.account.id)
