"""Carries Socket.IO events between processes, and recovers from losing some.

Redis publish/subscribe keeps nothing for a subscriber that is away. An app refetches
over HTTP whenever its socket connects, so an instance that may have missed events
disconnects its sockets once Redis is back.
"""

import json
import logging
from collections.abc import Iterator, Sequence
from contextlib import suppress
from typing import Any, NamedTuple

from redis import Redis, RedisError
from socketio import PubSubManager

from meguri.circuit_breaker import (
    REDIS_TIMEOUTS,
    RedisUnavailableError,
    redis_breaker,
)

logger = logging.getLogger(__name__)

HEARTBEAT_SECONDS = 2
MAX_SILENCE_SECONDS = 10
# Slow enough that the refetches of reconnecting apps leave capacity for the gate.
DISCONNECTS_PER_SECOND = 15

Message = dict[str, Any]


class LiveEvent(NamedTuple):
    name: str
    payload: dict[str, Any]
    rooms: list[str]


class RedisMessageQueue(PubSubManager):  # type: ignore[misc]
    def __init__(self, url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = Redis.from_url(url, **REDIS_TIMEOUTS)
        self.has_unreported_loss = False
        self.stale_socket_ids: set[str] = set()

    def initialize(self) -> None:
        super().initialize()
        self.server.start_background_task(self.send_heartbeats)
        self.server.start_background_task(self.disconnect_stale_sockets)

    def send_to_redis(self, message: Message) -> None:
        with redis_breaker.guard_call():
            self.redis.publish(self.channel, json.dumps(message))

    def report_loss(self) -> None:
        if self.has_unreported_loss:
            self.has_unreported_loss = False
            self._publish({"method": "events_lost"})

    def _publish(self, data: Message) -> None:
        """Raise on failure, unlike `RedisManager`, so that a notice is retried."""
        try:
            self.report_loss()
            self.send_to_redis(data)
        except RedisUnavailableError:
            self.has_unreported_loss = True
            raise

    def emit_locally(self, events: Sequence[LiveEvent]) -> None:
        for name, payload, rooms in events:
            # Socket.IO treats an empty `to` as a broadcast.
            if rooms:
                self.server.emit(name, payload, to=rooms, ignore_queue=True)

    def emit_events(self, events: Sequence[LiveEvent]) -> None:
        """Emit on every instance, with one round trip to Redis."""
        self.emit_locally(events)
        self._publish({"method": "events", "events": events, "host_id": self.host_id})

    def send_heartbeats(self) -> None:
        while True:
            self.server.sleep(HEARTBEAT_SECONDS)
            with suppress(RedisUnavailableError):
                self.report_loss()
                self.send_to_redis({"method": "heartbeat"})

    def mark_sockets_stale(self) -> None:
        self.stale_socket_ids.update(sid for sid, _ in self.get_participants("/", None))

    def disconnect_stale_sockets(self) -> None:
        while True:
            self.server.sleep(1 / DISCONNECTS_PER_SECOND)
            if self.stale_socket_ids:
                self.server.disconnect(self.stale_socket_ids.pop(), ignore_queue=True)

    def receive_messages(self) -> Iterator[Message]:
        """Yield messages until even this instance's own heartbeats stop arriving."""
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while reply := subscription.get_message(timeout=MAX_SILENCE_SECONDS):
                if reply["type"] == "message":
                    yield json.loads(reply["data"])

    def handle_message(self, message: Message) -> None:
        if message["method"] == "events_lost":
            self.mark_sockets_stale()
        elif message["method"] == "events" and message["host_id"] != self.host_id:
            self.emit_locally(message["events"])

    def _listen(self) -> Iterator[Message]:
        """Yield every message to `PubSubManager`, which handles remote disconnects."""
        was_interrupted = False
        while True:
            with suppress(RedisError):
                for message in self.receive_messages():
                    if was_interrupted:
                        self.mark_sockets_stale()
                        was_interrupted = False
                    self.handle_message(message)
                    yield message
            logger.warning("The Redis subscription was interrupted.")
            was_interrupted = True
            self.server.sleep(HEARTBEAT_SECONDS)
