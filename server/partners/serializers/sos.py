from rest_framework import serializers

from core.serializers import ResponseSerializer
from sos.serializers import SpaSosAlertSerializer


class SpaSosAlertPageSerializer(ResponseSerializer):
    results = SpaSosAlertSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
