from datetime import timedelta

import pytest

from dev.logins import SEEKER
from dev.seed.run import seed_database
from meguri.database import Model
from tests import factories
from tests.support.api import get_json
from tests.support.clock import freeze_at
from tests.support.database import count_rows, execute_sql, select_values

SEEKER_TICKETS = (
    "SELECT reservations.status FROM reservations JOIN users ON users.id = user_id "
    "JOIN fairs ON fairs.id = fair_id WHERE email = :email ORDER BY date"
)


@pytest.fixture
def run_seed(app):
    def run():
        with app.app_context():
            seed_database()

    return run


def count_all_rows():
    return {name: count_rows(name) for name in Model.metadata.tables}


@pytest.mark.parametrize("time_of_day", ["00:00", "19:30", "23:58"])
def test_one_fair_is_open_and_one_opens_later(run_seed, clock, sign_in, time_of_day):
    freeze_at(clock, f"2031-03-10T{time_of_day}+09:00")
    seeker = sign_in(factories.SeekerFactory())

    run_seed()

    fairs = get_json(seeker, "/fairs")["fairs"]
    assert [(f["date"], f["status"], f["exhibitorsPublished"]) for f in fairs] == [
        ("2031-03-10", "open", True),
        ("2031-03-10", "scheduled", True),
        ("2031-03-17", "scheduled", True),
        ("2031-03-30", "scheduled", False),
    ]


def test_seeding_again_on_the_same_day_keeps_its_changes(run_seed):
    run_seed()
    execute_sql("UPDATE reservations SET status = 'exited'")
    expected_counts = count_all_rows()

    run_seed()

    assert count_all_rows() == expected_counts
    assert select_values(SEEKER_TICKETS, email=SEEKER.email) == ["exited", "exited"]


def test_seeding_on_the_next_day_starts_the_day_over(run_seed, clock):
    run_seed()
    execute_sql("UPDATE reservations SET status = 'exited'")
    factories.ReservationFactory()
    expected_counts = count_all_rows()
    clock.shift(timedelta(days=1))

    run_seed()

    assert count_all_rows() == expected_counts
    assert select_values(SEEKER_TICKETS, email=SEEKER.email) == ["exited", "reserved"]
