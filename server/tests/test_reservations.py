import re

import pytest

from tests.factories import FairFactory, ReservationFactory, UserFactory
from tests.support.api import (
    assert_error,
    get_body,
    get_json,
    reserve_fair,
    scan_ticket,
)
from tests.support.clock import freeze_at
from tests.support.database import execute_sql, update_row


@pytest.fixture
def upcoming_fair():
    return FairFactory(days_ahead=1)


@pytest.fixture
def reservation(seeker, upcoming_fair):
    return get_body(reserve_fair(seeker, upcoming_fair))


def cancel_reservation(seeker, reservation):
    return seeker.post(f"/reservations/{reservation['id']}/cancel")


def test_reservation_is_a_reserved_ticket_with_a_six_digit_number(reservation):
    assert reservation["status"] == "reserved"
    assert re.fullmatch("[0-9]{6}", reservation["ticketNumber"])


def test_second_reservation_is_refused(seeker, upcoming_fair, reservation):
    assert_error(reserve_fair(seeker, upcoming_fair), "already_reserved")


def test_reserving_needs_a_profile(sign_in, upcoming_fair):
    response = reserve_fair(sign_in(UserFactory()), upcoming_fair)
    assert_error(response, "profile_incomplete")


@pytest.mark.parametrize(
    ("days_ahead", "status"),
    [(-1, "scheduled"), (0, "scheduled"), (1, "open"), (1, "closed"), (1, "cancelled")],
)
def test_only_a_scheduled_fair_is_reservable(seeker, days_ahead, status):
    fair = FairFactory(days_ahead=days_ahead, status=status)
    assert_error(reserve_fair(seeker, fair), "fair_not_reservable")


def test_fair_is_reservable_on_its_morning(seeker, upcoming_fair, clock):
    freeze_at(clock, "2031-03-11T10:59:59+09")
    assert reserve_fair(seeker, upcoming_fair).status_code == 201


def test_ticket_number_in_use_is_drawn_again(seeker, upcoming_fair):
    ReservationFactory(fair=upcoming_fair, ticket_number="1")
    alter_default = "ALTER TABLE reservations ALTER ticket_number SET DEFAULT"
    original_default = execute_sql(
        "SELECT column_default FROM information_schema.columns "
        "WHERE table_name = 'reservations' AND column_name = 'ticket_number'"
    ).scalar_one()
    execute_sql(f"CREATE SEQUENCE numbers; {alter_default} nextval('numbers')")
    try:
        assert get_body(reserve_fair(seeker, upcoming_fair))["ticketNumber"] == "2"
    finally:
        execute_sql(f"{alter_default} {original_default}; DROP SEQUENCE numbers")


def test_reserved_ticket_can_be_cancelled(seeker, reservation):
    assert cancel_reservation(seeker, reservation).json["status"] == "cancelled"


def test_cancelling_ends_when_the_fair_opens(seeker, reservation, clock):
    freeze_at(clock, "2031-03-11T11:00+09")
    assert_error(cancel_reservation(seeker, reservation), "not_cancellable")


@pytest.mark.parametrize("status", ["checked_in", "exited", "cancelled"])
def test_only_a_reserved_ticket_is_cancellable(seeker, upcoming_fair, status):
    ticket = ReservationFactory(user=seeker.user, fair=upcoming_fair, status=status)
    assert_error(cancel_reservation(seeker, {"id": ticket.id}), "not_cancellable")


def test_reserving_again_issues_a_new_token(seeker, upcoming_fair, reservation):
    cancel_reservation(seeker, reservation)
    new_reservation = get_body(reserve_fair(seeker, upcoming_fair))
    assert new_reservation["ticketToken"] != reservation["ticketToken"]


def test_list_holds_the_live_ticket_of_each_fair(seeker, upcoming_fair, reservation):
    ReservationFactory(user=seeker.user, fair=upcoming_fair, status="cancelled")
    [listed] = get_json(seeker, "/reservations")["reservations"]
    assert listed["id"] == reservation["id"]


def test_walk_in_ticket_is_issued_while_the_fair_is_open(seeker, fair):
    assert get_body(reserve_fair(seeker, fair, walkIn=True))["walkIn"] is True


@pytest.mark.parametrize("days_ahead", [-1, 1])
def test_walk_in_ticket_needs_an_open_fair(seeker, days_ahead):
    response = reserve_fair(seeker, FairFactory(days_ahead=days_ahead), walkIn=True)
    assert_error(response, "fair_not_reservable")


def test_exited_ticket_blocks_another(seeker, fair_staff, fair, checked_in_ticket):
    get_body(scan_ticket(fair_staff, checked_in_ticket, "exit"))
    assert_error(reserve_fair(seeker, fair, walkIn=True), "already_reserved")


def test_ticket_shows_the_fairs_new_date(seeker, upcoming_fair, reservation):
    update_row(upcoming_fair, date="2031-04-01")
    [listed] = get_json(seeker, "/reservations")["reservations"]
    assert listed["fair"]["date"] == "2031-04-01"
