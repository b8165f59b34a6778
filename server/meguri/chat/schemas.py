from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from meguri.chat.models import ReportReason, Side, ThreadOrigin
from meguri.companies.schemas import CompanySummaryResponse
from meguri.errors import FieldErrorCode
from meguri.pagination import PageResponse, PageSize
from meguri.schemas import (
    MAX_POSTGRES_INTEGER,
    TRIMMED,
    VERBATIM,
    IdempotencyKey,
    Schema,
    build_field_error,
)

MAX_MESSAGE_LENGTH = 1000


def refuse_blank_text(text: str) -> str:
    if not text.strip():
        raise build_field_error(FieldErrorCode.REQUIRED)
    return text


class MessageRequest(Schema):
    """The payload of the `message:send` event."""

    thread_id: UUID
    text: Annotated[
        str,
        Field(max_length=MAX_MESSAGE_LENGTH),
        VERBATIM,
        AfterValidator(refuse_blank_text),
    ]
    client_id: IdempotencyKey


class MessagePageQuery(Schema):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}$")
    limit: PageSize = 40


class ReadRequest(Schema):
    sequence: int = Field(ge=0, le=MAX_POSTGRES_INTEGER)


class ReportRequest(Schema):
    reason: ReportReason
    comment: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), TRIMMED] = ""


class MessagePreviewResponse(Schema):
    side: Side
    text: str
    sent_at: datetime


class MessageResponse(MessagePreviewResponse):
    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str | None
    client_id: str


class MessageListResponse(PageResponse):
    messages: list[MessageResponse]


class ThreadStateResponse(Schema):
    """A thread as one side sees it."""

    id: UUID
    opened_by: ThreadOrigin
    last_activity_at: datetime
    last_message: MessagePreviewResponse | None
    last_sequence: int
    unread_count: int
    peer_read_sequence: int
    blocked: bool
    closed: bool


class ThreadResponse(ThreadStateResponse):
    company: CompanySummaryResponse


class ThreadListResponse(PageResponse):
    threads: list[ThreadResponse]


class UnreadResponse(Schema):
    message_count: int
    thread_count: int


class InterestResponse(Schema):
    thread_id: UUID
