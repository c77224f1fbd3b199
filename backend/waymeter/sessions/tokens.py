import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from waymeter.errors import InvalidTokenError
from waymeter.hashing import compute_hmac

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), JWT_ALGORITHM)


def encode_access_token(secret: SecretStr, session_id: UUID) -> str:
    claims = {"sub": str(session_id), "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(secret), JWT_ALGORITHM)


def decode_access_token(secret: SecretStr, access_token: str) -> UUID:
    """Return the session ID of a correctly signed, unexpired token."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(secret),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(claims["sub"])


def generate_refresh_token() -> str:
    return secrets.token_hex(32)


def derive_next_refresh_token(secret: SecretStr, refresh_token: str) -> str:
    """Derive the successor, so that retries of one refresh agree in whatever order they arrive."""
    return compute_hmac(secret, "refresh-token", refresh_token)


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
