from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select, true
from sqlalchemy.orm import joinedload

from meguri.auth.live_events import list_company_rooms
from meguri.auth.sessions import Actor
from meguri.candidates.models import CandidateNote, Stage
from meguri.candidates.schemas import CandidateRequest
from meguri.chat.models import Side, Thread
from meguri.chat.presenters import present_thread
from meguri.chat.threads import lock_thread, match_own_threads, publish_candidate_update
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import Fair
from meguri.interviews.models import Interview
from meguri.pagination import Page, PageQuery, build_page, limit_to_page

LATEST_INTERVIEW = (
    select(Interview.profile_snapshot, Interview.scanned_at, Fair.title)
    .join(Fair)
    .where(
        Interview.user_id == Thread.user_id, Interview.company_id == Thread.company_id
    )
    .order_by(Interview.scanned_at.desc())
    .limit(1)
    .lateral()
)

# Reads snapshots only. The `profiles` table must never be joined here.
CANDIDATES = (
    select(
        Thread,
        func.coalesce(
            LATEST_INTERVIEW.c.profile_snapshot, Thread.interest_snapshot
        ).label("profile"),
        func.coalesce(LATEST_INTERVIEW.c.scanned_at, Thread.created_at).label(
            "shared_at"
        ),
        LATEST_INTERVIEW.c.title.label("fair_title"),
        CandidateNote.stage,
        CandidateNote.note,
    )
    .select_from(Thread)
    .outerjoin(LATEST_INTERVIEW, true())
    .outerjoin(CandidateNote, CandidateNote.thread_id == Thread.id)
    .options(joinedload(Thread.last_message))
)


def present_candidate(row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    thread, profile, shared_at, fair_title, stage, note = row
    return {
        "thread_id": thread.id,
        "thread": present_thread(thread, Side.COMPANY),
        "profile": profile,
        "shared_at": shared_at,
        "interviewed": thread.has_interview,
        "fair_title": fair_title,
        "stage": stage or Stage.NEW,
        "note": note or "",
    }


def list_candidates(actor: Actor, query: PageQuery) -> Page[dict[str, object]]:
    # Ordered by creation, which never changes, so that paging skips nobody.
    statement = limit_to_page(
        CANDIDATES.where(match_own_threads(actor)), query, Thread.created_at, Thread.id
    )
    rows = db.session.execute(statement).all()
    page = build_page(rows, query, lambda row: (row[0].created_at, row[0].id))
    return Page([present_candidate(row) for row in page.items], page.next_cursor)


def get_candidate(actor: Actor, thread_id: UUID) -> dict[str, object]:
    row = db.session.execute(
        CANDIDATES.where(Thread.id == thread_id, match_own_threads(actor))
    ).first()
    return present_candidate(require_row(row, "candidate"))


def update_candidate(
    actor: Actor, thread_id: UUID, fields: CandidateRequest
) -> dict[str, object]:
    thread = lock_thread(actor, thread_id)
    if thread.closed_at:
        raise ApiError(ErrorCode.THREAD_CLOSED, "The seeker deleted their account.")
    stored = db.session.get(CandidateNote, thread.id) or CandidateNote(
        thread_id=thread.id, note=""
    )
    if fields.note is not None:
        # The last comparison lets a retry of a saved edit succeed.
        if (
            fields.previous_note not in {None, stored.note}
            and fields.note != stored.note
        ):
            raise ApiError(ErrorCode.NOTE_CHANGED, "`previousNote` is out of date.")
        stored.note = fields.note
    if fields.stage is not None:
        stored.stage = fields.stage
    db.session.add(stored)
    publish_candidate_update(thread, list_company_rooms(thread.company_id))
    return get_candidate(actor, thread.id)
