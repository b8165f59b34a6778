"""Check-in and exit."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select
from sqlalchemy.exc import IntegrityError

from meguri.auth.sessions import Actor
from meguri.clock import get_now, get_today
from meguri.database import db, execute_core, get_column_values
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import FairStatus
from meguri.gate.models import ACCEPTED, GateScan, ScanMode
from meguri.gate.presenters import present_scan
from meguri.gate.schemas import ManualScanRequest, ScanRequest
from meguri.gate.tickets import (
    Ticket,
    Visitor,
    lock_ticket_by_id,
    lock_ticket_by_token,
    publish_visitor,
    update_ticket,
)
from meguri.points.models import POINTS_PER_CARD, VISIT_POINTS, PointReason
from meguri.points.operations import (
    award_points,
    count_cards,
    redeem_cards,
)
from meguri.reservations.models import TicketStatus
from meguri.transaction import commit_transaction, rollback_transaction

REFUSAL_BY_MODE_AND_STATUS = {
    (ScanMode.CHECK_IN, TicketStatus.CHECKED_IN): ErrorCode.ALREADY_CHECKED_IN,
    (ScanMode.CHECK_IN, TicketStatus.EXITED): ErrorCode.ALREADY_EXITED,
    (ScanMode.EXIT, TicketStatus.RESERVED): ErrorCode.NOT_CHECKED_IN,
    (ScanMode.EXIT, TicketStatus.EXITED): ErrorCode.ALREADY_EXITED,
}

INSERT_SCAN = insert(GateScan)
SCAN_BY_REQUEST_ID = select(GateScan).where(
    GateScan.staff_id == bindparam("staff_id"),
    GateScan.request_id == bindparam("request_id"),
)


def find_refusal(ticket: Ticket, fields: ManualScanRequest) -> ErrorCode | None:
    # An exited ticket stays "already exited", so that its cards can be handed over.
    if ticket.status is TicketStatus.CANCELLED or (
        ticket.fair_status is FairStatus.CANCELLED
        and ticket.status is not TicketStatus.EXITED
    ):
        return ErrorCode.TICKET_CANCELLED
    if fields.mode is ScanMode.CHECK_IN and ticket.fair_date != get_today():
        return ErrorCode.WRONG_DATE
    if fields.fair_id not in {None, ticket.fair_id}:
        return ErrorCode.WRONG_FAIR
    return REFUSAL_BY_MODE_AND_STATUS.get((fields.mode, ticket.status))


def check_in(ticket: Ticket, scan: GateScan) -> Visitor:
    if not ticket.walk_in:
        scan.points_added = award_points(
            ticket.user_id, ticket.fair_id, PointReason.RESERVED_VISIT, VISIT_POINTS
        )
    scan.balance = ticket.balance + scan.points_added
    return update_ticket(
        ticket, status=TicketStatus.CHECKED_IN, checked_in_at=scan.scanned_at
    )


def check_out(ticket: Ticket, scan: GateScan) -> Visitor:
    scan.cards_due = count_cards(ticket.balance, ticket.max_gift_cards)
    scan.balance = ticket.balance - scan.cards_due * POINTS_PER_CARD
    redeem_cards(ticket.user_id, ticket.fair_id, scan.cards_due)
    return update_ticket(
        ticket,
        status=TicketStatus.EXITED,
        exited_at=scan.scanned_at,
        exit_scan_id=scan.id,
        cards_due=scan.cards_due,
    )


def record_scan(
    actor: Actor, ticket: Ticket | None, fields: ManualScanRequest
) -> tuple[GateScan, Visitor | None]:
    refusal = find_refusal(ticket, fields) if ticket else ErrorCode.INVALID_TICKET
    scan = GateScan(
        id=uuid4(),
        reservation_id=ticket and ticket.reservation_id,
        staff_id=actor.user_id,
        session_id=actor.session_id,
        request_id=fields.request_id,
        mode=fields.mode,
        manual=not isinstance(fields, ScanRequest),
        result=refusal or ACCEPTED,
        points_added=0,
        cards_due=0,
        balance=0,
        scanned_at=get_now(),
    )
    if ticket and not refusal:
        apply_scan = check_in if fields.mode is ScanMode.CHECK_IN else check_out
        visitor: Visitor | None = apply_scan(ticket, scan)
    else:
        visitor = ticket._asdict() if ticket else None
    execute_core(INSERT_SCAN, **get_column_values(scan))
    return scan, visitor


def find_earlier_scan(actor: Actor, request_id: str | None) -> GateScan | None:
    parameters = {"staff_id": actor.user_id, "request_id": request_id}
    return db.session.scalar(SCAN_BY_REQUEST_ID, parameters)


def republish_ticket(reservation_id: UUID) -> Visitor:
    """Publish again, because the first attempt may have ended at its commit."""
    return publish_visitor(require_row(lock_ticket_by_id(reservation_id), "ticket"))


def process_scan(
    actor: Actor, ticket: Ticket | None, fields: ManualScanRequest
) -> dict[str, object]:
    try:
        scan, visitor = record_scan(actor, ticket, fields)
    except IntegrityError:
        # The unique index on `request_id` found a retry, which gets the first result.
        rollback_transaction()
        earlier_scan = find_earlier_scan(actor, fields.request_id)
        if earlier_scan is None:
            raise
        scan = earlier_scan
        visitor = republish_ticket(scan.reservation_id) if scan.reservation_id else None

    if visitor and scan.result == ACCEPTED:
        return present_scan(scan, visitor)
    # The audit row must outlive the refused request.
    commit_transaction()
    raise ApiError(
        ErrorCode(scan.result), f"The {scan.mode} scan was refused.", visitor=visitor
    )


def scan_token(actor: Actor, fields: ScanRequest) -> dict[str, object]:
    return process_scan(actor, lock_ticket_by_token(fields.token), fields)


def scan_manually(
    actor: Actor, reservation_id: UUID, fields: ManualScanRequest
) -> dict[str, object]:
    ticket = require_row(lock_ticket_by_id(reservation_id), "reservation")
    return process_scan(actor, ticket, fields)
