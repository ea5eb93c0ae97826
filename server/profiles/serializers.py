from rest_framework import serializers

from core.fields import InstantField, SingleLineField
from therapists.models import MAX_NAME_LENGTH, PriorityStatus
from therapists.serializers import PublicProfileSerializer


class SignUpSerializer(serializers.Serializer):
    display_name = SingleLineField(max_length=MAX_NAME_LENGTH)
    age_confirmed = serializers.BooleanField()
    terms_version = serializers.CharField()

    def validate_age_confirmed(self, is_confirmed: bool) -> bool:
        if not is_confirmed:
            raise serializers.ValidationError("Must be true: therapists are at least 18 years old.")
        return is_confirmed


class TherapistSerializer(PublicProfileSerializer):
    """A therapist's own profile."""

    phone = serializers.CharField(source="user.phone")
    age_confirmed_at = InstantField()
    terms_version = serializers.CharField()
    priority_status = serializers.ChoiceField(PriorityStatus.choices)
    created_at = InstantField()
