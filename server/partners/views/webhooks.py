from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.validation import validate_body
from partners.serializers.webhooks import WebhookEndpointSerializer, WebhookInputSerializer
from partners.views.base import SpaApiView, get_request_spa
from spas.services import set_webhook_endpoint


class WebhookView(SpaApiView):
    @extend_schema(
        operation_id="set_webhook_endpoint",
        request=WebhookInputSerializer,
        responses=WebhookEndpointSerializer,
    )
    def put(self, request: Request) -> Response:
        """Set the spa's webhook URL. Every call returns a new signing secret."""
        endpoint = set_webhook_endpoint(
            spa=get_request_spa(request), **validate_body(request, WebhookInputSerializer)
        )
        return Response(WebhookEndpointSerializer(endpoint).data)
