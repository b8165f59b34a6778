import pytest

from tests.factories import CompanyStaffFactory, ThreadFactory
from tests.support.api import PROFILE, assert_error, get_json, scan_booth

NOTE = "private assessment"


def update_candidate(company_staff, thread, **fields):
    return company_staff.patch(f"/candidates/{thread.id}", json=fields)


def get_candidate(company_staff, thread):
    return get_json(company_staff, f"/candidates/{thread.id}")


def test_company_sees_no_later_edit(seeker, company_staff, exhibit, checked_in_ticket):
    scan_booth(seeker, exhibit)
    seeker.put("/profile", json=PROFILE)
    [candidate] = get_json(company_staff, "/candidates")["candidates"]
    assert candidate["profile"]["familyName"] == "山田"


def test_company_sees_no_address(seeker, company_staff, thread):
    assert seeker.user.email not in str(get_candidate(company_staff, thread))


def test_company_sees_only_its_own_candidates(seeker, company_staff):
    ThreadFactory(user=seeker.user)
    assert get_json(company_staff, "/candidates")["candidates"] == []


def test_new_candidate_has_stage_new_and_no_note(company_staff, thread):
    candidate = get_candidate(company_staff, thread)
    assert (candidate["stage"], candidate["note"]) == ("new", "")


def test_colleagues_share_note_and_stage(company_staff, sign_in, company, thread):
    colleague = sign_in(CompanyStaffFactory(company=company))
    update_candidate(colleague, thread, note=NOTE)
    update_candidate(colleague, thread, stage="selection")
    candidate = get_candidate(company_staff, thread)
    assert (candidate["stage"], candidate["note"]) == ("selection", NOTE)


@pytest.mark.parametrize("path", ["/threads", "/threads/{}", "/threads/{}/shares"])
def test_seeker_sees_neither_note_nor_stage(seeker, company_staff, thread, path):
    update_candidate(company_staff, thread, note=NOTE, stage="declined")
    body = str(get_json(seeker, path.format(thread.id)))
    assert NOTE not in body
    assert "declined" not in body


def test_edit_of_an_outdated_note_is_refused(company_staff, thread):
    update_candidate(company_staff, thread, note=NOTE)
    response = update_candidate(company_staff, thread, note="other", previousNote="")
    assert_error(response, "note_changed")


def test_retry_of_a_saved_edit_succeeds(company_staff, thread):
    for _ in range(2):
        response = update_candidate(company_staff, thread, note=NOTE, previousNote="")
    assert response.status_code == 200
