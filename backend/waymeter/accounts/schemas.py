import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from waymeter.schemas import ApiModel, DeviceName, StorableText
from waymeter.sessions.schemas import TokenPair

# bcrypt's input limit.
MAX_PASSWORD_BYTES = 72


def normalize_password(password: str) -> str:
    """Give an accented letter one encoding, whichever keyboard typed it."""
    normalized_password = unicodedata.normalize("NFC", password)
    if len(normalized_password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return normalized_password


def remove_whitespace(code: str) -> str:
    return "".join(code.split())


# EmailStr strips surrounding whitespace.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[
    StorableText,
    Field(min_length=1, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(normalize_password),
]
NewPassword = Annotated[
    StorableText,
    Field(min_length=8, max_length=MAX_PASSWORD_BYTES, description="At most 72 bytes in UTF-8."),
    AfterValidator(normalize_password),
]
Code = Annotated[
    str,
    Field(min_length=1, max_length=32, description="The 8 mailed digits; whitespace is ignored."),
    AfterValidator(remove_whitespace),
]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword
    device_name: DeviceName


class SignInRequest(ApiModel):
    email: Email
    password: Password
    device_name: DeviceName


class VerifyEmailRequest(ApiModel):
    code: Code


class PasswordResetCodeRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    code: Code
    new_password: NewPassword


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: Password


class AccountSummary(ApiModel):
    id: UUID
    email: str
    email_verified: bool
    storage_used_bytes: int
    storage_quota_bytes: int


class SignInResponse(ApiModel):
    account: AccountSummary
    tokens: TokenPair
