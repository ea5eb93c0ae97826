from rest_framework import serializers

from core.serializers import ResponseSerializer


class SpaSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    city = serializers.CharField()
    address = serializers.CharField()
    country_code = serializers.CharField()
    timezone = serializers.CharField()
    currency = serializers.CharField()
    emergency_phone_number = serializers.CharField()
    front_desk_phone_number = serializers.CharField()
    active = serializers.BooleanField()


class SpaPageSerializer(ResponseSerializer):
    results = SpaSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
