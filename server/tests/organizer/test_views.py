from datetime import timedelta

import pytest

from tests import factories
from tests.support.api import (
    get_body,
    hand_over_cards,
    scan_booth,
    scan_ticket,
    undo_scan,
)
from tests.support.database import execute_sql


@pytest.fixture
def exit_visitor(fair, fair_staff):
    """Return a function that exits a new visitor holding `points`."""

    def scan_exit(points):
        user = factories.SeekerFactory()
        factories.PointEntryFactory(user=user, points=points)
        ticket = factories.CheckedInReservationFactory(user=user, fair=fair)
        return get_body(scan_ticket(fair_staff, ticket, "exit"))

    return scan_exit


def test_attendance_counts_each_state_of_one_fair(run_guide, fair):
    counts = {"reserved": 5, "checked_in": 1, "exited": 2, "cancelled": 6}
    for status, count in counts.items():
        factories.ReservationFactory.create_batch(count, fair=fair, status=status)
    factories.CheckedInReservationFactory(fair=fair, walk_in=True)
    factories.ReservationFactory(fair=fair, walk_in=True)
    factories.CheckedInReservationFactory()

    assert run_guide("Attendance", fair_id=fair.id) == ["8|4|1|2|2|5|6"]


def test_fair_without_tickets_has_zero_figures(run_guide, fair):
    rows = run_guide("Attendance", "Gift cards per fair", fair_id=fair.id)

    assert rows == ["0|0|0|0|0|0|0", "0|0|0|0"]


def test_repeat_scan_is_one_interview(run_guide, seeker, exhibit, checked_in_ticket):
    scan_booth(seeker, exhibit)
    scan_booth(seeker, exhibit)

    rows = run_guide("Interviews per company", fair_id=exhibit.fair_id)

    assert rows == [f"{exhibit.booth_no}|{exhibit.company.name}|1|2"]


def test_booth_without_interviews_is_listed(run_guide, exhibit):
    rows = run_guide("Interviews per company", fair_id=exhibit.fair_id)

    assert rows == [f"{exhibit.booth_no}|{exhibit.company.name}|0|0"]


def test_interviews_outlive_a_withdrawn_exhibit(
    run_guide, seeker, exhibit, checked_in_ticket
):
    scan_booth(seeker, exhibit)
    ids = {"fair_id": exhibit.fair_id, "company_id": exhibit.company_id}

    rows = run_guide("Withdraw an exhibit", "Interviews per company", **ids)

    assert rows == [f"|{exhibit.company.name}|1|1"]


def test_gift_cards_reconcile_with_points(run_guide, fair, fair_staff, exit_visitor):
    hand_over_cards(fair_staff, exit_visitor(1150))
    exit_visitor(500)

    assert run_guide("Gift cards per fair", fair_id=fair.id) == ["3|2|1|1500"]


def test_only_visitors_with_pending_cards_are_owed(
    run_guide, fair, fair_staff, exit_visitor
):
    hand_over_cards(fair_staff, exit_visitor(1150))
    pending_exit = exit_visitor(500)

    rows = run_guide("Cards still owed", fair_id=fair.id)

    assert [row.split("|")[0] for row in rows] == [pending_exit["ticketNumber"]]


def test_late_handover_settles_pending_cards(run_guide, fair, exit_visitor):
    factories.FairStaffFactory(email="gate@example.com")
    exit_visitor(1150)
    execute_sql("UPDATE reservations SET ticket_number = '482913'")

    rows = run_guide("Record a late handover", "Gift cards per fair", fair_id=fair.id)

    assert rows == ["2|2|0|1000"]


def test_undone_exit_leaves_no_cards_due(run_guide, fair, fair_staff, exit_visitor):
    undo_scan(fair_staff, exit_visitor(1150))

    rows = run_guide(
        "Gift cards per fair", "Gift cards per staff member", fair_id=fair.id
    )

    assert rows == ["0|0|0|0"]


def test_cards_are_credited_to_the_desk_that_handed_them_over(
    run_guide, sign_in, fair, fair_staff, exit_visitor
):
    other_desk = sign_in(factories.FairStaffFactory(email="desk2@example.com"))
    hand_over_cards(other_desk, exit_visitor(1150))
    exit_visitor(500)

    assert run_guide("Gift cards per staff member", fair_id=fair.id) == [
        "desk2@example.com||0|2|0",
        f"{fair_staff.user.email}||3|0|1",
    ]


@pytest.mark.parametrize(("interval_seconds", "expected_count"), [(20, 1), (160, 0)])
def test_three_booths_within_five_minutes_are_suspicious(
    run_guide, clock, seeker, fair, checked_in_ticket, interval_seconds, expected_count
):
    for exhibit in factories.ExhibitFactory.create_batch(3, fair=fair):
        get_body(scan_booth(seeker, exhibit))
        clock.shift(timedelta(seconds=interval_seconds))

    assert len(run_guide("Rapid booth scans", fair_id=fair.id)) == expected_count


def test_repeat_scans_are_not_suspicious(run_guide, seeker, exhibit, checked_in_ticket):
    for _ in range(3):
        get_body(scan_booth(seeker, exhibit))

    assert run_guide("Rapid booth scans", fair_id=exhibit.fair_id) == []


def test_same_name_and_birth_year_is_a_duplicate(run_guide):
    factories.SeekerFactory(email="a@example.com")
    factories.SeekerFactory(email="b@example.com", profile__kana="ヤマタ タロウ")
    factories.SeekerFactory(profile__birth_year=1991)

    assert run_guide("Duplicate accounts") == [
        "山田 太郎|1990|{a@example.com,b@example.com}|0"
    ]
