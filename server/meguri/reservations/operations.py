from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from meguri.auth.live_events import list_ticket_rooms, publish_event
from meguri.auth.operations import lock_active_user
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import Fair, FairStatus
from meguri.fairs.operations import get_fair
from meguri.profiles.operations import require_profile
from meguri.reservations.models import Reservation, TicketStatus
from meguri.reservations.schemas import ReservationRequest, TicketStateResponse

MAX_TICKET_NUMBER_ATTEMPTS = 20


def publish_ticket_state(state: object, rooms: list[str]) -> None:
    publish_event("ticket:update", TicketStateResponse.serialize(state), rooms)


def publish_ticket_update(reservation: Reservation) -> None:
    publish_ticket_state(reservation, list_ticket_rooms(reservation.user_id))


def list_reservations(user_id: UUID) -> list[Reservation]:
    """List the user's newest reservation of each fair, latest fair first."""
    reservations = db.session.scalars(
        select(Reservation)
        .options(joinedload(Reservation.fair, innerjoin=True))
        .where(Reservation.user_id == user_id)
        .order_by(Reservation.status != TicketStatus.CANCELLED, Reservation.created_at)
    )
    newest_by_fair = {reservation.fair_id: reservation for reservation in reservations}
    return sorted(
        newest_by_fair.values(),
        key=lambda reservation: reservation.fair.opens_at,
        reverse=True,
    )


def has_ticket(user_id: UUID, fair_id: UUID, condition: ColumnElement[bool]) -> bool:
    ticket_exists = exists().where(
        Reservation.user_id == user_id, Reservation.fair_id == fair_id, condition
    )
    return db.session.execute(select(ticket_exists)).scalar_one()


def refuse_second_ticket(user_id: UUID, fair_id: UUID) -> None:
    if has_ticket(user_id, fair_id, Reservation.status != TicketStatus.CANCELLED):
        raise ApiError(ErrorCode.ALREADY_RESERVED, "The seeker has a live ticket.")


def insert_reservation(user_id: UUID, fair: Fair, *, walk_in: bool) -> Reservation:
    statement = (
        insert(Reservation)
        .values(
            user_id=user_id,
            fair_id=fair.id,
            walk_in=walk_in,
            announced_date=fair.date,
            created_after_publication=fair.exhibitors_published,
        )
        .on_conflict_do_nothing()
        .returning(Reservation)
    )
    # A conflict is either a second live ticket or a random number already in use.
    for _ in range(MAX_TICKET_NUMBER_ATTEMPTS):
        if reservation := db.session.scalar(statement):
            return reservation
        refuse_second_ticket(user_id, fair.id)
    raise RuntimeError(f"No unused ticket number was found for fair {fair.id}.")


def create_reservation(user_id: UUID, fields: ReservationRequest) -> Reservation:
    lock_active_user(user_id)
    fair = get_fair(fields.fair_id)
    require_profile(user_id)
    required_status = FairStatus.OPEN if fields.walk_in else FairStatus.SCHEDULED
    if fair.current_status is not required_status:
        if fair.status is not FairStatus.CANCELLED:
            refuse_second_ticket(user_id, fair.id)
        raise ApiError(
            ErrorCode.FAIR_NOT_RESERVABLE,
            f"The fair is {fair.current_status}, not {required_status}.",
        )
    reservation = insert_reservation(user_id, fair, walk_in=fields.walk_in)
    publish_ticket_update(reservation)
    return reservation


def cancel_reservation(user_id: UUID, reservation_id: UUID) -> Reservation:
    lock_active_user(user_id)
    reservation = require_row(
        db.session.scalar(
            select(Reservation)
            .options(joinedload(Reservation.fair, innerjoin=True))
            .filter_by(id=reservation_id, user_id=user_id)
        ),
        "reservation",
    )
    if (
        reservation.status is not TicketStatus.RESERVED
        or reservation.fair.current_status is not FairStatus.SCHEDULED
    ):
        raise ApiError(
            ErrorCode.NOT_CANCELLABLE,
            "Only a reserved ticket of a fair that has not opened can be cancelled.",
        )
    reservation.status = TicketStatus.CANCELLED
    publish_ticket_update(reservation)
    return reservation
