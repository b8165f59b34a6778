"""What follows an accepted scan: the gift card handover, or an undo."""

from uuid import UUID

from sqlalchemy import exists, select

from meguri.auth.sessions import Actor
from meguri.clock import get_now
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.gate.models import ACCEPTED, GateScan, ScanMode
from meguri.gate.presenters import present_scan
from meguri.gate.tickets import (
    Ticket,
    Visitor,
    get_ticket,
    lock_ticket_by_id,
    update_ticket,
)
from meguri.interviews.models import Interview
from meguri.points.models import PointReason
from meguri.points.operations import delete_entry, get_balance
from meguri.reservations.models import TicketStatus


def lock_scan(scan_id: UUID) -> tuple[GateScan, Ticket]:
    """Get an accepted scan and its ticket, as they are once the lock is held."""
    reservation_id = db.session.scalar(
        select(GateScan.reservation_id).filter_by(id=scan_id, result=ACCEPTED)
    )
    ticket = lock_ticket_by_id(require_row(reservation_id, "accepted scan"))
    return db.session.get_one(GateScan, scan_id), require_row(ticket, "reservation")


def hand_over_cards(actor: Actor, scan_id: UUID) -> dict[str, object]:
    scan, ticket = lock_scan(scan_id)
    if scan.mode is not ScanMode.EXIT:
        raise ApiError(ErrorCode.NOT_FOUND, "No such exit scan.")
    if scan.undone_at:
        raise ApiError(ErrorCode.SCAN_UNDONE, "The exit was undone; no cards are due.")
    if ticket.handed_over_at:
        raise ApiError(
            ErrorCode.ALREADY_HANDED_OVER,
            "The cards were already handed over.",
            visitor=ticket._asdict(),
        )
    update_ticket(
        ticket,
        handed_over_by=actor.user_id,
        handed_over_at=get_now(),
        cards_given=ticket.cards_due,
    )
    # Read again, for the staff member's name.
    return present_scan(scan, get_ticket(ticket.reservation_id)._asdict())


def build_undo_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.NOT_UNDOABLE, f"The scan cannot be undone: {reason}.")


def undo_check_in(scan: GateScan, ticket: Ticket) -> Visitor:
    if ticket.status is not TicketStatus.CHECKED_IN:
        raise build_undo_error(f"the ticket is {ticket.status}")
    has_interview = exists().where(
        Interview.user_id == ticket.user_id, Interview.fair_id == ticket.fair_id
    )
    if db.session.scalar(select(has_interview)):
        raise build_undo_error("the visitor has had an interview")
    if ticket.balance < scan.points_added:
        raise build_undo_error("its points were redeemed at another fair")
    if scan.points_added:
        delete_entry(ticket.user_id, ticket.fair_id, PointReason.RESERVED_VISIT)
    return update_ticket(ticket, status=TicketStatus.RESERVED, checked_in_at=None)


def undo_exit(ticket: Ticket) -> Visitor:
    if ticket.handed_over_at:
        raise build_undo_error("the cards were handed over")
    delete_entry(ticket.user_id, ticket.fair_id, PointReason.REDEEMED)
    return update_ticket(
        ticket,
        status=TicketStatus.CHECKED_IN,
        exited_at=None,
        exit_scan_id=None,
        cards_due=0,
    )


def undo_scan(actor: Actor, scan_id: UUID) -> dict[str, object]:
    scan, ticket = lock_scan(scan_id)
    now = get_now()
    if scan.undone_at:
        raise build_undo_error("it was already undone")
    if now > scan.undo_deadline:
        raise build_undo_error("`undoDeadline` has passed")
    if ticket.name is None:
        raise build_undo_error("the account was deleted")
    if scan.mode is ScanMode.CHECK_IN:
        visitor = undo_check_in(scan, ticket)
    else:
        visitor = undo_exit(ticket)
    scan.undone_at, scan.undone_by = now, actor.user_id
    return {
        **present_scan(scan, visitor),
        "points_added": 0,
        "points_redeemed": 0,
        "balance": get_balance(ticket.user_id),
    }
