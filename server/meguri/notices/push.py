"""The push interface, and the gateway used when there is no push vendor."""

from typing import Protocol
from uuid import UUID

from flask import current_app

from meguri.auth.live_events import Payload, emit_events, list_user_rooms
from meguri.message_queue import LiveEvent


class PushGateway(Protocol):
    def register(self, token: str) -> None:
        """Announce a device token, which is stored in `users.push_token`."""

    def send(self, user_id: UUID, title: str, body: str, data: Payload) -> None:
        """Deliver a notification, or raise to have it retried.

        `data` holds `id`, `kind`, `fairId` and `threadId`, with which the app
        opens the right screen.
        """


class SocketPushGateway:
    """Delivers to running apps, which raise the notification themselves."""

    def register(self, token: str) -> None:
        """Sockets are addressed by session, so a device token is not needed."""

    def send(self, user_id: UUID, title: str, body: str, data: Payload) -> None:
        payload = {**data, "title": title, "body": body}
        emit_events(LiveEvent("notice:new", payload, list_user_rooms(user_id)))


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = current_app.extensions["push_gateway"]
    return gateway
