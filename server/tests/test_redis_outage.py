from contextlib import suppress

import pytest
from redis import RedisError

from meguri import circuit_breaker
from meguri.circuit_breaker import CircuitBreaker, RedisUnavailableError
from meguri.notices.tasks import deliver_pushes
from tests.support.api import get_balance, scan_ticket, send_message
from tests.support.database import select_values


def create_failed_breaker():
    breaker = CircuitBreaker()
    with suppress(RedisUnavailableError), breaker.guard_call():
        raise RedisError
    return breaker


def test_breaker_refuses_calls_after_a_failure():
    with pytest.raises(RedisUnavailableError), create_failed_breaker().guard_call():
        pass


def test_breaker_allows_calls_after_its_delay(monkeypatch):
    monkeypatch.setattr(circuit_breaker, "RETRY_DELAY_SECONDS", 0)
    calls = []
    with create_failed_breaker().guard_call():
        calls.append("publish")
    assert calls == ["publish"]


def test_gate_works_without_redis(stop_redis, seeker, fair_staff, ticket):
    with stop_redis():
        assert scan_ticket(fair_staff, ticket).status_code == 200
    assert get_balance(seeker) == 300


def test_push_that_redis_refused_stays_due(stop_redis, seeker, company_staff, thread):
    send_message(company_staff, thread)
    with stop_redis():
        deliver_pushes()
    assert select_values("SELECT push_due_at IS NOT NULL FROM notices") == [True]
