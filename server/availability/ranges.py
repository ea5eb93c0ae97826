"""The rules for a day's time ranges. Times are wall-clock times at the spa, as `HH:mm`."""

from itertools import pairwise
from typing import TypedDict

from core.errors import ApiError, Reason

STEP_MIN = 15
MINUTES_PER_DAY = 24 * 60


class TimeRange(TypedDict):
    start: str
    end: str


def parse_minutes(clock_time: str) -> int:
    hours, minutes = clock_time.split(":")
    return int(hours) * 60 + int(minutes)


def validate_ranges(ranges: list[TimeRange], *, field_path: str) -> list[TimeRange]:
    """Return `ranges` in order of start time, or raise with an error for `field_path`."""

    def build_error(reason: Reason, message: str) -> ApiError:
        return ApiError(reason, f"{field_path}: {message}", field_errors={field_path: [message]})

    for time_range in ranges:
        start, end = parse_minutes(time_range["start"]), parse_minutes(time_range["end"])
        if start % STEP_MIN or end % STEP_MIN:
            message = f"{_format_range(time_range)} is not in {STEP_MIN}-minute steps."
            raise build_error(Reason.INVALID_RANGE, message)
        if not start < end <= MINUTES_PER_DAY:
            message = f"{_format_range(time_range)} does not satisfy start < end <= 24:00."
            raise build_error(Reason.INVALID_RANGE, message)

    sorted_ranges = sorted(ranges, key=lambda time_range: time_range["start"])
    for earlier, later in pairwise(sorted_ranges):
        if later["start"] < earlier["end"]:
            message = f"{_format_range(earlier)} overlaps {_format_range(later)}."
            raise build_error(Reason.OVERLAPPING_RANGES, message)
    return sorted_ranges


def _format_range(time_range: TimeRange) -> str:
    return f"{time_range['start']}-{time_range['end']}"
