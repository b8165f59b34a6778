"""Mixes every ticket and point operation across two fairs held on one day."""

from collections import Counter
from uuid import uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.factories import (
    ExhibitFactory,
    FairFactory,
    PointEntryFactory,
    SeekerFactory,
)
from tests.support.api import (
    get_balance,
    hand_over_cards,
    reserve_fair,
    scan_booth,
    undo_scan,
)
from tests.support.database import execute_sql, update_row

INDEXES = st.integers(0, 1)
OPERATIONS = (
    "reserve walk_in cancel check_in interview exit "
    "undo_check_in undo_exit hand_over retry"
)
# Random steps alone seldom get as far as an exit, and so to undo and handover.
INITIAL_MODES = st.sampled_from([["check_in"], ["check_in", "exit"], []])
SCAN_OFFSETS = st.integers(0, 2)


class LedgerMachine(RuleBasedStateMachine):
    """`expected_balance` follows the replies alone; the database must agree."""

    def __init__(self, seeker, fair_staff, exhibits_by_fair, outcome_counts):
        super().__init__()
        self.seeker, self.fair_staff = seeker, fair_staff
        self.exhibits_by_fair = exhibits_by_fair
        self.fairs = [*exhibits_by_fair]
        self.outcome_counts = outcome_counts
        self.tickets, self.scans, self.sent_scans = {}, [], []
        self.interviewed_exhibits = set()
        self.expected_balance = 0

    def record_outcome(self, operation, response):
        assert response.status_code in {200, 201, 409}, response.text
        is_accepted = response.status_code != 409
        self.outcome_counts[operation] += is_accepted
        return is_accepted

    def get_recent_scan(self, offset):
        return self.scans[-1 - offset % len(self.scans)]

    @initialize(points=st.integers(1, 1200), walk_in=st.booleans(), modes=INITIAL_MODES)
    def start_with_points_and_a_ticket(self, points, walk_in, modes):
        PointEntryFactory(user=self.seeker.user, points=points)
        self.expected_balance = points
        self.reserve(0, walk_in)
        for mode in modes:
            self.scan_ticket(0, mode)

    @rule(index=INDEXES, walk_in=st.booleans())
    def reserve(self, index, walk_in):
        fair = self.fairs[index]
        update_row(fair, status="open" if walk_in else "scheduled")
        response = reserve_fair(self.seeker, fair, walkIn=walk_in)
        if self.record_outcome("walk_in" if walk_in else "reserve", response):
            self.tickets[index] = response.json

    @rule(index=INDEXES)
    def cancel(self, index):
        ticket = self.tickets.get(index, self.tickets[0])
        response = self.seeker.post(f"/reservations/{ticket['id']}/cancel")
        self.record_outcome("cancel", response)

    def scan_ticket(self, index, mode):
        ticket = self.tickets.get(index, self.tickets[0])
        body = {"token": ticket["ticketToken"], "mode": mode, "requestId": uuid4().hex}
        response = self.fair_staff.post("/gate/scan", json=body)
        self.sent_scans.append((body, response))
        if self.record_outcome(mode, response):
            if mode == "exit":
                change = -(self.expected_balance // 500 * 500)
            else:
                change = 0 if ticket["walkIn"] else 300
            self.expected_balance += change
            self.scans.append({**response.json, "balanceChange": change})

    @rule(index=INDEXES)
    def check_in(self, index):
        self.scan_ticket(index, "check_in")

    @rule(index=INDEXES)
    def check_out(self, index):
        self.scan_ticket(index, "exit")

    @rule(index=INDEXES, booth_index=INDEXES)
    def interview(self, index, booth_index):
        exhibit = self.exhibits_by_fair[self.fairs[index]][booth_index]
        if self.record_outcome("interview", scan_booth(self.seeker, exhibit)):
            self.expected_balance += 0 if exhibit in self.interviewed_exhibits else 100
            self.interviewed_exhibits.add(exhibit)

    @precondition(lambda self: self.scans)
    @rule(offset=SCAN_OFFSETS)
    def undo(self, offset):
        scan = self.get_recent_scan(offset)
        if self.record_outcome(
            f"undo_{scan['mode']}", undo_scan(self.fair_staff, scan)
        ):
            self.expected_balance -= scan["balanceChange"]

    @precondition(lambda self: self.scans and self.scans[-1]["mode"] == "exit")
    @rule()
    def hand_over(self):
        response = hand_over_cards(self.fair_staff, self.scans[-1])
        self.record_outcome("hand_over", response)

    @precondition(lambda self: self.sent_scans)
    @rule(offset=SCAN_OFFSETS)
    def retry_scan(self, offset):
        body, first = self.sent_scans[-1 - offset % len(self.sent_scans)]
        retry = self.fair_staff.post("/gate/scan", json=body)
        self.record_outcome("retry", retry)
        for field in ("code", "scanId", "pointsAdded", "pointsRedeemed"):
            assert retry.json.get(field) == first.json.get(field)

    @invariant()
    def check_balance(self):
        assert get_balance(self.seeker) == self.expected_balance >= 0

    @invariant()
    def check_redemptions_match_cards(self):
        card_count, redeemed_points = execute_sql(
            "SELECT (SELECT coalesce(sum(cards_due), 0) FROM reservations), "
            "coalesce(-sum(points), 0) FROM point_entries WHERE reason = 'redeemed'"
        ).one()
        assert 500 * card_count == redeemed_points


def test_ledger_stays_consistent(sign_in, fair_staff):
    # Opening later today, so that the stored status alone decides what is allowed.
    fairs = FairFactory.create_batch(2, open_at="16:00")
    exhibits = {fair: ExhibitFactory.create_batch(2, fair=fair) for fair in fairs}
    outcome_counts = Counter()
    run_state_machine_as_test(
        lambda: LedgerMachine(
            sign_in(SeekerFactory()), fair_staff, exhibits, outcome_counts
        ),
        settings=settings(
            max_examples=40,
            stateful_step_count=30,
            derandomize=True,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
    # A run in which an operation is always refused has not tested it.
    assert (+outcome_counts).keys() == {*OPERATIONS.split()}
