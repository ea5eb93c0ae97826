"""Tells therapists how a spa's request changed a booking."""

from activity.services import record_activity
from bookings.late_changes import queue_late_change_sms
from bookings.models import OPEN_STATUSES, Booking, BookingStatus
from notifications.events import EventType, publish_event
from spas.selectors import get_approved_memberships


def publish_booking_change(*, previous: Booking | None, booking: Booking) -> None:
    is_open = booking.status in OPEN_STATUSES
    was_open = previous is not None and previous.status in OPEN_STATUSES

    if previous is None or previous.therapist_id != booking.therapist_id:
        if previous:
            _publish_assignment(previous, EventType.BOOKING_UNASSIGNED)
        _publish_assignment(booking, EventType.BOOKING_ASSIGNED)
    elif was_open and booking.status == BookingStatus.CANCELLED:
        # The request can also change the start, but the therapist knows the previous one.
        _report_change(previous, EventType.BOOKING_CANCELLED)
    elif is_open and previous.start_at != booking.start_at:
        _report_change(booking, EventType.BOOKING_MOVED, previous)
    else:
        publish_booking_event(booking, EventType.BOOKING_UPDATED)


def publish_booking_event(booking: Booking, event_type: EventType) -> None:
    publish_event(therapist_id=booking.therapist_id, event_type=event_type, record_id=booking.id)


def _publish_assignment(booking: Booking, event_type: EventType) -> None:
    if booking.status in OPEN_STATUSES:
        _report_change(booking, event_type)
    else:
        publish_booking_event(booking, EventType.BOOKING_UPDATED)


def _report_change(
    booking: Booking, event_type: EventType, previous: Booking | None = None
) -> None:
    """Report a change that the therapist must learn of even while the app is closed."""
    # A checked-in booking stays open after its therapist was removed or deleted.
    memberships = get_approved_memberships(therapist_id=booking.therapist_id)
    if not memberships.filter(spa_id=booking.spa_id).exists():
        return
    record_activity(
        therapist_id=booking.therapist_id,
        spa_id=booking.spa_id,
        event_type=event_type,
        record_id=booking.id,
        service_name=booking.service_name,
        start_at=booking.start_at,
        previous_start_at=previous.start_at if previous else None,
    )
    queue_late_change_sms(booking, event_type, previous)
