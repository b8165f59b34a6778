"""Error codes of the API and the exception that carries one."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import TypeVar

RowT = TypeVar("RowT")


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    INVALID_SIGN_IN_CODE = auto()
    PROFILE_INCOMPLETE = auto()
    ALREADY_RESERVED = auto()
    FAIR_NOT_RESERVABLE = auto()
    NOT_CANCELLABLE = auto()
    INVALID_TICKET = auto()
    WRONG_DATE = auto()
    WRONG_FAIR = auto()
    TICKET_CANCELLED = auto()
    ALREADY_CHECKED_IN = auto()
    NOT_CHECKED_IN = auto()
    ALREADY_EXITED = auto()
    ALREADY_HANDED_OVER = auto()
    NOT_UNDOABLE = auto()
    SCAN_UNDONE = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    THREAD_BLOCKED = auto()
    THREAD_CLOSED = auto()
    NOTE_CHANGED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    INVALID_CHARACTER = auto()
    INVALID_EMAIL = auto()
    INVALID_KANA = auto()
    OUT_OF_RANGE = auto()
    TOO_LONG = auto()
    TOO_MANY = auto()


# Every other code is a conflict with the current state: 409.
STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_SIGN_IN_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


def get_http_status(code: ErrorCode) -> int:
    return STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT).value


class ApiError(Exception):
    """A coded failure. `details` are optional fields of `ErrorResponse`."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


def require_row(row: RowT | None, entity_name: str) -> RowT:
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No such {entity_name}.")
    return row
