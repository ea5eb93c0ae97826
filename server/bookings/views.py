from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bookings.etags import compute_schedule_etag
from bookings.filters import DATE_RANGE_PARAMETERS, ServiceDateFilter
from bookings.selectors import get_visible_bookings
from bookings.serializers import BookingListSerializer, BookingSerializer
from core.validation import apply_filters
from spas.permissions import HasApprovedMembership, require_approved_membership
from therapists.permissions import get_request_therapist

BOOKING_COLUMNS = [str(field.source) for field in BookingSerializer().fields.values()]


class BookingListView(APIView):
    @extend_schema(
        operation_id="list_bookings",
        parameters=DATE_RANGE_PARAMETERS,
        responses={200: BookingListSerializer, 304: None},
    )
    def get(self, request: Request) -> Response:
        """List the schedule, or answer 304 if `If-None-Match` holds its current `ETag`."""
        therapist = get_request_therapist(request)
        etag = compute_schedule_etag(therapist=therapist, query_string=request.META["QUERY_STRING"])
        if etag in request.headers.get("If-None-Match", ""):
            return Response(status=status.HTTP_304_NOT_MODIFIED, headers={"ETag": etag})

        # A current ETag implies this check, because a membership change renews the version.
        require_approved_membership(request)
        bookings = get_visible_bookings(therapist_id=therapist.pk)
        bookings = apply_filters(request, ServiceDateFilter, bookings).order_by("start_at", "id")
        # Dictionaries are cheaper to build than model instances.
        schedule = BookingListSerializer({"results": bookings.values(*BOOKING_COLUMNS)})
        return Response(schedule.data, headers={"ETag": etag})


class BookingDetailView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(operation_id="get_booking", responses=BookingSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        bookings = get_visible_bookings(therapist_id=get_request_therapist(request).pk)
        return Response(BookingSerializer(get_object_or_404(bookings, id=id)).data)
