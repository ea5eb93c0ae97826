from collections import defaultdict
from datetime import date, datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.db.models import Prefetch
from django.utils import timezone

from availability.hours import list_steps
from availability.models import AvailabilityOverride
from availability.selectors import get_working_hours
from bookings.models import OPEN_STATUSES, Booking
from bookings.times import get_day_start
from spas.models import Spa
from spas.selectors import get_approved_therapists
from therapists.models import Therapist

Interval = tuple[datetime, datetime]


class Slot(TypedDict):
    therapist_id: UUID
    start_at: datetime


def list_available_slots(*, spa: Spa, day: date, duration_min: int) -> list[Slot]:
    """Return the future starts on `day` at which a therapist is working and not booked."""
    duration = timedelta(minutes=duration_min)
    day_start = get_day_start(day, spa.zone_info)
    day_end = get_day_start(day + timedelta(days=1), spa.zone_info)
    steps = list_steps(day_start, day_end + duration)
    local_steps = [step.astimezone(spa.zone_info) for step in steps]
    steps_per_slot = len(list_steps(day_start, day_start + duration))
    now = timezone.now()

    therapists = _list_therapists_with_hours(spa, day)
    booked_intervals = _get_booked_intervals(therapists, day)
    slots = []
    for therapist in therapists:
        hours = get_working_hours(therapist=therapist)
        is_working = [hours.includes_time(local_step) for local_step in local_steps]
        slots += [
            Slot(therapist_id=therapist.pk, start_at=start_at)
            for index, start_at in enumerate(steps)
            if now <= start_at < day_end
            and all(is_working[index : index + steps_per_slot])
            and not _has_overlap(booked_intervals[therapist.pk], start_at, start_at + duration)
        ]
    return sorted(slots, key=lambda slot: (slot["start_at"], slot["therapist_id"]))


def _list_therapists_with_hours(spa: Spa, day: date) -> list[Therapist]:
    overrides = AvailabilityOverride.objects.filter(end_date__gte=day)
    return list(
        get_approved_therapists(spa=spa).prefetch_related(
            "availability_days", Prefetch("availability_overrides", overrides)
        )
    )


def _get_booked_intervals(therapists: list[Therapist], day: date) -> dict[UUID, list[Interval]]:
    """Return each therapist's open bookings around `day`, at any spa."""
    # Covers the longest booking, the longest slot and the difference between two spas' zones.
    margin = timedelta(days=3)
    bookings = Booking.objects.filter(
        therapist__in=therapists,
        status__in=OPEN_STATUSES,
        service_date__range=(day - margin, day + margin),
    )
    intervals = defaultdict(list)
    for therapist_id, start_at, end_at in bookings.values_list(
        "therapist_id", "start_at", "end_at"
    ):
        intervals[therapist_id].append((start_at, end_at))
    return intervals


def _has_overlap(intervals: list[Interval], start_at: datetime, end_at: datetime) -> bool:
    return any(start < end_at and start_at < end for start, end in intervals)
