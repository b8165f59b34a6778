"""What follows an accepted scan: the gift card handover, or an undo."""

from uuid import UUID

from sqlalchemy import exists, select

from meguri.auth.models import User
from meguri.auth.sessions import Actor
from meguri.clock import get_now
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.gate.models import ACCEPTED, GateScan, ScanMode
from meguri.gate.presenters import present_scan, present_visitor
from meguri.gate.tickets import lock_ticket_by_id
from meguri.interviews.models import Interview
from meguri.points.models import PointReason
from meguri.points.operations import delete_entry, get_balance
from meguri.reservations.models import Reservation, TicketStatus
from meguri.reservations.operations import publish_ticket_update


def lock_scan(scan_id: UUID) -> tuple[GateScan, Reservation]:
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
            visitor=present_visitor(ticket),
        )
    ticket.handover_staff = db.session.get_one(User, actor.user_id)
    ticket.handed_over_at = get_now()
    ticket.cards_given = ticket.cards_due
    publish_ticket_update(ticket)
    return present_scan(scan, ticket)


def build_undo_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.NOT_UNDOABLE, f"The scan cannot be undone: {reason}.")


def undo_check_in(scan: GateScan, ticket: Reservation) -> None:
    if ticket.status is not TicketStatus.CHECKED_IN:
        raise build_undo_error(f"the ticket is {ticket.status}")
    has_interview = exists().where(
        Interview.user_id == ticket.user_id, Interview.fair_id == ticket.fair_id
    )
    if db.session.scalar(select(has_interview)):
        raise build_undo_error("the visitor has had an interview")
    if get_balance(ticket.user_id) < scan.points_added:
        raise build_undo_error("its points were redeemed at another fair")
    if scan.points_added:
        delete_entry(ticket.user_id, ticket.fair_id, PointReason.RESERVED_VISIT)
    ticket.status = TicketStatus.RESERVED
    ticket.checked_in_at = None


def undo_exit(ticket: Reservation) -> None:
    if ticket.handed_over_at:
        raise build_undo_error("the cards were handed over")
    delete_entry(ticket.user_id, ticket.fair_id, PointReason.REDEEMED)
    ticket.status = TicketStatus.CHECKED_IN
    ticket.exited_at = ticket.exit_scan_id = None
    ticket.cards_due = 0


def undo_scan(actor: Actor, scan_id: UUID) -> dict[str, object]:
    scan, ticket = lock_scan(scan_id)
    now = get_now()
    if scan.undone_at:
        raise build_undo_error("it was already undone")
    if now > scan.undo_deadline:
        raise build_undo_error("`undoDeadline` has passed")
    if ticket.profile is None:
        raise build_undo_error("the account was deleted")
    if scan.mode is ScanMode.CHECK_IN:
        undo_check_in(scan, ticket)
    else:
        undo_exit(ticket)
    scan.undone_at, scan.undone_by = now, actor.user_id
    publish_ticket_update(ticket)
    return {
        **present_scan(scan, ticket),
        "points_added": 0,
        "points_redeemed": 0,
        "balance": get_balance(ticket.user_id),
    }
