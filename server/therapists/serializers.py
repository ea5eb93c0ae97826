from rest_framework import serializers

from core.serializers import ResponseSerializer


class PublicProfileSerializer(ResponseSerializer):
    """The part of a therapist's profile that spas see."""

    id = serializers.UUIDField(source="pk")
    display_name = serializers.CharField()
    bio = serializers.CharField()
    experience_years = serializers.IntegerField()
    specialties = serializers.ListField(child=serializers.CharField())
