import phonenumbers
from django.conf import settings
from rest_framework import serializers

from core.errors import ApiError, Reason
from core.fields import CodeField
from core.phone_numbers import normalize_phone_number
from core.serializers import ResponseSerializer


class PhoneSerializer(serializers.Serializer):
    phone = serializers.CharField()

    def validate_phone(self, text: str) -> str:
        phone = normalize_phone_number(text)
        if phone is None:
            raise ApiError(Reason.INVALID_PHONE, "`phone` is not a valid international number.")

        country_code = phonenumbers.region_code_for_number(phonenumbers.parse(phone))
        if settings.SIGN_IN_COUNTRY_CODES and country_code not in settings.SIGN_IN_COUNTRY_CODES:
            raise ApiError(
                Reason.COUNTRY_NOT_SUPPORTED, f"Sign-in is not enabled for country {country_code}."
            )
        return phone


class CodeVerificationSerializer(PhoneSerializer):
    code = CodeField()


class SentCodeSerializer(ResponseSerializer):
    resend_after_sec = serializers.IntegerField()


class AccessTokenSerializer(ResponseSerializer):
    access_token = serializers.CharField()


class SignInSerializer(AccessTokenSerializer):
    has_profile = serializers.BooleanField()
    therapist_id = serializers.UUIDField(help_text="The id that the profile has or will have.")
