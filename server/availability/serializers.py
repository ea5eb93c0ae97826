from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from availability.models import WEEKDAYS
from availability.selectors import get_earliest_current_date
from availability.services import DayInput
from core.fields import BoundedDateField
from core.serializers import ResponseSerializer

MAX_RANGES_PER_DAY = 12


class ClockTimeField(serializers.RegexField):
    """`HH:mm`. The hour's leading zero is optional on input."""

    def __init__(self, **kwargs: Any) -> None:
        error_messages = {"invalid": "Expected a time as HH:mm, such as 09:00."}
        super().__init__(r"^[0-9]{1,2}:[0-5][0-9]$", error_messages=error_messages, **kwargs)

    def run_validation(self, data: Any = empty) -> str:
        # Padding follows the pattern check, which a padded `:30` would pass.
        return str(super().run_validation(data)).zfill(len("HH:mm"))


class TimeRangeSerializer(serializers.Serializer):
    start = ClockTimeField()
    end = ClockTimeField(help_text="24:00 is midnight at the end of the day.")


class DayInputSerializer(serializers.Serializer):
    weekday = serializers.IntegerField(min_value=0, max_value=6, help_text="0 is Monday.")
    day_off = serializers.BooleanField()
    ranges = serializers.ListField(child=TimeRangeSerializer(), max_length=MAX_RANGES_PER_DAY)


class WeekInputSerializer(serializers.Serializer):
    days = serializers.ListField(child=DayInputSerializer(), min_length=7, max_length=7)

    def validate_days(self, days: list[DayInput]) -> list[DayInput]:
        if {day["weekday"] for day in days} != set(WEEKDAYS):
            raise serializers.ValidationError("Expected each weekday from 0 to 6 once.")
        return days


class AvailabilityDaySerializer(ResponseSerializer, DayInputSerializer):
    """A day off has no ranges."""


class AvailabilitySerializer(ResponseSerializer):
    days = AvailabilityDaySerializer(many=True)


class OverrideInputSerializer(serializers.Serializer):
    start_date = BoundedDateField()
    end_date = BoundedDateField(help_text="Inclusive.")
    ranges = serializers.ListField(
        child=TimeRangeSerializer(),
        max_length=MAX_RANGES_PER_DAY,
        help_text="Empty for time off. Otherwise the hours of a single date.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < max(attrs["start_date"], get_earliest_current_date()):
            raise serializers.ValidationError(
                {"end_date": "Must not precede `startDate` or today."}
            )
        if attrs["ranges"] and attrs["start_date"] != attrs["end_date"]:
            raise serializers.ValidationError(
                {"ranges": "Requires `endDate` to equal `startDate`."}
            )
        return attrs


class OverrideConflictInputSerializer(OverrideInputSerializer):
    replaced_id = serializers.UUIDField(
        required=False, help_text="The override that this one would replace."
    )


class AvailabilityOverrideSerializer(ResponseSerializer, OverrideInputSerializer):
    id = serializers.UUIDField()


class AvailabilityOverrideListSerializer(ResponseSerializer):
    results = AvailabilityOverrideSerializer(many=True)
