"""Keeps an unreachable Redis from slowing every request down."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUTS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
RETRY_DELAY_SECONDS = 3


class RedisUnavailableError(Exception):
    pass


class CircuitBreaker:
    """After a failure, refuses calls at once for `RETRY_DELAY_SECONDS`."""

    def __init__(self) -> None:
        self.retry_time = 0.0

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        if time.monotonic() < self.retry_time:
            raise RedisUnavailableError
        try:
            yield
        except (RedisError, BrokerError) as error:
            self.retry_time = time.monotonic() + RETRY_DELAY_SECONDS
            raise RedisUnavailableError from error


redis_breaker = CircuitBreaker()
