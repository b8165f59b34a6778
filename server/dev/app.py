from apiflask import APIFlask
from flask_cors import CORS

from dev.push import RecordingPushGateway
from dev.recorder import create_push_recorder
from dev.routes import blueprint as dev_blueprint
from meguri.app import create_app
from meguri.settings import Settings


def create_dev_app(settings: Settings) -> APIFlask:
    push_gateway = RecordingPushGateway(create_push_recorder(settings))
    # The browser preview is served from another port, and so from another origin.
    app = create_app(settings, push_gateway, socket_origins="*")
    CORS(app, expose_headers=["Content-Disposition", "ETag"], max_age=600)
    app.register_blueprint(dev_blueprint)
    return app
