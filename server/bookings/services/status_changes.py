"""The status changes that follow from a check-in, a removal or the passing of time."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from bookings.events import publish_booking_event
from bookings.late_changes import queue_late_change_sms
from bookings.models import Booking, BookingStatus, CheckInMethod
from bookings.serializers import PartnerBookingSerializer
from notifications.events import EventType
from spas.messaging import WebhookType, queue_webhook
from therapists.services import lock_therapists

AUTO_COMPLETION_DELAY = timedelta(hours=2)


def check_in_booking(*, booking: Booking, method: CheckInMethod) -> None:
    """Move a confirmed booking to `checked_in`. The caller holds the therapist lock."""
    booking.status = BookingStatus.CHECKED_IN
    booking.checked_in_at = timezone.now()
    booking.check_in_method = method
    booking.save(update_fields=["status", "checked_in_at", "check_in_method"])
    publish_booking_event(booking, EventType.BOOKING_CHECKED_IN)
    queue_webhook(
        spa_id=booking.spa_id,
        therapist_id=booking.therapist_id,
        webhook_type=WebhookType.BOOKING_CHECKED_IN,
        data=PartnerBookingSerializer(booking).data,
    )


def cancel_unserved_bookings(*, therapist_id: UUID, spa_id: UUID) -> None:
    """Cancel the pending and confirmed bookings at one spa. The caller holds the therapist lock."""
    bookings = Booking.objects.filter(
        therapist_id=therapist_id,
        spa_id=spa_id,
        status__in=[BookingStatus.PENDING, BookingStatus.CONFIRMED],
    )
    for booking in bookings.select_related("spa", "therapist__user"):
        queue_late_change_sms(booking, EventType.BOOKING_CANCELLED)
    bookings.update(status=BookingStatus.CANCELLED)


def complete_finished_bookings() -> None:
    finished_bookings = Booking.objects.filter(
        status=BookingStatus.CHECKED_IN, end_at__lte=timezone.now() - AUTO_COMPLETION_DELAY
    )
    for therapist_id in set(finished_bookings.values_list("therapist_id", flat=True)):
        with transaction.atomic():
            lock_therapists(therapist_ids=[therapist_id])
            for booking in finished_bookings.filter(therapist_id=therapist_id):
                booking.status = BookingStatus.COMPLETED
                booking.save(update_fields=["status"])
                publish_booking_event(booking, EventType.BOOKING_UPDATED)
