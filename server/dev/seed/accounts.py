"""Seeds the test logins and the background visitors."""

from uuid import UUID, uuid4

from sqlalchemy import delete

from dev.logins import LOGINS, NEW_SEEKER, SEEKER
from dev.seed.sample_data import load_samples
from meguri.auth.models import Role, User
from meguri.auth.operations import find_user_by_email
from meguri.auth.sessions import Actor
from meguri.database import db
from meguri.profiles.models import Profile
from meguri.profiles.operations import save_profile
from meguri.profiles.schemas import ProfileRequest


def seed_user(email: str, **fields: object) -> Actor:
    user = find_user_by_email(email) or User(email=email)
    for name, value in {**fields, "removed_at": None}.items():
        setattr(user, name, value)
    db.session.add(user)
    db.session.flush()
    return Actor(uuid4(), user.id, user.role, user.company_id)


def seed_logins(company_id: UUID) -> dict[str, Actor]:
    """Return the test logins by address. Company staff belong to `company_id`."""
    return {
        login.email: seed_user(
            login.email,
            role=login.role,
            display_name=login.display_name,
            company_id=company_id if login.role is Role.COMPANY_STAFF else None,
        )
        for login in LOGINS
    }


def reset_login_profiles(logins: dict[str, Actor]) -> None:
    sample = load_samples("profiles")[0]
    save_profile(logins[SEEKER.email].user_id, ProfileRequest(**sample))
    new_seeker_id = logins[NEW_SEEKER.email].user_id
    db.session.execute(delete(Profile).filter_by(user_id=new_seeker_id))


def seed_visitors() -> list[Actor]:
    visitors = []
    for number, sample in enumerate(load_samples("profiles")[1:], start=1):
        visitor = seed_user(f"visitor{number:02}@example.net")
        save_profile(visitor.user_id, ProfileRequest(**sample))
        visitors.append(visitor)
    return visitors
