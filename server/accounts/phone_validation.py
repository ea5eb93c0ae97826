import phonenumbers
from django.conf import settings

from core.errors import ApiError, Reason
from core.phone_numbers import normalize_phone_number


def parse_sign_in_phone(text: str) -> str:
    """Return the E.164 form of a number that may sign in, or raise."""
    phone = normalize_phone_number(text)
    if phone is None:
        raise ApiError(Reason.INVALID_PHONE, "`phone` is not a valid international number.")

    country_code = phonenumbers.region_code_for_number(phonenumbers.parse(phone))
    if settings.SIGN_IN_COUNTRY_CODES and country_code not in settings.SIGN_IN_COUNTRY_CODES:
        raise ApiError(
            Reason.COUNTRY_NOT_SUPPORTED, f"Sign-in is not enabled for country {country_code}."
        )
    return phone
