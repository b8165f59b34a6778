from celery import shared_task
from sqlalchemy import select

from meguri.chat.models import Side, Thread
from meguri.chat.presenters import match_members
from meguri.clock import get_now
from meguri.database import db
from meguri.notices.models import NoticeKind
from meguri.notices.operations import create_notices
from meguri.transaction import commit_transaction

DUE_COLUMN_BY_SIDE = {
    Side.SEEKER: Thread.unread_mail_due_seeker,
    Side.COMPANY: Thread.unread_mail_due_company,
}


@shared_task
def announce_unread_threads() -> None:
    for side, due_column in DUE_COLUMN_BY_SIDE.items():
        next_due_thread = (
            select(Thread)
            .where(due_column <= get_now())
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
        )
        while thread := db.session.scalar(next_due_thread):
            thread.set_unread_mail_due(side, None)
            if thread.blocked_at is None:
                create_notices(
                    NoticeKind.UNREAD_THREAD,
                    f"{thread.id}:{thread.get_read_sequence(side)}",
                    match_members(thread, side),
                    thread_id=thread.id,
                )
            commit_transaction()
