"""A real Celery worker on the production entry, with the tasks that beat sends."""

from functools import partial

import pytest

from meguri.clock import get_now
from meguri.task_queue import INTERVAL_SECONDS_BY_TASK
from tests.factories import FairFactory, ReservationFactory
from tests.support.api import build_message, get_ticket_status, send_message
from tests.support.database import count_rows, execute_sql, select_values, update_row
from tests.support.network import wait_until
from tests.support.processes import run_module
from tests.support.worker import run_scheduled_tasks, run_worker

pytestmark = pytest.mark.real_clock


@pytest.fixture(scope="module")
def worker_log_path(app, environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    with run_worker(app, "meguri.worker", environment, log_path):
        yield log_path


@pytest.fixture
def run_schedule(app, worker_log_path):
    return partial(run_scheduled_tasks, app, worker_log_path)


@pytest.fixture
def cancelled_ticket(fair, ticket):
    update_row(fair, status="cancelled")


def test_fair_cancelled_by_sql_cancels_its_tickets(
    run_schedule, seeker, cancelled_ticket
):
    run_schedule()
    assert get_ticket_status(seeker) == "cancelled"


def test_fair_cancelled_by_sql_notifies_once(
    run_schedule, connect, seeker, mailbox, cancelled_ticket
):
    socket = connect(seeker)
    run_schedule()
    run_schedule()
    assert socket.wait_for_payload("notice:new")["kind"] == "fair_cancelled"
    assert len(socket.list_payloads("notice:new")) == len(mailbox.messages) == 1


def test_publication_notifies_once(run_schedule, mailbox):
    ReservationFactory(fair=FairFactory(days_ahead=14))
    run_schedule()
    run_schedule()
    assert select_values("SELECT kind FROM notices") == ["exhibitors_published"]
    assert len(mailbox.messages) == 1


def test_new_message_is_pushed_without_waiting_for_beat(
    worker_log_path, connect, seeker, company_staff, thread
):
    recipient = connect(company_staff, instance_index=1)
    wait_until(lambda: " ready." in worker_log_path.read_text())
    connect(seeker).send_message(build_message(thread))
    assert recipient.wait_for_payload("notice:new")["threadId"] == str(thread.id)


def test_unread_chat_is_mailed_without_its_text(
    run_schedule, seeker, company_staff, thread, mailbox
):
    send_message(company_staff, thread, "confidential")
    update_row(thread, unread_mail_due_seeker=get_now())
    run_schedule()
    [mail] = mailbox.messages
    assert mail["To"] == seeker.user.email
    assert "confidential" not in mail["Subject"] + mail.get_content()


def test_refused_mail_is_retried(run_schedule, mailbox, cancelled_ticket):
    mailbox.reply = "451 Try later"
    run_schedule()
    mailbox.reset()
    execute_sql("UPDATE notices SET mail_due_at = mail_due_at - interval '1 hour'")
    run_schedule()
    assert len(mailbox.messages) == count_rows("notices") == 1


def test_failed_delivery_logs_no_address(
    run_schedule, worker_log_path, seeker, mailbox, cancelled_ticket
):
    mailbox.reply = f"550 {seeker.user.email} is unknown"
    run_schedule()
    assert "Delivery of notice" in worker_log_path.read_text()
    assert seeker.user.email not in worker_log_path.read_text()


def test_beat_loads_the_schedule(environment, tmp_path):
    log_path = tmp_path / "beat.log"
    options = ["--loglevel", "DEBUG", "--schedule", tmp_path / "schedule"]
    with run_module(
        ["celery", "--app", "meguri.worker", "beat", *options], environment, log_path
    ):
        wait_until(lambda: "beat: Waking up" in log_path.read_text())
    assert all(name in log_path.read_text() for name in INTERVAL_SECONDS_BY_TASK)
