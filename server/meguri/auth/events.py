"""Socket authentication."""

from uuid import UUID

from flask import request
from flask_socketio import join_room, rooms
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import func, update
from sqlalchemy.exc import SQLAlchemyError

from meguri.auth.models import UserSession
from meguri.auth.sessions import Actor, authenticate_token, find_actor
from meguri.database import db
from meguri.errors import ApiError, ErrorCode
from meguri.transaction import commit_transaction

MAX_TRACKED_SOCKETS = 10


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def register_socket(actor: Actor) -> None:
    retained_ids = UserSession.socket_ids[1 : MAX_TRACKED_SOCKETS - 1]
    db.session.execute(
        update(UserSession)
        .where(UserSession.id == actor.session_id)
        .values(socket_ids=func.array_prepend(get_socket_id(), retained_ids))
    )
    commit_transaction()
    join_room(str(actor.session_id))


def build_refusal(code: ErrorCode) -> SocketRefusedError:
    return SocketRefusedError(code.value, {"code": code.value})


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        actor = authenticate_token(token) if isinstance(token, str) else None
        if actor is None:
            raise build_refusal(ErrorCode.UNAUTHENTICATED)
        register_socket(actor)
    except SQLAlchemyError as error:
        raise build_refusal(ErrorCode.DATABASE_UNAVAILABLE) from error


def authenticate_socket() -> Actor:
    """Check the socket's session again: it can end while the socket stays open."""
    session_rooms = [room for room in rooms() if room != get_socket_id()]
    actor = find_actor(UUID(session_rooms[0])) if session_rooms else None
    if actor is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session has ended.")
    return actor
