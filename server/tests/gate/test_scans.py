from uuid import uuid4

import pytest

from tests.factories import FairFactory, PointEntryFactory, ReservationFactory
from tests.support.api import (
    assert_error,
    get_balance,
    get_body,
    get_ticket_status,
    scan_ticket,
)
from tests.support.clock import freeze_at
from tests.support.database import count_rows, execute_sql, select_values, update_row


def test_check_in_names_the_visitor(fair_staff, ticket):
    scan = get_body(scan_ticket(fair_staff, ticket))
    assert (scan["name"], scan["status"]) == ("山田 太郎", "checked_in")


def test_check_in_adds_300_points(seeker, fair_staff, ticket):
    scan = get_body(scan_ticket(fair_staff, ticket))
    assert scan["pointsAdded"] == scan["balance"] == get_balance(seeker) == 300


def test_walk_in_earns_no_visit_points(seeker, fair_staff):
    scan_ticket(fair_staff, ReservationFactory(user=seeker.user, walk_in=True))
    assert (get_ticket_status(seeker), get_balance(seeker)) == ("checked_in", 0)


@pytest.mark.parametrize(
    ("timestamp", "expected_code"),
    [
        ("2031-03-10T14:59Z", "wrong_date"),
        ("2031-03-10T15:00Z", None),
        ("2031-03-10T23:30Z", None),
        ("2031-03-11T14:59Z", None),
        ("2031-03-11T15:00Z", "wrong_date"),
    ],
)
def test_check_in_works_all_through_the_japanese_date(
    fair_staff, clock, timestamp, expected_code
):
    ticket = ReservationFactory(fair__days_ahead=1)
    freeze_at(clock, timestamp)
    assert scan_ticket(fair_staff, ticket).json.get("code") == expected_code


@pytest.mark.parametrize(
    ("status", "mode", "expected_code"),
    [
        ("checked_in", "check_in", "already_checked_in"),
        ("exited", "check_in", "already_exited"),
        ("cancelled", "check_in", "ticket_cancelled"),
        ("reserved", "exit", "not_checked_in"),
        ("exited", "exit", "already_exited"),
        ("cancelled", "exit", "ticket_cancelled"),
    ],
)
def test_scan_in_the_wrong_status_changes_nothing(
    seeker, fair_staff, status, mode, expected_code
):
    ticket = ReservationFactory(user=seeker.user, status=status)
    assert_error(scan_ticket(fair_staff, ticket, mode), expected_code)
    assert (get_ticket_status(seeker), get_balance(seeker)) == (status, 0)


@pytest.mark.parametrize("token", ["hello", "", "00000000-0000-4000-8000-000000000000"])
def test_foreign_code_is_an_invalid_ticket(fair_staff, token):
    response = fair_staff.post("/gate/scan", json={"token": token, "mode": "exit"})
    assert_error(response, "invalid_ticket")


def test_ticket_of_another_fair_on_the_same_date_is_refused(fair_staff, ticket):
    assert_error(scan_ticket(fair_staff, ticket, fairId=FairFactory().id), "wrong_fair")


def test_cancelled_fair_is_refused_at_once(fair_staff, fair, ticket):
    update_row(fair, status="cancelled")
    assert_error(scan_ticket(fair_staff, ticket), "ticket_cancelled")


@pytest.mark.parametrize(
    ("balance", "max_gift_cards", "expected_cards", "expected_balance"),
    [
        (499, None, 0, 499),
        (500, None, 1, 0),
        (1150, None, 2, 150),
        (1150, 1, 1, 650),
        (1150, 0, 0, 1150),
    ],
)
def test_exit_redeems_cards_and_carries_the_rest_over(
    seeker,
    fair_staff,
    checked_in_ticket,
    balance,
    max_gift_cards,
    expected_cards,
    expected_balance,
):
    PointEntryFactory(user=seeker.user, points=balance)
    update_row(checked_in_ticket.fair, max_gift_cards=max_gift_cards)
    scan = get_body(scan_ticket(fair_staff, checked_in_ticket, "exit"))
    assert scan["cardsDue"] == expected_cards
    assert scan["balance"] == get_balance(seeker) == expected_balance


def test_exit_without_cards_writes_no_entry(fair_staff, checked_in_ticket):
    get_body(scan_ticket(fair_staff, checked_in_ticket, "exit"))
    assert count_rows("point_entries") == 0


def test_exit_works_after_closing(fair_staff, checked_in_ticket, clock):
    freeze_at(clock, "2031-03-10T19:00+09")
    assert scan_ticket(fair_staff, checked_in_ticket, "exit").json["status"] == "exited"


def test_retried_exit_returns_the_first_result(
    fair_staff, checked_in_ticket, exit_scan
):
    retry = get_body(scan_ticket(fair_staff, checked_in_ticket, "exit", requestId="1"))
    assert (retry["scanId"], retry["cardsDue"], retry["balance"]) == (
        exit_scan["scanId"],
        2,
        150,
    )


def test_reused_request_id_leaves_another_ticket_unchanged(
    seeker, fair_staff, fair, ticket
):
    first = scan_ticket(fair_staff, ReservationFactory(fair=fair), requestId="reused")
    assert scan_ticket(fair_staff, ticket, requestId="reused").json == first.json
    assert get_balance(seeker) == 0


def test_retried_refusal_stays_a_refusal(fair_staff, ticket):
    scan_ticket(fair_staff, ticket, "exit", requestId="1")
    scan_ticket(fair_staff, ticket)
    retry = scan_ticket(fair_staff, ticket, "exit", requestId="1")
    assert_error(retry, "not_checked_in")


def test_second_exit_shows_the_pending_cards(fair_staff, checked_in_ticket, exit_scan):
    visitor = scan_ticket(fair_staff, checked_in_ticket, "exit").json["visitor"]
    assert (visitor["cardsDue"], visitor["cardsGiven"]) == (2, 0)
    assert visitor["exitScanId"] == exit_scan["scanId"]


def test_every_scan_is_recorded(fair_staff, ticket):
    scan_ticket(fair_staff, ticket, token="hello")
    scan_ticket(fair_staff, ticket)
    scan_ticket(fair_staff, ticket)
    rows = execute_sql("SELECT staff_id, result FROM gate_scans ORDER BY scanned_at")
    assert rows.all() == [
        (fair_staff.user.id, result)
        for result in ("invalid_ticket", "accepted", "already_checked_in")
    ]


def test_check_in_by_hand_is_a_scan_marked_manual(seeker, fair_staff, ticket):
    fair_staff.post(f"/gate/visitors/{ticket.id}/scan", json={"mode": "check_in"})
    assert get_balance(seeker) == 300
    assert select_values("SELECT manual FROM gate_scans") == [True]


def test_check_in_by_hand_needs_an_existing_ticket(fair_staff):
    response = fair_staff.post(f"/gate/visitors/{uuid4()}/scan", json={"mode": "exit"})
    assert_error(response, "not_found", 404)
