from anyio import to_thread
from passlib.context import CryptContext


class PasswordHasher:
    """Runs bcrypt in a thread, because one hash would block the event loop for about 0.3 s."""

    def __init__(self, bcrypt_rounds: int) -> None:
        self._context = CryptContext(schemes=["bcrypt"], bcrypt__rounds=bcrypt_rounds)
        # passlib creates its dummy hash on first use, which would double that request's time.
        self._context.dummy_verify()

    async def hash_password(self, password: str) -> str:
        return await to_thread.run_sync(self._context.hash, password)

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """Take as long without `password_hash` as with it, so timing reveals no account."""
        return await to_thread.run_sync(self._context.verify, password, password_hash)
