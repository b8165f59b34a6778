import pytest

from meguri.errors import ApiError
from tests.factories import ThreadFactory, UserFactory
from tests.support.api import (
    PROFILE,
    assert_error,
    get_balance,
    get_body,
    get_json,
    send_message,
)
from tests.support.database import execute_sql


def express_interest(seeker, company):
    return seeker.post(f"/companies/{company.id}/interest")


def report_thread(client, thread, comment="勧誘"):
    body = {"reason": "spam", "comment": comment}
    return client.post(f"/threads/{thread.id}/reports", json=body)


def test_interest_opens_a_thread_without_points(seeker, company):
    thread_id = get_body(express_interest(seeker, company))["threadId"]
    assert get_json(seeker, f"/threads/{thread_id}")["openedBy"] == "interest"
    assert get_balance(seeker) == 0


def test_interest_shares_the_profile(seeker, company_staff, company):
    express_interest(seeker, company)
    [candidate] = get_json(company_staff, "/candidates")["candidates"]
    assert candidate["profile"] == get_json(seeker, "/me")["profile"]


def test_second_interest_shares_nothing_more(seeker, company_staff, company, thread):
    seeker.put("/profile", json=PROFILE)
    assert get_body(express_interest(seeker, company))["threadId"] == str(thread.id)
    [candidate] = get_json(company_staff, "/candidates")["candidates"]
    assert candidate["profile"]["familyName"] == "山田"


def test_interest_needs_a_profile(sign_in, company):
    response = express_interest(sign_in(UserFactory()), company)
    assert_error(response, "profile_incomplete")


def test_list_starts_with_the_latest_message(seeker, thread):
    ThreadFactory(user=seeker.user)
    send_message(seeker, thread, "最新")
    first, second = get_json(seeker, "/threads")["threads"]
    assert (first["lastMessage"]["text"], second["lastMessage"]) == ("最新", None)


def test_blocked_company_cannot_write(seeker, company_staff, thread):
    seeker.put(f"/threads/{thread.id}/block")
    with pytest.raises(ApiError, check=lambda error: error.code == "thread_blocked"):
        send_message(company_staff, thread)


def test_unblocked_company_can_write_again(seeker, company_staff, thread):
    seeker.put(f"/threads/{thread.id}/block")
    seeker.delete(f"/threads/{thread.id}/block")
    send_message(company_staff, thread)
    assert get_json(seeker, f"/threads/{thread.id}")["unreadCount"] == 1


@pytest.mark.parametrize("role", ["seeker", "company_staff"])
def test_either_side_can_report(request, thread, role):
    reporter = request.getfixturevalue(role)
    report_thread(reporter, thread)
    reports = execute_sql("SELECT reporter_id, reason, comment FROM thread_reports")
    assert reports.all() == [(reporter.user.id, "spam", "勧誘")]


def test_a_repeated_report_is_stored_once(seeker, thread):
    get_body(report_thread(seeker, thread))
    get_body(report_thread(seeker, thread))
    assert execute_sql("SELECT count(*) FROM thread_reports").scalar() == 1


def test_open_reports_are_limited(seeker, thread):
    for index in range(10):
        get_body(report_thread(seeker, thread, comment=str(index)))
    assert_error(report_thread(seeker, thread), "rate_limited", 429)
