"""Concurrent requests, on separate connections to two instances."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.factories import (
    CheckedInReservationFactory,
    FairFactory,
    PointEntryFactory,
    SeekerFactory,
    ThreadFactory,
)
from tests.support.api import (
    build_message,
    get_balance,
    get_json,
    request_code,
    scan_ticket,
)
from tests.support.database import count_rows, select_values, session, update_row
from tests.support.network import wait_until
from tests.support.processes import POOL_SIZE

pytestmark = pytest.mark.real_clock


def count_blocked_connections():
    return select_values(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )[0]


def run_concurrently(table_name, calls):
    """Block writes to the table until every call that has a connection is waiting.

    Unguarded calls have then all read the same state, so a race is certain to show.
    """
    with (
        ThreadPoolExecutor(len(calls)) as executor,
        session.get_bind().connect() as connection,
    ):
        connection.execution_options(isolation_level="READ COMMITTED")
        connection.exec_driver_sql(f"LOCK TABLE {table_name} IN SHARE MODE")
        futures = [executor.submit(call) for call in calls]
        wait_until(
            lambda: count_blocked_connections() >= min(len(calls), 2 * POOL_SIZE)
        )
        connection.rollback()
        return [future.result() for future in futures]


@pytest.fixture
def race(instances):
    def send_requests(table_name, requests):
        calls = [
            partial(instances[index % 2].send_request, *request)
            for index, request in enumerate(requests)
        ]
        return run_concurrently(table_name, calls)

    return send_requests


def count_outcomes(responses):
    return Counter("ok" if reply.ok else reply.json()["code"] for reply in responses)


def build_scan(fair_staff, ticket, mode, **fields):
    body = {"token": str(ticket.ticket_token), "mode": mode, **fields}
    return fair_staff, "POST", "/gate/scan", body


@pytest.fixture
def exit_scan_path(seeker, fair_staff, checked_in_ticket):
    PointEntryFactory(user=seeker.user, points=1150)
    scan = scan_ticket(fair_staff, checked_in_ticket, "exit").json
    return f"/gate/scans/{scan['scanId']}"


def test_50_check_ins_award_once(race, seeker, fair_staff, ticket):
    responses = race("reservations", [build_scan(fair_staff, ticket, "check_in")] * 50)
    assert count_outcomes(responses) == {"ok": 1, "already_checked_in": 49}
    assert get_balance(seeker) == 300


def test_50_exits_redeem_once(race, seeker, fair_staff, checked_in_ticket):
    PointEntryFactory(user=seeker.user, points=1150)
    scan = build_scan(fair_staff, checked_in_ticket, "exit")
    responses = race("point_entries", [scan] * 50)
    assert count_outcomes(responses) == {"ok": 1, "already_exited": 49}
    assert select_values("SELECT cards_due FROM reservations") == [2]
    assert get_balance(seeker) == 150


def test_exits_at_two_fairs_spend_the_balance_once(race, seeker, fair_staff):
    PointEntryFactory(user=seeker.user, points=1150)
    tickets = CheckedInReservationFactory.create_batch(2, user=seeker.user)
    race("point_entries", [build_scan(fair_staff, row, "exit") for row in tickets])
    assert get_balance(seeker) == 150


def test_retries_of_a_foreign_scan_are_recorded_once(race, fair_staff, ticket):
    scan = build_scan(fair_staff, ticket, "exit", token="hello", requestId="1")
    assert count_outcomes(race("gate_scans", [scan] * 10)) == {"invalid_ticket": 10}
    assert count_rows("gate_scans") == 1


def test_reservations_make_one_ticket(race, seeker):
    body = {"fairId": str(FairFactory(days_ahead=5).id)}
    responses = race("reservations", [(seeker, "POST", "/reservations", body)] * 20)
    assert count_outcomes(responses) == {"ok": 1, "already_reserved": 19}


def test_interviews_award_once(race, seeker, exhibit, checked_in_ticket):
    request = seeker, "POST", "/interviews", {"code": exhibit.interview_code}
    assert count_outcomes(race("point_entries", [request] * 20)) == {"ok": 20}
    assert (get_balance(seeker), count_rows("threads")) == (100, 1)


def test_interests_open_one_thread(race, seeker, company):
    request = seeker, "POST", f"/companies/{company.id}/interest"
    responses = race("threads", [request] * 10)
    assert len({response.json()["threadId"] for response in responses}) == 1


def test_cards_are_handed_over_once(race, fair_staff, exit_scan_path):
    request = fair_staff, "POST", f"{exit_scan_path}/hand-over"
    responses = race("reservations", [request] * 20)
    assert count_outcomes(responses) == {"ok": 1, "already_handed_over": 19}


def test_handover_and_undo_exclude_each_other(race, fair_staff, exit_scan_path):
    requests = [
        (fair_staff, "POST", f"{exit_scan_path}/{action}")
        for action in ("hand-over", "undo")
    ]
    assert count_outcomes(race("reservations", requests)) in [
        {"ok": 1, "not_undoable": 1},
        {"ok": 1, "scan_undone": 1},
    ]


@pytest.mark.parametrize("thread_count", [1, 2])
def test_duplicate_messages_are_stored_once(connect, seeker, thread_count):
    threads = ThreadFactory.create_batch(thread_count, user=seeker.user)
    calls = [
        partial(
            connect(seeker, index % 2).send_message,
            build_message(threads[index % thread_count], clientId="1"),
        )
        for index in range(8)
    ]
    replies = run_concurrently("messages", calls)
    [message_id] = select_values("SELECT id::text FROM messages")
    assert {reply.get("id") for reply in replies} == {message_id}


def test_both_sides_messages_get_gapless_sequences(
    connect, seeker, company_staff, thread
):
    calls = [
        partial(connect(client, index).send_message, build_message(thread))
        for index, client in enumerate([seeker, company_staff])
    ]
    replies = run_concurrently("messages", calls)
    assert {reply.get("sequence") for reply in replies} == {1, 2}


def test_message_does_not_survive_a_concurrent_deletion(
    connect, instance, seeker, company_staff, thread
):
    calls = [
        partial(connect(company_staff, 1).send_message, build_message(thread)),
        partial(instance.send_request, seeker, "DELETE", "/me"),
    ]
    _, deletion = run_concurrently("threads", calls)
    assert (deletion.status_code, count_rows("messages")) == (204, 0)


def test_every_code_guess_counts_toward_the_lock(race, client):
    body = {"email": "taro@example.com", "code": "wrong"}
    responses = race("sign_in_failures", [(client, "POST", "/auth/verify", body)] * 30)
    assert count_outcomes(responses) == {"invalid_sign_in_code": 10, "rate_limited": 20}


def test_sign_in_code_is_consumed_once(race, client, mailbox):
    email = SeekerFactory().email
    body = {"email": email, "code": request_code(client, mailbox, email)}
    responses = race("sign_in_codes", [(client, "POST", "/auth/verify", body)] * 8)
    assert count_outcomes(responses) == {"ok": 1, "invalid_sign_in_code": 7}


def test_code_requests_send_five_mails(race, client, mailbox):
    request = client, "POST", "/auth/request-code", {"email": "taro@example.com"}
    race("sign_in_codes", [request] * 12)
    assert len(mailbox.messages) == 5


def test_phones_at_one_booth_agree_on_the_rotated_code(race, company_staff, exhibit):
    update_row(exhibit, code_rotated_at="2020-01-01T00:00Z")
    responses = race("exhibits", [(company_staff, "GET", "/booth-codes")] * 20)
    [current] = get_json(company_staff, "/booth-codes")["boothCodes"]
    codes = {response.json()["boothCodes"][0]["code"] for response in responses}
    assert codes == {current["code"]}


def test_users_can_claim_one_push_token_at_once(race, sign_in):
    requests = [
        (sign_in(user), "PUT", "/me/push-token", {"token": "phone"})
        for user in SeekerFactory.create_batch(8)
    ]
    assert count_outcomes(race("users", requests)) == {"ok": 8}
