from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, insert, select
from sqlalchemy.exc import IntegrityError

from meguri.auth.operations import lock_active_user
from meguri.auth.sessions import Actor
from meguri.chat.models import Thread, ThreadOrigin
from meguri.chat.threads import get_thread, open_interview_thread
from meguri.companies.models import Exhibit
from meguri.database import db, execute_core
from meguri.errors import ApiError, ErrorCode
from meguri.fairs.models import Fair
from meguri.interviews.booth_codes import get_booth_visit
from meguri.interviews.models import Interview
from meguri.interviews.schemas import InterviewRequest
from meguri.points.models import INTERVIEW_POINTS, PointReason
from meguri.points.operations import award_points
from meguri.profiles.models import Profile
from meguri.profiles.operations import check_profile
from meguri.profiles.schemas import ProfileResponse
from meguri.transaction import rollback_transaction

MAX_LISTED_SHARES = 100

INSERT_INTERVIEW = insert(Interview)


def authorize_interview(
    user_id: UUID, fields: InterviewRequest
) -> tuple[Exhibit, Profile]:
    visit = get_booth_visit(user_id, fields.code)
    profile = check_profile(visit.profile)
    if not visit.is_checked_in:
        raise ApiError(
            ErrorCode.NOT_CHECKED_IN, "The seeker is not checked in at the code's fair."
        )
    if fields.fair_id not in {None, visit.exhibit.fair_id}:
        raise ApiError(ErrorCode.INVALID_CODE, "The code is not for `fairId`.")
    return visit.exhibit, profile


def preview_interview(user_id: UUID, fields: InterviewRequest) -> dict[str, object]:
    exhibit, profile = authorize_interview(user_id, fields)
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


def present_interview(thread: Thread, points_added: int) -> dict[str, object]:
    return {
        "thread_id": thread.id,
        "points_added": points_added,
        "already_interviewed": points_added == 0,
    }


def find_interview(user_id: UUID, request_id: str | None) -> Interview | None:
    if request_id is None:
        return None
    return db.session.scalar(
        select(Interview).filter_by(user_id=user_id, request_id=request_id)
    )


def insert_interview(user_id: UUID, fields: InterviewRequest) -> dict[str, object]:
    exhibit, profile = authorize_interview(user_id, fields)
    points_added = award_points(
        user_id,
        exhibit.fair_id,
        PointReason.INTERVIEW,
        INTERVIEW_POINTS,
        exhibit.company_id,
    )
    thread = open_interview_thread(user_id, exhibit.company_id)
    execute_core(
        INSERT_INTERVIEW,
        fair_id=exhibit.fair_id,
        company_id=exhibit.company_id,
        user_id=user_id,
        booth_no=exhibit.booth_no,
        profile_snapshot=ProfileResponse.serialize(profile),
        points_added=points_added,
        request_id=fields.request_id,
    )
    return present_interview(thread, points_added)


def record_interview(user_id: UUID, fields: InterviewRequest) -> dict[str, object]:
    lock_active_user(user_id)
    try:
        return insert_interview(user_id, fields)
    except (ApiError, IntegrityError):
        # A retry gets the first result, even if the code has expired since.
        rollback_transaction()
        lock_active_user(user_id)
        earlier = find_interview(user_id, fields.request_id)
        if earlier is None:
            raise
    # Publishes again, because the first attempt may have ended at its commit.
    thread = open_interview_thread(user_id, earlier.company_id)
    return present_interview(thread, earlier.points_added)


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
