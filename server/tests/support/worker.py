"""Runs a Celery worker, and sends it the tasks that beat would."""

from uuid import uuid4

from meguri.task_queue import INTERVAL_SECONDS_BY_TASK
from tests.support.network import wait_until
from tests.support.processes import run_module

WORKER_OPTIONS = "--concurrency 1 --loglevel INFO --without-mingle --without-gossip"


def run_worker(app, entry_module, environment, log_path):
    # Drops the deliveries that earlier tests enqueued.
    app.extensions["celery"].control.purge()
    arguments = ["celery", "--app", entry_module, "worker", *WORKER_OPTIONS.split()]
    return run_module(arguments, environment, log_path)


def run_remote_task(app, log_path, name):
    task_id = str(uuid4())
    app.extensions["celery"].send_task(name, task_id=task_id)
    wait_until(lambda: f"[{task_id}] succeeded" in log_path.read_text())


def run_scheduled_tasks(app, log_path):
    for name in INTERVAL_SECONDS_BY_TASK:
        run_remote_task(app, log_path, name)
