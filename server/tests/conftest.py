"""Fixtures shared by all tests.

Each pytest process has its own migrated database, Redis key prefix and SMTP server.
Every test starts with empty tables, at `NOW` unless it is marked `real_clock`.
"""

import time
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from flask_migrate import upgrade
from redis import Redis

from meguri.app import create_app
from meguri.auth.sessions import create_session_token
from meguri.circuit_breaker import redis_breaker
from meguri.clock import combine_in_japan, get_now, get_today
from meguri.database import db
from meguri.notices.push import SocketPushGateway
from meguri.settings import Settings
from tests import factories
from tests.support import database
from tests.support.clock import NOW
from tests.support.network import LOOPBACK, find_free_port, run_smtp_server

pytest.register_assert_rewrite("tests.support.api")


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.reset()
    return smtp_server


@pytest.fixture(scope="session")
def redis_key_prefix():
    prefix = f"meguri_test_{uuid4().hex}"
    yield prefix
    with Redis.from_url(database.REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{prefix}*", count=1000):
            redis.delete(key)


@pytest.fixture(scope="session")
def settings(smtp_server, redis_key_prefix, tmp_path_factory):
    with database.create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            database_pool_size=8,
            redis_url=database.REDIS_URL,
            redis_key_prefix=redis_key_prefix,
            jwt_secret_key=uuid4().hex,
            mail_server=LOOPBACK,
            mail_port=smtp_server.port,
            mail_use_tls=False,
            mail_username=None,
            mail_password=None,
            mail_default_sender="meguri@example.com",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            trusted_proxy_count=0,
        )


@pytest.fixture(scope="session")
def environment(settings):
    """The variables that point a subprocess at this run's services."""
    values = settings.model_dump(exclude_none=True)
    return {name.upper(): str(value) for name, value in values.items()}


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings, SocketPushGateway())
    with app.app_context():
        upgrade()
    engine = database.create_autocommit_engine(settings.database_url)
    database.session.configure(bind=engine)
    yield app
    database.session.remove()
    engine.dispose()
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(autouse=True)
def empty_database(app):
    database.delete_all_rows()


@pytest.fixture(autouse=True)
def clock(request, app):
    """A time-machine traveller, with `shift` and `move_to`."""
    if request.node.get_closest_marker("real_clock"):
        wait_past_imminent_midnight()
        yield None
    else:
        with time_machine.travel(NOW.timestamp()) as traveller:
            yield traveller


def wait_past_imminent_midnight():
    """Keep the Japanese date constant during a test that uses the real clock."""
    remaining = combine_in_japan(get_today() + timedelta(days=1)) - get_now()
    if remaining < timedelta(minutes=1):
        time.sleep(remaining.total_seconds() + 1)


@pytest.fixture
def stop_redis(app):
    """Return a context manager within which this process cannot publish events."""

    @contextmanager
    def refuse_connections():
        message_queue = app.extensions["message_queue"]
        url = f"redis://{LOOPBACK}:{find_free_port()}"
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(message_queue, "redis", Redis.from_url(url))
            patch.setattr(redis_breaker, "retry_time", 0)
            yield

    yield refuse_connections
    app.extensions["message_queue"].has_unreported_loss = False


@pytest.fixture
def client(app):
    """A client with no token."""
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """Return a function that makes a client, with `user` and `token`, for a user."""

    def create_client(user):
        client = app.test_client()
        with app.app_context():
            client.token = create_session_token(user)
            db.session.commit()
        client.user = user
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_client


@pytest.fixture
def fair():
    return factories.FairFactory()


@pytest.fixture
def company():
    return factories.CompanyFactory()


@pytest.fixture
def exhibit(fair, company):
    return factories.ExhibitFactory(fair=fair, company=company)


@pytest.fixture
def seeker(sign_in):
    return sign_in(factories.SeekerFactory())


@pytest.fixture
def fair_staff(sign_in):
    return sign_in(factories.FairStaffFactory())


@pytest.fixture
def company_staff(sign_in, company):
    return sign_in(factories.CompanyStaffFactory(company=company))


@pytest.fixture
def ticket(seeker, fair):
    return factories.ReservationFactory(user=seeker.user, fair=fair)


@pytest.fixture
def checked_in_ticket(seeker, fair):
    return factories.CheckedInReservationFactory(user=seeker.user, fair=fair)


@pytest.fixture
def thread(seeker, company):
    return factories.ThreadFactory(user=seeker.user, company=company)


@pytest.fixture
def callers(client, sign_in, seeker, company_staff, fair_staff):
    """Every kind of caller that authorization tells apart."""
    return {
        "anonymous": client,
        "other_seeker": sign_in(factories.SeekerFactory()),
        "other_company_staff": sign_in(factories.CompanyStaffFactory()),
        "fair_staff": fair_staff,
        "company_staff": company_staff,
        "seeker": seeker,
    }
