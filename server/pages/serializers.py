from rest_framework import serializers

from core.serializers import ResponseSerializer


class ConfigSerializer(ResponseSerializer):
    terms_version = serializers.CharField()
    privacy_url = serializers.URLField()
    terms_url = serializers.URLField()
    support_url = serializers.URLField()
