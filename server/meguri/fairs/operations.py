from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from meguri.clock import get_today
from meguri.database import db
from meguri.errors import require_row
from meguri.fairs.models import Fair

FAIRS_WITH_SEMINARS = select(Fair).options(joinedload(Fair.seminars))


def list_upcoming_fairs() -> Sequence[Fair]:
    statement = FAIRS_WITH_SEMINARS.where(Fair.date >= get_today()).order_by(
        Fair.date, Fair.open_at, Fair.id
    )
    return db.session.scalars(statement).unique().all()


def get_fair(fair_id: UUID) -> Fair:
    return require_row(db.session.get(Fair, fair_id), "fair")


def get_fair_with_seminars(fair_id: UUID) -> Fair:
    fairs = db.session.scalars(FAIRS_WITH_SEMINARS.where(Fair.id == fair_id))
    return require_row(fairs.unique().one_or_none(), "fair")
