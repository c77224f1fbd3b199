from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from waymeter.accounts import service
from waymeter.accounts.models import CodePurpose
from waymeter.accounts.schemas import (
    AccountSummary,
    ChangePasswordRequest,
    DeleteAccountRequest,
    PasswordResetCodeRequest,
    RegisterRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignInResponse,
    VerifyEmailRequest,
)
from waymeter.resources import ResourcesDep
from waymeter.sessions.authentication import PrincipalDep

router = APIRouter(tags=["accounts"])


async def get_client_ip(request: Request) -> str:
    """Behind a trusted proxy, uvicorn sets `request.client` from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientIpDep = Annotated[str, Depends(get_client_ip)]


@router.post("/auth/register", status_code=201)
async def register_account(
    body: RegisterRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> SignInResponse:
    """Create an account, sign this device in, and mail a code unless `emailVerified` is true."""
    await resources.rate_limiter.count_registration(client_ip)
    return await service.register_account(resources, body)


@router.post("/auth/sign-in")
async def sign_in(
    body: SignInRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> SignInResponse:
    await resources.rate_limiter.count_credential_check(client_ip)
    return await service.sign_in(resources, body)


@router.post("/auth/password-reset-code", status_code=202, response_class=Response)
async def request_password_reset_code(
    body: PasswordResetCodeRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> None:
    """Mail a code if the email has an account. The response is the same if it has none."""
    await resources.rate_limiter.count_mail_request(client_ip)
    await service.request_code(resources, body.email, CodePurpose.RESET_PASSWORD)


@router.post("/auth/reset-password", status_code=204)
async def reset_password(
    body: ResetPasswordRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> None:
    """Set a new password and sign out every device."""
    await resources.rate_limiter.count_credential_check(client_ip)
    await service.reset_password(resources, body)


@router.get("/account")
async def get_account(principal: PrincipalDep, resources: ResourcesDep) -> AccountSummary:
    return service.summarize_account(principal.account, resources.settings)


@router.post("/account/verification-code", status_code=202, response_class=Response)
async def request_verification_code(
    principal: PrincipalDep, client_ip: ClientIpDep, resources: ResourcesDep
) -> None:
    """Mail a new verification code, which replaces the previous one."""
    await resources.rate_limiter.count_mail_request(client_ip)
    await service.request_code(resources, principal.account.email, CodePurpose.VERIFY_EMAIL)


@router.post("/account/verify-email", status_code=204)
async def verify_email(
    body: VerifyEmailRequest, principal: PrincipalDep, resources: ResourcesDep
) -> None:
    await service.verify_email(resources, principal, body.code)


@router.post("/account/change-password", status_code=204)
async def change_password(
    body: ChangePasswordRequest,
    principal: PrincipalDep,
    client_ip: ClientIpDep,
    resources: ResourcesDep,
) -> None:
    """Set a new password and sign out the other devices."""
    await resources.rate_limiter.count_credential_check(client_ip)
    await service.change_password(resources, principal, body)


@router.post("/account/delete", status_code=204)
async def delete_account(
    body: DeleteAccountRequest,
    principal: PrincipalDep,
    client_ip: ClientIpDep,
    resources: ResourcesDep,
) -> None:
    """Delete the account with all its rows and files."""
    await resources.rate_limiter.count_credential_check(client_ip)
    await service.delete_account(resources, principal, body.password)
