from rest_framework import serializers

from bookings.models import BookingStatus
from core.fields import CodeField, CurrencyField, InstantField, MoneyField, SingleLineField

MAX_DURATION_MIN = 24 * 60
MAX_NOTES_LENGTH = 2000


class BookingInputSerializer(serializers.Serializer):
    therapist_id = serializers.UUIDField()
    client_id = serializers.CharField(max_length=100)
    client_display_name = SingleLineField(max_length=80)
    service_name = SingleLineField(max_length=120)
    start_at = InstantField()
    duration_min = serializers.IntegerField(min_value=1, max_value=MAX_DURATION_MIN)
    price_amount = MoneyField()
    currency = CurrencyField()
    status = serializers.ChoiceField(BookingStatus.choices)
    room = SingleLineField(max_length=60, required=False, allow_blank=True)
    notes = serializers.CharField(max_length=MAX_NOTES_LENGTH, required=False, allow_blank=True)
    check_in_required = serializers.BooleanField()
    check_in_code = CodeField(required=False, allow_null=True)


class ScanSerializer(serializers.Serializer):
    qr_payload = serializers.CharField()
    client_id = serializers.CharField(max_length=100)
    booking_id = serializers.UUIDField(required=False, allow_null=True)
