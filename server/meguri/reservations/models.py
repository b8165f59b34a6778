from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.database import (
    Counter,
    CreationTime,
    FalseByDefault,
    Model,
    PrimaryKey,
    build_enum_check,
)
from meguri.fairs.models import Fair


class TicketStatus(StrEnum):
    RESERVED = auto()
    CHECKED_IN = auto()
    EXITED = auto()
    CANCELLED = auto()


OPEN_STATUSES = (TicketStatus.RESERVED, TicketStatus.CHECKED_IN)


class Reservation(Model):
    __tablename__ = "reservations"
    __table_args__ = (
        build_enum_check("reservations", "status", TicketStatus),
        Index(
            "reservations_one_live_ticket_per_user_and_fair",
            "user_id",
            "fair_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        UniqueConstraint("ticket_token", name="reservations_token_must_be_unique"),
        Index(None, "fair_id", "created_at", "id"),
        UniqueConstraint(
            "fair_id",
            "ticket_number",
            name="reservations_ticket_number_must_be_unique_per_fair",
        ),
        CheckConstraint(
            "cards_given BETWEEN 0 AND cards_due",
            name="reservations_cards_given_must_not_exceed_cards_due",
        ),
        Index(
            "reservations_pending_handover_index",
            "fair_id",
            "created_at",
            postgresql_where=text("cards_due > cards_given"),
        ),
    )

    id: Mapped[PrimaryKey]
    fair_id: Mapped[UUID] = mapped_column(ForeignKey("fairs.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    ticket_token: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    ticket_number: Mapped[str] = mapped_column(
        server_default=text("floor(100000 + random() * 900000)::text")
    )
    status: Mapped[TicketStatus] = mapped_column(server_default="reserved")
    walk_in: Mapped[FalseByDefault]
    # The date that the holder was last told; a difference means the fair moved.
    announced_date: Mapped[date | None]
    # Stored, because an organizer can backdate `exhibitors_publish_at`.
    created_after_publication: Mapped[FalseByDefault]
    created_at: Mapped[CreationTime]
    checked_in_at: Mapped[datetime | None]
    exited_at: Mapped[datetime | None]
    # The `gate_scans` row of the exit in effect.
    exit_scan_id: Mapped[UUID | None]
    cards_due: Mapped[Counter]
    cards_given: Mapped[Counter]
    handed_over_at: Mapped[datetime | None]
    handed_over_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    fair: Mapped[Fair] = relationship()
