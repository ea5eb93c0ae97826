from django.utils import timezone
from rest_framework import serializers

from checkin.models import CheckInToken
from checkin.qr_payload import encode_qr_payload
from core.fields import CodeField, InstantField
from core.serializers import ResponseSerializer


class NewCheckInTokenSerializer(serializers.Serializer):
    spa_id = serializers.UUIDField()


class CheckInCodeSerializer(serializers.Serializer):
    code = CodeField()


class CheckInTokenSerializer(ResponseSerializer):
    qr_payload = serializers.SerializerMethodField()
    issued_at = InstantField(source="created_at")
    expires_at = InstantField()
    expires_in_ms = serializers.SerializerMethodField()

    def get_qr_payload(self, token: CheckInToken) -> str:
        return encode_qr_payload(token)

    def get_expires_in_ms(self, token: CheckInToken) -> int:
        """The remaining lifetime, for a countdown that is independent of the device's clock."""
        return int((token.expires_at - timezone.now()).total_seconds() * 1000)
