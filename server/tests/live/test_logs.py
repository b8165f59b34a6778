import pytest

from tests.support.api import PROFILE, build_message, request_code
from tests.support.database import execute_sql

pytestmark = pytest.mark.real_clock


def test_request_is_logged_with_its_id(instance, seeker):
    request_id = instance.send_request(seeker, "GET", "/me").headers["X-Request-Id"]
    assert f"request_id={request_id} GET /me 200" in instance.log_path.read_text()


def test_log_holds_no_credentials_or_user_text(
    instance, connect, seeker, fair_staff, fair, thread, mailbox
):
    email = seeker.user.email
    code = request_code(seeker, mailbox, email)
    instance.send_request(None, "POST", "/auth/verify", {"email": email, "code": code})
    instance.send_request(seeker, "PUT", "/profile", PROFILE)
    search_path = f"/gate/visitors?fairId={fair.id}&query=searched"
    instance.send_request(fair_staff, "GET", search_path)
    connect(seeker).send_message(build_message(thread, "confidential"))
    secrets = [seeker.token, email, PROFILE["kana"], "searched", "confidential"]
    log = instance.log_path.read_text()
    assert [secret for secret in secrets if secret in log] == []
    assert code not in log.split()


def test_database_error_is_logged_without_the_row(instance, seeker):
    execute_sql("ALTER TABLE profiles ADD CONSTRAINT refusal CHECK (false) NOT VALID")
    try:
        response = instance.send_request(seeker, "PUT", "/profile", PROFILE)
    finally:
        execute_sql("ALTER TABLE profiles DROP CONSTRAINT refusal")
    log = instance.log_path.read_text()
    assert response.json()["code"] == "internal_error"
    assert "IntegrityError" in log
    assert PROFILE["kana"] not in log + response.text
