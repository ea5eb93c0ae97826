from django.conf import settings
from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicApiView
from pages.serializers import ConfigSerializer


class ConfigView(PublicApiView):
    @extend_schema(operation_id="get_config", responses=ConfigSerializer)
    def get(self, request: Request) -> Response:
        config = {
            "terms_version": settings.TERMS_VERSION,
            "privacy_url": settings.PUBLIC_URL + reverse("privacy"),
            "terms_url": settings.PUBLIC_URL + reverse("terms"),
            "support_url": settings.PUBLIC_URL + reverse("support"),
        }
        return Response(ConfigSerializer(config).data)
