from datetime import datetime
from uuid import UUID

from meguri.fairs.schemas import FairSummaryResponse
from meguri.reservations.models import TicketStatus
from meguri.schemas import Schema


class ReservationRequest(Schema):
    fair_id: UUID
    walk_in: bool = False


class TicketStateResponse(Schema):
    """Also the payload of the `ticket:update` event."""

    id: UUID
    fair_id: UUID
    status: TicketStatus
    checked_in_at: datetime | None
    exited_at: datetime | None
    cards_due: int
    cards_given: int


class ReservationResponse(TicketStateResponse):
    ticket_token: UUID
    ticket_number: str
    walk_in: bool
    created_at: datetime
    fair: FairSummaryResponse


class ReservationListResponse(Schema):
    reservations: list[ReservationResponse]
