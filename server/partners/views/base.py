from typing import cast

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from partners.authentication import ApiKeyAuthentication
from partners.models import ApiKey
from spas.models import Spa


class HasPlatformKey(BasePermission):
    message = "This route requires a platform key."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, ApiKey) and request.auth.spa is None


class HasSpaKey(BasePermission):
    message = "This route requires a spa key."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, ApiKey) and request.auth.spa is not None


class PlatformApiView(APIView):
    """Requires a platform key."""

    authentication_classes = [ApiKeyAuthentication]
    permission_classes = [HasPlatformKey]


class SpaApiView(APIView):
    """Requires a spa key."""

    authentication_classes = [ApiKeyAuthentication]
    permission_classes = [HasSpaKey]


def get_request_spa(request: Request) -> Spa:
    return cast(Spa, cast(ApiKey, request.auth).spa)
