from tests.factories import FairFactory, PointEntryFactory, ReservationFactory
from tests.support.api import assert_field_errors, get_json, scan_booth, scan_ticket


def test_new_seeker_has_no_points(seeker):
    points = get_json(seeker, "/points")
    assert (points["balance"], points["cardsDue"], points["entries"]) == (0, 0, [])


def test_history_lists_each_reason_newest_first(seeker, fair_staff, ticket, exhibit):
    PointEntryFactory(user=seeker.user, points=150)
    scan_ticket(fair_staff, ticket)
    scan_booth(seeker, exhibit)
    scan_ticket(fair_staff, ticket, "exit")
    entries = get_json(seeker, "/points")["entries"]
    assert [(row["reason"], row["points"], row["companyName"]) for row in entries] == [
        ("redeemed", -500, None),
        ("interview", 100, exhibit.company.name),
        ("reserved_visit", 300, None),
        ("interview", 150, None),
    ]


def test_cards_due_count_whole_steps_of_500(seeker):
    PointEntryFactory(user=seeker.user, points=1499)
    assert get_json(seeker, "/points")["cardsDue"] == 2


def test_cards_due_follow_the_cap_of_the_next_fair(seeker):
    PointEntryFactory(user=seeker.user, points=1500)
    ReservationFactory(user=seeker.user, fair=FairFactory(max_gift_cards=1))
    assert get_json(seeker, "/points")["cardsDue"] == 1


def test_other_seekers_points_are_not_counted(seeker):
    PointEntryFactory()
    assert get_json(seeker, "/points")["balance"] == 0


def test_pages_hold_each_entry_once_when_timestamps_tie(seeker, fair):
    first = PointEntryFactory(user=seeker.user, fair=fair)
    others = PointEntryFactory.create_batch(
        2, user=seeker.user, fair=fair, created_at=first.created_at
    )
    first_page = get_json(seeker, "/points", limit=2)
    last_page = get_json(seeker, "/points", limit=2, cursor=first_page["nextCursor"])
    ids = [entry["id"] for entry in first_page["entries"] + last_page["entries"]]
    assert sorted(ids) == sorted(str(entry.id) for entry in [first, *others])
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(seeker):
    assert_field_errors(seeker.get("/points?cursor=x"), cursor="invalid")
