"""Publishes Socket.IO events to users.

A socket joins one room, named after its session, and recipients are selected from
the database for each event. A revoked or expired session, or a removed staff
member, therefore receives nothing even if a socket is still open.
"""

from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
    cast,
    func,
    select,
)

from meguri.auth.models import Role, User, UserSession
from meguri.auth.sessions import LIVE_SESSIONS
from meguri.database import execute_core
from meguri.message_queue import LiveEvent, RedisMessageQueue
from meguri.transaction import run_after_commit

Payload = dict[str, Any]

ROOMS = LIVE_SESSIONS.with_only_columns(
    cast(UserSession.id, Text), maintain_column_froms=True
)
IS_USER = User.id == bindparam("user_id")
IS_COMPANY_STAFF = and_(
    User.role == Role.COMPANY_STAFF, User.company_id == bindparam("company_id")
)
USER_ROOMS = ROOMS.where(IS_USER)
COMPANY_ROOMS = ROOMS.where(IS_COMPANY_STAFF)
THREAD_ROOMS = ROOMS.add_columns(IS_USER).where(IS_USER | IS_COMPANY_STAFF)


def list_user_rooms(user_id: UUID) -> list[str]:
    return list(execute_core(USER_ROOMS, user_id=user_id).scalars())


def list_company_rooms(company_id: UUID) -> list[str]:
    return list(execute_core(COMPANY_ROOMS, company_id=company_id).scalars())


def select_ticket_rooms(user_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    """Select the rooms of the ticket's holder and of all fair staff, as an array."""
    rooms = ROOMS.where((User.id == user_id) | (User.role == Role.FAIR_STAFF))
    return func.array(rooms.correlate_except(User, UserSession).scalar_subquery())


TICKET_ROOMS = select(select_ticket_rooms(bindparam("user_id")))


def list_ticket_rooms(user_id: UUID) -> list[str]:
    return list(execute_core(TICKET_ROOMS, user_id=user_id).scalar_one())


def list_thread_rooms(user_id: UUID, company_id: UUID) -> tuple[list[str], list[str]]:
    """List the seeker's rooms and the company's rooms, with one query."""
    rows = execute_core(THREAD_ROOMS, user_id=user_id, company_id=company_id).all()
    return (
        [room for room, is_seeker in rows if is_seeker],
        [room for room, is_seeker in rows if not is_seeker],
    )


def emit_events(*events: LiveEvent) -> None:
    message_queue: RedisMessageQueue = current_app.extensions["message_queue"]
    message_queue.emit_events(events)


def publish_event(name: str, payload: Payload, rooms: list[str]) -> None:
    """Emit the event after the current transaction commits."""
    run_after_commit(emit_events, LiveEvent(name, payload, rooms))
