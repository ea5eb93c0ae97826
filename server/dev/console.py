"""The page at /dev, on which a developer acts as a spa manager or as a client."""

from datetime import timedelta
from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.views.decorators.http import require_POST

from bookings.models import OPEN_STATUSES, Booking
from bookings.services import hash_check_in_code
from core.errors import ApiError
from dev.console_actions import ACTIONS
from dev.sample_bookings import get_sample_code
from dev.sms import read_sent_messages
from sos.models import SosAlert, SosStatus
from spas.models import Membership, MembershipStatus

MESSAGE_COUNT = 5


def show_console(request: HttpRequest) -> HttpResponse:
    now = timezone.now()
    memberships = Membership.objects.select_related("therapist", "spa").order_by("-created_at")
    bookings = (
        Booking.objects.select_related("therapist", "spa")
        .filter(status__in=OPEN_STATUSES, end_at__gt=now, start_at__lt=now + timedelta(hours=12))
        .order_by("start_at")
    )
    context = {
        "error": request.GET.get("error"),
        "alerts": SosAlert.objects.filter(status=SosStatus.ACTIVE, acknowledged_at=None),
        "join_requests": memberships.filter(status=MembershipStatus.PENDING),
        "members": memberships.filter(status=MembershipStatus.APPROVED),
        "bookings_with_codes": [(booking, _find_check_in_code(booking)) for booking in bookings],
        "sms_messages": read_sent_messages()[:MESSAGE_COUNT],
    }
    return render(request, "dev/console.html", context)


@require_POST
def run_action(request: HttpRequest) -> HttpResponse:
    try:
        ACTIONS[request.POST["action"]](request.POST["id"])
    except ApiError as error:
        return redirect(f"/dev?{urlencode({'error': f'{error.reason}: {error.detail}'})}")
    return redirect("/dev")


def _find_check_in_code(booking: Booking) -> str | None:
    code = get_sample_code(booking.external_id)
    return code if hash_check_in_code(code) == booking.check_in_code_hash else None
