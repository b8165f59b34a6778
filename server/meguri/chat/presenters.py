"""Builds each side's view of threads and messages, and publishes it."""

from sqlalchemy import ColumnElement

from meguri.auth.live_events import list_thread_rooms, publish_event
from meguri.auth.models import User
from meguri.chat.models import Message, Side, Thread
from meguri.chat.schemas import MessageResponse, ThreadResponse


def present_thread(thread: Thread, side: Side) -> dict[str, object]:
    return {
        "id": thread.id,
        "opened_by": thread.opened_by,
        "last_activity_at": thread.last_activity_at,
        "last_message": thread.last_message if thread.last_sequence else None,
        "last_sequence": thread.last_sequence,
        "unread_count": thread.get_unread_count(side),
        "peer_read_sequence": thread.get_read_sequence(side.opposite),
        "blocked": thread.blocked_at is not None,
        "closed": thread.closed_at is not None,
    }


def present_thread_with_company(thread: Thread, side: Side) -> dict[str, object]:
    return {**present_thread(thread, side), "company": thread.company}


def get_sender_name(message: Message, side: Side) -> str | None:
    if message.side is Side.SEEKER:
        return None
    sender = message.sender
    return sender.staff_label if side is Side.COMPANY else sender.display_name


def present_message(message: Message, side: Side) -> dict[str, object]:
    return {
        "id": message.id,
        "thread_id": message.thread_id,
        "sequence": message.sequence,
        "sender_id": message.sender_id,
        "sender_name": get_sender_name(message, side),
        "side": message.side,
        "text": message.text,
        "client_id": message.client_id,
        "sent_at": message.sent_at,
    }


def match_members(thread: Thread, side: Side) -> ColumnElement[bool]:
    if side is Side.SEEKER:
        return User.id == thread.user_id
    return User.company_id == thread.company_id


def publish_thread_update(
    thread: Thread, new_message: Message | None = None
) -> dict[Side, list[str]]:
    """Publish each side's view of the thread, and return each side's rooms."""
    seeker_rooms, company_rooms = list_thread_rooms(thread.user_id, thread.company_id)
    rooms_by_side = {Side.SEEKER: seeker_rooms, Side.COMPANY: company_rooms}
    for side, rooms in rooms_by_side.items():
        if new_message:
            message = MessageResponse.serialize(present_message(new_message, side))
            publish_event("message:new", message, rooms)
        payload = ThreadResponse.serialize(present_thread_with_company(thread, side))
        publish_event("thread:update", payload, rooms)
    return rooms_by_side
