"""Holds sent mails and pushes in Redis, where every dev process can read them."""

import json
from collections.abc import Mapping
from datetime import timedelta

from redis import Redis

from meguri.settings import Settings

MAX_RECORD_COUNT = 100
RETENTION = timedelta(days=1)


class Recorder:
    def __init__(self, settings: Settings, channel: str) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:dev:{channel}"

    def build_key(self, recipient: str) -> str:
        return f"{self.key_prefix}:{recipient.lower()}"

    def add_record(self, recipient: str, record: Mapping[str, object]) -> None:
        key = self.build_key(recipient)
        with self.redis.pipeline() as pipeline:
            pipeline.lpush(key, json.dumps(record))
            pipeline.ltrim(key, 0, MAX_RECORD_COUNT - 1)
            pipeline.expire(key, RETENTION)
            pipeline.execute()

    def list_records(self, recipient: str) -> list[dict[str, object]]:
        """List the records of `recipient`, newest first."""
        records = self.redis.lrange(self.build_key(recipient), 0, -1)
        return [json.loads(record) for record in records]

    def delete_records(self) -> None:
        for key in self.redis.scan_iter(self.build_key("*")):
            self.redis.delete(key)


def create_mail_recorder(settings: Settings) -> Recorder:
    return Recorder(settings, "mails")


def create_push_recorder(settings: Settings) -> Recorder:
    return Recorder(settings, "pushes")
