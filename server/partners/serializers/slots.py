from rest_framework import serializers

from core.fields import BoundedDateField, InstantField
from core.serializers import ResponseSerializer
from partners.serializers.bookings import MAX_DURATION_MIN


class SlotQuerySerializer(serializers.Serializer):
    date = BoundedDateField(source="day", help_text="A date in the spa's time zone.")
    duration_min = serializers.IntegerField(min_value=1, max_value=MAX_DURATION_MIN)


class SlotSerializer(ResponseSerializer):
    therapist_id = serializers.UUIDField()
    start_at = InstantField()


class SlotListSerializer(ResponseSerializer):
    results = SlotSerializer(many=True)
