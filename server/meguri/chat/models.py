from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.auth.models import User
from meguri.companies.models import Company
from meguri.database import (
    Counter,
    CreationTime,
    FalseByDefault,
    JsonObject,
    Model,
    PrimaryKey,
    build_enum_check,
)


class Side(StrEnum):
    SEEKER = auto()
    COMPANY = auto()

    @property
    def opposite(self) -> "Side":
        return Side.COMPANY if self is Side.SEEKER else Side.SEEKER


class ThreadOrigin(StrEnum):
    INTERVIEW = auto()
    INTEREST = auto()


class ReportReason(StrEnum):
    HARASSMENT = auto()
    SPAM = auto()
    MISLEADING = auto()
    OTHER = auto()


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        build_enum_check("messages", "side", Side),
        UniqueConstraint(
            "sender_id", "client_id", name="messages_one_per_sender_and_client_id"
        ),
        UniqueConstraint(
            "thread_id", "sequence", name="messages_sequence_must_be_unique_per_thread"
        ),
        Index(None, "sender_id", "sent_at"),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    # Counts from 1 without gaps, so that a client can tell what it missed.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    side: Mapped[Side]
    text: Mapped[str]
    client_id: Mapped[str]
    sent_at: Mapped[CreationTime]

    sender: Mapped[User] = relationship()


class Thread(Model):
    __tablename__ = "threads"
    __table_args__ = (
        build_enum_check("threads", "opened_by", ThreadOrigin),
        UniqueConstraint(
            "user_id", "company_id", name="threads_one_per_user_and_company"
        ),
        Index(None, "company_id", "last_activity_at", "id"),
        Index(None, "company_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    opened_by: Mapped[ThreadOrigin]
    has_interview: Mapped[FalseByDefault]
    # Shared at `created_at` by "I want to hear more"; interviews hold their own.
    interest_snapshot: Mapped[JsonObject | None] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime]
    last_activity_at: Mapped[CreationTime]
    last_message_at: Mapped[datetime | None]
    last_sequence: Mapped[Counter]
    unread_seeker: Mapped[Counter]
    unread_company: Mapped[Counter]
    read_sequence_seeker: Mapped[Counter]
    read_sequence_company: Mapped[Counter]
    # When to e-mail that side about unread messages; null when nothing is due.
    unread_mail_due_seeker: Mapped[datetime | None] = mapped_column(index=True)
    unread_mail_due_company: Mapped[datetime | None] = mapped_column(index=True)
    blocked_at: Mapped[datetime | None]
    # When the seeker deleted their account.
    closed_at: Mapped[datetime | None]

    company: Mapped[Company] = relationship()
    last_message: Mapped[Message | None] = relationship(
        primaryjoin="and_(foreign(Thread.id) == Message.thread_id, "
        "foreign(Thread.last_sequence) == Message.sequence)",
        viewonly=True,
    )

    def get_unread_count(self, side: Side) -> int:
        return self.unread_seeker if side is Side.SEEKER else self.unread_company

    def get_read_sequence(self, side: Side) -> int:
        if side is Side.SEEKER:
            return self.read_sequence_seeker
        return self.read_sequence_company

    def set_read_state(self, side: Side, sequence: int, unread_count: int) -> None:
        if side is Side.SEEKER:
            self.read_sequence_seeker, self.unread_seeker = sequence, unread_count
        else:
            self.read_sequence_company, self.unread_company = sequence, unread_count

    def set_unread_mail_due(self, side: Side, due_at: datetime | None) -> None:
        if side is Side.SEEKER:
            self.unread_mail_due_seeker = due_at
        else:
            self.unread_mail_due_company = due_at


class ThreadReport(Model):
    __tablename__ = "thread_reports"
    __table_args__ = (
        build_enum_check("thread_reports", "reason", ReportReason),
        Index(None, "thread_id", "reporter_id"),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[ReportReason]
    comment: Mapped[str]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]
