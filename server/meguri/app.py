"""The application factory."""

from http import HTTPStatus
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Response, make_response
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from meguri.accounts.routes import blueprint as accounts_blueprint
from meguri.auth.events import handle_connect
from meguri.auth.routes import blueprint as auth_blueprint
from meguri.candidates.routes import blueprint as candidates_blueprint
from meguri.chat.events import handle_message_send
from meguri.chat.routes import blueprint as chat_blueprint
from meguri.circuit_breaker import REDIS_TIMEOUTS
from meguri.companies.routes import blueprint as companies_blueprint
from meguri.connection_pool import FifoQueuePool
from meguri.database import db
from meguri.error_responses import (
    handle_exception,
    init_error_responses,
    serialize_exception,
)
from meguri.extensions import limiter, socketio
from meguri.fairs.routes import blueprint as fairs_blueprint
from meguri.gate.routes import blueprint as gate_blueprint
from meguri.health.routes import blueprint as health_blueprint
from meguri.interviews.routes import blueprint as interviews_blueprint
from meguri.json_provider import DepthCheckedJsonProvider
from meguri.message_queue import RedisMessageQueue
from meguri.notices.push import PushGateway
from meguri.notices.routes import blueprint as notices_blueprint
from meguri.openapi import init_openapi
from meguri.points.routes import blueprint as points_blueprint
from meguri.profiles.routes import blueprint as profiles_blueprint
from meguri.request_logging import init_request_logging
from meguri.reservations.routes import blueprint as reservations_blueprint
from meguri.settings import Settings
from meguri.task_queue import init_task_queue
from meguri.transaction import commit_transaction

MAX_JSON_BYTES = 64 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    health_blueprint,
    auth_blueprint,
    accounts_blueprint,
    profiles_blueprint,
    fairs_blueprint,
    companies_blueprint,
    reservations_blueprint,
    gate_blueprint,
    interviews_blueprint,
    points_blueprint,
    chat_blueprint,
    candidates_blueprint,
    notices_blueprint,
)


def build_config(settings: Settings) -> dict[str, object]:
    return {
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg2"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "poolclass": FifoQueuePool,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": 5,
                "client_encoding": "utf8",
                # A timestamp then serializes the same before and after it is stored.
                "options": "-c timezone=UTC",
            },
        },
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        # Instances' clocks differ, and a token issued "in the future" is refused.
        "JWT_DECODE_LEEWAY": 60,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_KEY_PREFIX": settings.redis_key_prefix,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 3,
        "COMPRESS_MIN_SIZE": 1400,
    }


def commit_successful_request(response: Response) -> Response:
    if response.status_code >= HTTPStatus.BAD_REQUEST:
        return response
    try:
        commit_transaction()
    except Exception as error:  # noqa: BLE001
        # Flask's error handlers do not cover after-request functions.
        return make_response(handle_exception(error))
    return response


def set_default_cache_policy(response: Response) -> Response:
    # Keeps personal data out of the phone's HTTP cache, which sign-out cannot clear.
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def init_sockets(app: APIFlask, settings: Settings, origins: str | None) -> None:
    message_queue = RedisMessageQueue(
        settings.redis_url, f"{settings.redis_key_prefix}:socketio"
    )
    app.extensions["message_queue"] = message_queue
    options: dict[str, Any] = {
        "client_manager": message_queue,
        "transports": ["websocket"],
        "cors_allowed_origins": origins,
        "max_http_buffer_size": MAX_JSON_BYTES,
        "manage_session": False,
    }
    socketio.init_app(app, **options)
    socketio.on_event("connect", handle_connect)
    socketio.on_event("message:send", handle_message_send)
    # The handler's return value becomes the acknowledgement of the failed event.
    socketio.on_error_default(serialize_exception)


def create_app(
    settings: Settings, push_gateway: PushGateway, socket_origins: str | None = None
) -> APIFlask:
    """Build the application. `socket_origins=None` accepts the server's own only."""
    app = APIFlask(
        "meguri",
        title="Meguri API",
        version="1.0.0",
        static_folder=None,  # type: ignore[arg-type]
        docs_path=None,
    )
    app.json = DepthCheckedJsonProvider(app)
    app.config.update(build_config(settings))
    app.extensions["settings"] = settings
    app.extensions["push_gateway"] = push_gateway

    # After-request functions run in reverse order, so the commit comes first.
    init_request_logging(app)
    Compress(app)
    app.after_request(set_default_cache_policy)
    app.after_request(commit_successful_request)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Mail(app)
    limiter.init_app(app)
    init_task_queue(app, settings)
    init_error_responses(app)
    init_openapi(app)
    init_sockets(app, settings, socket_origins)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app,
        x_for=settings.trusted_proxy_count,
        x_proto=settings.trusted_proxy_count,
    )
    return app
