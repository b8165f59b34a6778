import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field

from meguri.fairs.models import FairStatus, Series
from meguri.schemas import Schema

# Wall-clock time in Japan, as HH:MM.
TimeOfDay = Annotated[str, BeforeValidator(lambda time: f"{time:%H:%M}")]


class SeminarResponse(Schema):
    id: UUID
    title: str
    start_at: TimeOfDay
    end_at: TimeOfDay
    room: str


class FairSummaryResponse(Schema):
    # Keeps the validation aliases, which name model properties, out of OpenAPI.
    model_config = ConfigDict(json_schema_mode_override="serialization")

    id: UUID
    series: Series
    title: str
    date: dt.date
    open_at: TimeOfDay
    close_at: TimeOfDay
    venue_name: str
    venue_address: str
    status: FairStatus = Field(validation_alias="current_status")
    exhibitors_publish_at: dt.datetime = Field(validation_alias="publish_at")
    exhibitors_published: bool
    max_gift_cards: int | None


class FairResponse(FairSummaryResponse):
    consultation_note: str | None
    seminars: list[SeminarResponse]


class FairListResponse(Schema):
    fairs: list[FairResponse]


class FairQuery(Schema):
    fair_id: UUID
