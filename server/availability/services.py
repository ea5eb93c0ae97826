from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction

from availability.models import AvailabilityDay, AvailabilityOverride
from availability.ranges import TimeRange, validate_ranges
from availability.selectors import get_current_overrides
from core.errors import ApiError, Reason
from spas.messaging import WebhookType, queue_member_spa_webhooks
from therapists.services import lock_therapist

MAX_OVERRIDE_COUNT = 100


class DayInput(TypedDict):
    weekday: int
    day_off: bool
    ranges: list[TimeRange]


def build_week(*, therapist_id: UUID, days: list[DayInput]) -> list[AvailabilityDay]:
    """Return validated, unsaved days."""
    return [
        AvailabilityDay(
            therapist_id=therapist_id,
            weekday=day["weekday"],
            day_off=day["day_off"],
            ranges=validate_ranges(
                [] if day["day_off"] else day["ranges"], field_path=f"days.{index}.ranges"
            ),
        )
        for index, day in enumerate(days)
    ]


def build_override(
    *, therapist_id: UUID, start_date: date, end_date: date, ranges: list[TimeRange]
) -> AvailabilityOverride:
    """Return a validated, unsaved override."""
    return AvailabilityOverride(
        therapist_id=therapist_id,
        start_date=start_date,
        end_date=end_date,
        ranges=validate_ranges(ranges, field_path="ranges"),
    )


@transaction.atomic
def replace_week(*, therapist_id: UUID, days: list[DayInput]) -> None:
    therapist = lock_therapist(therapist_id=therapist_id)
    therapist.availability_days.all().delete()
    AvailabilityDay.objects.bulk_create(build_week(therapist_id=therapist_id, days=days))
    _notify_spas(therapist_id)


@transaction.atomic
def save_override(
    *, override: AvailabilityOverride, replaced_id: UUID | None = None
) -> AvailabilityOverride:
    """Store a new override, or replace `replaced_id`. A repeated creation changes nothing."""
    lock_therapist(therapist_id=override.therapist_id)
    others = get_current_overrides(therapist_id=override.therapist_id)
    if replaced_id:
        AvailabilityOverride.objects.filter(id=replaced_id).delete()
        override.id = replaced_id
    elif duplicate := others.filter(
        start_date=override.start_date, end_date=override.end_date, ranges=override.ranges
    ).first():
        return duplicate

    if others.filter(start_date__lte=override.end_date, end_date__gte=override.start_date).exists():
        raise ApiError(Reason.OVERLAPPING_OVERRIDE, "Another override includes one of these dates.")
    if others.count() >= MAX_OVERRIDE_COUNT:
        raise ApiError(
            Reason.OVERRIDE_LIMIT_EXCEEDED, f"The limit is {MAX_OVERRIDE_COUNT} current overrides."
        )
    override.save()
    _notify_spas(override.therapist_id)
    return override


@transaction.atomic
def delete_override(*, override: AvailabilityOverride) -> None:
    lock_therapist(therapist_id=override.therapist_id)
    override.delete()
    _notify_spas(override.therapist_id)


def _notify_spas(therapist_id: UUID) -> None:
    queue_member_spa_webhooks(
        therapist_id=therapist_id, webhook_type=WebhookType.AVAILABILITY_CHANGED
    )
