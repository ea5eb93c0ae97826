"""Tells therapists how a spa's request changed a booking."""

from bookings.models import OPEN_STATUSES, Booking, BookingStatus
from notifications.events import EventType, publish_event


def publish_booking_change(*, previous: Booking | None, booking: Booking) -> None:
    if previous and previous.therapist_id != booking.therapist_id:
        was_open = previous.status in OPEN_STATUSES
        publish_booking_event(
            previous, EventType.BOOKING_UNASSIGNED if was_open else EventType.BOOKING_UPDATED
        )
        # For the new therapist, the booking is new.
        previous = None
    publish_booking_event(booking, _classify_change(previous, booking))


def publish_booking_event(booking: Booking, event_type: EventType) -> None:
    publish_event(therapist_id=booking.therapist_id, event_type=event_type, record_id=booking.id)


def _classify_change(previous: Booking | None, booking: Booking) -> EventType:
    is_open = booking.status in OPEN_STATUSES
    if previous is None:
        return EventType.BOOKING_ASSIGNED if is_open else EventType.BOOKING_UPDATED
    if previous.status in OPEN_STATUSES and booking.status == BookingStatus.CANCELLED:
        return EventType.BOOKING_CANCELLED
    if is_open and previous.start_at != booking.start_at:
        return EventType.BOOKING_MOVED
    return EventType.BOOKING_UPDATED
