from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from waymeter.accounts.models import Account
from waymeter.errors import ErrorCode, InvalidTokenError, ServiceError
from waymeter.resources import Resources, ResourcesDep
from waymeter.sessions.models import DeviceSession
from waymeter.sessions.tokens import decode_access_token

bearer_scheme = HTTPBearer(scheme_name="accessToken", bearerFormat="JWT")


@dataclass(frozen=True)
class Principal:
    """The sender of a request. `account` is a snapshot; writers call `lock_account`."""

    account: Account
    session_id: UUID


async def authenticate_token(resources: Resources, access_token: str) -> Principal:
    """Read the session on every call, so that revocation takes effect at once."""
    session_id = decode_access_token(resources.settings.token_secret, access_token)
    async with resources.database() as db:
        account = await db.scalar(
            select(Account).join(DeviceSession).where(DeviceSession.id == session_id)
        )
    if account is None:
        raise InvalidTokenError
    return Principal(account, session_id)


async def get_principal(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(bearer_scheme)],
    resources: ResourcesDep,
) -> Principal:
    return await authenticate_token(resources, credentials.credentials)


PrincipalDep = Annotated[Principal, Depends(get_principal)]


async def get_verified_principal(principal: PrincipalDep) -> Principal:
    if not principal.account.email_verified:
        raise ServiceError(ErrorCode.EMAIL_NOT_VERIFIED, "The account's email is not verified.")
    return principal


VerifiedPrincipalDep = Annotated[Principal, Depends(get_verified_principal)]
