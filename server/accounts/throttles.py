"""Throttles over locked database rows. DRF's cache-based ones miscount concurrent requests."""

from datetime import timedelta
from typing import cast

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.serializers import PhoneSerializer
from core.errors import ApiError, Reason
from core.rate_limits import RateLimit, lock_attempt_log, record_attempt
from core.validation import validate_body

RESEND_INTERVAL_SEC = 60
MAX_RESENDS_PER_HOUR = 5

RESEND_LIMITS = {
    Reason.RESEND_LIMIT_EXCEEDED: RateLimit(1 + MAX_RESENDS_PER_HOUR, timedelta(hours=1)),
    Reason.RESEND_INTERVAL_NOT_ELAPSED: RateLimit(1, timedelta(seconds=RESEND_INTERVAL_SEC)),
}


class IpAddressThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: APIView) -> bool:
        count_ip_address_request(request)
        return True


class ResendThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: APIView) -> bool:
        count_code_request(validate_body(request, PhoneSerializer)["phone"])
        return True


def count_ip_address_request(request: HttpRequest) -> None:
    """Record a sign-in request of the client's address, or raise if it exceeds the limit."""
    limit = RateLimit(settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR, timedelta(hours=1))
    _count_request(
        action="sign_in_request",
        subject=str(BaseThrottle().get_ident(cast(Request, request))),
        limits={Reason.RATE_LIMIT_EXCEEDED: limit},
    )


def count_code_request(phone: str) -> None:
    """Record a code request for `phone`, or raise if it exceeds a limit."""
    _count_request(action="send_sign_in_code", subject=phone, limits=RESEND_LIMITS)


@transaction.atomic
def _count_request(*, action: str, subject: str, limits: dict[Reason, RateLimit]) -> None:
    """Record one request, or raise with the reason of the first of `limits` that it exceeds."""
    log = lock_attempt_log(action=action, subject=subject)
    for reason, limit in limits.items():
        if wait_sec := limit.get_wait_sec(log):
            detail = f"The limit is {limit.max_count} per {limit.window.total_seconds():.0f} s."
            raise ApiError(reason, detail, retry_after_sec=wait_sec)
    record_attempt(log)
