import pytest
from sqlalchemy import event

from meguri.database import db
from tests.support.api import assert_error, get_json
from tests.support.network import LOOPBACK, find_free_port


@pytest.fixture
def unreachable_database(app, seeker):
    def connect_to_closed_port(dialect, *_):
        return dialect.connect(host=LOOPBACK, port=find_free_port())

    with app.app_context():
        engine = db.engine
    engine.dispose()
    event.listen(engine, "do_connect", connect_to_closed_port)
    yield
    event.remove(engine, "do_connect", connect_to_closed_port)


@pytest.mark.parametrize("path", ["/health", "/points"])
def test_unreachable_database_is_503(seeker, unreachable_database, path):
    assert_error(seeker.get(path), "database_unavailable", 503)


def test_health_reports_both_dependencies(client):
    assert get_json(client, "/health") == {"database": "ok", "redis": "ok"}


def test_health_reports_an_unreachable_redis(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://{LOOPBACK}:{find_free_port()}")
    assert get_json(client, "/health")["redis"] == "unavailable"
