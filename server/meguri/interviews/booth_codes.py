"""Interview codes: `<exhibit id>.<secret>`, each valid on the day it was issued."""

import hmac
import re
from collections import Counter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, update
from sqlalchemy.orm import joinedload

from meguri.auth.live_events import list_company_rooms, publish_event
from meguri.clock import get_japan_date, get_now, get_today
from meguri.companies.models import Exhibit
from meguri.companies.operations import is_announced, list_upcoming_exhibits
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import Fair
from meguri.interviews.models import Interview
from meguri.profiles.models import Profile
from meguri.reservations.models import Reservation, TicketStatus

CODE_PATTERN = re.compile(r"([0-9a-f]{32})\.[0-9a-f]{32}")

IS_CHECKED_IN = exists().where(
    Reservation.user_id == bindparam("user_id"),
    Reservation.fair_id == Exhibit.fair_id,
    Reservation.status == TicketStatus.CHECKED_IN,
)
BOOTH_VISIT = (
    select(Exhibit, Profile, IS_CHECKED_IN)
    .options(
        joinedload(Exhibit.fair, innerjoin=True).load_only(Fair.date, Fair.status),
        joinedload(Exhibit.company, innerjoin=True),
    )
    .outerjoin_from(Exhibit, Profile, Profile.user_id == bindparam("user_id"))
    .where(Exhibit.id == bindparam("exhibit_id"))
)


class BoothVisit(NamedTuple):
    """A scanned exhibit, and the state of the seeker who scanned it."""

    exhibit: Exhibit
    profile: Profile | None
    is_checked_in: bool


def is_code_stale(exhibit: Exhibit) -> bool:
    return get_japan_date(exhibit.code_rotated_at) != get_today()


def get_booth_visit(user_id: UUID, scanned_text: str) -> BoothVisit:
    code = scanned_text.strip().lower()
    row = None
    if match := CODE_PATTERN.fullmatch(code):
        parameters = {"exhibit_id": UUID(match[1]), "user_id": user_id}
        row = db.session.execute(BOOTH_VISIT, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.INVALID_CODE, "The code names no exhibit.")
    visit = BoothVisit(*row)
    exhibit = visit.exhibit
    if (
        not exhibit.fair.is_held_today
        or is_code_stale(exhibit)
        or not hmac.compare_digest(exhibit.interview_code.encode(), code.encode())
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "The code is not the current one.")
    return visit


def rotate_code(exhibit: Exhibit) -> None:
    # Matching the old code makes phones that rotate at once agree on one new code.
    db.session.execute(
        update(Exhibit)
        .filter_by(id=exhibit.id, interview_code=exhibit.interview_code)
        .values(
            interview_code=func.generate_interview_code(Exhibit.id),
            code_rotated_at=get_now(),
        )
    )
    db.session.refresh(exhibit, ["interview_code", "code_rotated_at"])


def count_interviewees(exhibits: list[Exhibit]) -> Counter[UUID]:
    """Count the seekers interviewed, by exhibit id."""
    rows = db.session.execute(
        select(Exhibit.id, func.count(Interview.user_id.distinct()))
        .join(
            Interview,
            (Interview.fair_id == Exhibit.fair_id)
            & (Interview.company_id == Exhibit.company_id),
        )
        .where(Exhibit.id.in_([exhibit.id for exhibit in exhibits]))
        .group_by(Exhibit.id)
    )
    return Counter(dict(rows.all()))


def present_booth_code(exhibit: Exhibit, interview_count: int) -> dict[str, object]:
    return {
        "exhibit_id": exhibit.id,
        "fair_id": exhibit.fair_id,
        "fair": exhibit.fair,
        "booth_no": exhibit.booth_no,
        "code": exhibit.interview_code,
        "valid_on": get_japan_date(exhibit.code_rotated_at),
        "interview_count": interview_count,
    }


def list_booth_codes(company_id: UUID) -> dict[str, object]:
    exhibits = list_upcoming_exhibits(company_id)
    live_exhibits = [exhibit for exhibit in exhibits if exhibit.fair.is_held_today]
    for exhibit in filter(is_code_stale, live_exhibits):
        rotate_code(exhibit)
    later_fairs = (
        exhibit.fair
        for exhibit in exhibits
        if is_announced(exhibit) and not exhibit.fair.is_held_today
    )
    counts = count_interviewees(live_exhibits)
    return {
        "booth_codes": [
            present_booth_code(exhibit, counts[exhibit.id]) for exhibit in live_exhibits
        ],
        "next_fair": next(later_fairs, None),
    }


def replace_booth_code(company_id: UUID, exhibit_id: UUID) -> dict[str, object]:
    live_exhibits = {
        exhibit.id: exhibit
        for exhibit in list_upcoming_exhibits(company_id)
        if exhibit.fair.is_held_today
    }
    exhibit = require_row(live_exhibits.get(exhibit_id), "exhibit today")
    rotate_code(exhibit)
    publish_event(
        "booth-code:update",
        {"exhibitId": str(exhibit.id)},
        list_company_rooms(company_id),
    )
    return present_booth_code(exhibit, count_interviewees([exhibit])[exhibit.id])
