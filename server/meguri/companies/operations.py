from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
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


def list_company_exhibits(
    company_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Exhibit]:
    return db.session.scalars(
        select(Exhibit)
        .join(Exhibit.fair)
        .options(contains_eager(Exhibit.fair))
        .where(Exhibit.company_id == company_id, *conditions)
        .order_by(Fair.date, Fair.open_at, Fair.id)
    ).all()


def list_upcoming_exhibits(company_id: UUID) -> Sequence[Exhibit]:
    return list_company_exhibits(company_id, Fair.date >= get_today())


def is_announced(exhibit: Exhibit) -> bool:
    return (
        exhibit.fair.exhibitors_published
        and exhibit.fair.status is not FairStatus.CANCELLED
    )


def is_hidden(company_id: UUID) -> bool:
    fairs = [exhibit.fair for exhibit in list_company_exhibits(company_id)]
    return bool(fairs) and not any(fair.exhibitors_published for fair in fairs)


def get_visible_company(company_id: UUID) -> CompanyDetail:
    """Get a company, unless all of its exhibits are still unpublished."""
    company = require_row(db.session.get(Company, company_id), "company")
    exhibits = [*filter(is_announced, list_upcoming_exhibits(company_id))]
    if not exhibits and is_hidden(company_id):
        raise ApiError(ErrorCode.NOT_FOUND, "No such company.")
    return CompanyDetail(company, exhibits)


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
