import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from meguri.errors import ErrorCode
from meguri.fairs.schemas import FairQuery
from meguri.gate.models import ScanMode
from meguri.pagination import PageQuery, PageResponse
from meguri.reservations.models import TicketStatus
from meguri.schemas import NORMALIZED, IdempotencyKey, Schema


class ManualScanRequest(Schema):
    mode: ScanMode
    fair_id: UUID | None = None
    request_id: IdempotencyKey | None = None


class ScanRequest(ManualScanRequest):
    # Any scanned text is accepted here, and refused as `invalid_ticket` if foreign.
    token: str


class VisitorQuery(FairQuery, PageQuery):
    query: Annotated[str, Field(max_length=100), NORMALIZED] = ""


class FairPageQuery(FairQuery, PageQuery):
    pass


class VisitorResponse(Schema):
    """All that fair staff may see of a visitor. Deleted accounts have no name."""

    reservation_id: UUID
    fair_id: UUID
    fair_title: str
    fair_date: dt.date
    ticket_number: str
    name: str | None
    kana: str | None
    birth_year: int | None
    status: TicketStatus
    walk_in: bool
    checked_in_at: dt.datetime | None
    exited_at: dt.datetime | None
    cards_due: int
    cards_given: int
    handed_over_at: dt.datetime | None
    handed_over_by: str | None
    # The scan to pass to hand-over, while the ticket is exited.
    exit_scan_id: UUID | None


class VisitorListResponse(PageResponse):
    visitors: list[VisitorResponse]


class ScanResponse(VisitorResponse):
    scan_id: UUID
    mode: ScanMode
    points_added: int
    points_redeemed: int
    balance: int
    undo_deadline: dt.datetime
    undone: bool


class ScanRecordResponse(Schema):
    scan_id: UUID
    mode: ScanMode
    manual: bool
    scanned_at: dt.datetime
    refusal_code: ErrorCode | None
    undo_deadline: dt.datetime
    undone: bool
    visitor: VisitorResponse | None


class ScanListResponse(PageResponse):
    scans: list[ScanRecordResponse]


class ArrivalBucketResponse(Schema):
    starts_at: dt.datetime
    count: int


class SummaryResponse(Schema):
    reserved_count: int
    arrived_count: int
    walk_in_count: int
    inside_count: int
    exited_count: int
    interview_count: int
    cards_given: int
    cards_pending: int
    cards_due_inside: int
    arrivals: list[ArrivalBucketResponse]
