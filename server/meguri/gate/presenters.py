"""Builds what fair staff see of scans."""

from meguri.gate.models import ACCEPTED, GateScan
from meguri.gate.tickets import Visitor
from meguri.points.models import POINTS_PER_CARD


def present_scan(scan: GateScan, visitor: Visitor) -> dict[str, object]:
    return {
        **visitor,
        "scan_id": scan.id,
        "mode": scan.mode,
        "points_added": scan.points_added,
        "points_redeemed": scan.cards_due * POINTS_PER_CARD,
        "balance": scan.balance,
        "undo_deadline": scan.undo_deadline,
        "undone": scan.undone_at is not None,
    }


def present_scan_record(scan: GateScan, visitor: Visitor | None) -> dict[str, object]:
    return {
        "scan_id": scan.id,
        "mode": scan.mode,
        "manual": scan.manual,
        "scanned_at": scan.scanned_at,
        "refusal_code": None if scan.result == ACCEPTED else scan.result,
        "undo_deadline": scan.undo_deadline,
        "undone": scan.undone_at is not None,
        "visitor": visitor,
    }
