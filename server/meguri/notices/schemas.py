from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from meguri.notices.models import NoticeKind
from meguri.pagination import PageResponse
from meguri.schemas import TRIMMED, Schema


class NoticeResponse(Schema):
    id: UUID
    kind: NoticeKind
    title: str
    body: str
    fair_id: UUID | None
    thread_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NoticeListResponse(PageResponse):
    notices: list[NoticeResponse]


class ReadNoticesRequest(Schema):
    through_notice_id: UUID


class PushTokenRequest(Schema):
    token: Annotated[str, Field(min_length=1, max_length=512), TRIMMED]
