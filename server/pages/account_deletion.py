"""The web pages on which a therapist deletes their account without the app."""

import math

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_POST
from phonenumbers import normalize_digits_only

from accounts.models import User
from accounts.phone_validation import parse_sign_in_phone
from accounts.services import consume_sign_in_code, send_sign_in_code
from accounts.throttles import count_code_request, count_ip_address_request
from core.errors import ApiError, Reason
from profiles.selectors import get_deletion_blockers
from profiles.services import delete_account

CONFIRMATION_WORD = "DELETE"
PHONE_TEMPLATE = "pages/delete_account_phone.html"
CODE_TEMPLATE = "pages/delete_account_code.html"


@never_cache
def request_deletion_code(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render(request, PHONE_TEMPLATE)
    try:
        count_ip_address_request(request)
        phone = parse_sign_in_phone(request.POST.get("phone", ""))
        count_code_request(phone)
        send_sign_in_code(phone=phone)
    except ApiError as error:
        return _render_refusal(request, PHONE_TEMPLATE, error)
    return render(request, CODE_TEMPLATE, {"values": {"phone": phone}})


@never_cache
@require_POST
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    try:
        phone = _verify_confirmation(request)
    except ApiError as error:
        return _render_refusal(request, CODE_TEMPLATE, error)

    user = User.objects.filter(phone=phone).first()
    if user is None:
        return render(request, "pages/delete_account_done.html", {"had_account": False})
    try:
        delete_account(user=user)
    except ApiError as error:
        context = {"blockers": get_deletion_blockers(therapist=user.therapist)}
        status = error.reason.status_code
        return render(request, "pages/delete_account_blocked.html", context, status=status)
    return render(request, "pages/delete_account_done.html", {"had_account": True})


def _verify_confirmation(request: HttpRequest) -> str:
    """Return the phone number whose code and confirmation word the form contains, or raise."""
    count_ip_address_request(request)
    if request.POST.get("confirmation", "").strip().upper() != CONFIRMATION_WORD:
        raise ApiError(Reason.INVALID_INPUT, f"`confirmation` must be {CONFIRMATION_WORD}.")
    phone = parse_sign_in_phone(request.POST.get("phone", ""))
    consume_sign_in_code(phone=phone, code=normalize_digits_only(request.POST.get("code", "")))
    return phone


def _render_refusal(request: HttpRequest, template_name: str, error: ApiError) -> HttpResponse:
    context = {
        "values": request.POST,
        "reason": error.reason.value,
        "wait_min": math.ceil((error.retry_after_sec or 0) / 60),
    }
    return render(request, template_name, context, status=error.reason.status_code)
