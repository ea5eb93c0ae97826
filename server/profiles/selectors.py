from dataclasses import dataclass

from django.db import models

from bookings.selectors import get_active_bookings
from sos.selectors import find_active_alert
from spas.models import Spa
from therapists.models import PriorityStatus, Therapist


class BlockerType(models.TextChoices):
    ACTIVE_BOOKINGS = "active_bookings"
    PAYMENT_PENDING = "payment_pending"
    REFUND_PENDING = "refund_pending"
    ACTIVE_SOS = "active_sos"


@dataclass(frozen=True)
class DeletionBlocker:
    type: BlockerType
    spa: Spa | None = None
    booking_count: int = 0


def get_deletion_blockers(*, therapist: Therapist) -> list[DeletionBlocker]:
    bookings = get_active_bookings(therapist_id=therapist.pk)
    spas = (
        Spa.objects.filter(bookings__in=bookings)
        .annotate(booking_count=models.Count("bookings"))
        .order_by("name")
    )
    blockers = [
        DeletionBlocker(BlockerType.ACTIVE_BOOKINGS, spa, spa.booking_count) for spa in spas
    ]
    if therapist.priority_status in (PriorityStatus.PAYMENT_PENDING, PriorityStatus.REFUND_PENDING):
        blockers.append(DeletionBlocker(BlockerType(therapist.priority_status)))
    if find_active_alert(therapist_id=therapist.pk):
        blockers.append(DeletionBlocker(BlockerType.ACTIVE_SOS))
    return blockers
