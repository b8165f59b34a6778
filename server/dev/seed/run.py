"""Seeds the database, and starts the sample day over when the date has changed."""

from uuid import UUID

from sqlalchemy import delete, select, update

from dev.seed.accounts import seed_logins
from dev.seed.activity import seed_activity
from dev.seed.catalog import seed_companies, seed_fairs
from dev.seed.sample_data import derive_id, load_samples
from meguri.candidates.models import CandidateNote
from meguri.chat.models import Message, Thread, ThreadReport
from meguri.database import db
from meguri.fairs.models import Fair
from meguri.gate.models import GateScan
from meguri.interviews.models import Interview
from meguri.notices.models import Notice
from meguri.points.models import PointEntry
from meguri.reservations.models import Reservation


def delete_activity(fair_ids: list[UUID], company_ids: list[UUID]) -> None:
    """Delete tickets, points and threads of the sample fairs and companies only."""
    ticket_ids = select(Reservation.id).where(Reservation.fair_id.in_(fair_ids))
    db.session.execute(delete(GateScan).where(GateScan.reservation_id.in_(ticket_ids)))
    for model in (Notice, PointEntry, Interview, Reservation):
        db.session.execute(delete(model).where(model.fair_id.in_(fair_ids)))
    thread_ids = select(Thread.id).where(Thread.company_id.in_(company_ids))
    for model in (Notice, CandidateNote, ThreadReport, Message):
        db.session.execute(delete(model).where(model.thread_id.in_(thread_ids)))
    db.session.execute(delete(Thread).where(Thread.id.in_(thread_ids)))


def cancel_deliveries(company_ids: list[UUID]) -> None:
    """Keep the replayed messages from raising pushes and mails."""
    threads = db.session.scalars(
        update(Thread)
        .where(Thread.company_id.in_(company_ids))
        .values(unread_mail_due_seeker=None, unread_mail_due_company=None)
        .returning(Thread.id)
    )
    db.session.execute(
        update(Notice)
        .where(Notice.thread_id.in_(threads.all()))
        .values(push_due_at=None)
    )


def seed_database() -> None:
    open_fair = db.session.get(Fair, derive_id("open"))
    is_seeded_today = open_fair is not None and open_fair.is_held_today
    company_ids = [derive_id(sample["name"]) for sample in load_samples("companies")]
    seed_companies()
    fairs = seed_fairs()
    logins = seed_logins(company_ids[0])
    if not is_seeded_today:
        delete_activity([fair.id for fair in fairs.values()], company_ids)
        seed_activity(logins, fairs, company_ids)
        cancel_deliveries(company_ids)
    # Not `commit_transaction`: the replayed operations' live events must not be sent.
    db.session.commit()
