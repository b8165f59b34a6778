"""A Socket.IO client that records what it receives."""

import socketio

from tests.support.network import TIMEOUT_SECONDS, wait_until


class RecordingSocket(socketio.Client):
    def __init__(self):
        super().__init__(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        self.events = []
        self.on("*", lambda *event: self.events.append(event))
        self.on("connect_error", lambda error: self.events.append(("refusal", error)))

    def connect_to(self, instance, auth):
        self.connect(instance.url, auth=auth, transports=["websocket"], wait=False)
        wait_until(lambda: self.namespaces or self.list_payloads("refusal"))

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_payload(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name))[0]

    def wait_for_disconnection(self):
        wait_until(lambda: not self.namespaces)

    def send_message(self, payload):
        """Return the acknowledgement of `message:send`."""
        return self.call("message:send", payload, timeout=TIMEOUT_SECONDS)
