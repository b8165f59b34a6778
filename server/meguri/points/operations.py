"""Ledger reads and writes. Every writer holds the user's lock (`lock_user`)."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from meguri.clock import get_today
from meguri.companies.models import Company
from meguri.database import db, execute_core
from meguri.fairs.models import Fair, FairStatus
from meguri.pagination import Page, PageQuery, build_page, limit_to_page
from meguri.points.models import POINTS_PER_CARD, PointEntry, PointReason
from meguri.reservations.models import OPEN_STATUSES, Reservation, TicketStatus

INSERT_ENTRY = insert(PointEntry)
INSERT_AWARD = INSERT_ENTRY.on_conflict_do_nothing().returning(PointEntry.points)


def select_balance(user_id: UUID | SQLColumnExpression[UUID]) -> Select[int]:
    return select(func.coalesce(func.sum(PointEntry.points), 0)).where(
        PointEntry.user_id == user_id
    )


def get_balance(user_id: UUID) -> int:
    return db.session.execute(select_balance(user_id)).scalar_one()


def count_cards(balance: int, max_gift_cards: int | None) -> int:
    card_count = max(balance, 0) // POINTS_PER_CARD
    return card_count if max_gift_cards is None else min(card_count, max_gift_cards)


def award_points(
    user_id: UUID,
    fair_id: UUID,
    reason: PointReason,
    points: int,
    company_id: UUID | None = None,
) -> int:
    """Return the points added: 0 when a unique index already holds this award."""
    entry = {
        "user_id": user_id,
        "fair_id": fair_id,
        "company_id": company_id,
        "reason": reason,
        "points": points,
    }
    return execute_core(INSERT_AWARD, **entry).scalar() or 0


def redeem_cards(user_id: UUID, fair_id: UUID, card_count: int) -> None:
    if card_count:
        execute_core(
            INSERT_ENTRY,
            user_id=user_id,
            fair_id=fair_id,
            reason=PointReason.REDEEMED,
            points=-card_count * POINTS_PER_CARD,
        )


def delete_entry(user_id: UUID, fair_id: UUID, reason: PointReason) -> None:
    db.session.execute(
        delete(PointEntry).filter_by(user_id=user_id, fair_id=fair_id, reason=reason)
    )


def find_next_card_limit(user_id: UUID) -> int | None:
    """Find `max_gift_cards` of the fair that the seeker will exit next."""
    return db.session.scalar(
        select(Fair.max_gift_cards)
        .join(Reservation)
        .where(
            Reservation.user_id == user_id,
            Reservation.status.in_(OPEN_STATUSES),
            Fair.date >= get_today(),
            Fair.status != FairStatus.CANCELLED,
        )
        .order_by(
            Reservation.status != TicketStatus.CHECKED_IN, Fair.date, Fair.open_at
        )
        .limit(1)
    )


def list_entries(user_id: UUID, query: PageQuery) -> Page[Any]:
    statement = (
        select(
            *PointEntry.__table__.columns,
            Fair.title.label("fair_title"),
            Company.name.label("company_name"),
        )
        .join_from(PointEntry, Fair)
        .outerjoin(Company, Company.id == PointEntry.company_id)
        .where(PointEntry.user_id == user_id)
    )
    entries = db.session.execute(
        limit_to_page(statement, query, PointEntry.created_at, PointEntry.id)
    ).all()
    return build_page(entries, query, lambda entry: (entry.created_at, entry.id))


def get_points_summary(user_id: UUID, query: PageQuery) -> dict[str, object]:
    balance = get_balance(user_id)
    max_gift_cards = find_next_card_limit(user_id)
    page = list_entries(user_id, query)
    return {
        "balance": balance,
        "cards_due": count_cards(balance, max_gift_cards),
        "max_gift_cards": max_gift_cards,
        "entries": page.items,
        "next_cursor": page.next_cursor,
    }
