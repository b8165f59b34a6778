import sqlite3
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from meguri.connection_pool import FifoQueuePool
from tests.support.network import TIMEOUT_SECONDS, wait_until


def create_pool(timeout):
    return FifoQueuePool(
        lambda: sqlite3.connect(":memory:", check_same_thread=False),
        pool_size=1,
        max_overflow=0,
        timeout=timeout,
    )


def test_returned_connection_goes_to_the_longest_waiting_caller():
    pool = create_pool(TIMEOUT_SECONDS)
    served_callers = []

    def use_connection(caller):
        connection = pool.connect()
        served_callers.append(caller)
        connection.close()

    held_connection = pool.connect()
    with ThreadPoolExecutor() as executor:
        for caller in ("first", "second"):
            waiter_count = len(pool.waiters)
            executor.submit(use_connection, caller)
            wait_until(lambda count=waiter_count: len(pool.waiters) > count)
        held_connection.close()
        use_connection("third")

    assert served_callers == ["first", "second", "third"]


def test_caller_that_timed_out_does_not_block_later_callers():
    pool = create_pool(timeout=0.01)
    held_connection = pool.connect()
    with pytest.raises(PoolTimeoutError):
        pool.connect()
    held_connection.close()
    assert pool.connect().is_valid
