import math
from typing import Any

from rest_framework import serializers

from core.fields import InstantField
from core.serializers import ResponseSerializer
from sos.models import SosStatus

CLOSED_STATUSES = [SosStatus.RESOLVED.value, SosStatus.FALSE_ALARM.value]


class OptionalLocationSerializer(serializers.Serializer):
    lat = serializers.FloatField(min_value=-90, max_value=90, required=False, allow_null=True)
    lng = serializers.FloatField(min_value=-180, max_value=180, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Drop an incomplete location, which is no reason to refuse an alert."""
        location = {name: attrs.pop(name, None) for name in ("lat", "lng")}
        is_complete = all(value is not None and math.isfinite(value) for value in location.values())
        return attrs | location if is_complete else attrs


class NewSosAlertSerializer(OptionalLocationSerializer):
    id = serializers.UUIDField(source="alert_id", help_text="Chosen by the app.")
    spa_id = serializers.UUIDField()


class SosAlertUpdateSerializer(OptionalLocationSerializer):
    status = serializers.ChoiceField(CLOSED_STATUSES, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if ("status" in attrs) == ("lat" in attrs):
            raise serializers.ValidationError("Expected either `status`, or `lat` and `lng`.")
        return attrs


class SosAlertSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    spa_id = serializers.UUIDField()
    therapist_id = serializers.UUIDField()
    status = serializers.ChoiceField(SosStatus.choices)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    created_at = InstantField()
    delivered_at = InstantField(allow_null=True)
    acknowledged_at = InstantField(allow_null=True)
    closed_at = InstantField(allow_null=True)


class SpaSosAlertSerializer(SosAlertSerializer):
    """An alert as its spa sees it. No other response gives a spa the therapist's phone number."""

    therapist_name = serializers.CharField(source="therapist.display_name")
    therapist_phone = serializers.CharField(source="therapist.user.phone", allow_null=True)
    room = serializers.CharField()
