from availability.models import WEEKDAYS, AvailabilityDay
from therapists.models import Therapist


def get_week(*, therapist: Therapist) -> list[AvailabilityDay]:
    """Return seven days, Monday first. Before the first save, every day is off."""
    days_by_weekday = {day.weekday: day for day in therapist.availability_days.all()}
    return [
        days_by_weekday.get(weekday) or AvailabilityDay(weekday=weekday) for weekday in WEEKDAYS
    ]
