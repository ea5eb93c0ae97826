from enum import StrEnum
from typing import Self


class Reason(StrEnum):
    """The machine-readable cause of a refusal, with its HTTP status code."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    # Any route
    INVALID_INPUT = "invalid_input", 400
    NOT_AUTHENTICATED = "not_authenticated", 401
    PERMISSION_DENIED = "permission_denied", 403
    PROFILE_REQUIRED = "profile_required", 403
    MEMBERSHIP_REQUIRED = "membership_required", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    NOT_ACCEPTABLE = "not_acceptable", 406
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", 415
    UPGRADE_REQUIRED = "upgrade_required", 426
    RATE_LIMIT_EXCEEDED = "rate_limit_exceeded", 429
    SERVER_ERROR = "server_error", 500

    # Sign-in
    INVALID_PHONE = "invalid_phone", 400
    COUNTRY_NOT_SUPPORTED = "country_not_supported", 400
    INVALID_SIGN_IN_CODE = "invalid_sign_in_code", 400
    SIGN_IN_CODE_EXPIRED = "sign_in_code_expired", 400
    ACCOUNT_SUSPENDED = "account_suspended", 403
    RESEND_INTERVAL_NOT_ELAPSED = "resend_interval_not_elapsed", 429
    RESEND_LIMIT_EXCEEDED = "resend_limit_exceeded", 429
    ATTEMPT_LIMIT_EXCEEDED = "attempt_limit_exceeded", 429
    SMS_UNAVAILABLE = "sms_unavailable", 503

    # Profile
    PROFILE_EXISTS = "profile_exists", 409
    TERMS_OUTDATED = "terms_outdated", 409
    INVALID_IMAGE = "invalid_image", 400
    DELETION_BLOCKED = "deletion_blocked", 409

    # Availability
    INVALID_RANGE = "invalid_range", 400
    OVERLAPPING_RANGES = "overlapping_ranges", 400
    OVERLAPPING_OVERRIDE = "overlapping_override", 409
    OVERRIDE_LIMIT_EXCEEDED = "override_limit_exceeded", 409

    # Memberships and bookings
    DUPLICATE_REQUEST = "duplicate_request", 409
    MEMBERSHIP_EXISTS = "membership_exists", 409
    ACTIVE_BOOKINGS_EXIST = "active_bookings_exist", 409
    THERAPIST_NOT_APPROVED = "therapist_not_approved", 409
    OVERLAPPING_BOOKING = "overlapping_booking", 409
    INVALID_TRANSITION = "invalid_transition", 409

    # Check-in
    INVALID_CHECK_IN_CODE = "invalid_check_in_code", 400
    INVALID_QR_PAYLOAD = "invalid_qr_payload", 400
    QR_TOKEN_EXPIRED = "qr_token_expired", 409
    NO_ELIGIBLE_BOOKING = "no_eligible_booking", 409
    AMBIGUOUS_BOOKING = "ambiguous_booking", 409
    CODE_ENTRY_LOCKED = "code_entry_locked", 429

    # Reviews
    REVIEW_EXISTS = "review_exists", 409
    BOOKING_NOT_COMPLETED = "booking_not_completed", 409

    # SOS
    SOS_ALREADY_ACTIVE = "sos_already_active", 409
    SOS_CLOSED = "sos_closed", 409


class ApiError(Exception):
    """A refusal. `detail` is for developers; the app shows its own text for `reason`."""

    def __init__(
        self,
        reason: Reason,
        detail: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.reason = reason
        self.detail = detail
        self.field_errors = field_errors
        self.retry_after_sec = retry_after_sec
