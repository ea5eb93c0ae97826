from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from availability.slots import list_available_slots
from core.validation import validate_query
from partners.serializers.slots import SlotListSerializer, SlotQuerySerializer
from partners.views.base import SpaApiView, get_request_spa


class SlotListView(SpaApiView):
    @extend_schema(
        operation_id="list_available_slots",
        parameters=[SlotQuerySerializer],
        responses=SlotListSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the future start times, in 15-minute steps, at which each therapist is free."""
        slots = list_available_slots(
            spa=get_request_spa(request), **validate_query(request, SlotQuerySerializer)
        )
        return Response(SlotListSerializer({"results": slots}).data)
