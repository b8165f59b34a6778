import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from meguri.clock import combine_in_japan, get_now, get_today
from meguri.database import Model, PrimaryKey, build_enum_check, build_not_blank_check

DEFAULT_PUBLICATION_LEAD = dt.timedelta(days=14)


class Series(StrEnum):
    GENERAL = auto()
    ENGINEER = auto()


class FairStatus(StrEnum):
    SCHEDULED = auto()
    OPEN = auto()
    CLOSED = auto()
    CANCELLED = auto()


class Seminar(Model):
    __tablename__ = "seminars"
    __table_args__ = (
        build_not_blank_check("seminars", "title"),
        CheckConstraint("end_at > start_at", name="seminars_must_end_after_starting"),
        CheckConstraint("end_at < '24:00'", name="seminars_must_end_before_midnight"),
    )

    id: Mapped[PrimaryKey]
    fair_id: Mapped[UUID] = mapped_column(
        ForeignKey("fairs.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    start_at: Mapped[dt.time]
    end_at: Mapped[dt.time]
    room: Mapped[str]


class Fair(Model):
    __tablename__ = "fairs"
    __table_args__ = (
        build_enum_check("fairs", "series", Series),
        build_enum_check("fairs", "status", FairStatus),
        build_not_blank_check("fairs", "title"),
        build_not_blank_check("fairs", "venue_name"),
        CheckConstraint("close_at > open_at", name="fairs_must_close_after_opening"),
        CheckConstraint("close_at < '24:00'", name="fairs_must_close_before_midnight"),
        CheckConstraint(
            "date BETWEEN '2000-01-01' AND '2099-12-31'",
            name="fairs_date_must_be_in_this_century",
        ),
        CheckConstraint(
            "exhibitors_publish_at BETWEEN '2000-01-01 00:00+09' "
            "AND '2099-12-31 00:00+09'",
            name="fairs_exhibitors_publish_at_must_be_in_this_century",
        ),
        CheckConstraint(
            "max_gift_cards >= 0", name="fairs_max_gift_cards_must_not_be_negative"
        ),
    )

    id: Mapped[PrimaryKey]
    series: Mapped[Series]
    title: Mapped[str]
    date: Mapped[dt.date] = mapped_column(index=True)
    open_at: Mapped[dt.time]
    close_at: Mapped[dt.time]
    venue_name: Mapped[str]
    venue_address: Mapped[str]
    consultation_note: Mapped[str | None]
    exhibitors_publish_at: Mapped[dt.datetime | None]
    # What the organizer stored. Rules and responses use `current_status`.
    status: Mapped[FairStatus] = mapped_column(
        default=FairStatus.SCHEDULED, server_default="scheduled"
    )
    max_gift_cards: Mapped[int | None]

    seminars: Mapped[list[Seminar]] = relationship(
        order_by=(Seminar.start_at, Seminar.room), lazy="raise", passive_deletes=True
    )

    @property
    def opens_at(self) -> dt.datetime:
        return combine_in_japan(self.date, self.open_at)

    @property
    def closes_at(self) -> dt.datetime:
        return combine_in_japan(self.date, self.close_at)

    @property
    def current_status(self) -> FairStatus:
        if self.status in {FairStatus.CLOSED, FairStatus.CANCELLED}:
            return self.status
        if self.status is FairStatus.OPEN:
            return FairStatus.OPEN if get_today() <= self.date else FairStatus.CLOSED
        now = get_now()
        if now < self.opens_at:
            return FairStatus.SCHEDULED
        return FairStatus.OPEN if now < self.closes_at else FairStatus.CLOSED

    @property
    def is_held_today(self) -> bool:
        return self.date == get_today() and self.status is not FairStatus.CANCELLED

    @property
    def publish_at(self) -> dt.datetime:
        return self.exhibitors_publish_at or combine_in_japan(
            self.date - DEFAULT_PUBLICATION_LEAD
        )

    @property
    def exhibitors_published(self) -> bool:
        return self.publish_at <= get_now()
