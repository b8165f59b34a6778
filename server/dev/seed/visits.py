"""Replays visits through the server's operations, so that every row is consistent."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import IntEnum, auto
from uuid import UUID

import time_machine
from sqlalchemy import select

from meguri.auth.sessions import Actor
from meguri.companies.models import Exhibit
from meguri.database import db
from meguri.fairs.models import Fair
from meguri.gate.follow_ups import hand_over_cards
from meguri.gate.models import ScanMode
from meguri.gate.scans import scan_token
from meguri.gate.schemas import ScanRequest, ScanResponse
from meguri.interviews.booth_codes import is_code_stale, rotate_code
from meguri.interviews.operations import record_interview
from meguri.interviews.schemas import InterviewRequest
from meguri.reservations.models import Reservation
from meguri.reservations.operations import insert_reservation

RESERVATION_LEAD = timedelta(days=3)


class Progress(IntEnum):
    RESERVED = auto()
    CHECKED_IN = auto()
    EXITED = auto()
    HANDED_OVER = auto()


@dataclass(frozen=True)
class Visit:
    seeker: Actor
    desk: Actor
    fair: Fair
    company_ids: list[UUID]
    starts_at: datetime
    ends_at: datetime
    progress: Progress
    walk_in: bool = False


def scan_ticket(desk: Actor, ticket: Reservation, mode: ScanMode) -> ScanResponse:
    fields = ScanRequest(token=str(ticket.ticket_token), mode=mode)
    return ScanResponse.model_validate(scan_token(desk, fields))


def scan_booth(visit: Visit, company_id: UUID) -> None:
    exhibit = db.session.scalars(
        select(Exhibit).filter_by(fair_id=visit.fair.id, company_id=company_id)
    ).one()
    if is_code_stale(exhibit):
        rotate_code(exhibit)
    fields = InterviewRequest(code=exhibit.interview_code)
    record_interview(visit.seeker.user_id, fields)
    db.session.flush()


def replay_visit(visit: Visit) -> None:
    """Run the visit up to its `progress`, with the clock set to each step's time."""
    lead = timedelta() if visit.walk_in else RESERVATION_LEAD
    interval = (visit.ends_at - visit.starts_at) / (len(visit.company_ids) + 1)
    with time_machine.travel(visit.starts_at - lead, tick=False) as clock:
        ticket = insert_reservation(
            visit.seeker.user_id, visit.fair, walk_in=visit.walk_in
        )
        if visit.progress >= Progress.CHECKED_IN:
            clock.move_to(visit.starts_at)
            scan_ticket(visit.desk, ticket, ScanMode.CHECK_IN)
            for company_id in visit.company_ids:
                clock.shift(interval)
                scan_booth(visit, company_id)
        if visit.progress >= Progress.EXITED:
            clock.move_to(visit.ends_at)
            exit_scan = scan_ticket(visit.desk, ticket, ScanMode.EXIT)
            if visit.progress is Progress.HANDED_OVER and exit_scan.cards_due:
                hand_over_cards(visit.desk, exit_scan.scan_id)
        db.session.flush()
