from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select

from meguri.auth.operations import lock_active_user
from meguri.auth.sessions import Actor
from meguri.chat.models import Thread, ThreadOrigin
from meguri.chat.threads import get_thread, get_thread_id, open_interview_thread
from meguri.companies.models import Exhibit
from meguri.database import db
from meguri.errors import ApiError, ErrorCode
from meguri.fairs.models import Fair
from meguri.interviews.booth_codes import get_exhibit_by_code
from meguri.interviews.models import Interview
from meguri.interviews.schemas import InterviewRequest
from meguri.points.models import INTERVIEW_POINTS, PointReason
from meguri.points.operations import award_points
from meguri.profiles.operations import create_profile_snapshot, require_profile
from meguri.reservations.models import Reservation, TicketStatus
from meguri.reservations.operations import has_ticket

MAX_LISTED_SHARES = 100


def check_can_interview(user_id: UUID, exhibit: Exhibit, fair_id: UUID | None) -> None:
    is_checked_in = Reservation.status == TicketStatus.CHECKED_IN
    if not has_ticket(user_id, exhibit.fair_id, is_checked_in):
        raise ApiError(
            ErrorCode.NOT_CHECKED_IN, "The seeker is not checked in at the code's fair."
        )
    if fair_id not in {None, exhibit.fair_id}:
        raise ApiError(ErrorCode.INVALID_CODE, "The code is not for `fairId`.")


def preview_interview(user_id: UUID, fields: InterviewRequest) -> dict[str, object]:
    exhibit = get_exhibit_by_code(fields.code)
    profile = require_profile(user_id)
    check_can_interview(user_id, exhibit, fields.fair_id)
    existing_thread_id = select(Thread.id).filter_by(
        user_id=user_id, company_id=exhibit.company_id
    )
    has_interview = exists().where(
        Interview.user_id == user_id,
        Interview.company_id == exhibit.company_id,
        Interview.fair_id == exhibit.fair_id,
    )
    thread_id, already_interviewed = db.session.execute(
        select(existing_thread_id.scalar_subquery(), has_interview)
    ).one()
    return {
        "thread_id": thread_id,
        "points_added": 0 if already_interviewed else INTERVIEW_POINTS,
        "already_interviewed": already_interviewed,
        "fair_id": exhibit.fair_id,
        "booth_no": exhibit.booth_no,
        "company": exhibit.company,
        "profile": profile,
    }


def present_interview(interview: Interview, thread_id: UUID) -> dict[str, object]:
    return {
        "thread_id": thread_id,
        "points_added": interview.points_added,
        "already_interviewed": interview.points_added == 0,
    }


def find_interview(user_id: UUID, request_id: str | None) -> Interview | None:
    if request_id is None:
        return None
    return db.session.scalar(
        select(Interview).filter_by(user_id=user_id, request_id=request_id)
    )


def record_interview(user_id: UUID, fields: InterviewRequest) -> dict[str, object]:
    lock_active_user(user_id)
    if interview := find_interview(user_id, fields.request_id):
        return present_interview(
            interview, get_thread_id(user_id, interview.company_id)
        )

    exhibit = get_exhibit_by_code(fields.code)
    snapshot = create_profile_snapshot(user_id)
    check_can_interview(user_id, exhibit, fields.fair_id)
    points_added = award_points(
        user_id,
        exhibit.fair_id,
        PointReason.INTERVIEW,
        INTERVIEW_POINTS,
        exhibit.company_id,
    )
    thread = open_interview_thread(user_id, exhibit.company_id)
    interview = Interview(
        fair_id=exhibit.fair_id,
        company_id=exhibit.company_id,
        user_id=user_id,
        booth_no=exhibit.booth_no,
        profile_snapshot=snapshot,
        points_added=points_added,
        request_id=fields.request_id,
    )
    db.session.add(interview)
    return present_interview(interview, thread.id)


def list_interviews(user_id: UUID, fair_id: UUID) -> Sequence[object]:
    """List the seeker's first interview with each company at the fair."""
    return db.session.execute(
        select(Interview.company_id, func.min(Interview.scanned_at).label("scanned_at"))
        .filter_by(user_id=user_id, fair_id=fair_id)
        .group_by(Interview.company_id)
        .order_by("scanned_at")
    ).all()


def list_shares(actor: Actor, thread_id: UUID) -> list[dict[str, object]]:
    """List the latest occasions on which the profile was sent, oldest first."""
    thread = get_thread(actor, thread_id)
    interviews = db.session.execute(
        select(
            Interview.scanned_at.label("shared_at"),
            Interview.booth_no,
            Fair.title.label("fair_title"),
        )
        .join(Fair)
        .where(
            Interview.user_id == thread.user_id,
            Interview.company_id == thread.company_id,
        )
        .order_by(Interview.scanned_at.desc())
        .limit(MAX_LISTED_SHARES)
    ).mappings()
    shares = [{"kind": ThreadOrigin.INTERVIEW, **row} for row in interviews]
    if thread.opened_by is ThreadOrigin.INTEREST:
        shares.append({"kind": ThreadOrigin.INTEREST, "shared_at": thread.created_at})
    return shares[::-1]
