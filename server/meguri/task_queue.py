"""The Celery application and its schedule."""

from celery import Celery, Task
from flask import Flask, current_app

from meguri.circuit_breaker import REDIS_TIMEOUTS
from meguri.settings import Settings

# Organizers change rows with SQL, so idempotent periodic tasks find the changes.
INTERVAL_SECONDS_BY_TASK = {
    "meguri.reservations.tasks.cancel_tickets_of_cancelled_fairs": 20,
    "meguri.reservations.tasks.announce_date_changes": 20,
    "meguri.reservations.tasks.announce_published_exhibitors": 60,
    "meguri.reservations.tasks.send_reminders": 60,
    "meguri.chat.tasks.announce_unread_threads": 60,
    "meguri.notices.tasks.deliver_pushes": 10,
    "meguri.notices.tasks.deliver_mails": 20,
    "meguri.auth.tasks.delete_expired_credentials": 3600,
}


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("meguri", broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        # Celery's own formatter prints exception messages, which can quote user data.
        worker_hijack_root_logger=False,
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            # Beat repeats every task, so none needs restoring; and restoring one
            # while Redis is down crashes the worker.
            "ack_emulation": False,
            **REDIS_TIMEOUTS,
        },
        imports=sorted({name.rpartition(".")[0] for name in INTERVAL_SECONDS_BY_TASK}),
        beat_schedule={
            name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
            for name, seconds in INTERVAL_SECONDS_BY_TASK.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def get_task_queue() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery
