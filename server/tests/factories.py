"""Row factories. They write on their own connection, as an organizer's console does."""

from datetime import time, timedelta

from factory import LazyAttribute, LazyFunction, RelatedFactory, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory

from meguri.auth.models import Role, User
from meguri.chat.models import Thread, ThreadOrigin
from meguri.clock import get_now, get_today
from meguri.companies.models import Bookmark, Company, Exhibit, Position
from meguri.fairs.models import Fair, FairStatus, Seminar, Series
from meguri.points.models import PointEntry, PointReason
from meguri.profiles.models import Profile
from meguri.profiles.schemas import ProfileResponse
from meguri.reservations.models import Reservation, TicketStatus
from meguri.vocabularies import Industry, JobCategory, Prefecture
from tests.support.database import session


class RowFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = session
        sqlalchemy_session_persistence = "commit"


def build_foreign_key(name):
    return LazyAttribute(lambda row: getattr(row, name).id)


class CompanyFactory(RowFactory):
    class Meta:
        model = Company

    name = Sequence(lambda index: f"長良システムズ{index}")
    industry = Industry.SOFTWARE
    prefecture = Prefecture.GIFU
    employees = 420
    summary = "生産管理ソフトウェアの開発"


class PositionFactory(RowFactory):
    class Meta:
        model = Position
        exclude = ("company",)

    company = SubFactory(CompanyFactory)
    company_id = build_foreign_key("company")
    title = "バックエンドエンジニア"
    salary_min = 4_800_000
    salary_max = 7_000_000
    location = "岐阜市"


class FairFactory(RowFactory):
    """A fair held today, from 11:00 to 17:00."""

    class Meta:
        model = Fair

    class Params:
        days_ahead = 0

    series = Series.GENERAL
    title = Sequence(lambda index: f"転職フェア{index}")
    date = LazyAttribute(lambda fair: get_today() + timedelta(days=fair.days_ahead))
    open_at = time(11)
    close_at = time(17)
    venue_name = "名駅ホール"
    venue_address = "名古屋市中村区"
    status = FairStatus.SCHEDULED


class SeminarFactory(RowFactory):
    class Meta:
        model = Seminar
        exclude = ("fair",)

    fair = SubFactory(FairFactory)
    fair_id = build_foreign_key("fair")
    title = "面接対策講座"
    start_at = time(13)
    end_at = time(14)
    room = "A"


class ExhibitFactory(RowFactory):
    class Meta:
        model = Exhibit

    fair = SubFactory(FairFactory)
    company = SubFactory(CompanyFactory)
    booth_no = Sequence(lambda index: f"Z-{index}")


class UserFactory(RowFactory):
    """A seeker with no profile."""

    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    role = Role.SEEKER


class ProfileFactory(RowFactory):
    class Meta:
        model = Profile
        exclude = ("user",)

    user = SubFactory(UserFactory)
    user_id = build_foreign_key("user")
    family_name = "山田"
    given_name = "太郎"
    kana = "ヤマダ タロウ"
    birth_year = 1990
    desired_category = JobCategory.IT_ENGINEERING


class SeekerFactory(UserFactory):
    profile = RelatedFactory(ProfileFactory, factory_related_name="user")


class FairStaffFactory(UserFactory):
    role = Role.FAIR_STAFF


class CompanyStaffFactory(UserFactory):
    class Meta:
        exclude = ("company",)

    role = Role.COMPANY_STAFF
    company = SubFactory(CompanyFactory)
    company_id = build_foreign_key("company")


class ReservationFactory(RowFactory):
    class Meta:
        model = Reservation
        exclude = ("user",)

    user = SubFactory(SeekerFactory)
    user_id = build_foreign_key("user")
    fair = SubFactory(FairFactory)
    status = TicketStatus.RESERVED
    ticket_number = Sequence(lambda index: str(100_000 + index))
    announced_date = LazyAttribute(lambda ticket: ticket.fair.date)


class CheckedInReservationFactory(ReservationFactory):
    """A visitor who is inside, with no points yet."""

    status = TicketStatus.CHECKED_IN
    checked_in_at = LazyFunction(get_now)


class PointEntryFactory(RowFactory):
    class Meta:
        model = PointEntry
        exclude = ("user", "fair")

    user = SubFactory(SeekerFactory)
    user_id = build_foreign_key("user")
    fair = SubFactory(FairFactory, days_ahead=-30)
    fair_id = build_foreign_key("fair")
    reason = PointReason.INTERVIEW
    points = 100


class BookmarkFactory(RowFactory):
    class Meta:
        model = Bookmark
        exclude = ("user", "company")

    user = SubFactory(SeekerFactory)
    user_id = build_foreign_key("user")
    company = SubFactory(CompanyFactory)
    company_id = build_foreign_key("company")


class ThreadFactory(RowFactory):
    class Meta:
        model = Thread
        exclude = ("user",)

    user = SubFactory(SeekerFactory)
    user_id = build_foreign_key("user")
    company = SubFactory(CompanyFactory)
    opened_by = ThreadOrigin.INTEREST
    interest_snapshot = LazyAttribute(
        lambda thread: ProfileResponse.serialize(session.get(Profile, thread.user.id))
    )
