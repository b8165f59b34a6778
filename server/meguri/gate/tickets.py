"""Reads, locks and updates tickets as plain rows, which cost less than ORM objects."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, select, update

from meguri.auth.live_events import select_ticket_rooms
from meguri.auth.models import User
from meguri.auth.operations import lock_user_rows
from meguri.database import execute_core
from meguri.fairs.models import Fair
from meguri.points.operations import select_balance
from meguri.profiles.models import Profile
from meguri.reservations.models import Reservation
from meguri.reservations.operations import publish_ticket_state

Ticket = Row[*tuple[Any, ...]]
# The fields of `VisitorResponse`, among others.
Visitor = dict[str, Any]

VISITORS = (
    select(
        Reservation.id.label("reservation_id"),
        Reservation.fair_id,
        Fair.title.label("fair_title"),
        Fair.date.label("fair_date"),
        Reservation.ticket_number,
        Profile.name.label("name"),
        Profile.kana,
        Profile.birth_year,
        Reservation.status,
        Reservation.walk_in,
        Reservation.created_at,
        Reservation.checked_in_at,
        Reservation.exited_at,
        Reservation.cards_due,
        Reservation.cards_given,
        Reservation.handed_over_at,
        User.staff_label.label("handed_over_by"),
        Reservation.exit_scan_id,
    )
    .join_from(Reservation, Fair)
    .outerjoin(Profile, Profile.user_id == Reservation.user_id)
    .outerjoin(User, User.id == Reservation.handed_over_by)
)

HAS_ID = Reservation.id == bindparam("reservation_id")
TICKET_BY_ID = VISITORS.where(HAS_ID).add_columns(
    Reservation.user_id,
    Fair.status.label("fair_status"),
    Fair.max_gift_cards,
    select_balance(Reservation.user_id).label("balance"),
    select_ticket_rooms(Reservation.user_id).label("rooms"),
)
UPDATE_TICKET = update(Reservation).where(HAS_ID)

# The holder's row is the lock: it also covers their tickets for other fairs.
LOCK_HOLDER = lock_user_rows(
    select(Reservation.id).join(User, User.id == Reservation.user_id)
)
LOCK_BY_ID = LOCK_HOLDER.where(Reservation.id == bindparam("key"))
LOCK_BY_TOKEN = LOCK_HOLDER.where(Reservation.ticket_token == bindparam("key"))


def get_ticket(reservation_id: UUID) -> Ticket:
    return execute_core(TICKET_BY_ID, reservation_id=reservation_id).one()


def lock_ticket(statement: Select[UUID], key: UUID) -> Ticket | None:
    reservation_id = execute_core(statement, key=key).scalar()
    # A second statement: the first sees rows as they were before the lock was granted.
    return get_ticket(reservation_id) if reservation_id else None


def lock_ticket_by_id(reservation_id: UUID) -> Ticket | None:
    return lock_ticket(LOCK_BY_ID, reservation_id)


def lock_ticket_by_token(scanned_text: str) -> Ticket | None:
    try:
        token = UUID(scanned_text.strip())
    except ValueError:
        return None
    return lock_ticket(LOCK_BY_TOKEN, token)


def publish_visitor(ticket: Ticket, **changes: object) -> Visitor:
    visitor = ticket._asdict() | changes
    publish_ticket_state({**visitor, "id": ticket.reservation_id}, ticket.rooms)
    return visitor


def update_ticket(ticket: Ticket, **changes: object) -> Visitor:
    """Store and publish `changes` to a locked ticket, and return its new state."""
    execute_core(UPDATE_TICKET, reservation_id=ticket.reservation_id, **changes)
    return publish_visitor(ticket, **changes)
