from datetime import datetime
from uuid import UUID

from meguri.pagination import PageResponse
from meguri.points.models import PointReason
from meguri.schemas import Schema


class PointEntryResponse(Schema):
    id: UUID
    reason: PointReason
    points: int
    created_at: datetime
    fair_id: UUID
    fair_title: str
    company_name: str | None


class PointsResponse(PageResponse):
    balance: int
    cards_due: int
    max_gift_cards: int | None
    entries: list[PointEntryResponse]
