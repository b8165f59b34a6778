import pytest

from tests.factories import FairFactory, PointEntryFactory, ReservationFactory
from tests.support.api import get_balance, get_body, get_ticket_status, reserve_fair
from tests.support.clock import NOW, freeze_at
from tests.support.database import update_row

ALL_SETTINGS_OFF = {
    "notifyMessages": False,
    "notifyReminders": False,
    "notifyExhibitors": False,
}
# Changes, made at 18:00, to a reserved fair that is 20 days off.
CHANGE_BY_KIND = {
    "reminder": {"date": "2031-03-11", "exhibitors_publish_at": "2031-03-11T09:00Z"},
    "exhibitors_published": {"exhibitors_publish_at": NOW},
    "fair_cancelled": {"status": "cancelled"},
    "fair_date_changed": {"date": "2031-04-20"},
}


@pytest.fixture
def reserved_fair(seeker):
    fair = FairFactory(days_ahead=20)
    get_body(reserve_fair(seeker, fair))
    return fair


@pytest.fixture
def cause_notice(reserved_fair, clock, run_schedule):
    def change_fair(kind):
        freeze_at(clock, "2031-03-10T18:00+09")
        update_row(reserved_fair, **CHANGE_BY_KIND[kind])
        run_schedule()

    return change_fair


@pytest.mark.parametrize("kind", CHANGE_BY_KIND)
def test_ticket_holder_is_pushed_once(seeker, cause_notice, pushes, kind):
    cause_notice(kind)
    assert pushes.list_kinds(seeker).count(kind) == 1


@pytest.mark.parametrize("kind", CHANGE_BY_KIND)
@pytest.mark.parametrize("language", ["ja", "en"])
def test_push_is_also_mailed_in_the_users_language(
    seeker, cause_notice, pushes, mailbox, kind, language
):
    seeker.patch("/me", json={"language": language})
    cause_notice(kind)
    subjects = sorted(mail["Subject"] for mail in mailbox.messages)
    assert subjects == sorted(push["title"] for push in pushes[str(seeker.user.id)])
    assert subjects[0].isascii() == (language == "en")


@pytest.mark.parametrize("kind", ["reminder", "exhibitors_published"])
def test_optional_notice_can_be_switched_off(seeker, cause_notice, pushes, kind):
    seeker.patch("/me", json=ALL_SETTINGS_OFF)
    cause_notice(kind)
    assert kind not in pushes.list_kinds(seeker)


@pytest.mark.parametrize("kind", ["fair_cancelled", "fair_date_changed"])
def test_mandatory_notice_ignores_the_settings(seeker, cause_notice, pushes, kind):
    seeker.patch("/me", json=ALL_SETTINGS_OFF)
    cause_notice(kind)
    assert pushes.list_kinds(seeker) == [kind]


@pytest.mark.parametrize("kind", CHANGE_BY_KIND)
def test_cancelled_ticket_gets_no_notice(reserved_fair, cause_notice, pushes, kind):
    ticket = ReservationFactory(fair=reserved_fair, status="cancelled")
    cause_notice(kind)
    assert pushes[str(ticket.user_id)] == []


def test_no_reminder_goes_before_18_00_in_japan(seeker, run_schedule, pushes, clock):
    get_body(reserve_fair(seeker, FairFactory(days_ahead=1)))
    freeze_at(clock, "2031-03-10T17:59:59+09")
    run_schedule()
    assert pushes.list_kinds(seeker) == []


def test_fair_moved_back_and_forth_notifies_each_time(
    seeker, reserved_fair, run_schedule, pushes
):
    for date in ("2031-04-20", "2031-04-21", "2031-04-20"):
        update_row(reserved_fair, date=date)
        run_schedule()
    assert pushes.list_kinds(seeker) == ["fair_date_changed"] * 3


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("reserved", "cancelled"), ("checked_in", "cancelled"), ("exited", "exited")],
)
def test_cancelled_fair_cancels_open_tickets(
    seeker, run_schedule, status, expected_status
):
    ReservationFactory(user=seeker.user, status=status, fair__status="cancelled")
    run_schedule()
    assert get_ticket_status(seeker) == expected_status


def test_cancelled_fair_keeps_points(seeker, fair, checked_in_ticket, run_schedule):
    PointEntryFactory(user=seeker.user, fair=fair)
    update_row(fair, status="cancelled")
    run_schedule()
    assert get_balance(seeker) == 100
