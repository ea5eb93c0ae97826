"""The console's buttons. Those that act as a partner call the same service as the partner API."""

import random
from collections.abc import Callable
from datetime import timedelta
from functools import partial

from django.db import transaction
from django.utils import timezone

from bookings.models import OPEN_STATUSES, Booking, BookingStatus
from bookings.services import update_booking
from checkin.qr_payload import encode_qr_payload
from checkin.services import check_in_by_scan
from core.errors import ApiError, Reason
from core.rate_limits import lock_attempt_log
from dev.sample_bookings import create_sample_booking
from dev.sample_data import REVIEWS, SERVICES
from memberships.services import decide_membership
from reviews.services import create_review
from sos.models import SosAlert
from sos.services import acknowledge_alert
from spas.models import Membership, MembershipStatus
from therapists.models import PriorityStatus
from therapists.services import set_priority_status

MAX_SERVICE_DURATION = timedelta(minutes=max(service.duration_min for service in SERVICES))


def set_membership_status(membership_id: str, status: MembershipStatus) -> None:
    decide_membership(membership=Membership.objects.get(id=membership_id), status=status)


def assign_booking(membership_id: str) -> None:
    """Assign a booking at the therapist's first free time, at least 10 minutes from now."""
    membership = Membership.objects.get(id=membership_id)
    bookings = membership.therapist.bookings
    start_at = timezone.now().replace(second=0, microsecond=0) + timedelta(minutes=10)
    for booking in bookings.filter(status__in=OPEN_STATUSES).order_by("start_at"):
        if booking.start_at < start_at + MAX_SERVICE_DURATION:
            start_at = max(start_at, booking.end_at)
    create_sample_booking(membership=membership, index=bookings.count(), start_at=start_at)


def set_booking_status(booking_id: str, status: BookingStatus) -> None:
    update_booking(booking=Booking.objects.get(id=booking_id), status=status)


def postpone_booking(booking_id: str) -> None:
    booking = Booking.objects.get(id=booking_id)
    update_booking(booking=booking, start_at=booking.start_at + timedelta(minutes=15))


def scan_qr_code(booking_id: str) -> None:
    booking = Booking.objects.get(id=booking_id)
    token = booking.therapist.check_in_tokens.filter(spa=booking.spa).order_by("created_at").last()
    if token is None:
        raise ApiError(Reason.NOT_FOUND, "No QR token exists. Open the QR sheet in the app first.")
    check_in_by_scan(
        qr_payload=encode_qr_payload(token), client_id=booking.client_id, booking_id=booking.id
    )


def expire_qr_codes(membership_id: str) -> None:
    therapist = Membership.objects.get(id=membership_id).therapist
    therapist.check_in_tokens.update(expires_at=timezone.now())


def post_review(membership_id: str) -> None:
    membership = Membership.objects.get(id=membership_id)
    booking = membership.therapist.bookings.filter(
        spa=membership.spa, status=BookingStatus.COMPLETED, review=None
    ).first()
    if booking is None:
        raise ApiError(Reason.NOT_FOUND, "No completed booking is without a review.")
    rating, comment = random.choice(REVIEWS)
    create_review(booking=booking, rating=rating, comment=comment)


def toggle_pending_refund(membership_id: str) -> None:
    therapist = Membership.objects.get(id=membership_id).therapist
    is_pending = therapist.priority_status == PriorityStatus.REFUND_PENDING
    set_priority_status(
        therapist_id=therapist.pk,
        priority_status=PriorityStatus.NONE if is_pending else PriorityStatus.REFUND_PENDING,
    )


def acknowledge_sos(alert_id: str) -> None:
    acknowledge_alert(alert=SosAlert.objects.get(id=alert_id))


@transaction.atomic
def clear_sign_in_limits(phone: str) -> None:
    """Delete the code requests and the failed verifications that are counted for `phone`."""
    for action in ("send_sign_in_code", "verify_sign_in_code"):
        lock_attempt_log(action=action, subject=phone).delete()


ACTIONS: dict[str, Callable[[str], None]] = {
    "approve_membership": partial(set_membership_status, status=MembershipStatus.APPROVED),
    "reject_membership": partial(set_membership_status, status=MembershipStatus.REJECTED),
    "remove_membership": partial(set_membership_status, status=MembershipStatus.REMOVED),
    "assign_booking": assign_booking,
    "confirm_booking": partial(set_booking_status, status=BookingStatus.CONFIRMED),
    "cancel_booking": partial(set_booking_status, status=BookingStatus.CANCELLED),
    "complete_booking": partial(set_booking_status, status=BookingStatus.COMPLETED),
    "postpone_booking": postpone_booking,
    "scan_qr_code": scan_qr_code,
    "expire_qr_codes": expire_qr_codes,
    "post_review": post_review,
    "toggle_pending_refund": toggle_pending_refund,
    "acknowledge_sos": acknowledge_sos,
    "clear_sign_in_limits": clear_sign_in_limits,
}
