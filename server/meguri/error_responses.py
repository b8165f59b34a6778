"""Converts any exception into the API's `{code, message}` body."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from pydantic import ValidationError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from meguri.errors import ApiError, ErrorCode, FieldErrorCode, get_http_status
from meguri.gate.schemas import VisitorResponse
from meguri.schemas import Schema, get_field_codes

logger = logging.getLogger(__name__)

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.FORBIDDEN: ErrorCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = None
    visitor: VisitorResponse | None = None


def convert_exception(error: BaseException) -> ApiError:
    match error:
        case ApiError():
            return error
        case ValidationError():
            return ApiError(
                ErrorCode.VALIDATION_FAILED,
                "The input has invalid fields.",
                fields=get_field_codes(error),
            )
        case OperationalError() | InterfaceError() | PoolTimeoutError():
            logger.error("Database unavailable: %s", type(error).__name__)
            return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL failed.")
        case _:
            logger.error("Unhandled exception.", exc_info=error)
            return ApiError(ErrorCode.INTERNAL_ERROR, "Unhandled exception.")


def serialize_exception(error: BaseException) -> dict[str, Any]:
    api_error = convert_exception(error)
    body = ErrorResponse.serialize(
        {"code": api_error.code, "message": api_error.message, **api_error.details}
    )
    return {name: value for name, value in body.items() if value is not None}


def handle_exception(error: Exception) -> tuple[dict[str, Any], int]:
    body = serialize_exception(error)
    return body, get_http_status(body["code"])


def handle_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    # APIFlask keeps only the messages of a pydantic error; the codes are in its cause.
    if isinstance(error.__cause__, ValidationError):
        body = serialize_exception(error.__cause__)
    else:
        code = CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = serialize_exception(ApiError(code, str(error.message)))
    return body, error.status_code, error.headers


def init_error_responses(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(Exception, handle_exception)
