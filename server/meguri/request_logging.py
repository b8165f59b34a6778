"""Logs that carry a request id and none of the users' data."""

import logging
import secrets
import time
import traceback
from types import TracebackType

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("meguri.requests")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None]
    | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_app_context() else "-"
        return super().format(record)

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        """Omit the exception's message, which can quote a row or a request body."""
        error_type, _, stack = ei
        return "".join(traceback.format_tb(stack)) + str(error_type)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        RedactingFormatter(
            "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler])


def assign_request_id() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The URL rule, not the URL: a query string can hold a visitor's name.
    logger.info(
        "%s %s %d %.1fms",
        request.method,
        request.url_rule,
        response.status_code,
        duration_ms,
    )
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)
