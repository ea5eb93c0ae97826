from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bookings.serializers import BookingSerializer
from checkin import services
from checkin.serializers import (
    CheckInCodeSerializer,
    CheckInTokenSerializer,
    NewCheckInTokenSerializer,
)
from core.validation import validate_body
from spas.permissions import HasApprovedMembership
from therapists.permissions import get_request_therapist


class CheckInTokenView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="issue_check_in_token",
        request=NewCheckInTokenSerializer,
        responses=CheckInTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        token = services.issue_check_in_token(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, NewCheckInTokenSerializer),
        )
        return Response(CheckInTokenSerializer(token).data)


class CheckInCodeView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="check_in_by_code", request=CheckInCodeSerializer, responses=BookingSerializer
    )
    def post(self, request: Request) -> Response:
        booking = services.check_in_by_code(
            therapist_id=get_request_therapist(request).pk,
            **validate_body(request, CheckInCodeSerializer),
        )
        return Response(BookingSerializer(booking).data)
