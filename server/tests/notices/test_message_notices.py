from datetime import timedelta

import pytest

from meguri.clock import get_now
from tests.factories import CompanyStaffFactory
from tests.support.api import get_json, send_message
from tests.support.database import select_values

UNREAD_DELAY = timedelta(minutes=15)


@pytest.fixture
def unread_thread(company_staff, thread):
    for text in ("first confidential text", "second confidential text"):
        send_message(company_staff, thread, text)
    return thread


def list_notices(client):
    return get_json(client, "/notices")["notices"]


def test_message_is_pushed_to_all_current_staff(seeker, thread, run_schedule, pushes):
    staff = CompanyStaffFactory.create_batch(2, company=thread.company)
    CompanyStaffFactory(company=thread.company, removed_at=get_now())
    CompanyStaffFactory()
    send_message(seeker, thread)
    run_schedule()
    assert pushes.keys() == {str(user.id) for user in staff}


def test_message_notices_can_be_switched_off(
    seeker, company_staff, thread, run_schedule, pushes, mailbox, clock
):
    seeker.patch("/me", json={"notifyMessages": False})
    send_message(company_staff, thread)
    clock.shift(UNREAD_DELAY)
    run_schedule()
    assert pushes.list_kinds(seeker) == mailbox.messages == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 0), (15, 1)])
def test_chat_unread_for_15_minutes_is_mailed_once(
    unread_thread, run_schedule, mailbox, clock, age_minutes, expected_count
):
    clock.shift(timedelta(minutes=age_minutes))
    run_schedule()
    assert len(mailbox.messages) == expected_count


def test_chat_read_in_time_is_not_mailed(
    seeker, unread_thread, run_schedule, mailbox, clock
):
    seeker.post(f"/threads/{unread_thread.id}/read", json={"sequence": 2})
    clock.shift(UNREAD_DELAY)
    run_schedule()
    assert mailbox.messages == []


def test_chat_read_while_its_mail_awaits_a_retry_is_not_mailed(
    seeker, unread_thread, run_schedule, mailbox, clock
):
    mailbox.reply = "451 Try later"
    clock.shift(UNREAD_DELAY)
    run_schedule()
    seeker.post(f"/threads/{unread_thread.id}/read", json={"sequence": 2})
    mailbox.reset()
    clock.shift(UNREAD_DELAY)
    run_schedule()
    assert mailbox.messages == []


def test_list_holds_the_newest_notice_of_a_thread(seeker, unread_thread):
    [notice] = list_notices(seeker)
    assert notice["threadId"] == str(unread_thread.id)


def test_notices_can_be_marked_read(seeker, unread_thread):
    [notice] = list_notices(seeker)
    seeker.post("/notices/read", json={"throughNoticeId": notice["id"]})
    assert list_notices(seeker)[0]["readAt"] is not None


def test_reading_the_chat_marks_its_notice_read(seeker, unread_thread):
    seeker.post(f"/threads/{unread_thread.id}/read", json={"sequence": 2})
    assert list_notices(seeker)[0]["readAt"] is not None


def test_colleagues_reading_marks_the_notice_read(
    seeker, company_staff, sign_in, thread
):
    colleague = sign_in(CompanyStaffFactory(company=thread.company))
    send_message(seeker, thread)
    colleague.post(f"/threads/{thread.id}/read", json={"sequence": 1})
    assert list_notices(company_staff)[0]["readAt"] is not None


@pytest.fixture
def gateway_outage(app, pushes):
    """Makes the gateway raise until `undo` is called."""

    def refuse_push(*_):
        raise ConnectionError

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(app.extensions["push_gateway"], "send", refuse_push)
        yield patch


def test_failed_push_is_retried(
    seeker, unread_thread, run_schedule, pushes, gateway_outage, clock
):
    run_schedule()
    gateway_outage.undo()
    clock.shift(timedelta(minutes=1))
    run_schedule()
    assert pushes.list_kinds(seeker) == ["new_message"] * 2


def test_retries_end_after_a_day(unread_thread, run_schedule, gateway_outage, clock):
    clock.shift(timedelta(days=1, minutes=1))
    run_schedule()
    assert set(select_values("SELECT push_due_at FROM notices")) == {None}
