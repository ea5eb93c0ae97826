from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from bookings.serializers import PartnerBookingSerializer
from bookings.services import BookingInput, upsert_booking
from checkin.services import check_in_by_scan
from core.errors import ApiError, Reason
from core.validation import validate_body
from partners.serializers.bookings import (
    BookingInputSerializer,
    ScanSerializer,
)
from partners.views.base import PlatformApiView, SpaApiView, get_request_spa

MAX_EXTERNAL_ID_LENGTH = 100


class BookingDetailView(SpaApiView):
    @extend_schema(
        operation_id="upsert_booking",
        request=BookingInputSerializer,
        responses=PartnerBookingSerializer,
    )
    def put(self, request: Request, external_id: str) -> Response:
        """Create or update a booking. A repeat changes nothing and never undoes a check-in."""
        if len(external_id) > MAX_EXTERNAL_ID_LENGTH or not external_id.isprintable():
            raise ApiError(
                Reason.INVALID_INPUT,
                f"`externalId` must be at most {MAX_EXTERNAL_ID_LENGTH} printable characters.",
            )
        booking = upsert_booking(
            spa=get_request_spa(request),
            external_id=external_id,
            booking_input=BookingInput(**validate_body(request, BookingInputSerializer)),
        )
        return Response(PartnerBookingSerializer(booking).data)


class ScanView(PlatformApiView):
    @extend_schema(
        operation_id="check_in_by_scan", request=ScanSerializer, responses=PartnerBookingSerializer
    )
    def post(self, request: Request) -> Response:
        """Check in the client who scanned a therapist's QR code."""
        booking = check_in_by_scan(**validate_body(request, ScanSerializer))
        return Response(PartnerBookingSerializer(booking).data)
