"""Runs the dev API and the dev SMTP server in subprocesses."""

import socket

import pytest

from tests.support.api import scan_booth
from tests.support.network import LOOPBACK, find_free_port, wait_until
from tests.support.processes import Instance, run_module

pytestmark = pytest.mark.real_clock


@pytest.fixture(scope="module")
def instance(app, environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("dev")
    smtp_log, api_log = directory / "smtp.log", directory / "api.log"
    variables = environment | {"MAIL_PORT": str(find_free_port())}
    with socket.create_server((LOOPBACK, 0)) as listener:
        descriptor = listener.fileno()
        arguments = ["gunicorn", "--bind", f"fd://{descriptor}", "dev.wsgi:app"]
        with (
            run_module(["dev.smtp_server"], variables, smtp_log),
            run_module(arguments, variables, api_log, pass_fds=[descriptor]),
        ):
            wait_until(lambda: "listening" in smtp_log.read_text(encoding="utf-8"))
            yield Instance(f"http://{LOOPBACK}:{listener.getsockname()[1]}", api_log)


def post_email(instance, path, email):
    return instance.send_request(None, "POST", path, {"email": email})


def test_sign_in_makes_an_unknown_test_address_a_seeker(instance):
    response = post_email(instance, "/dev/sign-in", "someone@example.com")

    assert response.json()["role"] == "seeker"


def test_sign_in_refuses_another_domain(instance):
    response = post_email(instance, "/dev/sign-in", "someone@example.org")

    assert response.status_code == 403


def test_sign_in_mail_is_recorded_decoded(instance):
    post_email(instance, "/auth/request-code", "mail@example.com")

    response = instance.send_request(None, "GET", "/dev/mails?to=Mail@example.com")

    [mail] = response.json()["mails"]
    assert mail["body"].startswith("確認コード：")


def test_listed_booth_code_is_accepted(instance, seeker, exhibit, checked_in_ticket):
    codes = instance.send_request(None, "GET", "/dev/codes").json()["codes"]

    response = scan_booth(seeker, exhibit, code=codes[-1]["code"])

    assert response.json["pointsAdded"] == 100
