"""One-time sign-in codes and their limits per address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select

from meguri.auth.models import SignInCode, SignInFailure
from meguri.clock import get_now
from meguri.database import acquire_advisory_lock, db
from meguri.errors import ApiError, ErrorCode
from meguri.mail import send_mail
from meguri.settings import get_settings
from meguri.transaction import commit_transaction
from meguri.translations import render_text
from meguri.vocabularies import Language

CODE_LIFETIME = timedelta(minutes=10)
CODE_WINDOW = timedelta(minutes=15)
MAX_CODES_PER_WINDOW = 5
MAX_FAILURES_PER_CODE = 5
FAILURE_WINDOW = timedelta(hours=1)
MAX_FAILURES_PER_WINDOW = 10


def compute_digest(value: str) -> str:
    # Keyed, because a plain hash of six digits is reversed in under a second.
    key = get_settings().jwt_secret_key.encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


def lock_address(email_digest: str) -> None:
    """Serialize an address's requests, so that parallel guesses are all counted."""
    acquire_advisory_lock(f"address:{email_digest}")


def count_recent_rows(
    model: type[SignInCode | SignInFailure], email_digest: str, window: timedelta
) -> int:
    return db.session.execute(
        select(func.count()).where(
            model.email_digest == email_digest, model.created_at > get_now() - window
        )
    ).scalar_one()


def send_sign_in_code(email: str, language: Language) -> None:
    email_digest = compute_digest(email)
    lock_address(email_digest)
    if count_recent_rows(SignInCode, email_digest, CODE_WINDOW) >= MAX_CODES_PER_WINDOW:
        raise ApiError(ErrorCode.RATE_LIMITED, "Too many codes for this address.")

    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = SignInCode(
        email_digest=email_digest, code_digest=compute_digest(f"{email} {code}")
    )
    db.session.add(stored_code)
    # Releases the connection and the lock before SMTP, which can stall.
    commit_transaction()
    try:
        send_mail(email, *render_text(language, "sign_in_code", code=code))
    except ApiError:
        # An unsent code neither voids the previous one nor counts toward the limit.
        db.session.delete(stored_code)
        commit_transaction()
        raise


def find_valid_code(email_digest: str) -> SignInCode | None:
    newest_code = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email_digest == email_digest)
        .order_by(SignInCode.id.desc())
        .limit(1)
    )
    if (
        newest_code is None
        or newest_code.used_at is not None
        or newest_code.failure_count >= MAX_FAILURES_PER_CODE
        or newest_code.created_at + CODE_LIFETIME <= get_now()
    ):
        return None
    return newest_code


def consume_sign_in_code(email: str, code: str) -> None:
    email_digest = compute_digest(email)
    lock_address(email_digest)
    failure_count = count_recent_rows(SignInFailure, email_digest, FAILURE_WINDOW)
    if failure_count >= MAX_FAILURES_PER_WINDOW:
        raise ApiError(ErrorCode.RATE_LIMITED, "Too many wrong codes for this address.")

    stored_code = find_valid_code(email_digest)
    code_digest = compute_digest(f"{email} {code}")
    if stored_code and hmac.compare_digest(stored_code.code_digest, code_digest):
        stored_code.used_at = get_now()
        return

    if stored_code:
        stored_code.failure_count += 1
    db.session.add(SignInFailure(email_digest=email_digest))
    # The failure must outlive the refused request.
    commit_transaction()
    raise ApiError(ErrorCode.INVALID_SIGN_IN_CODE, "The code is wrong or expired.")
