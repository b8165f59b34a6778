"""One gevent worker per instance, as Flask-SocketIO requires."""

import gc

from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
workers = 1
# Every open socket holds a connection; at the limit, HTTP stops being served.
worker_connections = 10_000
keepalive = 75
# Sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 5


def post_fork(_server: object, _worker: object) -> None:
    """Let other greenlets run while a query waits."""
    patch_psycopg()


def post_worker_init(_worker: object) -> None:
    """Collect garbage less often, and never scan the loaded modules."""
    gc.freeze()
    gc.set_threshold(20_000)
