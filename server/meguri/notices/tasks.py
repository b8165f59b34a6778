"""Drains the notice outbox. Beat runs both tasks, which makes them the retry."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from meguri.clock import get_now
from meguri.database import db
from meguri.mail import send_mail
from meguri.notices.models import Notice, NoticeKind
from meguri.notices.push import get_push_gateway
from meguri.notices.schemas import NoticeResponse
from meguri.transaction import commit_transaction

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_DELIVERY_AGE = timedelta(days=1)

DueColumn = InstrumentedAttribute[datetime | None]


def claim_due_notice(due_column: DueColumn) -> Notice | None:
    # The lock is held during delivery, so that two workers never send one notice.
    return db.session.scalar(
        select(Notice)
        .where(due_column <= get_now())
        .order_by(due_column)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def get_retry_time(notice: Notice) -> datetime | None:
    """Wait as long again as the notice has waited so far, for up to a day."""
    now = get_now()
    age = now - notice.created_at
    if age > MAX_DELIVERY_AGE:
        return None
    return now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


def deliver_due_notices(due_column: DueColumn, send: Callable[[Notice], None]) -> None:
    while notice := claim_due_notice(due_column):
        try:
            if notice.user.removed_at is None:
                send(notice)
        except Exception:
            logger.exception("Delivery of notice %s failed.", notice.id)
            setattr(notice, due_column.key, get_retry_time(notice))
            commit_transaction()
            # The channel is probably down, so leave the rest to the next run.
            return
        setattr(notice, due_column.key, None)
        commit_transaction()


def push_notice(notice: Notice) -> None:
    payload = NoticeResponse.serialize(notice)
    data = {name: payload[name] for name in ("id", "kind", "fairId", "threadId")}
    get_push_gateway().send(notice.user_id, notice.title, notice.body, data)


def mail_notice(notice: Notice) -> None:
    is_obsolete = notice.kind is NoticeKind.UNREAD_THREAD and notice.read_at is not None
    if notice.user.email and not is_obsolete:
        send_mail(notice.user.email, notice.title, notice.body)


@shared_task
def deliver_pushes() -> None:
    deliver_due_notices(Notice.push_due_at, push_notice)


@shared_task
def deliver_mails() -> None:
    deliver_due_notices(Notice.mail_due_at, mail_notice)
