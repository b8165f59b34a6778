"""Loopback ports, polling and an SMTP server."""

import socket
import time
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

LOOPBACK = "127.0.0.1"
TIMEOUT_SECONDS = 45


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"Timeout after {TIMEOUT_SECONDS} s."
        time.sleep(0.01)
    return result


class Mailbox:
    """An aiosmtpd handler. Set `reply` to an SMTP error to refuse messages."""

    def __init__(self):
        self.port = find_free_port()
        self.reset()

    def reset(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            message = message_from_bytes(envelope.content, policy=policy.default)
            self.messages.append(message)
        return self.reply


@contextmanager
def run_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(
        mailbox, LOOPBACK, mailbox.port, ready_timeout=TIMEOUT_SECONDS, **options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
