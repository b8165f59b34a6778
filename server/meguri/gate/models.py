from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from meguri.database import (
    Counter,
    CreationTime,
    FalseByDefault,
    Model,
    PrimaryKey,
    build_enum_check,
)

ACCEPTED = "accepted"
UNDO_WINDOW = timedelta(minutes=15)


class ScanMode(StrEnum):
    CHECK_IN = auto()
    EXIT = auto()


class GateScan(Model):
    """The audit record of one scan, accepted or refused."""

    __tablename__ = "gate_scans"
    __table_args__ = (
        build_enum_check("gate_scans", "mode", ScanMode),
        UniqueConstraint(
            "staff_id", "request_id", name="gate_scans_one_per_staff_and_request_id"
        ),
        Index(None, "session_id", "scanned_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id"), index=True
    )
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Identifies the device. No foreign key: the record outlives the session.
    session_id: Mapped[UUID]
    request_id: Mapped[str | None]
    mode: Mapped[ScanMode]
    manual: Mapped[FalseByDefault]
    # ACCEPTED, or the error code of the refusal.
    result: Mapped[str]
    points_added: Mapped[Counter]
    cards_due: Mapped[Counter]
    balance: Mapped[Counter]
    scanned_at: Mapped[CreationTime]
    undone_at: Mapped[datetime | None]
    undone_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @property
    def undo_deadline(self) -> datetime:
        return self.scanned_at + UNDO_WINDOW
