from uuid import UUID

from sqlalchemy import select

from meguri.accounts.schemas import AccountRequest
from meguri.auth.models import Role, User
from meguri.auth.operations import lock_active_user
from meguri.companies.models import Company
from meguri.database import db
from meguri.profiles.models import Profile

ACCOUNTS = (
    select(*User.__table__.columns, Profile, Company)
    .select_from(User)
    .outerjoin(Profile)
    .outerjoin(Company)
)


def get_account(user_id: UUID) -> dict[str, object]:
    row = db.session.execute(ACCOUNTS.where(User.id == user_id)).one()
    return {**row._asdict(), "profile": row.Profile, "company": row.Company}


def update_account(user_id: UUID, fields: AccountRequest) -> dict[str, object]:
    lock_active_user(user_id)
    user = db.session.get_one(User, user_id)
    changes = fields.model_dump(exclude_none=True)
    if user.role is Role.SEEKER:
        changes.pop("display_name", None)
    for name, value in changes.items():
        setattr(user, name, value)
    db.session.flush()
    return get_account(user_id)
