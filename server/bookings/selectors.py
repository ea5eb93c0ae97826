from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from bookings.models import OPEN_STATUSES, Booking
from spas.selectors import get_approved_memberships

ACTIVE_BOOKING_LOOKBACK = timedelta(days=1)


def get_visible_bookings(*, therapist_id: UUID) -> QuerySet[Booking]:
    """Return what the therapist may read: their bookings at spas where they are approved."""
    spa_ids = get_approved_memberships(therapist_id=therapist_id).values("spa_id")
    return Booking.objects.filter(therapist_id=therapist_id, spa_id__in=spa_ids)


def get_active_bookings(*, therapist_id: UUID) -> QuerySet[Booking]:
    """Return the bookings that block leaving a spa and deleting the account."""
    return get_visible_bookings(therapist_id=therapist_id).filter(
        status__in=OPEN_STATUSES, start_at__gte=timezone.now() - ACTIVE_BOOKING_LOOKBACK
    )
