from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import apply_filters
from spas.filters import SpaFilter
from spas.models import Spa
from spas.serializers import SpaPageSerializer


class SpaListView(APIView):
    @extend_schema(
        operation_id="search_spas",
        parameters=[
            OpenApiParameter("q", description="Words of the name or city, in any order."),
            CURSOR_PARAMETER,
        ],
        responses=SpaPageSerializer,
    )
    def get(self, request: Request) -> Response:
        spas = apply_filters(request, SpaFilter, Spa.objects.filter(active=True))
        return Response(SpaPageSerializer(get_page(request, spas, ordering=("name", "id"))).data)
