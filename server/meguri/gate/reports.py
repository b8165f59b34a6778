"""The desk's read-only lists and figures."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from meguri.auth.sessions import Actor
from meguri.database import db
from meguri.fairs.models import Fair
from meguri.fairs.operations import get_fair
from meguri.gate.models import GateScan
from meguri.gate.schemas import FairPageQuery, VisitorQuery
from meguri.gate.tickets import TICKETS
from meguri.interviews.models import Interview
from meguri.pagination import EPOCH, Page, PageQuery, build_page, limit_to_page
from meguri.points.models import PointEntry
from meguri.points.operations import count_cards
from meguri.profiles.models import Profile
from meguri.reservations.models import Reservation, TicketStatus

ARRIVAL_BUCKET = timedelta(minutes=30)


def match_visitors(search_text: str) -> ColumnElement[bool]:
    digits = re.sub(r"[\s-]", "", search_text)
    if digits.isdecimal():
        return Reservation.ticket_number.startswith(digits)
    return func.strpos(Profile.search_text, func.fold_search_text(search_text)) > 0


def list_tickets(
    fair_id: UUID, query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[Reservation]:
    statement = TICKETS.options(joinedload(Reservation.handover_staff)).where(
        Reservation.fair_id == fair_id, *conditions
    )
    tickets = db.session.scalars(
        limit_to_page(statement, query, Reservation.created_at, Reservation.id)
    ).all()
    return build_page(tickets, query, lambda ticket: (ticket.created_at, ticket.id))


def search_visitors(query: VisitorQuery) -> Page[Reservation]:
    conditions = [Reservation.status != TicketStatus.CANCELLED]
    if query.query:
        conditions.append(match_visitors(query.query))
    return list_tickets(query.fair_id, query, *conditions)


def list_pending_handovers(query: FairPageQuery) -> Page[Reservation]:
    is_pending = Reservation.cards_due > Reservation.cards_given
    return list_tickets(query.fair_id, query, is_pending)


def list_device_scans(actor: Actor, query: PageQuery) -> Page[GateScan]:
    statement = (
        select(GateScan)
        .options(
            joinedload(GateScan.reservation).options(
                joinedload(Reservation.profile),
                joinedload(Reservation.fair),
                joinedload(Reservation.handover_staff),
            )
        )
        .where(GateScan.session_id == actor.session_id)
    )
    scans = db.session.scalars(
        limit_to_page(statement, query, GateScan.scanned_at, GateScan.id)
    ).all()
    return build_page(scans, query, lambda scan: (scan.scanned_at, scan.id))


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
