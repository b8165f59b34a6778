import pytest

from meguri.clock import get_now
from meguri.extensions import socketio
from tests.factories import CompanyStaffFactory, SeekerFactory
from tests.support.api import build_message, get_json, scan_booth, scan_ticket
from tests.support.database import count_rows, execute_sql, update_row
from tests.support.network import wait_until
from tests.support.processes import run_instance
from tests.support.sockets import RecordingSocket

pytestmark = pytest.mark.real_clock

# The expected code per caller; None is success.
EXPECTED_CODES_BY_EVENT = {
    "connect": {
        "anonymous": "unauthenticated",
        "seeker": None,
        "other_seeker": None,
        "company_staff": None,
        "other_company_staff": None,
        "fair_staff": None,
    },
    "message:send": {
        "seeker": None,
        "other_seeker": "not_found",
        "company_staff": None,
        "other_company_staff": "not_found",
        "fair_staff": "forbidden",
    },
}


def get_refusal_code(socket):
    refusals = socket.list_payloads("refusal")
    return refusals[0]["data"]["code"] if refusals else None


def assert_received_nothing(app, socket):
    """Events of one Redis channel keep their order, so a later one is a barrier."""
    with app.app_context():
        socketio.emit("barrier", {}, to=socket.get_sid())
    socket.wait_for_payload("barrier")
    assert socket.events == [("barrier", {})]


def test_every_event_has_an_authorization_row():
    assert socketio.server.handlers["/"].keys() == EXPECTED_CODES_BY_EVENT.keys()


def test_connect_authorization(open_socket, callers):
    assert {
        name: get_refusal_code(open_socket({"token": getattr(client, "token", None)}))
        for name, client in callers.items()
    } == EXPECTED_CODES_BY_EVENT["connect"]


def test_message_send_authorization(connect, callers, thread):
    assert {
        name: connect(client).send_message(build_message(thread)).get("code")
        for name, client in callers.items()
        if name != "anonymous"
    } == EXPECTED_CODES_BY_EVENT["message:send"]


@pytest.mark.parametrize("auth", [None, {"token": 1}, {"token": "\ud800\0"}, ["x"]])
def test_malformed_auth_is_unauthenticated(open_socket, auth):
    assert get_refusal_code(open_socket(auth)) == "unauthenticated"


def test_message_reaches_another_instance(connect, seeker, company_staff, thread):
    recipient = connect(company_staff, instance_index=1)
    acknowledgement = connect(seeker).send_message(build_message(thread))
    assert recipient.wait_for_payload("message:new") == acknowledgement


def test_message_updates_the_recipients_thread(connect, seeker, company_staff, thread):
    recipient = connect(company_staff, instance_index=1)
    connect(seeker).send_message(build_message(thread))
    assert recipient.wait_for_payload("thread:update")["unreadCount"] == 1


def test_message_sent_again_is_stored_once(connect, seeker, company_staff, thread):
    message = build_message(thread)
    first, retry = (connect(seeker, index).send_message(message) for index in (0, 1))
    assert retry == first
    assert get_json(company_staff, f"/threads/{thread.id}")["unreadCount"] == 1


def test_message_of_1000_code_points_is_sent_whole(connect, seeker, thread):
    text = "あ" * 999 + "😀"
    assert connect(seeker).send_message(build_message(thread, text))["text"] == text


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        pytest.param("text", "あ" * 1000 + "😀", "too_long", id="1001 code points"),
        ("text", " 　\n", "required"),
        ("text", 1, "invalid"),
        ("text", "a\0", "invalid_character"),
        ("text", "\ud800", "invalid_character"),
        ("clientId", "\0", "invalid_character"),
        ("clientId", "\ud800", "invalid_character"),
        ("clientId", None, "required"),
        ("threadId", "x", "invalid"),
    ],
)
def test_invalid_field_is_acknowledged_with_its_code(
    connect, seeker, thread, field, value, expected_code
):
    reply = connect(seeker).send_message(build_message(thread) | {field: value})
    assert reply["fields"] == {field: expected_code}
    assert count_rows("messages") == 0


@pytest.mark.parametrize("payload", [None, "text", 1, [], {}, b"binary", (1, 2)])
def test_malformed_payload_is_acknowledged_with_a_code(connect, seeker, payload):
    assert connect(seeker).send_message(payload)["code"] == "validation_failed"


def test_scan_updates_the_ticket(connect, seeker, fair_staff, ticket):
    socket = connect(seeker)
    scan_ticket(fair_staff, ticket)
    assert socket.wait_for_payload("ticket:update")["status"] == "checked_in"


def test_interview_announces_the_candidate(
    connect, seeker, company_staff, exhibit, checked_in_ticket
):
    socket = connect(company_staff)
    thread_id = scan_booth(seeker, exhibit).json["threadId"]
    assert socket.wait_for_payload("candidate:update") == {"threadId": thread_id}


def test_replaced_code_is_announced_to_colleagues(connect, company_staff, exhibit):
    socket = connect(company_staff)
    company_staff.post(f"/booth-codes/{exhibit.id}/replace")
    assert socket.wait_for_payload("booth-code:update")["exhibitId"] == str(exhibit.id)


@pytest.mark.parametrize("factory", [SeekerFactory, CompanyStaffFactory])
def test_outsider_receives_no_message(app, connect, sign_in, seeker, thread, factory):
    outsider = connect(sign_in(factory()))
    connect(seeker).send_message(build_message(thread))
    assert_received_nothing(app, outsider)


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")]
)
def test_ending_a_session_closes_its_sockets_on_every_instance(
    connect, instance, seeker, method, path
):
    sockets = [connect(seeker, index) for index in (0, 1)]
    instance.send_request(seeker, method, path)
    for socket in sockets:
        socket.wait_for_disconnection()
    assert [socket.events for socket in sockets] == [[], []]


def test_next_user_of_a_phone_receives_nothing_of_the_first(
    app, connect, sign_in, seeker, company_staff, thread
):
    connect(seeker)
    seeker.post("/auth/sign-out")
    next_socket = connect(sign_in(SeekerFactory()))
    connect(company_staff).send_message(build_message(thread))
    assert_received_nothing(app, next_socket)


@pytest.fixture(params=["expired", "removed"])
def revoked_socket(request, connect, company_staff):
    socket = connect(company_staff)
    if request.param == "removed":
        update_row(company_staff.user, removed_at=get_now())
    else:
        execute_sql(
            "UPDATE sessions SET expires_at = :now WHERE user_id = :user_id",
            now=get_now(),
            user_id=company_staff.user.id,
        )
    return socket


def test_revoked_socket_receives_nothing(app, connect, seeker, thread, revoked_socket):
    connect(seeker).send_message(build_message(thread))
    assert_received_nothing(app, revoked_socket)


def test_revoked_socket_cannot_send(thread, revoked_socket):
    reply = revoked_socket.send_message(build_message(thread))
    assert reply["code"] == "unauthenticated"


def test_history_fills_the_gap_after_an_instance_stops(
    connect, environment, tmp_path, seeker, company_staff, thread
):
    lost_socket = RecordingSocket()
    with run_instance(environment, tmp_path / "stopped.log") as instance:
        lost_socket.connect_to(instance, {"token": seeker.token})
    wait_until(lambda: not lost_socket.connected)
    sender = connect(company_staff)
    sender.send_message(build_message(thread, "before"))
    connect(seeker)
    sender.send_message(build_message(thread, "after"))
    messages = get_json(seeker, f"/threads/{thread.id}/messages")["messages"]
    assert [message["text"] for message in messages] == ["before", "after"]
