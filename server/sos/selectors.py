from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from bookings.models import BookingStatus
from bookings.selectors import get_visible_bookings
from sos.models import SosAlert, SosStatus

# A treatment can run past its scheduled end.
OVERRUN_TOLERANCE = timedelta(minutes=15)


def find_active_alert(*, therapist_id: UUID) -> SosAlert | None:
    return SosAlert.objects.filter(therapist_id=therapist_id, status=SosStatus.ACTIVE).first()


def get_current_room(*, therapist_id: UUID, spa_id: UUID) -> str:
    """Return the room of the checked-in client, else that of the booking due now, else ''."""
    now = timezone.now()
    bookings = get_visible_bookings(therapist_id=therapist_id).filter(spa_id=spa_id)
    checked_in_bookings = bookings.filter(
        status=BookingStatus.CHECKED_IN, end_at__gt=now - OVERRUN_TOLERANCE
    ).order_by("start_at")
    booking = (
        checked_in_bookings.filter(start_at__lte=now).last()
        or checked_in_bookings.first()
        or bookings.filter(
            status=BookingStatus.CONFIRMED, start_at__lte=now, end_at__gt=now
        ).first()
    )
    return booking.room if booking else ""
