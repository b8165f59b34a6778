import secrets
from datetime import timedelta

import pytest

from meguri.clock import get_now
from tests.factories import CompanyStaffFactory, FairStaffFactory, UserFactory
from tests.support.api import (
    assert_error,
    assert_field_errors,
    get_body,
    request_code,
    verify_code,
)
from tests.support.database import count_rows, select_values

WRONG_CODE = "wrong"


def assert_code_refused(response):
    assert_error(response, "invalid_sign_in_code", 400)


def guess_codes(client, guess_count):
    for _ in range(guess_count):
        assert_code_refused(verify_code(client, WRONG_CODE))


def post_code_request(client, email="taro@example.com", **fields):
    return client.post("/auth/request-code", json={"email": email, **fields})


def test_new_address_becomes_a_seeker_without_a_profile(client, mailbox):
    token = get_body(verify_code(client, request_code(client, mailbox)))["token"]
    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json
    assert (account["role"], account["profile"]) == ("seeker", None)


def test_sign_up_cannot_choose_a_role(client, mailbox):
    code = request_code(client, mailbox)
    body = {"email": "taro@example.com", "code": code, "role": "fair_staff"}
    assert client.post("/auth/verify", json=body).json["role"] == "seeker"


@pytest.mark.parametrize("factory", [FairStaffFactory, CompanyStaffFactory])
def test_staff_address_gets_its_stored_role(client, mailbox, factory):
    user = factory(email="TARO@example.com")
    assert verify_code(client, request_code(client, mailbox)).json["role"] == user.role


def test_removed_staff_cannot_sign_in(client, mailbox):
    FairStaffFactory(email="taro@example.com", removed_at=get_now())
    assert_error(verify_code(client, request_code(client, mailbox)), "forbidden", 403)


@pytest.mark.parametrize("email", ["Taro@Example.com", " ｔａｒｏ＠example.com　"])
def test_spellings_of_an_address_share_one_account(client, mailbox, email):
    get_body(verify_code(client, request_code(client, mailbox, email)))
    get_body(verify_code(client, request_code(client, mailbox), email))
    assert count_rows("users") == 1


def test_carrier_address_with_irregular_dots_receives_its_code(client, mailbox):
    email = "taro..y.@example.com"
    assert verify_code(client, request_code(client, mailbox, email), email).json["role"]


@pytest.mark.parametrize("email", ["taro", "a@b", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused(client, email):
    assert_field_errors(post_code_request(client, email), email="invalid_email")


@pytest.mark.parametrize("typed_code", ["012345", "０１２３４５", " 012 345 "])
def test_code_is_accepted_as_typed(client, mailbox, monkeypatch, typed_code):
    monkeypatch.setattr(secrets, "randbelow", lambda _: 12345)
    assert request_code(client, mailbox) == "012345"
    assert verify_code(client, typed_code).status_code == 200


def test_code_works_once(client, mailbox):
    code = request_code(client, mailbox)
    get_body(verify_code(client, code))
    assert_code_refused(verify_code(client, code))


def test_code_works_for_its_own_address_only(client, mailbox):
    code = request_code(client, mailbox)
    assert_code_refused(verify_code(client, code, "jiro@example.com"))


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(client, mailbox, clock, age_minutes, expected_status):
    code = request_code(client, mailbox)
    clock.shift(timedelta(minutes=age_minutes))
    assert verify_code(client, code).status_code == expected_status


def test_new_code_voids_the_previous_one(client, mailbox):
    previous_code = request_code(client, mailbox)
    request_code(client, mailbox)
    assert_code_refused(verify_code(client, previous_code))


def test_code_is_not_stored_in_plain_text(client, mailbox):
    code = request_code(client, mailbox)
    [row] = select_values("SELECT to_jsonb(sign_in_codes) FROM sign_in_codes")
    assert code not in map(str, row.values())


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_tries_void_a_code(client, mailbox, guess_count, expected_status):
    code = request_code(client, mailbox)
    guess_codes(client, guess_count)
    assert verify_code(client, code).status_code == expected_status


def test_ten_wrong_tries_lock_the_address_despite_a_new_code(client, mailbox):
    guess_codes(client, 10)
    code = request_code(client, mailbox)
    assert_error(verify_code(client, code), "rate_limited", 429)


def test_address_lock_ends_after_an_hour(client, mailbox, clock):
    guess_codes(client, 10)
    clock.shift(timedelta(hours=1))
    assert verify_code(client, request_code(client, mailbox)).status_code == 200


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_address_gets_five_codes_in_15_minutes(
    client, mailbox, clock, delay_minutes, expected_status
):
    for _ in range(5):
        request_code(client, mailbox)
    clock.shift(timedelta(minutes=delay_minutes))
    assert post_code_request(client).status_code == expected_status


def test_reply_does_not_show_whether_an_account_exists(client, mailbox):
    known_reply = post_code_request(client, UserFactory().email)
    assert get_body(known_reply) == get_body(post_code_request(client))


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "sign-in code"), (None, "コード")]
)
def test_code_mail_follows_the_language(client, mailbox, language, expected_text):
    post_code_request(client, language=language)
    assert expected_text in mailbox.messages[0]["Subject"]


def test_3000_visitors_can_share_one_ip_address(client):
    # The limit counts a request before validating it, so no mail is needed.
    responses = (client.post("/auth/request-code", json={}) for _ in range(3000))
    assert {response.status_code for response in responses} == {422}
