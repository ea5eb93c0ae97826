"""Decides whether a time is within a therapist's hours.

An instant is within the hours when the spa's clock then shows a time inside a range. Checking that
for each 15-minute step needs no special case for midnight or for a daylight-saving change.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from availability.models import AvailabilityOverride
from availability.ranges import STEP_MIN, TimeRange

STEP = timedelta(minutes=STEP_MIN)


@dataclass(frozen=True)
class WorkingHours:
    ranges_by_weekday: Mapping[int, list[TimeRange]]
    overrides: Sequence[AvailabilityOverride]

    def get_ranges(self, day: date) -> list[TimeRange]:
        for override in self.overrides:
            if override.includes_date(day):
                return list(override.ranges)
        return self.ranges_by_weekday.get(day.weekday(), [])

    def includes_time(self, local_time: datetime) -> bool:
        clock_time = f"{local_time.hour:02d}:{local_time.minute:02d}"
        ranges = self.get_ranges(local_time.date())
        return any(time_range["start"] <= clock_time < time_range["end"] for time_range in ranges)


def list_steps(start_at: datetime, end_at: datetime) -> list[datetime]:
    """Return the UTC start of every 15-minute step that the interval touches."""
    step = start_at.astimezone(UTC).replace(second=0, microsecond=0)
    step -= timedelta(minutes=step.minute % STEP_MIN)
    steps = []
    while step < end_at:
        steps.append(step)
        step += STEP
    return steps
