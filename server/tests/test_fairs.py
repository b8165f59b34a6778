from datetime import time

import pytest

from tests.factories import FairFactory, SeminarFactory
from tests.support.api import get_json
from tests.support.clock import freeze_at


def list_fair_ids(client):
    return [fair["id"] for fair in get_json(client, "/fairs")["fairs"]]


def test_list_holds_upcoming_fairs_by_date(seeker):
    later, _, today = (FairFactory(days_ahead=days) for days in (20, -1, 0))
    assert list_fair_ids(seeker) == [str(today.id), str(later.id)]


def test_fair_leaves_the_list_at_midnight_in_japan(seeker, fair, clock):
    freeze_at(clock, "2031-03-10T15:00Z")
    assert list_fair_ids(seeker) == []


@pytest.mark.parametrize(
    ("stored_status", "timestamp", "expected_status"),
    [
        ("scheduled", "2031-03-11T10:59:59+09", "scheduled"),
        ("scheduled", "2031-03-11T11:00+09", "open"),
        ("scheduled", "2031-03-11T16:59:59+09", "open"),
        ("scheduled", "2031-03-11T17:00+09", "closed"),
        ("closed", "2031-03-11T12:00+09", "closed"),
        ("cancelled", "2031-03-11T12:00+09", "cancelled"),
        ("open", "2031-03-11T09:00+09", "open"),
        ("open", "2031-03-11T23:59:59+09", "open"),
        ("open", "2031-03-12T00:00+09", "closed"),
    ],
)
def test_status_follows_the_clock_unless_stored(
    seeker, clock, stored_status, timestamp, expected_status
):
    fair = FairFactory(days_ahead=1, status=stored_status)
    freeze_at(clock, timestamp)
    assert get_json(seeker, f"/fairs/{fair.id}")["status"] == expected_status


def test_detail_lists_seminars_by_start_time(seeker, fair):
    for hour in (13, 11):
        SeminarFactory(fair=fair, start_at=time(hour))
    seminars = get_json(seeker, f"/fairs/{fair.id}")["seminars"]
    assert [seminar["startAt"] for seminar in seminars] == ["11:00", "13:00"]
