"""A local SMTP server that prints and records each mail instead of relaying it."""

import asyncio
import contextlib
import email
import email.policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.recorder import Recorder, create_mail_recorder
from dev.settings import DevSettings

HOST = "127.0.0.1"


class RecordingHandler:
    def __init__(self, recorder: Recorder) -> None:
        self.recorder = recorder

    async def handle_DATA(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
        subject = str(message["Subject"])
        body = message.get_body(["plain"]).get_content().replace("\r\n", "\n").strip()
        for address in envelope.rcpt_tos:
            print(f"To: {address}\nSubject: {subject}\n\n{body}\n", flush=True)
            self.recorder.add_record(address, {"subject": subject, "body": body})
        return "250 OK"


async def serve_smtp(settings: DevSettings) -> None:
    handler = RecordingHandler(create_mail_recorder(settings))
    try:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="localhost"), HOST, settings.mail_port
        )
    except OSError:
        raise SystemExit(
            f"Cannot listen on {HOST}:{settings.mail_port}. Set another MAIL_PORT."
        ) from None
    print(f"SMTP server listening on {HOST}:{settings.mail_port}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(DevSettings()))
