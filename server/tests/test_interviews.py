import pytest

from tests.factories import (
    CheckedInReservationFactory,
    ExhibitFactory,
    FairFactory,
    ReservationFactory,
    UserFactory,
)
from tests.support.api import (
    PROFILE,
    assert_error,
    get_balance,
    get_body,
    get_json,
    scan_booth,
)
from tests.support.clock import freeze_at
from tests.support.database import count_rows, update_row

both_scan_routes = pytest.mark.parametrize(
    "path", ["/interviews", "/interviews/preview"]
)


@pytest.fixture
def visitor(seeker, checked_in_ticket):
    return seeker


def list_codes(company_staff):
    booth_codes = get_json(company_staff, "/booth-codes")["boothCodes"]
    return [booth_code["code"] for booth_code in booth_codes]


def test_first_interview_adds_100_points(visitor, exhibit):
    result = get_body(scan_booth(visitor, exhibit))
    assert result["pointsAdded"] == get_balance(visitor) == 100
    assert result["alreadyInterviewed"] is False


def test_interview_opens_a_thread(visitor, exhibit):
    thread_id = get_body(scan_booth(visitor, exhibit))["threadId"]
    assert get_json(visitor, f"/threads/{thread_id}")["openedBy"] == "interview"


def test_interview_reuses_an_interest_thread(visitor, exhibit, thread):
    assert get_body(scan_booth(visitor, exhibit))["threadId"] == str(thread.id)


def test_repeat_scan_adds_no_points(visitor, exhibit):
    scan_booth(visitor, exhibit)
    assert get_body(scan_booth(visitor, exhibit))["alreadyInterviewed"] is True
    assert get_balance(visitor) == 100


def test_repeat_scan_sends_the_current_profile(visitor, company_staff, exhibit):
    scan_booth(visitor, exhibit)
    visitor.put("/profile", json=PROFILE)
    scan_booth(visitor, exhibit)
    [candidate] = get_json(company_staff, "/candidates")["candidates"]
    assert candidate["profile"]["familyName"] == PROFILE["familyName"]


def test_retry_succeeds_after_the_code_was_replaced(visitor, company_staff, exhibit):
    first = scan_booth(visitor, exhibit, requestId="retry")
    company_staff.post(f"/booth-codes/{exhibit.id}/replace")
    assert scan_booth(visitor, exhibit, requestId="retry").json == first.json


def test_retried_request_returns_the_first_result(visitor, exhibit):
    first, retry = (scan_booth(visitor, exhibit, requestId="1") for _ in range(2))
    assert get_body(retry) == get_body(first)


def test_same_company_earns_points_at_another_fair(visitor, exhibit):
    other_exhibit = ExhibitFactory(company=exhibit.company)
    CheckedInReservationFactory(user=visitor.user, fair=other_exhibit.fair)
    scan_booth(visitor, exhibit)
    scan_booth(visitor, other_exhibit)
    assert get_balance(visitor) == 200


def test_walk_in_earns_interview_points(visitor, exhibit, checked_in_ticket):
    update_row(checked_in_ticket, walk_in=True)
    assert get_body(scan_booth(visitor, exhibit))["pointsAdded"] == 100


def test_preview_names_the_company_and_the_fields(visitor, exhibit):
    preview = get_body(scan_booth(visitor, exhibit, "/interviews/preview"))
    assert preview["company"]["name"] == exhibit.company.name
    assert preview["profile"] == get_json(visitor, "/me")["profile"]


def test_preview_shares_nothing(visitor, exhibit):
    get_body(scan_booth(visitor, exhibit, "/interviews/preview"))
    assert count_rows("interviews") == count_rows("threads") == 0


def test_preview_tells_of_an_earlier_interview(visitor, exhibit):
    scan_booth(visitor, exhibit)
    preview = get_body(scan_booth(visitor, exhibit, "/interviews/preview"))
    assert (preview["alreadyInterviewed"], preview["pointsAdded"]) == (True, 0)


@both_scan_routes
@pytest.mark.parametrize("status", ["reserved", "exited", "cancelled"])
def test_interview_needs_a_checked_in_ticket(seeker, exhibit, path, status):
    ReservationFactory(user=seeker.user, fair=exhibit.fair, status=status)
    assert_error(scan_booth(seeker, exhibit, path), "not_checked_in")


def test_check_in_at_another_fair_does_not_count(visitor):
    assert_error(scan_booth(visitor, ExhibitFactory()), "not_checked_in")


@both_scan_routes
def test_interview_needs_a_profile(sign_in, exhibit, path):
    response = scan_booth(sign_in(UserFactory()), exhibit, path)
    assert_error(response, "profile_incomplete")


@both_scan_routes
@pytest.mark.parametrize("code", ["", "https://example.com", f"{0:032}.{0:032}"])
def test_foreign_code_is_invalid(visitor, exhibit, path, code):
    assert_error(scan_booth(visitor, exhibit, path, code=code), "invalid_code")


def test_code_must_belong_to_the_named_fair(visitor, exhibit):
    assert_error(scan_booth(visitor, exhibit, fairId=FairFactory().id), "invalid_code")


@both_scan_routes
def test_yesterdays_code_expires_without_a_rotation(visitor, exhibit, path):
    update_row(exhibit, code_rotated_at="2031-03-09T23:59+09")
    assert_error(scan_booth(visitor, exhibit, path), "code_expired")


def test_code_of_a_cancelled_fair_is_expired(visitor, fair, exhibit):
    update_row(fair, status="cancelled")
    assert_error(scan_booth(visitor, exhibit), "code_expired")


def test_code_rotates_on_first_use_of_the_japanese_day(company_staff, company, clock):
    exhibit = ExhibitFactory(company=company, fair__days_ahead=1)
    inserted_code = exhibit.interview_code
    freeze_at(clock, "2031-03-11T00:00+09")
    [morning_code] = list_codes(company_staff)
    freeze_at(clock, "2031-03-11T23:59+09")
    assert list_codes(company_staff) == [morning_code] != [inserted_code]


def test_no_code_is_shown_before_the_fairs_date(company_staff, company):
    ExhibitFactory(company=company, fair__days_ahead=1)
    assert list_codes(company_staff) == []


def test_replacing_a_code_expires_the_leaked_one(visitor, company_staff, exhibit):
    leaked_code = exhibit.interview_code
    code = company_staff.post(f"/booth-codes/{exhibit.id}/replace").json["code"]
    assert_error(scan_booth(visitor, exhibit, code=leaked_code), "code_expired")
    assert scan_booth(visitor, exhibit, code=code).status_code == 200


def test_booth_counts_each_interviewee_once(visitor, company_staff, exhibit):
    for _ in range(2):
        scan_booth(visitor, exhibit)
    [booth_code] = get_json(company_staff, "/booth-codes")["boothCodes"]
    assert booth_code["interviewCount"] == 1


def test_interviewed_companies_are_listed_once(visitor, fair, exhibit):
    for _ in range(2):
        scan_booth(visitor, exhibit)
    [interview] = get_json(visitor, "/interviews", fairId=fair.id)["interviews"]
    assert interview["companyId"] == str(exhibit.company_id)


def test_each_sharing_is_recorded(visitor, exhibit, thread):
    for _ in range(2):
        scan_booth(visitor, exhibit)
    shares = get_json(visitor, f"/threads/{thread.id}/shares")["shares"]
    assert [share["kind"] for share in shares] == ["interest", "interview", "interview"]
