from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update

from meguri.auth.models import User, UserSession
from meguri.auth.sessions import Actor, end_sessions
from meguri.auth.sign_in_codes import consume_sign_in_code
from meguri.database import db, execute_core
from meguri.errors import ApiError, ErrorCode
from meguri.vocabularies import Language

ValueT = TypeVar("ValueT")


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(func.lower(User.email) == email))


def sign_in(email: str, code: str, language: Language | None) -> User:
    """Return the address's user, who is a new seeker if none exists."""
    consume_sign_in_code(email, code)
    user = find_user_by_email(email) or User(email=email)
    if user.removed_at is not None:
        raise ApiError(ErrorCode.FORBIDDEN, "An organizer removed this account.")
    if language:
        user.language = language
    db.session.add(user)
    db.session.flush()
    return user


def sign_out(actor: Actor) -> None:
    db.session.execute(
        update(User).where(User.id == actor.user_id).values(push_token=None)
    )
    end_sessions(UserSession.id == actor.session_id)


def lock_user_rows(statement: Select[ValueT]) -> Select[ValueT]:
    return statement.with_for_update(of=User, key_share=True)


LOCK_USER = lock_user_rows(
    select(User.removed_at.is_(None)).where(User.id == bindparam("user_id"))
)


def lock_user(user_id: UUID) -> bool:
    """Serialize changes to a user's tickets and points; return whether active.

    Take this lock before any other, and read the rows that it guards afterwards.
    """
    is_active: bool = execute_core(LOCK_USER, user_id=user_id).scalar_one()
    return is_active


def lock_active_user(user_id: UUID) -> None:
    """Lock the caller's row, so that no write lands after account deletion."""
    if not lock_user(user_id):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was deleted.")
