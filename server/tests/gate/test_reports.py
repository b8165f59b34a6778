from datetime import datetime, timedelta

import pytest

from tests.factories import ReservationFactory
from tests.support.api import (
    PROFILE,
    get_json,
    hand_over_cards,
    scan_booth,
    scan_ticket,
)
from tests.support.clock import NOW
from tests.support.database import update_row


def search_visitors(fair_staff, fair, query=""):
    return get_json(fair_staff, "/gate/visitors", fairId=fair.id, query=query)[
        "visitors"
    ]


def get_summary(fair_staff, fair):
    return get_json(fair_staff, "/gate/summary", fairId=fair.id)


@pytest.mark.parametrize(
    "query",
    ["やまだ", "ﾔﾏﾀﾞ", "やまだ　たろう", "山田太郎", " 太郎 ", "987654", "９８７-６"],
)
def test_search_finds_a_visitor_as_typed(fair_staff, fair, ticket, query):
    update_row(ticket, ticket_number="987654")
    ReservationFactory(
        fair=fair,
        user__profile__family_name="鈴木",
        user__profile__given_name="花子",
        user__profile__kana="スズキ",
    )
    [visitor] = search_visitors(fair_staff, fair, query)
    assert visitor["reservationId"] == str(ticket.id)


def test_search_ignores_letter_case_and_width(fair_staff, fair):
    ReservationFactory(fair=fair, user__profile__family_name="Ｓｍｉｔｈ")
    assert len(search_visitors(fair_staff, fair, "SMITH")) == 1


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_search_has_no_wildcards(fair_staff, fair, ticket, query):
    assert search_visitors(fair_staff, fair, query) == []


def test_search_requires_the_characters_in_order(fair_staff, fair, ticket):
    assert search_visitors(fair_staff, fair, "だやま") == []


@pytest.mark.parametrize("query", ["87654", "98766", "9876540"])
def test_search_matches_only_the_start_of_a_number(fair_staff, fair, ticket, query):
    update_row(ticket, ticket_number="987654")
    assert search_visitors(fair_staff, fair, query) == []


def test_search_omits_cancelled_tickets_and_other_fairs(fair_staff, fair):
    ReservationFactory(fair=fair, status="cancelled")
    ReservationFactory()
    assert search_visitors(fair_staff, fair) == []


def test_staff_see_only_kana_and_birth_year_of_the_profile(
    seeker, fair_staff, fair, ticket
):
    private_fields = seeker.put("/profile", json=PROFILE).json.keys() | {"email"}
    [visitor] = search_visitors(fair_staff, fair)
    assert visitor.keys() & private_fields == {"kana", "birthYear"}


def test_recent_scans_are_this_devices_newest_first(fair_staff, sign_in, ticket):
    scan_ticket(fair_staff, ticket)
    scan_ticket(sign_in(fair_staff.user), ticket)
    scan_ticket(fair_staff, ticket, token="hello")
    scans = get_json(fair_staff, "/gate/scans")["scans"]
    assert [scan["refusalCode"] for scan in scans] == ["invalid_ticket", None]


def test_handover_is_pending_until_completed(fair_staff, fair, exit_scan):
    path = f"/gate/pending-handovers?fairId={fair.id}"
    [visitor] = fair_staff.get(path).json["visitors"]
    hand_over_cards(fair_staff, {"scanId": visitor["exitScanId"]})
    assert fair_staff.get(path).json["visitors"] == []


def test_summary_counts_tickets_by_status(fair_staff, fair, exit_scan):
    ReservationFactory(fair=fair)
    ReservationFactory(fair=fair, status="cancelled")
    scan_ticket(fair_staff, ReservationFactory(fair=fair, walk_in=True))
    expected_counts = {
        "reservedCount": 2,
        "arrivedCount": 2,
        "walkInCount": 1,
        "insideCount": 1,
        "exitedCount": 1,
    }
    assert get_summary(fair_staff, fair).items() >= expected_counts.items()


def test_summary_moves_cards_from_pending_to_given(fair_staff, fair, exit_scan):
    assert get_summary(fair_staff, fair)["cardsPending"] == 2
    hand_over_cards(fair_staff, exit_scan)
    summary = get_summary(fair_staff, fair)
    assert (summary["cardsPending"], summary["cardsGiven"]) == (0, 2)


def test_summary_forecasts_cards_of_those_inside(fair_staff, fair, exit_scan):
    fair_staff.post(f"/gate/scans/{exit_scan['scanId']}/undo")
    assert get_summary(fair_staff, fair)["cardsDueInside"] == 2


def test_summary_counts_a_repeated_interview_once(
    seeker, fair_staff, fair, exhibit, checked_in_ticket
):
    for _ in range(2):
        scan_booth(seeker, exhibit)
    assert get_summary(fair_staff, fair)["interviewCount"] == 1


def test_summary_counts_arrivals_per_half_hour(fair_staff, fair, clock):
    for _ in range(3):
        scan_ticket(fair_staff, ReservationFactory(fair=fair))
        clock.shift(timedelta(minutes=20))
    assert [
        (datetime.fromisoformat(bucket["startsAt"]), bucket["count"])
        for bucket in get_summary(fair_staff, fair)["arrivals"]
    ] == [(NOW, 2), (NOW + timedelta(minutes=30), 1)]


def test_visitor_who_deletes_their_account_inside_still_arrived(
    seeker, fair_staff, fair, checked_in_ticket
):
    seeker.delete("/me")
    summary = get_summary(fair_staff, fair)
    assert summary["arrivedCount"] == summary["arrivals"][0]["count"] == 1
