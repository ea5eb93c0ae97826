from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from django.utils import timezone

from bookings.models import Booking, BookingStatus
from bookings.services import hash_check_in_code
from bookings.times import compute_booking_times


def create_booking(membership, *, starts_in_min=10, duration_min=60, code=None, **fields):
    """Store a booking in any state, without the checks and side effects of `upsert_booking`."""
    start_at = fields.pop("start_at", timezone.now() + timedelta(minutes=starts_in_min))
    zone = membership.spa.zone_info
    defaults = {
        "external_id": uuid4().hex,
        "client_id": "client-1",
        "client_display_name": "Maya Reyes",
        "service_name": "Swedish massage",
        "price_amount": Decimal(50),
        "currency": membership.spa.currency,
        "status": BookingStatus.CONFIRMED,
        "check_in_required": code is not None,
        "check_in_code_hash": hash_check_in_code(code) if code else "",
    }
    return Booking.objects.create(
        spa=membership.spa,
        therapist=membership.therapist,
        start_at=start_at,
        duration_min=duration_min,
        **compute_booking_times(start_at=start_at, duration_min=duration_min, zone=zone),
        **defaults | fields,
    )
