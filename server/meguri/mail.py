"""Sends plain-text e-mail over SMTP."""

import smtplib
import ssl
from email import charset

from flask import current_app
from flask_mail import Connection, Message

from meguri.errors import ApiError, ErrorCode

SMTP_TIMEOUT_SECONDS = 10

# Flask-Mail sends bodies unencoded, and SMTP refuses a line over 1,000 bytes.
charset.add_charset("utf-8", charset.SHORTEST, charset.BASE64, "utf-8")


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(
            self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(address: str, subject: str, body: str) -> None:
    message = Message(subject=subject, recipients=[address], body=body)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        raise ApiError(
            ErrorCode.MAIL_UNAVAILABLE, f"SMTP failed with {type(error).__name__}."
        ) from error
