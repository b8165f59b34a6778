"""The time at which tests start: noon on the day of the default fair."""

from datetime import datetime

from meguri.clock import JAPAN

NOW = datetime(2031, 3, 10, 12, tzinfo=JAPAN)


def freeze_at(clock, iso_timestamp):
    clock.move_to(datetime.fromisoformat(iso_timestamp).timestamp(), tick=False)
