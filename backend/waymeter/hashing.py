import hmac

from pydantic import SecretStr


def compute_hmac(secret: SecretStr, domain: str, message: str) -> str:
    """Return a hex HMAC-SHA256. `domain` separates the uses of the one server secret."""
    key = secret.get_secret_value().encode()
    return hmac.digest(key, f"{domain}:{message}".encode(), "sha256").hex()
