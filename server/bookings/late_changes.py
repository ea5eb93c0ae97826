"""The optional SMS about a change to a booking within the next 24 hours. It names no client."""

from datetime import datetime, timedelta

from django.utils import dateformat, timezone, translation

from bookings.models import Booking
from notifications.events import EventType
from notifications.models import Channel
from notifications.services import create_delivery
from therapists.models import Language

LATE_CHANGE_WINDOW = timedelta(hours=24)
TIME_FORMAT = "D j M H:i"

TEMPLATES: dict[str, dict[EventType, str]] = {
    Language.ENGLISH: {
        EventType.BOOKING_ASSIGNED: "New booking at {spa}: {service}, {time}.",
        EventType.BOOKING_UNASSIGNED: "No longer yours at {spa}: {service}, {time}.",
        EventType.BOOKING_MOVED: "Moved at {spa}: {service} is now {time} (was {previous_time}).",
        EventType.BOOKING_CANCELLED: "Cancelled at {spa}: {service}, {time}.",
    },
    Language.SPANISH: {
        EventType.BOOKING_ASSIGNED: "Nueva reserva en {spa}: {service}, {time}.",
        EventType.BOOKING_UNASSIGNED: "Reserva reasignada en {spa}: {service}, {time}.",
        EventType.BOOKING_MOVED: "Cambio en {spa}: {service}, {time} (antes {previous_time}).",
        EventType.BOOKING_CANCELLED: "Reserva cancelada en {spa}: {service}, {time}.",
    },
}


def queue_late_change_sms(
    booking: Booking, event_type: EventType, previous_start_at: datetime | None = None
) -> None:
    therapist = booking.therapist
    start_instants = [booking.start_at, previous_start_at or booking.start_at]
    duration = booking.end_at - booking.start_at
    is_late = any(
        -duration < start - timezone.now() <= LATE_CHANGE_WINDOW for start in start_instants
    )
    if not (therapist.late_change_sms and is_late):
        return

    with translation.override(therapist.language):
        time, previous_time = [
            dateformat.format(start.astimezone(booking.spa.zone_info), TIME_FORMAT)
            for start in start_instants
        ]
    text = TEMPLATES[therapist.language][event_type].format(
        spa=booking.spa.name, service=booking.service_name, time=time, previous_time=previous_time
    )
    create_delivery(
        channel=Channel.SMS,
        recipient=str(therapist.user.phone),
        body=f"Vetiver: {text}",
        therapist_id=therapist.pk,
    )
