from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import CreationTime, Model, PrimaryKey, build_enum_check

VISIT_POINTS = 300
INTERVIEW_POINTS = 100
POINTS_PER_CARD = 500


class PointReason(StrEnum):
    RESERVED_VISIT = auto()
    INTERVIEW = auto()
    REDEEMED = auto()


class PointEntry(Model):
    __tablename__ = "point_entries"
    __table_args__ = (
        build_enum_check("point_entries", "reason", PointReason),
        CheckConstraint(
            "CASE reason WHEN 'redeemed' THEN points < 0 ELSE points > 0 END",
            name="point_entries_only_redemptions_may_be_negative",
        ),
        CheckConstraint(
            "created_at BETWEEN '2000-01-01 00:00+09' AND '2099-12-31 00:00+09'",
            name="point_entries_created_at_must_be_in_this_century",
        ),
        Index(
            "point_entries_one_visit_and_one_redemption_per_fair",
            "user_id",
            "fair_id",
            "reason",
            unique=True,
            postgresql_where=text("reason <> 'interview'"),
        ),
        Index(
            "point_entries_one_award_per_company_and_fair",
            "user_id",
            "fair_id",
            "company_id",
            unique=True,
            postgresql_where=text("reason = 'interview'"),
        ),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    fair_id: Mapped[UUID] = mapped_column(ForeignKey("fairs.id"))
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    reason: Mapped[PointReason]
    points: Mapped[int]
    created_at: Mapped[CreationTime]
