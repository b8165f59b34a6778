"""Loads tickets with everything that `present_visitor` reads."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager, joinedload

from meguri.auth.operations import lock_user
from meguri.database import db
from meguri.reservations.models import Reservation

TICKETS = (
    select(Reservation)
    .outerjoin(Reservation.profile)
    .options(
        contains_eager(Reservation.profile),
        joinedload(Reservation.fair, innerjoin=True),
    )
)
TICKET_BY_ID = TICKETS.where(Reservation.id == bindparam("reservation_id"))

TICKET_KEYS = select(Reservation.id, Reservation.user_id)
KEY_BY_ID = TICKET_KEYS.where(Reservation.id == bindparam("value"))
KEY_BY_TOKEN = TICKET_KEYS.where(Reservation.ticket_token == bindparam("value"))


def lock_ticket(reservation_id: UUID, user_id: UUID) -> Reservation:
    # The holder's row is the lock: it also covers their tickets for other fairs.
    lock_user(user_id)
    return db.session.scalars(TICKET_BY_ID, {"reservation_id": reservation_id}).one()


def lock_ticket_by_id(reservation_id: UUID) -> Reservation | None:
    key = db.session.execute(KEY_BY_ID, {"value": reservation_id}).first()
    return lock_ticket(*key) if key else None


def lock_ticket_by_token(scanned_text: str) -> Reservation | None:
    try:
        token = UUID(scanned_text.strip())
    except ValueError:
        return None
    key = db.session.execute(KEY_BY_TOKEN, {"value": token}).first()
    return lock_ticket(*key) if key else None
