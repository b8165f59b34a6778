"""One row of every kind, for tests that visit every route."""

from io import BytesIO
from pathlib import PurePosixPath

import pytest
from PIL import Image

from tests.factories import FairFactory, ReservationFactory
from tests.support.api import get_body, get_json, scan_ticket, send_message, upload_logo


@pytest.fixture
def route_ids(seeker, company_staff, fair_staff, exhibit, thread, checked_in_ticket):
    """Ids by URL parameter name. The private rows belong to the fixtures."""
    upcoming_fair = FairFactory(days_ahead=5)
    reservation = ReservationFactory(user=seeker.user, fair=upcoming_fair)
    other_ticket = ReservationFactory(fair=exhibit.fair, status="checked_in")
    send_message(company_staff, thread)
    logo = BytesIO()
    Image.new("RGB", (8, 8)).save(logo, "PNG")
    logo_url = get_body(upload_logo(company_staff, logo.getvalue()))["logoUrl"]
    ids = {
        "fair_id": exhibit.fair_id,
        "company_id": exhibit.company_id,
        "exhibit_id": exhibit.id,
        "thread_id": thread.id,
        "reservation_id": reservation.id,
        "scan_id": get_body(scan_ticket(fair_staff, other_ticket, "exit"))["scanId"],
        "notice_id": get_json(seeker, "/notices")["notices"][0]["id"],
        "logo_id": PurePosixPath(logo_url).stem,
    }
    return {name: str(value) for name, value in ids.items()}
