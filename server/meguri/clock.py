"""The only source of the current time. Calendar dates are always Japanese."""

from datetime import UTC, date, datetime, time, timedelta, timezone

# Japan has no daylight saving time, so a fixed offset is exact.
JAPAN = timezone(timedelta(hours=9))


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_japan_date(get_now())


def get_japan_date(timestamp: datetime) -> date:
    return timestamp.astimezone(JAPAN).date()


def combine_in_japan(day: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(day, time_of_day, JAPAN)
