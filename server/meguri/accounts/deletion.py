"""Erases a seeker. Interview snapshots stay; ledger and gate rows stay, anonymous."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from meguri.auth.models import User, UserSession
from meguri.auth.operations import lock_active_user
from meguri.auth.sessions import end_sessions
from meguri.candidates.models import CandidateNote
from meguri.chat.models import Message, Side, Thread, ThreadReport
from meguri.chat.threads import publish_thread_and_candidate
from meguri.clock import get_now
from meguri.companies.models import Bookmark
from meguri.database import db, execute_core
from meguri.notices.models import Notice
from meguri.profiles.models import Profile
from meguri.reservations.models import OPEN_STATUSES, Reservation, TicketStatus
from meguri.reservations.operations import publish_ticket_update


def close_threads(user_id: UUID) -> None:
    # The lock keeps out a message that would otherwise land after the erasure.
    threads = db.session.scalars(
        select(Thread)
        .options(joinedload(Thread.company, innerjoin=True))
        .filter_by(user_id=user_id)
        .with_for_update(of=Thread, key_share=True)
    ).all()
    thread_ids = [thread.id for thread in threads]
    for model in (Message, CandidateNote, Notice):
        execute_core(delete(model).where(model.thread_id.in_(thread_ids)))
    execute_core(
        update(ThreadReport)
        .where(ThreadReport.thread_id.in_(thread_ids))
        .values(comment="")
    )
    for thread in threads:
        thread.closed_at = get_now()
        thread.interest_snapshot = None
        set_committed_value(thread, "last_message", None)
        for side in Side:
            thread.set_read_state(side, thread.last_sequence, unread_count=0)
            thread.set_unread_mail_due(side, None)
        publish_thread_and_candidate(thread)


def cancel_open_tickets(user_id: UUID) -> None:
    tickets = db.session.scalars(
        select(Reservation).where(
            Reservation.user_id == user_id, Reservation.status.in_(OPEN_STATUSES)
        )
    ).all()
    for ticket in tickets:
        ticket.status = TicketStatus.CANCELLED
        publish_ticket_update(ticket)


def delete_account(user_id: UUID) -> None:
    lock_active_user(user_id)
    end_sessions(UserSession.user_id == user_id)
    close_threads(user_id)
    cancel_open_tickets(user_id)
    for model in (Profile, Bookmark, Notice):
        execute_core(delete(model).filter_by(user_id=user_id))
    # Last: changing a unique column upgrades the row lock, which would deadlock
    # with a sender who holds a thread's lock and inserts a row for this user.
    db.session.execute(
        update(User)
        .filter_by(id=user_id)
        .values(email=None, display_name=None, push_token=None, removed_at=get_now())
    )
