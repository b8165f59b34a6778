from collections import defaultdict

import pytest

from dev.push import RecordingPushGateway
from meguri.task_queue import INTERVAL_SECONDS_BY_TASK
from tests.support.api import run_task


class MemoryRecorder(defaultdict):
    def add_record(self, user_id, record):
        self[user_id].append(record)

    def list_kinds(self, client):
        return [record["data"]["kind"] for record in self[str(client.user.id)]]


@pytest.fixture
def pushes(app, monkeypatch):
    recorder = MemoryRecorder(list)
    monkeypatch.setitem(app.extensions, "push_gateway", RecordingPushGateway(recorder))
    return recorder


@pytest.fixture
def run_schedule(app, pushes, mailbox):
    """Return a function that runs each scheduled task twice, as a redelivery would."""
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    def run_tasks():
        for name in [*INTERVAL_SECONDS_BY_TASK] * 2:
            run_task(app, celery.tasks[name])

    return run_tasks
