from celery import shared_task
from sqlalchemy import delete, or_, select

from meguri.auth.models import SignInCode, SignInFailure, User, UserSession
from meguri.auth.sessions import end_sessions
from meguri.auth.sign_in_codes import FAILURE_WINDOW
from meguri.clock import get_now
from meguri.database import db
from meguri.transaction import commit_transaction


@shared_task
def delete_expired_credentials() -> None:
    now = get_now()
    for model in (SignInCode, SignInFailure):
        db.session.execute(delete(model).where(model.created_at < now - FAILURE_WINDOW))
    removed_user_ids = select(User.id).where(User.removed_at.is_not(None))
    end_sessions(
        or_(UserSession.expires_at < now, UserSession.user_id.in_(removed_user_ids))
    )
    commit_transaction()
