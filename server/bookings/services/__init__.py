from bookings.services.spa_changes import (
    BookingInput,
    hash_check_in_code,
    update_booking,
    upsert_booking,
)
from bookings.services.status_changes import (
    cancel_unserved_bookings,
    check_in_booking,
    complete_finished_bookings,
)

__all__ = [
    "BookingInput",
    "cancel_unserved_bookings",
    "check_in_booking",
    "complete_finished_bookings",
    "hash_check_in_code",
    "update_booking",
    "upsert_booking",
]
