from django.http import HttpRequest, JsonResponse

from core.phone_numbers import normalize_phone_number
from dev.sms import read_sent_messages


def list_sent_sms(request: HttpRequest) -> JsonResponse:
    # An unencoded `+` in a query string arrives as a space.
    phone = normalize_phone_number("+" + request.GET.get("phone", "").lstrip(" +"))
    return JsonResponse({"results": read_sent_messages(to=phone) if phone else []})
