"""The status changes that a spa may make to a booking."""

from bookings.models import Booking, BookingStatus
from core.errors import ApiError, Reason

SPA_TRANSITIONS: dict[str, set[str]] = {
    BookingStatus.PENDING: {BookingStatus.CONFIRMED, BookingStatus.CANCELLED},
    BookingStatus.CONFIRMED: {
        BookingStatus.COMPLETED,
        BookingStatus.CANCELLED,
        BookingStatus.NO_SHOW,
    },
    BookingStatus.CHECKED_IN: {BookingStatus.COMPLETED},
}


def resolve_status(*, stored: Booking | None, requested_status: str) -> str:
    """Return the status to store for a spa's request, or raise `invalid_transition`."""
    if stored is None:
        if requested_status == BookingStatus.CHECKED_IN:
            raise ApiError(Reason.INVALID_TRANSITION, "A new booking cannot be checked_in.")
        return requested_status

    # A spa that has not yet learned of a check-in still sends `confirmed`.
    if stored.checked_in_at and requested_status == BookingStatus.CONFIRMED:
        return stored.status

    if requested_status not in {stored.status, *SPA_TRANSITIONS.get(stored.status, ())}:
        raise ApiError(
            Reason.INVALID_TRANSITION,
            f"`status` cannot change from {stored.status} to {requested_status}.",
        )
    return requested_status
