import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from meguri.clock import get_today
from meguri.errors import FieldErrorCode
from meguri.schemas import TRIMMED, Schema, build_field_error, parse_normalized_text
from meguri.vocabularies import JobCategory, Prefecture

MIN_AGE = 15
KATAKANA_PATTERN = "^[ァ-ヺーヽヾ・ ]+$"
HIRAGANA_TO_KATAKANA = {
    code_point: code_point + 0x60 for code_point in range(ord("ぁ"), ord("ゖ") + 1)
}


def parse_kana(value: object) -> str:
    kana = parse_normalized_text(value).translate(HIRAGANA_TO_KATAKANA)
    # NFKC turns a separately typed voicing mark into a space and a combining mark.
    kana = parse_normalized_text(re.sub(" (?=[\u3099\u309a])", "", kana))
    kana = " ".join(re.sub("[-\u2010-\u2015\u2212]", "ー", kana).split())
    if kana and not re.fullmatch(KATAKANA_PATTERN, kana):
        raise build_field_error(FieldErrorCode.INVALID_KANA)
    return kana


def parse_year_count(value: object) -> object:
    """Accept a number as typed, such as `１９９０年`; blank text is no value."""
    if isinstance(value, str):
        return parse_normalized_text(value).removesuffix("年") or None
    if isinstance(value, bool):
        raise build_field_error(FieldErrorCode.INVALID)
    return value


def require_value(value: object) -> object:
    if value is None or value == "":
        raise build_field_error(FieldErrorCode.REQUIRED)
    return value


def check_minimum_age(birth_year: int) -> int:
    if birth_year > get_today().year - MIN_AGE:
        raise build_field_error(FieldErrorCode.OUT_OF_RANGE)
    return birth_year


def deduplicate_skills(skills: list[str]) -> list[str]:
    return list(dict.fromkeys(skill for skill in skills if skill))


Name = Annotated[str, Field(min_length=1, max_length=50), TRIMMED]
Skill = Annotated[str, Field(max_length=40), TRIMMED]


class ProfileRequest(Schema):
    family_name: Name
    given_name: Name
    kana: Annotated[
        str,
        Field(min_length=1, max_length=100, pattern=KATAKANA_PATTERN),
        BeforeValidator(parse_kana),
    ]
    birth_year: Annotated[
        int,
        Field(ge=1920, json_schema_extra={"x-minimum-age": MIN_AGE}),
        BeforeValidator(require_value),
        BeforeValidator(parse_year_count),
        AfterValidator(check_minimum_age),
    ]
    prefecture: Prefecture | None = None
    current_job: Annotated[str, Field(max_length=100), TRIMMED] = ""
    years_experience: Annotated[
        Annotated[int, Field(ge=0, le=70)] | None, BeforeValidator(parse_year_count)
    ] = None
    desired_category: Annotated[JobCategory, BeforeValidator(require_value)]
    skills: Annotated[
        list[Skill], Field(max_length=30), AfterValidator(deduplicate_skills)
    ] = []  # noqa: RUF012
    summary: Annotated[str, Field(max_length=800), TRIMMED] = ""


class ProfileResponse(Schema):
    """Also the exact shape of a snapshot shared with a company."""

    family_name: str
    given_name: str
    kana: str
    birth_year: int
    prefecture: Prefecture | None
    current_job: str
    years_experience: int | None
    desired_category: JobCategory
    skills: list[str]
    summary: str
