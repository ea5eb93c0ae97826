import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from bookings.models import Booking, BookingStatus, CheckInMethod
from bookings.selectors import get_visible_bookings
from bookings.services import check_in_booking, hash_check_in_code
from checkin.models import CheckInToken
from checkin.qr_payload import decode_qr_payload
from core.errors import ApiError, Reason
from core.models import AttemptLog
from core.rate_limits import Lockout, lock_attempt_log, record_attempt
from spas.selectors import get_member_spa
from therapists.services import lock_therapist

TOKEN_LIFETIME = timedelta(minutes=15)
# The app's countdown ends up to one request timeout early, and it must then get a new token.
TOKEN_REUSE_MARGIN = timedelta(seconds=20)
CODE_ENTRY_LOCKOUT = Lockout(5, timedelta(minutes=10))


@transaction.atomic
def issue_check_in_token(*, therapist_id: UUID, spa_id: UUID) -> CheckInToken:
    """Return the therapist's unexpired token for the spa, or a new one."""
    therapist = lock_therapist(therapist_id=therapist_id)
    spa = get_member_spa(therapist_id=therapist_id, spa_id=spa_id)
    now = timezone.now()
    tokens = therapist.check_in_tokens.filter(spa=spa, expires_at__gt=now + TOKEN_REUSE_MARGIN)
    return tokens.first() or therapist.check_in_tokens.create(
        spa=spa, nonce=secrets.token_urlsafe(9), created_at=now, expires_at=now + TOKEN_LIFETIME
    )


@transaction.atomic
def check_in_by_scan(*, qr_payload: str, client_id: str, booking_id: UUID | None = None) -> Booking:
    token = decode_qr_payload(qr_payload)
    lock_therapist(therapist_id=token.therapist_id)
    matches = _get_bookings_in_window(token.therapist_id).filter(
        spa_id=token.spa_id, client_id=client_id
    )
    if booking_id:
        matches = matches.filter(id=booking_id)

    booking = _check_in_single_match(matches, CheckInMethod.QR)
    if booking is None:
        raise ApiError(Reason.NO_ELIGIBLE_BOOKING, "`clientId` has no booking open for check-in.")
    return booking


def check_in_by_code(*, therapist_id: UUID, code: str) -> Booking:
    # The refusal is raised after the block, so that the failed attempt is committed.
    with transaction.atomic(durable=True):
        lock_therapist(therapist_id=therapist_id)
        failures = lock_attempt_log(action="enter_check_in_code", subject=str(therapist_id))
        _check_lockout(failures)

        matches = _get_bookings_in_window(therapist_id).filter(
            check_in_required=True, check_in_code_hash=hash_check_in_code(code)
        )
        if booking := _check_in_single_match(matches, CheckInMethod.CODE):
            return booking
        record_attempt(failures)

    _check_lockout(failures)
    raise ApiError(Reason.INVALID_CHECK_IN_CODE, "`code` matches no booking open for check-in.")


def _get_bookings_in_window(therapist_id: UUID) -> QuerySet[Booking]:
    now = timezone.now()
    one_day = timedelta(days=1)
    return get_visible_bookings(therapist_id=therapist_id).filter(
        # Implied by the window in every time zone; it lets the query use the schedule index.
        service_date__range=(now.date() - one_day, now.date() + one_day),
        check_in_opens_at__lte=now,
        check_in_closes_at__gt=now,
    )


def _check_in_single_match(matches: QuerySet[Booking], method: CheckInMethod) -> Booking | None:
    """Check in the one confirmed match. With none, a checked-in match marks a repeated request."""
    confirmed_bookings = list(matches.filter(status=BookingStatus.CONFIRMED))
    if not confirmed_bookings:
        return matches.filter(status=BookingStatus.CHECKED_IN).order_by("checked_in_at").last()
    if len(confirmed_bookings) > 1:
        raise ApiError(
            Reason.AMBIGUOUS_BOOKING, f"{len(confirmed_bookings)} bookings match; expected one."
        )
    check_in_booking(booking=confirmed_bookings[0], method=method)
    return confirmed_bookings[0]


def _check_lockout(failures: AttemptLog) -> None:
    if wait_sec := CODE_ENTRY_LOCKOUT.get_wait_sec(failures):
        raise ApiError(
            Reason.CODE_ENTRY_LOCKED,
            f"Code entry is locked after {CODE_ENTRY_LOCKOUT.failure_count} wrong codes.",
            retry_after_sec=wait_sec,
        )
