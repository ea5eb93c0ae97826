from datetime import date, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from availability.hours import WorkingHours
from availability.models import WEEKDAYS, AvailabilityDay, AvailabilityOverride
from therapists.models import Therapist


def get_week(*, therapist: Therapist) -> list[AvailabilityDay]:
    """Return seven days, Monday first. Before the first save, every day is off."""
    days_by_weekday = {day.weekday: day for day in therapist.availability_days.all()}
    return [
        days_by_weekday.get(weekday) or AvailabilityDay(weekday=weekday) for weekday in WEEKDAYS
    ]


def get_current_overrides(*, therapist_id: UUID) -> QuerySet[AvailabilityOverride]:
    return AvailabilityOverride.objects.filter(
        therapist_id=therapist_id, end_date__gte=get_earliest_current_date()
    ).order_by("start_date")


def get_earliest_current_date() -> date:
    """Return today's date in the time zone that is furthest behind UTC."""
    return (timezone.now() - timedelta(hours=12)).date()


def get_working_hours(*, therapist: Therapist) -> WorkingHours:
    return WorkingHours(
        ranges_by_weekday={day.weekday: day.ranges for day in therapist.availability_days.all()},
        overrides=list(therapist.availability_overrides.all()),
    )
