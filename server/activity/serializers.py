from rest_framework import serializers

from activity.models import ACTIVITY_TYPES
from core.fields import InstantField
from core.serializers import ResponseSerializer


class ActivityEntrySerializer(ResponseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(ACTIVITY_TYPES)
    record_id = serializers.UUIDField(help_text="The membership, booking or review.")
    spa_name = serializers.CharField(source="spa.name")
    spa_timezone = serializers.CharField(source="spa.timezone")
    service_name = serializers.CharField(help_text="Empty for a membership.")
    start_at = InstantField(allow_null=True, help_text="Set for a booking.")
    previous_start_at = InstantField(allow_null=True, help_text="Set for a moved booking.")
    rating = serializers.IntegerField(allow_null=True, help_text="Set for a review.")
    is_read = serializers.BooleanField()
    created_at = InstantField()


class ActivityPageSerializer(ResponseSerializer):
    unread_count = serializers.IntegerField()
    results = ActivityEntrySerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class ReadMarkerSerializer(serializers.Serializer):
    newest_entry_id = serializers.UUIDField()
