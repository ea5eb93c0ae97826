from rest_framework import serializers

from core.fields import MoneyField
from core.serializers import ResponseSerializer
from therapists.models import Language


class RevenueSerializer(ResponseSerializer):
    amount = MoneyField()
    currency = serializers.CharField()


class TotalsSerializer(ResponseSerializer):
    served_count = serializers.IntegerField()
    served_minutes = serializers.IntegerField()
    revenue = RevenueSerializer(many=True, help_text="The sum of booking prices per currency.")


class WorkGroupSerializer(TotalsSerializer):
    key = serializers.CharField()


class WorkSummarySerializer(TotalsSerializer):
    """Checked-in and completed bookings. A group without any is omitted."""

    days = WorkGroupSerializer(many=True, help_text="Keyed by service date.")
    months = WorkGroupSerializer(many=True, help_text="Keyed by the first date of the month.")
    spas = WorkGroupSerializer(many=True, help_text="Keyed by spa id.")
    services = WorkGroupSerializer(many=True, help_text="Keyed by service name.")


class ExportOptionsSerializer(serializers.Serializer):
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)
    decimal_separator = serializers.ChoiceField([".", ","], default=".")


class CalendarFeedSerializer(ResponseSerializer):
    url = serializers.CharField(allow_null=True, help_text="Null while the feed is off.")
