"""Seeds what organizers enter: companies, positions, fairs, seminars and exhibits."""

from datetime import datetime, time, timedelta
from typing import Any

from dev.seed.sample_data import derive_id, load_samples
from meguri.clock import JAPAN, get_now, get_today
from meguri.companies.models import Company, EmploymentType, Exhibit, Position
from meguri.database import db
from meguri.fairs.models import Fair, FairStatus, Seminar, Series
from meguri.vocabularies import Industry, Prefecture

BOOTHS_PER_ROW = 12
YEN_PER_SALARY_UNIT = 10_000
LAST_MINUTE = time(23, 59)


def build_position(company_name: str, sample: list[Any]) -> Position:
    title, employment_type, *salaries, location = sample
    salary_min, salary_max = (
        salary and salary * YEN_PER_SALARY_UNIT for salary in salaries
    )
    return Position(
        id=derive_id(company_name, title),
        title=title,
        employment_type=EmploymentType(employment_type),
        salary_min=salary_min,
        salary_max=salary_max,
        location=location,
    )


def seed_companies() -> None:
    for sample in load_samples("companies"):
        name = sample["name"]
        if db.session.get(Company, derive_id(name)):
            continue
        db.session.add(
            Company(
                id=derive_id(name),
                name=name,
                industry=Industry(sample["industry"]),
                prefecture=Prefecture(sample["prefecture"]),
                employees=sample["employees"],
                summary=sample["summary"],
                positions=[build_position(name, row) for row in sample["positions"]],
            )
        )


def build_time(hour: int) -> time:
    return time(max(hour, 0)) if hour <= LAST_MINUTE.hour else LAST_MINUTE


def get_hours(sample: dict[str, Any]) -> tuple[time, time]:
    """Get the sample's hours, moved as far as today's two fairs need at this hour."""
    open_hour, close_hour = sample["hours"]
    current_hour = get_now().astimezone(JAPAN).hour
    if sample["key"] == "open":
        open_hour = min(open_hour, current_hour - 2)
        close_hour = max(close_hour, current_hour + 2)
    elif sample["key"] == "later":
        delay_hours = max(current_hour + 2 - open_hour, 0)
        open_hour, close_hour = open_hour + delay_hours, close_hour + delay_hours
    open_at = build_time(open_hour)
    return open_at, time(23, 59, 59) if open_at == LAST_MINUTE else build_time(
        close_hour
    )


def seed_seminars(fair: Fair, samples: list[dict[str, Any]]) -> None:
    """Spread the seminars over the fair's hours, on quarter hours where they fit."""
    interval = (fair.closes_at - fair.opens_at) / (len(samples) + 1)
    quarter_hour = timedelta(minutes=15)
    interval = interval // quarter_hour * quarter_hour or interval
    for index, sample in enumerate(samples, start=1):
        starts_at: datetime = fair.opens_at + interval * index
        db.session.merge(
            Seminar(
                id=derive_id(fair.id, sample["title"]),
                fair_id=fair.id,
                start_at=starts_at.time(),
                end_at=(starts_at + min(interval, timedelta(minutes=45))).time(),
                **sample,
            )
        )


def seed_exhibits(fair: Fair, sample: dict[str, Any]) -> None:
    companies = [
        company
        for company in load_samples("companies")
        if company["engineerHiring"] or fair.series is Series.GENERAL
    ]
    for index, company in enumerate(companies[slice(*sample["exhibitorRange"])]):
        row_index, booth_index = divmod(index, BOOTHS_PER_ROW)
        db.session.merge(
            Exhibit(
                id=derive_id(fair.id, company["name"]),
                fair_id=fair.id,
                company_id=derive_id(company["name"]),
                booth_no=f"{chr(ord('A') + row_index)}-{booth_index + 1:02}",
                engineer_hiring=company["engineerHiring"],
            )
        )


def seed_fair(sample: dict[str, Any]) -> Fair:
    open_at, close_at = get_hours(sample)
    fair = db.session.merge(
        Fair(
            id=derive_id(sample["key"]),
            series=Series(sample["series"]),
            title=sample["title"],
            date=get_today() + timedelta(days=sample["dayOffset"]),
            open_at=open_at,
            close_at=close_at,
            venue_name=sample["venueName"],
            venue_address=sample["venueAddress"],
            consultation_note=sample["consultationNote"],
            exhibitors_publish_at=None,
            # A stored `open` outlasts `close_at`, and so a long development session.
            status=FairStatus(sample.get("status", "scheduled")),
        )
    )
    db.session.flush()
    seed_seminars(fair, sample["seminars"])
    seed_exhibits(fair, sample)
    return fair


def seed_fairs() -> dict[str, Fair]:
    """Create or update each sample fair, and return them by key."""
    return {sample["key"]: seed_fair(sample) for sample in load_samples("fairs")}
