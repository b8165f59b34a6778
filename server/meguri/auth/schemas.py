import re
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from meguri.auth.models import EMAIL_PATTERN, Role
from meguri.errors import FieldErrorCode
from meguri.schemas import Schema, build_field_error, parse_normalized_text
from meguri.vocabularies import Language


def parse_email(value: object) -> str:
    email = parse_normalized_text(value).lower()
    if not email:
        raise build_field_error(FieldErrorCode.REQUIRED)
    if not re.fullmatch(EMAIL_PATTERN, email):
        raise build_field_error(FieldErrorCode.INVALID_EMAIL)
    return email


def parse_sign_in_code(value: object) -> str:
    return re.sub(r"[\s-]", "", parse_normalized_text(value))


class SignInCodeRequest(Schema):
    email: Annotated[
        str, Field(max_length=254, pattern=EMAIL_PATTERN), BeforeValidator(parse_email)
    ]
    language: Language | None = None


class VerifyRequest(SignInCodeRequest):
    code: Annotated[
        str, Field(min_length=1, max_length=20), BeforeValidator(parse_sign_in_code)
    ]


class SignInCodeResponse(Schema):
    expires_in_seconds: int


class SessionResponse(Schema):
    token: str
    role: Role
    user_id: UUID
