from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from availability import services
from availability.selectors import get_week
from availability.serializers import AvailabilitySerializer, WeekInputSerializer
from core.validation import validate_body
from spas.permissions import HasApprovedMembership
from therapists.permissions import get_request_therapist


class AvailabilityView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(operation_id="get_availability", responses=AvailabilitySerializer)
    def get(self, request: Request) -> Response:
        days = get_week(therapist=get_request_therapist(request))
        return Response(AvailabilitySerializer({"days": days}).data)

    @extend_schema(
        operation_id="replace_availability",
        request=WeekInputSerializer,
        responses=AvailabilitySerializer,
    )
    def put(self, request: Request) -> Response:
        """Replace the weekly hours. No booking is changed."""
        services.replace_week(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, WeekInputSerializer),
        )
        return self.get(request)
