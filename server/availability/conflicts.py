"""Finds the upcoming bookings that proposed hours would not cover. Nothing is stored."""

from collections.abc import Callable
from datetime import datetime

from django.utils import timezone

from availability.hours import WorkingHours, list_steps
from availability.models import AvailabilityDay, AvailabilityOverride
from bookings.models import Booking
from bookings.selectors import get_active_bookings
from therapists.models import Therapist


def list_week_conflicts(*, therapist: Therapist, days: list[AvailabilityDay]) -> list[Booking]:
    overrides = list(therapist.availability_overrides.all())
    hours = WorkingHours({day.weekday: day.ranges for day in days}, overrides)

    def is_conflict(local_time: datetime) -> bool:
        is_overridden = any(override.includes_date(local_time.date()) for override in overrides)
        return not is_overridden and not hours.includes_time(local_time)

    return _list_conflicts(therapist, is_conflict)


def list_override_conflicts(
    *, therapist: Therapist, override: AvailabilityOverride, replaced: AvailabilityOverride | None
) -> list[Booking]:
    """Check the dates of `override`, and those of `replaced` that return to the weekly hours."""
    days = therapist.availability_days.all()
    hours = WorkingHours({day.weekday: day.ranges for day in days}, [override])
    changed_overrides = [override, replaced] if replaced else [override]

    def is_conflict(local_time: datetime) -> bool:
        is_changed = any(changed.includes_date(local_time.date()) for changed in changed_overrides)
        return is_changed and not hours.includes_time(local_time)

    return _list_conflicts(therapist, is_conflict)


def _list_conflicts(therapist: Therapist, is_conflict: Callable[[datetime], bool]) -> list[Booking]:
    bookings = get_active_bookings(therapist_id=therapist.pk).filter(end_at__gt=timezone.now())
    return [
        booking
        for booking in bookings.select_related("spa").order_by("start_at")
        if any(
            is_conflict(step.astimezone(booking.spa.zone_info))
            for step in list_steps(booking.start_at, booking.end_at)
        )
    ]
