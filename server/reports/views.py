from django.conf import settings
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.views.decorators.http import require_safe
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bookings.filters import DATE_RANGE_PARAMETERS
from bookings.models import Booking
from core.validation import apply_filters, validate_query
from reports import services
from reports.calendar import render_calendar
from reports.export import render_bookings_csv
from reports.filters import WorkSummaryFilter
from reports.models import CalendarFeed
from reports.serializers import (
    CalendarFeedSerializer,
    ExportOptionsSerializer,
    WorkSummarySerializer,
)
from reports.summary import get_served_bookings, summarize_bookings
from spas.permissions import HasApprovedMembership
from therapists.permissions import get_request_therapist

PERIOD_PARAMETERS = [*DATE_RANGE_PARAMETERS, OpenApiParameter("spaId", OpenApiTypes.UUID)]


class WorkSummaryView(APIView):
    permission_classes = [HasApprovedMembership]

    @extend_schema(
        operation_id="get_work_summary",
        parameters=PERIOD_PARAMETERS,
        responses=WorkSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        """Total the served bookings of a period of up to 366 days."""
        summary = summarize_bookings(_get_period_bookings(request))
        return Response(WorkSummarySerializer(summary).data)


class WorkExportView(APIView):
    permission_classes = [HasApprovedMembership]

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # The JSON renderer serves only this view's errors, so `Accept: text/csv` must not fail.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="export_work_summary",
        parameters=[*PERIOD_PARAMETERS, ExportOptionsSerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR},
    )
    def get(self, request: Request) -> HttpResponse:
        """List the served bookings of a period as CSV, in UTF-8 with a byte order mark."""
        options = validate_query(request, ExportOptionsSerializer)
        return HttpResponse(
            render_bookings_csv(_get_period_bookings(request), **options),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="vetiver-work.csv"'},
        )


class CalendarFeedView(APIView):
    @extend_schema(operation_id="get_calendar_feed", responses=CalendarFeedSerializer)
    def get(self, request: Request) -> Response:
        feed = CalendarFeed.objects.filter(therapist=get_request_therapist(request)).first()
        url = settings.PUBLIC_URL + reverse("calendar", args=[feed.token]) if feed else None
        return Response(CalendarFeedSerializer({"url": url}).data)

    @extend_schema(
        operation_id="enable_calendar_feed", request=None, responses=CalendarFeedSerializer
    )
    def put(self, request: Request) -> Response:
        services.enable_calendar_feed(therapist_id=get_request_therapist(request).pk)
        return self.get(request)

    @extend_schema(operation_id="revoke_calendar_feed", responses={200: CalendarFeedSerializer})
    def delete(self, request: Request) -> Response:
        """Disable the URL for good. Enabling the feed again creates another URL."""
        services.revoke_calendar_feed(therapist_id=get_request_therapist(request).pk)
        return self.get(request)


@require_safe
def serve_calendar(request: HttpRequest, token: str) -> HttpResponse:
    feed = get_object_or_404(CalendarFeed, token=token, therapist__user__is_active=True)
    calendar = render_calendar(therapist_id=feed.therapist_id)
    return HttpResponse(calendar, content_type="text/calendar; charset=utf-8")


def _get_period_bookings(request: Request) -> QuerySet[Booking]:
    bookings = get_served_bookings(therapist_id=get_request_therapist(request).pk)
    return apply_filters(request, WorkSummaryFilter, bookings)
