"""The optional SMS about a change to a booking within the next 24 hours. It names no client."""

from datetime import timedelta

from django.utils import dateformat, timezone, translation

from bookings.models import Booking
from notifications.events import EventType
from notifications.models import Channel
from notifications.services import create_delivery
from therapists.models import Language

LATE_CHANGE_WINDOW = timedelta(hours=24)

# Spanish writes a month in lower case, which is the format character `b`.
TIME_FORMATS: dict[str, str] = {Language.ENGLISH: "D j M H:i", Language.SPANISH: "D j b H:i"}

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
    booking: Booking, event_type: EventType, previous: Booking | None = None
) -> None:
    """Queue an SMS if the therapist has opted in. `previous` is `booking` before a move."""
    therapist = booking.therapist
    previous = previous or booking
    is_late = _is_within_window(booking) or _is_within_window(previous)
    if not (therapist.late_change_sms and is_late):
        return

    text = TEMPLATES[therapist.language][event_type].format(
        spa=booking.spa.name,
        service=booking.service_name,
        time=_format_start(booking, therapist.language),
        previous_time=_format_start(previous, therapist.language),
    )
    create_delivery(
        channel=Channel.SMS,
        recipient=str(therapist.user.phone),
        body=f"Vetiver: {text}",
        therapist_id=therapist.pk,
    )


def _is_within_window(booking: Booking) -> bool:
    return booking.start_at - LATE_CHANGE_WINDOW <= timezone.now() < booking.end_at


def _format_start(booking: Booking, language: str) -> str:
    local_start = booking.start_at.astimezone(booking.spa.zone_info)
    with translation.override(language):
        return dateformat.format(local_start, TIME_FORMATS[language])
