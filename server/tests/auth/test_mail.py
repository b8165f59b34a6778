import socket
import ssl
import subprocess

import pytest

from meguri import mail
from meguri.database import db
from tests.support.api import assert_error, request_code, verify_code
from tests.support.network import LOOPBACK, find_free_port, run_smtp_server


def post_code_request(client):
    return client.post("/auth/request-code", json={"email": "taro@example.com"})


def assert_mail_unavailable(client):
    assert_error(post_code_request(client), "mail_unavailable", 503)


@pytest.fixture
def configure_mail(app, monkeypatch):
    def set_options(**options):
        for name, value in options.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)

    return set_options


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, with its key."""
    path = tmp_path / "certificate.pem"
    command = (
        "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 "
        f"-subj /CN=test -addext subjectAltName=IP:{LOOPBACK} -keyout - -out -"
    )
    result = subprocess.run(command.split(), capture_output=True, check=True)
    path.write_bytes(result.stdout)
    return path


@pytest.fixture
def tls_mailbox(certificate_path, configure_mail):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    with run_smtp_server(tls_context=context, require_starttls=True) as mailbox:
        configure_mail(port=mailbox.port, use_tls=True)
        yield mailbox


def test_refused_connection_is_mail_unavailable(client, configure_mail):
    configure_mail(port=find_free_port())
    assert_mail_unavailable(client)


def test_refused_message_is_mail_unavailable(client, mailbox):
    mailbox.reply = "451 Try later"
    assert_mail_unavailable(client)


def test_stalled_server_is_mail_unavailable(client, configure_mail, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server((LOOPBACK, 0)) as listener:
        configure_mail(port=listener.getsockname()[1])
        assert_mail_unavailable(client)


def test_no_database_connection_is_held_during_smtp(client, mailbox, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        mail.VerifiedConnection,
        "send",
        lambda *_: connection_counts.append(db.engine.pool.checkedout()),
    )
    post_code_request(client)
    assert connection_counts == [0]


def test_unsent_code_leaves_the_previous_one_valid(client, mailbox):
    code = request_code(client, mailbox)
    mailbox.reply = "451 Try later"
    assert_mail_unavailable(client)
    assert verify_code(client, code).status_code == 200


def test_server_without_starttls_receives_nothing(client, mailbox, configure_mail):
    configure_mail(use_tls=True)
    assert_mail_unavailable(client)
    assert mailbox.messages == []


def test_untrusted_certificate_receives_nothing(client, tls_mailbox):
    assert_mail_unavailable(client)
    assert tls_mailbox.messages == []


def test_trusted_certificate_receives_the_code(
    client, tls_mailbox, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    assert request_code(client, tls_mailbox).isdecimal()
