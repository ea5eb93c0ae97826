from rest_framework import serializers

from accounts.phone_validation import parse_sign_in_phone
from core.fields import CodeField
from core.serializers import ResponseSerializer
from notifications.events import EventType


class PhoneSerializer(serializers.Serializer):
    phone = serializers.CharField()

    def validate_phone(self, text: str) -> str:
        return parse_sign_in_phone(text)


class CodeVerificationSerializer(PhoneSerializer):
    code = CodeField()


class SentCodeSerializer(ResponseSerializer):
    resend_after_sec = serializers.IntegerField()


class AccessTokenSerializer(ResponseSerializer):
    access_token = serializers.CharField()


class SignInSerializer(AccessTokenSerializer):
    has_profile = serializers.BooleanField()
    therapist_id = serializers.UUIDField(help_text="The id that the profile has or will have.")


class LiveEventSerializer(ResponseSerializer):
    type = serializers.ChoiceField(EventType.choices)
    id = serializers.UUIDField(help_text="The record that changed.")
