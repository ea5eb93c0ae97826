from typing import TypedDict
from uuid import UUID

from django.db import transaction

from availability.models import AvailabilityDay
from availability.ranges import TimeRange, validate_ranges
from spas.messaging import WebhookType, queue_member_spa_webhooks
from therapists.services import lock_therapist


class DayInput(TypedDict):
    weekday: int
    day_off: bool
    ranges: list[TimeRange]


@transaction.atomic
def replace_week(*, therapist_id: UUID, days: list[DayInput]) -> None:
    therapist = lock_therapist(therapist_id=therapist_id)
    therapist.availability_days.all().delete()
    AvailabilityDay.objects.bulk_create(
        AvailabilityDay(
            therapist=therapist,
            weekday=day["weekday"],
            day_off=day["day_off"],
            ranges=validate_ranges(
                [] if day["day_off"] else day["ranges"], field_path=f"days.{index}.ranges"
            ),
        )
        for index, day in enumerate(days)
    )
    queue_member_spa_webhooks(
        therapist_id=therapist_id, webhook_type=WebhookType.AVAILABILITY_CHANGED
    )
