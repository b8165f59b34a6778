from tests.factories import ReservationFactory
from tests.support.database import select_values
from tests.support.worker import run_scheduled_tasks, run_worker


def test_reminder_notifies_once(app, environment, tmp_path, mailbox):
    ReservationFactory(fair__days_ahead=1, created_after_publication=True)
    log_path = tmp_path / "worker.log"
    with run_worker(app, "tests.support.evening_worker", environment, log_path):
        run_scheduled_tasks(app, log_path)
        run_scheduled_tasks(app, log_path)
    assert select_values("SELECT kind FROM notices") == ["reminder"]
    assert len(mailbox.messages) == 1
