from uuid import UUID

from django.http import HttpResponseNotModified
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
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


class BookingListView(APIView):
    # Shared by all requests, because every new instance copies its fields.
    serializer = BookingListSerializer()

    @extend_schema(
        operation_id="list_bookings",
        parameters=DATE_RANGE_PARAMETERS,
        responses={200: BookingListSerializer, 304: None},
    )
    def get(self, request: Request) -> Response | HttpResponseNotModified:
        """List the schedule, or answer 304 if `If-None-Match` holds its current `ETag`."""
        therapist = get_request_therapist(request)
        etag = compute_schedule_etag(therapist=therapist, query_string=request.META["QUERY_STRING"])
        if etag in request.headers.get("If-None-Match", ""):
            return HttpResponseNotModified(headers={"ETag": etag})

        bookings = get_visible_bookings(therapist_id=therapist.pk)
        bookings = apply_filters(request, ServiceDateFilter, bookings).order_by("start_at", "id")
        schedule = self.serializer.to_representation({"results": bookings})
        # A visible booking already proves a membership, and so does a current ETag.
        if not schedule["results"]:
            require_approved_membership(request)
        return Response(schedule, headers={"ETag": etag})


class BookingDetailView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(operation_id="get_booking", responses=BookingSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        bookings = get_visible_bookings(therapist_id=get_request_therapist(request).pk)
        return Response(BookingSerializer(get_object_or_404(bookings, id=id)).data)
