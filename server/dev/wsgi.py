"""Development entry of the API."""

from dev.app import create_dev_app
from dev.settings import DevSettings
from meguri.request_logging import configure_logging

configure_logging()
app = create_dev_app(DevSettings())
