from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from core.validation import validate_body
from partners.views.base import PlatformApiView
from spas.serializers import NewSpaSerializer, SpaSerializer
from spas.services import create_spa


class SpaListView(PlatformApiView):
    @extend_schema(
        operation_id="create_spa", request=NewSpaSerializer, responses={201: SpaSerializer}
    )
    def post(self, request: Request) -> Response:
        spa = create_spa(**validate_body(request, NewSpaSerializer))
        return Response(SpaSerializer(spa).data, status=status.HTTP_201_CREATED)
