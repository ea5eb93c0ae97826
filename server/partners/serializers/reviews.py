from rest_framework import serializers

from reviews.models import MAX_RATING, MIN_RATING

MAX_COMMENT_LENGTH = 2000


class NewReviewSerializer(serializers.Serializer):
    booking_id = serializers.UUIDField()
    rating = serializers.IntegerField(min_value=MIN_RATING, max_value=MAX_RATING)
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH, required=False, allow_blank=True)
