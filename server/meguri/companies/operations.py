from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from meguri.auth.operations import lock_active_user
from meguri.clock import get_today
from meguri.companies.models import Bookmark, Company, Exhibit
from meguri.database import db
from meguri.errors import ApiError, ErrorCode, require_row
from meguri.fairs.models import Fair, FairStatus


@dataclass(frozen=True)
class CompanyDetail:
    company: Company
    # Published exhibits at fairs still to be held, soonest first.
    exhibits: list[Exhibit]


def list_company_exhibits(company_id: UUID) -> Sequence[Exhibit]:
    return db.session.scalars(
        select(Exhibit)
        .join(Exhibit.fair)
        .options(contains_eager(Exhibit.fair))
        .where(Exhibit.company_id == company_id)
        .order_by(Fair.date, Fair.open_at, Fair.id)
    ).all()


def is_announced(exhibit: Exhibit) -> bool:
    fair = exhibit.fair
    return (
        fair.exhibitors_published
        and fair.date >= get_today()
        and fair.status is not FairStatus.CANCELLED
    )


def get_visible_company(company_id: UUID) -> CompanyDetail:
    """Get a company, unless all of its exhibits are still unpublished."""
    company = require_row(db.session.get(Company, company_id), "company")
    exhibits = list_company_exhibits(company_id)
    if exhibits and not any(exhibit.fair.exhibitors_published for exhibit in exhibits):
        raise ApiError(ErrorCode.NOT_FOUND, "No such company.")
    return CompanyDetail(company, [*filter(is_announced, exhibits)])


def list_bookmarked_companies(user_id: UUID) -> Sequence[Company]:
    return db.session.scalars(
        select(Company)
        .join(Bookmark)
        .where(Bookmark.user_id == user_id)
        .order_by(Bookmark.created_at.desc())
    ).all()


def add_bookmark(user_id: UUID, company_id: UUID) -> None:
    lock_active_user(user_id)
    get_visible_company(company_id)
    db.session.execute(
        insert(Bookmark)
        .values(user_id=user_id, company_id=company_id)
        .on_conflict_do_nothing()
    )


def remove_bookmark(user_id: UUID, company_id: UUID) -> None:
    db.session.execute(
        delete(Bookmark).filter_by(user_id=user_id, company_id=company_id)
    )
