from uuid import UUID

from rest_framework import serializers

from core.fields import InstantField, SingleLineField
from core.serializers import ResponseSerializer
from profiles.selectors import BlockerType
from sos.selectors import find_active_alert
from spas.serializers import SpaSerializer
from therapists.models import (
    MAX_BIO_LENGTH,
    MAX_EXPERIENCE_YEARS,
    MAX_NAME_LENGTH,
    MAX_SPECIALTY_COUNT,
    MAX_SPECIALTY_LENGTH,
    Language,
    PriorityStatus,
    Therapist,
)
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
    language = serializers.ChoiceField(Language.choices)
    late_change_sms = serializers.BooleanField()
    age_confirmed_at = InstantField()
    terms_version = serializers.CharField()
    priority_status = serializers.ChoiceField(PriorityStatus.choices)
    created_at = InstantField()
    active_sos_id = serializers.SerializerMethodField()

    def get_active_sos_id(self, therapist: Therapist) -> UUID | None:
        alert = find_active_alert(therapist_id=therapist.pk)
        return alert.id if alert else None


class ProfileUpdateSerializer(serializers.Serializer):
    display_name = SingleLineField(max_length=MAX_NAME_LENGTH, required=False)
    bio = serializers.CharField(max_length=MAX_BIO_LENGTH, required=False, allow_blank=True)
    experience_years = serializers.IntegerField(
        min_value=0, max_value=MAX_EXPERIENCE_YEARS, required=False
    )
    specialties = serializers.ListField(
        child=SingleLineField(max_length=MAX_SPECIALTY_LENGTH),
        max_length=MAX_SPECIALTY_COUNT,
        required=False,
    )
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="The language of SMS about late changes."
    )
    late_change_sms = serializers.BooleanField(
        required=False, help_text="Text changes to bookings within the next 24 hours."
    )

    def validate_specialties(self, specialties: list[str]) -> list[str]:
        """Keep the first of the entries that differ only in letter case."""
        unique_specialties: dict[str, str] = {}
        for specialty in specialties:
            unique_specialties.setdefault(specialty.casefold(), specialty)
        return list(unique_specialties.values())


class PhotoUploadSerializer(serializers.Serializer):
    # An empty file is refused by the decoder, as `invalid_image`.
    photo = serializers.FileField(
        allow_empty_file=True, help_text="JPEG, PNG or WebP, up to 10 MB and 50 megapixels."
    )


class DeletionBlockerSerializer(ResponseSerializer):
    """`spa` and `bookingCount` describe an `active_bookings` blocker."""

    type = serializers.ChoiceField(BlockerType.choices)
    spa = SpaSerializer(allow_null=True)
    booking_count = serializers.IntegerField()


class DeletionBlockerListSerializer(ResponseSerializer):
    results = DeletionBlockerSerializer(many=True)
