from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    EMAIL_NOT_VERIFIED = auto()
    MAIL_DISABLED = auto()
    QUOTA_EXCEEDED = auto()
    REGISTRATION_CLOSED = auto()
    WRONG_PASSWORD = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    RECORD_DELETED = auto()
    INVALID_CURSOR = auto()
    BODY_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ServiceError(Exception):
    """A refused operation. `error_responses` maps its code to an HTTP status."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class InvalidTokenError(ServiceError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "The token is invalid, expired or revoked.")


class RateLimitError(ServiceError):
    def __init__(self, retry_after_s: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"Too many requests; retry in {retry_after_s} s.")
        self.retry_after_s = retry_after_s
