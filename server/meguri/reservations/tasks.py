"""Applies organizers' changes to tickets and tells their holders."""

from collections.abc import Iterator, Sequence
from datetime import time, timedelta
from uuid import uuid4

from celery import shared_task
from sqlalchemy import ColumnElement, select

from meguri.auth.models import User
from meguri.auth.operations import lock_user
from meguri.clock import combine_in_japan, get_now, get_today
from meguri.database import db
from meguri.fairs.models import Fair, FairStatus
from meguri.notices.models import NoticeKind
from meguri.notices.operations import create_notices
from meguri.reservations.models import OPEN_STATUSES, Reservation, TicketStatus
from meguri.reservations.operations import publish_ticket_update
from meguri.transaction import commit_transaction

REMINDER_TIME = time(18)


def lock_open_tickets(*conditions: ColumnElement[bool]) -> Iterator[Reservation]:
    """Yield each matching ticket under its holder's lock, one transaction each."""
    tickets = (
        select(Reservation)
        .join(Fair)
        .where(Reservation.status.in_(OPEN_STATUSES), *conditions)
    )
    keys = tickets.with_only_columns(Reservation.id, Reservation.user_id)
    for reservation_id, user_id in db.session.execute(keys).all():
        lock_user(user_id)
        # Selected again, because the ticket can change before the lock is granted.
        if ticket := db.session.scalar(tickets.where(Reservation.id == reservation_id)):
            yield ticket
        commit_transaction()


def notify_holder(kind: NoticeKind, cause: str, ticket: Reservation) -> None:
    create_notices(kind, cause, User.id == ticket.user_id, fair_id=ticket.fair_id)
    publish_ticket_update(ticket)


def notify_all_holders(
    kind: NoticeKind, cause: str, fair: Fair, *conditions: ColumnElement[bool]
) -> None:
    holder_ids = select(Reservation.user_id).where(
        Reservation.fair_id == fair.id,
        Reservation.status == TicketStatus.RESERVED,
        *conditions,
    )
    create_notices(kind, cause, User.id.in_(holder_ids), fair_id=fair.id)
    commit_transaction()


def list_active_fairs(condition: ColumnElement[bool]) -> Sequence[Fair]:
    is_active = Fair.status.not_in([FairStatus.CANCELLED, FairStatus.CLOSED])
    return db.session.scalars(select(Fair).where(is_active, condition)).all()


@shared_task
def cancel_tickets_of_cancelled_fairs() -> None:
    for ticket in lock_open_tickets(Fair.status == FairStatus.CANCELLED):
        ticket.status = TicketStatus.CANCELLED
        notify_holder(NoticeKind.FAIR_CANCELLED, str(ticket.id), ticket)


@shared_task
def announce_date_changes() -> None:
    for ticket in lock_open_tickets(
        Fair.status != FairStatus.CANCELLED,
        Fair.date >= get_today(),
        Fair.date != Reservation.announced_date,
    ):
        ticket.announced_date = ticket.fair.date
        # A fair can move to one date twice, so `announced_date` deduplicates instead.
        notify_holder(NoticeKind.FAIR_DATE_CHANGED, str(uuid4()), ticket)


@shared_task
def announce_published_exhibitors() -> None:
    for fair in list_active_fairs(Fair.date >= get_today()):
        if fair.exhibitors_published:
            # Someone who reserved after publication has no news to hear.
            notify_all_holders(
                NoticeKind.EXHIBITORS_PUBLISHED,
                str(fair.id),
                fair,
                ~Reservation.created_after_publication,
            )


@shared_task
def send_reminders() -> None:
    today = get_today()
    if get_now() < combine_in_japan(today, REMINDER_TIME):
        return
    for fair in list_active_fairs(Fair.date == today + timedelta(days=1)):
        notify_all_holders(NoticeKind.REMINDER, f"{fair.id}:{fair.date}", fair)
