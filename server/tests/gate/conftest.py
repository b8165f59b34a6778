import pytest

from tests.factories import PointEntryFactory
from tests.support.api import get_body, scan_ticket


@pytest.fixture
def exit_scan(seeker, fair_staff, checked_in_ticket):
    """The exit of a visitor who held 1,150 points."""
    PointEntryFactory(user=seeker.user, points=1150)
    return get_body(scan_ticket(fair_staff, checked_in_ticket, "exit", requestId="1"))
