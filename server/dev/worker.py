"""Development entry of the Celery worker and of beat."""

from dev.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
# Every task is periodic and idempotent, so beat needs no schedule file.
celery.conf.beat_scheduler = "celery.beat:Scheduler"
