import datetime as dt
from uuid import UUID

from meguri.chat.models import ThreadOrigin
from meguri.companies.schemas import CompanySummaryResponse
from meguri.fairs.schemas import FairSummaryResponse
from meguri.profiles.schemas import ProfileResponse
from meguri.schemas import IdempotencyKey, Schema


class InterviewRequest(Schema):
    # Any scanned text is accepted here, and refused as `invalid_code` if foreign.
    code: str
    fair_id: UUID | None = None
    request_id: IdempotencyKey | None = None


class InterviewResponse(Schema):
    thread_id: UUID
    points_added: int
    already_interviewed: bool


class InterviewPreviewResponse(Schema):
    """What confirming would do. `threadId` is null until a thread exists."""

    thread_id: UUID | None
    points_added: int
    already_interviewed: bool
    fair_id: UUID
    booth_no: str
    company: CompanySummaryResponse
    profile: ProfileResponse


class InterviewSummaryResponse(Schema):
    company_id: UUID
    scanned_at: dt.datetime


class InterviewListResponse(Schema):
    interviews: list[InterviewSummaryResponse]


class ShareResponse(Schema):
    kind: ThreadOrigin
    shared_at: dt.datetime
    booth_no: str | None = None
    fair_title: str | None = None


class ShareListResponse(Schema):
    shares: list[ShareResponse]


class BoothCodeResponse(Schema):
    exhibit_id: UUID
    fair_id: UUID
    fair: FairSummaryResponse
    booth_no: str
    code: str
    valid_on: dt.date
    interview_count: int


class BoothCodeListResponse(Schema):
    booth_codes: list[BoothCodeResponse]
    next_fair: FairSummaryResponse | None
