import pytest

from meguri.errors import ApiError
from tests.factories import ExhibitFactory, ReservationFactory, ThreadFactory
from tests.support.api import (
    PROFILE,
    assert_error,
    get_body,
    get_json,
    request_code,
    scan_booth,
    scan_ticket,
    send_message,
    verify_code,
)
from tests.support.database import count_rows, execute_sql, select_values

PRIVATE_TEXTS = {
    "message": "seeker message text",
    "reply": "company reply text",
    "note": "company note text",
    "report": "report comment text",
    "push_token": "device push token",
}


def find_tables_containing(text):
    return {
        table_name
        for table_name in select_values(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        )
        if execute_sql(
            f"SELECT FROM {table_name} AS source WHERE strpos(source::text, :text) > 0",
            text=text,
        ).rowcount
    }


@pytest.fixture
def active_seeker(seeker, company_staff, fair_staff, ticket, exhibit, thread, mailbox):
    """A seeker who has left data in every feature."""
    request_code(seeker, mailbox, seeker.user.email)
    send_message(seeker, thread, PRIVATE_TEXTS["message"])
    send_message(company_staff, thread, PRIVATE_TEXTS["reply"])
    report = {"reason": "other", "comment": PRIVATE_TEXTS["report"]}
    note = {"note": PRIVATE_TEXTS["note"]}
    for response in (
        seeker.put("/profile", json=PROFILE),
        seeker.put("/me/push-token", json={"token": PRIVATE_TEXTS["push_token"]}),
        seeker.put(f"/bookmarks/{exhibit.company_id}"),
        seeker.post(f"/companies/{ExhibitFactory().company_id}/interest"),
        seeker.post(f"/threads/{thread.id}/reports", json=report),
        company_staff.patch(f"/candidates/{thread.id}", json=note),
        scan_ticket(fair_staff, ticket),
        scan_booth(seeker, exhibit),
    ):
        get_body(response)
    return seeker


def test_settings_change_only_the_given_fields(seeker):
    seeker.patch("/me", json={"language": "en"})
    account = seeker.patch("/me", json={"notifyMessages": False}).json
    assert (account["language"], account["notifyMessages"]) == ("en", False)


def test_deletion_leaves_no_address_or_private_text(active_seeker):
    texts = [active_seeker.user.email, *PRIVATE_TEXTS.values()]
    assert all(map(find_tables_containing, texts))
    active_seeker.delete("/me")
    assert set().union(*map(find_tables_containing, texts)) == set()


def test_deletion_leaves_the_name_in_interview_snapshots_only(active_seeker):
    active_seeker.delete("/me")
    for field in ("familyName", "givenName", "kana"):
        assert find_tables_containing(PROFILE[field]) == {"interviews"}


def test_deletion_erases_bookmarks_and_notices(active_seeker):
    active_seeker.delete("/me")
    assert count_rows("bookmarks") == count_rows("notices") == 0


def test_deletion_keeps_the_ledger(active_seeker):
    active_seeker.delete("/me")
    assert select_values("SELECT sum(points) FROM point_entries") == [400]


def test_company_keeps_an_interviewed_candidate(active_seeker, company_staff):
    active_seeker.delete("/me")
    [candidate] = get_json(company_staff, "/candidates")["candidates"]
    assert candidate["profile"]["kana"] == PROFILE["kana"]
    assert candidate["thread"]["closed"] is True


def test_company_cannot_write_to_a_deleted_seeker(active_seeker, company_staff, thread):
    active_seeker.delete("/me")
    with pytest.raises(ApiError, check=lambda error: error.code == "thread_closed"):
        send_message(company_staff, thread)


def test_company_cannot_note_a_deleted_seeker(active_seeker, company_staff, thread):
    active_seeker.delete("/me")
    response = company_staff.patch(f"/candidates/{thread.id}", json={"note": "x"})
    assert_error(response, "thread_closed")


def test_company_loses_a_candidate_known_by_interest_only(
    seeker, company_staff, company
):
    ThreadFactory(user=seeker.user, company=company)
    seeker.delete("/me")
    assert get_json(company_staff, "/candidates")["candidates"] == []


def test_deletion_cancels_open_tickets_only(seeker):
    for status in ("reserved", "checked_in", "exited"):
        ReservationFactory(user=seeker.user, status=status)
    seeker.delete("/me")
    statuses = select_values("SELECT status FROM reservations ORDER BY created_at")
    assert statuses == ["cancelled", "cancelled", "exited"]


def test_deletion_ends_every_session(seeker, sign_in):
    sign_in(seeker.user).delete("/me")
    assert_error(seeker.get("/me"), "unauthenticated", 401)


def test_deleted_address_signs_up_afresh(client, seeker, mailbox):
    email = seeker.user.email
    seeker.delete("/me")
    session = get_body(verify_code(client, request_code(client, mailbox, email), email))
    assert session["userId"] != str(seeker.user.id)
