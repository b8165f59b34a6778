from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, FetchedValue, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.database import (
    CreationTime,
    FalseByDefault,
    Model,
    PrimaryKey,
    build_enum_check,
    build_not_blank_check,
)
from meguri.fairs.models import Fair
from meguri.vocabularies import Industry, Prefecture


class EmploymentType(StrEnum):
    FULL_TIME = auto()
    CONTRACT = auto()
    OTHER = auto()


class Position(Model):
    __tablename__ = "positions"
    __table_args__ = (
        build_enum_check("positions", "employment_type", EmploymentType),
        build_not_blank_check("positions", "title"),
        CheckConstraint(
            "salary_min <= salary_max",
            name="positions_salary_min_must_not_exceed_salary_max",
        ),
        # Catches 480 entered for 480万円.
        CheckConstraint(
            "least(salary_min, salary_max) >= 10000",
            name="positions_salary_must_be_yen_per_year",
        ),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    employment_type: Mapped[EmploymentType] = mapped_column(server_default="full_time")
    salary_min: Mapped[int | None]
    salary_max: Mapped[int | None]
    location: Mapped[str]


class Company(Model):
    __tablename__ = "companies"
    __table_args__ = (
        build_enum_check("companies", "industry", Industry),
        build_enum_check("companies", "prefecture", Prefecture),
        build_not_blank_check("companies", "name"),
        CheckConstraint(
            "employees >= 0", name="companies_employees_must_not_be_negative"
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    industry: Mapped[Industry]
    prefecture: Mapped[Prefecture]
    employees: Mapped[int]
    summary: Mapped[str]
    # An absolute URL, or a path on this server for an uploaded logo.
    logo_url: Mapped[str | None]

    positions: Mapped[list[Position]] = relationship(
        order_by=(Position.title, Position.id), passive_deletes=True
    )


class Exhibit(Model):
    __tablename__ = "exhibits"
    __table_args__ = (
        UniqueConstraint(
            "fair_id", "booth_no", name="exhibits_booth_must_be_unique_per_fair"
        ),
        UniqueConstraint(
            "company_id", "fair_id", name="exhibits_company_must_be_unique_per_fair"
        ),
        build_not_blank_check("exhibits", "booth_no"),
        CheckConstraint(
            "code_rotated_at BETWEEN '2000-01-01 00:00+09' AND '2099-12-31 00:00+09'",
            name="exhibits_code_rotated_at_must_be_in_this_century",
        ),
    )

    id: Mapped[PrimaryKey]
    fair_id: Mapped[UUID] = mapped_column(ForeignKey("fairs.id", ondelete="CASCADE"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    booth_no: Mapped[str]
    engineer_hiring: Mapped[FalseByDefault]
    # A trigger fills it with generate_interview_code(id) on insert.
    interview_code: Mapped[str] = mapped_column(server_default=FetchedValue())
    code_rotated_at: Mapped[CreationTime]

    fair: Mapped[Fair] = relationship()
    company: Mapped[Company] = relationship()


class CatalogVersion(Model):
    """One row. Triggers replace `version` when exhibitor data changes."""

    __tablename__ = "catalog_version"

    version: Mapped[UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid()
    )


class Bookmark(Model):
    __tablename__ = "bookmarks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreationTime]
