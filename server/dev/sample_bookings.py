import zlib
from datetime import datetime

from bookings.models import Booking, BookingStatus
from bookings.services import BookingInput, upsert_booking
from dev.sample_data import CLIENT_NAMES, NOTES, SERVICES
from spas.models import Membership


def create_sample_booking(
    *,
    membership: Membership,
    index: int,
    start_at: datetime,
    status: BookingStatus = BookingStatus.CONFIRMED,
    check_in_required: bool = True,
) -> Booking:
    """Assign a booking whose client, service and notes are selected by `index`."""
    external_id = f"{membership.id.hex[:8]}-{index}"
    service = SERVICES[index % len(SERVICES)]
    client_index = index % len(CLIENT_NAMES)
    booking_input = BookingInput(
        therapist_id=membership.therapist_id,
        client_id=f"client-{client_index}",
        client_display_name=CLIENT_NAMES[client_index],
        service_name=service.name,
        start_at=start_at,
        duration_min=service.duration_min,
        price_amount=service.price_amount,
        currency=membership.spa.currency,
        status=status,
        room=f"Room {index % 4 + 1}",
        notes=NOTES[index % len(NOTES)],
        check_in_required=check_in_required,
        check_in_code=get_sample_code(external_id),
    )
    return upsert_booking(spa=membership.spa, external_id=external_id, booking_input=booking_input)


def get_sample_code(external_id: str) -> str:
    """Derive a check-in code, so that the console can show a code that is stored only as a hash."""
    return f"{zlib.crc32(external_id.encode()) % 1_000_000:06d}"
