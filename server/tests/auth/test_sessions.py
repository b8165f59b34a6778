from datetime import timedelta

import pytest

from meguri.auth.tasks import delete_expired_credentials
from meguri.clock import get_now
from tests.factories import CompanyFactory, FairStaffFactory
from tests.support.api import assert_error, get_json, request_code, run_task
from tests.support.database import count_rows, select_values, update_row


def assert_signed_out(client):
    assert_error(client.get("/me"), "unauthenticated", 401)


@pytest.mark.parametrize(
    ("role", "lifetime_days"),
    [("seeker", 180), ("fair_staff", 30), ("company_staff", 30)],
)
def test_session_lifetime_depends_on_the_role(request, clock, role, lifetime_days):
    client = request.getfixturevalue(role)
    clock.shift(timedelta(days=lifetime_days, hours=-1))
    assert client.get("/me").status_code == 200
    clock.shift(timedelta(hours=1))
    assert_signed_out(client)


def test_token_from_an_instance_with_a_fast_clock_is_accepted(seeker, clock):
    clock.shift(timedelta(seconds=-20))
    assert seeker.get("/me").status_code == 200


@pytest.mark.parametrize("header", ["Bearer x", "Bearer a.b.c", "Bearer é", "Basic eA"])
def test_malformed_token_is_unauthenticated(client, header):
    response = client.get("/me", headers={"Authorization": header})
    assert_error(response, "unauthenticated", 401)


def test_sign_out_ends_the_session(seeker):
    seeker.post("/auth/sign-out")
    assert_signed_out(seeker)


def test_sign_out_keeps_other_devices_signed_in(seeker, sign_in):
    sign_in(seeker.user).post("/auth/sign-out")
    assert seeker.get("/me").status_code == 200


def test_sign_out_drops_the_push_token(seeker):
    assert seeker.put("/me/push-token", json={"token": "phone"}).status_code == 204
    seeker.post("/auth/sign-out")
    assert select_values("SELECT push_token FROM users") == [None]


def test_push_token_moves_to_the_phones_latest_user(seeker, fair_staff):
    for client in (seeker, fair_staff):
        client.put("/me/push-token", json={"token": "phone"})
    owner_ids = select_values("SELECT id FROM users WHERE push_token = 'phone'")
    assert owner_ids == [fair_staff.user.id]


def test_removing_staff_takes_effect_at_once(fair_staff):
    update_row(fair_staff.user, removed_at=get_now())
    assert_signed_out(fair_staff)


def test_role_is_read_on_each_request(fair_staff):
    update_row(fair_staff.user, role="seeker")
    assert_error(fair_staff.get("/gate/scans"), "forbidden", 403)


def test_company_is_read_on_each_request(company_staff, thread):
    update_row(company_staff.user, company_id=CompanyFactory().id)
    assert get_json(company_staff, "/candidates")["candidates"] == []


def test_cleanup_deletes_expired_credentials_only(app, seeker, sign_in, mailbox, clock):
    sign_in(FairStaffFactory())
    request_code(seeker, mailbox)
    clock.shift(timedelta(days=31))
    run_task(app, delete_expired_credentials)
    assert select_values("SELECT user_id FROM sessions") == [seeker.user.id]
    assert count_rows("sign_in_codes") == 0
