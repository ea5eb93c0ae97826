from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from activity.selectors import get_visible_activity
from activity.serializers import ActivityPageSerializer, ReadMarkerSerializer
from activity.services import mark_activity_read
from core.pagination import CURSOR_PARAMETER, get_page
from core.validation import validate_body
from therapists.permissions import get_request_therapist


class ActivityListView(APIView):
    @extend_schema(
        operation_id="list_activity",
        parameters=[CURSOR_PARAMETER],
        responses=ActivityPageSerializer,
    )
    def get(self, request: Request) -> Response:
        entries = get_visible_activity(therapist_id=get_request_therapist(request).pk)
        page = get_page(request, entries.select_related("spa"), ordering=("-created_at", "id"))
        unread_count = entries.filter(is_read=False).count()
        return Response(ActivityPageSerializer({"unread_count": unread_count, **page}).data)


class ReadMarkerView(APIView):
    @extend_schema(
        operation_id="mark_activity_read", request=ReadMarkerSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mark an entry and all older ones as read."""
        entry_id = validate_body(request, ReadMarkerSerializer)["newest_entry_id"]
        entry = get_object_or_404(get_request_therapist(request).activities, id=entry_id)
        mark_activity_read(newest_entry=entry)
        return Response(status=status.HTTP_204_NO_CONTENT)
