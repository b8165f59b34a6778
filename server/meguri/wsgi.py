"""Production entry of the API."""

from meguri.app import create_app
from meguri.notices.push import SocketPushGateway
from meguri.request_logging import configure_logging
from meguri.settings import load_settings

configure_logging()
app = create_app(load_settings(), SocketPushGateway())
