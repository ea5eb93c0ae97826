from rest_framework import serializers

from core.fields import InstantField
from core.serializers import ResponseSerializer


class ReviewSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    booking_id = serializers.UUIDField()
    service_name = serializers.CharField()
    rating = serializers.IntegerField()
    comment = serializers.CharField()
    created_at = InstantField()


class ReviewPageSerializer(ResponseSerializer):
    """The average and the counts cover all of the therapist's reviews, whatever the filter."""

    average_rating = serializers.FloatField(allow_null=True)
    review_count = serializers.IntegerField()
    rating_counts = serializers.DictField(
        child=serializers.IntegerField(), help_text='Keyed by rating, from "1" to "5".'
    )
    results = ReviewSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
