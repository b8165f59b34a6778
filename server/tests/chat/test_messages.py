from datetime import timedelta

import pytest

from meguri.errors import ApiError
from tests.factories import CompanyStaffFactory, ThreadFactory
from tests.support.api import get_body, get_json, send_message
from tests.support.database import count_rows, update_row


def get_page(client, thread, **query):
    return get_json(client, f"/threads/{thread.id}/messages", **query)


def get_unread_count(client, thread):
    return get_json(client, f"/threads/{thread.id}")["unreadCount"]


def mark_read(client, thread, sequence):
    get_body(client.post(f"/threads/{thread.id}/read", json={"sequence": sequence}))


def send_messages(client, thread, texts):
    for text in texts:
        send_message(client, thread, text)


def test_message_is_unread_for_the_other_side_only(seeker, company_staff, thread):
    send_message(seeker, thread)
    assert get_unread_count(company_staff, thread) == 1
    assert get_unread_count(seeker, thread) == 0


def test_message_is_stored_as_typed(seeker, thread):
    send_message(seeker, thread, " ｱ１\n😀　")
    assert get_page(seeker, thread)["messages"][0]["text"] == " ｱ１\n😀　"


def test_client_id_is_scoped_to_its_sender(seeker, company_staff, thread):
    for client in (seeker, company_staff):
        send_message(client, thread, clientId="1")
    assert count_rows("messages") == 2


def test_history_pages_lead_to_older_messages(seeker, thread):
    send_messages(seeker, thread, "ABC")
    newest = get_page(seeker, thread, limit=2)
    oldest = get_page(seeker, thread, limit=2, cursor=newest["nextCursor"])
    texts = [message["text"] for message in oldest["messages"] + newest["messages"]]
    assert (texts, oldest["nextCursor"]) == (["A", "B", "C"], None)


def test_read_state_advances_only_through_the_displayed_message(
    seeker, company_staff, thread
):
    send_messages(company_staff, thread, "ABC")
    mark_read(seeker, thread, 2)
    assert get_unread_count(seeker, thread) == 1


def test_read_state_never_moves_back(seeker, company_staff, thread):
    send_messages(company_staff, thread, "AB")
    mark_read(seeker, thread, 2)
    mark_read(seeker, thread, 1)
    assert get_unread_count(seeker, thread) == 0


def test_read_state_cannot_cover_future_messages(seeker, company_staff, thread):
    mark_read(seeker, thread, 99)
    assert get_json(company_staff, f"/threads/{thread.id}")["peerReadSequence"] == 0


def test_colleagues_share_the_unread_count(seeker, company_staff, sign_in, thread):
    send_message(seeker, thread)
    mark_read(sign_in(CompanyStaffFactory(company=thread.company)), thread, 1)
    assert get_unread_count(company_staff, thread) == 0


def test_badge_sums_unread_messages(seeker, company_staff, thread):
    ThreadFactory(user=seeker.user, unread_seeker=3)
    send_message(company_staff, thread)
    assert get_json(seeker, "/threads/unread") == {"messageCount": 4, "threadCount": 2}


def test_reply_names_the_colleague_who_wrote_it(company_staff, thread):
    update_row(company_staff.user, display_name="佐藤")
    send_message(company_staff, thread)
    assert get_page(company_staff, thread)["messages"][0]["senderName"] == "佐藤"


def test_history_shows_no_address_to_the_other_side(seeker, company_staff, thread):
    send_message(seeker, thread)
    send_message(company_staff, thread)
    assert company_staff.user.email not in str(get_page(seeker, thread))
    assert seeker.user.email not in str(get_page(company_staff, thread))


def test_user_sends_60_messages_a_minute(seeker, thread, clock):
    clock.move_to(thread.created_at.timestamp(), tick=False)
    send_messages(seeker, thread, "A" * 60)
    with pytest.raises(ApiError, check=lambda error: error.code == "rate_limited"):
        send_message(seeker, ThreadFactory(user=seeker.user))
    clock.shift(timedelta(minutes=1))
    send_message(seeker, thread)
    assert count_rows("messages") == 61
