"""Sending, listing and reading messages."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from meguri.auth.operations import lock_active_user
from meguri.auth.sessions import Actor
from meguri.chat.models import Message, Side, Thread
from meguri.chat.presenters import match_members, publish_thread_update
from meguri.chat.schemas import MessagePageQuery, MessageRequest
from meguri.chat.threads import get_side, get_thread, lock_thread
from meguri.clock import get_now
from meguri.database import db
from meguri.errors import ApiError, ErrorCode
from meguri.notices.models import Notice, NoticeKind
from meguri.notices.operations import create_notices, mark_notices_read
from meguri.pagination import Page

MAX_MESSAGES_PER_MINUTE = 60
UNREAD_MAIL_DELAY = timedelta(minutes=15)


def check_can_send(actor: Actor, thread: Thread) -> None:
    if thread.closed_at:
        raise ApiError(ErrorCode.THREAD_CLOSED, "The seeker deleted their account.")
    if thread.blocked_at:
        raise ApiError(ErrorCode.THREAD_BLOCKED, "The seeker blocked this thread.")
    recent_count = db.session.execute(
        select(func.count()).where(
            Message.sender_id == actor.user_id,
            Message.sent_at > get_now() - timedelta(minutes=1),
        )
    ).scalar_one()
    if recent_count >= MAX_MESSAGES_PER_MINUTE:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"At most {MAX_MESSAGES_PER_MINUTE} messages a minute are accepted.",
        )


def record_unread_message(thread: Thread, message: Message) -> None:
    recipient_side = message.side.opposite
    unread_count = thread.get_unread_count(recipient_side) + 1
    thread.set_read_state(
        recipient_side, thread.get_read_sequence(recipient_side), unread_count
    )
    if unread_count == 1:
        thread.set_unread_mail_due(recipient_side, message.sent_at + UNREAD_MAIL_DELAY)
    create_notices(
        NoticeKind.NEW_MESSAGE,
        str(message.id),
        match_members(thread, recipient_side),
        thread_id=thread.id,
    )


def send_message(actor: Actor, fields: MessageRequest) -> Message:
    """Store the message, or return the one already stored for its `client_id`."""
    # Deduplication and the rate limit span all of the sender's threads.
    lock_active_user(actor.user_id)
    thread = lock_thread(actor, fields.thread_id)
    if stored_message := db.session.scalar(
        select(Message).filter_by(sender_id=actor.user_id, client_id=fields.client_id)
    ):
        if stored_message.thread_id == thread.id:
            # The first attempt may have ended between its commit and its events.
            publish_thread_update(thread, stored_message)
        return stored_message
    check_can_send(actor, thread)

    message = Message(
        id=uuid4(),
        thread_id=thread.id,
        sequence=thread.last_sequence + 1,
        sender_id=actor.user_id,
        side=get_side(actor),
        text=fields.text,
        client_id=fields.client_id,
        sent_at=get_now(),
    )
    db.session.add(message)
    thread.last_sequence = message.sequence
    thread.last_message_at = thread.last_activity_at = message.sent_at
    set_committed_value(thread, "last_message", message)
    record_unread_message(thread, message)
    publish_thread_update(thread, message)
    return message


def list_messages(
    actor: Actor, thread_id: UUID, query: MessagePageQuery
) -> Page[Message]:
    """List a page of messages, oldest first. The cursor leads to older ones."""
    thread = get_thread(actor, thread_id)
    end_sequence = int(query.cursor) if query.cursor else thread.last_sequence + 1
    start_sequence = end_sequence - query.limit
    messages = db.session.scalars(
        select(Message)
        .options(joinedload(Message.sender, innerjoin=True))
        .where(
            Message.thread_id == thread.id,
            Message.sequence >= start_sequence,
            Message.sequence < end_sequence,
        )
        .order_by(Message.sequence)
    ).all()
    has_older_messages = bool(messages) and start_sequence > 1
    return Page(messages, str(start_sequence) if has_older_messages else None)


def count_messages_after(thread: Thread, side: Side, sequence: int) -> int:
    return db.session.execute(
        select(func.count()).where(
            Message.thread_id == thread.id,
            Message.side == side,
            Message.sequence > sequence,
        )
    ).scalar_one()


def mark_thread_read(actor: Actor, thread_id: UUID, sequence: int) -> Thread:
    """Advance the caller's side through `sequence`, the last message displayed."""
    thread = lock_thread(actor, thread_id)
    side = get_side(actor)
    read_sequence = min(sequence, thread.last_sequence)
    if read_sequence > thread.get_read_sequence(side):
        unread_count = count_messages_after(thread, side.opposite, read_sequence)
        thread.set_read_state(side, read_sequence, unread_count)
        if unread_count == 0:
            thread.set_unread_mail_due(side, None)
            mark_notices_read(
                Notice.thread_id == thread.id,
                Notice.user.has(match_members(thread, side)),
            )
        publish_thread_update(thread)
    return thread
