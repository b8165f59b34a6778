from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import Counter, CreationTime, JsonObject, Model, PrimaryKey


class Interview(Model):
    """One confirmed booth scan. A repeat scan adds a row with no points."""

    __tablename__ = "interviews"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "request_id", name="interviews_one_per_user_and_request_id"
        ),
        Index(None, "user_id", "company_id", "scanned_at"),
        Index(None, "fair_id", "company_id"),
    )

    id: Mapped[PrimaryKey]
    fair_id: Mapped[UUID] = mapped_column(ForeignKey("fairs.id"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    booth_no: Mapped[str]
    profile_snapshot: Mapped[JsonObject] = mapped_column(deferred=True)
    points_added: Mapped[Counter]
    request_id: Mapped[str | None]
    scanned_at: Mapped[CreationTime]
