from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from icalendar import Calendar, Event

from bookings.models import Booking, BookingStatus
from bookings.selectors import get_visible_bookings

FEED_HISTORY = timedelta(days=7)
FEED_HORIZON = timedelta(days=180)
REFRESH_INTERVAL = timedelta(hours=1)


def render_calendar(*, therapist_id: UUID) -> bytes:
    """Return the therapist's bookings as iCalendar, without clients, rooms or notes."""
    today = timezone.localdate()
    bookings = (
        get_visible_bookings(therapist_id=therapist_id)
        .filter(service_date__range=(today - FEED_HISTORY, today + FEED_HORIZON))
        .exclude(status__in=[BookingStatus.CANCELLED, BookingStatus.NO_SHOW])
    )
    calendar = Calendar()
    calendar.add("prodid", "-//Vetiver//Bookings//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", "Vetiver")
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"value": "DURATION"})
    for booking in bookings.select_related("spa").order_by("start_at"):
        calendar.add_component(_build_event(booking))
    return bytes(calendar.to_ical())


def _build_event(booking: Booking) -> Event:
    spa = booking.spa
    event = Event()
    event.add("uid", str(booking.id))
    event.add("dtstamp", timezone.now())
    event.add("dtstart", booking.start_at)
    event.add("dtend", booking.end_at)
    event.add("summary", booking.service_name)
    event.add("location", ", ".join(filter(None, [spa.name, spa.address, spa.city])))
    event.add("status", "TENTATIVE" if booking.status == BookingStatus.PENDING else "CONFIRMED")
    return event
