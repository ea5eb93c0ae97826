"""Validates and stores what a spa sends about a booking."""

from dataclasses import asdict, dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction

from bookings.events import publish_booking_change
from bookings.models import OPEN_STATUSES, Booking, BookingStatus
from bookings.times import compute_booking_times
from bookings.transitions import resolve_status
from core.errors import ApiError, Reason
from core.hashing import compute_keyed_hash
from core.redaction import redact_contact_details
from spas.models import Spa
from spas.selectors import get_approved_memberships
from therapists.services import lock_therapists


@dataclass(frozen=True, kw_only=True)
class BookingInput:
    therapist_id: UUID
    client_id: str
    client_display_name: str
    service_name: str
    start_at: datetime
    duration_min: int
    price_amount: Decimal
    currency: str
    status: str
    room: str = ""
    notes: str = ""
    check_in_required: bool = False
    check_in_code: str | None = None


@transaction.atomic
def upsert_booking(*, spa: Spa, external_id: str, booking_input: BookingInput) -> Booking:
    """Create or update the spa's booking `external_id`. A repeated call changes nothing."""
    _lock_spa(spa)
    matching_bookings = Booking.objects.filter(spa=spa, external_id=external_id)
    stored_therapist_ids = matching_bookings.values_list("therapist_id", flat=True)
    lock_therapists(therapist_ids=[booking_input.therapist_id, *stored_therapist_ids])

    stored = matching_bookings.first()
    fields = _build_booking_fields(spa=spa, stored=stored, booking_input=booking_input)
    if stored and all(getattr(stored, name) == value for name, value in fields.items()):
        return stored

    _check_assignment(spa=spa, stored=stored, therapist_id=booking_input.therapist_id)
    _check_overlap(stored=stored, fields=fields)
    booking, _ = Booking.objects.update_or_create(spa=spa, external_id=external_id, defaults=fields)
    publish_booking_change(previous=stored, booking=booking)
    return booking


@transaction.atomic
def update_booking(*, booking: Booking, **changes: Any) -> Booking:
    """Change some fields of `BookingInput`, under the rules of `upsert_booking`."""
    _lock_spa(booking.spa)
    booking.refresh_from_db()
    # The code is stored only as a hash. Omitting it keeps that hash.
    field_names = BookingInput.__annotations__.keys() - {"check_in_code"}
    booking_input = BookingInput(**{name: getattr(booking, name) for name in field_names} | changes)
    return upsert_booking(
        spa=booking.spa, external_id=booking.external_id, booking_input=booking_input
    )


def hash_check_in_code(code: str) -> str:
    return compute_keyed_hash(purpose="check_in_code", value=code)


def _lock_spa(spa: Spa) -> None:
    """Serialize the spa's booking writes. A booking that is being created has no row to lock."""
    Spa.objects.select_for_update(no_key=True).get(id=spa.id)


def _build_booking_fields(
    *, spa: Spa, stored: Booking | None, booking_input: BookingInput
) -> dict[str, Any]:
    fields = asdict(booking_input)
    del fields["check_in_code"]
    for name in ("client_display_name", "notes"):
        fields[name] = redact_contact_details(fields[name], country_code=spa.country_code)
    return {
        **fields,
        **compute_booking_times(
            start_at=booking_input.start_at,
            duration_min=booking_input.duration_min,
            zone=spa.zone_info,
        ),
        "status": resolve_status(stored=stored, requested_status=booking_input.status),
        "check_in_code_hash": _resolve_code_hash(stored=stored, booking_input=booking_input),
    }


def _resolve_code_hash(*, stored: Booking | None, booking_input: BookingInput) -> str:
    if not booking_input.check_in_required:
        return ""
    if booking_input.check_in_code:
        return hash_check_in_code(booking_input.check_in_code)
    if stored and stored.check_in_code_hash:
        return stored.check_in_code_hash
    message = "`checkInCode` is required when `checkInRequired` is true."
    raise ApiError(Reason.INVALID_INPUT, message, field_errors={"checkInCode": [message]})


def _check_assignment(*, spa: Spa, stored: Booking | None, therapist_id: UUID) -> None:
    if stored and stored.therapist_id == therapist_id:
        return
    if stored and (stored.checked_in_at or stored.status == BookingStatus.COMPLETED):
        raise ApiError(
            Reason.INVALID_TRANSITION, f"`therapistId` of a {stored.status} booking cannot change."
        )
    if not get_approved_memberships(therapist_id=therapist_id).filter(spa=spa).exists():
        raise ApiError(
            Reason.THERAPIST_NOT_APPROVED, f"Therapist {therapist_id} is not approved at this spa."
        )


def _check_overlap(*, stored: Booking | None, fields: dict[str, Any]) -> None:
    overlapping_bookings = Booking.objects.filter(
        therapist_id=fields["therapist_id"],
        status__in=OPEN_STATUSES,
        start_at__lt=fields["end_at"],
        end_at__gt=fields["start_at"],
    )
    if stored:
        overlapping_bookings = overlapping_bookings.exclude(id=stored.id)
    if fields["status"] in OPEN_STATUSES and overlapping_bookings.exists():
        # The other booking can belong to another spa, so the detail does not describe it.
        raise ApiError(Reason.OVERLAPPING_BOOKING, "The therapist is not free at `startAt`.")
