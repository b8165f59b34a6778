"""The production worker, with its clock at 18:00 on the day on which tests start."""

import time_machine

from meguri.worker import celery
from tests.support.clock import NOW

__all__ = ["celery"]

time_machine.travel(NOW.replace(hour=18).timestamp()).start()
