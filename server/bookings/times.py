from datetime import UTC, date, datetime, time, timedelta
from typing import TypedDict
from zoneinfo import ZoneInfo

CHECK_IN_LEAD_TIME = timedelta(minutes=30)


class BookingTimes(TypedDict):
    end_at: datetime
    service_date: date
    check_in_opens_at: datetime
    check_in_closes_at: datetime


def compute_booking_times(*, start_at: datetime, duration_min: int, zone: ZoneInfo) -> BookingTimes:
    """Derive a booking's times. The check-in window is clipped to the service date in `zone`."""
    # Arithmetic in UTC measures elapsed time; in a local zone it would measure wall-clock time.
    start_at = start_at.astimezone(UTC)
    end_at = start_at + timedelta(minutes=duration_min)
    service_date = start_at.astimezone(zone).date()
    return BookingTimes(
        end_at=end_at,
        service_date=service_date,
        check_in_opens_at=max(start_at - CHECK_IN_LEAD_TIME, get_day_start(service_date, zone)),
        check_in_closes_at=min(end_at, get_day_start(service_date + timedelta(days=1), zone)),
    )


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)
