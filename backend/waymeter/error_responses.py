"""Converts every exception to the API's one error shape."""

import logging
from collections.abc import Mapping, Sequence
from uuid import uuid4

import celery.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from waymeter.errors import ErrorCode, RateLimitError, ServiceError
from waymeter.schemas import ApiModel

logger = logging.getLogger(__name__)

STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.EMAIL_NOT_VERIFIED: 403,
    ErrorCode.MAIL_DISABLED: 403,
    ErrorCode.QUOTA_EXCEEDED: 403,
    ErrorCode.REGISTRATION_CLOSED: 403,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.RECORD_DELETED: 409,
    ErrorCode.INVALID_CURSOR: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
CODE_BY_FRAMEWORK_STATUS = {
    401: ErrorCode.INVALID_TOKEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    celery.exceptions.OperationalError,
    RedisError,
)
# More than any form has fields; keeps the response to a large invalid body small.
MAX_FIELD_ERROR_COUNT = 20


class FieldError(ApiModel):
    location: list[str | int]
    type: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]
    retryable: bool
    request_id: str


def build_error_response(
    code: ErrorCode,
    message: str,
    field_errors: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    status = STATUS_BY_CODE[code]
    body = ErrorResponse(
        code=code,
        message=message,
        field_errors=list(field_errors),
        retryable=status == 429 or status >= 500,
        request_id=uuid4().hex,
    )
    logger.info("Request %s failed with %d %s", body.request_id, status, code)
    response = JSONResponse(body.model_dump(by_alias=True), status, headers)
    response.headers["Cache-Control"] = "no-store"
    if status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_service_error(_: Request, error: ServiceError) -> JSONResponse:
    return build_error_response(error.code, str(error))


async def handle_rate_limit_error(_: Request, error: RateLimitError) -> JSONResponse:
    headers = {"Retry-After": str(error.retry_after_s)}
    return build_error_response(error.code, str(error), headers=headers)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the input, which FastAPI's default handler echoes, passwords included."""
    field_errors = [
        FieldError(location=detail["loc"], type=detail["type"], message=detail["msg"])
        for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    return build_error_response(
        ErrorCode.VALIDATION_FAILED, "The request is invalid; see fieldErrors.", field_errors
    )


async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    return build_error_response(code, error.detail, headers=error.headers)


async def handle_outage(_: Request, error: Exception) -> JSONResponse:
    logger.error("PostgreSQL or Redis is unavailable: %s", error)
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "A backing service is unavailable.")


async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
    # Starlette raises the error again after this response, and uvicorn logs its traceback.
    return build_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error.")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RateLimitError)(handle_rate_limit_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    for error_type in OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
