"""Opening, listing, blocking and reporting threads."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from meguri.auth.live_events import publish_event
from meguri.auth.models import Role
from meguri.auth.operations import lock_active_user
from meguri.auth.sessions import Actor
from meguri.chat.models import Side, Thread, ThreadOrigin, ThreadReport
from meguri.chat.presenters import publish_thread_update
from meguri.chat.schemas import ReportRequest
from meguri.clock import get_now
from meguri.companies.operations import get_visible_company
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.pagination import Page, PageQuery, build_page, limit_to_page
from meguri.profiles.operations import create_profile_snapshot

MAX_OPEN_REPORTS = 10

INTERVIEW_CHANGES = {"has_interview": True, "last_activity_at": bindparam("now")}
UPSERT_INTERVIEW_THREAD = select(Thread).from_statement(
    insert(Thread)
    .values(
        user_id=bindparam("seeker_id"),
        company_id=bindparam("exhibitor_id"),
        opened_by=ThreadOrigin.INTERVIEW,
        **INTERVIEW_CHANGES,
    )
    .on_conflict_do_update(
        index_elements=["user_id", "company_id"], set_=INTERVIEW_CHANGES
    )
    .returning(Thread)
)


def get_side(actor: Actor) -> Side:
    if actor.role is Role.FAIR_STAFF:
        raise ApiError(ErrorCode.FORBIDDEN, "Fair staff take no part in threads.")
    return Side.SEEKER if actor.role is Role.SEEKER else Side.COMPANY


def match_own_threads(actor: Actor) -> ColumnElement[bool]:
    if get_side(actor) is Side.SEEKER:
        return Thread.user_id == actor.user_id
    # An interest-only thread has nothing left to show once its seeker is deleted.
    return and_(
        Thread.company_id == actor.company_id,
        or_(Thread.closed_at.is_(None), Thread.has_interview),
    )


def get_thread(actor: Actor, thread_id: UUID) -> Thread:
    statement = select(Thread).where(Thread.id == thread_id, match_own_threads(actor))
    return require_row(db.session.scalar(statement), "thread")


def lock_thread(actor: Actor, thread_id: UUID) -> Thread:
    """Get a thread, and serialize changes to its sequence and unread counts."""
    statement = select(Thread).where(Thread.id == thread_id, match_own_threads(actor))
    return require_row(
        db.session.scalar(statement.with_for_update(key_share=True)), "thread"
    )


def list_threads(actor: Actor, query: PageQuery) -> Page[Thread]:
    statement = (
        select(Thread)
        .options(
            joinedload(Thread.company, innerjoin=True), joinedload(Thread.last_message)
        )
        .where(match_own_threads(actor))
    )
    threads = db.session.scalars(
        limit_to_page(statement, query, Thread.last_activity_at, Thread.id)
    ).all()
    return build_page(threads, query, lambda row: (row.last_activity_at, row.id))


def count_unread(actor: Actor) -> object:
    is_seeker = get_side(actor) is Side.SEEKER
    unread_count = Thread.unread_seeker if is_seeker else Thread.unread_company
    return db.session.execute(
        select(
            func.coalesce(func.sum(unread_count), 0).label("message_count"),
            func.count().label("thread_count"),
        ).where(match_own_threads(actor), unread_count > 0)
    ).one()


def publish_candidate_update(thread: Thread, company_rooms: list[str]) -> None:
    publish_event("candidate:update", {"threadId": str(thread.id)}, company_rooms)


def publish_thread_and_candidate(thread: Thread) -> None:
    rooms_by_side = publish_thread_update(thread)
    publish_candidate_update(thread, rooms_by_side[Side.COMPANY])


def open_interview_thread(user_id: UUID, company_id: UUID) -> Thread:
    parameters = {"seeker_id": user_id, "exhibitor_id": company_id, "now": get_now()}
    thread: Thread = db.session.scalars(UPSERT_INTERVIEW_THREAD, parameters).one()
    publish_thread_and_candidate(thread)
    return thread


def open_interest_thread(user_id: UUID, company_id: UUID) -> UUID:
    """Share the profile and open a thread. An existing thread shares nothing more."""
    lock_active_user(user_id)
    get_visible_company(company_id)
    thread = db.session.scalar(
        insert(Thread)
        .values(
            user_id=user_id,
            company_id=company_id,
            opened_by=ThreadOrigin.INTEREST,
            interest_snapshot=create_profile_snapshot(user_id),
        )
        .on_conflict_do_nothing()
        .returning(Thread)
    )
    if thread is None:
        return get_thread_id(user_id, company_id)
    publish_thread_and_candidate(thread)
    return thread.id


def get_thread_id(user_id: UUID, company_id: UUID) -> UUID:
    return db.session.execute(
        select(Thread.id).filter_by(user_id=user_id, company_id=company_id)
    ).scalar_one()


def block_thread(actor: Actor, thread_id: UUID) -> Thread:
    thread = lock_thread(actor, thread_id)
    thread.blocked_at = thread.blocked_at or get_now()
    publish_thread_update(thread)
    return thread


def unblock_thread(actor: Actor, thread_id: UUID) -> Thread:
    thread = lock_thread(actor, thread_id)
    thread.blocked_at = None
    publish_thread_update(thread)
    return thread


def report_thread(actor: Actor, thread_id: UUID, fields: ReportRequest) -> None:
    thread = lock_thread(actor, thread_id)
    open_reports = db.session.execute(
        select(ThreadReport.reason, ThreadReport.comment).filter_by(
            thread_id=thread.id, reporter_id=actor.user_id, resolved_at=None
        )
    ).all()
    # An identical report is a retry after a lost response.
    if (fields.reason, fields.comment) in open_reports:
        return
    if len(open_reports) >= MAX_OPEN_REPORTS:
        raise ApiError(ErrorCode.RATE_LIMITED, "Too many open reports on this thread.")
    db.session.add(
        ThreadReport(thread_id=thread.id, reporter_id=actor.user_id, **dict(fields))
    )
