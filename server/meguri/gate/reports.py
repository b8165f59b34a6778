"""The desk's read-only lists and figures."""

import re
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
    func,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from meguri.auth.sessions import Actor
from meguri.database import db, execute_core
from meguri.fairs.models import Fair
from meguri.fairs.operations import get_fair
from meguri.gate.models import GateScan
from meguri.gate.presenters import present_scan_record
from meguri.gate.schemas import FairPageQuery, VisitorQuery
from meguri.gate.tickets import VISITORS, Ticket
from meguri.interviews.models import Interview
from meguri.pagination import EPOCH, Page, PageQuery, build_page, limit_to_page
from meguri.points.models import PointEntry
from meguri.points.operations import count_cards
from meguri.profiles.models import Profile
from meguri.reservations.models import Reservation, TicketStatus

ARRIVAL_BUCKET = timedelta(minutes=30)
TICKET_NUMBER_LENGTH = 6

VISITORS_BY_IDS = VISITORS.where(Reservation.id.in_(bindparam("reservation_ids")))


def split_characters(value: SQLColumnExpression[str]) -> ColumnElement[Sequence[str]]:
    return func.string_to_array(value, null(), type_=ARRAY(Text))


def match_visitors(search_text: str) -> ColumnElement[bool]:
    digits = re.sub(r"[\s-]", "", search_text)
    if digits.isdecimal():
        # A range, because LIKE uses the index in the C collation only.
        last_number = digits.ljust(TICKET_NUMBER_LENGTH, "9")
        return Reservation.ticket_number.between(digits, last_number)
    folded_text = func.fold_search_text(search_text)
    # The first condition follows from the second, and lets PostgreSQL use an index.
    return and_(
        split_characters(Profile.search_text).contains(split_characters(folded_text)),
        func.strpos(Profile.search_text, folded_text) > 0,
    )


def list_tickets(
    fair_id: UUID, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[Ticket]:
    statement = VISITORS.where(Reservation.fair_id == fair_id, *conditions)
    tickets = execute_core(
        limit_to_page(statement, query, Reservation.created_at, Reservation.id)
    ).all()
    return build_page(tickets, query, lambda row: (row.created_at, row.reservation_id))


def search_visitors(query: VisitorQuery) -> Page[Ticket]:
    conditions = [Reservation.status != TicketStatus.CANCELLED]
    if query.query:
        conditions.append(match_visitors(query.query))
    return list_tickets(query.fair_id, query, *conditions)


def list_pending_handovers(query: FairPageQuery) -> Page[Ticket]:
    is_pending = Reservation.cards_due > Reservation.cards_given
    return list_tickets(query.fair_id, query, is_pending)


def list_device_scans(actor: Actor, query: PageQuery) -> Page[dict[str, object]]:
    statement = select(GateScan).where(GateScan.session_id == actor.session_id)
    scans = db.session.scalars(
        limit_to_page(statement, query, GateScan.scanned_at, GateScan.id)
    ).all()
    page = build_page(scans, query, lambda scan: (scan.scanned_at, scan.id))
    tickets = execute_core(
        VISITORS_BY_IDS, reservation_ids=[scan.reservation_id for scan in page.items]
    )
    visitors = {ticket.reservation_id: ticket._asdict() for ticket in tickets}
    records = [
        present_scan_record(scan, visitors.get(scan.reservation_id))
        for scan in page.items
    ]
    return Page(records, page.next_cursor)


def count_tickets(fair: Fair) -> dict[str, Any]:
    status = Reservation.status
    # Not the status: deleting an account cancels the ticket of a visitor inside.
    has_arrived = Reservation.checked_in_at.is_not(None)
    is_reserved = (
        has_arrived | (status != TicketStatus.CANCELLED)
    ) & ~Reservation.walk_in
    cards_pending = Reservation.cards_due - Reservation.cards_given
    figures = {
        "reserved_count": func.count().filter(is_reserved),
        "arrived_count": func.count().filter(has_arrived),
        "walk_in_count": func.count().filter(has_arrived, Reservation.walk_in),
        "inside_count": func.count().filter(status == TicketStatus.CHECKED_IN),
        "exited_count": func.count().filter(status == TicketStatus.EXITED),
        "cards_given": func.coalesce(func.sum(Reservation.cards_given), 0),
        "cards_pending": func.coalesce(func.sum(cards_pending), 0),
    }
    statement = select(*figures.values()).where(Reservation.fair_id == fair.id)
    return dict(zip(figures, db.session.execute(statement).one(), strict=True))


def count_interviews(fair: Fair) -> int:
    return db.session.execute(
        select(func.count()).where(
            Interview.fair_id == fair.id, Interview.points_added > 0
        )
    ).scalar_one()


def count_cards_due_inside(fair: Fair) -> int:
    balances = (
        select(func.sum(PointEntry.points).label("balance"))
        .join(Reservation, Reservation.user_id == PointEntry.user_id)
        .where(
            Reservation.fair_id == fair.id,
            Reservation.status == TicketStatus.CHECKED_IN,
        )
        .group_by(PointEntry.user_id)
        .subquery()
    )
    visitor_counts = db.session.execute(
        select(balances.c.balance, func.count()).group_by(balances.c.balance)
    )
    return sum(
        count_cards(balance, fair.max_gift_cards) * visitor_count
        for balance, visitor_count in visitor_counts
    )


def count_arrivals(fair: Fair) -> list[object]:
    """Count arrivals per half hour, omitting half hours that have none."""
    bucket = func.date_bin(ARRIVAL_BUCKET, Reservation.checked_in_at, EPOCH)
    rows = db.session.execute(
        select(bucket.label("starts_at"), func.count().label("count"))
        .where(Reservation.fair_id == fair.id, Reservation.checked_in_at.is_not(None))
        .group_by("starts_at")
        .order_by("starts_at")
    )
    return [dict(row) for row in rows.mappings()]


def summarize_fair(fair_id: UUID) -> dict[str, object]:
    fair = get_fair(fair_id)
    return {
        **count_tickets(fair),
        "interview_count": count_interviews(fair),
        "cards_due_inside": count_cards_due_inside(fair),
        "arrivals": count_arrivals(fair),
    }
