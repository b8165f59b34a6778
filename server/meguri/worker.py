"""Production entry of the Celery worker and of beat."""

from meguri.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
