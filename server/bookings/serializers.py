from rest_framework import serializers

from bookings.models import BookingStatus, CheckInMethod
from core.fields import InstantField, MoneyField
from core.serializers import ColumnListSerializer, ResponseSerializer


class BookingSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    spa_id = serializers.UUIDField()
    client_display_name = serializers.CharField()
    service_name = serializers.CharField()
    service_date = serializers.DateField(format=None)
    start_at = InstantField()
    duration_min = serializers.IntegerField()
    price_amount = MoneyField()
    currency = serializers.CharField()
    status = serializers.ChoiceField(BookingStatus.choices)
    room = serializers.CharField()
    notes = serializers.CharField()
    check_in_required = serializers.BooleanField()
    check_in_opens_at = InstantField()
    check_in_closes_at = InstantField()
    checked_in_at = InstantField(allow_null=True)
    check_in_method = serializers.ChoiceField(CheckInMethod.choices, allow_null=True)


class PartnerBookingSerializer(BookingSerializer):
    external_id = serializers.CharField()
    therapist_id = serializers.UUIDField()
    client_id = serializers.CharField()


class BookingListSerializer(ResponseSerializer):
    results = ColumnListSerializer(child=BookingSerializer())
