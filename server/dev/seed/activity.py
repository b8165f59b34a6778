"""Seeds what visitors and staff have done by the time of seeding."""

from datetime import timedelta
from random import Random
from uuid import UUID

from dev.logins import DESK, RECRUITER, SECOND_DESK, SEEKER
from dev.seed.accounts import reset_login_profiles, seed_user, seed_visitors
from dev.seed.chats import replay_chat
from dev.seed.sample_data import load_samples
from dev.seed.visits import Progress, Visit, replay_visit
from meguri.auth.models import Role
from meguri.auth.sessions import Actor
from meguri.clock import get_now
from meguri.companies.models import Bookmark
from meguri.database import db
from meguri.fairs.models import Fair
from meguri.reservations.operations import insert_reservation

# One item per background visitor, in order of arrival.
VISITOR_PROGRESS = (
    [Progress.HANDED_OVER] * 8
    + [Progress.EXITED] * 2
    + [Progress.CHECKED_IN] * 20
    + [Progress.RESERVED] * 10
)
CANDIDATE_INDEXES = range(0, 24, 2)
WALK_IN_INDEXES = (5, 13, 21, 27)


def seed_seeker_history(
    logins: dict[str, Actor], fairs: dict[str, Fair], company_ids: list[UUID]
) -> None:
    """Give the seeker a past visit, two chats, bookmarks and a ticket for today."""
    seeker, past_fair, now = logins[SEEKER.email], fairs["past"], get_now()
    replay_visit(
        Visit(
            seeker=seeker,
            desk=logins[DESK.email],
            fair=past_fair,
            company_ids=[company_ids[1]],
            starts_at=past_fair.opens_at + timedelta(minutes=40),
            ends_at=past_fair.opens_at + timedelta(hours=2),
            progress=Progress.EXITED,
        )
    )
    past_recruiter = seed_user(
        "recruiter@example.net",
        role=Role.COMPANY_STAFF,
        company_id=company_ids[1],
        display_name="深谷",
    )
    past_chat, recent_chat = load_samples("seeker_chats")
    starts_at = past_fair.opens_at + timedelta(days=2)
    ends_at = starts_at + timedelta(hours=6)
    replay_chat(past_chat, seeker, past_recruiter, starts_at, ends_at)
    starts_at = now - timedelta(hours=25)
    ends_at = starts_at + timedelta(hours=1)
    replay_chat(recent_chat, seeker, logins[RECRUITER.email], starts_at, ends_at)
    for company_id in company_ids[:10:3]:
        db.session.merge(Bookmark(user_id=seeker.user_id, company_id=company_id))
    insert_reservation(seeker.user_id, fairs["open"], walk_in=False)


def plan_visits(
    visitors: list[Actor], desks: list[Actor], fair: Fair, company_ids: list[UUID]
) -> list[Visit]:
    """Spread the visits over the time since `fair` opened, busiest at the start."""
    random = Random(0)
    elapsed = get_now() - fair.opens_at
    arrival_count = len(visitors) - VISITOR_PROGRESS.count(Progress.RESERVED)
    visits = []
    for index, seeker in enumerate(visitors):
        arrival_fraction = 0.9 * min(index / arrival_count, 1) ** 1.5
        starts_at = fair.opens_at + elapsed * arrival_fraction
        stay = (get_now() - starts_at) * random.uniform(0.6, 0.9)
        booth_count = random.randint(2, 7) if index < 10 else random.randint(0, 3)
        visited_ids = random.sample(company_ids[1:], booth_count)
        if index in CANDIDATE_INDEXES:
            visited_ids.append(company_ids[0])
        visits.append(
            Visit(
                seeker=seeker,
                desk=desks[index % len(desks)],
                fair=fair,
                company_ids=visited_ids,
                starts_at=starts_at,
                ends_at=starts_at + stay,
                progress=VISITOR_PROGRESS[index],
                walk_in=index in WALK_IN_INDEXES,
            )
        )
    return visits


def seed_activity(
    logins: dict[str, Actor], fairs: dict[str, Fair], company_ids: list[UUID]
) -> None:
    """`company_ids` starts with the company of the recruiters' logins."""
    reset_login_profiles(logins)
    seed_seeker_history(logins, fairs, company_ids)

    visitors = seed_visitors()
    desks = [logins[DESK.email], logins[SECOND_DESK.email]]
    visits = plan_visits(visitors, desks, fairs["open"], company_ids)
    for visit in visits:
        replay_visit(visit)
    chats = load_samples("candidate_chats")
    for index, sample in zip(CANDIDATE_INDEXES, chats, strict=False):
        visit, recruiter = visits[index], logins[RECRUITER.email]
        replay_chat(sample, visit.seeker, recruiter, visit.ends_at, get_now())
    for key, ticket_holders in (("later", visitors[-8:]), ("published", visitors[::4])):
        for visitor in ticket_holders:
            insert_reservation(visitor.user_id, fairs[key], walk_in=False)
