"""Revocable sessions. A token only names its session; the database decides."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache, partial
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select

from meguri.auth.models import Role, User, UserSession
from meguri.clock import get_now
from meguri.database import db, execute_core
from meguri.errors import ApiError, ErrorCode
from meguri.extensions import socketio
from meguri.transaction import run_after_commit

SEEKER_SESSION_LIFETIME = timedelta(days=180)
STAFF_SESSION_LIFETIME = timedelta(days=30)

LIVE_SESSIONS = (
    select(UserSession.id, User.id, User.role, User.company_id)
    .join(User)
    .where(
        UserSession.expires_at > bindparam("now", callable_=get_now),
        User.removed_at.is_(None),
    )
)
LIVE_SESSION_BY_ID = LIVE_SESSIONS.where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Actor:
    """The authenticated caller of a request or a socket event."""

    session_id: UUID
    user_id: UUID
    role: Role
    company_id: UUID | None

    def get_company_id(self) -> UUID:
        if self.company_id is None:
            raise ApiError(ErrorCode.FORBIDDEN, "The caller is not company staff.")
        return self.company_id


def create_session_token(user: User) -> str:
    is_seeker = user.role is Role.SEEKER
    lifetime = SEEKER_SESSION_LIFETIME if is_seeker else STAFF_SESSION_LIFETIME
    session = UserSession(id=uuid4(), user_id=user.id, expires_at=get_now() + lifetime)
    db.session.add(session)
    token: str = create_access_token(identity=str(session.id), expires_delta=lifetime)
    return token


# Safe to cache: expiry and revocation are checked against the session's row.
@lru_cache(maxsize=8192)
def decode_session_id(token: str) -> UUID:
    return UUID(decode_token(token)["sub"])


def find_actor(session_id: UUID) -> Actor | None:
    row = execute_core(LIVE_SESSION_BY_ID, session_id=session_id).first()
    return Actor(*row) if row else None


def authenticate_token(token: str) -> Actor | None:
    try:
        session_id = decode_session_id(token)
    except (PyJWTError, JWTExtendedException, ValueError):
        return None
    return find_actor(session_id)


def disconnect_socket(socket_id: str) -> None:
    socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]


def end_sessions(condition: ColumnElement[bool]) -> None:
    ended_sessions = db.session.scalars(
        delete(UserSession).where(condition).returning(UserSession.socket_ids)
    )
    for socket_ids in ended_sessions:
        for socket_id in socket_ids:
            run_after_commit(partial(disconnect_socket, socket_id))
