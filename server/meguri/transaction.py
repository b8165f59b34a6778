"""Commits, and the side effects that must follow a commit."""

import logging
from collections.abc import Callable

from meguri.circuit_breaker import RedisUnavailableError
from meguri.database import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[..., object], *arguments: object) -> None:
    """Run `callback` once `commit_transaction` succeeds; drop it otherwise.

    A callback that is registered repeatedly runs once, with all the `arguments`.
    """
    callbacks = db.session.info.setdefault(CALLBACKS_KEY, {})
    callbacks.setdefault(callback, []).extend(arguments)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, {})
    db.session.commit()
    for callback, arguments in callbacks.items():
        try:
            callback(*arguments)
        except RedisUnavailableError:
            logger.warning("After-commit callback skipped: Redis is unavailable.")
        except Exception:
            # The write is durable, so a failed side effect must not fail the request.
            logger.exception("After-commit callback failed.")


def rollback_transaction() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()
