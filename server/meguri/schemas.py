"""The base schema and the input types that every feature shares."""

import re
import unicodedata
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from meguri.errors import FieldErrorCode

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
MAX_POSTGRES_INTEGER = 2**31 - 1

FIELD_CODE_BY_PYDANTIC_TYPE = {code.value: code for code in FieldErrorCode} | {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "string_unicode": FieldErrorCode.INVALID_CHARACTER,
    "too_long": FieldErrorCode.TOO_MANY,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True
    )

    @classmethod
    def serialize(cls, source: object) -> dict[str, Any]:
        return cls.model_validate(source).model_dump(mode="json", by_alias=True)


def build_field_error(code: FieldErrorCode) -> PydanticCustomError:
    return PydanticCustomError(code.value, code.value)


def get_field_codes(error: ValidationError) -> dict[str, FieldErrorCode]:
    return {
        str(next(iter(detail["loc"]), "body")): FIELD_CODE_BY_PYDANTIC_TYPE.get(
            detail["type"], FieldErrorCode.INVALID
        )
        for detail in error.errors()
    }


def parse_text(value: object) -> str:
    if value is None:
        return ""
    if not isinstance(value, str):
        raise build_field_error(FieldErrorCode.INVALID)
    if UNSTORABLE_CHARACTER.search(value):
        raise build_field_error(FieldErrorCode.INVALID_CHARACTER)
    return value


def parse_trimmed_text(value: object) -> str:
    return parse_text(value).strip()


def parse_normalized_text(value: object) -> str:
    """Convert full-width ASCII and half-width kana to their usual forms."""
    return unicodedata.normalize("NFKC", parse_text(value)).strip()


# In `Annotated`, these follow the `Field` limits: they run first, and the limits
# still reach the OpenAPI document.
VERBATIM = BeforeValidator(parse_text)
TRIMMED = BeforeValidator(parse_trimmed_text)
NORMALIZED = BeforeValidator(parse_normalized_text)

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=100), VERBATIM]
