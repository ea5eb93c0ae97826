from django.conf import settings
from django.urls import reverse
from rest_framework import serializers

from core.serializers import ResponseSerializer
from therapists.models import Therapist


class PublicProfileSerializer(ResponseSerializer):
    """The part of a therapist's profile that spas see."""

    id = serializers.UUIDField(source="pk")
    display_name = serializers.CharField()
    bio = serializers.CharField()
    experience_years = serializers.IntegerField()
    specialties = serializers.ListField(child=serializers.CharField())
    photo_url = serializers.SerializerMethodField()

    def get_photo_url(self, therapist: Therapist) -> str | None:
        if therapist.photo_id is None:
            return None
        return settings.PUBLIC_URL + reverse("photo", args=[therapist.photo_id])
