import logging
from uuid import UUID

from dev.recorder import Recorder
from meguri.auth.live_events import Payload
from meguri.notices.push import SocketPushGateway

logger = logging.getLogger(__name__)


class RecordingPushGateway:
    """Logs and records each send, then delivers it as production does."""

    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder
        self.socket_gateway = SocketPushGateway()

    def register(self, token: str) -> None:
        logger.info("Registered push token %s.", token)
        self.socket_gateway.register(token)

    def send(self, user_id: UUID, title: str, body: str, data: Payload) -> None:
        logger.info("Push to user %s: %s / %s", user_id, title, body)
        record = {"title": title, "body": body, "data": data}
        self.recorder.add_record(str(user_id), record)
        self.socket_gateway.send(user_id, title, body, data)
