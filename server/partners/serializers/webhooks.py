from django.core.validators import URLValidator
from rest_framework import serializers

from core.serializers import ResponseSerializer
from notifications.webhooks import WebhookError, resolve_webhook_address
from spas.models import MAX_WEBHOOK_URL_LENGTH


class WebhookInputSerializer(serializers.Serializer):
    url = serializers.CharField(
        max_length=MAX_WEBHOOK_URL_LENGTH, validators=[URLValidator(["https", "http"])]
    )

    def validate_url(self, url: str) -> str:
        try:
            resolve_webhook_address(url)
        except WebhookError as error:
            raise serializers.ValidationError(str(error)) from error
        return url


class WebhookEndpointSerializer(ResponseSerializer):
    url = serializers.CharField()
    secret = serializers.CharField()
