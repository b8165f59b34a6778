"""An app that may have missed an event is told again, or made to reconnect."""

from uuid import uuid4

import pytest
from redis import Redis

from tests.factories import ThreadFactory
from tests.support.api import build_message, scan_booth, scan_ticket, send_message
from tests.support.database import REDIS_URL
from tests.support.network import wait_until
from tests.support.processes import run_instance
from tests.support.sockets import RecordingSocket

pytestmark = pytest.mark.real_clock


def test_sockets_are_disconnected_after_a_failed_publish(
    stop_redis, connect, seeker, fair_staff, ticket
):
    socket = connect(seeker)
    with stop_redis():
        scan_ticket(fair_staff, ticket)
    scan_ticket(fair_staff, ticket, "exit")
    assert wait_until(lambda: not socket.namespaces)


def test_sockets_are_disconnected_after_an_interrupted_subscription(
    environment, seeker, tmp_path
):
    client_name = uuid4().hex
    overrides = {"REDIS_URL": f"{REDIS_URL}?client_name={client_name}"}
    with (
        run_instance(environment | overrides, tmp_path / "api.log") as instance,
        Redis.from_url(REDIS_URL) as redis,
    ):
        socket = RecordingSocket()
        socket.connect_to(instance, {"token": seeker.token})
        [subscriber_id] = wait_until(
            lambda: [
                client["id"]
                for client in redis.client_list("pubsub")
                if client["name"] == client_name
            ]
        )
        redis.client_kill_filter(_id=subscriber_id)
        assert wait_until(lambda: not socket.namespaces)


def test_retried_scan_publishes_the_ticket_again(connect, seeker, fair_staff, ticket):
    scan_ticket(fair_staff, ticket, requestId="retry")
    socket = connect(seeker)
    scan_ticket(fair_staff, ticket, requestId="retry")
    assert socket.wait_for_payload("ticket:update")["status"] == "checked_in"


def test_retried_booth_scan_publishes_the_candidate_again(
    connect, seeker, company_staff, exhibit, checked_in_ticket
):
    thread_id = scan_booth(seeker, exhibit, requestId="retry").json["threadId"]
    socket = connect(company_staff)
    scan_booth(seeker, exhibit, requestId="retry")
    assert socket.wait_for_payload("candidate:update") == {"threadId": thread_id}


def test_resent_message_is_published_again(connect, seeker, company_staff, thread):
    send_message(seeker, thread, clientId="retry")
    socket = connect(company_staff)
    connect(seeker).send_message(build_message(thread, clientId="retry"))
    assert socket.wait_for_payload("message:new")["clientId"] == "retry"


def test_reused_client_id_publishes_nothing_to_another_thread(
    connect, seeker, company_staff, thread
):
    send_message(seeker, ThreadFactory(user=seeker.user), clientId="reused")
    recipient, sender = connect(company_staff), connect(seeker)
    sender.send_message(build_message(thread, clientId="reused"))
    sender.send_message(build_message(thread, clientId="new"))
    assert recipient.wait_for_payload("message:new")["clientId"] == "new"
