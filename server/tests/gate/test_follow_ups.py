from datetime import timedelta

import pytest

from tests.factories import (
    CheckedInReservationFactory,
    FairStaffFactory,
    PointEntryFactory,
)
from tests.support.api import (
    assert_error,
    get_balance,
    get_body,
    get_ticket_status,
    hand_over_cards,
    scan_booth,
    scan_ticket,
    undo_scan,
)
from tests.support.database import select_values


@pytest.fixture
def check_in_scan(fair_staff, ticket):
    return get_body(scan_ticket(fair_staff, ticket))


def test_handover_gives_the_cards_due(fair_staff, exit_scan):
    assert get_body(hand_over_cards(fair_staff, exit_scan))["cardsGiven"] == 2


def test_second_device_is_told_who_handed_over(fair_staff, sign_in, exit_scan):
    hand_over_cards(sign_in(FairStaffFactory(display_name="佐藤")), exit_scan)
    response = hand_over_cards(fair_staff, exit_scan)
    assert_error(response, "already_handed_over")
    assert response.json["visitor"]["handedOverBy"] == "佐藤"


def test_check_in_has_no_handover(fair_staff, check_in_scan):
    assert_error(hand_over_cards(fair_staff, check_in_scan), "not_found", 404)


def test_undone_exit_has_no_handover(fair_staff, exit_scan):
    undo_scan(fair_staff, exit_scan)
    assert_error(hand_over_cards(fair_staff, exit_scan), "scan_undone")


def test_undoing_a_check_in_restores_status_and_points(
    seeker, fair_staff, check_in_scan
):
    undo_scan(fair_staff, check_in_scan)
    assert (get_ticket_status(seeker), get_balance(seeker)) == ("reserved", 0)


def test_undoing_an_exit_restores_status_and_points(seeker, fair_staff, exit_scan):
    undo_scan(fair_staff, exit_scan)
    assert (get_ticket_status(seeker), get_balance(seeker)) == ("checked_in", 1150)


def test_check_in_after_an_undo_earns_its_points(
    seeker, fair_staff, ticket, check_in_scan
):
    undo_scan(fair_staff, check_in_scan)
    scan_ticket(fair_staff, ticket)
    assert get_balance(seeker) == 300


def test_undone_scan_stays_recorded(fair_staff, check_in_scan):
    undo_scan(fair_staff, check_in_scan)
    assert select_values("SELECT undone_by FROM gate_scans") == [fair_staff.user.id]


@pytest.mark.parametrize(
    ("age_minutes", "expected_code"), [(14, None), (15, "not_undoable")]
)
def test_undo_lasts_15_minutes(
    fair_staff, check_in_scan, clock, age_minutes, expected_code
):
    clock.shift(timedelta(minutes=age_minutes))
    assert undo_scan(fair_staff, check_in_scan).json.get("code") == expected_code


def test_repeated_undo_leaves_a_later_exit_alone(
    fair_staff, checked_in_ticket, exit_scan
):
    undo_scan(fair_staff, exit_scan)
    scan_ticket(fair_staff, checked_in_ticket, "exit")
    assert_error(undo_scan(fair_staff, exit_scan), "not_undoable")


def test_exit_is_final_once_handed_over(fair_staff, exit_scan):
    hand_over_cards(fair_staff, exit_scan)
    assert_error(undo_scan(fair_staff, exit_scan), "not_undoable")


def test_exit_is_final_once_the_account_is_deleted(seeker, fair_staff, exit_scan):
    seeker.delete("/me")
    assert_error(undo_scan(fair_staff, exit_scan), "not_undoable")


def test_check_in_is_final_after_an_interview(
    seeker, fair_staff, exhibit, check_in_scan
):
    scan_booth(seeker, exhibit)
    assert_error(undo_scan(fair_staff, check_in_scan), "not_undoable")


def test_check_in_is_final_after_an_exit(fair_staff, ticket, check_in_scan):
    scan_ticket(fair_staff, ticket, "exit")
    assert_error(undo_scan(fair_staff, check_in_scan), "not_undoable")


def test_check_in_is_final_once_another_fair_redeemed_its_points(
    seeker, fair_staff, check_in_scan
):
    PointEntryFactory(user=seeker.user, points=200)
    scan_ticket(fair_staff, CheckedInReservationFactory(user=seeker.user), "exit")
    assert_error(undo_scan(fair_staff, check_in_scan), "not_undoable")
