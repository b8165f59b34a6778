"""Builds what fair staff see of visitors and scans."""

from meguri.gate.models import ACCEPTED, GateScan
from meguri.points.models import POINTS_PER_CARD
from meguri.reservations.models import Reservation


def present_visitor(ticket: Reservation) -> dict[str, object]:
    profile = ticket.profile
    staff = ticket.handover_staff
    return {
        "reservation_id": ticket.id,
        "fair_id": ticket.fair_id,
        "fair_title": ticket.fair.title,
        "fair_date": ticket.fair.date,
        "ticket_number": ticket.ticket_number,
        "name": profile and profile.name,
        "kana": profile and profile.kana,
        "birth_year": profile and profile.birth_year,
        "status": ticket.status,
        "walk_in": ticket.walk_in,
        "checked_in_at": ticket.checked_in_at,
        "exited_at": ticket.exited_at,
        "cards_due": ticket.cards_due,
        "cards_given": ticket.cards_given,
        "handed_over_at": ticket.handed_over_at,
        "handed_over_by": staff and staff.staff_label,
        "exit_scan_id": ticket.exit_scan_id,
    }


def present_scan(scan: GateScan, ticket: Reservation) -> dict[str, object]:
    return {
        **present_visitor(ticket),
        "scan_id": scan.id,
        "mode": scan.mode,
        "points_added": scan.points_added,
        "points_redeemed": scan.cards_due * POINTS_PER_CARD,
        "balance": scan.balance,
        "undo_deadline": scan.undo_deadline,
        "undone": scan.undone_at is not None,
    }


def present_scan_record(scan: GateScan) -> dict[str, object]:
    return {
        "scan_id": scan.id,
        "mode": scan.mode,
        "manual": scan.manual,
        "scanned_at": scan.scanned_at,
        "refusal_code": None if scan.result == ACCEPTED else scan.result,
        "undo_deadline": scan.undo_deadline,
        "undone": scan.undone_at is not None,
        "visitor": scan.reservation and present_visitor(scan.reservation),
    }
