"""Publishes Socket.IO events to users.

A socket joins one room, named after its session, and recipients are selected from
the database for each event. A revoked or expired session, or a removed staff
member, therefore receives nothing even if a socket is still open.
"""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam

from meguri.auth.models import Role, User
from meguri.auth.sessions import LIVE_SESSIONS
from meguri.database import db
from meguri.extensions import socketio
from meguri.transaction import run_after_commit

Payload = dict[str, Any]

USER_SESSIONS = LIVE_SESSIONS.where(User.id == bindparam("user_id"))
COMPANY_SESSIONS = LIVE_SESSIONS.where(
    User.role == Role.COMPANY_STAFF, User.company_id == bindparam("company_id")
)
FAIR_STAFF_SESSIONS = LIVE_SESSIONS.where(User.role == Role.FAIR_STAFF)


def list_rooms(sessions: Select[*tuple[Any, ...]], **parameters: UUID) -> list[str]:
    return [str(session_id) for session_id in db.session.scalars(sessions, parameters)]


def list_user_rooms(user_id: UUID) -> list[str]:
    return list_rooms(USER_SESSIONS, user_id=user_id)


def list_company_rooms(company_id: UUID) -> list[str]:
    return list_rooms(COMPANY_SESSIONS, company_id=company_id)


def list_fair_staff_rooms() -> list[str]:
    return list_rooms(FAIR_STAFF_SESSIONS)


def emit_event(name: str, payload: Payload, rooms: list[str]) -> None:
    # Socket.IO treats an empty `to` as a broadcast.
    if rooms:
        socketio.emit(name, payload, to=rooms)  # type: ignore[arg-type]


def publish_event(name: str, payload: Payload, rooms: list[str]) -> None:
    """Emit the event after the current transaction commits."""
    run_after_commit(partial(emit_event, name, payload, rooms))
