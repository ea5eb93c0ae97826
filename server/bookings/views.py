from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bookings.filters import DATE_RANGE_PARAMETERS, ServiceDateFilter
from bookings.selectors import get_visible_bookings
from bookings.serializers import BookingListSerializer, BookingSerializer
from core.validation import apply_filters
from spas.permissions import HasApprovedMembership
from therapists.permissions import get_request_therapist

BOOKING_COLUMNS = [str(field.source) for field in BookingSerializer().fields.values()]


class BookingListView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="list_bookings",
        parameters=DATE_RANGE_PARAMETERS,
        responses=BookingListSerializer,
    )
    def get(self, request: Request) -> Response:
        bookings = get_visible_bookings(therapist_id=get_request_therapist(request).pk)
        bookings = apply_filters(request, ServiceDateFilter, bookings).order_by("start_at", "id")
        # Dictionaries are cheaper to build than model instances.
        return Response(BookingListSerializer({"results": bookings.values(*BOOKING_COLUMNS)}).data)


class BookingDetailView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(operation_id="get_booking", responses=BookingSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        bookings = get_visible_bookings(therapist_id=get_request_therapist(request).pk)
        return Response(BookingSerializer(get_object_or_404(bookings, id=id)).data)
