from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased, joinedload

from meguri.auth.models import User
from meguri.circuit_breaker import redis_breaker
from meguri.clock import get_now
from meguri.database import acquire_advisory_lock, db
from meguri.errors import require_row
from meguri.notices.models import Notice, NoticeKind
from meguri.notices.push import get_push_gateway
from meguri.pagination import Page, PageQuery, build_page, limit_to_page
from meguri.task_queue import get_task_queue
from meguri.transaction import run_after_commit

# Kinds without a setting cannot be switched off.
SETTING_BY_KIND = {
    NoticeKind.NEW_MESSAGE: User.notify_messages,
    NoticeKind.UNREAD_THREAD: User.notify_messages,
    NoticeKind.REMINDER: User.notify_reminders,
    NoticeKind.EXHIBITORS_PUBLISHED: User.notify_exhibitors,
}


def enqueue_push_delivery() -> None:
    with redis_breaker.guard_call():
        get_task_queue().send_task("meguri.notices.tasks.deliver_pushes", expires=10)


def create_notices(
    kind: NoticeKind,
    cause: str,
    recipients: ColumnElement[bool],
    *,
    fair_id: UUID | None = None,
    thread_id: UUID | None = None,
) -> None:
    """Notify the users matching `recipients`, at most once per `kind` and `cause`."""
    now = get_now()
    is_pushed = kind is not NoticeKind.UNREAD_THREAD
    is_mailed = kind is not NoticeKind.NEW_MESSAGE
    values = {
        "kind": kind,
        "deduplication_key": f"{kind}:{cause}",
        "fair_id": fair_id,
        "thread_id": thread_id,
        "created_at": now,
        "push_due_at": now if is_pushed else None,
        "mail_due_at": now if is_mailed else None,
    }
    columns = Notice.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value, columns[name].type) for name, value in values.items()),
    ).where(recipients, User.removed_at.is_(None))
    if kind in SETTING_BY_KIND:
        rows = rows.where(SETTING_BY_KIND[kind])
    first_created_id = db.session.scalar(
        insert(Notice)
        .from_select(["id", "user_id", *values], rows)
        .on_conflict_do_nothing()
        .returning(Notice.id)
    )
    if first_created_id and is_pushed:
        run_after_commit(enqueue_push_delivery)


def list_notices(user_id: UUID, query: PageQuery) -> Page[Notice]:
    """List a user's notices, with only the newest of each thread."""
    newer = aliased(Notice)
    is_superseded = exists().where(
        newer.thread_id == Notice.thread_id,
        newer.user_id == Notice.user_id,
        newer.kind == Notice.kind,
        newer.created_at > Notice.created_at,
    )
    statement = (
        select(Notice)
        .options(joinedload(Notice.fair))
        .where(
            Notice.user_id == user_id,
            Notice.kind != NoticeKind.UNREAD_THREAD,
            ~is_superseded,
        )
    )
    notices = db.session.scalars(
        limit_to_page(statement, query, Notice.created_at, Notice.id)
    ).all()
    return build_page(notices, query, lambda notice: (notice.created_at, notice.id))


def mark_notices_read(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Notice)
        .where(Notice.read_at.is_(None), *conditions)
        .values(read_at=get_now())
        .execution_options(synchronize_session=False)
    )


def mark_notices_read_through(user_id: UUID, notice_id: UUID) -> None:
    created_at = db.session.scalar(
        select(Notice.created_at).filter_by(id=notice_id, user_id=user_id)
    )
    mark_notices_read(
        Notice.user_id == user_id,
        Notice.kind != NoticeKind.UNREAD_THREAD,
        Notice.created_at <= require_row(created_at, "notice"),
    )


def register_push_token(user_id: UUID, token: str) -> None:
    acquire_advisory_lock(f"push_token:{token}")
    # A phone belongs to whoever signed in on it last.
    db.session.execute(update(User).filter_by(push_token=token).values(push_token=None))
    db.session.execute(
        update(User).filter_by(id=user_id, removed_at=None).values(push_token=token)
    )
    run_after_commit(lambda: get_push_gateway().register(token))
