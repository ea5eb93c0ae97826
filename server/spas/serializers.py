from zoneinfo import available_timezones

import phonenumbers
from rest_framework import serializers

from core.fields import CurrencyField, PhoneNumberField, SingleLineField
from core.serializers import ResponseSerializer

MAX_MANAGER_COUNT = 20
# These two files are in the time zone directory, but phones do not know them as zones.
TIMEZONE_NAMES = available_timezones() - {"Factory", "localtime"}


class SpaManagerSerializer(serializers.Serializer):
    name = SingleLineField(max_length=80)
    phone = PhoneNumberField()
    email = serializers.EmailField(max_length=254)


class NewSpaSerializer(serializers.Serializer):
    name = SingleLineField(max_length=120)
    city = SingleLineField(max_length=120)
    address = SingleLineField(max_length=240, required=False, allow_blank=True)
    country_code = serializers.CharField(help_text="ISO 3166-1 alpha-2, such as US.")
    timezone = serializers.CharField(help_text="IANA name, such as America/Chicago.")
    currency = CurrencyField()
    emergency_phone_number = serializers.CharField(help_text="As dialed locally, such as 911.")
    front_desk_phone_number = PhoneNumberField(required=False, allow_blank=True)
    managers = serializers.ListField(
        child=SpaManagerSerializer(), min_length=1, max_length=MAX_MANAGER_COUNT
    )

    def validate_country_code(self, country_code: str) -> str:
        if country_code.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise serializers.ValidationError("Expected an ISO 3166-1 alpha-2 code, such as US.")
        return country_code.upper()

    def validate_timezone(self, name: str) -> str:
        if name not in TIMEZONE_NAMES:
            raise serializers.ValidationError("Expected an IANA name, such as America/Chicago.")
        return name

    def validate_emergency_phone_number(self, text: str) -> str:
        digits = phonenumbers.normalize_digits_only(text)
        if not 2 <= len(digits) <= 15:
            raise serializers.ValidationError(f"Expected 2 to 15 digits, got {len(digits)}.")
        return f"+{digits}" if text.startswith("+") else digits


class SpaSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    city = serializers.CharField()
    address = serializers.CharField()
    country_code = serializers.CharField()
    timezone = serializers.CharField()
    currency = serializers.CharField()
    emergency_phone_number = serializers.CharField()
    front_desk_phone_number = serializers.CharField()
    active = serializers.BooleanField()


class SpaPageSerializer(ResponseSerializer):
    results = SpaSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
