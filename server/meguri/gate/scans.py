"""Check-in and exit."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from meguri.auth.sessions import Actor
from meguri.clock import get_now, get_today
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import FairStatus
from meguri.gate.models import ACCEPTED, GateScan, ScanMode
from meguri.gate.presenters import present_scan, present_visitor
from meguri.gate.schemas import ManualScanRequest, ScanRequest
from meguri.gate.tickets import lock_ticket_by_id, lock_ticket_by_token
from meguri.points.models import POINTS_PER_CARD, VISIT_POINTS, PointReason
from meguri.points.operations import (
    award_points,
    count_cards,
    get_balance,
    redeem_cards,
)
from meguri.reservations.models import Reservation, TicketStatus
from meguri.reservations.operations import publish_ticket_update
from meguri.transaction import commit_transaction, rollback_transaction

REFUSAL_BY_MODE_AND_STATUS = {
    (ScanMode.CHECK_IN, TicketStatus.CHECKED_IN): ErrorCode.ALREADY_CHECKED_IN,
    (ScanMode.CHECK_IN, TicketStatus.EXITED): ErrorCode.ALREADY_EXITED,
    (ScanMode.EXIT, TicketStatus.RESERVED): ErrorCode.NOT_CHECKED_IN,
    (ScanMode.EXIT, TicketStatus.EXITED): ErrorCode.ALREADY_EXITED,
}

SCAN_BY_REQUEST_ID = select(GateScan).where(
    GateScan.staff_id == bindparam("staff_id"),
    GateScan.request_id == bindparam("request_id"),
)


def find_refusal(ticket: Reservation, fields: ManualScanRequest) -> ErrorCode | None:
    # An exited ticket stays "already exited", so that its cards can be handed over.
    if ticket.status is TicketStatus.CANCELLED or (
        ticket.fair.status is FairStatus.CANCELLED
        and ticket.status is not TicketStatus.EXITED
    ):
        return ErrorCode.TICKET_CANCELLED
    if fields.mode is ScanMode.CHECK_IN and ticket.fair.date != get_today():
        return ErrorCode.WRONG_DATE
    if fields.fair_id not in {None, ticket.fair_id}:
        return ErrorCode.WRONG_FAIR
    return REFUSAL_BY_MODE_AND_STATUS.get((fields.mode, ticket.status))


def check_in(ticket: Reservation, scan: GateScan) -> None:
    if not ticket.walk_in:
        scan.points_added = award_points(
            ticket.user_id, ticket.fair_id, PointReason.RESERVED_VISIT, VISIT_POINTS
        )
    scan.balance = get_balance(ticket.user_id)
    ticket.status = TicketStatus.CHECKED_IN
    ticket.checked_in_at = scan.scanned_at


def check_out(ticket: Reservation, scan: GateScan) -> None:
    balance = get_balance(ticket.user_id)
    card_count = count_cards(balance, ticket.fair.max_gift_cards)
    redeem_cards(ticket.user_id, ticket.fair_id, card_count)
    scan.cards_due = ticket.cards_due = card_count
    scan.balance = balance - card_count * POINTS_PER_CARD
    ticket.status = TicketStatus.EXITED
    ticket.exited_at = scan.scanned_at
    ticket.exit_scan_id = scan.id


def record_scan(
    actor: Actor, ticket: Reservation | None, fields: ManualScanRequest
) -> GateScan:
    refusal = find_refusal(ticket, fields) if ticket else ErrorCode.INVALID_TICKET
    scan = GateScan(
        id=uuid4(),
        reservation=ticket,
        staff_id=actor.user_id,
        session_id=actor.session_id,
        request_id=fields.request_id,
        mode=fields.mode,
        manual=not isinstance(fields, ScanRequest),
        result=refusal or ACCEPTED,
        scanned_at=get_now(),
    )
    if ticket and not refusal:
        apply_scan = check_in if fields.mode is ScanMode.CHECK_IN else check_out
        apply_scan(ticket, scan)
        publish_ticket_update(ticket)
    db.session.add(scan)
    db.session.flush()
    return scan


def find_earlier_scan(actor: Actor, request_id: str | None) -> GateScan | None:
    if request_id is None:
        return None
    parameters = {"staff_id": actor.user_id, "request_id": request_id}
    return db.session.scalar(SCAN_BY_REQUEST_ID, parameters)


def process_scan(
    actor: Actor, ticket: Reservation | None, fields: ManualScanRequest
) -> dict[str, object]:
    scan = find_earlier_scan(actor, fields.request_id)
    if scan is None:
        try:
            scan = record_scan(actor, ticket, fields)
        except IntegrityError:
            # A concurrent request that held no common lock stored this `request_id`.
            rollback_transaction()
            scan = find_earlier_scan(actor, fields.request_id)
            if scan is None:
                raise

    if scan.reservation and scan.result == ACCEPTED:
        return present_scan(scan, scan.reservation)
    visitor = scan.reservation and present_visitor(scan.reservation)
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
