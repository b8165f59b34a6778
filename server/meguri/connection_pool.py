"""A connection pool that serves waiting requests in order of arrival."""

from collections import deque
from threading import Event, Lock
from typing import Any

from sqlalchemy import PoolProxiedConnection, QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError


class FifoQueuePool(QueuePool):
    """Lets only the longest-waiting caller ask `QueuePool` for a connection.

    Under gevent, `QueuePool` hands a returned connection to whichever greenlet runs
    next, so under load some requests wait until they time out.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        self.waiters: deque[Event] = deque()
        self.waiters_lock = Lock()

    def connect(self) -> PoolProxiedConnection:
        waiter = Event()
        with self.waiters_lock:
            is_first = not self.waiters
            self.waiters.append(waiter)
        try:
            if not is_first and not waiter.wait(self.timeout()):
                raise PoolTimeoutError(f"No connection within {self.timeout()} s.")
            return super().connect()
        finally:
            with self.waiters_lock:
                self.waiters.remove(waiter)
                if self.waiters:
                    self.waiters[0].set()
