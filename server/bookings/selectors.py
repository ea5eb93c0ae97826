from datetime import timedelta
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from bookings.models import OPEN_STATUSES, Booking
from spas.selectors import get_approved_memberships

ACTIVE_BOOKING_LOOKBACK = timedelta(days=1)


def get_visible_bookings(*, therapist_id: UUID) -> QuerySet[Booking]:
    """Return what the therapist may read: their bookings at spas where they are approved."""
    spa_ids = get_approved_memberships(therapist_id=therapist_id).values("spa_id")
    # `spa_id__in` would be planned as a join, which can read every booking of those spas.
    bookings = Booking.objects.alias(approved_spa_ids=ArraySubquery(spa_ids))
    return bookings.filter(Q(approved_spa_ids__contains=[F("spa_id")]), therapist_id=therapist_id)


def get_active_bookings(*, therapist_id: UUID) -> QuerySet[Booking]:
    """Return the bookings that block leaving a spa and deleting the account."""
    earliest_start_at = timezone.now() - ACTIVE_BOOKING_LOOKBACK
    return get_visible_bookings(therapist_id=therapist_id).filter(
        status__in=OPEN_STATUSES,
        start_at__gte=earliest_start_at,
        # Implied by `start_at` in every time zone; it lets the query use the schedule index.
        service_date__gte=earliest_start_at.date() - timedelta(days=1),
    )
